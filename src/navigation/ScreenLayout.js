import { useIsFocused, useNavigationState } from '@react-navigation/native';
import { createContext, Suspense, useContext } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import ErrorBoundary from '../components/layout/ErrorBoundary.js';
import { ScreenStoreContext } from '../store/context.js';
import PendingScreen from './PendingScreen.js';
import { useScreenStore } from './useScreenStore.js';

const MAX_MOUNTED_DEPTH = 8;
const IsTooDeepContext = createContext(false);

/**
 * Wraps each screen in error and loading boundaries. The sidebar adds to the stack without
 * limit, so a screen that lies deep in it is unmounted until Back approaches it.
 */
export default function ScreenLayout({ route, children }) {
  const isActive = useIsFocused();
  const screenStore = useScreenStore(isActive);
  const isParentTooDeep = useContext(IsTooDeepContext);
  const isTooDeep = useNavigationState(
    ({ type, index, routes }) =>
      type === 'stack' &&
      routes
        .slice(0, Math.max(0, index - MAX_MOUNTED_DEPTH))
        .some(({ key }) => key === route.key),
  );
  // The tab navigator stays mounted, because it holds its screens' parameters.
  const isMounted = route.name === 'Tabs' || !(isTooDeep || isParentTooDeep);
  return (
    <IsTooDeepContext value={isTooDeep}>
      <View style={[styles.screen, !isActive && styles.inactive]}>
        <ScreenStoreContext value={screenStore}>
          <ErrorBoundary>
            <Suspense fallback={<PendingScreen name={route.name} />}>
              {isMounted && children}
            </Suspense>
          </ErrorBoundary>
        </ScreenStoreContext>
      </View>
    </IsTooDeepContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  // In a browser an inactive tab is only covered, which would leave it in the Tab order.
  inactive: Platform.select({ web: { visibility: 'hidden' }, default: {} }),
});
