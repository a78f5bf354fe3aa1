// `Idempotency-Attempt` numbers the tries of one `Idempotency-Key`. A rejection takes its attempt's
// row of `processedCommands`, whose primary key then excludes every delayed copy of that attempt.
// A client uses the next number only after `attempt_rejected`, so at most one attempt succeeds.
import { DomainError } from '@estatecrew/domain/core/errors.js';

// An Idempotency-Key is printable, and so cannot contain it.
const SEPARATOR = '\t';
const ATTEMPT_PATTERN = /^(?:0|[1-9]\d{0,3})$/;
const FINAL_STATUSES = [400, 403, 404, 409, 422];
// These are thrown for an attempt that already has a row.
const STORED_CODES = ['attempt_rejected', 'idempotency_key_reused'];

/** The key of the attempt's row. That of attempt 0 is `idempotencyKey` itself. */
export function getAttemptKey(idempotencyKey, attempt) {
  if (!idempotencyKey || !ATTEMPT_PATTERN.test(attempt)) {
    throw new DomainError(
      'malformed_request',
      'Idempotency-Attempt must be an integer from 0 to 9999, and needs an Idempotency-Key',
    );
  }
  return attempt === '0'
    ? idempotencyKey
    : idempotencyKey + SEPARATOR + attempt;
}

/** The Idempotency-Key that all attempts share, and from which new ids are derived. */
export const getBaseKey = attemptKey => attemptKey.split(SEPARATOR, 1)[0];

export const isRejectionRow = ({ status }) => status >= 400;

/**
 * Whether `error` ends the attempt. A stranger stores nothing in the project, and
 * neither does a pending member, whose phone retries without limit after a restore.
 */
export const endsAttempt = (error, member) =>
  error instanceof DomainError &&
  FINAL_STATUSES.includes(error.status) &&
  !STORED_CODES.includes(error.code) &&
  ['active', 'removed'].includes(member?.status);

export const buildRejectionRow = (
  { userId, idempotencyKey, projectId },
  { status },
) => ({
  table: 'processedCommands',
  isInsert: true,
  row: { userId, key: idempotencyKey, projectId, status },
});
