/**
 * Returns `runRequest(request)`. After a response with Retry-After, it rejects with
 * that response's error, without making the request, until the delay has passed.
 */
export function createRetryGate({ getDeviceTime = () => Date.now() }) {
  let rejection = null;
  return async request => {
    const elapsedMs = getDeviceTime() - rejection?.time;
    if (elapsedMs >= 0 && elapsedMs < rejection.delayMs) {
      rejection.error.retryAfterMs = rejection.delayMs - elapsedMs;
      throw rejection.error;
    }
    try {
      return await request();
    } catch (error) {
      if (error.retryAfterMs) {
        rejection = {
          error,
          time: getDeviceTime(),
          delayMs: error.retryAfterMs,
        };
      }
      throw error;
    }
  };
}
