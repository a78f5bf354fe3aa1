/** A clock that runs at the normal rate from the instant of the last `setNow`. */
export function createAdjustableClock() {
  let offsetMs = 0;
  let frozenAt = null;
  return {
    getNow: () => new Date((frozenAt ?? Date.now()) + offsetMs).toISOString(),
    advance(milliseconds) {
      offsetMs += milliseconds;
    },
    /** With `isFrozen`, only `advance` moves the clock from `instant`. */
    setNow(instant, { isFrozen } = {}) {
      const deviceTime = Date.now();
      frozenAt = isFrozen ? deviceTime : null;
      offsetMs = Date.parse(instant) - deviceTime;
    },
    reset() {
      offsetMs = 0;
      frozenAt = null;
    },
  };
}
