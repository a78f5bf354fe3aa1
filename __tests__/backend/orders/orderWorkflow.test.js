import { test } from 'node:test';
import { expect } from 'expect';
import { describeContract } from '../../support/contractSuite.js';
import {
  createOrderInStatus,
  ORDER_FIELDS,
  postEvent,
  postOrder,
  requestEvent,
} from '../../support/modules/orders.js';
import { summarizeRejection } from '../../support/responses.js';

const getInstant = time => `2030-03-10T${time}:00.000Z`;
const NOW = getInstant('17:00');

// By status: the status that each allowed state change leads to.
const TRANSITIONS = {
  New: { assign: 'Assigned', cancel: 'Cancelled' },
  Assigned: { assign: 'Assigned', accept: 'Accepted', cancel: 'Cancelled' },
  Accepted: { assign: 'Assigned', start: 'InProgress' },
  InProgress: { assign: 'Assigned', complete: 'Completed' },
  Completed: { verify: 'Verified', reject: 'InProgress' },
  Verified: {},
  Cancelled: {},
};

describeContract('order workflow', { now: NOW }, fixture => {
  test('each status allows exactly its transitions', async () => {
    const { manager, technician, secondTechnician } = fixture;
    const actors = {
      assign: manager,
      accept: technician,
      start: technician,
      complete: technician,
      verify: manager,
      reject: manager,
      cancel: manager,
    };
    const photoKeys = [await technician.uploadPhoto()];
    const observed = {};
    for (const status of Object.keys(TRANSITIONS)) {
      observed[status] = {};
      let order = null;
      for (const [kind, client] of Object.entries(actors)) {
        order ??= await createOrderInStatus(fixture, status);
        const response = await requestEvent(client, order, kind, {
          text: 'Text',
          assigneeId: secondTechnician.id,
          photoKeys: client === technician ? photoKeys : [],
        });
        if (response.status === 200) {
          observed[status][kind] = response.body.data.status;
          expect(response.body.data.version).toBe(order.version + 1);
          order = null;
        } else {
          expect(['invalid_transition', 'forbidden']).toContain(
            response.body.error.code,
          );
        }
      }
    }
    expect(observed).toEqual(TRANSITIONS);
  });

  test('dueAt follows the priority, and a change of it is in the timeline', async () => {
    const { clerk } = fixture;
    let order = await postOrder(clerk, {
      priority: 'urgent',
      occurredAt: getInstant('16:00'),
    });
    const dueTimes = [order.dueAt];
    for (const priority of ['normal', 'low', 'low']) {
      order = await clerk.patch(`/orders/${order.id}`, {
        version: order.version,
        priority,
      });
      dueTimes.push(order.dueAt);
    }
    expect(dueTimes).toEqual([
      getInstant('18:00'),
      '2030-03-11T16:00:00.000Z',
      '2030-03-13T16:00:00.000Z',
      '2030-03-13T16:00:00.000Z',
    ]);
    expect(order.events.map(event => event.priority ?? event.kind)).toEqual([
      'create',
      'normal',
      'low',
    ]);
  });

  test('an event without its text, photo, assignee or version is rejected', async () => {
    const { manager, technician } = fixture;
    const photoKeys = [await technician.uploadPhoto()];
    for (const [status, client, kind, fields, code, path] of [
      [
        'InProgress',
        technician,
        'complete',
        { text: 'Fixed' },
        'photo_required',
        'photoKeys',
      ],
      [
        'InProgress',
        technician,
        'complete',
        { text: '  ', photoKeys },
        'required',
        'text',
      ],
      ['Completed', manager, 'reject', {}, 'required', 'text'],
      ['New', manager, 'cancel', {}, 'required', 'text'],
      ['New', manager, 'note', {}, 'required', 'text'],
      ['New', manager, 'supervise', {}, 'required', 'text'],
      ['New', manager, 'assign', {}, 'required', 'assigneeId'],
      [
        'Assigned',
        technician,
        'accept',
        { version: undefined },
        'required',
        'version',
      ],
    ]) {
      const order = await createOrderInStatus(fixture, status);
      expect(
        summarizeRejection(await requestEvent(client, order, kind, fields)),
      ).toEqual([422, code, path]);
    }
  });

  test('reassigning keeps dueAt, and rejecting clears the result', async () => {
    const { manager, secondTechnician } = fixture;
    const completed = await createOrderInStatus(fixture, 'Completed');
    expect(completed).toMatchObject({ completedAt: NOW, resultNote: 'Fixed' });
    const rejected = await postEvent(manager, completed, 'reject', {
      text: 'Still wet',
    });
    expect(rejected).toMatchObject({
      completedAt: null,
      resultNote: null,
      rejectionCount: 1,
    });
    const assigneeId = secondTechnician.id;
    expect(
      await postEvent(manager, rejected, 'assign', { assigneeId }),
    ).toMatchObject({ status: 'Assigned', assigneeId, dueAt: completed.dueAt });
  });

  test('a stale version is a 409, except for appends, which leave the version', async () => {
    const { manager, technician, secondTechnician } = fixture;
    const stale = await postOrder(manager);
    const requestClaim = client =>
      requestEvent(client, stale, 'assign', { assigneeId: client.id });
    const claims = await Promise.all(
      [technician, secondTechnician].map(requestClaim),
    );
    expect(claims.map(({ status }) => status).sort()).toEqual([200, 409]);
    const edit = await manager.request('PATCH', `/orders/${stale.id}`, {
      version: 1,
      title: 'Flood',
    });
    expect(summarizeRejection(edit)).toEqual([409, 'version_conflict']);
    for (const kind of ['note', 'supervise']) {
      expect(
        await postEvent(manager, stale, kind, { text: 'Any news?' }),
      ).toMatchObject({ version: 2, title: 'Leak' });
    }
  });

  test('50 concurrent creates get 50 consecutive numbers', async () => {
    const clients = [fixture.manager, fixture.clerk, fixture.guard];
    const orders = await Promise.all(
      Array.from({ length: 50 }, (_value, index) =>
        postOrder(clients[index % 3]),
      ),
    );
    expect(orders.map(({ number }) => number).sort()).toEqual(
      orders.map((_order, index) => `RG${203003100001 + index}`),
    );
  });

  test('a repeated Idempotency-Key returns the first order', async () => {
    const sendRequest = () =>
      fixture.clerk.post('/orders', ORDER_FIELDS, {
        'Idempotency-Key': 'first-attempt',
      });
    const [first, second] = await Promise.all([sendRequest(), sendRequest()]);
    expect(second).toEqual(first);
    expect(await fixture.clerk.get('/orders')).toHaveLength(1);
  });

  test("the number's date is that of occurredAt in the project's time zone", async () => {
    const { clerk } = await fixture.server.createCommunity({
      timeZone: 'Asia/Shanghai',
    });
    const numbers = [];
    for (const time of ['16:00', '15:59', '16:01']) {
      numbers.push(
        (await postOrder(clerk, { occurredAt: getInstant(time) })).number,
      );
    }
    expect(numbers).toEqual([
      'RG203003110001',
      'RG203003100001',
      'RG203003110002',
    ]);
  });

  test('occurredAt is clamped between joining and receipt', async () => {
    const { clerk } = fixture;
    const { joinedAt } = await clerk.get(`/members/${clerk.id}`);
    expect(
      await postOrder(clerk, { occurredAt: '2031-01-01T00:00:00Z' }),
    ).toMatchObject({ createdAt: NOW });
    expect(
      await postOrder(clerk, { occurredAt: '2001-01-01T00:00:00+08:00' }),
    ).toMatchObject({
      createdAt: joinedAt,
      events: [{ at: joinedAt, receivedAt: NOW }],
    });
  });

  test('a state change is no earlier than the previous one, and a note keeps its time', async () => {
    const { technician } = fixture;
    let order = await createOrderInStatus(fixture, 'Assigned', {
      occurredAt: getInstant('08:00'),
    });
    for (const [kind, time] of [
      ['accept', '10:00'],
      ['note', '12:00'],
      ['start', '09:00'],
      ['note', '09:30'],
    ]) {
      order = await postEvent(technician, order, kind, {
        text: 'Text',
        occurredAt: getInstant(time),
      });
    }
    expect(
      order.events.map(({ kind, at }) => `${kind} ${at.slice(11, 16)}`),
    ).toEqual([
      'create 08:00',
      'assign 08:00',
      'note 09:30',
      'accept 10:00',
      'start 10:00',
      'note 12:00',
    ]);
  });

  test('rejected work of a removed member becomes New', async () => {
    const { manager, technician } = fixture;
    const order = await createOrderInStatus(fixture, 'Completed');
    await manager.patch(`/members/${technician.id}`, {
      version: 1,
      status: 'removed',
    });
    expect(
      await postEvent(manager, order, 'reject', { text: 'Still wet' }),
    ).toMatchObject({ status: 'New', assigneeId: null, rejectionCount: 1 });
  });

  for (const hasSuccessor of [true, false]) {
    test(`a removed member's open orders ${hasSuccessor ? 'go to reassignToId' : 'become New'}`, async () => {
      const { manager, technician, secondTechnician } = fixture;
      const open = await createOrderInStatus(fixture, 'InProgress');
      const completed = await createOrderInStatus(fixture, 'Completed');
      const reassignToId = hasSuccessor ? secondTechnician.id : null;
      await manager.patch(`/members/${technician.id}`, {
        version: 1,
        status: 'removed',
        reassignToId,
      });
      const released = await manager.get(`/orders/${open.id}`);
      expect(released).toMatchObject({
        status: hasSuccessor ? 'Assigned' : 'New',
        assigneeId: reassignToId,
        dueAt: open.dueAt,
      });
      expect(await secondTechnician.get('/reminders')).toHaveLength(
        hasSuccessor ? 1 : 0,
      );
      expect(await manager.get(`/orders/${completed.id}`)).toEqual(completed);
      const response = await requestEvent(manager, released, 'assign', {
        assigneeId: technician.id,
      });
      expect(summarizeRejection(response)).toEqual([
        422,
        'member_not_active',
        'assigneeId',
      ]);
    });
  }
});
