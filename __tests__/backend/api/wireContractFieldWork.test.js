import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { expect } from 'expect';
import {
  createNulls,
  expectFields,
  getStatus,
  setUpOutsideClients,
} from '../../support/outsideClient.js';

const GATE = { name: 'Gate', lat: 31.2, lng: 121.5, radiusM: 30 };
const DEGREES_PER_METER = 1 / 111_195;

describe('the wire contract of checks, patrols and fees', () => {
  const clients = setUpOutsideClients();

  it('creates the maintenance task of a due device, and takes its answers', async () => {
    const { manager, repair } = clients;
    const device = await manager.post('/devices', {
      code: 'P-1',
      name: 'Pump',
      category: 'Water',
      locationText: 'Basement',
      maintIntervalDays: 30,
      lastMaintAt: '2020-01-01T08:00:00+08:00',
      status: 'normal',
    });
    expect(device.lastMaintAt).toBe('2020-01-01T00:00:00.000Z');
    expect(
      await manager.patch(`/devices/${device.id}`, {
        ...device,
        name: 'Main pump',
      }),
    ).toMatchObject({ name: 'Main pump', version: 2 });
    const bareDevice = {
      name: 'Lift',
      ...createNulls(
        'id category locationText maintIntervalDays lastMaintAt status',
      ),
    };
    expect(
      await getStatus(manager, 'POST', '/devices', {
        ...bareDevice,
        code: 'p-1',
      }),
    ).toBe(422);
    expect(
      (await manager.post('/devices', { ...bareDevice, code: 'L-1' })).status,
    ).toBe('normal');

    const tasks = await repair.get(
      `/check-tasks?deviceId=${device.id}&status=overdue`,
    );
    expect(tasks).toMatchObject([
      { kind: 'maintenance', assigneeId: null, dueDate: '2020-01-31' },
    ]);
    const [{ id, version, items }] = tasks;
    const answers = items.map(({ id: itemId, answer, min, max }) => ({
      itemId,
      value: answer === 'number' ? String(min ?? max ?? 0) : 'pass',
      ...createNulls('note photoKeys'),
    }));
    const task = await repair.post(`/check-tasks/${id}/complete`, {
      version,
      answers,
    });
    expectFields(
      task,
      'id projectId templateId deviceId areaId assigneeId dueDate status answers photoKeys doneAt kind items',
    );
    expect(await repair.get('/devices')).toContainEqual(
      expect.objectContaining({ id: device.id, lastMaintAt: task.doneAt }),
    );
  });

  it('grades a quality check itself, and raises its rectify order', async () => {
    const { manager, quality } = clients;
    const itemId = randomUUID();
    const template = await manager.post('/templates', {
      kind: 'quality',
      name: 'Pool',
      items: [
        { id: itemId, label: 'Chlorine', answer: 'number', min: 0.3, max: 0.5 },
        { label: 'Clean', answer: 'passfail', ...createNulls('id min max') },
      ],
    });
    const task = await manager.post('/check-tasks', {
      templateId: template.id,
      dueDate: '2099-01-01',
      status: 'done',
      ...createNulls('assigneeId deviceId areaId'),
    });
    expect(task).toMatchObject({
      status: 'open',
      kind: 'quality',
      items: template.items,
    });
    await manager.patch(`/templates/${template.id}`, {
      version: template.version,
      items: [template.items[1]],
    });

    const path = `/check-tasks/${task.id}/complete`;
    const buildBody = note => ({
      version: task.version,
      answers: [
        { itemId, value: '0,9', pass: true, note },
        { itemId: task.items[1].id, value: 'pass' },
      ],
    });
    expect(await getStatus(quality, 'POST', path, buildBody())).toBe(422);
    expect(await quality.post(path, buildBody('Too high'))).toMatchObject({
      status: 'done',
      answers: [{ itemId, value: '0.9', pass: false }, { pass: true }],
    });
    expect(await getStatus(manager, 'POST', path, buildBody('Too high'))).toBe(
      201,
    );
    expect(await quality.get('/orders?type=quality-rectify')).toMatchObject([
      { sourceTaskId: task.id, sourceItemId: itemId },
    ]);
  });

  it('schedules a route, and computes the figures of a run itself', async () => {
    const { manager, security } = clients;
    const draft = await manager.post('/routes', {
      name: 'Round',
      checkpoints: [GATE, { ...GATE, id: null, lat: 31.3 }],
      ...createNulls('id times guardIds'),
    });
    const route = await manager.patch(`/routes/${draft.id}`, {
      ...draft,
      times: ['8:00'],
      guardIds: [security.id],
    });
    expect(route).toMatchObject({
      times: ['08:00'],
      checkpoints: draft.checkpoints,
    });
    const [scheduled] = await security.get(`/patrol-runs?routeId=${route.id}`);
    expect(scheduled).toMatchObject({
      status: 'scheduled',
      guardId: null,
      scheduledAt: expect.stringContaining('T08:00:00'),
    });

    const path = `/patrol-runs/${(await security.post('/patrol-runs', { routeId: route.id })).id}`;
    const { startedAt, checkpoints, ...started } = await security.post(
      `${path}/start`,
    );
    expect(started).toMatchObject({ status: 'active', guardId: security.id });
    const buildFix = distanceM => ({
      lat: GATE.lat + distanceM * DEGREES_PER_METER,
      lng: GATE.lng,
      accuracyM: 5,
    });
    const checkIn = {
      checkpointId: checkpoints[0].id,
      ...createNulls('qrToken photoKey issueOrderId'),
    };
    expect(
      await getStatus(security, 'POST', `${path}/check-ins`, {
        ...checkIn,
        ...buildFix(200),
      }),
    ).toBe(422);
    await security.post(`${path}/check-ins`, { ...checkIn, ...buildFix(10) });
    const point = { at: startedAt, stepsCum: null, ...buildFix(0) };
    await security.post(`${path}/track-points`, {
      points: Array(500).fill(point),
    });
    expect(
      await getStatus(security, 'POST', `${path}/track-points`, {
        points: Array(501).fill(point),
      }),
    ).toBe(422);
    expect(
      await security.post(`${path}/finish`, {
        steps: null,
        distanceM: 5000,
        coveragePct: 100,
        flagged: true,
      }),
    ).toMatchObject({
      status: 'done',
      steps: null,
      distanceM: 0,
      coveragePct: 50,
      flagged: false,
    });
    expect((await security.post(`${path}/steps`, { steps: 0 })).steps).toBe(0);
    const { checkIns } = await manager.get(path);
    expect(checkIns).toHaveLength(1);
    expectFields(
      checkIns[0],
      'id runId checkpointId at lat lng accuracyM photoKey issueOrderId',
    );
  });

  it('takes payments up to the balance, and makes an exception of queued cash beyond it', async () => {
    const { manager, service } = clients;
    const unit = await manager.post('/units', {
      building: '3',
      room: '1204',
      ...createNulls('id ownerName ownerPhone'),
    });
    const bill = await manager.post('/bills', {
      unitId: unit.id,
      period: '2027-1',
      item: 'Fee',
      amountCents: 5e9,
      collectorId: null,
      paidCents: 5e9,
      status: 'paid',
    });
    expect(bill).toMatchObject({
      period: '2027-01',
      amountCents: 5e9,
      paidCents: 0,
      status: 'unpaid',
    });
    const path = `/bills/${bill.id}/payments`;
    const buildPayment = amountCents => ({
      amountCents,
      method: 'cash',
      receiptNo: 'R9',
      collectorId: manager.id,
      ...createNulls('id reference temporaryReceiptNo'),
    });
    const payment = await service.post(path, buildPayment(2e9));
    expectFields(
      payment,
      'id billId amountCents method reference receiptNo collectorId at',
    );
    expect(payment).toMatchObject({
      receiptNo: 'R000001',
      collectorId: service.id,
    });
    expect((await service.get(`/bills/${bill.id}`)).status).toBe('partial');
    for (const amountCents of [0, -1, 0.5, 3e9 + 1]) {
      expect(
        await getStatus(service, 'POST', path, buildPayment(amountCents)),
      ).toBe(422);
    }
    await service.post(path, { amountCents: 3e9, method: 'bank-transfer' });

    const queued = { ...buildPayment(100), temporaryReceiptNo: 'T-1' };
    expect(await getStatus(service, 'POST', path, queued)).toBe(202);
    await service.post(path, queued);
    expect(await manager.get('/payment-exceptions')).toMatchObject([
      {
        billId: bill.id,
        amountCents: 100,
        temporaryReceiptNo: 'T-1',
        collectorId: service.id,
      },
    ]);
    expect(await service.get(`/bills/${bill.id}`)).toMatchObject({
      status: 'paid',
      paidCents: 5e9,
      version: bill.version,
      payments: [payment, { receiptNo: 'R000002' }],
    });
    expect(String(await manager.get('/exports/payments?format=csv'))).toContain(
      'R000002',
    );
  });
});
