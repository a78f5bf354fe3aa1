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

  it("replaces the interval task with maintenance started offline, and accepts the interval task's queued completion", async () => {
    const { server, manager, technician, secondTechnician } = fixture;
    const device = await manager.post('/devices', {
      ...PUMP,
      maintIntervalDays: 1,
    });
    const template = await createTemplate(manager, 'maintenance');
    const phone = await createTestPhone(server).signIn(technician);
    phone.isOnline = false;
    const task = await startCheck(phone, template, { deviceId: device.id });

    server.clock.advance(DAY_MS);
    const secondPhone = await createTestPhone(server).signIn(secondTechnician);
    secondPhone.isOnline = false;
    const [intervalTask] = secondPhone.listRecords('checkTasks');
    await completeTask(secondPhone, intervalTask);
    server.clock.advance(HOUR_MS);
    phone.isOnline = true;
    await phone.synchronize();
    secondPhone.isOnline = true;
    await secondPhone.synchronize();
    expect(await manager.get('/check-tasks?status=pending')).toMatchObject([
      { id: task.id },
    ]);
    await expect(
      secondTechnician.post('/check-tasks', {
        templateId: template.id,
        templateVersion: template.version,
        deviceId: device.id,
      }),
    ).rejects.toThrow('maintenance_task_exists');

    await completeTask(phone, task);
    await phone.synchronize();
    expect(phone.getState().queueItems).toEqual([]);
    expect(await manager.get('/check-tasks')).toMatchObject([
      { status: 'done' },
      { status: 'done' },
    ]);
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

  it('keeps the answers and photos of the second person to complete a task', async () => {
    const { manager, technician, secondTechnician } = fixture;
    const task = await createTask(manager);
    const firstPhone = await createTestPhone(fixture.server).signIn(technician);
    const secondPhone = await createTestPhone(fixture.server).signIn(
      secondTechnician,
    );
    const answer = {
      value: '0.5',
      photoKeys: [await secondPhone.takePhoto()],
    };
    await completeTask(firstPhone, task);
    await completeTask(secondPhone, task, { 1: answer });
    await firstPhone.synchronize();
    await secondPhone.synchronize();
    await secondPhone.restart();
    expect(secondPhone.listRecords('checkTasks')).toMatchObject([
      { doneById: technician.id },
    ]);
    expect(secondPhone.getState().queueItems).toMatchObject([
      { status: 'conflict', payload: { answers: [{}, answer] } },
    ]);
    expect([...secondPhone.photos.keys()]).toEqual(answer.photoKeys);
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
