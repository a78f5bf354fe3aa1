/** Wraps `task` so that calls during a run share one further run. */
export function coalesceCalls(task) {
  let lastRun = Promise.resolve();
  let waitingRun = null;
  const startRun = () => {
    waitingRun = null;
    return task();
  };
  return () => {
    if (!waitingRun) {
      waitingRun = lastRun.then(startRun, startRun);
      lastRun = waitingRun;
    }
    return waitingRun;
  };
}
