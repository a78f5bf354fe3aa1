import { DomainError } from '@estatecrew/domain/core/errors.js';
import Geolocation from '@react-native-community/geolocation';
import { AppState, Platform } from 'react-native';
import { locationPermission } from './locationPermission.js';
import {
  startTrackingService,
  stopTrackingService,
} from './trackingService.js';

const PERMISSION_DENIED = 1;
// The defaults are low accuracy, one fix per 100 m, and cached fixes of any age.
const WATCH_OPTIONS = {
  enableHighAccuracy: true,
  distanceFilter: 0,
  maximumAge: 0,
  interval: 1000,
};

const toFix = ({ coords, timestamp, mocked }) => ({
  lat: coords.latitude,
  lng: coords.longitude,
  accuracyM: coords.accuracy,
  // Android stamps a GPS fix with the satellites' time, which a wrongly set phone does not share.
  timestamp: Platform.OS === 'android' ? Date.now() : Math.round(timestamp),
  isMocked: Boolean(mocked),
});

/** All watchers share one native watch, because the library mixes up the ids of overlapping ones. */
export function createLocationProvider() {
  const watchers = new Set();
  let watchId = null;
  let lastUpdate = Promise.resolve();

  // iOS reads `enableBackgroundLocationUpdates` only with the patch in patches/.
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    enableBackgroundLocationUpdates: true,
    locationProvider: 'playServices',
  });

  function reportPosition(position) {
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

  async function applyWatchers(restartsWatch) {
    const tracksInBackground =
      [...watchers].some(({ runsInBackground }) => runsInBackground) &&
      (await locationPermission.check()) === 'granted';
    const isVisible = AppState.currentState !== 'background';
    const needsWatch = watchers.size > 0 && (isVisible || tracksInBackground);
    if (watchId !== null && (restartsWatch || !needsWatch)) {
      Geolocation.clearWatch(watchId);
      watchId = null;
    }
    if (needsWatch) {
      watchId ??= Geolocation.watchPosition(
        reportPosition,
        reportError,
        WATCH_OPTIONS,
      );
    }
    if (!tracksInBackground) {
      await stopTrackingService();
    } else if (isVisible) {
      await startTrackingService();
    }
  }

  function requestUpdate(restartsWatch) {
    lastUpdate = lastUpdate
      .then(() => applyWatchers(restartsWatch))
      .catch(reportError);
  }

  // A watch that began while location was off or forbidden stays silent, so the foreground restarts it.
  AppState.addEventListener('change', state =>
    requestUpdate(state === 'active'),
  );

  return {
    watchPosition(options) {
      const watcher = { ...options };
      watchers.add(watcher);
      requestUpdate();
      return () => {
        watchers.delete(watcher);
        requestUpdate();
      };
    },
  };
}
