import { randomUUID } from 'node:crypto';
import { DomainError } from '@estatecrew/domain/core/errors.js';
import { createPredicate } from '@estatecrew/domain/core/query.js';
import { runOrderedQuery } from '@estatecrew/domain/core/sortKeys.js';
import AsyncLock from 'async-lock';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { createMemoryMailQueue } from './mailQueue.js';

const copyRow = row => JSON.parse(JSON.stringify(row));
const toRecord = ({ audience, pastAudience, ...record }) => copyRow(record);

function getRowKey({ projectId, id, userId, key }) {
  if (userId && key) {
    return `${userId}:${key}`;
  }
  return id ? `${projectId}:${id}` : randomUUID();
}

/** The models of backend/models/index.js, in memory. */
export function createMemoryModels() {
  const tables = {};
  const lock = new AsyncLock({ maxPending: Infinity });
  const epoch = { id: randomUUID(), restoredAt: null };
  const getTable = name => (tables[name] ??= new Map());

  function findRows(name, query = {}) {
    const { projectId, id } = query.filter ?? {};
    const isKeyLookup = typeof projectId === 'string' && typeof id === 'string';
    const rows = isKeyLookup
      ? [getTable(name).get(getRowKey(query.filter))].filter(Boolean)
      : getTable(name).values();
    return runOrderedQuery(rows, query);
  }

  const findFirst = (name, filter) =>
    findRows(name, { filter }).map(toRecord)[0] ?? null;

  const models = {
    dataVersion: 0,

    find: async (name, query) =>
      findRows(name, query).map(row => {
        const record = toRecord(row);
        query?.omittedFields?.forEach(field => delete record[field]);
        return record;
      }),

    findWithPastAudience: async (name, query) =>
      findRows(name, query).map(row => ({
        pastAudience: row.pastAudience,
        record: toRecord(row),
      })),

    findDistinct: async (name, projectId, field) => [
      ...new Set(
        findRows(name, { filter: { projectId } }).map(row => row[field]),
      ),
    ],

    async insert(name, row) {
      getTable(name).set(getRowKey(row), copyRow(row));
    },

    update: async (name, filter, fields) =>
      findRows(name, { filter }).map(row =>
        toRecord(Object.assign(row, fields)),
      ),

    async delete(name, filter) {
      const matches = createPredicate(filter);
      const entries = [...getTable(name)].filter(([, row]) => matches(row));
      entries.forEach(([key]) => getTable(name).delete(key));
      return entries.map(([, row]) => toRecord(row));
    },

    async readAccess({
      tokenHash,
      userId: givenUserId,
      projectId = null,
      idempotencyKey = null,
    }) {
      const token = tokenHash && findFirst('tokens', { hash: tokenHash });
      const userId = (tokenHash ? token?.userId : givenUserId) ?? null;
      return {
        epoch,
        token,
        user: findFirst('users', { id: userId }),
        member: findFirst('members', { projectId, id: userId }),
        project: findFirst('projects', { projectId }),
        sequence: findFirst('projectSequences', { projectId }),
        processedCommand:
          idempotencyKey &&
          findFirst('processedCommands', { userId, key: idempotencyKey }),
      };
    },

    async commit({ writes, sequence, expectedChangeSeq }) {
      const sequences = getTable('projectSequences');
      if (
        sequence &&
        (sequences.get(sequence.projectId)?.changeSeq ?? 0) !==
          expectedChangeSeq
      ) {
        return false;
      }
      const duplicate = writes.find(
        ({ table, isInsert, row }) =>
          isInsert && getTable(table).has(getRowKey(row)),
      );
      if (duplicate) {
        throw new DomainError(
          'duplicate',
          `${duplicate.table} already has id ${duplicate.row.id}`,
        );
      }
      for (const { table, row, audience = row.audience } of writes) {
        const pastAudience =
          getTable(table).get(getRowKey(row))?.pastAudience ?? [];
        getTable(table).set(
          getRowKey(row),
          copyRow({
            ...row,
            audience,
            pastAudience: [...new Set(pastAudience.concat(audience))],
          }),
        );
      }
      if (sequence) {
        sequences.set(sequence.projectId, sequence);
      }
      return true;
    },

    /** Inserts the users and the only project's records into the models `target`. */
    async copyTo(target) {
      const { users, projectSequences, processedCommands, ...projectTables } =
        tables;
      for (const user of users.values()) {
        await target.insert('users', user);
      }
      await target.commit({
        expectedChangeSeq: 0,
        sequence: [...projectSequences.values()][0],
        writes: Object.entries(projectTables).flatMap(([table, rows]) =>
          Array.from(rows.values(), row => ({ table, isInsert: true, row })),
        ),
      });
    },

    createMailQueue: () =>
      createMemoryMailQueue(() =>
        findRows('mailDeliveries', { filter: { closedAt: null } }),
      ),

    createRateLimiter: options => new RateLimiterMemory(options),

    withLock: (key, work) => lock.acquire(key, () => work(models)),
    withProjectLock: (projectId, work) => models.withLock(projectId, work),
  };
  return models;
}
