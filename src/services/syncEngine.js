import { createQueueSender } from './queueSender.js';
import { listUnsentItems } from './queueOrder.js';

const POLL_INTERVAL_MS = 60_000;
const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Wraps `task` so that calls during a run share one further run. */
function coalesceCalls(task) {
  let lastRun = Promise.resolve();
  let waitingRun = null;
  return () => {
    if (!waitingRun) {
      waitingRun = lastRun.then(() => {
        waitingRun = null;
        return task();
      });
      lastRun = waitingRun;
    }
    return waitingRun;
  };
}

/**
 * Sends the queue and pulls changes. Neither ever rejects: failures are reported
 * through `onStatus` and, once `start` is called, retried with backoff.
 */
export function createSyncEngine({
  api,
  cache,
  queue,
  platform,
  lockName,
  onPage,
  onItemsRemoved,
  onStatus,
}) {
  const { coordinator, photoStore, getDeviceTime = Date.now } = platform;
  const timers = {};
  const failureCounts = { pull: 0, push: 0 };
  let isStarted = false;
  let isClosed = false;
  let isServerUnreachable = false;
  const sender = createQueueSender({
    api,
    queue,
    photoStore,
    isClosed: () => isClosed,
  });

  function reportOutcome(name, task, error) {
    failureCounts[name] = error ? failureCounts[name] + 1 : 0;
    clearTimeout(timers[name]);
    if (isClosed) {
      return;
    }
    if (isStarted && (error || name === 'pull')) {
      const backoffMs = Math.min(
        MAX_RETRY_DELAY_MS,
        MIN_RETRY_DELAY_MS * 2 ** (failureCounts[name] - 1),
      );
      const delayMs = error
        ? backoffMs * (0.5 + Math.random() / 2)
        : POLL_INTERVAL_MS;
      timers[name] = setTimeout(task, delayMs);
    }
    if (error) {
      onStatus({ isOnline: error.code !== 'offline', syncError: error });
    }
  }

  async function pullPages() {
    await cache.refresh();
    const deliveredIds = new Set(
      queue
        .getItems()
        .filter(
          ({ status }) => status === 'acknowledged' || status === 'discarded',
        )
        .map(({ localId }) => localId),
    );
    let page;
    do {
      const requestedAt = getDeviceTime();
      page = await api.get('/sync', { cursor: cache.getState().cursor });
      if (isClosed) {
        return;
      }
      cache.applyPage(
        page,
        Math.round(
          Date.parse(page.serverTime) - (requestedAt + getDeviceTime()) / 2,
        ),
      );
      onPage(page);
      await cache.save();
    } while (page.hasMore);
    const { remove } = await queue.edit(items => ({
      remove: items.filter(({ localId }) => deliveredIds.has(localId)),
    }));
    await onItemsRemoved(remove);
  }

  async function handleRemoval() {
    // The server answers each queued command: it keeps payments, and refuses the rest.
    await push();
    if (listUnsentItems(queue.getItems()).length === 0) {
      await cache.clear();
      onPage({ resetRequired: true, changes: {}, removedIds: {} });
      onStatus({ isRemoved: true });
    }
  }

  const pull = coalesceCalls(async () => {
    try {
      await coordinator.runExclusive(`${lockName}pull`, async () => {
        if (!isClosed) {
          await pullPages().catch(async error => {
            if (error.code === 'member_removed') {
              await handleRemoval();
            }
            throw error;
          });
        }
      });
      onStatus({ isOnline: true, syncError: null });
      if (isStarted && isServerUnreachable) {
        push();
      }
      reportOutcome('pull', pull);
    } catch (error) {
      reportOutcome('pull', pull, error);
    }
  });

  const push = coalesceCalls(async () => {
    const { errors, answerCount } = await coordinator
      .runExclusive(`${lockName}push`, () =>
        queue.load().then(sender.sendItems),
      )
      .catch(error => ({ errors: [error], answerCount: 0 }));
    isServerUnreachable =
      answerCount === 0 && errors.some(({ code }) => code === 'offline');
    reportOutcome(
      'push',
      push,
      errors.find(({ status }) => status === 401) ?? errors[0],
    );
    if (answerCount > 0 && isStarted) {
      pull();
    }
  });

  return {
    pull,
    /** Sends the queue, unless it is waiting for the server to become reachable. */
    requestPush() {
      if (isStarted && !isServerUnreachable) {
        push();
      }
    },
    /** Sends the queue and pulls, now. */
    async synchronize() {
      await push();
      await pull();
    },
    start() {
      isStarted = true;
      pull();
      push();
    },
    close() {
      isClosed = true;
      Object.values(timers).forEach(timer => clearTimeout(timer));
    },
  };
}
