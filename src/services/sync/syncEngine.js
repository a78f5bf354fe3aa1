import { decodeColumns } from '@estatecrew/domain/core/columns.js';
import { DomainError } from '@estatecrew/domain/core/errors.js';
import { coalesceCalls } from './coalesceCalls.js';
import { createLateSuccessCheck } from '../queue/lateSuccesses.js';
import { listUnsentItems } from '../queue/queueOrder.js';
import { createQueueSender } from '../queue/queueSender.js';
import { createRestoreJournal } from '../queue/restoreJournal.js';
import { createRetryGate } from '../queue/retryGate.js';

const POLL_INTERVAL_MS = 60_000;
const SIGNAL_DELAY_MS = 2000;
const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Exponential backoff with jitter, or the first moment that Retry-After allows one of `errors` again. */
export function getRetryDelayMs(failureCount, errors) {
  const backoffMs = Math.min(
    MAX_RETRY_DELAY_MS,
    MIN_RETRY_DELAY_MS * 2 ** (failureCount - 1),
  );
  return Math.max(
    backoffMs * (0.5 + Math.random() / 2),
    Math.min(...errors.map(({ retryAfterMs }) => retryAfterMs ?? 0)),
  );
}

const isEscalated = ({ status }) => status === 'escalated';

/** Whether the item waits only for a sync to deliver its effect. */
const isSettled = item =>
  ['acknowledged', 'discarded'].includes(item.status) ||
  (isEscalated(item) && !item.isDelivered);

/**
 * Sends the queue and pulls changes. Neither ever rejects: failures are reported
 * through `onStatus` and, once `start` is called, retried with backoff.
 */
export function createSyncEngine({
  api,
  cache,
  queue,
  clock,
  platform,
  storage,
  userId,
  onPage,
  onPushed,
  onStatus,
}) {
  const { coordinator } = platform;
  const journal = createRestoreJournal({ storage, queue, cache });
  const requeueLateSuccesses = createLateSuccessCheck({ queue, cache, userId });
  const runPull = createRetryGate(platform);
  const pulls = { failureCount: 0, error: null, timer: null };
  const pushes = { ...pulls };
  let isStarted = false;
  let isClosed = false;
  let isPushing = false;
  let requeueCount = 0;
  let signalTimer = null;
  let isServerUnreachable = false;

  /** Makes a 403 from a restored database retryable, since its backup may lack the membership. */
  async function deferRejection(error) {
    if (['forbidden', 'member_pending'].includes(error.code) && error.epochId) {
      if (((await journal.getEpochId()) ?? error.epochId) !== error.epochId) {
        throw new DomainError('membership_lost', error.message, {
          status: 503,
        });
      }
    }
    throw error;
  }

  const sender = createQueueSender({
    api: {
      ...api,
      request: options => api.request(options).catch(deferRejection),
    },
    queue,
    clock,
    platform,
    isClosed: () => isClosed,
  });

  /** Schedules the next run of `task`, whose state is `runs`, and publishes the status. */
  function reportOutcome(runs, task, errors, hasReachedServer) {
    const error = errors.find(({ status }) => status === 401) ?? errors[0];
    runs.failureCount = error ? runs.failureCount + 1 : 0;
    runs.error = error;
    clearTimeout(runs.timer);
    if (isStarted && (error || runs === pulls)) {
      runs.timer = setTimeout(
        task,
        error ? getRetryDelayMs(runs.failureCount, errors) : POLL_INTERVAL_MS,
      );
    }
    const otherError = [pushes.error, pulls.error].find(
      other => other && !(hasReachedServer && other.code === 'offline'),
    );
    onStatus({
      syncError: error ?? otherError ?? null,
      ...((error || hasReachedServer) && {
        isOnline: hasReachedServer || error.code !== 'offline',
      }),
    });
  }

  const fetchPage = cursor =>
    clock
      .measure(() =>
        runPull(() => api.get('/sync', { cursor, encoding: 'columns' })),
      )
      .catch(deferRejection);

  async function storePage({ columns, ...page }) {
    const { serverTime } = cache.getState();
    page.changes ??= decodeColumns(columns);
    if (!isClosed && (await journal.requeueItems(page))) {
      requeueCount++;
      requestPush();
    }
    if (page.serverTime.slice(0, 10) !== serverTime?.slice(0, 10)) {
      await journal.removeExpired(page.serverTime);
    }
    await cache.preparePage(page);
    if (!isClosed) {
      cache.applyPage(page);
      // The write is issued before listeners run, since one of them may sign out and clear the cache.
      const saving = cache.save();
      onPage(page);
      await saving;
      await journal.followPage(page);
    }
  }

  /** Deletes `settledItems`, except escalated ones, which the user has yet to see. */
  async function deleteSettledItems(settledItems) {
    const ids = new Set(settledItems.map(({ localId }) => localId));
    if (ids.size === 0 || isClosed) {
      return;
    }
    await queue.edit(items => {
      const settled = items.filter(
        item => ids.has(item.localId) && isSettled(item),
      );
      return {
        save: settled
          .filter(isEscalated)
          .map(item => ({ ...item, isDelivered: true })),
        remove: settled.filter(item => !isEscalated(item)),
      };
    });
  }

  async function pullPages() {
    await refreshCache();
    const settledItems = queue.getItems().filter(isSettled);
    let page = !isClosed && (await fetchPage(cache.getState().cursor));
    while (page) {
      // The server prepares the next page while this one is stored.
      const fetching = page.hasMore && !isClosed && fetchPage(page.cursor);
      const storing = storePage(page);
      await Promise.allSettled([fetching, storing]);
      await storing;
      page = await fetching;
    }
    await deleteSettledItems(settledItems);
    if (!isClosed && (await requeueLateSuccesses())) {
      requeueCount++;
      requestPush();
    }
  }

  async function refreshCache() {
    const page = await cache.refresh();
    if (page) {
      onPage(page);
    }
  }

  async function handleRemoval({ epochId }) {
    if (epochId) {
      await journal.requeueItems({ epochId, serverTime: clock.getNow() });
    }
    // The server processes each queued command: it keeps payments, and rejects the rest.
    await push();
    if (listUnsentItems(queue.getItems()).length === 0) {
      // The project's screens close before their records disappear.
      onStatus({ isRemoved: true, hasWorkingSet: false });
      const clearing = cache.clear();
      onPage({ resetRequired: true, changes: {}, removedIds: {} });
      await clearing;
      await deleteSettledItems(queue.getItems().filter(isSettled));
    }
  }

  const runExclusive = (name, work) =>
    coordinator.runExclusive(storage.prefix + name, work);

  const pull = coalesceCalls(async () => {
    clearTimeout(signalTimer);
    signalTimer = null;
    try {
      await runExclusive('pull', () =>
        pullPages().catch(async error => {
          if (error.code === 'member_removed') {
            await handleRemoval(error);
          }
          throw error;
        }),
      );
    } catch (error) {
      reportOutcome(pulls, pull, [error], false);
      return;
    }
    onStatus({ isRemoved: false });
    reportOutcome(pulls, pull, [], true);
    if (isStarted && isServerUnreachable) {
      push();
    }
  });

  const push = coalesceCalls(async () => {
    isPushing = true;
    const { errors, responseCount } = await runExclusive('push', () =>
      queue.load().then(sender.sendItems),
    ).catch(error => ({ errors: [error], responseCount: 0 }));
    isPushing = false;
    isServerUnreachable =
      responseCount === 0 && errors.some(({ code }) => code === 'offline');
    onPushed();
    reportOutcome(pushes, push, errors, responseCount > 0);
    if ((responseCount > 0 || signalTimer) && isStarted) {
      pull();
    }
  });

  /** Sends the queue, unless it is waiting for the server to become reachable. */
  function requestPush() {
    if (isStarted && !isServerUnreachable) {
      push();
    }
  }

  return {
    pull,
    requestPush,
    /** Pulls, but less often while the queue is sent: the server also signals this device's own commands. */
    handleSignal() {
      if (isPushing) {
        signalTimer ??= setTimeout(pull, SIGNAL_DELAY_MS);
      } else {
        pull();
      }
    },
    /** Reloads the cache and queue after another browser tab's write. */
    async reload() {
      try {
        await Promise.all([runExclusive('pull', refreshCache), queue.load()]);
      } catch (syncError) {
        onStatus({ syncError });
      }
      requestPush();
    },
    /** Sends the queue and pulls, now. */
    async synchronize() {
      // A network that has just returned often fails the first request, so the backoff starts again.
      pushes.failureCount = 0;
      pulls.failureCount = 0;
      const previousCount = requeueCount;
      await push();
      await pull();
      if (requeueCount > previousCount) {
        await push();
        await pull();
      }
    },
    start() {
      isStarted = true;
      pull();
      push();
    },
    close() {
      isClosed = true;
      isStarted = false;
      [pulls.timer, pushes.timer, signalTimer].forEach(timer =>
        clearTimeout(timer),
      );
    },
  };
}
