import { before, describe, it } from 'node:test';
import { DAY_MS, MINUTE_MS } from '@estatecrew/domain/core/time.js';
import { expect } from 'expect';
import { MAX_REQUESTS_PER_ADDRESS } from '../../../backend/routes/accountRoutes.js';
import { MAX_UNUSED_PASSCODE_COUNT } from '../../../backend/services/auth/passcodes.js';
import {
  createEmail,
  createPhone,
  failSignIn,
  requestPasscode,
  signInUser,
  verifyPasscode,
} from '../../support/modules/accounts.js';
import { createTestClient } from '../../support/apiClient.js';
import { describeBackends } from '../../support/contractSuite.js';
import { getOutcome } from '../../support/responses.js';
import { startTestServer } from '../../support/server.js';

const LOCK_SEQUENCE = [401, 401, 401, 401, 401, 429];

describeBackends('sign-in', server => {
  let anonymousClient;
  before(() => {
    server.clock.setNow(server.clock.getNow(), { isFrozen: true });
    anonymousClient = createTestClient(server);
  });

  const getStatus = async (contact, code) =>
    (await verifyPasscode(server, contact, code)).status;
  const trySignIn = async contact =>
    getStatus(contact, await requestPasscode(server, contact));

  it('creates the account only once a passcode has verified its address', async () => {
    const email = createEmail();
    const code = await requestPasscode(server, { email });
    expect(await server.models.find('users', { filter: { email } })).toEqual(
      [],
    );
    const { body } = await verifyPasscode(server, { email }, code);
    expect(body).toEqual({
      accessToken: expect.any(String),
      user: expect.objectContaining({ email, name: null }),
    });
    expect(Buffer.from(body.accessToken, 'base64url')).toHaveLength(32);
  });

  it('stores neither passcodes nor tokens, nor an unverified address', async () => {
    const { accessToken } = await signInUser(server);
    const email = createEmail();
    const code = await requestPasscode(server, { email });
    await failSignIn(server, { email }, 1);
    const stored = JSON.stringify(
      await Promise.all(
        ['passcodes', 'tokens', 'attemptCounts'].map(table =>
          server.models.find(table, {}),
        ),
      ),
    );
    for (const secret of [accessToken, `"${code}"`, email]) {
      expect(stored).not.toContain(secret);
    }
  });

  it('accepts a passcode once, even in parallel', async () => {
    const contact = { email: createEmail() };
    const code = await requestPasscode(server, contact);
    const statuses = await Promise.all(
      [1, 2, 3, 4].map(() => getStatus(contact, code)),
    );
    expect(statuses.sort()).toEqual([200, 401, 401, 401]);
  });

  it('accepts a passcode for 10 minutes, for its own address, until it is replaced', async () => {
    const contact = { email: createEmail() };
    const expiredCode = await requestPasscode(server, contact);
    server.clock.advance(10 * MINUTE_MS);
    expect(await getStatus(contact, expiredCode)).toBe(401);
    const replacedCode = await requestPasscode(server, contact);
    const code = await requestPasscode(server, contact);
    server.clock.advance(10 * MINUTE_MS - 1);
    expect(await getStatus(contact, replacedCode)).toBe(401);
    expect(await getStatus({ email: createEmail() }, code)).toBe(401);
    expect(
      await getStatus(contact, `${code.slice(0, 3)} ${code.slice(3)}`),
    ).toBe(200);
  });

  it('compares e-mail without case or spaces, and phones as E.164', async () => {
    const email = createEmail();
    const byEmail = await signInUser(server, { email });
    expect(
      (await signInUser(server, { email: ` ${email.toUpperCase()} ` })).id,
    ).toBe(byEmail.id);
    const byPhone = await signInUser(server, { phone: '+8613800138000' });
    for (const contact of [
      { phone: '+86 138-0013-8000' },
      { phone: '138 0013 8000', country: 'CN' },
      { phone: '００８６１３８００１３８０００', country: 'CN' },
    ]) {
      expect((await signInUser(server, contact)).user).toEqual(byPhone.user);
    }
  });

  it('names the cause of a bad contact detail', async () => {
    for (const [body, status, fields] of [
      [{}, 422, { email: { code: 'required' } }],
      [{ email: 'a@b.cn, c@d.cn' }, 422, { email: { code: 'invalid_email' } }],
      [{ phone: '13800138000' }, 422, { phone: { code: 'invalid_phone' } }],
      [{ phone: 13800138000 }, 400, { phone: { code: 'wrong_type' } }],
    ]) {
      expect(
        await anonymousClient.request('POST', '/auth/code', body),
      ).toMatchObject({
        status,
        body: { error: { fields } },
      });
    }
  });

  it('does not sign in with a phone that was only typed into a profile', async () => {
    const phone = createPhone();
    const client = await signInUser(server);
    await client.patch('/me', { phone });
    expect((await signInUser(server, { phone })).id).not.toBe(client.id);
  });

  it('locks for 15 minutes after five failures, doubling up to a day', async () => {
    const contact = { email: createEmail() };
    for (const minutes of [15, 30, 60, 120, 240, 480, 960, 1440, 1440]) {
      expect(await failSignIn(server, contact, 6)).toEqual(LOCK_SEQUENCE);
      const code = await requestPasscode(server, contact);
      const response = await verifyPasscode(server, contact, code);
      expect(getOutcome(response)).toEqual('429 rate_limited');
      expect(response.headers.get('retry-after')).toBe(String(minutes * 60));
      server.clock.advance(minutes * MINUTE_MS);
    }
    expect(await trySignIn(contact)).toBe(200);
    await failSignIn(server, contact, 5);
    const { headers } = await verifyPasscode(server, contact, 'wrong');
    expect(headers.get('retry-after')).toBe('900');
  });

  it('keeps the failure count when a new passcode is sent', async () => {
    const contact = { email: createEmail() };
    await failSignIn(server, contact, 4);
    await requestPasscode(server, contact);
    expect(await failSignIn(server, contact, 2)).toEqual([401, 429]);
  });

  it('tests only five of 40 parallel guesses', async () => {
    const contact = { email: createEmail() };
    const statuses = await Promise.all(
      Array.from({ length: 40 }, (_item, index) =>
        getStatus(contact, String(100000 + index)),
      ),
    );
    expect(statuses.sort()).toEqual([
      ...Array(5).fill(401),
      ...Array(35).fill(429),
    ]);
  });

  it('responds the same whether or not an account exists', async () => {
    async function recordResponses(email) {
      const responses = [
        await anonymousClient.request('POST', '/auth/code', { email }),
      ];
      while (responses.length < 7) {
        responses.push(await verifyPasscode(server, { email }, 'wrong'));
      }
      return responses.map(({ status, body }) => ({ status, body }));
    }
    const { user } = await signInUser(server);
    expect(await recordResponses(user.email)).toEqual(
      await recordResponses(createEmail()),
    );
  });

  it('does not lock a known device after failures from another', async () => {
    const email = createEmail();
    const client = await signInUser(server, { email });
    const deviceKeys = await client.get('/auth/device-key');
    const code = await requestPasscode(server, { email, deviceKeys });

    await failSignIn(server, { email }, 5);
    for (let count = 0; count < MAX_UNUSED_PASSCODE_COUNT; count++) {
      await requestPasscode(server, { email });
    }
    expect(
      (await anonymousClient.request('POST', '/auth/code', { email })).status,
    ).toBe(429);

    expect((await client.get('/me')).email).toBe(email);
    expect(await getStatus({ email, deviceKeys }, code)).toBe(200);
    expect(await trySignIn({ email, deviceKeys })).toBe(200);
    expect(await failSignIn(server, { email }, 1)).toEqual([429]);
    expect(await failSignIn(server, { email, deviceKeys }, 6)).toEqual(
      LOCK_SEQUENCE,
    );
  });

  it("gives no separate count for another account's device key", async () => {
    const email = createEmail();
    const deviceKeys = await (await signInUser(server)).get('/auth/device-key');
    await failSignIn(server, { email }, 5);
    expect(await trySignIn({ email, deviceKeys })).toBe(429);
  });

  it('ends a token at sign-out, or after 30 idle days', async () => {
    const email = createEmail();
    const first = await signInUser(server, { email });
    const second = await signInUser(server, { email });
    await first.post('/auth/sign-out');
    expect((await first.request('GET', '/me')).status).toBe(401);
    for (const [idleDays, status] of [
      [29, 200],
      [29, 200],
      [31, 401],
    ]) {
      server.clock.advance(idleDays * DAY_MS);
      expect((await second.request('GET', '/me')).status).toBe(status);
    }
  });
});

describe('limits per network address', () => {
  it('admits 100 staff who each mistype, and rate-limits excess requests', async context => {
    const server = await startTestServer({ backend: 'memory' });
    context.after(() => server.close());
    for (let count = 0; count < 100; count++) {
      const contact = { email: createEmail() };
      await failSignIn(server, contact, 4);
      expect((await signInUser(server, contact)).user).toMatchObject(contact);
    }
    await failSignIn(
      server,
      { email: createEmail() },
      MAX_REQUESTS_PER_ADDRESS - 500,
    );
    const response = await verifyPasscode(
      server,
      { email: createEmail() },
      'wrong',
    );
    expect(getOutcome(response)).toEqual('429 rate_limited');
    expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
  });
});
