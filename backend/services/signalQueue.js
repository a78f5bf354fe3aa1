const INTERVAL_MS = 50;
const MAX_SIGNALS_PER_INTERVAL = 5;

/**
 * Signals each project's sockets in turn, at a bounded rate, so that a busy project's phones
 * do not all pull at once. A socket waits in the queue once, however many changes it has missed.
 */
export function createSignalQueue() {
  const socketsByProject = new Map();

  function sendSignals(projectId, sockets) {
    if (sockets.size === 0) {
      socketsByProject.delete(projectId);
      return;
    }
    for (const socket of [...sockets].slice(0, MAX_SIGNALS_PER_INTERVAL)) {
      sockets.delete(socket);
      socket.emit('pull');
    }
    setTimeout(sendSignals, INTERVAL_MS, projectId, sockets).unref();
  }

  return function queueSignal(socket) {
    const { projectId } = socket.data;
    if (!socketsByProject.has(projectId)) {
      socketsByProject.set(projectId, new Set());
      setImmediate(sendSignals, projectId, socketsByProject.get(projectId));
    }
    socketsByProject.get(projectId).add(socket);
  };
}
