import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import PlanMarker from '../../components/PlanMarker.js';
import { TONES } from '../../constants/theme.js';
import { usePanZoom } from '../../hooks/usePanZoom.js';

const clampFraction = value => Math.min(1, Math.max(0, value));

/** The site plan's picture with its numbered `anchors`. A tap calls `onPick({ x, y })`, in fractions of it. */
export default function AnchorPicker({ source, aspectRatio, anchors, onPick }) {
  const { t } = useTranslation();
  const [size, setSize] = useState(null);
  const responderProps = usePanZoom({
    onTap: ({ x, y }) =>
      onPick({
        x: clampFraction(x / size.width),
        y: clampFraction(y / size.height),
      }),
  });
  return (
    <View
      role="img"
      aria-label={t('sitePlan.picture')}
      style={{ aspectRatio }}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      {...responderProps}
    >
      <View style={styles.layers}>
        <Image
          source={source}
          resizeMode="stretch"
          style={StyleSheet.absoluteFill}
        />
        {anchors.map(
          ({ x, y }, index) =>
            x !== undefined && (
              <PlanMarker
                key={index}
                x={`${x * 100}%`}
                y={`${y * 100}%`}
                label={index + 1}
                color={TONES.red.text}
              />
            ),
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layers: { flex: 1, pointerEvents: 'none' },
});
