import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, GAP, MIN_TARGET_SIZE } from '../../constants/theme.js';
import { useIsCompact } from '../../hooks/useIsCompact.js';
import { useBadgeTotal } from '../../hooks/usePages.js';
import { pushScreen } from '../../utils/navigate.js';
import AppText from '../ui/AppText.js';
import CountBadge, { formatCountedLabel } from '../ui/CountBadge.js';
import Touchable from '../ui/Touchable.js';
import { withBadgeCount } from '../ui/withBadgeCount.js';

// In a narrower window, the tabs need less padding to fit one row.
const MIN_WIDTH_WITH_PADDING = 1000;

function PageTab({ screen, isSelected, badgeCount }) {
  const { t } = useTranslation();
  const isCompact = useIsCompact(MIN_WIDTH_WITH_PADDING);
  const label = t(screen.page.labelKey ?? `screens.${screen.name}`);
  return (
    <Touchable
      role="tab"
      aria-label={formatCountedLabel(label, badgeCount)}
      aria-selected={isSelected}
      onPress={() => pushScreen(screen.name)}
      style={[
        styles.tab,
        isCompact && styles.compact,
        isSelected && styles.selected,
      ]}
    >
      <AppText variant="label" color={isSelected ? COLORS.action : COLORS.body}>
        {label}
      </AppText>
      <CountBadge count={badgeCount} />
    </Touchable>
  );
}

const useScreenCount = ({ screen }) => useBadgeTotal([screen]);
const BadgedPageTab = withBadgeCount(PageTab, useScreenCount);

/** The `pages` of one sidebar entry. */
export default function PageTabs({ pages, selectedName }) {
  const { t } = useTranslation();
  return (
    <View role="tablist" aria-label={t('desk.pages')} style={styles.tabs}>
      {pages.map(screen => (
        <BadgedPageTab
          key={screen.name}
          screen={screen}
          isSelected={screen.name === selectedName}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: 4,
    borderBottomWidth: 1,
    borderBottomColor: COLORS.border,
    backgroundColor: COLORS.surface,
  },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: MIN_TARGET_SIZE,
    paddingTop: 3,
    paddingHorizontal: GAP,
    borderBottomWidth: 3,
    borderBottomColor: COLORS.surface,
  },
  compact: { paddingHorizontal: 7 },
  selected: { borderBottomColor: COLORS.action },
});
