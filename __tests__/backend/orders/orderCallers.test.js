import { test } from 'node:test';
import { HOUR_MS } from '@estatecrew/domain/core/time.js';
import { addScore, findCaller } from '@estatecrew/domain/orders/callers.js';
import { expect } from 'expect';
import { describeContract } from '../../support/contractSuite.js';
import {
  completeOrder,
  createOrderInStatus,
  listReminderKinds,
  patchOrder,
  postEvent,
  postOrder,
  ORDER_FIELDS,
  requestEvent,
} from '../../support/modules/orders.js';
import { summarizeRejection } from '../../support/responses.js';

const ADAMS = { residentName: 'Mrs Adams', residentPhone: '202 555 0101' };
const BAKER = { residentName: 'Mr Baker', residentPhone: '202 555 0102' };

const requestMerge = (client, { id, version }, target) =>
  client.request('POST', `/orders/${id}/merge`, {
    version,
    targetOrderId: target.id,
  });

const searchTitles = async (client, search) =>
  (await client.get(`/orders?search=${encodeURIComponent(search)}`))
    .map(({ title }) => title)
    .sort();

describeContract('callers', { now: '2030-03-04T10:00:00.000Z' }, fixture => {
  test('each caller is listed once, and is called back by someone other than the assignee', async () => {
    const { server, project, manager, clerk, technician } = fixture;
    let order = await createOrderInStatus(fixture, 'InProgress', ADAMS);
    for (const caller of [
      BAKER,
      { ...ADAMS, residentPhone: '(202) 555-0101' },
    ]) {
      order = await postEvent(clerk, order, 'add-caller', caller);
    }
    expect(order).toMatchObject({
      version: 4,
      callBackStatus: null,
      callers: [{ id: order.id, ...ADAMS }, BAKER],
    });
    expect(findCaller(order, order.events.at(-1).callerId).id).toBe(order.id);
    expect(
      (await requestEvent(clerk, order, 'rate', { score: 5 })).status,
    ).toBe(422);

    order = await completeOrder(technician, order);
    await manager.patch(`/members/${technician.id}`, {
      version: 1,
      roles: ['repair', 'service'],
    });
    expect(
      (await requestEvent(technician, order, 'rate', { score: 5 })).status,
    ).toBe(403);
    const statuses = [order.callBackStatus];
    for (const score of [null, 5, 2]) {
      order = await postEvent(clerk, order, 'rate', { score });
      statuses.push(order.callBackStatus);
    }
    expect(statuses).toEqual(['due', 'due', 'unreached', 'done']);
    expect(
      await postEvent(clerk, order, 'rate', { score: null }),
    ).toMatchObject({
      scoreCount: 2,
      scoreTotal: 7,
      callers: [{ score: 2 }, { score: 5 }],
    });
    expect(await listReminderKinds(manager)).toEqual(['complete', 'low-score']);

    await server.services.transactions.runOperation(
      { projectId: project.id },
      function* scoreAsSystem(context) {
        const stored = yield* context.records.get('orders', order.id);
        yield* addScore(context, stored, { callerId: order.id, score: 4 });
      },
    );
    expect((await manager.get(`/orders/${order.id}`)).scoreTotal).toBe(9);
    order = await postEvent(manager, order, 'reject', { text: 'Still wet' });
    expect(await completeOrder(technician, order)).toMatchObject({
      callBackStatus: 'due',
      scoreCount: 0,
    });
  });

  test('callers, comments and signatures reach the creator and the assignee, and costs only the assignee', async () => {
    const { manager, clerk, technician, secondTechnician, guard } = fixture;
    const unit = await manager.post('/units', { building: '3', room: '1204' });
    let order = await createOrderInStatus(
      { ...fixture, clerk: guard },
      'InProgress',
      { unitId: unit.id },
    );
    await postEvent(clerk, order, 'add-caller', {
      ...BAKER,
      text: 'Baker is ill',
    });
    order = await completeOrder(technician, order, {
      costLines: [{ label: 'Valve', amountCents: 987_654 }],
      isChargeable: true,
      signature: 'M1 1L77 77',
    });
    await postEvent(clerk, order, 'rate', { score: 1, text: 'Rude' });
    const residentSecrets = ['Baker', '555 0102', 'L77 77', 'Rude'];
    const secrets = [...residentSecrets, 'Valve', '987654'];
    for (const [client, expected] of [
      [clerk, secrets],
      [technician, secrets],
      [guard, residentSecrets],
      [secondTechnician, []],
    ]) {
      for (const path of [
        '/sync',
        '/orders?include=events',
        `/orders/${order.id}`,
      ]) {
        const text = JSON.stringify(await client.get(path));
        expect(secrets.filter(secret => text.includes(secret))).toEqual(
          expected,
        );
      }
      for (const search of ['baker', '2025550102', 'leak baker']) {
        expect(await searchTitles(client, search)).toHaveLength(
          Math.sign(expected.length),
        );
      }
    }
  });

  test('a merge cancels the duplicate, and its target gains its callers, photos, priority and deadline', async () => {
    const { server, manager, clerk, technician } = fixture;
    const target = await createOrderInStatus(fixture, 'InProgress', ADAMS);
    server.clock.advance(5 * HOUR_MS);
    const photoKeys = [await clerk.uploadPhoto()];
    const duplicate = await postOrder(clerk, {
      ...BAKER,
      priority: 'urgent',
      photoKeys,
    });
    expect(
      (await requestMerge(clerk, duplicate, target)).body.data,
    ).toMatchObject({
      status: 'Cancelled',
      mergedIntoId: target.id,
      version: 2,
    });
    await postEvent(clerk, duplicate, 'add-caller', {
      residentName: 'Ms Cole',
    });
    expect(await technician.get(`/orders/${target.id}`)).toMatchObject({
      version: target.version,
      priority: 'urgent',
      dueAt: duplicate.dueAt,
      photoKeys,
      callers: [
        ADAMS,
        { id: duplicate.id, ...BAKER },
        { residentName: 'Ms Cole' },
      ],
    });
    expect(
      (await technician.request('GET', `/media/${photoKeys[0]}`)).status,
    ).toBe(200);
    expect(await listReminderKinds(technician)).toEqual(['assign', 'escalate']);
    expect((await manager.get('/audit-log'))[0].action).toBe('orderMerged');
  });

  test('a merge is rejected for started work, a closed target, or a complaint that would gain readers', async () => {
    const { clerk, guard } = fixture;
    const open = await postOrder(clerk);
    const complaint = await postOrder(clerk, { type: 'complaint' });
    for (const [duplicate, target, code] of [
      [
        await createOrderInStatus(fixture, 'Accepted'),
        open,
        'invalid_transition',
      ],
      [
        open,
        await createOrderInStatus(fixture, 'Completed'),
        'merge_target_closed',
      ],
      [open, open, 'merge_target_closed'],
      [complaint, open, 'merge_exposes_complaint'],
      [
        complaint,
        await postOrder(guard, { type: 'complaint' }),
        'merge_exposes_complaint',
      ],
      [{ ...open, version: 7 }, complaint, 'version_conflict'],
    ]) {
      expect(
        (await requestMerge(clerk, duplicate, target)).body.error.code,
      ).toBe(code);
    }
    const other = await postOrder(clerk, { type: 'complaint' });
    expect((await requestMerge(clerk, complaint, other)).status).toBe(200);
  });

  test('a repeat counts on its closed original until it is cancelled', async () => {
    const { clerk, guard } = fixture;
    const { id } = await createOrderInStatus(fixture, 'Verified');
    const repeat = await postOrder(clerk, { repeatOfId: id });
    expect(await postOrder(guard, { repeatOfId: id })).toMatchObject({
      repeatOfId: null,
    });
    expect(await clerk.get(`/orders/${id}`)).toMatchObject({ repeatCount: 1 });
    const response = await clerk.request('POST', '/orders', {
      ...ORDER_FIELDS,
      repeatOfId: repeat.id,
    });
    expect(summarizeRejection(response)).toEqual([
      422,
      'repeat_of_open_order',
      'repeatOfId',
    ]);
    await postEvent(clerk, repeat, 'cancel', { text: 'A mistake' });
    expect(await clerk.get(`/orders/${id}`)).toMatchObject({ repeatCount: 0 });
  });

  test("a guard learns of a device's open fault, but not of a complaint", async () => {
    const { manager, clerk, technician, guard } = fixture;
    const { id: deviceId } = await manager.post('/devices', {
      code: 'L2',
      name: 'Lift',
    });
    const getFaultTime = async () =>
      (await guard.get(`/devices/${deviceId}`)).faultReportedAt;
    await postOrder(clerk, { type: 'complaint', deviceId });
    expect(await getFaultTime()).toBeNull();
    const order = await createOrderInStatus(fixture, 'InProgress', {
      deviceId,
    });
    expect(await getFaultTime()).toBe(order.createdAt);
    await completeOrder(technician, order);
    expect(await getFaultTime()).toBeNull();
  });

  test("an order takes its unit's area, and search matches its unit word by word", async () => {
    const { manager, clerk } = fixture;
    const area = await manager.post('/areas', { name: 'tower 3' });
    const unit = await manager.post('/units', {
      building: 'Tower 3',
      room: '1204',
    });
    const order = await postOrder(clerk, {
      title: 'Ceiling leak',
      unitId: unit.id,
    });
    expect(order.areaId).toBe(area.id);
    await postOrder(clerk, { title: '厨房漏水', locationText: '3栋1204室' });
    await postOrder(clerk, {
      title: 'Door',
      locationText: 'Tower 13, room 1204',
      residentPhone: '5531204',
    });
    for (const [search, titles] of Object.entries({
      '3-1204': ['Ceiling leak', '厨房漏水'],
      '3 1204': ['Ceiling leak', '厨房漏水'],
      'Tower 3 1204': ['Ceiling leak'],
      'leak 1204': ['Ceiling leak'],
      '1204漏水': ['厨房漏水'],
      1204: ['Ceiling leak', 'Door', '厨房漏水'],
    })) {
      expect([search, await searchTitles(clerk, search)]).toEqual([
        search,
        titles,
      ]);
    }
    await manager.patch(`/units/${unit.id}`, {
      version: unit.version,
      room: '1205',
    });
    await patchOrder(clerk, order, { title: 'Flood', ...ADAMS });
    expect(await searchTitles(clerk, 'adams flood 3-1205')).toEqual(['Flood']);
  });
});
