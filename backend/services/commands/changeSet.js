import { entities } from '@estatecrew/domain/registry.js';

/**
 * Numbers the synced records in `changes`, and returns the argument of `models.commit`.
 * Successive changes to one record become one write.
 */
export function buildChangeSet(projectId, previousSequence, changes) {
  const expectedChangeSeq = previousSequence?.changeSeq ?? 0;
  const sequence = {
    projectId,
    changeSeq: expectedChangeSeq,
    entitySeqs: { ...previousSequence?.entitySeqs },
  };
  const writesByKey = new Map();
  for (const { entity, record, previous } of changes) {
    const { isSynced, getAudience } = entities[entity];
    record.changeSeq = isSynced ? ++sequence.changeSeq : null;
    if (isSynced) {
      sequence.entitySeqs[entity] = record.changeSeq;
    }
    const key = entity + record.id;
    const audience = getAudience(record);
    writesByKey.set(key, {
      table: entity,
      isInsert: writesByKey.get(key)?.isInsert ?? !previous,
      row: { audience, pastAudience: audience, ...record },
    });
  }
  const writes = [...writesByKey.values()];
  // An update overwrites what was read, so it is guarded even if its record is not synced.
  if (
    sequence.changeSeq === expectedChangeSeq &&
    writes.some(({ isInsert }) => !isInsert)
  ) {
    sequence.changeSeq++;
  }
  return {
    writes,
    expectedChangeSeq,
    sequence: sequence.changeSeq > expectedChangeSeq ? sequence : null,
  };
}

/**
 * Stores the `changes` and `listRows()` of `outcomes` in one statement, and returns the project's
 * new sequence. Throws if the stored sequence is past `previousSequence`.
 */
export async function commitOutcomes(
  models,
  projectId,
  previousSequence,
  outcomes,
) {
  const changeSet = buildChangeSet(
    projectId,
    previousSequence,
    outcomes.flatMap(({ changes }) => changes),
  );
  // A row may copy a record, so rows are listed once each record has its `changeSeq`.
  changeSet.writes = changeSet.writes.concat(
    outcomes.flatMap(outcome => outcome.listRows()),
  );
  if (changeSet.writes.length > 0 && !(await models.commit(changeSet))) {
    throw new Error(
      `Project ${projectId} is locked or past changeSeq ${changeSet.expectedChangeSeq}`,
    );
  }
  return changeSet.sequence ?? previousSequence;
}
