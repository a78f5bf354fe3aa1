// Only a snapshot or a failover moves a project's sequence back within an epoch. The first cursor
// that is ahead sets the project's `commitsLostAt`, which tags its numbers and resets its other phones.
import { createHmac } from 'node:crypto';
import { addMilliseconds, getLatest } from '@estatecrew/domain/core/time.js';

/** A cursor's signature, without which any member could claim a loss. */
export const signPosition = (
  { appSecret },
  { epochId, projectId, changeSeq, commitsLostAt },
) =>
  createHmac('sha256', appSecret)
    .update(`cursor:${epochId}:${projectId}:${changeSeq}:${commitsLostAt}`)
    .digest('base64url')
    .slice(0, 16);

/** Whether the cursor `given` is `ahead` of the database, `stale` since a recorded loss, or neither. */
export function compareHistory(given, { epoch, project, sequence }) {
  if (given?.epochId !== epoch.id || given.projectId !== project.id) {
    return undefined;
  }
  const givenLossAt = given.commitsLostAt ?? '';
  const storedLossAt = project.commitsLostAt ?? '';
  if (givenLossAt < storedLossAt) {
    return 'stale';
  }
  return givenLossAt > storedLossAt || given.changeSeq > sequence.changeSeq
    ? 'ahead'
    : undefined;
}

/** Records the loss that the cursor `given` proves, and resolves to the access after it. */
export async function recordLostCommits(services, access, given) {
  const { config, logger, models, transactions } = services;
  const { projectId, id: userId } = access.member;
  if (given.signature !== signPosition(config, given)) {
    return access;
  }
  logger.error({ projectId }, 'cursor is ahead of the database');
  await transactions.runOperation(
    { projectId },
    function* setLossTime({ records, project, at }) {
      // Another phone may have been first.
      if (project.commitsLostAt === access.project.commitsLostAt) {
        records.update('projects', project, {
          commitsLostAt: given.commitsLostAt
            ? getLatest(at, addMilliseconds(given.commitsLostAt, 1))
            : at,
        });
      }
    },
  );
  const { project, sequence } = await models.readAccess({ projectId, userId });
  return { ...access, project, sequence };
}
