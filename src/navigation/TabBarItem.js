import { StyleSheet, View } from 'react-native';
import AppText from '../components/ui/AppText.js';
import { formatCountedLabel } from '../components/ui/CountBadge.js';
import Icon from '../components/ui/Icon.js';
import Touchable from '../components/ui/Touchable.js';
import { withBadgeCount } from '../components/ui/withBadgeCount.js';
import { COLORS, MIN_TARGET_SIZE, RADII } from '../constants/theme.js';

const useNoBadgeCount = () => 0;
const useTabCount = ({ useBadgeCount = useNoBadgeCount }) => useBadgeCount();

function TabBarItem({ label, icon, isActive, badgeCount, onPress }) {
  const color = isActive ? COLORS.action : COLORS.detail;
  return (
    <Touchable
      aria-label={formatCountedLabel(label, badgeCount)}
      aria-current={isActive ? 'page' : undefined}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={styles.icon}>
        <Icon
          name={isActive ? icon : `${icon}-outline`}
          size={isActive ? 26 : 22}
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
      <AppText variant="badge" color={color} numberOfLines={1}>
        {label}
      </AppText>
    </Touchable>
  );
}

export default withBadgeCount(TabBarItem, useTabCount);

const styles = StyleSheet.create({
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: 62,
  },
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
