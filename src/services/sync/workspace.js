import { collectMediaKeys } from '@estatecrew/domain/core/command.js';
import { parseInput } from '@estatecrew/domain/core/fields.js';
import { entities } from '@estatecrew/domain/registry.js';
import { createApiClient, sendCommand } from '../api/apiClient.js';
import { createCommandQueue } from '../queue/commandQueue.js';
import { createDrafts } from '../storage/drafts.js';
import { createHistoryRecords } from './historyRecords.js';
import { listenForSignals } from '../api/liveSignals.js';
import { createLocalId } from '../../utils/localIds.js';
import { previewLocally, replayItems } from './localView.js';
import { planDispatch } from '../queue/queueItems.js';
import { canReapply, planNotes, planResend } from '../queue/queueRemedies.js';
import { findHeldItems, getChain } from '../queue/queueOrder.js';
import { createRecordCache } from '../storage/recordCache.js';
import { isPendingRead } from '../storage/recordMap.js';
import { createSyncEngine } from './syncEngine.js';

// While a long queue is sent, the engine pulls every 2 s, which replays it sooner.
const REPLAY_DELAY_MS = 2500;

/**
 * One user's cache, queue and drafts for one project, in `storage`. It reports
 * `records`, `queueItems` and the sync status to `onChange`.
 */
export function createWorkspace({
  platform,
  storage,
  clock,
  serverUrl,
  accessToken,
  userId,
  projectId,
  onChange,
}) {
  const { coordinator, photoStore, connectSocket, httpAdapter } = platform;
  const identity = { userId, projectId };
  const connection = { serverUrl, httpAdapter, accessToken, projectId };
  const api = createApiClient(connection);
  const cache = createRecordCache(storage.getScope('cache'));
  const drafts = createDrafts(storage.getScope('drafts'));
  const history = createHistoryRecords();
  const queue = createCommandQueue(
    storage,
    coordinator,
    handleQueueEdit,
    releaseItemPhotos,
  );
  const unsubscribers = [];
  let records = cache.getRecords();
  let isClosed = false;
  let replayTimer = null;
  let syncDeferral = null;
  let latestUserEdit = null;

  const publishState = state => !isClosed && onChange(state);
  const getServerRecords = () => history.mergeInto(cache.getRecords());

  function replayQueue() {
    clearTimeout(replayTimer);
    replayTimer = null;
    const queueItems = queue.getItems();
    const { isComplete, serverTime, publicUrl = null } = cache.getState();
    records = replayItems(getServerRecords(), identity, queueItems);
    publishState({
      records,
      queueItems,
      hasWorkingSet: isComplete,
      lastSyncAt: serverTime,
      publicUrl,
    });
  }

  /** Publishes the records: at once, or after loading each deferred entity that the queue needs. */
  async function replayWhenLoaded() {
    try {
      replayQueue();
    } catch (thrown) {
      if (!isPendingRead(thrown)) {
        throw thrown;
      }
      await thrown;
      await replayWhenLoaded();
    }
  }

  const reportError = syncError => publishState({ syncError });
  const publishRecords = () => replayWhenLoaded().catch(reportError);

  // Replaying the whole queue after each addition or response would take quadratic time.
  function handleQueueEdit({ add, isConfirmation }) {
    const queueItems = queue.getItems();
    const heldItems = findHeldItems(queueItems);
    if (isConfirmation) {
      replayTimer ??= setTimeout(async () => {
        await syncDeferral;
        publishRecords();
      }, REPLAY_DELAY_MS);
    } else if (add?.every(({ localId }) => !heldItems.has(localId))) {
      records = replayItems(records, identity, add);
      publishState({ records, queueItems });
    } else {
      publishRecords();
    }
  }

  /** Deletes the device's copies of `photoKeys`, except those that a queue item or draft holds. */
  async function releasePhotos(photoKeys, heldItems = queue.getItems()) {
    const heldKeys = collectMediaKeys([
      heldItems.map(({ payload }) => payload),
      drafts.listValues(),
    ]);
    await Promise.all(
      photoKeys
        .filter(key => !heldKeys.includes(key))
        .map(key => photoStore.remove(key)),
    );
  }

  async function releaseItemPhotos(items) {
    const photoKeys = collectMediaKeys(items.map(({ payload }) => payload));
    if (photoKeys.length > 0) {
      const ids = new Set(items.map(({ localId }) => localId));
      await releasePhotos(
        photoKeys,
        queue.getItems().filter(({ localId }) => !ids.has(localId)),
      );
    }
  }

  const engine = createSyncEngine({
    api: createApiClient({
      ...connection,
      waitBeforeResponse: () => syncDeferral,
    }),
    cache,
    queue: {
      ...queue,
      async edit(plan) {
        await syncDeferral;
        return queue.edit(plan);
      },
    },
    platform,
    clock,
    storage,
    userId,
    onPushed: () => replayTimer && publishRecords(),
    onStatus: publishState,
    onPage(page) {
      history.applyPage(page);
      publishRecords();
    },
  });

  const getScope = () => ({
    identity,
    records,
    serverRecords: getServerRecords(),
    clock,
  });

  async function editQueue(plan) {
    latestUserEdit = cache
      .loadEntities()
      .then(() => queue.edit(items => plan(items, getScope())));
    const edit = await latestUserEdit;
    engine.requestPush();
    return edit;
  }

  const dispatchAll = async requests =>
    (await editQueue((items, scope) => planDispatch(items, scope, requests)))
      .results;

  async function fetchRecords(entity, url, parameters) {
    const response = await api.get(url, parameters);
    history.add(entity, [response.data].flat());
    await replayWhenLoaded();
    return response;
  }

  return {
    projectId,
    api,
    storage,
    drafts,
    /** The server's time as this device estimates it, never before the last sync. */
    getNow: clock.getNow,
    getServerRecords,
    releasePhotos,
    synchronize: engine.synchronize,

    /** Holds the sync engine's responses and queue edits until `expiry` resolves and the user's edit is stored. */
    deferSync(expiry) {
      syncDeferral = expiry.then(() => Promise.allSettled([latestUserEdit]));
    },

    async load() {
      await Promise.all([cache.load(), drafts.load()]);
      await queue.load();
      await replayWhenLoaded();
    },

    /** Loads the deferred entities in `names`, by default all. Code that reads them outside a render awaits this first. */
    loadEntities: cache.loadEntities,

    /** Resolves to the result of the read-only domain generator `run(context)` on the local records. */
    async previewOperation(run) {
      await cache.loadEntities();
      return previewLocally(records, identity, clock.getNow(), run);
    },

    /** Keeps the workspace in sync until `close`. */
    start() {
      engine.start();
      unsubscribers.push(
        listenForSignals(
          { connectSocket, serverUrl, accessToken, projectId },
          engine.handleSignal,
        ),
        queue.subscribe(engine.reload),
      );
    },

    close() {
      isClosed = true;
      clearTimeout(replayTimer);
      engine.close();
      unsubscribers.forEach(unsubscribe => unsubscribe());
    },

    /**
     * Validates `command`, stores it in the queue and shows its effect; it never
     * waits for the network. Resolves to its result, or rejects with its rejection.
     * `options`: `{ recordId, payload, version, seenFields, reviewedVersion, actionId, localId, occurredAt }`.
     * `seenFields` holds the target's values at `version`, which a conflict is compared with.
     * If the cache holds a later version than `version` and `reviewedVersion`, it rejects
     * with `version_conflict` and queues nothing.
     */
    dispatch: async (command, options = {}) =>
      (await dispatchAll([{ command, ...options }]))[0],

    /** Dispatches a list of `{ command, ...options }` as one user action: all are stored, or none. */
    dispatchAll,

    /** Runs a command that needs the server's response, and resolves to its result once it is synced. */
    async runOnServer(
      command,
      {
        localId = createLocalId(),
        recordId = createLocalId(),
        payload = {},
        version,
      },
    ) {
      await cache.loadEntities([command.entity]);
      const { data } = await sendCommand(api, command, {
        localId,
        recordId,
        payload: parseInput(command.schema, payload),
        version: version ?? records[command.entity].get(recordId)?.version,
      }).catch(error => {
        engine.pull();
        throw error;
      });
      await engine.pull();
      return data;
    },

    canReapply: ({ localId }) =>
      canReapply(queue.getItems(), { identity, records }, localId),
    resend: (localId, payload) =>
      editQueue((items, scope) => planResend(items, scope, localId, payload)),
    postAsNote: (localId, describeFields) =>
      editQueue((items, scope) =>
        planNotes(items, scope, localId, describeFields),
      ),

    /** Deletes a failed item with its chain, or an escalated item. */
    async discard(localId) {
      const isEscalated = item =>
        item.localId === localId && item.status === 'escalated';
      const listDiscarded = items => [
        ...getChain(items, localId),
        ...items.filter(isEscalated),
      ];
      // The status is stored before the photos are deleted. On full storage only the removal succeeds.
      const { save } = await queue
        .edit(items => ({
          save: listDiscarded(items).map(item => ({
            ...item,
            status: 'discarded',
          })),
        }))
        .catch(() => ({}));
      await editQueue(items => ({ remove: save ?? listDiscarded(items) }));
    },

    /** Adds a page of the entity's list to `records`, and resolves to `{ data, nextCursor }`. */
    fetchPage: (entity, parameters) =>
      fetchRecords(entity, entities[entity].path, {
        ...parameters,
        include: entities[entity].largeFields.join() || undefined,
      }),
    fetchRecord: async (entity, id) =>
      (
        await fetchRecords(
          entity,
          `${entities[entity].path}/${encodeURIComponent(id)}`,
        )
      ).data,
  };
}
