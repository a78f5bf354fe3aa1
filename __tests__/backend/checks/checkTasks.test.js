import { randomUUID } from 'node:crypto';
import { it } from 'node:test';
import { expect } from 'expect';
import {
  createTask,
  createTemplate,
  editRecord,
  PUMP,
  requestCompletion,
} from '../../support/modules/checks.js';
import { describeContract } from '../../support/contractSuite.js';
import { summarizeFieldErrors } from '../../support/responses.js';

const REPAIR = {
  type: 'equipment-repair',
  title: 'Low pressure',
  priority: 'normal',
};
const listIds = (records = []) => records.map(({ id }) => id).sort();

describeContract('check tasks', { now: '2027-03-10T08:00:00Z' }, fixture => {
  it('starts a project with a template of each kind, in Chinese in China', async () => {
    const { manager } = await fixture.server.createCommunity({ country: 'CN' });
    const templates = await manager.get('/templates');
    expect(new Set(templates.map(({ kind }) => kind))).toEqual(
      new Set(['equipment-inspection', 'maintenance', 'quality']),
    );
    expect(templates.map(({ name }) => name)).toContain('电梯巡检');
  });

  it('rejects min above max at the field', async () => {
    const { manager } = fixture;
    const items = [0, 1].map(min => ({
      label: 'Level',
      answer: 'number',
      min,
      max: 0,
    }));
    const response = await manager.request('POST', '/templates', {
      kind: 'quality',
      name: 'Pool',
      items,
    });
    expect(summarizeFieldErrors(response)).toEqual([
      422,
      { 'items[1].min': 'min_above_max' },
    ]);
  });

  it('changes no existing task when its template is edited', async () => {
    const { manager, technician } = fixture;
    const template = await createTemplate(manager);
    const body = { templateId: template.id, dueDate: '2027-03-10' };
    const task = await manager.post('/check-tasks', body);
    await editRecord(manager, '/templates', template, {
      name: 'New name',
      items: [{ label: 'Noise', answer: 'text' }],
    });
    expect(await technician.get(`/check-tasks/${task.id}`)).toEqual(task);
    expect(await manager.post('/check-tasks', body)).toMatchObject({
      name: 'New name',
      items: [{ label: 'Noise' }],
    });
  });

  it('tells the managers of a failed inspection item that has no order', async () => {
    const { manager, technician } = fixture;
    const failures = [
      { value: 'fail', note: 'Drips' },
      { value: '0.1', note: 'Low' },
    ];
    const task = await createTask(manager);
    await technician.post('/orders', {
      ...REPAIR,
      sourceTaskId: task.id,
      sourceItemId: task.items[1].id,
    });
    await requestCompletion(technician, task, failures);
    await requestCompletion(technician, await createTask(manager));
    expect(
      (await manager.get('/reminders')).filter(
        ({ kind }) => kind === 'check-failed',
      ),
    ).toMatchObject([{ recordId: task.id, text: 'No leaks' }]);
  });

  it('derives pass from the value, whatever the client claims', async () => {
    const { manager, technician } = fixture;
    const { body } = await requestCompletion(
      technician,
      await createTask(manager),
      {
        0: { pass: false },
        1: { value: '0,21', pass: true, note: 'Low' },
      },
    );
    expect(body.data).toMatchObject({
      status: 'done',
      doneById: technician.id,
      passCount: 1,
      failCount: 1,
      answers: [
        { value: 'pass', pass: true },
        { value: '0.21', pass: false },
      ],
    });
    expect(await manager.get('/orders')).toEqual([]);
  });

  it('rejects each bad answer at its item, and leaves the task open', async () => {
    const { manager, technician } = fixture;
    const task = await createTask(manager);
    const [first, second] = task.items.map(({ id }) => `answers.${id}`);
    const cases = [
      [
        { 0: { value: ' ' }, 1: { value: 'high' } },
        {
          [`${first}.value`]: 'answer_required',
          [`${second}.value`]: 'not_a_number',
        },
      ],
      [
        { 0: { value: 'yes' }, 1: { value: 0 } },
        {
          [`${first}.value`]: 'invalid',
          [`${second}.note`]: 'evidence_required',
        },
      ],
      [
        { 1: { itemId: randomUUID() } },
        {
          'answers[1].itemId': 'invalid',
          [`${second}.value`]: 'answer_required',
        },
      ],
    ];
    for (const [overrides, fields] of cases) {
      expect(
        summarizeFieldErrors(
          await requestCompletion(technician, task, overrides),
        ),
      ).toEqual([422, fields]);
    }
    expect((await requestCompletion(technician, task)).status).toBe(200);
    expect((await requestCompletion(technician, task)).body.error.code).toBe(
      'task_closed',
    );
  });

  it('gives each failed quality item exactly one rectify order, whose holder can read the item', async () => {
    const { manager, inspector, guard } = fixture;
    const task = await createTask(manager, { kind: 'quality' });
    const linkedOrder = {
      ...REPAIR,
      type: 'quality-rectify',
      sourceTaskId: task.id,
      sourceItemId: task.items[0].id,
      assigneeId: guard.id,
    };
    const order = await inspector.post('/orders', linkedOrder);
    const photoKeys = [await inspector.uploadPhoto()];
    await requestCompletion(inspector, task, {
      0: { value: 'fail', photoKeys },
      1: { value: '-1', note: 'Gauge is stuck' },
    });

    for (const { id: sourceItemId } of task.items) {
      const response = await inspector.request('POST', '/orders', {
        ...linkedOrder,
        sourceItemId,
      });
      expect(summarizeFieldErrors(response)).toEqual([
        422,
        { sourceItemId: 'item_has_order' },
      ]);
    }
    const orders = await manager.get(`/orders?sourceTaskId=${task.id}`);
    expect(orders.filter(({ id }) => id !== order.id)).toMatchObject([
      {
        type: 'quality-rectify',
        sourceItemId: task.items[1].id,
        title: 'Pressure: -1 MPa',
        description: 'Pressure: -1 MPa (0.3 ~ 0.6)\nGauge is stuck',
      },
    ]);
    expect((await guard.get(`/orders/${order.id}`)).source).toMatchObject({
      item: { label: 'No leaks' },
      answer: { pass: false, photoKeys },
    });
    expect((await guard.request('GET', `/media/${photoKeys[0]}`)).status).toBe(
      200,
    );
    expect((await guard.request('GET', `/check-tasks/${task.id}`)).status).toBe(
      404,
    );

    await guard.post(`/orders/${order.id}/events`, {
      kind: 'accept',
      version: order.version,
    });
    expect(
      (await inspector.get(`/check-tasks/${task.id}`)).itemOrders,
    ).toContainEqual({
      itemId: task.items[0].id,
      orderId: order.id,
      number: order.number,
      status: 'Accepted',
    });
  });

  it("rejects an order that refers to another project's or a hidden record", async () => {
    const { manager, guard } = fixture;
    const { manager: outsider } = await fixture.server.createCommunity();
    const device = await manager.post('/devices', PUMP);
    const task = await createTask(manager);
    const source = { sourceTaskId: task.id, sourceItemId: task.items[0].id };
    const cases = [
      [outsider, { deviceId: device.id }, 'deviceId'],
      [outsider, source, 'sourceTaskId'],
      [guard, source, 'sourceTaskId'],
      [manager, { ...source, sourceTaskId: null }, 'sourceTaskId'],
      [manager, { ...source, sourceItemId: randomUUID() }, 'sourceItemId'],
    ];
    for (const [client, fields, path] of cases) {
      const response = await client.request('POST', '/orders', {
        ...REPAIR,
        ...fields,
      });
      expect(summarizeFieldErrors(response)).toEqual([
        422,
        { [path]: 'reference_not_found' },
      ]);
    }
  });

  it('shows each role exactly its tasks, templates and readings', async () => {
    const { manager, technician, inspector, clerk, guard, secondGuard } =
      fixture;
    const device = await manager.post('/devices', PUMP);
    const inspection = await createTask(manager, {
      assigneeId: guard.id,
      deviceId: device.id,
    });
    const maintenance = await createTask(manager, { kind: 'maintenance' });
    const quality = await createTask(manager, {
      kind: 'quality',
      assigneeId: clerk.id,
    });
    expect((await requestCompletion(guard, inspection)).status).toBe(200);
    const templates = await manager.get('/templates');
    const qualityTemplates = templates.filter(({ kind }) => kind === 'quality');
    const equipmentTemplates = templates.filter(
      ({ kind }) => kind !== 'quality',
    );
    const expectations = [
      [manager, [inspection, maintenance, quality], templates, 1],
      [technician, [inspection, maintenance], equipmentTemplates, 1],
      [inspector, [quality], qualityTemplates, 0],
      [clerk, [quality], [], 0],
      [guard, [inspection], [], 0],
      [secondGuard, [], [], 0],
    ];
    for (const [
      client,
      expectedTasks,
      expectedTemplates,
      readingCount,
    ] of expectations) {
      const { changes } = await client.get('/sync');
      expect(listIds(changes.checkTasks)).toEqual(listIds(expectedTasks));
      expect(listIds(await client.get('/check-tasks'))).toEqual(
        listIds(expectedTasks),
      );
      expect(listIds(changes.templates)).toEqual(listIds(expectedTemplates));
      expect(listIds(await client.get('/templates'))).toEqual(
        listIds(expectedTemplates),
      );
      expect(changes.devices[0].lastReadings).toHaveLength(readingCount);
    }
  });

  it('keeps setup, assignment and others’ tasks from staff', async () => {
    const { manager, technician, secondTechnician, inspector, guard } = fixture;
    const { id, templateId } = await createTask(manager);
    await secondTechnician.post(`/check-tasks/${id}/assign`, {
      version: 1,
      assigneeId: secondTechnician.id,
    });
    const requests = [
      [technician, '/devices', PUMP],
      [inspector, '/templates', {}],
      [inspector, '/check-schedules', {}],
      [guard, '/check-tasks', { templateId }],
      [inspector, '/check-tasks', { templateId }],
      [technician, '/check-tasks', { templateId, assigneeId: guard.id }],
      [
        technician,
        `/check-tasks/${id}/assign`,
        { version: 2, assigneeId: technician.id },
      ],
      [secondTechnician, `/check-tasks/${id}/withdraw`, { version: 2 }],
    ];
    for (const [client, path, body] of requests) {
      expect([path, (await client.request('POST', path, body)).status]).toEqual(
        [path, 403],
      );
    }
    const task = await createTask(manager, { assigneeId: secondTechnician.id });
    expect((await requestCompletion(technician, task)).status).toBe(403);
    expect((await requestCompletion(guard, task)).status).toBe(404);
    expect(
      await manager.post(`/check-tasks/${id}/withdraw`, { version: 2 }),
    ).toMatchObject({ status: 'withdrawn', version: 3 });
  });

  it("hands a removed member's checks to their successor, or back to the role", async () => {
    const { manager, technician, secondTechnician } = fixture;
    await manager.post('/devices', { ...PUMP, maintAssigneeId: technician.id });
    await createTask(manager, { assigneeId: technician.id });
    await createTask(manager, { kind: 'quality', assigneeId: technician.id });
    await editRecord(
      manager,
      '/members',
      await manager.get(`/members/${technician.id}`),
      { status: 'removed', reassignToId: secondTechnician.id },
    );
    expect(await manager.get('/devices')).toMatchObject([
      { maintAssigneeId: secondTechnician.id },
    ]);
    expect(await secondTechnician.get('/check-tasks')).toMatchObject([
      { assigneeId: secondTechnician.id },
    ]);
    expect(await manager.get('/check-tasks?kind=quality')).toMatchObject([
      { assigneeId: null },
    ]);
  });

  it('filters the list by an inclusive range of due dates', async () => {
    const { manager } = fixture;
    for (const day of ['08', '09', '10', '11']) {
      await createTask(manager, { dueDate: `2027-03-${day}` });
    }
    expect(
      await manager.get('/check-tasks?from=2027-03-09&to=2027-03-10'),
    ).toMatchObject([
      { dueDate: '2027-03-10', status: 'open' },
      { dueDate: '2027-03-09', status: 'overdue' },
    ]);
  });
});
