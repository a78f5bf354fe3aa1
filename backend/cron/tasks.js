import { addMilliseconds } from '@estatecrew/domain/core/time.js';
import { TOKEN_IDLE_TIMEOUT_MS } from '../services/auth/tokens.js';
import { compactResponses } from '../services/commands/idempotency.js';

// Tasks are idempotent. Their advisory locks serialize them across server processes.

async function visitProjects(models, signal, visit) {
  for (const sequence of await models.find('projectSequences', {})) {
    if (!signal?.aborted) {
      await visit(sequence);
    }
  }
}

/** Runs the domain's jobs for every project. */
export const runProjectJobs = ({ models, jobs }, signal) =>
  models.withLock('cron:projectJobs', async () => {
    await visitProjects(models, signal, jobs.runDueJobs);
    await jobs.waitUntilIdle();
  });

/** Deletes expired sign-in data and responses, and media that nothing refers to. */
export const deleteExpiredData = ({ models, media, clock }, signal) =>
  models.withLock('cron:expiredData', async () => {
    const now = clock.getNow();
    await models.delete('passcodes', { expiresAt: { lt: now } });
    await models.delete('attemptCounts', { expiresAt: { lt: now } });
    await models.delete('rateLimits', { expire: { lt: Date.now() } });
    await models.delete('tokens', {
      lastUsedAt: { lt: addMilliseconds(now, -TOKEN_IDLE_TIMEOUT_MS) },
    });
    await compactResponses(models, now, signal);
    await visitProjects(models, signal, ({ projectId }) =>
      media.deleteUnattachedMedia(projectId),
    );
  });
