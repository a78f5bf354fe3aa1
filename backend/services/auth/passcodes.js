import { randomInt } from 'node:crypto';
import { assertManaged } from '@estatecrew/domain/accounts/managedMembers.js';
import {
  PASSCODE_LENGTH,
  PASSCODE_LIFETIME_MINUTES,
} from '@estatecrew/domain/accounts/signIn.js';
import { addAuditEntry } from '@estatecrew/domain/core/audit.js';
import { DomainError } from '@estatecrew/domain/core/errors.js';
import { addMilliseconds, MINUTE_MS } from '@estatecrew/domain/core/time.js';
import { createRateLimitError, readAttemptCount } from './attemptCounts.js';
import { createCredentials } from './credentials.js';
import { assertMembership } from '../projects/membership.js';
import { composePasscodeMail } from '../mail/passcodeMail.js';

export const MAX_UNUSED_PASSCODE_COUNT = 20;

const generatePasscode = () =>
  String(randomInt(10 ** PASSCODE_LENGTH)).padStart(PASSCODE_LENGTH, '0');

export function createPasscodeService({
  models,
  transactions,
  mailer,
  passcodeConsole,
  clock,
  config,
}) {
  const credentials = createCredentials(config.appSecret);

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

  const countRequest = requesterKey =>
    models.withLock(requesterKey, async lockedModels => {
      const { lockMs, addAttempt } = await readAttemptCount(
        lockedModels,
        requesterKey,
        clock.getNow(),
      );
      if (lockMs > 0) {
        throw createRateLimitError('passcodes requested', lockMs);
      }
      await addAttempt(MAX_UNUSED_PASSCODE_COUNT);
    });

  /** Sends a passcode without reading any account. Returns who delivers it: mail, console or manager. */
  async function sendPasscode({ email, phone, deviceKeys, language }) {
    if (phone && !passcodeConsole) {
      return 'manager';
    }
    const login = email ?? phone;
    const { requesterKey } = credentials.getRequesterKeys(login, deviceKeys);
    const code = generatePasscode();
    await countRequest(requesterKey);
    // Delivery comes first, so that its failure leaves the previous passcode valid.
    await (email
      ? mailer.sendMail({
          to: email,
          ...composePasscodeMail({
            code,
            language,
            publicUrl: config.publicUrl,
          }),
        })
      : passcodeConsole.showPasscode({ contact: phone, code }));
    await storePasscode(requesterKey, login, code);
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
