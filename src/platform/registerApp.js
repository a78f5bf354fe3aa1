// Hermes has no Intl.PluralRules, and i18next would apply English plurals to Chinese.
import 'intl-pluralrules';
import notifee from '@notifee/react-native';
import { AppRegistry } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import App from '../../App.js';
import appConfig from '../../app.json';
import { applyLanguage } from '../utils/i18n.js';
import { AREAS } from '../navigation/areas.js';
import { subscribeToAccessLoss } from '../store/accessLoss.js';
import { getAppStore } from '../store/appStore.js';
import { updateNotifications } from '../store/notifications.js';
import { clearDownloads } from './files.js';
import { MapsKeyContext } from './views/MapView.js';
import { runTrackingTask } from './location/trackingService.js';

/** Shares the screens' store, and so its locks: the two never send the queue at the same time. */
async function synchronizeInBackground(platform) {
  const store = getAppStore(platform);
  await store.getState().start();
  if (store.getState().isStarted) {
    await applyLanguage(store.getState().settings.language);
    await store.getState().synchronize();
    await updateNotifications(platform, store, AREAS);
  }
}

/** Registers the screens, and the handlers that the system calls without them. `overlay` is drawn above the screens. */
export function registerApp(platform, overlay) {
  notifee.onForegroundEvent(platform.notifier.handleEvent);
  notifee.onBackgroundEvent(platform.notifier.handleEvent);
  notifee.registerForegroundService(runTrackingTask);
  platform.backgroundTasks.register(() => synchronizeInBackground(platform));

  subscribeToAccessLoss(platform, clearDownloads);

  const Root = ({ hasMapsKey }) => (
    <MapsKeyContext value={hasMapsKey}>
      <GestureHandlerRootView>
        <App platform={platform}>{overlay}</App>
      </GestureHandlerRootView>
    </MapsKeyContext>
  );
  AppRegistry.registerComponent(appConfig.name, () => Root);
}
