import { after, before, it } from 'node:test';
import { expect } from 'expect';
import {
  MAX_UNUSED_PASSCODE_COUNT,
  NEW_ADDRESSEE_LIMIT,
} from '../../../backend/services/auth/passcodes.js';
import { getAddressKey } from '../../../backend/services/auth/rateLimits.js';
import { createTestClient } from '../../support/apiClient.js';
import { createEmail, verifyPasscode } from '../../support/modules/accounts.js';
import { repeatInParallel } from '../../support/operations.js';
import { startProductionServer } from '../../support/productionServer.js';

let server;
let processes;
before(async () => {
  server = await startProductionServer({
    TRUST_PROXY: '1',
    PUBLIC_URL: 'https://crew.example.com',
    PROJECT_CREATOR_EMAILS: '*',
  });
  processes = [server, await server.addProcess()];
});
after(() => server.close());

const requestMail = (email, address, processIndex = 0) =>
  createTestClient(processes[processIndex % 2]).request(
    'POST',
    '/auth/code',
    { email },
    { 'X-Forwarded-For': address },
  );

const countStatus = (responses, expectedStatus) =>
  responses.filter(({ status }) => status === expectedStatus).length;

const consumeMails = (address, count) =>
  repeatInParallel(count, () =>
    server.services.rateLimits.consumeLimit(
      NEW_ADDRESSEE_LIMIT,
      getAddressKey(address),
    ),
  );

it('counts an IPv6 subnet as one address, and ignores mapping and ports', () => {
  const countKeys = (...addresses) =>
    new Set(addresses.map(getAddressKey)).size;
  expect([
    countKeys('192.0.2.1', '::ffff:192.0.2.1', '192.0.2.1:4711'),
    countKeys('2001:db8:0:1::1', '2001:db8:0:2::9', '[2001:db8::5]:4711'),
    countKeys(
      '192.0.2.1',
      '192.0.2.2',
      '2001:db8::1',
      '2001:db8:1::1',
      undefined,
    ),
  ]).toEqual([1, 1, 5]);
});

it('counts tagged addresses as one mailbox, each with a passcode of its own', async () => {
  const responses = await repeatInParallel(30, index =>
    requestMail(`tagged+${index}@example.com`, `192.0.2.${index}`, index),
  );
  expect([countStatus(responses, 200), countStatus(responses, 429)]).toEqual([
    MAX_UNUSED_PASSCODE_COUNT,
    30 - MAX_UNUSED_PASSCODE_COUNT,
  ]);
  const [email, otherEmail] = server.mailbox.messages.map(({ to }) => to.text);
  const code = server.mailbox.readPasscode(email);
  expect([
    await verifyPasscode(server, { email: otherEmail }, code),
    await verifyPasscode(server, { email }, code),
  ]).toMatchObject([{ status: 401 }, { status: 200 }]);
});

it('sends 200 mails a day to new addresses for a network address, across processes', async () => {
  const address = '198.51.100.7';
  const { manager } = await server.createCommunity();
  await consumeMails(address, NEW_ADDRESSEE_LIMIT.maxCount - 4);
  server.mailbox.messages.length = 0;
  const responses = await repeatInParallel(10, index =>
    requestMail(createEmail(), address, index),
  );
  expect(server.mailbox.messages).toHaveLength(4);

  responses.push(
    await requestMail(manager.user.email, address),
    await requestMail(createEmail(), '198.51.100.8'),
  );
  expect(server.mailbox.messages).toHaveLength(6);
  expect(responses.map(({ body }) => body)).toEqual(
    Array(12).fill({ data: { delivery: 'mail' } }),
  );
  expect(
    JSON.stringify(await server.services.models.find('rateLimits', {})),
  ).not.toMatch(/198\W51/);
});

it('does not count a send that failed', async () => {
  const address = '203.0.113.9';
  const email = createEmail();
  await consumeMails(
    address,
    NEW_ADDRESSEE_LIMIT.maxCount - MAX_UNUSED_PASSCODE_COUNT,
  );
  server.mailbox.isRejecting = true;
  const responses = await repeatInParallel(MAX_UNUSED_PASSCODE_COUNT, index =>
    requestMail(email, address, index),
  );
  server.mailbox.isRejecting = false;
  expect(countStatus(responses, 503)).toBe(MAX_UNUSED_PASSCODE_COUNT);
  expect((await requestMail(email, address)).status).toBe(200);
  expect(server.mailbox.readPasscode(email)).toMatch(/^\d{6}$/);
});
