import AsyncLock from 'async-lock';

/** The `coordinator` of a platform on which one JavaScript runtime uses the storage. */
export function createProcessCoordinator() {
  const lock = new AsyncLock({ maxPending: Infinity });
  return {
    runExclusive: (name, work) => lock.acquire(name, () => work()),
    notifyOthers() {},
    subscribe: () => () => {},
  };
}
