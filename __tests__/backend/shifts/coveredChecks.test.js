import { test } from 'node:test';
import { DAY_MS } from '@estatecrew/domain/core/time.js';
import { expect } from 'expect';
import { describeContract } from '../../support/contractSuite.js';
import { createSchedule, PUMP } from '../../support/modules/checks.js';
import { listReminderKinds } from '../../support/modules/orders.js';
import {
  createTestRota,
  createTestShifts,
} from '../../support/modules/shifts.js';

describeContract('a cover', { now: '2027-01-07T08:00:00.000Z' }, fixture => {
  test('gets the scheduled check that is created after the absence was marked', async () => {
    const { server, manager, technician, guard } = fixture;
    const { day } = await createTestShifts(fixture);
    await createTestRota(fixture, technician, '2027-01-07', [day]);
    await manager.post('/devices', PUMP);
    await createSchedule(manager, { assigneeId: technician.id });
    await manager.post('/rota-overrides', {
      memberId: technician.id,
      date: '2027-01-08',
      shiftId: null,
      coverMemberId: guard.id,
    });

    const tasks = [];
    for (const date of ['2027-01-07', '2027-01-08', '2027-01-09']) {
      tasks.push(
        (await manager.get('/check-tasks')).find(
          ({ origin, dueDate }) => origin === 'schedule' && dueDate === date,
        ),
      );
      server.clock.advance(DAY_MS);
    }
    expect(tasks.map(({ assigneeId }) => assigneeId)).toEqual([
      technician.id,
      guard.id,
      technician.id,
    ]);
    expect(await listReminderKinds(guard)).toContain('check-assign');
    expect(
      await manager.get(`/rota-overrides?memberId=${guard.id}`),
    ).toMatchObject([{ movedTaskIds: [tasks[1].id] }]);
  });
});

describeContract(
  'a maintenance interval',
  { now: '2027-01-07T08:00:00.000Z' },
  fixture => {
    test("gives its task to the absent assignee's cover, on that day only", async () => {
      const { server, manager, technician, guard } = fixture;
      const { day } = await createTestShifts(fixture);
      await createTestRota(fixture, technician, '2027-01-07', [day]);
      const devices = [];
      for (const [code, maintIntervalDays, assignee] of [
        ['P-1', 1, technician],
        ['P-2', 1, manager],
        ['P-3', 2, technician],
      ]) {
        devices.push(
          await manager.post('/devices', {
            ...PUMP,
            code,
            maintIntervalDays,
            maintAssigneeId: assignee.id,
          }),
        );
      }
      await manager.post('/rota-overrides', {
        memberId: technician.id,
        date: '2027-01-08',
        shiftId: null,
        coverMemberId: guard.id,
      });

      server.clock.advance(DAY_MS);
      await manager.get('/check-tasks');
      server.clock.advance(DAY_MS);
      const listedTasks = await manager.get('/check-tasks');
      const tasks = devices.map(({ id }) =>
        listedTasks.find(({ deviceId }) => deviceId === id),
      );
      expect(tasks.map(({ assigneeId }) => assigneeId)).toEqual([
        guard.id,
        manager.id,
        technician.id,
      ]);
      expect(await listReminderKinds(guard)).toContain('check-assign');
      expect(
        await manager.get(`/rota-overrides?memberId=${guard.id}`),
      ).toMatchObject([{ movedTaskIds: [tasks[0].id] }]);
    });
  },
);
