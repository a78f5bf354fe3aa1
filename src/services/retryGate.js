/**
 * Returns `runRequest(request)`. After a reply with Retry-After, it rejects with
 * that reply's error, without making the request, until the delay has passed.
 */
export function createRetryGate({ getDeviceTime = () => Date.now() }) {
  let refusal = null;
  return async request => {
    const elapsedMs = getDeviceTime() - refusal?.time;
    if (elapsedMs >= 0 && elapsedMs < refusal.delayMs) {
      refusal.error.retryAfterMs = refusal.delayMs - elapsedMs;
      throw refusal.error;
    }
    try {
      return await request();
    } catch (error) {
      if (error.retryAfterMs) {
        refusal = { error, time: getDeviceTime(), delayMs: error.retryAfterMs };
      }
      throw error;
    }
  };
}
