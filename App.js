import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import ErrorBoundary from './src/components/layout/ErrorBoundary.js';
import InputPriorityView from './src/components/InputPriorityView.js';
import TapShield from './src/components/ui/TapShield.js';
import Toast from './src/components/ui/Toast.js';
import { useAppLifecycle } from './src/hooks/useAppLifecycle.js';
import { useIsLanguageReady } from './src/hooks/useIsLanguageReady.js';
import { AreaContext } from './src/hooks/useContributions.js';
import { AREAS } from './src/navigation/areas.js';
import RootNavigator from './src/navigation/RootNavigator.js';
import { PlatformContext } from './src/store/context.js';

function AppContent() {
  useAppLifecycle();
  const isLanguageReady = useIsLanguageReady();
  return <ErrorBoundary>{isLanguageReady && <RootNavigator />}</ErrorBoundary>;
}

/** `platform` holds the device's adapters. `children` are drawn above the screens. */
export default function App({ platform, children }) {
  return (
    <PlatformContext value={platform}>
      <AreaContext value={AREAS}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <InputPriorityView>
            <AppContent />
          </InputPriorityView>
          <Toast />
          {children}
          <TapShield />
        </SafeAreaProvider>
      </AreaContext>
    </PlatformContext>
  );
}
