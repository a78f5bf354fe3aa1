import { isUuid } from '@estatecrew/domain/core/ids.js';
import DataLoader from 'dataloader';
import { toRecord } from './schema.js';

const MAX_BATCH_SIZE = 32;

const PROJECT_JOINS = `
  LEFT JOIN members ON members.project_id = request.project_id AND members.id = users.id
  LEFT JOIN projects ON projects.id = request.project_id
  LEFT JOIN project_sequences ON project_sequences.project_id = request.project_id
  LEFT JOIN processed_commands ON processed_commands.user_id = users.id AND key = request.idempotency_key`;

const PARTS = {
  epoch: 'databaseEpoch',
  user: 'users',
  member: 'members',
  project: 'projects',
  sequence: 'projectSequences',
  processedCommand: 'processedCommands',
};

const LOOKUPS = {
  byUser: {
    parts: PARTS,
    userJoins: 'LEFT JOIN users ON users.id = request.user_key',
    userKeyType: 'uuid',
  },
  byToken: {
    parts: { ...PARTS, token: 'tokens' },
    userJoins:
      'LEFT JOIN tokens ON tokens.hash = request.user_key LEFT JOIN users ON users.id = tokens.user_id',
    userKeyType: 'text',
  },
};

// A malformed id would fail the statement of every request in its batch.
const toUuid = id => (isUuid(id) ? id : null);

function createLoader(execute, schema, { parts, userJoins, userKeyType }) {
  const tables = Object.entries(parts).map(([part, name]) => [
    part,
    schema[name],
  ]);
  const columns = tables.map(([, table]) => table.selectList);
  // LIMIT keeps the planner from joining the requests to a scan of each table.
  const text = `SELECT access.*
    FROM ROWS FROM (json_to_recordset($1) AS (user_key ${userKeyType}, project_id uuid, idempotency_key text))
      WITH ORDINALITY AS request,
      LATERAL (SELECT ${columns} FROM database_epoch ${userJoins} ${PROJECT_JOINS} WHERE is_current LIMIT 1) AS access
    ORDER BY ordinality`;

  function toAccess(row) {
    const access = {};
    let offset = 0;
    for (const [part, table] of tables) {
      access[part] = row[offset] === null ? null : toRecord(table, row, offset);
      offset += table.recordColumns.length;
    }
    return access;
  }

  return new DataLoader(
    async requests => {
      const values = [JSON.stringify(requests)];
      return (await execute({ text, values, rowMode: 'array' })).map(toAccess);
    },
    {
      cache: false,
      maxBatchSize: MAX_BATCH_SIZE,
      batchScheduleFn: setImmediate,
    },
  );
}

/**
 * Returns `readAccess(request)`, which every request starts with. It resolves to `epoch`,
 * `token`, `user`, `member`, `project`, `sequence` and `processedCommand` from a
 * single snapshot, each null if absent. Concurrent requests share a statement, so
 * their writes reach the project's queue together and share a commit.
 */
export function createAccessReader(execute, schema) {
  const loaders = {};
  return ({ tokenHash, userId, projectId, idempotencyKey }) => {
    const lookup = tokenHash ? 'byToken' : 'byUser';
    loaders[lookup] ??= createLoader(execute, schema, LOOKUPS[lookup]);
    return loaders[lookup].load({
      user_key: tokenHash ?? toUuid(userId),
      project_id: toUuid(projectId),
      idempotency_key: idempotencyKey,
    });
  };
}
