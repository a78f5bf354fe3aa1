import { randomInt } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { assertManaged } from '@estatecrew/domain/accounts/managedMembers.js';
import {
  PASSCODE_LENGTH,
  PASSCODE_LIFETIME_MINUTES,
} from '@estatecrew/domain/accounts/signIn.js';
import { addAuditEntry } from '@estatecrew/domain/core/audit.js';
import { DomainError } from '@estatecrew/domain/core/errors.js';
import {
  addMilliseconds,
  DAY_MS,
  MINUTE_MS,
} from '@estatecrew/domain/core/time.js';
import { createRateLimitError, readAttemptCount } from './attemptCounts.js';
import { createCredentials } from './credentials.js';
import { getAddressKey } from './rateLimits.js';
import { assertMembership } from '../projects/membership.js';
import { composePasscodeMail } from '../mail/passcodeMail.js';

export const MAX_UNUSED_PASSCODE_COUNT = 20;
export const NEW_ADDRESSEE_LIMIT = {
  subject: 'mails to addresses without an account',
  maxCount: 200,
  windowMs: DAY_MS,
};

const generatePasscode = () =>
  String(randomInt(10 ** PASSCODE_LENGTH)).padStart(PASSCODE_LENGTH, '0');

export function createPasscodeService({
  models,
  transactions,
  rateLimits,
  mailer,
  passcodeConsole,
  logger,
  clock,
  config,
}) {
  const credentials = createCredentials(config.appSecret);
  let lastSendDurationMs = 0;

  /** Replaces the requester's previous passcode, and no one else's. Returns when the new one expires. */
  const storePasscode = (requesterKey, login, code) =>
    models.withLock(requesterKey, async lockedModels => {
      const expiresAt = addMilliseconds(
        clock.getNow(),
        PASSCODE_LIFETIME_MINUTES * MINUTE_MS,
      );
      await lockedModels.delete('passcodes', { requesterKey });
      await lockedModels.insert('passcodes', {
        requesterKey,
        hash: credentials.hashPasscode(login, code),
        expiresAt,
      });
      return expiresAt;
    });

  const editSendCount = (key, editCount) =>
    models.withLock(key, async lockedModels =>
      editCount(await readAttemptCount(lockedModels, key, clock.getNow())),
    );

  /** Resolves to whether the mail was sent. Beyond NEW_ADDRESSEE_LIMIT, only an account's address gets one. */
  async function mailPasscode({ email, language, ip }, code) {
    const [user] = await models.find('users', { filter: { email } });
    let refund;
    try {
      refund = user
        ? undefined
        : await rateLimits.consumeLimit(NEW_ADDRESSEE_LIMIT, getAddressKey(ip));
      const startTime = performance.now();
      await mailer.sendMail({
        to: email,
        ...composePasscodeMail({ code, language, publicUrl: config.publicUrl }),
      });
      lastSendDurationMs = performance.now() - startTime;
      return true;
    } catch (error) {
      await refund?.();
      if (error.code !== 'rate_limited') {
        throw error;
      }
      logger.warn('passcode mail withheld');
      // An error or a faster response would reveal that `email` has no account.
      await sleep(lastSendDurationMs);
      return false;
    }
  }

  async function deliverPasscode(request, code) {
    if (request.email) {
      return mailPasscode(request, code);
    }
    await passcodeConsole.showPasscode({ contact: request.phone, code });
    return true;
  }

  /** Sends a passcode for a request from the network address `ip`. Returns who delivers it: mail, console or manager. */
  async function sendPasscode(request) {
    const { email, phone, deviceKeys } = request;
    if (phone && !passcodeConsole) {
      return 'manager';
    }
    const login = email ?? phone;
    const keys = credentials.getRequesterKeys(login, deviceKeys);
    const code = generatePasscode();
    await editSendCount(keys.sendCountKey, ({ lockMs, addAttempt }) => {
      if (lockMs > 0) {
        throw createRateLimitError('passcodes requested', lockMs);
      }
      return addAttempt(MAX_UNUSED_PASSCODE_COUNT);
    });
    // Delivery comes first, so that its failure leaves the previous passcode valid.
    const isDelivered = await deliverPasscode(request, code).catch(
      async error => {
        await editSendCount(keys.sendCountKey, count => count.removeAttempt());
        throw error;
      },
    );
    if (isDelivered) {
      await storePasscode(keys.requesterKey, login, code);
    }
    return email ? 'mail' : 'console';
  }

  /** Returns a passcode for the managed member `memberId`, once the audit log has its entry. */
  async function issueManagedPasscode(manager, memberId) {
    await transactions.runOperation(
      { projectId: manager.projectId, userId: manager.id },
      function* logPasscode(context) {
        assertMembership(context.actor, ['manager']);
        const member = yield* context.records.get('members', memberId);
        if (member?.status !== 'active') {
          throw new DomainError(
            'not_found',
            `members has no active record ${memberId}`,
          );
        }
        assertManaged(member);
        addAuditEntry(context, 'passcodeIssued', {
          memberId,
          name: member.name,
        });
      },
    );
    const { requesterKey } = credentials.getRequesterKeys(memberId);
    const code = generatePasscode();
    return {
      code,
      expiresAt: await storePasscode(requesterKey, memberId, code),
    };
  }

  return { sendPasscode, issueManagedPasscode };
}
