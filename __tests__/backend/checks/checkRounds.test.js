import { it } from 'node:test';
import { DAY_MS } from '@estatecrew/domain/core/time.js';
import { expect } from 'expect';
import { describeContract } from '../../support/contractSuite.js';
import {
  createDevices,
  createSchedule,
  editRecord,
  requestCompletion,
  signInAt,
} from '../../support/modules/checks.js';
import { listReminderKinds } from '../../support/modules/orders.js';

describeContract('check rounds', { now: '2027-02-01T08:00:00Z' }, fixture => {
  it('makes one round of an occurrence, with one reminder when it starts and one when it is overdue', async () => {
    const { server, manager, technician, inspector } = fixture;
    await createDevices(manager, 5);
    const schedule = await createSchedule(manager, {
      frequency: 'monthly',
      dayOfMonth: 1,
      windowDays: 3,
    });
    const tasks = await technician.get('/check-tasks');
    await requestCompletion(technician, tasks[0], {}, { isLabelScanned: true });
    await requestCompletion(technician, tasks[1], {
      0: { value: 'fail', note: 'Drips' },
    });
    await manager.post(`/check-tasks/${tasks[2].id}/withdraw`, { version: 1 });
    expect(
      await technician.get(`/check-rounds?scheduleId=${schedule.id}`),
    ).toMatchObject([
      {
        startDate: '2027-02-01',
        dueDate: '2027-02-03',
        taskCount: 4,
        doneCount: 2,
        failedCount: 1,
      },
    ]);
    expect(
      (await manager.get(`/check-tasks/${tasks[0].id}`)).isLabelScanned,
    ).toBe(true);
    expect(await inspector.get('/check-rounds')).toEqual([]);

    server.clock.advance(2 * DAY_MS);
    expect(await manager.get('/check-tasks?status=overdue')).toEqual([]);
    server.clock.advance(DAY_MS);
    expect(await manager.get('/check-tasks?status=overdue')).toMatchObject([
      { status: 'overdue' },
      { status: 'overdue' },
    ]);
    expect(await listReminderKinds(technician)).toEqual([
      'round-assign',
      'round-overdue',
    ]);
    expect(await listReminderKinds(manager)).toEqual([
      'check-failed',
      'round-overdue',
    ]);

    await requestCompletion(technician, tasks[3]);
    await requestCompletion(technician, tasks[4]);
    expect(await manager.get('/check-rounds')).toMatchObject([
      { doneCount: 4, closedAt: server.clock.getNow() },
    ]);
  });

  it('runs a quarterly schedule on the 31st on the last day of each month of its series', async () => {
    await createDevices(fixture.manager, 1);
    await createSchedule(fixture.manager, {
      frequency: 'quarterly',
      month: 8,
      dayOfMonth: 31,
    });
    const expectedDates = [];
    for (const [previousDate, date] of [
      ['2027-02-27', '2027-02-28'],
      ['2027-05-30', '2027-05-31'],
      ['2027-08-30', '2027-08-31'],
      ['2027-11-29', '2027-11-30'],
      ['2028-02-28', '2028-02-29'],
    ]) {
      const manager = await signInAt(fixture, `${previousDate}T23:59:00Z`);
      const listDates = async () =>
        (await manager.get('/check-rounds')).map(({ dueDate }) => dueDate);
      expect(await listDates()).toEqual(expectedDates);
      fixture.server.clock.setNow(`${date}T00:00:00Z`, { isFrozen: true });
      expectedDates.unshift(date);
      expect(await listDates()).toEqual(expectedDates);
    }
  });

  it('keeps making tasks after the clock was a year ahead, also on that date', async () => {
    await createDevices(fixture.manager, 1);
    await createSchedule(fixture.manager);
    const listPending = async date =>
      (
        await (
          await signInAt(fixture, `${date}T09:00:00Z`)
        ).get('/check-tasks?status=pending')
      ).map(({ dueDate, status }) => `${dueDate} ${status}`);
    await listPending('2027-02-01');
    expect(await listPending('2028-02-01')).toContain('2028-02-01 open');
    expect(await listPending('2027-02-01')).toEqual(['2027-02-01 open']);
    expect(await listPending('2027-02-02')).toEqual([
      '2027-02-01 overdue',
      '2027-02-02 open',
    ]);
    expect(await listPending('2028-02-01')).toContain('2028-02-01 open');
  });

  it('creates, marks and closes a round of 100 items in several batches', async () => {
    const { server, manager, technician } = fixture;
    await createDevices(manager, 110);
    const { id: templateId } = await manager.post('/templates', {
      kind: 'equipment-inspection',
      name: 'Long check',
      items: Array(100).fill({ label: 'Intact', answer: 'passfail' }),
    });
    await createSchedule(manager, { templateId, assigneeId: technician.id });
    expect(await manager.get('/check-rounds')).toMatchObject([
      { taskCount: 110, plan: null },
    ]);
    expect(await listReminderKinds(technician)).toEqual(['round-assign']);
    server.clock.advance(DAY_MS);
    await manager.get('/check-rounds');
    server.clock.advance(DAY_MS);
    expect(await manager.get('/check-rounds')).toMatchObject(
      [0, 0, 110].map(missedCount => ({ taskCount: 110, missedCount })),
    );
    expect(await listReminderKinds(manager)).toEqual([
      'round-overdue',
      'round-overdue',
    ]);
  });

  it('leaves an item that does not apply out of the pass rate', async () => {
    const { manager, technician } = fixture;
    await createDevices(manager, 1);
    await createSchedule(manager);
    const [task] = await technician.get('/check-tasks');
    const { body } = await requestCompletion(technician, task, {
      1: { isNotApplicable: true },
    });
    expect(body.data).toMatchObject({
      status: 'done',
      passCount: 1,
      failCount: 0,
      answers: [{ pass: true }, { value: null, pass: null }],
    });
    expect(await manager.get('/devices')).toMatchObject([{ lastReadings: [] }]);
  });

  it('leaves a task open and tells the manager if its device is missing, is locked or has no applicable item', async () => {
    const { manager, technician } = fixture;
    await createDevices(manager, 3);
    await createSchedule(manager);
    const tasks = await technician.get('/check-tasks');
    const photoKeys = [await technician.uploadPhoto()];
    for (const [index, obstacle] of [
      [0, 'missing'],
      [0, 'missing'],
      [1, 'no-access'],
    ]) {
      await technician.post(`/check-tasks/${tasks[index].id}/attempts`, {
        obstacle,
        photoKeys,
      });
    }
    await requestCompletion(
      technician,
      tasks[2],
      Array(2).fill({ isNotApplicable: true }),
    );
    const obstacles = ['missing', 'no-access', 'not-applicable'];
    expect(await manager.get('/check-tasks')).toMatchObject(
      obstacles.map(obstacle => ({ obstacle, status: 'open', passCount: 0 })),
    );
    expect(await listReminderKinds(manager)).toEqual(
      obstacles.map(obstacle => `check-${obstacle}`),
    );
    expect(
      (await manager.request('GET', `/media/${photoKeys[0]}`)).status,
    ).toBe(200);
    expect(
      (await requestCompletion(technician, tasks[1])).body.data,
    ).toMatchObject({
      obstacle: null,
      attempts: [{ obstacle: 'no-access' }],
    });
    expect(await manager.get('/check-rounds')).toMatchObject([
      { taskCount: 3, doneCount: 1 },
    ]);
  });

  it('assigns the open tasks of a round, directly or through its schedule, and withdraws them', async () => {
    const { manager, technician, guard } = fixture;
    await createDevices(manager, 3);
    const schedule = await createSchedule(manager);
    const [task] = await technician.get('/check-tasks');
    await requestCompletion(technician, task);
    await editRecord(manager, '/check-schedules', schedule, {
      assigneeId: guard.id,
    });
    expect(await guard.get('/check-tasks')).toHaveLength(2);
    expect(await guard.get('/check-rounds')).toHaveLength(1);
    await manager.post(`/check-rounds/${task.roundId}/assign`, {});
    expect(await guard.get('/check-tasks')).toEqual([]);
    expect(
      await technician.get('/check-tasks?status=pending&scope=mine'),
    ).toHaveLength(2);
    expect(
      await manager.post(`/check-rounds/${task.roundId}/withdraw`),
    ).toMatchObject({
      taskCount: 1,
      doneCount: 1,
      closedAt: expect.any(String),
    });
  });

  it('tells the manager when a corrected category leaves a schedule without devices', async () => {
    const { manager } = fixture;
    const devices = await createDevices(manager, 2);
    const { id } = await createSchedule(manager, {
      frequency: 'monthly',
      dayOfMonth: 15,
    });
    for (const device of devices) {
      expect(await manager.get('/reminders')).toEqual([]);
      await editRecord(manager, '/devices', device, { category: 'Pumps' });
    }
    expect(await manager.get('/reminders')).toMatchObject([
      { kind: 'schedule-empty', recordId: id },
    ]);
  });
});
