import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import AppText from '../../../components/ui/AppText.js';
import Card from '../../../components/ui/Card.js';
import TintedIcon from '../../../components/ui/TintedIcon.js';
import Touchable from '../../../components/ui/Touchable.js';
import { COLORS, GAP } from '../../../constants/theme.js';
import { useContributions } from '../../../hooks/useContributions.js';
import { useAppStore } from '../../../store/context.js';
import { openScreen } from '../../../utils/navigate.js';
import { findScreen } from '../../../utils/screenRegistry.js';

const MIN_TILE_WIDTH = 90;
const MAX_UNGROUPED_COUNT = 7;
const MENU_TILE = {
  screen: 'Menu',
  labelKey: 'screens.Menu',
  icon: 'apps',
  tone: 'grey',
};

const getGroup = ({ screen }) => findScreen(screen).page?.group;

/** All of a few `tiles`, or else the first of each sidebar entry. */
const selectTiles = tiles =>
  tiles.length <= MAX_UNGROUPED_COUNT
    ? tiles
    : tiles.filter(
        tile =>
          !getGroup(tile) ||
          tile === tiles.find(other => getGroup(other) === getGroup(tile)),
      );

export default function WorkAreasCard() {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const roleTiles = useContributions('tiles');
  const shownTiles = useAppStore(
    useShallow(({ records }) =>
      roleTiles.filter(tile => tile.isShown?.({ records }) ?? true),
    ),
  );
  const tiles = [...selectTiles(shownTiles), MENU_TILE];
  const columnCount = Math.floor(width / (MIN_TILE_WIDTH * fontScale));
  return (
    <Card title={t('desk.home.workAreas')}>
      <View style={styles.grid}>
        {tiles.map(({ screen, params, labelKey, icon, tone }) => (
          <Touchable
            key={labelKey}
            onPress={() => openScreen(screen, params)}
            style={[styles.tile, { width: `${100 / columnCount}%` }]}
          >
            <TintedIcon name={icon} tone={tone} />
            <AppText variant="caption" color={COLORS.body} style={styles.label}>
              {t(labelKey)}
            </AppText>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: GAP,
    marginHorizontal: -6,
  },
  tile: { alignItems: 'center', gap: 6 },
  label: { fontWeight: '600', textAlign: 'center' },
});
