import { applyDefaults } from './entity.js';
import { createFieldError } from './errors.js';
import { runQuery } from './query.js';

const BATCH_SIZE = 500;

/**
 * The records that one command or job reads and writes. Reads are generators:
 * they yield `{ entity, id }` or `{ entity, query }` for the host to resolve, and
 * see this unit's own writes. Writes are collected for the host to commit.
 * `runTriggers()` is the generator that `flush` runs first. Without it, `flush` does nothing.
 */
export function createUnitOfWork({ entities, projectId, at, runTriggers }) {
  const changesByEntity = new Map();
  const rows = [];
  let writeCount = 0;
  // Maps a record to its next state, so that an update after a flush builds on the latest one.
  const successors = new WeakMap();

  function getChanges(entity) {
    if (!changesByEntity.has(entity)) {
      changesByEntity.set(entity, new Map());
    }
    return changesByEntity.get(entity);
  }

  function getLatestState(entity, record) {
    let state = getChanges(entity).get(record.id)?.record ?? record;
    while (successors.has(state)) {
      state = successors.get(state);
    }
    return state;
  }

  function writeRecord(entity, record, previous) {
    const changes = getChanges(entity);
    record.closedAt = entities[entity].getClosedAt(record);
    const change = changes.get(record.id) ?? { entity, previous, record };
    change.record = record;
    changes.set(record.id, change);
    writeCount++;
    return record;
  }

  const records = {
    /** Returns the record, or null. */
    *get(entity, id) {
      return (
        getChanges(entity).get(id)?.record ?? (yield { entity, id }) ?? null
      );
    },

    /** Returns the record that the payload field at `path` refers to. */
    *getReferenced(entity, id, path) {
      const record = yield* records.get(entity, id);
      if (!record) {
        throw createFieldError(
          'reference_not_found',
          path,
          `${path} ${id} is not in this project`,
        );
      }
      return record;
    },

    *find(entity, query = {}) {
      const changes = getChanges(entity);
      if (changes.size === 0) {
        return yield { entity, query };
      }
      // A changed record may no longer match, so the host's `limit` includes a spare row for each.
      const limit = query.limit && query.limit + changes.size;
      const stored = yield { entity, query: { ...query, limit } };
      const written = Array.from(changes.values(), change => change.record);
      return runQuery(
        [...stored.filter(({ id }) => !changes.has(id)), ...written],
        query,
      );
    },

    /**
     * Runs the generator `visitBatch(batch)` on all matches of `query`, `query.limit` at a time,
     * and flushes between batches. `query.sort` must be unique, and `visitBatch` must not change it.
     * `flushOptions` are those of `flush`.
     */
    *forEachBatch(entity, query, visitBatch, flushOptions) {
      const { sort = ['id'], limit = BATCH_SIZE } = query;
      let { after } = query;
      do {
        const batch = yield* records.find(entity, {
          ...query,
          sort,
          after,
          limit,
        });
        after = batch[limit - 1] && sort.map(field => batch[limit - 1][field]);
        if (batch.length > 0) {
          yield* visitBatch(batch);
        }
        if (after) {
          yield* records.flush(flushOptions);
        }
      } while (after);
    },

    /**
     * On the server, stores the writes so far in the operation's open transaction and removes them
     * from `listChanges()`. Later reads see them, and a later error rolls them back. With
     * `isIndependent`, the operation never again reads these records, and need not wait for them.
     */
    *flush({ isIndependent = false } = {}) {
      if (runTriggers && rows.length + records.listChanges().length > 0) {
        yield* runTriggers();
        yield {
          changes: records.listChanges(),
          rows: rows.splice(0),
          isIndependent,
        };
        changesByEntity.clear();
      }
    },

    /** `fields` holds `id` and every field without a default, with null for an absent value. */
    insert: (entity, fields) =>
      writeRecord(
        entity,
        applyDefaults(entities[entity], {
          projectId,
          version: 1,
          closedAt: null,
          createdAt: at,
          updatedAt: at,
          ...fields,
        }),
        null,
      ),

    /** Stores an append or a derived value, which leaves `version` as it is. */
    update(entity, record, fields) {
      const current = getLatestState(entity, record);
      const updatedAt = current.updatedAt > at ? current.updatedAt : at;
      // The commit adds `changeSeq`, and V8 is slow to add a property to a literal that starts with a spread.
      const updated = { id: current.id, ...current, updatedAt, ...fields };
      successors.set(current, updated);
      return writeRecord(entity, updated, current);
    },

    /** Stores an edit or a state change, which raises `version`. */
    revise: (entity, record, fields) =>
      records.update(entity, record, {
        ...fields,
        version: record.version + 1,
      }),

    /** Inserts `row` into a server `table` that is no entity, in the same commit. The app ignores it. */
    insertRow(table, row) {
      rows.push({ table, isInsert: true, row: { projectId, ...row } });
    },

    getChange: (entity, id) => getChanges(entity).get(id),

    /** Lists `{ entity, record, previous }`; `previous` is null for an insert. */
    listChanges() {
      const list = [];
      changesByEntity.forEach(changes =>
        changes.forEach(change => list.push(change)),
      );
      return list;
    },

    countWrites: () => writeCount,

    listRows: () => rows,
  };
  return records;
}
