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

/** Runs a group's lookups that differ from `filter` only in the value of `field` as one statement. */
const createLookupLoader = (models, entity, filter, field) =>
  new DataLoader(async values => {
    const records = await models.find(entity, {
      filter: {
        ...filter,
        [field]: values.length === 1 ? values[0] : { in: values },
      },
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
     * `listStaleReads()`: its other reads whose result a staged record changes.
     */
    createReader() {
      const reads = [];
      return {
        async find(entity, query) {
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
 * All run concurrently, so that their reads share statements. One that read a record which an earlier
 * one changes, such as a counter, runs again on the changed record. One that depends on an
 * earlier one in any other way gets an `error`.
 */
export async function computeGroup(models, writes, accesses) {
  if (writes.length === 1) {
    const context = { models, access: accesses[0] };
    return [await computeWrite(writes[0], context)];
  }
  const overlay = createOverlay(models);
  const operationIds = new Set();

  async function runWrite(write, index) {
    const reader = overlay.createReader();
    const context = { models: reader, access: accesses[index] };
    return { reader, outcome: await computeWrite(write, context) };
  }

  const firstRuns = await Promise.all(writes.map(runWrite));
  const outcomes = [];
  for (const [index, write] of writes.entries()) {
    const { projectId, userId, idempotencyKey } = write.request;
    const operationId = `${userId}:${idempotencyKey}`;
    const needsRerun = firstRuns[index].reader
      .listStaleReads()
      .some(
        ({ query }) =>
          typeof query.filter.id === 'string' || findLookupField(query),
      );
    const { reader, outcome } = needsRerun
      ? await runWrite(write, index)
      : firstRuns[index];
    const { changes = [] } = outcome;
    const isDependent =
      reader.listStaleReads().length > 0 ||
      overlay.isStaged('projects', projectId) ||
      overlay.isStaged('members', userId) ||
      (idempotencyKey && operationIds.has(operationId)) ||
      !changes.every(overlay.canMerge);
    if (isDependent) {
      outcomes.push({
        error: new Error(`Write ${index} depends on an uncommitted write`),
      });
    } else {
      overlay.stageChanges(changes);
      operationIds.add(operationId);
      outcomes.push(outcome);
    }
  }
  return outcomes;
}
