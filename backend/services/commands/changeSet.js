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
  const writes = [];
  const writesByEntity = {};
  for (const { entity, record, previous } of changes) {
    const { isSynced, getAudience } = entities[entity];
    record.changeSeq = isSynced ? ++sequence.changeSeq : null;
    if (isSynced) {
      sequence.entitySeqs[entity] = record.changeSeq;
    }
    const writesById = (writesByEntity[entity] ??= new Map());
    const audience = getAudience(record);
    if (writesById.has(record.id)) {
      Object.assign(writesById.get(record.id), { row: record, audience });
    } else {
      const write = {
        table: entity,
        isInsert: !previous,
        row: record,
        audience,
      };
      writesById.set(record.id, write);
      writes.push(write);
    }
  }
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
 * Starts the one statement that stores the `changes` and `listRows()` of `outcomes`. Returns the
 * project's new `sequence`, and `completion`, which rejects if the stored one is past `previousSequence`.
 */
export function startCommit(models, projectId, previousSequence, outcomes) {
  const changeSet = buildChangeSet(
    projectId,
    previousSequence,
    outcomes.flatMap(({ changes }) => changes),
  );
  // A row may copy a record, so rows are listed once each record has its `changeSeq`.
  changeSet.writes = changeSet.writes.concat(
    outcomes.flatMap(outcome => outcome.listRows()),
  );
  async function storeWrites() {
    if (changeSet.writes.length > 0 && !(await models.commit(changeSet))) {
      throw new Error(
        `Project ${projectId} is locked or past changeSeq ${changeSet.expectedChangeSeq}`,
      );
    }
  }
  return {
    sequence: changeSet.sequence ?? previousSequence,
    completion: storeWrites(),
  };
}
