import { t } from 'i18next';
import { showToast } from '../src/store/toasts.js';

const TAB_LOCK_NAME = 'estatecrew.openTab';
const UPDATE_INTERVAL_MS = 3_600_000;
const ACTIVATION_TIMEOUT_MS = 3000;

// Browsers provide this only over HTTPS and on localhost.
const { serviceWorker } = navigator;

/** Holds a shared lock for the life of the tab, and resolves to the number of its holders. */
async function countOpenTabs() {
  await new Promise(resolve =>
    navigator.locks.request(TAB_LOCK_NAME, { mode: 'shared' }, () => {
      resolve();
      return new Promise(() => {});
    }),
  );
  const { held } = await navigator.locks.query();
  return held.filter(({ name }) => name === TAB_LOCK_NAME).length;
}

/**
 * Activates a downloaded release, and resolves to whether the page must reload for it.
 * Activation deletes the previous release's files, so it happens only before the
 * app renders, and only if no other tab could still load them.
 */
export async function activateWaitingRelease() {
  if (!serviceWorker) {
    return false;
  }
  const [tabCount, registration] = await Promise.all([
    countOpenTabs(),
    serviceWorker.getRegistration(),
  ]);
  if (!registration?.waiting || tabCount > 1) {
    return false;
  }
  return new Promise(resolve => {
    serviceWorker.addEventListener('controllerchange', () => resolve(true));
    setTimeout(resolve, ACTIVATION_TIMEOUT_MS, false);
    registration.waiting.postMessage({ type: 'SKIP_WAITING' });
  });
}

/** Precaches the build, and notifies the user when a newer release has been downloaded. */
export async function registerServiceWorker() {
  const registration = await serviceWorker?.register(
    `${import.meta.env.BASE_URL}sw.js`,
  );
  if (!registration) {
    return;
  }
  const announceRelease = () =>
    registration.waiting &&
    registration.active &&
    showToast(t('desk.newRelease'), 'blue');
  const watchInstallation = () =>
    registration.installing?.addEventListener('statechange', announceRelease);
  registration.addEventListener('updatefound', watchInstallation);
  watchInstallation();
  announceRelease();
  // `update()` rejects while offline, and is retried after UPDATE_INTERVAL_MS.
  setInterval(() => registration.update().catch(() => {}), UPDATE_INTERVAL_MS);
}
