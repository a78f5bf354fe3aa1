import { it } from 'node:test';
import { completeCheckTask } from '@estatecrew/domain/checks/completion.js';
import { buildItemOrder } from '@estatecrew/domain/checks/itemOrders.js';
import { createCheckTask } from '@estatecrew/domain/checks/taskCommands.js';
import { editDevice } from '@estatecrew/domain/checks/deviceCommands.js';
import { editTemplate } from '@estatecrew/domain/checks/templates.js';
import { DAY_MS, HOUR_MS } from '@estatecrew/domain/core/time.js';
import { createOrder } from '@estatecrew/domain/orders/commands.js';
import { expect } from 'expect';
import {
  buildAnswers,
  createTask,
  createTemplate,
  editRecord,
  PUMP,
} from '../../support/modules/checks.js';
import { describeContract } from '../../support/contractSuite.js';
import { createTestPhone } from '../../support/phone.js';

const completeTask = (phone, task, overrides) =>
  phone.dispatch(completeCheckTask, {
    recordId: task.id,
    payload: { answers: buildAnswers(task, overrides) },
  });

const startCheck = (phone, { id, version }, fields) =>
  phone.dispatch(createCheckTask, {
    payload: { templateId: id, templateVersion: version, ...fields },
  });

/** Raises an order for the first item of `task`, and completes it with that item failed. */
async function reportLeak(phone, task) {
  const answer = { value: 'fail', photoKeys: [await phone.takePhoto()] };
  await phone.dispatch(createOrder, {
    payload: buildItemOrder(task, task.items[0], answer),
  });
  await completeTask(phone, task, { 0: answer });
}

describeContract('offline checks', { now: '2027-03-10T08:00:00Z' }, fixture => {
  it('sends an unscheduled check and its order although the template has changed meanwhile', async () => {
    const { manager, technician } = fixture;
    const device = await manager.post('/devices', PUMP);
    const template = await createTemplate(manager);
    const phone = await createTestPhone(fixture.server).signIn(technician);
    phone.isOnline = false;
    await editRecord(manager, '/templates', template, {
      items: [{ label: 'Noise', answer: 'text' }],
      isArchived: true,
    });

    const task = await startCheck(phone, template, { deviceId: device.id });
    const answer = { value: '0.21', photoKeys: [await phone.takePhoto()] };
    const order = await phone.dispatch(createOrder, {
      payload: buildItemOrder(task, task.items[1], answer, device),
    });
    await completeTask(phone, task, { 1: answer });
    await phone.restart();
    expect(phone.listRecords('devices')).toMatchObject([
      {
        status: 'faulty',
        lastReadings: [
          { value: '0.21', min: task.items[1].min, max: task.items[1].max },
        ],
      },
    ]);
    const expectedTask = {
      status: 'done',
      items: template.items,
      itemOrders: [{ orderId: order.id, status: 'New' }],
    };
    expect(phone.listRecords('checkTasks')).toMatchObject([expectedTask]);

    phone.isOnline = true;
    await phone.synchronize();
    expect(phone.getState().queueItems).toEqual([]);
    expect(await manager.get('/check-tasks')).toMatchObject([expectedTask]);
    expect(await manager.get('/orders')).toMatchObject([
      { id: order.id, photoKeys: answer.photoKeys, source: { answer } },
    ]);
  });

  /** Runs `change` on the server while `client`'s phone is offline, then `work(phone)`, and syncs. */
  async function workDuringChange(client, change, work) {
    const phone = await createTestPhone(fixture.server).signIn(client);
    phone.isOnline = false;
    await change();
    fixture.server.clock.advance(HOUR_MS);
    await work(phone);
    phone.isOnline = true;
    await phone.synchronize();
    expect(phone.getState().queueItems).toEqual([]);
  }

  it('accepts a check and its repair order on a device that was retired meanwhile', async () => {
    const { manager, technician } = fixture;
    const device = await manager.post('/devices', PUMP);
    const template = await createTemplate(manager);
    await workDuringChange(
      technician,
      () => editRecord(manager, '/devices', device, { status: 'retired' }),
      async phone =>
        reportLeak(
          phone,
          await startCheck(phone, template, { deviceId: device.id }),
        ),
    );
    const [task] = await manager.get('/check-tasks');
    expect(task).toMatchObject({ status: 'done', failCount: 1 });
    expect(await manager.get('/orders')).toMatchObject([
      { deviceId: device.id, sourceTaskId: task.id },
    ]);
  });

  it('counts a maintenance although a colleague and the interval opened others', async () => {
    const { server, manager, technician, secondTechnician } = fixture;
    const { id: deviceId } = await manager.post('/devices', {
      ...PUMP,
      maintIntervalDays: 1,
    });
    const template = await createTemplate(manager, 'maintenance');
    await workDuringChange(
      technician,
      async () => {
        server.clock.advance(DAY_MS);
        await manager.get('/check-tasks');
        await secondTechnician.post('/check-tasks', {
          templateId: template.id,
          templateVersion: 1,
          deviceId,
        });
      },
      async phone =>
        completeTask(phone, await startCheck(phone, template, { deviceId })),
    );
    expect(await manager.get('/devices')).toMatchObject([
      { lastMaintAt: server.clock.getNow() },
    ]);
    expect(await manager.get('/check-tasks?status=pending')).toMatchObject([
      { assigneeId: secondTechnician.id },
    ]);
    expect(await manager.get('/check-tasks?status=missed')).toEqual([]);
  });

  for (const assignerKey of ['manager', 'secondTechnician']) {
    it(`completes an unassigned task that the ${assignerKey} assigned meanwhile`, async () => {
      const { manager, technician, secondTechnician } = fixture;
      const task = await createTask(manager);
      await workDuringChange(
        technician,
        () =>
          fixture[assignerKey].post(`/check-tasks/${task.id}/assign`, {
            version: 1,
            assigneeId: secondTechnician.id,
          }),
        phone => completeTask(phone, task),
      );
      expect(await manager.get('/check-tasks')).toMatchObject([
        { id: task.id, doneById: technician.id },
      ]);
    });
  }

  it("accepts a guard's check and order after the task was reassigned", async () => {
    const { manager, guard, secondGuard } = fixture;
    const task = await createTask(manager, { assigneeId: guard.id });
    await workDuringChange(
      guard,
      () =>
        manager.post(`/check-tasks/${task.id}/assign`, {
          version: 1,
          assigneeId: secondGuard.id,
        }),
      phone => reportLeak(phone, task),
    );
    expect(await guard.get('/check-tasks')).toMatchObject([
      { doneById: guard.id, itemOrders: [{ status: 'New' }] },
    ]);
  });

  it('accepts the checks of a technician who lost the role meanwhile', async () => {
    const { manager, technician } = fixture;
    const task = await createTask(manager);
    await workDuringChange(
      technician,
      async () =>
        editRecord(
          manager,
          '/members',
          await manager.get(`/members/${technician.id}`),
          { roles: ['security'] },
        ),
      async phone => {
        await completeTask(phone, task);
        await completeTask(
          phone,
          await startCheck(phone, { id: task.templateId, version: 1 }),
        );
      },
    );
    expect(await manager.get('/check-tasks?status=done')).toHaveLength(2);
    await expect(
      technician.post('/check-tasks', { templateId: task.templateId }),
    ).rejects.toThrow('forbidden');
  });

  it('makes one rectify order from a quality check whose response is lost', async () => {
    const { manager, inspector } = fixture;
    const task = await createTask(manager, { kind: 'quality' });
    const phone = await createTestPhone(fixture.server).signIn(inspector);
    phone.intercept = async ({ url }, send) => {
      const response = await send();
      return url.endsWith('/complete')
        ? Promise.reject(new Error('timeout'))
        : response;
    };
    await completeTask(phone, task, { 0: { value: 'fail', note: 'Drips' } });
    const [{ id }] = phone.listRecords('orders');
    await phone.synchronize();
    phone.intercept = (_config, send) => send();
    await phone.synchronize();
    expect(phone.getState().queueItems).toEqual([]);
    expect(await manager.get('/orders')).toMatchObject([{ id }]);
  });

  it('stores the second completion of a task as a check of its own, with its order', async () => {
    const { server, manager, technician, secondTechnician } = fixture;
    const task = await createTask(manager);
    const firstPhone = await createTestPhone(server).signIn(technician);
    await workDuringChange(
      secondTechnician,
      () => reportLeak(firstPhone, task).then(() => firstPhone.synchronize()),
      phone => reportLeak(phone, task),
    );
    expect(await manager.get('/check-tasks?status=done')).toMatchObject([
      {
        originalTaskId: task.id,
        doneById: secondTechnician.id,
        answers: [{ photoKeys: [expect.any(String)] }, {}],
      },
      { id: task.id, doneById: technician.id },
    ]);
    expect(await manager.get('/orders')).toMatchObject([
      {
        sourceTaskId: task.id,
        sourceItemId: null,
        source: { item: { label: 'No leaks' } },
      },
      { sourceItemId: task.items[0].id },
    ]);
  });

  it("queues a manager's edits of a template and a device", async () => {
    const { manager } = fixture;
    const device = await manager.post('/devices', PUMP);
    const { templateId } = await createTask(manager, { deviceId: device.id });
    const phone = await createTestPhone(fixture.server).signIn(manager);
    for (const name of ['First edit', 'Second edit']) {
      await phone.dispatch(editTemplate, {
        recordId: templateId,
        payload: { name },
      });
    }
    await phone.dispatch(editDevice, {
      recordId: device.id,
      payload: { status: 'retired' },
    });
    expect(phone.listRecords('checkTasks')).toMatchObject([
      { status: 'withdrawn' },
    ]);
    await phone.synchronize();
    expect(phone.getState().queueItems).toEqual([]);
    expect(await manager.get(`/templates/${templateId}`)).toMatchObject({
      name: 'Second edit',
      version: 3,
    });
  });

  it('accepts work that was done before its task was withdrawn', async () => {
    const { manager, technician } = fixture;
    const device = await manager.post('/devices', PUMP);
    const task = await createTask(manager, { deviceId: device.id });
    const phone = await createTestPhone(fixture.server).signIn(technician);
    await completeTask(phone, task);
    fixture.server.clock.advance(HOUR_MS);
    await editRecord(manager, '/devices', device, { status: 'retired' });
    await phone.synchronize();
    expect(await manager.get('/check-tasks')).toMatchObject([
      { status: 'done', doneAt: '2027-03-10T08:00:00.000Z' },
    ]);
  });
});
