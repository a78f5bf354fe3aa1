import { applyDefaults } from '@estatecrew/domain/core/entity.js';
import { entities } from '@estatecrew/domain/registry.js';
import { RecordMap } from './recordMap.js';

const CHUNK_SIZE = 40;
// One read's chunks are parsed without a pause for input.
const CHUNKS_PER_READ = 10;
const MAX_EAGER_CLOSED_CHUNK_COUNT = 3;
// The app starts without these if their open records take more than one read.
const DEFERRABLE_ENTITIES = [
  'units',
  'residents',
  'bills',
  'receipts',
  'payments',
  'credits',
  'visits',
  'meters',
  'meterReadings',
  'bankLines',
  'reminders',
  'logEntries',
  'devices',
  'checkTasks',
];
// The app starts with the open records of these, but without many closed ones.
const HISTORY_ENTITIES = ['orders', 'patrolRuns'];

export const createEmptyRecords = () =>
  Object.fromEntries(
    Object.keys(entities).map(name => [name, RecordMap.from()]),
  );

/**
 * The cached `records`, and the numbered chunks of `storage` that hold them. A chunk has one
 * entity's open or closed records, or both if release 2.0.0 or earlier wrote it. The first `write` overwrites `staleChunkCount` stored chunks.
 */
export function createCacheChunks(storage, staleChunkCount = 0) {
  let records = createEmptyRecords();
  // `{ index, entity, isClosed, ids }`. `ids` is null until the chunk is read.
  const chunks = Array.from({ length: staleChunkCount }, (_, index) => ({
    index,
    entity: null,
    ids: new Set(),
  }));
  const chunksByRecord = {};
  const unsavedChunks = new Set(chunks);
  // By deferred entity: the function that loads it.
  const loaders = new Map();

  /** Indexes a stored chunk, and returns its records. */
  function addChunk(index, { entity, isClosed = false, items }) {
    const chunk = { index, entity, isClosed, ids: new Set() };
    const entityChunks = (chunksByRecord[entity] ??= new Map());
    chunks[index] = chunk;
    return items.map(record => {
      chunk.ids.add(record.id);
      entityChunks.set(record.id, chunk);
      return applyDefaults(entities[entity] ?? {}, record);
    });
  }

  function addRecords(entity, items) {
    const map = records[entity] ?? RecordMap.from();
    records = { ...records, [entity]: map.withRecords(items) };
  }

  async function readEntity(entity, indexes, openPart) {
    let map = openPart ?? RecordMap.from();
    for (let start = 0; start < indexes.length; start += CHUNKS_PER_READ) {
      const stored = await storage.readMany(
        indexes.slice(start, start + CHUNKS_PER_READ),
      );
      // Another tab may have reused a chunk. The cache is then read again before its next edit.
      map = map.withRecords(
        [...stored]
          .filter(([, chunk]) => chunk.entity === entity)
          .flatMap(entry => addChunk(...entry)),
      );
    }
    return map;
  }

  /** Leaves the chunks `indexes` unread. If they are the closed ones, the open records stay readable. */
  function deferChunks(entity, indexes, isClosed) {
    const openPart = isClosed ? (records[entity] ?? RecordMap.from()) : null;
    let loading = null;
    let outcome = {};
    const loadEntity = () =>
      (loading ??= readEntity(entity, indexes, openPart).then(
        map => {
          outcome = { map };
          loaders.delete(entity);
        },
        error => {
          outcome = { error };
          loading = null;
          throw error;
        },
      ));
    function readContents() {
      if (!outcome.map) {
        throw outcome.error ?? loadEntity();
      }
      return outcome.map.readContents();
    }
    for (const index of indexes) {
      chunks[index] = { index, entity, isClosed, ids: null };
    }
    loaders.set(entity, loadEntity);
    records = {
      ...records,
      [entity]: new RecordMap(readContents, () => outcome.map ?? openPart),
    };
  }

  /** Yields the chunk for each further closed or open record of `entity`, in one pass over the chunks. */
  function* findChunksWithSpace(entity, isClosed) {
    for (let index = 0; ; index++) {
      const chunk = (chunks[index] ??= { index, ids: new Set() });
      if (chunk.ids?.size === 0) {
        Object.assign(chunk, { entity, isClosed });
      }
      while (
        chunk.entity === entity &&
        chunk.isClosed === isClosed &&
        chunk.ids.size < CHUNK_SIZE
      ) {
        yield chunk;
      }
    }
  }

  /** Applies the `edits` of `RecordMap.withEdits` to `entity`, which must be loaded. */
  function applyEdits(entity, edits) {
    if (edits.length === 0) {
      return;
    }
    const map = records[entity] ?? RecordMap.from();
    records = { ...records, [entity]: map.withEdits(edits) };
    const entityChunks = (chunksByRecord[entity] ??= new Map());
    const openChunks = findChunksWithSpace(entity, false);
    const closedChunks = findChunksWithSpace(entity, true);
    for (const [id, record] of edits) {
      const isClosed = Boolean(record?.closedAt);
      let chunk = entityChunks.get(id);
      if (chunk && (!record || chunk.isClosed !== isClosed)) {
        entityChunks.delete(id);
        chunk.ids.delete(id);
        unsavedChunks.add(chunk);
        chunk = null;
      }
      if (record) {
        chunk ??= (isClosed ? closedChunks : openChunks).next().value;
        entityChunks.set(id, chunk);
        chunk.ids.add(id);
        unsavedChunks.add(chunk);
      }
    }
  }

  /** The chunks that the next start leaves unread: all of an entity's, or its closed ones. */
  function describeLayout() {
    const deferredIndexes = {};
    const closedIndexes = {};
    for (const name of [...DEFERRABLE_ENTITIES, ...HISTORY_ENTITIES]) {
      const indexes = chunks
        .filter(({ entity }) => entity === name)
        .map(({ index }) => index);
      const closed = indexes.filter(index => chunks[index].isClosed);
      if (
        DEFERRABLE_ENTITIES.includes(name) &&
        indexes.length - closed.length > CHUNKS_PER_READ
      ) {
        deferredIndexes[name] = indexes;
      } else if (closed.length > MAX_EAGER_CLOSED_CHUNK_COUNT) {
        closedIndexes[name] = closed;
      }
    }
    return { chunkCount: chunks.length, deferredIndexes, closedIndexes };
  }

  return {
    getRecords: () => records,
    countChunks: () => chunks.length,
    isLoaded: entity => !loaders.has(entity),
    /** Adds records that no chunk stores. */
    addRecords,
    applyEdits,

    /** Reads the chunks of a stored layout, except the deferred ones. Resolves to false if one is missing. */
    async read({ chunkCount, deferredIndexes = {}, closedIndexes = {} }) {
      const indexes = Array.from({ length: chunkCount }, (_, index) => index);
      const deferred = new Set(
        [deferredIndexes, closedIndexes].flatMap(Object.values).flat(),
      );
      const [keys, stored] = await Promise.all([
        storage.listKeys().then(list => new Set(list)),
        storage.readMany(indexes.filter(index => !deferred.has(index))),
      ]);
      const isStored = index =>
        deferred.has(index) ? keys.has(String(index)) : stored.has(index);
      if (!indexes.every(isStored)) {
        return false;
      }
      const itemsByEntity = {};
      for (const [index, chunk] of stored) {
        (itemsByEntity[chunk.entity] ??= []).push(...addChunk(index, chunk));
      }
      Object.entries(itemsByEntity)
        .filter(([, items]) => items.length > 0)
        .forEach(entry => addRecords(...entry));
      Object.entries(deferredIndexes).forEach(entry =>
        deferChunks(...entry, false),
      );
      Object.entries(closedIndexes).forEach(entry =>
        deferChunks(...entry, true),
      );
      return true;
    },

    /** Resolves once the entities in `names`, by default all, are loaded. */
    async loadEntities(names = [...loaders.keys()]) {
      for (const name of names.filter(each => loaders.has(each))) {
        await loaders.get(name)?.();
      }
    },

    /** Stores the edited chunks, in one transaction with the values by key of `getValues(layout)`. */
    async write(getValues) {
      const values = getValues(describeLayout());
      for (const { index, entity, isClosed, ids } of unsavedChunks) {
        values[index] = {
          entity,
          isClosed,
          items: Array.from(ids, id => records[entity].get(id)),
        };
      }
      await storage.write(values);
      unsavedChunks.clear();
    },
  };
}
