import { hash, randomBytes } from 'node:crypto';
import { DomainError } from '@estatecrew/domain/core/errors.js';
import {
  DAY_MS,
  getElapsedMs,
  MINUTE_MS,
} from '@estatecrew/domain/core/time.js';

export const TOKEN_IDLE_TIMEOUT_MS = 30 * DAY_MS;
// `lastUsedAt` is written at most this often, so that reads do not write.
const LAST_USE_RESOLUTION_MS = 10 * MINUTE_MS;

const hashToken = accessToken => hash('sha256', accessToken);

export function createTokenService({ models, clock }) {
  async function issueToken(userId) {
    const accessToken = randomBytes(32).toString('base64url');
    await models.insert('tokens', {
      hash: hashToken(accessToken),
      userId,
      lastUsedAt: clock.getNow(),
    });
    return accessToken;
  }

  /** Returns the result of `models.readAccess` for the token's user. */
  async function authenticateToken(accessToken, request) {
    const now = clock.getNow();
    const access =
      typeof accessToken === 'string' &&
      (await models.readAccess({
        tokenHash: hashToken(accessToken),
        ...request,
      }));
    const idleMs = access.token
      ? getElapsedMs(access.token.lastUsedAt, now)
      : Infinity;
    if (idleMs > TOKEN_IDLE_TIMEOUT_MS) {
      throw new DomainError(
        'unauthenticated',
        'the bearer token is missing, revoked or expired',
      );
    }
    if (idleMs > LAST_USE_RESOLUTION_MS) {
      await models.update(
        'tokens',
        { hash: access.token.hash },
        { lastUsedAt: now },
      );
    }
    return access;
  }

  const revokeToken = token => models.delete('tokens', { hash: token.hash });

  return { issueToken, authenticateToken, revokeToken };
}
