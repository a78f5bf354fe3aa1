import { compileInsert } from './insertSql.js';
import { buildStatement } from './querySql.js';

/** Groups `writes` by table. Updates come first, so that a new row can take a unique value that an updated row releases. */
function groupWrites(writes) {
  const groupsByKind = [{}, {}];
  for (const write of writes) {
    (groupsByKind[Number(write.isInsert)][write.table] ??= []).push(write);
  }
  return groupsByKind.flatMap(groups =>
    Object.keys(groups)
      .sort()
      .map(table => groups[table]),
  );
}

/** Compiles a statement that returns a row if it advances the project's sequence from `expectedChangeSeq`. */
function compileGuard({ sequence, expectedChangeSeq }, bind) {
  if (!sequence) {
    return 'SELECT 1';
  }
  const projectId = bind(sequence.projectId);
  const values = `${bind(sequence.changeSeq)}, ${bind(sequence.entitySeqs)}`;
  if (expectedChangeSeq === 0) {
    return `INSERT INTO project_sequences (project_id, change_seq, entity_seqs)
      VALUES (${projectId}, ${values}) ON CONFLICT DO NOTHING RETURNING 1`;
  }
  return `UPDATE project_sequences SET (change_seq, entity_seqs) = (${values})
    WHERE project_id = (
      SELECT project_id FROM project_sequences
      WHERE project_id = ${projectId} AND change_seq = ${bind(expectedChangeSeq)} FOR UPDATE SKIP LOCKED)
    RETURNING 1`;
}

/**
 * Compiles the one statement that stores a project's `writes` and advances its change sequence to
 * `sequence`. It stores nothing and returns no row if the sequence is past `expectedChangeSeq`, or
 * another transaction holds the project's lock. Without `sequence` it takes no lock.
 */
export const compileCommit = (schema, changeSet) =>
  buildStatement(bind => {
    const guard = compileGuard(changeSet, bind);
    const steps = groupWrites(changeSet.writes).map((group, index) => {
      const table = schema[group[0].table];
      return `write${index} AS (${compileInsert(table, group, bind)}
        WHERE EXISTS (TABLE guard)
        ${group[0].isInsert ? '' : table.upsertClause} RETURNING 1)`;
    });
    return `WITH guard AS (${guard}), ${steps}
      SELECT ${steps.map((_step, index) => `(SELECT count(*) FROM write${index})`)} FROM guard`;
  });
