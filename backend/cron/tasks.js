import { addMilliseconds } from '@estatecrew/domain/core/time.js';
import { entities } from '@estatecrew/domain/registry.js';
import { TOKEN_IDLE_TIMEOUT_MS } from '../services/auth/tokens.js';
import { compactResponses } from '../services/commands/idempotency.js';
import { deleteOrphanedFiles } from '../services/media/orphanedFiles.js';

// Tasks are idempotent. Their advisory locks serialize them across server processes.

const DELETION_BATCH_SIZE = 1000;

/** Visits the sequence of each project that is not suspended. One project's failure is logged, and spares the others. */
async function visitProjects({ models, logger }, signal, visit) {
  const suspended = await models.find('projects', {
    filter: { suspendedAt: { ne: null } },
  });
  for (const sequence of await models.find('projectSequences', {})) {
    const { projectId } = sequence;
    if (!signal?.aborted && !suspended.some(({ id }) => id === projectId)) {
      await visit(sequence).catch(error =>
        logger.error({ err: error, projectId }, 'cron failed'),
      );
    }
  }
}

/** Deletes the project's records that closed more than their entity's `retentionMs` ago. */
async function deleteClosedRecords(models, projectId, now) {
  for (const { name, retentionMs } of Object.values(entities)) {
    let hasMore = retentionMs !== undefined;
    while (hasMore) {
      const rows = await models.find(name, {
        filter: {
          projectId,
          closedAt: { lte: addMilliseconds(now, -retentionMs) },
        },
        limit: DELETION_BATCH_SIZE,
      });
      await models.delete(name, {
        projectId,
        id: { in: rows.map(({ id }) => id) },
      });
      hasMore = rows.length === DELETION_BATCH_SIZE;
    }
  }
}

/** Runs the domain's jobs for every project. */
export const runProjectJobs = ({ models, logger, jobs }, signal) =>
  models.withLock('cron:projectJobs', async () => {
    await visitProjects({ models, logger }, signal, jobs.runDueJobs);
    await jobs.waitUntilIdle();
  });

/** Deletes expired sign-in data, responses and records, and media that nothing refers to. */
export const deleteExpiredData = ({ models, logger, media, clock }, signal) =>
  models.withLock('cron:expiredData', async () => {
    const now = clock.getNow();
    await models.delete('passcodes', { expiresAt: { lt: now } });
    await models.delete('attemptCounts', { expiresAt: { lt: now } });
    await models.delete('rateLimits', { expire: { lt: Date.now() } });
    await models.delete('tokens', {
      lastUsedAt: { lt: addMilliseconds(now, -TOKEN_IDLE_TIMEOUT_MS) },
    });
    await compactResponses(models, now, signal);
    await visitProjects({ models, logger }, signal, async ({ projectId }) => {
      await deleteClosedRecords(models, projectId, now);
      await media.deleteUnattachedMedia(projectId);
    });
  });

/** Deletes the media files that have no row. */
export const deleteOrphanedMedia = (services, signal) =>
  services.models.withLock('cron:orphanedMedia', () =>
    visitProjects(services, signal, ({ projectId }) =>
      deleteOrphanedFiles(services, projectId),
    ),
  );
