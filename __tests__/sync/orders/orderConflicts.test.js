import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { createDevice } from '@estatecrew/domain/checks/deviceCommands.js';
import { editOrder } from '@estatecrew/domain/orders/commands.js';
import { addCheckIn } from '@estatecrew/domain/patrol/checkIns.js';
import { commands } from '@estatecrew/domain/registry.js';
import { expect } from 'expect';
import { PUMP } from '../../support/modules/checks.js';
import {
  createOrderInStatus,
  postEvent,
} from '../../support/modules/orders.js';
import { createTestRun } from '../../support/modules/patrols.js';
import {
  buildErrorResponse,
  buildPortalResponse,
} from '../../support/networkFaults.js';
import {
  LEAK,
  listGroups,
  queueEvent,
  queueOrder,
  queueRepair,
  resolveFirstGroup,
  setUpOfflineSuite,
  synchronizeWith,
} from '../../support/offline.js';

describe('conflicts and rejections of queued order work', () => {
  const suite = setUpOfflineSuite();
  const getOrder = ({ id }) => suite.manager.get(`/orders/${id}`);
  const patchOrder = async (order, fields) =>
    suite.clerk.patch(`/orders/${order.id}`, {
      version: (await getOrder(order)).version,
      ...fields,
    });
  const canReapplyFirst = phone =>
    phone.getState().workspace.canReapply(listGroups(phone)[0].causes[0]);

  it('sends a new order and its note without the link to a rejected device', async () => {
    const phone = await suite.openPhone(suite.manager);
    const device = await phone.dispatch(createDevice, { payload: PUMP });
    await suite.manager.post('/devices', PUMP);
    const order = await queueOrder(phone, { deviceId: device.id });
    await queueEvent(phone, order, 'note', { text: 'Called again' });
    await phone.restart();
    await phone.synchronize();
    expect(await getOrder(order)).toMatchObject({
      deviceId: null,
      unlinked: [{ field: 'deviceId', label: `${PUMP.code} · ${PUMP.name}` }],
      events: [{ kind: 'create' }, { text: 'Called again' }],
    });
    expect(listGroups(phone)).toMatchObject([
      { items: [{ op: 'createDevice' }] },
    ]);
  });

  it('sends a new order whose source is absent from the server', async () => {
    const phone = await suite.openPhone(suite.guard);
    const order = await queueOrder(phone, { sourceRunId: randomUUID() });
    await phone.synchronize();
    expect((await getOrder(order)).sourceRunId).toBeNull();
    expect(phone.getState().queueItems).toEqual([]);
  });

  it('sends a new order past a check-in whose photo is being retried', async () => {
    const { run } = await createTestRun(suite);
    const phone = await suite.openPhone(suite.guard);
    const [{ id: checkpointId, lat, lng }] = run.checkpoints;
    const photoKey = await phone.takePhoto();
    await phone.dispatch(commands.startPatrolRun, { recordId: run.id });
    await phone.dispatch(addCheckIn, {
      recordId: run.id,
      payload: { checkpointId, lat, lng, accuracyM: 5, photoKey },
    });
    const order = await queueOrder(phone, { sourceRunId: run.id });
    await synchronizeWith(phone, /media/, () =>
      buildErrorResponse(503, 'media_unavailable'),
    );
    expect((await getOrder(order)).sourceRunId).toBe(run.id);
    expect(phone.getState().queueItems).toMatchObject([
      { op: 'addCheckIn', status: 'pending' },
    ]);
  });

  it("treats a proxy's HTML 413 as a rejection", async () => {
    const phone = await suite.openPhone(suite.clerk);
    await queueOrder(phone, { photoKeys: [await phone.takePhoto()] });
    await synchronizeWith(phone, /media/, () => buildPortalResponse(413));
    expect(phone.getState()).toMatchObject({
      isOnline: true,
      queueItems: [{ status: 'refused', error: { code: 'too_large' } }],
    });
    expect(phone.photos.size).toBe(1);
  });

  it('rejects a stale version at once, until the newer one is reviewed', async () => {
    const order = await suite.clerk.post('/orders', LEAK);
    const { version } = await patchOrder(order, { locationText: 'Roof' });
    const phone = await suite.openPhone(suite.manager);
    const options = {
      recordId: order.id,
      seenFields: order,
      payload: { title: 'Flood' },
    };
    await expect(phone.dispatch(editOrder, options)).rejects.toMatchObject({
      code: 'version_conflict',
      conflict: { version },
    });
    expect(phone.getState().queueItems).toEqual([]);
    await phone.dispatch(editOrder, { ...options, reviewedVersion: version });
    await phone.synchronize();
    expect(await getOrder(order)).toMatchObject({
      title: 'Flood',
      locationText: 'Roof',
    });
  });

  for (const isSent of [true, false]) {
    it(`skips an accept that was repeated and is ${isSent ? 'sent' : 'unsent'}`, async () => {
      const order = await createOrderInStatus(suite, 'Assigned');
      const phone = await suite.openPhone(suite.technician);
      const photoKey = await queueRepair(phone, order);
      await patchOrder(order, { title: 'Flood' });
      await phone.synchronize();
      await queueEvent(phone, order, 'accept');
      await (isSent && phone.synchronize());
      expect(canReapplyFirst(phone)).toBe(true);
      await resolveFirstGroup(phone, 'resend');
      const { events } = await getOrder(order);
      expect(
        events.filter(({ actorId }) => actorId === suite.technician.id),
      ).toMatchObject([
        { kind: 'accept' },
        { kind: 'start' },
        { kind: 'complete', text: 'Fixed', photoKeys: [photoKey] },
      ]);
      expect(phone.getState().queueItems).toEqual([]);
    });
  }

  it('skips a satisfied step in the middle of a chain', async () => {
    const { manager, clerk } = suite;
    const order = await clerk.post('/orders', LEAK);
    const phone = await suite.openPhone(clerk);
    await phone.dispatch(editOrder, {
      recordId: order.id,
      payload: { title: 'Flood' },
    });
    await queueEvent(phone, order, 'assign', { assigneeId: clerk.id });
    await queueRepair(phone, order);
    await postEvent(
      clerk,
      await postEvent(manager, order, 'assign', { assigneeId: clerk.id }),
      'accept',
    );
    await phone.synchronize();
    await resolveFirstGroup(phone, 'resend');
    expect(await getOrder(order)).toMatchObject({
      title: 'Flood',
      status: 'Completed',
    });
  });

  it('changes nothing by reapplying an assignment to whoever has started the order', async () => {
    const { manager, clerk, technician } = suite;
    const assignment = { assigneeId: technician.id };
    let order = await clerk.post('/orders', LEAK);
    const phone = await suite.openPhone(manager);
    await queueEvent(phone, order, 'assign', assignment);
    order = await postEvent(clerk, order, 'assign', assignment);
    order = await postEvent(technician, order, 'accept');
    order = await postEvent(technician, order, 'start');
    await phone.synchronize();
    await resolveFirstGroup(phone, 'resend');
    expect(await getOrder(order)).toMatchObject({
      status: 'InProgress',
      version: order.version,
    });
    expect(phone.getState().queueItems).toEqual([]);
  });

  it("posts the edit of a cancelled order as notes, without the resident's details", async () => {
    const order = await suite.clerk.post('/orders', LEAK);
    const phone = await suite.openPhone(suite.clerk);
    const description = '水'.repeat(1000);
    await phone.dispatch(editOrder, {
      recordId: order.id,
      payload: { title: 'Flood', description, residentName: 'Mrs Chen' },
    });
    await postEvent(suite.manager, order, 'cancel', { text: 'Duplicate' });
    await phone.synchronize();
    expect(canReapplyFirst(phone)).toBe(false);
    await resolveFirstGroup(phone, 'postAsNote');
    const text = (await getOrder(order)).events
      .filter(({ kind }) => kind === 'note')
      .map(event => event.text)
      .join('');
    expect(text.split('\n').sort()).toEqual(['Flood', '•••', description]);
    expect(phone.getState().queueItems).toEqual([]);
  });

  it('keeps a caller under Not sent when the rest of the chain is posted as a note', async () => {
    const { clerk, technician, secondTechnician } = suite;
    const order = await clerk.post('/orders', LEAK);
    const phone = await suite.openPhone(technician);
    await queueEvent(phone, order, 'assign', { assigneeId: technician.id });
    await queueEvent(phone, order, 'add-caller', { residentName: 'Mr Wu' });
    await queueRepair(phone, order);
    await postEvent(clerk, order, 'assign', {
      assigneeId: secondTechnician.id,
    });
    await phone.synchronize();
    await resolveFirstGroup(phone, 'postAsNote');
    expect((await getOrder(order)).events.at(-1).text).toBe('Fixed');
    expect(listGroups(phone)).toMatchObject([
      { status: 'conflict', items: [{ payload: { residentName: 'Mr Wu' } }] },
    ]);
  });

  it('keeps the text of an assignment to the current assignee as a note', async () => {
    const { clerk, technician } = suite;
    const fields = { assigneeId: technician.id, text: 'Take a ladder' };
    const order = await clerk.post('/orders', { ...LEAK, ...fields });
    const { version, events } = await postEvent(clerk, order, 'assign', fields);
    expect(version).toBe(order.version);
    expect(events.at(-1)).toMatchObject({ kind: 'note', text: fields.text });
  });

  it('posts finished work as a note on an order that has become a complaint', async () => {
    const { manager, clerk, technician } = suite;
    const order = await clerk.post('/orders', { ...LEAK, priority: 'low' });
    const phone = await suite.openPhone(technician);
    await queueEvent(phone, order, 'assign', { assigneeId: technician.id });
    const photoKey = await queueRepair(phone, order);
    await patchOrder(order, { type: 'complaint' });
    await phone.synchronize();
    expect(canReapplyFirst(phone)).toBe(false);
    await resolveFirstGroup(phone, 'postAsNote');
    expect((await getOrder(order)).events).toContainEqual(
      expect.objectContaining({ text: 'Fixed', photoKeys: [photoKey] }),
    );
    expect(await manager.get('/reminders')).toHaveLength(1);
    expect(phone.getState().queueItems).toEqual([]);
    expect(phone.listRecords('orders')).toEqual([]);
  });
});
