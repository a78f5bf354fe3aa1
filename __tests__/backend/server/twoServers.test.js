import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { after, before, describe, it } from 'node:test';
import { addMilliseconds, DAY_MS } from '@estatecrew/domain/core/time.js';
import { expect } from 'expect';
import { runProjectJobs } from '../../../backend/cron/tasks.js';
import { editTestMember } from '../../support/modules/accounts.js';
import { createTestClient } from '../../support/apiClient.js';
import { createTestBill, sendPayment } from '../../support/modules/fees.js';
import {
  connectSocket,
  ORDER,
  redirectClient,
  repeatInParallel,
} from '../../support/operations.js';
import { createTestPhone } from '../../support/phone.js';
import { startProductionServer } from '../../support/productionServer.js';
import { createTestDatabase } from '../../support/database.js';

describe('two server processes on one database', { timeout: 600_000 }, () => {
  let first;
  let second;
  before(async () => {
    first = await startProductionServer();
    second = await first.addProcess();
  });
  after(() => first.close());

  /** Makes `count` parallel calls of `sendRequest(client)`, to each process in turn. */
  const sendToBoth = (client, count, sendRequest) =>
    repeatInParallel(count, index =>
      sendRequest(redirectClient(client, index % 2 ? second : first)),
    );

  const countStatus = (responses, expectedStatus) =>
    responses.filter(({ status }) => status === expectedStatus).length;

  it('migrate an empty database once when they start together', async t => {
    const { databaseUrl, drop } = await createTestDatabase();
    t.after(drop);
    const started = await repeatInParallel(2, () =>
      first.addProcess({ DATABASE_URL: databaseUrl }),
    );
    expect(await Promise.all(started.map(({ stop }) => stop()))).toEqual([
      0, 0,
    ]);
  });

  it('give consecutive order numbers, and a phone that syncs meanwhile misses none', async () => {
    const { clerk, manager } = await first.createCommunity();
    const phone = await createTestPhone(second).signIn(manager);
    const occurredAt = first.clock.getNow();
    const orders = await sendToBoth(clerk, 60, async client => {
      const order = await client.post('/orders', { ...ORDER, occurredAt });
      await phone.synchronize();
      return order;
    });
    const listSerials = records =>
      records.map(({ number }) => number.slice(-4)).sort();
    const expectedSerials = orders.map((_order, index) =>
      String(index + 1).padStart(4, '0'),
    );
    expect(listSerials(orders)).toEqual(expectedSerials);
    expect(listSerials(phone.listRecords('orders'))).toEqual(expectedSerials);
  });

  it('apply a command once when both receive it', async () => {
    const { clerk } = await first.createCommunity();
    const headers = { 'Idempotency-Key': randomUUID() };
    const responses = await sendToBoth(clerk, 10, client =>
      client.post('/orders', ORDER, headers),
    );
    expect(responses).toEqual(Array(10).fill(responses[0]));
    expect(await clerk.get('/orders')).toHaveLength(1);
  });

  it('never overpay a bill or repeat a receipt number', async () => {
    const { clerk, manager } = await first.createCommunity();
    const bill = await createTestBill(manager, { amountCents: 1000 });
    const responses = await sendToBoth(clerk, 30, client =>
      sendPayment(client, bill, 100),
    );
    expect([countStatus(responses, 201), countStatus(responses, 422)]).toEqual([
      10, 20,
    ]);
    const { paidCents, payments } = await manager.get(`/bills/${bill.id}`);
    expect(paidCents).toBe(1000);
    expect(new Set(payments.map(({ receiptNo }) => receiptNo)).size).toBe(10);
  });

  it('store one set of job results when both run the jobs beside cron', async () => {
    const { manager, project } = await first.createCommunity();
    const occurredAt = addMilliseconds(first.clock.getNow(), -40 * DAY_MS);
    await manager.post('/orders', { ...ORDER, priority: 'normal', occurredAt });
    await manager.post('/devices', {
      code: 'P-1',
      name: 'Pump',
      maintIntervalDays: 30,
      lastMaintAt: occurredAt,
    });
    await Promise.all([
      sendToBoth(manager, 6, client => client.get('/sync')),
      runProjectJobs(first.services),
    ]);
    expect(await manager.get('/check-tasks')).toHaveLength(1);
    expect(
      await first.services.models.find('reminders', {
        filter: { projectId: project.id, entity: 'orders' },
      }),
    ).toMatchObject([{ kind: 'overdue', userId: manager.id }]);
  });

  it('share a lockout, which parallel guesses cannot pass and a restart does not end', async () => {
    const email = 'ana@example.com';
    const anonymousClient = createTestClient(first);
    await anonymousClient.post('/auth/code', { email });
    const code = first.mailbox.readPasscode(email);
    const sendGuesses = (count, guess) =>
      sendToBoth(anonymousClient, count, client =>
        client.request('POST', '/auth/verify', { email, code: guess }),
      );

    const responses = await sendGuesses(
      40,
      code === '000000' ? '000001' : '000000',
    );
    expect([countStatus(responses, 401), countStatus(responses, 429)]).toEqual([
      5, 35,
    ]);
    await second.stop();
    second = await first.addProcess();
    expect(countStatus(await sendGuesses(2, code), 429)).toBe(2);
  });

  it("signal each other's sockets, and disconnect a removed member's", async t => {
    const { manager, technician } = await first.createCommunity();
    const socket = await connectSocket(t, technician);
    const remoteManager = redirectClient(manager, second);
    await Promise.all([
      once(socket, 'pull'),
      remoteManager.post('/orders', ORDER),
    ]);
    await Promise.all([
      once(socket, 'disconnect'),
      editTestMember(remoteManager, technician, { status: 'removed' }),
    ]);
    await expect(connectSocket(t, technician)).rejects.toThrow('forbidden');
  });
});
