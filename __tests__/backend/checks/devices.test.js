import { it } from 'node:test';
import { DAY_MS, MINUTE_MS } from '@estatecrew/domain/core/time.js';
import { expect } from 'expect';
import { runProjectJobs } from '../../../backend/cron/tasks.js';
import { createServices } from '../../../backend/services/index.js';
import {
  createTask,
  createTemplate,
  editRecord,
  getDaysAgo,
  PUMP,
  requestCompletion,
} from '../../support/modules/checks.js';
import { describeContract } from '../../support/contractSuite.js';
import { summarizeFieldErrors } from '../../support/responses.js';

describeContract(
  'devices and maintenance',
  { now: '2027-03-10T15:59:00Z' },
  fixture => {
    const createPump = (manager, daysAgo, fields) =>
      manager.post('/devices', {
        ...PUMP,
        maintIntervalDays: 30,
        lastMaintAt: daysAgo && getDaysAgo(fixture.server, daysAgo),
        ...fields,
      });

    it('makes one task from 20 concurrent syncs and the cron job of another process', async () => {
      const { manager, technician } = fixture;
      const device = await createPump(manager, 31, {
        maintAssigneeId: technician.id,
      });
      await Promise.all([
        runProjectJobs(createServices(fixture.server.services)),
        ...Array.from({ length: 20 }, () => technician.get('/sync')),
      ]);
      fixture.server.clock.advance(DAY_MS);
      expect(await manager.get('/check-tasks')).toMatchObject([
        {
          kind: 'maintenance',
          deviceId: device.id,
          assigneeId: technician.id,
          dueDate: '2027-03-09',
          status: 'overdue',
        },
      ]);
      expect(await technician.get('/reminders')).toMatchObject([
        { kind: 'check-assign' },
      ]);
      expect(await manager.get('/devices')).toMatchObject([{ version: 1 }]);
    });

    it("makes none at 29 days and one at 30, by the project's calendar", async () => {
      const { manager } = await fixture.server.createCommunity({
        timeZone: 'Asia/Shanghai',
      });
      await createPump(manager, 29);
      expect(await manager.get('/check-tasks')).toEqual([]);
      fixture.server.clock.advance(MINUTE_MS);
      expect(await manager.get('/check-tasks')).toMatchObject([
        { dueDate: '2027-03-11', status: 'open' },
      ]);
      fixture.server.clock.advance(DAY_MS);
      expect(await manager.get('/check-tasks')).toMatchObject([
        { status: 'overdue', version: 1 },
      ]);
      expect(await manager.get('/reminders')).toMatchObject([
        { kind: 'check-overdue' },
      ]);
    });

    it("follows a change of the project's time zone", async () => {
      const { manager, project } = fixture;
      await createPump(manager, null, { lastMaintAt: '2027-02-08T20:00:00Z' });
      expect(await manager.get('/check-tasks')).toHaveLength(1);
      await editRecord(manager, '/projects', project, {
        timeZone: 'Asia/Shanghai',
      });
      expect(await manager.get('/devices')).toMatchObject([
        { nextMaintDate: '2027-03-11' },
      ]);
      expect(await manager.get('/check-tasks')).toEqual([]);
    });

    it('counts from creation, and makes none without an interval or for a retired device', async () => {
      const { manager } = fixture;
      const template = await createTemplate(manager, 'maintenance');
      const device = await createPump(manager, null, {
        maintIntervalDays: 2,
        maintTemplateId: template.id,
      });
      await createPump(manager, 400, { code: 'B', maintIntervalDays: null });
      await createPump(manager, 400, { code: 'C', status: 'retired' });
      expect(await manager.get('/check-tasks')).toEqual([]);
      fixture.server.clock.advance(2 * DAY_MS);
      expect(await manager.get('/check-tasks')).toMatchObject([
        { deviceId: device.id, items: template.items },
      ]);
    });

    it('still makes the task when every maintenance template is archived', async () => {
      const { manager } = fixture;
      const [template] = await manager.get('/templates?kind=maintenance');
      await editRecord(manager, '/templates', template, { isArchived: true });
      await createPump(manager, 30);
      expect(await manager.get('/check-tasks')).toMatchObject([
        { templateId: template.id },
      ]);
    });

    it('sets lastMaintAt to when the work was done, and counts the next interval from it', async () => {
      const { manager, technician } = fixture;
      const device = await createPump(manager, 12, { maintIntervalDays: 10 });
      const [task] = await technician.get('/check-tasks');
      const second = await manager.request('POST', '/check-tasks', {
        templateId: task.templateId,
        deviceId: device.id,
      });
      expect(summarizeFieldErrors(second)).toEqual([
        422,
        { deviceId: 'maintenance_task_exists' },
      ]);

      const occurredAt = fixture.server.clock.getNow();
      fixture.server.clock.advance(9 * DAY_MS);
      await requestCompletion(technician, task, {}, { occurredAt });
      expect(await manager.get('/devices')).toMatchObject([
        { lastMaintAt: occurredAt, nextMaintDate: '2027-03-20' },
      ]);
      expect(await manager.get('/check-tasks?status=pending')).toEqual([]);
      fixture.server.clock.advance(DAY_MS);
      expect(await manager.get('/check-tasks')).toMatchObject([
        { status: 'open' },
        { status: 'done' },
      ]);
    });

    it('closes the open tasks of a retired device, keeps its history, and resumes on its return', async () => {
      const { manager, technician } = fixture;
      const device = await createPump(manager, 31);
      const doneTask = await createTask(manager, { deviceId: device.id });
      await requestCompletion(technician, doneTask);
      const openTask = await createTask(manager, { deviceId: device.id });
      expect(await manager.get('/check-tasks?status=pending')).toHaveLength(2);

      const retired = await editRecord(manager, '/devices', device, {
        status: 'retired',
      });
      expect(
        await manager.get(`/check-tasks?deviceId=${device.id}`),
      ).toMatchObject([{ id: doneTask.id }, { status: 'missed' }]);
      expect(await manager.get('/check-tasks?status=withdrawn')).toMatchObject([
        { id: openTask.id },
      ]);
      await expect(
        createTask(manager, { deviceId: device.id }),
      ).rejects.toThrow('device_retired');

      await editRecord(manager, '/devices', retired, { status: 'normal' });
      expect(await manager.get('/check-tasks?status=pending')).toMatchObject([
        { kind: 'maintenance' },
      ]);
    });

    it('withdraws the task when an edit shows that maintenance is not due', async () => {
      const { manager } = fixture;
      const device = await createPump(manager, 31);
      expect(await manager.get('/check-tasks')).toHaveLength(1);
      await editRecord(manager, '/devices', device, {
        lastMaintAt: '2027-02-10',
      });
      expect(await manager.get('/check-tasks')).toEqual([]);
      fixture.server.clock.advance(2 * DAY_MS);
      expect(await manager.get('/check-tasks')).toMatchObject([
        { dueDate: '2027-03-12' },
      ]);
    });

    it('makes the task that is due although another is booked for June', async () => {
      const { manager, technician } = fixture;
      const { id: deviceId } = await createPump(manager, 29);
      await createTask(manager, {
        kind: 'maintenance',
        deviceId,
        dueDate: '2027-06-15',
      });
      fixture.server.clock.advance(DAY_MS);
      const tasks = await manager.get('/check-tasks?status=pending');
      expect(tasks).toMatchObject([
        { dueDate: '2027-03-11' },
        { dueDate: '2027-06-15' },
      ]);
      await requestCompletion(technician, tasks[0]);
      expect(await manager.get('/check-tasks?status=pending')).toEqual([
        tasks[1],
      ]);
    });

    it('gives the open task to a new maintAssigneeId, unless a colleague holds it', async () => {
      const { manager, technician, secondTechnician } = fixture;
      let device = await createPump(manager, 30);
      const [{ id }] = await manager.get('/check-tasks');
      device = await editRecord(manager, '/devices', device, {
        maintAssigneeId: technician.id,
      });
      expect(await manager.get('/check-tasks')).toMatchObject([
        { assigneeId: technician.id },
      ]);
      expect(await technician.get('/reminders')).toMatchObject([
        { kind: 'check-assign' },
      ]);
      await manager.post(`/check-tasks/${id}/assign`, {
        version: 2,
        assigneeId: secondTechnician.id,
      });
      await editRecord(manager, '/devices', device, { maintAssigneeId: null });
      expect(await manager.get('/check-tasks')).toMatchObject([
        { assigneeId: secondTechnician.id },
      ]);
    });

    it('flags a maintenance whose pass/fail items all failed until a manager reviews it', async () => {
      const { manager, technician } = fixture;
      const device = await createPump(manager, 30);
      const [task] = await manager.get('/check-tasks');
      await requestCompletion(
        technician,
        task,
        Array(5).fill({ value: 'fail', note: 'No power' }),
      );
      expect(await manager.get('/devices')).toMatchObject([
        { failedMaintTaskId: task.id },
      ]);
      expect(await manager.get('/reminders')).toMatchObject([
        { kind: 'maintenance-failed' },
      ]);
      expect(
        await manager.post(`/devices/${device.id}/review-maintenance`),
      ).toMatchObject({ failedMaintTaskId: null });
    });

    it('rejects bad input at its field', async () => {
      const { manager } = fixture;
      await createPump(manager, 1);
      const [{ id: qualityTemplateId }] = await manager.get(
        '/templates?kind=quality',
      );
      const cases = [
        ['code', ' pump-002 ', 'device_code_taken'],
        ['lastMaintAt', '2027-03-11', 'date_in_future'],
        ['lastMaintAt', '2027-03-10T18:00:00Z', 'date_in_future'],
        ['lastMaintAt', '2027-02-30', 'invalid'],
        ['maintIntervalDays', 0, 'too_small'],
        ['maintTemplateId', qualityTemplateId, 'template_kind_mismatch'],
      ];
      for (const [field, value, code] of cases) {
        const response = await manager.request('POST', '/devices', {
          code: 'B',
          name: 'B',
          [field]: value,
        });
        expect(summarizeFieldErrors(response)).toEqual([
          422,
          { [field]: code },
        ]);
      }
    });

    it('filters the list by search, category, status and maintenance due', async () => {
      const { manager, guard } = fixture;
      await createPump(manager, 30);
      await createPump(manager, 29, {
        code: 'PUMP-003',
        category: 'WATER PUMP',
      });
      await manager.post('/devices', {
        code: 'L1',
        name: '一号电梯',
        status: 'retired',
      });
      const listCodes = async query =>
        (await guard.get(`/devices?${query}`)).map(({ code }) => code);
      expect(await listCodes('search=电梯')).toEqual(['L1']);
      expect(await listCodes('category=water pump')).toEqual([
        'PUMP-002',
        'PUMP-003',
      ]);
      expect(await listCodes('status=retired')).toEqual(['L1']);
      expect(await listCodes('maintenance=due')).toEqual(['PUMP-002']);
    });

    it('is faulty until its last equipment-repair order is verified or cancelled', async () => {
      const { manager } = fixture;
      const { id: deviceId } = await manager.post('/devices', {
        ...PUMP,
        status: 'faulty',
      });
      const getStatus = async () =>
        (await manager.get(`/devices/${deviceId}`)).status;
      const createOrder = type =>
        manager.post('/orders', {
          type,
          title: 'Noise',
          priority: 'low',
          deviceId,
          assigneeId: manager.id,
        });
      const photoKeys = [await manager.uploadPhoto()];
      const addEvent = ({ id, version }, kind) =>
        manager.post(`/orders/${id}/events`, {
          kind,
          version,
          text: 'Done',
          photoKeys,
        });

      await createOrder('complaint');
      expect(await getStatus()).toBe('normal');
      let order = await createOrder('equipment-repair');
      await addEvent(await createOrder('equipment-repair'), 'cancel');
      for (const kind of ['accept', 'start', 'complete', 'verify']) {
        expect(await getStatus()).toBe('faulty');
        order = await addEvent(order, kind);
      }
      expect(await manager.get('/devices')).toMatchObject([
        { status: 'normal', version: 1 },
      ]);

      await editRecord(
        manager,
        '/orders',
        await createOrder('equipment-repair'),
        { deviceId: null },
      );
      expect(await getStatus()).toBe('normal');
    });
  },
);
