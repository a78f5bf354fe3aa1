import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsWide } from '../../../hooks/useIsWide.js';
import { useRecords } from '../../../hooks/useRecords.js';
import { usePlatform } from '../../../store/context.js';

export const useSitePlan = () =>
  useRecords('sitePlans', { filter: { removedAt: null } })[0];

/** The map of `checkpoints`, numbered and colored by `getTone`, over the site plan. Other props go to MapView. */
export default function RouteMap({
  checkpoints,
  getTone = () => 'blue',
  ...mapProps
}) {
  const { t } = useTranslation();
  const { MapView } = usePlatform();
  // The map is redrawn after the rest of the screen has shown a change.
  return useDeferredValue(
    <MapView
      label={t('patrol.map')}
      sitePlan={useSitePlan()}
      checkpoints={checkpoints.map((checkpoint, index) => ({
        ...checkpoint,
        label: String(index + 1),
        tone: getTone(checkpoint),
      }))}
      style={useIsWide() ? styles.wideMap : styles.map}
      {...mapProps}
    />,
  );
}

const styles = StyleSheet.create({
  map: { height: 230 },
  wideMap: { height: 340 },
});
