import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import AppText from '../../../components/ui/AppText.js';
import Card from '../../../components/ui/Card.js';
import TintedIcon from '../../../components/ui/TintedIcon.js';
import Touchable from '../../../components/ui/Touchable.js';
import { COLORS, GAP } from '../../../constants/theme.js';
import { useContributions } from '../../../hooks/useContributions.js';
import { openScreen } from '../../../utils/navigate.js';

const SECTION_ICONS = { work: 'grid', admin: 'settings' };
const MIN_TILE_WIDTH = 90;
const MAX_COLUMN_COUNT = 8;

export default function TileSection({ section }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const tiles = useContributions('tiles').filter(
    tile => tile.section === section,
  );
  const columnCount = Math.min(
    MAX_COLUMN_COUNT,
    Math.floor(width / (MIN_TILE_WIDTH * fontScale)),
  );
  if (tiles.length === 0) {
    return null;
  }
  return (
    <Card title={t(`home.sections.${section}`)} icon={SECTION_ICONS[section]}>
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
