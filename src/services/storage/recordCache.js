import { createPredicate } from '@estatecrew/domain/core/query.js';
import { addMilliseconds, HOUR_MS } from '@estatecrew/domain/core/time.js';
import { deriveLedgerRecords } from '@estatecrew/domain/ledger/format1Cache.js';
import { entities } from '@estatecrew/domain/registry.js';
import { createCacheChunks } from './cacheChunks.js';

// A stored state without `format` is of format 1.
const FORMAT = 2;
const STATE_KEY = 'state';
const EMPTY_STATE = {
  cursor: null,
  isComplete: false,
  serverTime: null,
  epochId: null,
  chunkCount: 0,
};

const getHour = instant => Math.floor(Date.parse(instant) / HOUR_MS);

/** Returns a predicate for the records of `entity` that have left the working set at `now`. */
function createExpiryTest(entity, now) {
  const oldestClosedAt =
    entities[entity] && addMilliseconds(now, -entities[entity].workingSetMs);
  const isKept = createPredicate(entities[entity]?.buildWorkingSetFilter(now));
  return record =>
    record.closedAt && (record.closedAt < oldestClosedAt || !isKept(record));
}

/**
 * The member's working set, written by sync pages alone. Records are stored
 * together with the cursor that they correspond to.
 */
export function createRecordCache(storage) {
  let state = EMPTY_STATE;
  let chunks = createCacheChunks(storage);
  let storedCursor = null;
  const expiryHours = {};

  async function loadCache({ defersEntities }) {
    const storedState = (await storage.read(STATE_KEY)) ?? EMPTY_STATE;
    const storedChunks = createCacheChunks(storage);
    // A tab that saves a page while another signs out leaves a cursor without its records.
    const isComplete = await storedChunks.read(storedState);
    if (!defersEntities) {
      await storedChunks.loadEntities();
    }
    if (!storedState.format) {
      // The next sync resets the cache.
      Object.entries(deriveLedgerRecords(storedChunks.getRecords())).forEach(
        entry => storedChunks.addRecords(...entry),
      );
    }
    state = isComplete ? storedState : EMPTY_STATE;
    chunks = storedChunks;
    storedCursor = storedState.cursor;
  }

  // This reads every loaded record, so it is done once an hour rather than for each page.
  function removeExpiredRecords(now) {
    for (const [entity, map] of Object.entries(chunks.getRecords())) {
      if (chunks.isLoaded(entity) && expiryHours[entity] !== getHour(now)) {
        expiryHours[entity] = getHour(now);
        chunks.applyEdits(
          entity,
          [...map.values()]
            .filter(createExpiryTest(entity, now))
            .map(({ id }) => [id, null]),
        );
      }
    }
  }

  /** Applies a response of `GET /sync` in memory, after `preparePage`. `save` stores it. */
  function applyPage({
    changes,
    removedIds,
    cursor,
    hasMore,
    resetRequired,
    serverTime,
    epochId,
    publicUrl,
  }) {
    if (resetRequired) {
      chunks = createCacheChunks(storage, chunks.countChunks());
    }
    for (const [entity, items] of Object.entries(changes)) {
      const isExpired = createExpiryTest(entity, serverTime);
      chunks.applyEdits(
        entity,
        items.map(record => [record.id, isExpired(record) ? null : record]),
      );
    }
    Object.entries(removedIds).forEach(([entity, ids]) =>
      chunks.applyEdits(
        entity,
        ids.map(id => [id, null]),
      ),
    );
    removeExpiredRecords(serverTime);
    state = {
      cursor,
      isComplete: !hasMore || (state.isComplete && !resetRequired),
      serverTime,
      epochId,
      publicUrl,
    };
  }

  return {
    getState: () => state,
    /** A RecordMap for each entity. That of a deferred entity loads at its first read. */
    getRecords: () => chunks.getRecords(),
    load: () => loadCache({ defersEntities: true }),
    loadEntities: names => chunks.loadEntities(names),
    /** Loads the entities that `page` edits. */
    preparePage: ({ changes, removedIds, resetRequired }) =>
      chunks.loadEntities(
        resetRequired ? [] : Object.keys({ ...changes, ...removedIds }),
      ),
    applyPage,
    async save() {
      await chunks.write(layout => ({
        [STATE_KEY]: { ...state, ...layout, format: FORMAT },
      }));
      storedCursor = state.cursor;
    },
    /** Reloads if another browser tab has stored a different cursor, and returns the removals as a page. */
    async refresh() {
      if (((await storage.read(STATE_KEY))?.cursor ?? null) === storedCursor) {
        return null;
      }
      const previous = chunks;
      await loadCache({ defersEntities: false });
      const records = chunks.getRecords();
      const removals = Object.entries(previous.getRecords())
        .filter(([entity]) => previous.isLoaded(entity))
        .map(([entity, map]) => [
          entity,
          [...map.keys()].filter(id => !records[entity]?.has(id)),
        ]);
      return { changes: {}, removedIds: Object.fromEntries(removals) };
    },
    async clear() {
      state = EMPTY_STATE;
      chunks = createCacheChunks(storage);
      await storage.clear();
      storedCursor = null;
    },
  };
}
