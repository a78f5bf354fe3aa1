import { after, before, describe, it } from 'node:test';
import { expect } from 'expect';
import {
  addManagedGuard,
  createEmail,
  createPhone,
  failSignIn,
  verifyPasscode,
} from '../../support/modules/accounts.js';
import { createTestClient } from '../../support/apiClient.js';
import { startProductionServer } from '../../support/productionServer.js';
import { getOutcome } from '../../support/responses.js';

describe('sign-in on the production server', () => {
  let server;
  const sendRequest = body =>
    createTestClient(server).request('POST', '/auth/code', body);
  before(async () => {
    server = await startProductionServer();
  });
  after(() => server.close());

  it('mails the passcode, and neither returns nor logs it', async () => {
    const email = createEmail();
    expect((await sendRequest({ email })).body).toEqual({
      data: { delivery: 'mail' },
    });
    const code = server.mailbox.readPasscode(email);
    expect((await verifyPasscode(server, { email }, code)).status).toBe(200);
    expect(server.logLines.join() + server.errorOutput).not.toMatch(
      new RegExp(`\\b${code}\\b|${email}`),
    );
  });

  it('writes the mail in the language of the app', async () => {
    await sendRequest({ email: createEmail(), language: 'zh' });
    expect(server.mailbox.messages.at(-1)).toMatchObject({
      subject: 'EstateCrew 登录验证码',
      text: expect.stringMatching(/验证码是 \d{6}。/),
    });
  });

  it('reports an SMTP failure, and keeps the previous passcode', async () => {
    const email = createEmail();
    await sendRequest({ email });
    server.mailbox.isRejecting = true;
    const response = await sendRequest({ email });
    server.mailbox.isRejecting = false;
    expect(getOutcome(response)).toEqual('503 mail_failed');
    const code = server.mailbox.readPasscode(email);
    expect((await verifyPasscode(server, { email }, code)).status).toBe(200);
  });

  it('sends phone users to their manager', async () => {
    const { manager } = await server.createCommunity();
    const guard = await addManagedGuard(manager);
    for (const phone of [guard.phone, createPhone()]) {
      expect((await sendRequest({ phone })).body).toEqual({
        data: { delivery: 'manager' },
      });
    }
    const { body } = await verifyPasscode(
      server,
      { phone: guard.phone },
      guard.code,
    );
    expect(body.user.id).toBe(guard.id);
  });

  it('shares a lock between processes, and keeps it across a restart', async () => {
    const email = createEmail();
    const client = await server.signIn(email);
    const processes = [server, await server.addProcess()];
    const responses = await Promise.all(
      Array.from({ length: 30 }, (_item, index) =>
        verifyPasscode(processes[index % 2], { email }, String(100000 + index)),
      ),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([
      ...Array(5).fill(401),
      ...Array(25).fill(429),
    ]);
    await server.restart();
    expect(await failSignIn(server, { email }, 1)).toEqual([429]);
    expect((await client.get('/me')).email).toBe(email);
  });
});
