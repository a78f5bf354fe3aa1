import { runQuery } from '@estatecrew/domain/core/query.js';
import { entities } from '@estatecrew/domain/registry.js';
import DataLoader from 'dataloader';

/** Resolves to the write's outcome, or to `{ error }`. */
const computeWrite = (write, context) =>
  write.compute(context).catch(error => ({ error }));

/** The field that `query` compares with a string, if its other conditions only require null. */
function findLookupField({ filter, ...options }) {
  const fields = Object.keys(filter).filter(
    field => field !== 'projectId' && filter[field] !== null,
  );
  return fields.length === 1 &&
    typeof filter[fields[0]] === 'string' &&
    Object.keys(options).length === 0
    ? fields[0]
    : null;
}

const isRecordLookup = query =>
  typeof query.filter.id === 'string' || findLookupField(query);

/** Runs a group's lookups that differ from `filter` only in the value of `field` as one statement. */
const createLookupLoader = (models, entity, filter, field) =>
  new DataLoader(async values => {
    const records = await models.find(entity, {
      filter: {
        ...filter,
        [field]: values.length === 1 ? values[0] : { in: values },
      },
      isPrepared: true,
    });
    return values.map(value =>
      records.filter(record => record[field] === value),
    );
  });

/** The stored records of `models`, under the changes that a group has staged so far. */
function createOverlay(models) {
  const recordsByEntity = {};
  const getStaged = entity => (recordsByEntity[entity] ??= new Map());
  const storedReads = new Map();
  const lookupLoaders = {};

  function findStored(entity, query) {
    const { filter } = query;
    const field = findLookupField(query);
    if (field) {
      const loaderKey = `${entity}:${field}:${Object.keys(filter)}`;
      lookupLoaders[loaderKey] ??= createLookupLoader(
        models,
        entity,
        filter,
        field,
      );
      return lookupLoaders[loaderKey].load(filter[field]);
    }
    const key = entity + JSON.stringify(query);
    if (!storedReads.has(key)) {
      storedReads.set(key, models.find(entity, query));
    }
    return storedReads.get(key);
  }

  return {
    isStaged: (entity, id) => getStaged(entity).has(id),

    /**
     * Whether one row write can store this change and any staged one of its record. Each version
     * must meet the table's constraints, and each audience must reach `pastAudience`.
     */
    canMerge({ entity, record, previous }) {
      const staged = getStaged(entity).get(record.id);
      const { getAudience } = entities[entity];
      return (
        !staged ||
        (previous === staged &&
          record.version === staged.version &&
          String(getAudience(record)) === String(getAudience(staged)))
      );
    },

    stageChanges: changes =>
      changes.forEach(({ entity, record }) =>
        getStaged(entity).set(record.id, record),
      ),

    /**
     * Returns `find` for one run of a write, which sees staged records only in lookups, and
     * `listStaleReads()`: its other reads whose result a staged record changes. A read of a
     * counter first awaits `predecessor`, the staging of the previous write.
     */
    createReader(predecessor) {
      const reads = [];
      return {
        async find(entity, query) {
          if (entity === 'counters') {
            await predecessor;
          }
          const staged = getStaged(entity);
          if (staged.has(query.filter.id)) {
            return runQuery([staged.get(query.filter.id)], query);
          }
          const stored = await findStored(entity, query);
          if (staged.size > 0 && findLookupField(query)) {
            return stored
              .filter(({ id }) => !staged.has(id))
              .concat(runQuery(staged.values(), query));
          }
          reads.push({ staged, query, stored });
          return [...stored];
        },
        listStaleReads: () =>
          reads.filter(
            ({ staged, query, stored }) =>
              staged.size > 0 &&
              (stored.some(({ id }) => staged.has(id)) ||
                runQuery(staged.values(), query).length > 0),
          ),
      };
    },
  };
}

/**
 * Computes one project's `writes` as if each ran after the commit of those before it, and
 * returns their outcomes. `accesses` holds the result of `readAccess` for each.
 *
 * All run concurrently, so that their reads share statements, and take counters in order. One that
 * read a record which an earlier one changes runs again on the changed record. One that depends on
 * an earlier one in any other way gets an `error`.
 */
export async function computeGroup(models, writes, accesses) {
  if (writes.length === 1) {
    const context = { models, access: accesses[0] };
    return [await computeWrite(writes[0], context)];
  }
  const overlay = createOverlay(models);
  const operationIds = new Set();

  /** Resolves to the write's outcome, after `predecessor` and with its own changes staged. */
  async function stageWrite(write, index, predecessor) {
    const access = accesses[index];
    let reader = overlay.createReader(predecessor);
    let outcome = await computeWrite(write, { models: reader, access });
    await predecessor;
    let staleReads = reader.listStaleReads();
    if (staleReads.some(({ query }) => isRecordLookup(query))) {
      reader = overlay.createReader();
      outcome = await computeWrite(write, { models: reader, access });
      staleReads = reader.listStaleReads();
    }
    const { projectId, userId, idempotencyKey } = write.request;
    const operationId = `${userId}:${idempotencyKey}`;
    const { changes = [] } = outcome;
    if (
      staleReads.length > 0 ||
      overlay.isStaged('projects', projectId) ||
      overlay.isStaged('members', userId) ||
      (idempotencyKey && operationIds.has(operationId)) ||
      !changes.every(overlay.canMerge)
    ) {
      return {
        error: new Error(`Write ${index} depends on an uncommitted write`),
      };
    }
    overlay.stageChanges(changes);
    operationIds.add(operationId);
    return outcome;
  }

  let latestStaging;
  return Promise.all(
    writes.map(
      (write, index) =>
        (latestStaging = stageWrite(write, index, latestStaging)),
    ),
  );
}
