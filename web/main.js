import App from '../App.js';
import { getAppStore } from '../src/store/appStore.js';
import { createBrowserPlatform } from './platform/index.js';
import { renderApp } from './renderApp.js';
import {
  activateWaitingRelease,
  registerServiceWorker,
} from './serviceWorker.js';

// Without a service worker the app still runs, but needs the network to open.
const reportWorkerFailure = error =>
  console.warn('service worker is unavailable', error);

const reloadPage = () => window.location.reload();

// A page cannot import a module again after its download has failed.
window.addEventListener('vite:preloadError', () =>
  window.addEventListener('online', reloadPage),
);

const platform = createBrowserPlatform();
// The cache opens while the release is checked and React mounts.
getAppStore(platform).getState().start();

activateWaitingRelease()
  .catch(reportWorkerFailure)
  .then(needsReload => {
    if (needsReload) {
      reloadPage();
      return;
    }
    renderApp(platform, () => <App platform={platform} />);
    registerServiceWorker().catch(reportWorkerFailure);
  });
