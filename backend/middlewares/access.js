import { DomainError } from '@estatecrew/domain/core/errors.js';
import { isUuid } from '@estatecrew/domain/core/ids.js';
import { getAttemptKey } from '../services/commands/attempts.js';
import {
  assertMembership,
  assertNotSuspended,
} from '../services/projects/membership.js';

const IDEMPOTENCY_KEY_PATTERN = /^[\x20-\x7e]{1,200}$/;

/** Sets `request.access` (see models/access.js), `projectId`, `idempotencyKey` and `isAttempt`. */
export async function authenticateRequest(request, response, next) {
  const {
    authorization,
    'x-project-id': projectId,
    'idempotency-key': idempotencyKey,
    'idempotency-attempt': attempt,
  } = request.headers;
  if (
    idempotencyKey !== undefined &&
    !IDEMPOTENCY_KEY_PATTERN.test(idempotencyKey)
  ) {
    throw new DomainError(
      'malformed_request',
      'Idempotency-Key must be 1 to 200 printable ASCII characters',
    );
  }
  request.projectId = isUuid(projectId) ? projectId.toLowerCase() : undefined;
  request.isAttempt = attempt !== undefined;
  request.idempotencyKey = request.isAttempt
    ? getAttemptKey(idempotencyKey, attempt)
    : idempotencyKey;
  request.access = await request.services.tokens.authenticateToken(
    authorization?.match(/^Bearer (\S+)$/i)?.[1],
    {
      projectId: request.projectId,
      idempotencyKey: request.idempotencyKey,
    },
  );
  // The app compares it between responses to detect a restore from backup.
  response.setHeader('X-Database-Epoch', request.access.epoch.id);
  next();
}

function assertProjectRoute({ projectId, params, access }) {
  if (!projectId) {
    throw new DomainError('malformed_request', 'X-Project-Id must be a UUID');
  }
  if (params.id !== undefined && !isUuid(params.id)) {
    throw new DomainError('not_found', 'the id in the path is not a UUID');
  }
  assertNotSuspended(access.member && access.project);
  params.id &&= params.id.toLowerCase();
}

/** For commands, which check the membership inside their transaction. */
export function requireProjectRoute(request, _response, next) {
  assertProjectRoute(request);
  next();
}

/** Allows the project's active members: all of them, or managers and `roles`. */
export const requireMember = roles => [
  authenticateRequest,
  (request, _response, next) => {
    assertProjectRoute(request);
    assertMembership(request.access.member, roles);
    next();
  },
];
