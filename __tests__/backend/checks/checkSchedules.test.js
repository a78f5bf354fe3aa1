import { it } from 'node:test';
import { DAY_MS } from '@estatecrew/domain/core/time.js';
import { expect } from 'expect';
import {
  createSchedule,
  editRecord,
  PUMP,
} from '../../support/modules/checks.js';
import { describeContract } from '../../support/contractSuite.js';

const listDueDates = async manager =>
  (await manager.get('/check-tasks?status=pending')).map(
    ({ dueDate }) => dueDate,
  );

describeContract(
  'check schedules',
  { now: '2027-02-01T08:00:00Z' },
  fixture => {
    it('runs a monthly schedule on the 31st on the last day of February', async () => {
      const { manager } = fixture;
      const pump = await manager.post('/devices', PUMP);
      await createSchedule(manager, {
        frequency: 'monthly',
        dayOfMonth: 31,
        scope: 'devices',
        deviceIds: [pump.id],
      });
      fixture.server.clock.advance(26 * DAY_MS);
      expect(await listDueDates(manager)).toEqual([]);
      fixture.server.clock.advance(DAY_MS);
      expect(await listDueDates(manager)).toEqual(['2027-02-28']);
      expect(await manager.get('/check-schedules')).toMatchObject([
        { nextRunDate: '2027-03-31' },
      ]);
    });

    it('makes only the current task after downtime, and keeps one overdue occurrence', async () => {
      const { manager } = fixture;
      await manager.post('/devices', PUMP);
      await createSchedule(manager);
      expect(await listDueDates(manager)).toEqual(['2027-02-01']);
      fixture.server.clock.advance(10 * DAY_MS);
      expect(await listDueDates(manager)).toEqual(['2027-02-01', '2027-02-11']);
      fixture.server.clock.advance(DAY_MS);
      expect(await listDueDates(manager)).toEqual(['2027-02-11', '2027-02-12']);
    });

    it('covers the devices of a category that are in service, with one reminder for all', async () => {
      const { manager, technician } = fixture;
      await manager.post('/devices', PUMP);
      for (const code of ['A', 'B', 'C']) {
        await manager.post('/devices', { ...PUMP, code });
      }
      await manager.post('/devices', { ...PUMP, code: 'D', status: 'retired' });
      await manager.post('/devices', { ...PUMP, code: 'E', category: 'Lift' });
      await createSchedule(manager, { assigneeId: technician.id });
      const { changes } = await technician.get('/sync');
      expect(changes.checkTasks).toHaveLength(4);
      expect(changes.reminders).toMatchObject([
        { kind: 'round-assign', recordId: changes.checkRounds[0].id },
      ]);
      expect(changes.checkSchedules).toBeUndefined();
    });

    it('makes no second task after an edit, and none while paused', async () => {
      const { manager } = fixture;
      const area = await manager.post('/areas', { name: 'East garden' });
      let schedule = await createSchedule(manager, {
        scope: 'area',
        areaId: area.id,
      });
      expect(await manager.get('/check-tasks')).toMatchObject([
        { areaId: area.id },
      ]);
      schedule = await editRecord(manager, '/check-schedules', schedule, {
        frequency: 'weekly',
        weekday: 1,
      });
      expect(schedule.nextRunDate).toBe('2027-02-08');

      const template = await manager.get(`/templates/${schedule.templateId}`);
      const archiveTemplate = () =>
        editRecord(manager, '/templates', template, { isArchived: true });
      await expect(archiveTemplate()).rejects.toThrow('template_in_use');
      schedule = await editRecord(manager, '/check-schedules', schedule, {
        status: 'paused',
      });
      await archiveTemplate();
      fixture.server.clock.advance(7 * DAY_MS);
      expect(await listDueDates(manager)).toEqual(['2027-02-01']);
      await expect(
        editRecord(manager, '/check-schedules', schedule, { status: 'active' }),
      ).rejects.toThrow('template_archived');
    });

    it('requires the day of its frequency and the subject of its scope', async () => {
      const { manager } = fixture;
      await expect(
        createSchedule(manager, { frequency: 'weekly' }),
      ).rejects.toThrow('needs weekday');
      await expect(
        createSchedule(manager, { frequency: 'yearly', dayOfMonth: 1 }),
      ).rejects.toThrow('needs month');
      await expect(
        createSchedule(manager, { scope: 'devices' }),
      ).rejects.toThrow('needs deviceIds');
    });
  },
);
