import { createFieldError } from './errors.js';
import { runQuery } from './query.js';

/**
 * The records that one command or job reads and writes. Reads are generators:
 * they yield `{ entity, id }` or `{ entity, query }` for the host to answer, and
 * see this unit's own writes. Writes are collected for the host to commit.
 */
export function createUnitOfWork({ entities, projectId, at }) {
  const changesByEntity = new Map();

  function getChanges(entity) {
    if (!changesByEntity.has(entity)) {
      changesByEntity.set(entity, new Map());
    }
    return changesByEntity.get(entity);
  }

  function writeRecord(entity, record, previous) {
    const changes = getChanges(entity);
    record.closedAt = entities[entity].getClosedAt(record);
    changes.set(record.id, {
      entity,
      previous,
      ...changes.get(record.id),
      record,
    });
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
      const stored = yield { entity, query };
      const changes = getChanges(entity);
      if (changes.size === 0) {
        return stored;
      }
      const written = Array.from(changes.values(), change => change.record);
      return runQuery(
        [...stored.filter(({ id }) => !changes.has(id)), ...written],
        query,
      );
    },

    /** `fields` holds `id` and every field of the entity, with null for an absent value. */
    insert: (entity, fields) =>
      writeRecord(
        entity,
        { projectId, version: 1, createdAt: at, updatedAt: at, ...fields },
        null,
      ),

    /** Stores an append or a derived value, which leaves `version` as it is. */
    update(entity, record, fields) {
      const current = getChanges(entity).get(record.id)?.record ?? record;
      const updatedAt = current.updatedAt > at ? current.updatedAt : at;
      return writeRecord(entity, { ...current, updatedAt, ...fields }, record);
    },

    /** Stores an edit or a state change, which raises `version`. */
    revise: (entity, record, fields) =>
      records.update(entity, record, {
        ...fields,
        version: record.version + 1,
      }),

    /** Lists `{ entity, record, previous }`; `previous` is null for an insert. */
    listChanges: () =>
      [...changesByEntity.values()].flatMap(changes => [...changes.values()]),
  };
  return records;
}
