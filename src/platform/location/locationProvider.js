import { DomainError } from '@estatecrew/domain/core/errors.js';
import Geolocation from '@react-native-community/geolocation';
import { AppState, Platform } from 'react-native';
import { locationPermission } from './locationPermission.js';
import {
  canTrackInBackground,
  startTrackingService,
  stopTrackingService,
} from './trackingService.js';
import { createTrackingWatchdog } from './trackingWatchdog.js';

const PERMISSION_DENIED = 1;
const REGISTRATION_TIMEOUT_MS = 5000;
// The defaults are low accuracy, one fix per 100 m, and cached fixes of any age.
const WATCH_OPTIONS = {
  enableHighAccuracy: true,
  distanceFilter: 0,
  maximumAge: 0,
  interval: 1000,
};

export const isAppVisible = () => AppState.currentState !== 'background';

const toFix = ({ coords, timestamp, mocked }) => ({
  lat: coords.latitude,
  lng: coords.longitude,
  accuracyM: coords.accuracy,
  // On Android `timestamp` is GPS time, which can differ from the device clock.
  timestamp: Platform.OS === 'android' ? Date.now() : Math.round(timestamp),
  isMocked: Boolean(mocked),
});

/**
 * Play services registers a watch asynchronously, and a watch that is cleared before that can never
 * be stopped. `isRegistered` is set, and `onRegistered` called, at its first event or after a timeout.
 */
function startNativeWatch({ onPosition, onError, onRegistered }) {
  const watch = {
    isRegistered: Platform.OS !== 'android',
    needsRestart: false,
  };
  const timer = watch.isRegistered
    ? null
    : setTimeout(confirmRegistration, REGISTRATION_TIMEOUT_MS);

  function confirmRegistration() {
    if (!watch.isRegistered) {
      clearTimeout(timer);
      watch.isRegistered = true;
      onRegistered();
    }
  }

  const wrapListener = listener => event => {
    confirmRegistration();
    listener(event);
  };
  watch.id = Geolocation.watchPosition(
    wrapListener(onPosition),
    wrapListener(onError),
    WATCH_OPTIONS,
  );
  return watch;
}

/** All watchers share one native watch, because the library can give overlapping watches the same id. */
export function createLocationProvider() {
  const watchers = new Set();
  const watchdog = createTrackingWatchdog();
  let nativeWatch = null;
  let lastUpdate = Promise.resolve();

  // iOS reads `enableBackgroundLocationUpdates` only with the patch in patches/.
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    enableBackgroundLocationUpdates: true,
    locationProvider: 'playServices',
  });

  function reportPosition(position) {
    watchdog.postpone();
    // iOS marks invalid coordinates with a negative accuracy.
    if (position.coords.accuracy >= 0) {
      watchers.forEach(({ onFix }) => onFix(toFix(position)));
    }
  }

  function reportError({ code, message }) {
    const error = new DomainError(
      code === PERMISSION_DENIED ? 'location_denied' : 'location_unavailable',
      `geolocation failed with code ${code}: ${message}`,
    );
    watchers.forEach(({ onError }) => onError?.(error));
  }

  function updateNativeWatch(needsWatch, restartsWatch) {
    if (nativeWatch) {
      nativeWatch.needsRestart ||= restartsWatch;
      if (
        nativeWatch.isRegistered &&
        (nativeWatch.needsRestart || !needsWatch)
      ) {
        Geolocation.clearWatch(nativeWatch.id);
        nativeWatch = null;
      }
    }
    if (needsWatch) {
      nativeWatch ??= startNativeWatch({
        onPosition: reportPosition,
        onError: reportError,
        onRegistered: requestUpdate,
      });
    }
  }

  async function applyWatchers(restartsWatch) {
    const tracksInBackground =
      [...watchers].some(({ runsInBackground }) => runsInBackground) &&
      (await locationPermission.check()) === 'granted';
    const isVisible = isAppVisible();
    updateNativeWatch(
      watchers.size > 0 && (isVisible || tracksInBackground),
      restartsWatch,
    );
    if (!tracksInBackground) {
      watchdog.stop();
      await stopTrackingService();
      return;
    }
    if (isVisible) {
      await startTrackingService();
    }
    if (canTrackInBackground()) {
      watchdog.start();
    }
  }

  function requestUpdate(restartsWatch) {
    lastUpdate = lastUpdate
      .then(() => applyWatchers(restartsWatch))
      .catch(reportError);
  }

  // A watch that started while location was off or denied emits no fix, so it restarts in the foreground.
  AppState.addEventListener('change', state =>
    requestUpdate(state === 'active'),
  );

  return {
    watchPosition(options) {
      const watcher = { ...options };
      watchers.add(watcher);
      // Updates are asynchronous, so the native watch of the previous watcher may still be running.
      requestUpdate(watchers.size === 1);
      return () => {
        watchers.delete(watcher);
        requestUpdate();
      };
    },
  };
}
