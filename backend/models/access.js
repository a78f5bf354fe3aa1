import { toRecord } from './schema.js';

const PROJECT_JOINS = `
  LEFT JOIN members ON members.project_id = $2 AND members.id = users.id
  LEFT JOIN projects ON projects.id = $2
  LEFT JOIN project_sequences ON project_sequences.project_id = $2
  LEFT JOIN processed_commands ON processed_commands.user_id = users.id AND key = $3`;

const PARTS = {
  epoch: 'databaseEpoch',
  user: 'users',
  member: 'members',
  project: 'projects',
  sequence: 'projectSequences',
  processedCommand: 'processedCommands',
};

function prepareRead(schema, parts, userJoins) {
  const tables = Object.entries(parts).map(([part, name]) => [
    part,
    schema[name],
  ]);
  const columns = tables.map(([, table]) => table.selectList);
  const text = `SELECT ${columns} FROM database_epoch ${userJoins} ${PROJECT_JOINS} WHERE is_current`;
  return async (execute, values) => {
    const [row] = await execute({ text, values, rowMode: 'array' });
    const access = {};
    let offset = 0;
    for (const [part, table] of tables) {
      access[part] = row[offset] === null ? null : toRecord(table, row, offset);
      offset += table.recordColumns.length;
    }
    return access;
  };
}

/**
 * Builds the one statement that every request starts with. It returns `epoch`,
 * `token`, `user`, `member`, `project`, `sequence` and `processedCommand` from a
 * single snapshot, each null if absent.
 */
export function createAccessReader(schema) {
  const readByUser = prepareRead(
    schema,
    PARTS,
    'LEFT JOIN users ON users.id = $1',
  );
  const readByToken = prepareRead(
    schema,
    { ...PARTS, token: 'tokens' },
    'LEFT JOIN tokens ON tokens.hash = $1 LEFT JOIN users ON users.id = tokens.user_id',
  );
  return (execute, { tokenHash, userId, projectId, idempotencyKey }) =>
    (tokenHash ? readByToken : readByUser)(execute, [
      tokenHash ?? userId,
      projectId,
      idempotencyKey,
    ]);
}
