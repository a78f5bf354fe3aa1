import { buildStatement, compileInsert } from './querySql.js';

function compileUpsertClause(table) {
  const assignments = table.recordColumns
    .filter(({ field }) => field !== 'id' && field !== 'projectId')
    .map(({ sql }) => `${sql} = excluded.${sql}`);
  return `ON CONFLICT (project_id, id) DO UPDATE SET ${assignments}, audience = excluded.audience,
    past_audience = ARRAY(SELECT DISTINCT unnest(${table.name}.past_audience || excluded.audience))`;
}

// Updates precede inserts, so that a new row can take a unique value that an updated row releases.
function groupWrites(writes) {
  const groups = new Map();
  for (const { table, isInsert, row } of writes) {
    const key = `${Number(isInsert)}:${table}`;
    if (!groups.has(key)) {
      groups.set(key, { table, isInsert, rows: [] });
    }
    groups.get(key).rows.push(row);
  }
  return [...groups.keys()].sort().map(key => groups.get(key));
}

/**
 * Compiles one statement that stores `writes` and advances the project's change
 * sequence to `sequence`, provided that it is still at `expectedChangeSeq`. It
 * returns no row otherwise. Without `sequence` it takes no lock on the project.
 */
export const compileCommit = (
  schema,
  { writes, sequence, expectedChangeSeq },
) =>
  buildStatement(bind => {
    const guard = sequence
      ? `INSERT INTO project_sequences VALUES
           (${bind(sequence.projectId)}, ${bind(sequence.changeSeq)}, ${bind(sequence.entitySeqs)})
         ON CONFLICT (project_id) DO UPDATE
           SET change_seq = excluded.change_seq, entity_seqs = excluded.entity_seqs
           WHERE project_sequences.change_seq = ${bind(expectedChangeSeq)}
         RETURNING 1`
      : 'SELECT 1';
    const steps = groupWrites(writes).map(
      ({ table, isInsert, rows }, index) =>
        `write${index} AS (${compileInsert(schema[table], rows, bind)} WHERE EXISTS (TABLE guard)
          ${isInsert ? '' : compileUpsertClause(schema[table])} RETURNING 1)`,
    );
    return `WITH guard AS (${guard}), ${steps}
      SELECT ${steps.map((_step, index) => `(SELECT count(*) FROM write${index})`)} FROM guard`;
  });
