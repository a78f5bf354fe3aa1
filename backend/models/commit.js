import { createBatcher } from './batches.js';
import { buildStatement, compileInsert } from './querySql.js';

// A larger change set would delay the others in its batch.
const MAX_BATCHED_WRITE_COUNT = 20;
// A statement uses one core of PostgreSQL, and its requests leave this process idle meanwhile.
const MAX_BATCHED_PROJECT_COUNT = 5;

// Updates sort before inserts, so that a new row can take a unique value that an updated row releases.
const getGroupKey = ({ table, isInsert }) => `${Number(isInsert)}:${table}`;

const listGroupKeys = writes => [...new Set(writes.map(getGroupKey))].sort();

/** Advances each project's sequence that is still at `expectedChangeSeq`, and returns those projects. */
function compileGuard(changeSets, bind) {
  const projectIds = changeSets.map(({ sequence }) => sequence.projectId);
  const expectedSeqs = changeSets.map(
    ({ expectedChangeSeq }) => expectedChangeSeq,
  );
  if (new Set(projectIds).size < changeSets.length) {
    throw new Error('changeSets must belong to different projects');
  }
  // A batch leaves out a project that another transaction has locked, instead of waiting for it.
  const condition =
    changeSets.length === 1 ||
    'EXISTS (SELECT FROM project_sequences WHERE project_id = "projectId" FOR UPDATE SKIP LOCKED)';
  return `INSERT INTO project_sequences
    SELECT * FROM json_to_recordset(${bind(JSON.stringify(changeSets.map(({ sequence }) => sequence)))})
      AS input ("projectId" uuid, "changeSeq" bigint, "entitySeqs" jsonb) WHERE ${condition}
    ON CONFLICT (project_id) DO UPDATE
      SET change_seq = excluded.change_seq, entity_seqs = excluded.entity_seqs
      WHERE project_sequences.change_seq =
        (${bind(expectedSeqs)}::bigint[])[array_position(${bind(projectIds)}::uuid[], excluded.project_id)]
    RETURNING project_id`;
}

const compileCommit = (schema, changeSets) =>
  buildStatement(bind => {
    const writes = changeSets.flatMap(changeSet => changeSet.writes);
    const guard = changeSets[0].sequence
      ? compileGuard(changeSets, bind)
      : `SELECT ${bind(writes[0].row.projectId)}::uuid`;
    const steps = listGroupKeys(writes).map((key, index) => {
      const group = writes.filter(write => getGroupKey(write) === key);
      const table = schema[group[0].table];
      const rows = group.map(({ row }) => row);
      return `write${index} AS (${compileInsert(table, rows, bind)}
        WHERE "projectId" = ANY (ARRAY(TABLE guard))
        ${group[0].isInsert ? '' : table.upsertClause} RETURNING 1)`;
    });
    return `WITH guard AS (${guard}), ${steps}
      SELECT *, ${steps.map((_step, index) => `(SELECT count(*) FROM write${index})`)} FROM guard`;
  });

/**
 * Returns `commit({ writes, sequence, expectedChangeSeq })`. One statement stores a project's
 * `writes` and advances its change sequence to `sequence`, provided that it is still at
 * `expectedChangeSeq`; `commit` resolves to whether it did. Without `sequence` it takes no lock
 * on the project. Concurrent commits of different projects to the same tables share a statement.
 */
export function createCommitter(execute, schema) {
  async function runCommits(changeSets) {
    const { text, values } = compileCommit(schema, changeSets);
    const rows = await execute({ text, values, rowMode: 'array' });
    return changeSets.map(({ writes }) =>
      rows.some(([projectId]) => projectId === writes[0].row.projectId),
    );
  }
  const commitInBatch = createBatcher(runCommits, MAX_BATCHED_PROJECT_COUNT);

  return async changeSet =>
    changeSet.sequence && changeSet.writes.length <= MAX_BATCHED_WRITE_COUNT
      ? commitInBatch(listGroupKeys(changeSet.writes).join(), changeSet)
      : (await runCommits([changeSet]))[0];
}
