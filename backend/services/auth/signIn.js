import { DomainError } from '@estatecrew/domain/core/errors.js';
import {
  createRateLimitError,
  readAttemptCount,
  resetAttemptCounts,
} from './attemptCounts.js';
import { createCredentials } from './credentials.js';
import { createUser } from './users.js';

const MAX_FAILURE_COUNT = 5;

/**
 * Lists the accounts that a contact detail may sign in: its own, whether or not that
 * exists yet, and each managed account with that phone. `identity` selects the user.
 */
async function listAccounts(models, { email, phone }) {
  if (email) {
    return [{ login: email, identity: { email } }];
  }
  const managedMembers = await models.find('members', {
    filter: { phone, isManaged: true, status: 'active' },
  });
  return [
    { login: phone, identity: { verifiedPhone: phone }, profile: { phone } },
    ...managedMembers.map(({ id, name, projectId }) => ({
      login: id,
      identity: { id, managedProjectId: projectId },
      profile: { name, phone },
    })),
  ];
}

export function createSignInService({ models, tokens, clock, config }) {
  const credentials = createCredentials(config.appSecret);

  async function upsertUser(lockedModels, { identity, profile }) {
    const fields = { ...identity, ...profile };
    const [user] = await lockedModels.update('users', identity, fields);
    return user ?? createUser({ models: lockedModels, clock }, fields);
  }

  /** Tries `code` on each account that is not locked. Returns `{ user }`, or `{ lockMs }` after counting the failure. */
  async function tryPasscode(lockedModels, { code, deviceKeys, ...contact }) {
    const now = clock.getNow();
    const counts = [];
    for (const account of await listAccounts(lockedModels, contact)) {
      const keys = credentials.getRequesterKeys(account.login, deviceKeys);
      const count = await readAttemptCount(lockedModels, keys.failureKey, now);
      counts.push(count);
      if (count.lockMs === 0) {
        const usedPasscodes = await lockedModels.delete('passcodes', {
          hash: credentials.hashPasscode(account.login, code),
          expiresAt: { gt: now },
        });
        if (usedPasscodes.length > 0) {
          await resetAttemptCounts(lockedModels, Object.values(keys));
          return { user: await upsertUser(lockedModels, account) };
        }
      }
    }
    const waitMs = Math.min(...counts.map(({ lockMs }) => lockMs));
    if (waitMs > 0) {
      throw createRateLimitError('wrong passcodes', waitMs);
    }
    const lockDurations = [];
    for (const { lockMs, addAttempt } of counts) {
      lockDurations.push(lockMs || (await addAttempt(MAX_FAILURE_COUNT)));
    }
    return { lockMs: Math.min(...lockDurations) };
  }

  async function verifyPasscode(attempt) {
    const { user, lockMs } = await models.withLock(
      `signIn:${attempt.email ?? attempt.phone}`,
      lockedModels => tryPasscode(lockedModels, attempt),
    );
    if (!user) {
      throw new DomainError(
        'passcode_invalid',
        'code is wrong, used or expired',
        {
          details:
            lockMs > 0
              ? { retryAfterSeconds: Math.ceil(lockMs / 1000) }
              : undefined,
        },
      );
    }
    return { accessToken: await tokens.issueToken(user.id), user };
  }

  /** The keys that give this token's device its own counts at later sign-ins. */
  const listDeviceKeys = ({ user, token }) =>
    (user.managedProjectId ? [user.id] : [user.email, user.verifiedPhone])
      .filter(Boolean)
      .map(login => credentials.createDeviceKey(login, token));

  return { verifyPasscode, listDeviceKeys };
}
