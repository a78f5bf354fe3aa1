const INTERVAL_MS = 25;
const MAX_SIGNAL_COUNT = 8;
const MAX_PROJECT_SIGNAL_COUNT = 3;
// Above this share of the event loop's time, pulls would delay the members' own actions.
const BUSY_UTILIZATION = 0.6;
const BUSY_SIGNAL_COUNT = 2;

/**
 * Signals sockets in FIFO order, at a rate that is bounded for each project and for the process, so that
 * phones do not all pull concurrently. A socket waits in the queue once, however many changes it has missed.
 */
export function createSignalQueue() {
  const sockets = new Set();
  let isRunning = false;

  function sendSignals(maxCount) {
    const projectIds = [];
    for (const socket of sockets) {
      const { projectId } = socket.data;
      if (
        projectIds.filter(id => id === projectId).length <
        MAX_PROJECT_SIGNAL_COUNT
      ) {
        sockets.delete(socket);
        socket.emit('pull');
        if (projectIds.push(projectId) === maxCount) {
          return;
        }
      }
    }
  }

  function runInterval(previousUsage) {
    isRunning = sockets.size > 0;
    if (isRunning) {
      const isBusy =
        previousUsage &&
        performance.eventLoopUtilization(previousUsage).utilization >
          BUSY_UTILIZATION;
      sendSignals(isBusy ? BUSY_SIGNAL_COUNT : MAX_SIGNAL_COUNT);
      const usage = performance.eventLoopUtilization();
      setTimeout(runInterval, INTERVAL_MS, usage).unref();
    }
  }

  return function queueSignal(socket) {
    sockets.add(socket);
    if (!isRunning) {
      isRunning = true;
      setImmediate(runInterval);
    }
  };
}
