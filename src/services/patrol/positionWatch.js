const MAX_FIX_AGE_MS = 20_000;
const FIX_TIMEOUT_MS = 10_000;

/** One watch of the device's position. It reports `fix` and `locationError` to `onChange`. */
export function createPositionWatch(
  { locationProvider, getDeviceTime = Date.now },
  onChange,
) {
  const fixListeners = new Set();
  let stopWatch = null;
  let latestFix = null;
  let errorTimer = null;

  const getFreshFix = () =>
    latestFix && getDeviceTime() - latestFix.timestamp <= MAX_FIX_AGE_MS
      ? latestFix
      : null;

  function cancelPendingError() {
    clearTimeout(errorTimer);
    errorTimer = null;
  }

  /** `location_unavailable` is often transient, so it is reported only if no fix follows in FIX_TIMEOUT_MS. */
  function reportError(locationError) {
    if (locationError.code === 'location_unavailable') {
      errorTimer ??= setTimeout(
        () => onChange({ locationError }),
        FIX_TIMEOUT_MS,
      );
    } else {
      cancelPendingError();
      onChange({ locationError });
    }
  }

  function stopUpdates() {
    cancelPendingError();
    stopWatch?.();
    stopWatch = null;
    latestFix = null;
    onChange({ fix: null, locationError: null });
  }

  function startUpdates() {
    stopUpdates();
    stopWatch = locationProvider.watchPosition({
      runsInBackground: true,
      onError: reportError,
      onFix(fix) {
        latestFix = fix;
        if (getFreshFix()) {
          cancelPendingError();
          onChange({ fix, locationError: null });
          fixListeners.forEach(listener => listener());
        }
      },
    });
  }

  return {
    start: startUpdates,
    stop: stopUpdates,
    getFreshFix,

    /** Resolves to a fresh fix, or null. `locationProvider` may emit no fix while stationary, so the watch is restarted. */
    async waitForFreshFix() {
      if (stopWatch && !getFreshFix()) {
        await new Promise(resolve => {
          const timer = setTimeout(endWait, FIX_TIMEOUT_MS);
          function endWait() {
            clearTimeout(timer);
            fixListeners.delete(endWait);
            resolve();
          }
          fixListeners.add(endWait);
          startUpdates();
        });
      }
      return getFreshFix();
    },
  };
}
