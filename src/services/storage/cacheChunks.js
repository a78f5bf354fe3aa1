import { applyDefaults } from '@estatecrew/domain/core/entity.js';
import { entities } from '@estatecrew/domain/registry.js';
import { RecordMap } from './recordMap.js';

const CHUNK_SIZE = 40;
// One read's chunks are parsed without a pause for input.
const CHUNKS_PER_READ = 25;
// The app starts without these if they take more than one read.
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

export const createEmptyRecords = () =>
  Object.fromEntries(
    Object.keys(entities).map(name => [name, RecordMap.from()]),
  );

/**
 * The cached `records`, and the numbered chunks of `storage` that hold them. A chunk has one
 * entity's records. The first `write` overwrites `staleChunkCount` stored chunks.
 */
export function createCacheChunks(storage, staleChunkCount = 0) {
  let records = createEmptyRecords();
  // `{ index, entity, ids }`. `ids` is null until the chunk is read.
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
  function addChunk(index, { entity, items }) {
    const chunk = { index, entity, ids: new Set() };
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

  async function readEntity(entity, indexes) {
    let map = RecordMap.from();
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

  function deferEntity(entity, indexes) {
    let loading = null;
    let outcome = {};
    const loadEntity = () =>
      (loading ??= readEntity(entity, indexes).then(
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
      chunks[index] = { index, entity, ids: null };
    }
    loaders.set(entity, loadEntity);
    records = { ...records, [entity]: new RecordMap(readContents) };
  }

  /** Yields the chunk for each further record of `entity`, in one pass over the chunks. */
  function* findChunksWithSpace(entity) {
    for (let index = 0; ; index++) {
      const chunk = (chunks[index] ??= { index, ids: new Set() });
      if (chunk.ids?.size === 0) {
        chunk.entity = entity;
      }
      while (chunk.entity === entity && chunk.ids.size < CHUNK_SIZE) {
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
    const chunksWithSpace = findChunksWithSpace(entity);
    for (const [id, record] of edits) {
      const chunk =
        entityChunks.get(id) ?? (record && chunksWithSpace.next().value);
      if (record) {
        entityChunks.set(id, chunk);
        chunk.ids.add(id);
      } else {
        entityChunks.delete(id);
        chunk?.ids.delete(id);
      }
      if (chunk) {
        unsavedChunks.add(chunk);
      }
    }
  }

  function describeLayout() {
    const deferredEntries = DEFERRABLE_ENTITIES.map(name => [
      name,
      chunks.filter(({ entity }) => entity === name).map(({ index }) => index),
    ]).filter(([, indexes]) => indexes.length > CHUNKS_PER_READ);
    return {
      chunkCount: chunks.length,
      deferredIndexes: Object.fromEntries(deferredEntries),
    };
  }

  return {
    getRecords: () => records,
    countChunks: () => chunks.length,
    isLoaded: entity => !loaders.has(entity),
    /** Adds records that no chunk stores. */
    addRecords,
    applyEdits,

    /** Reads the chunks of a stored layout, except the deferred ones. Resolves to false if one is missing. */
    async read({ chunkCount, deferredIndexes = {} }) {
      const indexes = Array.from({ length: chunkCount }, (_, index) => index);
      const deferred = new Set(Object.values(deferredIndexes).flat());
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
      Object.entries(deferredIndexes).forEach(entry => deferEntity(...entry));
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
      for (const { index, entity, ids } of unsavedChunks) {
        values[index] = {
          entity,
          items: Array.from(ids, id => records[entity].get(id)),
        };
      }
      await storage.write(values);
      unsavedChunks.clear();
    },
  };
}
