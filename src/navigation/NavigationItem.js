import { StyleSheet, View } from 'react-native';
import AppText from '../components/ui/AppText.js';
import Icon from '../components/ui/Icon.js';
import Touchable from '../components/ui/Touchable.js';
import {
  COLORS,
  GAP,
  MIN_TARGET_SIZE,
  RADII,
  TONES,
} from '../constants/theme.js';

const useNoBadgeCount = () => 0;

/** A destination in the tab bar or, with `isInSidebar`, in the sidebar. */
export default function NavigationItem({
  label,
  icon,
  isActive,
  isInSidebar,
  useBadgeCount = useNoBadgeCount,
  onPress,
}) {
  const badgeCount = useBadgeCount();
  const activeColor = isInSidebar ? TONES.blue.text : COLORS.action;
  const color = isActive ? activeColor : COLORS.detail;
  return (
    <Touchable
      aria-label={badgeCount > 0 ? `${label} (${badgeCount})` : label}
      aria-current={isActive ? 'page' : undefined}
      onPress={onPress}
      style={
        isInSidebar
          ? [styles.sidebarItem, isActive && styles.activeSidebarItem]
          : styles.tab
      }
    >
      <View style={styles.icon}>
        <Icon
          name={isActive ? icon : `${icon}-outline`}
          size={isActive && !isInSidebar ? 26 : 22}
          color={color}
        />
        {badgeCount > 0 && (
          <View style={styles.badge}>
            <AppText variant="badge" color={COLORS.onBrand} numberOfLines={1}>
              {Math.min(badgeCount, 99)}
            </AppText>
          </View>
        )}
      </View>
      <AppText
        variant={isInSidebar ? 'label' : 'badge'}
        color={color}
        numberOfLines={1}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 58,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: 62,
  },
  sidebarItem: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: GAP,
    borderRadius: RADII.control,
  },
  activeSidebarItem: { backgroundColor: TONES.blue.fill },
  icon: {
    width: 30,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: {
    position: 'absolute',
    top: -3,
    right: -6,
    minWidth: 17,
    alignItems: 'center',
    paddingHorizontal: 4,
    paddingVertical: 1,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.danger,
  },
});
