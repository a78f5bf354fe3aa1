import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { expect } from 'expect';
import { createEmail } from '../../support/modules/accounts.js';
import { createJpeg, createTestClient } from '../../support/apiClient.js';
import {
  ORDER,
  repeatInParallel,
  requestUpload,
} from '../../support/operations.js';
import {
  createNulls,
  expectFields,
  getStatus,
  setUpOutsideClients,
} from '../../support/outsideClient.js';

const PAST = '2001-01-01T00:00:00.000Z';

describe('the wire contract of accounts, orders and files', () => {
  const clients = setUpOutsideClients();

  it('signs in, and creates a project with null for each option', async () => {
    const { url, mailbox } = clients.server;
    const anonymousClient = createTestClient({ url });
    const contact = { email: createEmail(), phone: null };
    await anonymousClient.post('/auth/code', contact);
    const code = mailbox.readPasscode(contact.email);
    const session = await anonymousClient.post('/auth/verify', {
      ...contact,
      code,
    });
    expect(Object.keys(session)).toEqual(['accessToken', 'user']);
    expectFields(session.user, 'id name phone email createdAt');
    expect(
      await getStatus(anonymousClient, 'POST', '/auth/verify', {
        ...contact,
        code,
      }),
    ).toBe(401);

    const user = createTestClient({ url, ...session });
    await user.patch('/me', {
      name: 'Ana',
      id: randomUUID(),
      email: createEmail(),
    });
    expect(await user.get('/me')).toEqual({ ...session.user, name: 'Ana' });
    const project = await user.post('/projects', {
      name: 'Hill Court',
      addressText: '2 Hill Road',
      inviteCode: 'AAAAA0',
      createdBy: clients.manager.id,
      ...createNulls('id occurredAt timeZone orderPrefix currency country'),
    });
    expect(project).toMatchObject({
      createdBy: user.id,
      timeZone: 'UTC',
      orderPrefix: 'HC',
      inviteCode: expect.stringMatching(/^[^01]{6}$/),
    });
    expect(await user.get('/projects')).toEqual([project]);
  });

  it('lists members, and checks the version of a change', async () => {
    const { manager, quality } = clients;
    const member = (await manager.get('/members')).find(
      ({ userId }) => userId === quality.id,
    );
    expectFields(member, 'projectId userId roles status version');
    const path = `/members/${member.userId}`;
    const change = { version: member.version, ...createNulls('roles status') };
    expect(await manager.patch(path, change)).toMatchObject({
      roles: ['quality'],
      status: 'active',
    });
    expect(await getStatus(manager, 'PATCH', path, change)).toBe(409);
    expect(await getStatus(manager, 'PATCH', path, { roles: ['repair'] })).toBe(
      422,
    );
  });

  it('creates an order from required fields, from nulls, and despite fields that the server owns', async () => {
    const { service, manager, project } = clients;
    for (const extraFields of [
      {},
      createNulls(
        'id version occurredAt description areaId locationText deviceId unitId residentName residentPhone assigneeId photoKeys sourceTaskId sourceItemId sourceRunId',
      ),
      {
        number: 'X1',
        status: 'Verified',
        dueAt: PAST,
        createdAt: PAST,
        completedAt: PAST,
        creatorId: manager.id,
        projectId: randomUUID(),
        version: 9,
        events: [],
      },
    ]) {
      const order = await service.post('/orders', { ...ORDER, ...extraFields });
      expect(order).toMatchObject({
        ...ORDER,
        ...createNulls(
          'areaId deviceId residentName residentPhone assigneeId completedAt resultNote',
        ),
        projectId: project.id,
        number: expect.stringMatching(
          `^${project.orderPrefix}${order.createdAt.slice(0, 10).replaceAll('-', '')}\\d{4}$`,
        ),
        status: 'New',
        creatorId: service.id,
        version: 1,
        events: [
          {
            kind: 'create',
            orderId: order.id,
            actorId: service.id,
            photoKeys: [],
            at: order.createdAt,
          },
        ],
      });
      expect(Date.parse(order.dueAt) - Date.parse(order.createdAt)).toBe(
        2 * 3_600_000,
      );
      expect(await service.get(`/orders/${order.id}`)).toEqual(order);
    }
  });

  it("takes a client's id once", async () => {
    const { service } = clients;
    const body = { ...ORDER, id: randomUUID().toUpperCase() };
    expect((await service.post('/orders', body)).id).toBe(
      body.id.toLowerCase(),
    );
    expect(
      await getStatus(service, 'POST', '/orders', { ...body, title: 'Other' }),
    ).toBe(422);
    expect((await service.get(`/orders/${body.id}`)).title).toBe(ORDER.title);
  });

  it('clamps occurredAt between joining and receipt', async () => {
    const { service } = clients;
    const { joinedAt } = await service.get(`/members/${service.id}`);
    const { serverTime } = await service.get('/sync');
    const createOrder = occurredAt =>
      service.post('/orders', { ...ORDER, occurredAt });
    expect((await createOrder(PAST)).createdAt).toBe(joinedAt);
    expect((await createOrder(serverTime)).createdAt).toBe(serverTime);
    const { createdAt, events } = await createOrder('9999-01-01T00:00:00Z');
    expect(createdAt).toBe(events[0].receivedAt);
  });

  it('takes an order through its states with only the fields that each event needs', async () => {
    const { manager, repair } = clients;
    let order = await manager.post('/orders', {
      ...ORDER,
      title: '100% <b>漏水</b> 💧',
    });
    const path = `/orders/${order.id}/events`;
    order = await manager.patch(`/orders/${order.id}`, {
      ...order,
      priority: 'low',
    });
    const completion = {
      kind: 'complete',
      text: 'Fixed',
      photoKeys: [await repair.uploadPhoto()],
    };
    for (const [client, event, status, statusGroup] of [
      [
        manager,
        { kind: 'assign', assigneeId: repair.id },
        'Assigned',
        'pending',
      ],
      [repair, { kind: 'accept' }, 'Accepted', 'in-progress'],
      [repair, { kind: 'start' }, 'InProgress', 'in-progress'],
      [
        manager,
        { kind: 'supervise', text: 'Today, please', version: null },
        'InProgress',
        'in-progress',
      ],
      [
        repair,
        { kind: 'note', text: 'On it', version: undefined },
        'InProgress',
        'in-progress',
      ],
      [repair, completion, 'Completed', 'done'],
      [
        manager,
        { kind: 'reject', text: 'Still wet' },
        'InProgress',
        'in-progress',
      ],
      [repair, completion, 'Completed', 'done'],
      [manager, { kind: 'verify' }, 'Verified', 'done'],
    ]) {
      const { version } = order;
      order = await client.post(path, {
        ...createNulls('assigneeId text photoKeys'),
        version,
        ...event,
      });
      expect(order).toMatchObject({
        status,
        version: 'version' in event ? version : version + 1,
      });
      expect(order.events.at(-1).kind).toBe(event.kind);
      const query = `statusGroup=${statusGroup}&assigneeId=${repair.id}&type=repair&areaId=&search=%25`;
      expect(await repair.get(`/orders?${query}`)).toMatchObject([
        { id: order.id, title: '100% <b>漏水</b> 💧' },
      ]);
    }
    expect(order.events).toHaveLength(11);
    expect(await repair.get('/reminders')).toContainEqual(
      expect.objectContaining({
        kind: 'supervise',
        orderId: order.id,
        text: 'Today, please',
        readAt: null,
      }),
    );
  });

  it('makes one order of parallel repeats, and lets a rejected key be used again', async () => {
    const { service } = clients;
    const headers = { 'Idempotency-Key': randomUUID() };
    expect(await getStatus(service, 'POST', '/orders', {}, headers)).toBe(422);
    const orders = await repeatInParallel(5, () =>
      service.request('POST', '/orders', ORDER, headers),
    );
    expect(new Set(orders.map(({ body }) => body.data.number)).size).toBe(1);
  });

  it('pages a list, and syncs from a cursor', async () => {
    const { security } = clients;
    const { body: first } = await security.request('GET', '/sync');
    expect(Object.keys(first)).toEqual([
      'changes',
      'removedIds',
      'cursor',
      'hasMore',
      'resetRequired',
      'serverTime',
    ]);
    await repeatInParallel(21, () => security.post('/orders', ORDER));
    const { body: page } = await security.request('GET', '/orders');
    expect(page.data).toHaveLength(20);
    const { body: lastPage } = await security.request(
      'GET',
      `/orders?cursor=${page.nextCursor}`,
    );
    expect(lastPage.nextCursor).toBeNull();
    expect([...page.data, ...lastPage.data]).toEqual(
      await security.get('/orders?limit=200'),
    );
    expect(
      (await security.get(`/sync?cursor=${first.cursor}`)).changes.orders,
    ).toHaveLength(21);
  });

  it('rejects each kind of invalid request with its status and an error', async () => {
    for (const [status, ...request] of [
      [400, 'POST', '/orders', '{"type":'],
      [400, 'POST', '/orders', { ...ORDER, title: 5 }],
      [400, 'GET', '/orders?limit=201'],
      [400, 'GET', '/sync?cursor=x'],
      [400, 'GET', '/orders', undefined, { 'X-Project-Id': '' }],
      [401, 'GET', '/orders', undefined, { Authorization: 'Bearer x' }],
      [403, 'GET', '/orders', undefined, { 'X-Project-Id': randomUUID() }],
      [404, 'GET', '/orders/1'],
      [404, 'GET', '/exports/tokens'],
      [422, 'POST', '/orders', { ...ORDER, title: 'x'.repeat(61) }],
      [422, 'POST', '/orders', { ...ORDER, occurredAt: 'yesterday' }],
    ]) {
      expect([
        request,
        await clients.manager.request(...request),
      ]).toMatchObject([
        request,
        {
          status,
          body: {
            error: { code: expect.any(String), message: expect.any(String) },
          },
        },
      ]);
    }
  });

  it('stores a photo, and serves it as a JPEG in both sizes', async () => {
    const { repair } = clients;
    const { body } = await requestUpload(repair, await createJpeg());
    expect(Object.keys(body)).toEqual(['key']);
    for (const query of ['', '?size=thumbnail']) {
      const { headers } = await repair.request(
        'GET',
        `/media/${body.key}${query}`,
      );
      expect(headers.get('content-type')).toBe('image/jpeg');
    }
  });

  it('imports a file with a column mapping, after a dry run, and exports it', async () => {
    const { manager } = clients;
    async function importUnits(rows, query = '') {
      const form = new FormData();
      form.append('file', new Blob([`Haus,Tür\n${rows}`]), 'units.csv');
      form.append(
        'columnMapping',
        JSON.stringify({ building: 'Haus', room: 'Tür' }),
      );
      const { status, body } = await manager.request(
        'POST',
        `/imports/units${query}`,
        form,
      );
      expect(status).toBe(200);
      return body.data;
    }
    const expected = {
      createdCount: 1,
      updatedCount: 0,
      unchangedCount: 0,
      errors: [],
    };
    expect(await importUnits('North,A1', '?dryRun=true')).toEqual(expected);
    expect(await importUnits('North,A1\nNorth,')).toEqual({
      ...expected,
      createdCount: 0,
      errors: [{ rowNumber: 3, columnName: 'Tür', code: 'required' }],
    });
    expect(await importUnits('North,A1')).toEqual(expected);
    expect(String(await manager.get('/exports/units?format=csv'))).toContain(
      'North,,A1',
    );
    expect(String(await manager.get('/exports/orders?format=xlsx'))).toMatch(
      /^PK/,
    );
  });
});
