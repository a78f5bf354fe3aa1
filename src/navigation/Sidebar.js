import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import AppText from '../components/AppText.js';
import BrandMark from '../components/BrandMark.js';
import Row from '../components/Row.js';
import { TILE_SECTIONS } from '../constants/screens.js';
import { COLORS, GAP } from '../constants/theme.js';
import { useContributions } from './areaContext.js';
import { isTabScreen, navigationRef, openScreen } from './navigate.js';
import NavigationItem from './NavigationItem.js';
import { useTabs } from './useTabs.js';

export default function Sidebar({ activeScreen }) {
  const { t } = useTranslation();
  const tabs = useTabs();
  const tiles = useContributions('tiles').filter(
    ({ screen }) => !isTabScreen(screen),
  );
  return (
    <View role="navigation" style={styles.sidebar}>
      <ScrollView contentContainerStyle={styles.content}>
        <Row gap={10} style={styles.heading}>
          <BrandMark size={36} />
          <AppText variant="heading">{t('app.name')}</AppText>
        </Row>
        {tabs.map(({ name, icon, useBadgeCount }) => (
          <NavigationItem
            key={name}
            isInSidebar
            label={t(`screens.${name}`)}
            icon={icon}
            useBadgeCount={useBadgeCount}
            isActive={activeScreen === name}
            onPress={() => openScreen(name)}
          />
        ))}
        {TILE_SECTIONS.filter(section =>
          tiles.some(tile => tile.section === section),
        ).map(section => (
          <View key={section}>
            <AppText variant="overline" style={styles.heading}>
              {t(`home.sections.${section}`)}
            </AppText>
            {tiles
              .filter(tile => tile.section === section)
              .map(({ screen, params, labelKey, icon }) => (
                <NavigationItem
                  key={labelKey}
                  isInSidebar
                  label={t(labelKey)}
                  icon={icon}
                  isActive={activeScreen === screen}
                  onPress={() =>
                    navigationRef.navigate(screen, params, { pop: true })
                  }
                />
              ))}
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
  content: { padding: 8 },
  heading: { padding: GAP },
});
