// Lockouts, kept in the database so that restarts and other processes share them.
// Callers hold a `models.withLock` that covers `key`, and pass its models.
import { DomainError } from '@estatecrew/domain/core/errors.js';
import {
  addMilliseconds,
  DAY_MS,
  getElapsedMs,
  MINUTE_MS,
} from '@estatecrew/domain/core/time.js';

const FIRST_LOCK_MS = 15 * MINUTE_MS;
const MAX_LOCK_MS = DAY_MS;
const RETENTION_MS = 30 * DAY_MS;

export function createRateLimitError(subject, waitMs) {
  const retryAfterSeconds = Math.max(1, Math.ceil(waitMs / 1000));
  return new DomainError(
    'rate_limited',
    `too many ${subject}; retry after ${retryAfterSeconds} s`,
    { details: { retryAfterSeconds } },
  );
}

/** Reads the count under `key`. `lockMs` is what remains of its lock, or 0. */
export async function readAttemptCount(models, key, now) {
  const [row] = await models.find('attemptCounts', { filter: { key } });
  return {
    lockMs: row?.lockedUntil
      ? Math.max(0, getElapsedMs(now, row.lockedUntil))
      : 0,

    /** Counts an attempt, and resolves to the new `lockMs`. Every `limit` attempts start a lock twice as long as the last. */
    async addAttempt(limit) {
      const count = (row?.count ?? 0) + 1;
      const lockMs =
        count % limit === 0
          ? Math.min(MAX_LOCK_MS, FIRST_LOCK_MS * 2 ** (count / limit - 1))
          : 0;
      const fields = {
        count,
        lockedUntil: lockMs > 0 ? addMilliseconds(now, lockMs) : null,
        expiresAt: addMilliseconds(now, RETENTION_MS),
      };
      await (row
        ? models.update('attemptCounts', { key }, fields)
        : models.insert('attemptCounts', { key, ...fields }));
      return lockMs;
    },

    /** Takes back an attempt, and the lock that it may have started. */
    removeAttempt: () =>
      models.update(
        'attemptCounts',
        { key, count: { gt: 0 } },
        { count: (row?.count ?? 1) - 1, lockedUntil: null },
      ),
  };
}

export const resetAttemptCounts = (models, keys) =>
  models.delete('attemptCounts', { key: { in: keys } });
