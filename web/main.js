import App from '../App.js';
import { createBrowserPlatform } from './platform/index.js';
import { renderApp } from './renderApp.js';
import {
  activateWaitingRelease,
  registerServiceWorker,
} from './serviceWorker.js';

// Without a service worker the app still runs, but needs the network to open.
const reportWorkerFailure = error =>
  console.warn('service worker is unavailable', error);

activateWaitingRelease()
  .catch(reportWorkerFailure)
  .then(needsReload => {
    if (needsReload) {
      window.location.reload();
      return;
    }
    const platform = createBrowserPlatform();
    renderApp(() => <App platform={platform} />);
    registerServiceWorker().catch(reportWorkerFailure);
  });
