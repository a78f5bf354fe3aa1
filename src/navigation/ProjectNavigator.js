import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { COLORS } from '../constants/theme.js';
import { useIsWide } from '../hooks/useIsWide.js';
import { usePlatform } from '../store/context.js';
import { useContributions } from './areaContext.js';
import { AREAS } from './areas.js';
import { buildLinking } from './linking.js';
import { isTabScreen, navigationRef } from './navigate.js';
import { addPaneHistory } from './paneHistory.js';
import ScreenLayout from './ScreenLayout.js';
import Sidebar from './Sidebar.js';
import TabBar from './TabBar.js';
import { useTabs } from './useTabs.js';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();
const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: COLORS.page },
};
const SCREEN_OPTIONS = { headerShown: false };
const LAZY_COMPONENTS = AREAS.flatMap(area => Object.values(area).flat())
  .filter(({ load }) => load)
  .map(({ Component }) => Component);

const renderScreenLayout = props => <ScreenLayout {...props} />;
const renderTabBar = props => <TabBar {...props} />;
const renderNothing = () => null;

function TabNavigator() {
  const isWide = useIsWide();
  return (
    <Tab.Navigator
      backBehavior={isWide || Platform.OS === 'web' ? 'fullHistory' : 'history'}
      UNSTABLE_router={addPaneHistory}
      screenOptions={SCREEN_OPTIONS}
      screenLayout={renderScreenLayout}
      tabBar={isWide ? renderNothing : renderTabBar}
    >
      {useTabs().map(({ name, Component }) => (
        <Tab.Screen key={name} name={name} component={Component} />
      ))}
    </Tab.Navigator>
  );
}

export default function ProjectNavigator({ initialState }) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { MapView, QrScanner } = usePlatform();
  const screens = useContributions('screens');
  const effects = useContributions('effects');
  const linking = useMemo(
    () => buildLinking(screens, isWide),
    [screens, isWide],
  );
  const content = useRef(null);
  const [{ activeScreen, routes }, setLocation] = useState({ routes: [] });
  const updateLocation = () =>
    setLocation({
      activeScreen: navigationRef.getCurrentRoute().name,
      routes: navigationRef.getRootState().routes,
    });

  // Every screen is loaded after the first one, so that losing the network blocks none.
  useEffect(() => {
    const loadAll = () =>
      Promise.allSettled(
        [...LAZY_COMPONENTS, MapView, QrScanner].map(Component =>
          Component?.preload?.(),
        ),
      );
    screens
      .find(({ name }) => name === activeScreen)
      ?.Component.preload()
      .then(loadAll, loadAll);
  }, [screens, activeScreen, MapView, QrScanner]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={THEME}
      linking={linking}
      initialState={initialState}
      documentTitle={{
        formatter: (_options, route) =>
          [route && t(`screens.${route.name}`), t('app.name')]
            .filter(Boolean)
            .join(' · '),
      }}
      onReady={updateLocation}
      onStateChange={updateLocation}
    >
      <View style={styles.layout}>
        {isWide && (
          <Sidebar routes={routes} onLeave={() => content.current.focus()} />
        )}
        <View ref={content} role="main" tabIndex={-1} style={styles.content}>
          <Stack.Navigator
            screenOptions={SCREEN_OPTIONS}
            screenLayout={renderScreenLayout}
          >
            <Stack.Screen name="Tabs" component={TabNavigator} />
            {screens
              .filter(({ name }) => !isTabScreen(name))
              .map(({ name, Component }) => (
                <Stack.Screen key={name} name={name} component={Component} />
              ))}
          </Stack.Navigator>
        </View>
      </View>
      {activeScreen &&
        effects.map(({ name, Component }) => <Component key={name} />)}
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, flexDirection: 'row' },
  content: { flex: 1 },
});
