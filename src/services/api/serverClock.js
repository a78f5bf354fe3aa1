import { DAY_MS, toInstant } from '@estatecrew/domain/core/time.js';

const STORAGE_KEY = 'clock';
const MAX_OFFLINE_MS = 30 * DAY_MS;
// Exceeds the request timeout, which bounds the error of a measurement.
const TOLERANCE_MS = 20_000;

const isNear = (first, second) => Math.abs(first - second) <= TOLERANCE_MS;

/**
 * Estimates the server's time from two device clocks. The wall clock can be set
 * to anything. The monotonic one cannot, but it stops while the device sleeps and
 * restarts with the app, so it gives only a lower bound.
 */
export function createServerClock(
  {
    getDeviceTime = () => Date.now(),
    getMonotonicTime = () => globalThis.performance.now(),
  },
  storage,
) {
  let state = { offsetMs: 0, measuredTime: null, contactTime: null };
  let measuredMonotonicTime = getMonotonicTime();
  let measuredOrigin = null;

  // Constant until the wall clock is set, the device sleeps or the app restarts.
  const getOrigin = () => Math.round(getDeviceTime() - getMonotonicTime());
  const getWallEstimate = () => getDeviceTime() + state.offsetMs;
  const getTime = () =>
    Math.max(
      getWallEstimate(),
      Math.floor(
        state.measuredTime + getMonotonicTime() - measuredMonotonicTime,
      ),
    );
  const isVerified = () =>
    measuredOrigin !== null && isNear(getOrigin(), measuredOrigin);

  function saveState(changes) {
    state = { ...state, ...changes };
    // On full storage the values stay in memory, and the next sync measures again.
    return storage.write({ [STORAGE_KEY]: state }).catch(() => {});
  }

  return {
    async load() {
      state = (await storage.read(STORAGE_KEY)) ?? state;
    },
    getNow: () => toInstant(getTime()),
    /** Whether the wall clock has kept its offset from the monotonic one since the last measurement. */
    isVerified,
    recordContact: () => saveState({ contactTime: getTime() }),
    isOutOfContact: () =>
      state.contactTime !== null &&
      getTime() - state.contactTime > MAX_OFFLINE_MS,

    /** Returns the response of `request()`, and measures the offset by its `serverTime`. */
    async measure(request) {
      const [startTime, startOrigin] = [getMonotonicTime(), getOrigin()];
      const response = await request();
      measuredMonotonicTime = getMonotonicTime();
      const roundTripMs = measuredMonotonicTime - startTime;
      const serverTime = Date.parse(response.serverTime);
      // A response that waited while the app was suspended gives only a lower bound.
      const isFresh =
        isNear(roundTripMs, 0) && isNear(getOrigin(), startOrigin);
      measuredOrigin = isFresh ? startOrigin : null;
      // Awaiting this write would delay the response behind that of the previous sync page.
      saveState({
        measuredTime: serverTime,
        contactTime: serverTime,
        offsetMs: isFresh
          ? Math.round(serverTime + roundTripMs / 2 - getDeviceTime())
          : state.offsetMs,
      });
      return response;
    },

    /** What `getCorrectionMs` needs to check the current estimate later. Null if it needs no check. */
    getReading: () =>
      isVerified()
        ? null
        : {
            time: getTime(),
            deviceTime: getDeviceTime(),
            origin: getOrigin(),
            minimumTime: state.measuredTime,
            isLowerBound: !isNear(getTime(), getWallEstimate()),
          },

    /** The error of `reading` in milliseconds, if the wall clock had provably been set before it; otherwise 0. */
    getCorrectionMs({ time, deviceTime, origin, minimumTime, isLowerBound }) {
      const correctedTime = deviceTime + state.offsetMs;
      const isPossible = candidate =>
        candidate >= minimumTime - TOLERANCE_MS &&
        candidate <= getTime() + TOLERANCE_MS;
      const isWrong =
        isLowerBound ||
        (!isNear(time, correctedTime) &&
          (!isPossible(time) || isNear(origin, getOrigin())));
      return isVerified() && isWrong && isPossible(correctedTime)
        ? correctedTime - time
        : 0;
    },
  };
}
