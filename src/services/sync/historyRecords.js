import { UNCACHED_CLOSED_AT } from '@estatecrew/domain/core/time.js';

/** Records outside the working set that were paged from the server. They are kept in memory only. */
export function createHistoryRecords() {
  let history = {};
  let merged = {};

  function editEntity(entity, edit) {
    history[entity] = new Map(history[entity]);
    edit(history[entity]);
  }

  return {
    add: (entity, records) =>
      editEntity(entity, map =>
        records.forEach(record => map.set(record.id, record)),
      ),

    /** Keeps the records current with a sync page, and adds those that the cache does not take. */
    applyPage({ resetRequired, changes, removedIds }) {
      if (resetRequired) {
        history = {};
        merged = {};
      }
      for (const entity of Object.keys(history).filter(
        name => changes[name] || removedIds[name],
      )) {
        editEntity(entity, map => {
          changes[entity]
            ?.filter(
              ({ id, closedAt }) =>
                map.has(id) || closedAt === UNCACHED_CLOSED_AT,
            )
            .forEach(record => map.set(record.id, record));
          removedIds[entity]?.forEach(id => map.delete(id));
        });
      }
    },

    /** Returns `cachedRecords` with the history. An unchanged entity keeps its RecordMap. */
    mergeInto(cachedRecords) {
      const records = { ...cachedRecords };
      for (const [entity, older] of Object.entries(history)) {
        const cached = cachedRecords[entity];
        if (
          merged[entity]?.older !== older ||
          merged[entity].cached !== cached
        ) {
          merged[entity] = {
            older,
            cached,
            all: cached.withRecords(
              [...older.values()].filter(({ id }) => !cached.has(id)),
            ),
          };
        }
        records[entity] = merged[entity].all;
      }
      return records;
    },
  };
}
