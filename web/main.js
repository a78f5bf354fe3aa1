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

const reloadPage = () => window.location.reload();

// A page cannot import a module again after its download has failed.
window.addEventListener('vite:preloadError', () =>
  window.addEventListener('online', reloadPage),
);

activateWaitingRelease()
  .catch(reportWorkerFailure)
  .then(needsReload => {
    if (needsReload) {
      reloadPage();
      return;
    }
    const platform = createBrowserPlatform();
    renderApp(() => <App platform={platform} />);
    registerServiceWorker().catch(reportWorkerFailure);
  });
