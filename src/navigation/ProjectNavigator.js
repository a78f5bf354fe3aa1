import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import {
  memo,
  startTransition,
  Suspense,
  useMemo,
  useRef,
  useState,
} from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { COLORS } from '../constants/theme.js';
import { useIsWide } from '../hooks/useIsWide.js';
import { ScreenStoreContext } from '../store/context.js';
import { useContributions } from '../hooks/useContributions.js';
import { buildLinking } from './linking.js';
import { isTabScreen, navigationRef } from '../utils/navigate.js';
import { addStackPaneHistory, addTabPaneHistory } from './paneHistory.js';
import ScreenLayout from './ScreenLayout.js';
import Sidebar from './Sidebar.js';
import TabBar from './TabBar.js';
import TitledContainer from './TitledContainer.js';
import { usePreloading } from './usePreloading.js';
import { useScreenStore } from './useScreenStore.js';
import { useTabs } from './useTabs.js';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();
const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: COLORS.page },
};
const SCREEN_OPTIONS = { headerShown: false };
// A browser keeps the layout of the screen below such a screen, so saving the form returns to it sooner.
const OPTIONS_BY_SCREEN = Platform.select({
  web: {
    NewOrder: { presentation: 'transparentModal' },
    NewLogEntry: { presentation: 'transparentModal' },
  },
  default: {},
});

const renderScreenLayout = props => <ScreenLayout {...props} />;
const renderTabBar = props => <TabBar {...props} />;
const renderNothing = () => null;

function TabNavigator() {
  const isWide = useIsWide();
  return (
    <Tab.Navigator
      backBehavior={isWide || Platform.OS === 'web' ? 'fullHistory' : 'history'}
      UNSTABLE_router={addTabPaneHistory}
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

const StackNavigator = memo(function StackNavigator() {
  const screens = useContributions('screens');
  return (
    <Stack.Navigator
      UNSTABLE_router={addStackPaneHistory}
      screenOptions={SCREEN_OPTIONS}
      screenLayout={renderScreenLayout}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {screens
        .filter(({ name }) => !isTabScreen(name))
        .map(({ name, Component }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={Component}
            options={OPTIONS_BY_SCREEN[name]}
          />
        ))}
    </Stack.Navigator>
  );
});

const Effects = memo(function Effects() {
  return (
    <ScreenStoreContext value={useScreenStore(true)}>
      {useContributions('effects').map(({ name, Component }) => (
        <Suspense key={name}>
          <Component />
        </Suspense>
      ))}
    </ScreenStoreContext>
  );
});

export default function ProjectNavigator({ initialState }) {
  const isWide = useIsWide();
  const screens = useContributions('screens');
  const linking = useMemo(
    () => buildLinking(screens, isWide),
    [screens, isWide],
  );
  const content = useRef(null);
  const [firstScreen, setFirstScreen] = useState(null);
  usePreloading(screens.find(({ name }) => name === firstScreen)?.Component);

  return (
    <TitledContainer
      theme={THEME}
      linking={linking}
      initialState={initialState}
      onReady={() => {
        // The first screen is drawn before the effects' code is requested.
        startTransition(() =>
          setFirstScreen(navigationRef.getCurrentRoute().name),
        );
      }}
    >
      <View style={styles.layout}>
        {isWide && (
          <Suspense>
            <Sidebar onLeave={() => content.current.focus()} />
          </Suspense>
        )}
        <View ref={content} role="main" tabIndex={-1} style={styles.content}>
          <StackNavigator />
        </View>
      </View>
      {firstScreen && <Effects />}
    </TitledContainer>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, flexDirection: 'row' },
  content: { flex: 1 },
});
