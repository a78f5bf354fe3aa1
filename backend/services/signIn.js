import { createHmac, randomInt, randomUUID } from 'node:crypto';
import { DomainError } from '@estatecrew/domain/core/errors.js';
import { addMilliseconds, MINUTE_MS } from '@estatecrew/domain/core/time.js';

const PASSCODE_LIFETIME_MS = 10 * MINUTE_MS;

export function createSignInService({ models, mailer, tokens, clock, config }) {
  const hashPasscode = (contact, code) =>
    createHmac('sha256', config.appSecret)
      .update(`${contact}:${code}`)
      .digest('hex');

  async function sendPasscode({ email }) {
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    await models.delete('passcodes', { contact: email });
    await models.insert('passcodes', {
      contact: email,
      hash: hashPasscode(email, code),
      expiresAt: addMilliseconds(clock.getNow(), PASSCODE_LIFETIME_MS),
    });
    await mailer.sendMail({
      to: email,
      subject: 'Your EstateCrew passcode',
      text: `Your EstateCrew passcode is ${code}. It works for 10 minutes.`,
    });
  }

  async function verifyPasscode({ email, code }) {
    const now = clock.getNow();
    const used = await models.delete('passcodes', {
      contact: email,
      hash: hashPasscode(email, code),
      expiresAt: { gt: now },
    });
    if (used.length === 0) {
      throw new DomainError(
        'passcode_invalid',
        'code is wrong, used or expired',
      );
    }
    let [user] = await models.find('users', { filter: { email } });
    if (!user) {
      user = {
        id: randomUUID(),
        name: null,
        email,
        phone: null,
        managedProjectId: null,
        createdAt: now,
      };
      await models.insert('users', user);
    }
    return { accessToken: await tokens.issueToken(user.id), user };
  }

  return { sendPasscode, verifyPasscode };
}
