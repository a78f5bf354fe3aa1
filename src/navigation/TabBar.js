import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, SHADOWS } from '../constants/theme.js';
import TabBarItem from './TabBarItem.js';
import { useTabs } from './useTabs.js';

export default function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  return (
    <View
      role="navigation"
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {useTabs().map(({ name, icon, useBadgeCount }) => (
        <TabBarItem
          key={name}
          label={t(`screens.${name}`)}
          icon={icon}
          useBadgeCount={useBadgeCount}
          isActive={state.routes[state.index].name === name}
          onPress={() => navigation.navigate(name, undefined, { merge: true })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopLeftRadius: 14,
    borderTopRightRadius: 14,
    backgroundColor: COLORS.surface,
    boxShadow: SHADOWS.card,
  },
});
