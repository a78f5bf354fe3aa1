import { applyDefaults } from '@estatecrew/domain/core/entity.js';
import { addMilliseconds, HOUR_MS } from '@estatecrew/domain/core/time.js';
import { deriveLedgerRecords } from '@estatecrew/domain/ledger/format1Cache.js';
import { entities } from '@estatecrew/domain/registry.js';

const CHUNK_SIZE = 40;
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

export const createEmptyRecords = () =>
  Object.fromEntries(Object.keys(entities).map(name => [name, new Map()]));

/**
 * The member's working set, written by sync pages alone. Records are stored in
 * chunks of one entity, together with the cursor that they correspond to.
 */
export function createRecordCache(storage) {
  let state;
  let records;
  let chunks;
  let chunksByRecord;
  let storedCursor = null;
  const unsavedChunks = new Set();

  function resetMemory() {
    state = EMPTY_STATE;
    records = createEmptyRecords();
    chunks = [];
    chunksByRecord = createEmptyRecords();
    unsavedChunks.clear();
  }

  async function loadCache() {
    const stored = await storage.readAll();
    resetMemory();
    const storedState = stored.get(STATE_KEY) ?? EMPTY_STATE;
    storedCursor = storedState.cursor;
    // A tab that saves a page while another signs out leaves a cursor without its records.
    const indexes = Array.from({ length: storedState.chunkCount }, (_, index) =>
      String(index),
    );
    if (indexes.every(index => stored.has(index))) {
      state = storedState;
    }
    for (let index = 0; index < state.chunkCount; index++) {
      const { entity, items } = stored.get(String(index));
      const chunk = { index, entity, ids: new Set() };
      chunks.push(chunk);
      records[entity] ??= new Map();
      chunksByRecord[entity] ??= new Map();
      for (const record of items) {
        records[entity].set(
          record.id,
          applyDefaults(entities[entity] ?? {}, record),
        );
        chunk.ids.add(record.id);
        chunksByRecord[entity].set(record.id, chunk);
      }
    }
    // These are in no chunk. The next sync resets the cache.
    const derived = storedState.format ? {} : deriveLedgerRecords(records);
    for (const [entity, items] of Object.entries(derived)) {
      items.forEach(record => records[entity].set(record.id, record));
    }
  }

  /** Yields the chunk for each further record of `entity`, in one pass over the chunks. */
  function* findChunksWithSpace(entity) {
    for (let index = 0; ; index++) {
      const chunk = (chunks[index] ??= { index, ids: new Set() });
      if (chunk.ids.size === 0) {
        chunk.entity = entity;
      }
      while (chunk.entity === entity && chunk.ids.size < CHUNK_SIZE) {
        yield chunk;
      }
    }
  }

  /** Applies `edits`, a list of `[id, record]` in which a null record is a removal. */
  function applyEdits(entity, edits) {
    if (edits.length === 0) {
      return;
    }
    const entityRecords = new Map(records[entity]);
    records = { ...records, [entity]: entityRecords };
    const entityChunks = (chunksByRecord[entity] ??= new Map());
    const chunksWithSpace = findChunksWithSpace(entity);
    for (const [id, record] of edits) {
      const chunk =
        entityChunks.get(id) ?? (record && chunksWithSpace.next().value);
      if (record) {
        entityRecords.set(id, record);
        entityChunks.set(id, chunk);
        chunk.ids.add(id);
      } else {
        entityRecords.delete(id);
        entityChunks.delete(id);
        chunk?.ids.delete(id);
      }
      if (chunk) {
        unsavedChunks.add(chunk);
      }
    }
  }

  function removeRecords(matches) {
    for (const [entity, entityRecords] of Object.entries(records)) {
      applyEdits(
        entity,
        [...entityRecords.values()]
          .filter(record => matches(entity, record))
          .map(({ id }) => [id, null]),
      );
    }
  }

  /** Applies a response of `GET /sync` in memory. `save` stores it. */
  function applyPage({
    changes,
    removedIds,
    cursor,
    hasMore,
    resetRequired,
    serverTime,
    epochId,
  }) {
    if (resetRequired) {
      removeRecords(() => true);
    }
    const oldestClosedAt = Object.fromEntries(
      Object.values(entities).map(({ name, workingSetMs }) => [
        name,
        addMilliseconds(serverTime, -workingSetMs),
      ]),
    );
    const isExpired = (entity, { closedAt }) =>
      closedAt && closedAt < oldestClosedAt[entity];
    Object.entries(changes).forEach(([entity, items]) =>
      applyEdits(
        entity,
        items.map(record => [
          record.id,
          isExpired(entity, record) ? null : record,
        ]),
      ),
    );
    Object.entries(removedIds).forEach(([entity, ids]) =>
      applyEdits(
        entity,
        ids.map(id => [id, null]),
      ),
    );
    // This reads the whole cache, so it is done once an hour rather than for each page.
    if (getHour(serverTime) !== getHour(state.serverTime)) {
      removeRecords(isExpired);
    }
    state = {
      cursor,
      isComplete: !hasMore || (state.isComplete && !resetRequired),
      serverTime,
      epochId,
    };
  }

  async function saveCache() {
    const values = {
      [STATE_KEY]: { ...state, format: FORMAT, chunkCount: chunks.length },
    };
    for (const { index, entity, ids } of unsavedChunks) {
      values[index] = {
        entity,
        items: Array.from(ids, id => records[entity].get(id)),
      };
    }
    await storage.write(values);
    unsavedChunks.clear();
    storedCursor = state.cursor;
  }

  resetMemory();
  return {
    getState: () => state,
    getRecords: () => records,
    load: loadCache,
    applyPage,
    save: saveCache,
    /** Reloads if another browser tab has stored a different cursor, and returns the removals as a page. */
    async refresh() {
      if (((await storage.read(STATE_KEY))?.cursor ?? null) === storedCursor) {
        return null;
      }
      const previousRecords = records;
      await loadCache();
      const removals = Object.entries(previousRecords).map(([entity, map]) => [
        entity,
        [...map.keys()].filter(id => !records[entity]?.has(id)),
      ]);
      return { changes: {}, removedIds: Object.fromEntries(removals) };
    },
    async clear() {
      resetMemory();
      await storage.clear();
      storedCursor = null;
    },
  };
}
