import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import AppText from '../components/ui/AppText.js';
import BrandMark from '../components/ui/BrandMark.js';
import Button from '../components/ui/Button.js';
import Row from '../components/layout/Row.js';
import { TILE_SECTIONS } from '../constants/screens.js';
import { COLORS, GAP } from '../constants/theme.js';
import { useContributions } from '../hooks/useContributions.js';
import { isTabScreen, pushScreen } from '../utils/navigate.js';
import NavigationItem from './NavigationItem.js';
import { useActiveDestination } from './useActiveDestination.js';
import { useTabs } from './useTabs.js';

// Only a browser's elements have this method.
const revealItem = element => {
  element?.scrollIntoView?.({ block: 'nearest' });
};

/** `routes` is the stack. `onLeave` moves the keyboard focus to the screen. */
export default function Sidebar({ routes, onLeave }) {
  const { t } = useTranslation();
  const [isSkipFocused, setIsSkipFocused] = useState(false);
  const tabs = useTabs().map(tab => ({
    ...tab,
    screen: tab.name,
    labelKey: `screens.${tab.name}`,
  }));
  const tiles = useContributions('tiles').filter(
    ({ screen }) => !isTabScreen(screen),
  );
  const activeScreen = useActiveDestination(
    routes,
    [...tabs, ...tiles].map(({ screen }) => screen),
  );

  const renderItem = ({ screen, params, labelKey, icon, useBadgeCount }) => (
    <View key={labelKey} ref={screen === activeScreen ? revealItem : undefined}>
      <NavigationItem
        isInSidebar
        label={t(labelKey)}
        icon={icon}
        useBadgeCount={useBadgeCount}
        isActive={screen === activeScreen}
        onPress={() => {
          onLeave();
          pushScreen(screen, params);
        }}
      />
    </View>
  );

  return (
    <View role="navigation" style={styles.sidebar}>
      <Row gap={10} style={styles.brand}>
        <BrandMark size={36} />
        <AppText variant="heading">{t('app.name')}</AppText>
      </Row>
      <Button
        label={t('desk.skipToContent')}
        onPress={onLeave}
        onFocus={() => setIsSkipFocused(true)}
        onBlur={() => setIsSkipFocused(false)}
        style={[styles.skipButton, !isSkipFocused && styles.offScreen]}
      />
      <ScrollView contentContainerStyle={styles.content}>
        {tabs.map(renderItem)}
        {TILE_SECTIONS.filter(section =>
          tiles.some(tile => tile.section === section),
        ).map(section => (
          <View key={section}>
            <AppText variant="overline" style={styles.heading}>
              {t(`home.sections.${section}`)}
            </AppText>
            {tiles.filter(tile => tile.section === section).map(renderItem)}
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  sidebar: {
    width: 224,
    borderRightWidth: 1,
    borderRightColor: COLORS.border,
    backgroundColor: COLORS.surface,
  },
  brand: {
    paddingHorizontal: 20,
    paddingVertical: GAP,
    borderBottomWidth: 1,
    borderBottomColor: COLORS.fill,
  },
  skipButton: { position: 'absolute', top: 5, left: 8, right: 8 },
  offScreen: { top: -100 },
  content: { padding: 8 },
  heading: { paddingHorizontal: GAP, paddingTop: 22, paddingBottom: 8 },
});
