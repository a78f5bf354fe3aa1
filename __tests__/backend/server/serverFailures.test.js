import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { after, before, describe, it } from 'node:test';
import { createOrder } from '@estatecrew/domain/orders/commands.js';
import { expect } from 'expect';
import { createJpeg, createTestClient } from '../../support/apiClient.js';
import {
  connectSocket,
  createNoiseJpeg,
  listMediaFiles,
  ORDER,
  redirectClient,
  repeatInParallel,
  requestUpload,
} from '../../support/operations.js';
import { createTestPhone } from '../../support/phone.js';
import { startProductionServer } from '../../support/productionServer.js';
import { waitUntil } from '../../support/waitUntil.js';

const APPLICATION_NAME = 'server-under-test';
// As on a full disk, a write fails part of the way through its file.
const FILE_SIZE_LIMIT_PREFIX = ['sh', '-c', 'ulimit -f 8 && exec "$@"', 'sh'];

describe('failures of the production server', { timeout: 600_000 }, () => {
  let server;
  before(async () => {
    server = await startProductionServer({
      PGAPPNAME: APPLICATION_NAME,
      DATABASE_POOL_SIZE: '4',
    });
  });
  after(() => server.close());

  /** Selects `expression` for each database connection of the server process. */
  const queryConnections = expression =>
    server.services.models.execute({
      text: `SELECT ${expression} AS value FROM pg_stat_activity
        WHERE datname = current_database() AND application_name = $1`,
      values: [APPLICATION_NAME],
    });

  /** Posts an order, calls `interrupt` while its commit waits for a table lock, and returns the response. */
  async function interruptWrite(client, headers, interrupt) {
    const { response } = await server.services.models.withLock(
      client.projectId,
      async ({ execute }) => {
        await execute({ text: 'LOCK orders IN SHARE MODE' });
        const pending = {
          response: client.request('POST', '/orders', ORDER, headers),
        };
        await waitUntil(async () =>
          (await queryConnections('wait_event_type')).some(
            ({ value }) => value === 'Lock',
          ),
        );
        await interrupt();
        return pending;
      },
    );
    return response;
  }

  it('has every acknowledged order and photo after SIGKILL under load', async () => {
    const { manager, clerk } = await server.createCommunity();
    const jpeg = await createJpeg();
    const attempts = [];
    const sendOrder = ({ client, body, key }) =>
      client.post('/orders', body, { 'Idempotency-Key': key });
    async function writeUntilFailure(client) {
      for (;;) {
        const key = await client.uploadPhoto(jpeg);
        const attempt = { client, key, body: { ...ORDER, photoKeys: [key] } };
        attempts.push(attempt);
        attempt.order = await sendOrder(attempt);
      }
    }
    const load = repeatInParallel(12, index =>
      writeUntilFailure(index % 2 ? manager : clerk).catch(error => error.name),
    );
    await waitUntil(() => attempts.length >= 60);
    await server.stop('SIGKILL');
    // `fetch` reports a lost connection as a TypeError, and the client a rejection as an Error.
    expect(new Set(await load)).toEqual(new Set(['TypeError']));
    await server.restart();

    for (const { client, key, order } of attempts) {
      expect((await client.request('GET', `/media/${key}`)).status).toBe(200);
      if (order) {
        expect(await client.get(`/orders/${order.id}`)).toMatchObject(order);
      }
    }
    const retried = await Promise.all(attempts.map(sendOrder));
    const stored = await server.services.models.find('orders', {
      filter: { projectId: manager.projectId },
    });
    const listNumbers = orders => orders.map(({ number }) => number).sort();
    expect(listNumbers(stored)).toEqual(listNumbers(retried));
  });

  it('completes the request in progress on SIGTERM, then exits with code 0', async t => {
    const { manager } = await server.createCommunity();
    const socket = await connectSocket(t, manager);
    let exit;
    const response = await interruptWrite(manager, {}, () => {
      exit = server.stop();
      return once(socket, 'disconnect');
    });
    expect([response.status, await exit]).toEqual([201, 0]);
    await server.restart();
  });

  it('returns 503 when its database connections are cut, and recovers', async t => {
    const { manager } = await server.createCommunity();
    const headers = { 'Idempotency-Key': randomUUID() };
    const response = await interruptWrite(manager, headers, () =>
      queryConnections('pg_terminate_backend(pid, 10000)'),
    );
    expect(response).toMatchObject({
      status: 503,
      body: { error: { code: 'unavailable' } },
    });

    await waitUntil(
      async () =>
        (await manager.request('POST', '/orders', ORDER, headers)).status ===
        201,
    );
    expect(await manager.get('/orders')).toHaveLength(1);

    const second = await server.addProcess();
    const { clerk } = await server.createCommunity();
    const socket = await connectSocket(t, clerk);
    let hasSignal = false;
    socket.on('pull', () => {
      hasSignal = true;
    });
    await waitUntil(async () => {
      await redirectClient(clerk, second).post('/orders', ORDER);
      return hasSignal;
    });
    // A connection that leaked from the pool would make the shutdown time out.
    expect([await second.stop(), await server.stop()]).toEqual([0, 0]);
    await server.restart();
  });

  it('returns 503 while SMTP fails, and keeps the earlier passcode valid', async () => {
    const anonymousClient = createTestClient(server);
    const email = 'ana@example.com';
    await anonymousClient.post('/auth/code', { email });
    server.mailbox.isRejecting = true;
    const response = await anonymousClient.request('POST', '/auth/code', {
      email,
    });
    server.mailbox.isRejecting = false;
    expect(response).toMatchObject({
      status: 503,
      body: { error: { code: 'mail_failed' } },
    });

    const code = server.mailbox.readPasscode(email);
    const { user } = await anonymousClient.post('/auth/verify', {
      email,
      code,
    });
    expect((await server.signIn(email)).id).toBe(user.id);
  });

  it('returns 503 while the media directory is full, and the phone keeps its photo', async () => {
    const { clerk, manager, project } = await server.createCommunity();
    const jpeg = await createNoiseJpeg();
    await server.restart({}, FILE_SIZE_LIMIT_PREFIX);
    expect(await requestUpload(clerk, jpeg)).toMatchObject({
      status: 503,
      body: { error: { code: 'media_unavailable' } },
    });

    const phone = await createTestPhone(server).signIn(clerk);
    const photoKeys = [randomUUID()];
    phone.photos.set(photoKeys[0], new Blob([jpeg]));
    await phone.dispatch(createOrder, { payload: { ...ORDER, photoKeys } });
    await phone.synchronize();
    expect(phone.getState().queueItems).toMatchObject([{ status: 'pending' }]);
    expect(await listMediaFiles(server, project)).toEqual([]);

    await server.restart();
    await phone.synchronize();
    expect(await manager.get('/orders')).toMatchObject([{ photoKeys }]);
    expect(
      (await manager.request('GET', `/media/${photoKeys[0]}`)).status,
    ).toBe(200);
  });

  it('logs requests and failures as JSON without personal data', async () => {
    const { manager } = await server.createCommunity();
    const email = 'confidential@example.com';
    const client = await server.signIn(email);
    const residentName = 'Confidential Resident';
    await manager.post('/orders', { ...ORDER, residentName });
    await manager.get(`/orders?search=${residentName}`);
    await manager.request('GET', `/${email}`);
    await manager.request(
      'POST',
      '/orders',
      `{"residentName": ${residentName}`,
    );
    server.mailbox.isRejecting = true;
    await client.request('POST', '/auth/code', { email });
    server.mailbox.isRejecting = false;
    await server.stop();

    const entries = server.logLines.map(line => {
      const { time, pid, hostname, ...entry } = JSON.parse(line);
      return entry;
    });
    await server.restart();
    expect(entries).toEqual(
      expect.arrayContaining([
        expect.objectContaining({
          method: 'POST',
          route: '/orders',
          status: 201,
        }),
        expect.objectContaining({
          status: 400,
          errorCode: 'malformed_request',
        }),
        expect.objectContaining({
          err: expect.objectContaining({ code: 'mail_failed' }),
        }),
      ]),
    );
    const log = JSON.stringify(entries);
    expect(log).not.toMatch(/confidential/i);
    for (const secret of [
      manager.accessToken,
      manager.id,
      server.mailbox.readPasscode(email),
    ]) {
      expect(log).not.toContain(secret);
    }
  });
});
