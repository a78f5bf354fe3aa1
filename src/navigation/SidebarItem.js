import { StyleSheet } from 'react-native';
import AppText from '../components/ui/AppText.js';
import CountBadge, { formatCountedLabel } from '../components/ui/CountBadge.js';
import Icon from '../components/ui/Icon.js';
import Touchable from '../components/ui/Touchable.js';
import { withBadgeCount } from '../components/ui/withBadgeCount.js';
import {
  COLORS,
  GAP,
  MIN_TARGET_SIZE,
  RADII,
  TONES,
} from '../constants/theme.js';
import { useBadgeTotal } from '../hooks/usePages.js';

/** An entry of the sidebar, with the badge counts of its `pages`. */
function SidebarItem({
  label,
  text = label,
  icon,
  badgeCount,
  isActive,
  onPress,
  style,
}) {
  const color = isActive ? TONES.blue.text : COLORS.body;
  return (
    <Touchable
      aria-label={formatCountedLabel(label, badgeCount)}
      aria-current={isActive ? 'page' : undefined}
      onPress={onPress}
      style={[styles.item, isActive && styles.active, style]}
    >
      <Icon
        name={isActive ? icon : `${icon}-outline`}
        size={21}
        color={color}
      />
      {text ? (
        <AppText
          variant="label"
          color={color}
          numberOfLines={1}
          style={styles.text}
        >
          {text}
        </AppText>
      ) : null}
      <CountBadge count={badgeCount} />
    </Touchable>
  );
}

const usePagesCount = ({ pages = [] }) => useBadgeTotal(pages);

export default withBadgeCount(SidebarItem, usePagesCount);

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: GAP,
    borderRadius: RADII.control,
  },
  active: { backgroundColor: TONES.blue.fill },
  text: { flex: 1 },
});
