import { describe, test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '@estatecrew/domain/core/time.js';
import { expect } from 'expect';
import {
  followPath,
  recordTrack,
  WALKING_SPEED,
} from '../../../dev/sensors/tracks.js';
import {
  buildAnswers,
  createTemplate,
  PUMP,
} from '../../support/modules/checks.js';
import { createTestUnit } from '../../support/modules/fees.js';
import { postEvent, postOrder } from '../../support/modules/orders.js';
import { BLOCK, createTestRoute } from '../../support/modules/patrols.js';
import {
  createReportFixture,
  listFigureRecords,
  MARCH,
  tabulateGroups,
} from '../../support/modules/reports.js';

describe('report figures', () => {
  const fixture = createReportFixture();
  const { setTime, readReport } = fixture;

  test('orders', async () => {
    const { manager, technician, secondTechnician } = fixture;
    const { id: areaId } = await manager.post('/areas', { name: 'Garden' });
    const { id: deviceId } = await manager.post('/devices', PUMP);
    const { id: unitId } = await createTestUnit(manager);
    const { id: otherUnitId } = await createTestUnit(manager);

    /** Each of `completionTimes` but the last is rejected. */
    async function handleOrder(
      time,
      fields,
      assignee,
      acceptTime,
      ...completionTimes
    ) {
      setTime(time);
      let order = await postOrder(manager, fields);
      const addEvent = async (client, kind, content) => {
        order = await postEvent(client, order, kind, content);
      };
      if (assignee) {
        await addEvent(manager, 'assign', { assigneeId: assignee.id });
      }
      if (acceptTime) {
        setTime(acceptTime);
        await addEvent(assignee, 'accept');
        await addEvent(assignee, 'start');
      }
      for (const completionTime of completionTimes) {
        if (order.status === 'Completed') {
          await addEvent(manager, 'reject', { text: 'Still leaks' });
        }
        setTime(completionTime);
        const photoKeys = [await assignee.uploadPhoto()];
        await addEvent(assignee, 'complete', { text: 'Fixed', photoKeys });
      }
      return order;
    }

    await handleOrder('02-28 23:59:59.999', { deviceId });
    await handleOrder('04-01 00:00', { deviceId });
    // Accepted in 10 min, and completed in 2 h, exactly when due.
    await handleOrder(
      '03-01 00:00',
      { priority: 'urgent', areaId, deviceId, unitId },
      technician,
      '03-01 00:10',
      '03-01 02:00',
    );
    // Accepted in 50 min, rejected twice, and completed late in 30 h.
    const reworked = await handleOrder(
      '03-10 09:00',
      { areaId, deviceId, unitId },
      technician,
      '03-10 09:50',
      '03-10 11:00',
      '03-10 15:00',
      '03-11 15:00',
    );
    // Accepted in 30 min, and completed in 4 h. A complaint is not a fault.
    await handleOrder(
      '03-10 19:30',
      { type: 'complaint', unitId: otherUnitId },
      secondTechnician,
      '03-10 20:00',
      '03-10 23:30',
    );
    const overdue = await handleOrder(
      '03-10 23:59',
      { type: 'equipment-repair', deviceId },
      secondTechnician,
    );
    const duplicate = await handleOrder('03-11 00:00', { deviceId });
    await postEvent(manager, duplicate, 'cancel', { text: 'Duplicate' });
    // Open, and not due at the time of the report.
    await handleOrder('03-31 23:59:59.999', { unitId: otherUnitId });

    const { total, groups } = await readReport('orders');
    expect(total).toEqual({
      created: 6,
      open: 2,
      accepted: 3,
      completed: 3,
      cancelled: 1,
      onTime: 2,
      late: 2,
      rated: 4,
      onTimeRate: 2 / 4,
      originalOnTime: 2,
      originalRated: 4,
      originalOnTimeRate: 2 / 4,
      postponed: 0,
      rejections: 2,
      faults: 4,
      totalAcceptMs: 90 * MINUTE_MS,
      meanAcceptMs: 30 * MINUTE_MS,
      totalCompleteMs: 36 * HOUR_MS,
      meanCompleteMs: 12 * HOUR_MS,
    });
    expect(tabulateGroups(groups.interval, 'created')).toEqual({
      '2026-03-01': [1],
      '2026-03-10': [3],
      '2026-03-11': [1],
      '2026-03-31': [1],
    });
    expect(tabulateGroups(groups.type, 'created', 'onTimeRate')).toEqual({
      repair: [4, 1 / 2],
      complaint: [1, 1],
      'equipment-repair': [1, 0],
    });
    expect(tabulateGroups(groups.area, 'created', 'onTimeRate')).toEqual({
      [areaId]: [2, 1 / 2],
      null: [4, 1 / 2],
    });
    expect(
      tabulateGroups(
        groups.assignee,
        'created',
        'open',
        'onTimeRate',
        'rejections',
      ),
    ).toEqual({
      [technician.id]: [2, 0, 1 / 2, 2],
      [secondTechnician.id]: [2, 1, 1 / 2, 0],
      null: [2, 1, null, 0],
    });
    expect(groups.device).toEqual([{ key: deviceId, faults: 3 }]);
    expect(groups.unit).toEqual([{ key: unitId, faults: 2 }]);
    expect(
      await listFigureRecords(manager, 'orders', { ...MARCH, figure: 'late' }),
    ).toMatchObject([{ id: overdue.id }, { id: reworked.id }]);
  });

  test('patrols', async () => {
    const { server, manager, guard, secondGuard } = fixture;
    const night = await createTestRoute(fixture);
    const day = await createTestRoute(fixture, {
      name: 'Day round',
      guardIds: [guard.id],
    });
    const unstaffed = await createTestRoute(fixture, {
      name: 'Roof round',
      guardIds: [],
    });

    function scheduleRun(time, route) {
      setTime(time);
      return manager.post('/patrol-runs', { routeId: route.id });
    }

    /** Checks in at the first `checkInCount` checkpoints of a walk of 1,000 m. */
    async function walkRun(time, route, client, checkInCount, steps = 1400) {
      const run = await scheduleRun(time, route);
      const path = `/patrol-runs/${run.id}`;
      const { startedAt } = await client.post(`${path}/start`);
      for (const { id, lat, lng } of run.checkpoints.slice(0, checkInCount)) {
        await client.post(`${path}/check-ins`, {
          checkpointId: id,
          lat,
          lng,
          accuracyM: 5,
        });
      }
      server.clock.advance(15 * MINUTE_MS);
      const points = recordTrack(followPath(BLOCK, WALKING_SPEED), {
        startedAt,
        intervalSeconds: 10,
      });
      await client.post(`${path}/track-points`, { points });
      return client.post(`${path}/finish`, { steps });
    }

    await walkRun('02-28 23:59:59.999', night, guard, 0);
    await walkRun('03-01 00:00', night, guard, 4);
    await walkRun('03-05 22:00', night, secondGuard, 2, 200);
    await scheduleRun('03-05 23:59', night);
    await scheduleRun('03-06 00:00', day);
    await scheduleRun('03-06 01:00', unstaffed);
    const { id, version } = await walkRun('03-06 10:00', day, guard, 3, 200);
    await manager.post(`/patrol-runs/${id}/review`, { version, note: 'Cart' });
    await walkRun('03-31 23:59:59.999', night, guard, 3);
    await scheduleRun('04-01 00:00', night);

    const { total, groups } = await readReport('patrols');
    const figures = ['done', 'missed', 'flagged'];
    expect(total).toEqual({
      ended: 7,
      done: 4,
      missed: 3,
      flagged: 2,
      incomplete: 3,
      doneRate: 4 / 7,
    });
    expect(tabulateGroups(groups.interval, ...figures)).toEqual({
      '2026-03-01': [1, 0, 0],
      '2026-03-05': [1, 1, 1],
      '2026-03-06': [1, 2, 1],
      '2026-03-31': [1, 0, 0],
    });
    expect(tabulateGroups(groups.route, ...figures)).toEqual({
      [night.id]: [3, 1, 1],
      [day.id]: [1, 1, 1],
      [unstaffed.id]: [0, 1, 0],
    });
    expect(tabulateGroups(groups.guard, ...figures)).toEqual({
      [guard.id]: [3, 2, 1],
      [secondGuard.id]: [1, 1, 1],
      null: [0, 1, 0],
    });
    expect(groups.checkpoint[0].incomplete).toBe(2);
    expect(
      groups.checkpoint.map(row => [...row.labels, row.incomplete]).sort(),
    ).toEqual([
      ['Car park ramp', 'Day round', 1],
      ['Car park ramp', 'Night round', 2],
      ['Waste room', 'Night round', 1],
    ]);
  });

  test('checks', async () => {
    const { manager } = fixture;
    setTime('02-01 09:00');
    const { id: areaId } = await manager.post('/areas', { name: 'Garden' });
    const { id: deviceId } = await manager.post('/devices', PUMP);
    const quality = {
      templateId: (await createTemplate(manager, 'quality')).id,
      areaId,
    };
    const inspection = {
      templateId: (await createTemplate(manager)).id,
      deviceId,
    };
    const leak = { 0: { value: 'fail', note: 'Wet floor' } };
    const lowPressure = { 1: { value: '0.1', note: 'Drops' } };

    async function handleTask(dueDate, fields, doneTime, failures) {
      setTime('02-01 09:00');
      const task = await manager.post('/check-tasks', {
        ...fields,
        dueDate: `2026-${dueDate}`,
      });
      if (doneTime) {
        setTime(doneTime);
        await manager.post(`/check-tasks/${task.id}/complete`, {
          version: task.version,
          answers: buildAnswers(task, failures),
        });
      }
      return task;
    }

    await handleTask('02-28', quality, '03-01 09:00', leak);
    await handleTask('03-01', quality, '03-01 23:59:59.999', lowPressure);
    await handleTask('03-20', quality, '03-21 00:00', {
      ...leak,
      ...lowPressure,
    });
    await handleTask('03-20', inspection, '03-20 23:59:59.999');
    await handleTask('03-31', inspection, '03-25 10:00');
    await handleTask('03-31', inspection);
    await handleTask('04-01', inspection);
    const { id, version } = await handleTask('03-15', quality);
    await manager.post(`/check-tasks/${id}/withdraw`, { version });

    const { total, groups } = await readReport('checks');
    const figures = ['due', 'onTimeRate', 'passRate'];
    expect(total).toEqual({
      due: 5,
      done: 4,
      onTime: 3,
      late: 2,
      pending: 0,
      missed: 0,
      obstructed: 0,
      rated: 5,
      onTimeRate: 3 / 5,
      failed: 2,
      passedItems: 5,
      gradedItems: 8,
      passRate: 5 / 8,
    });
    expect(tabulateGroups(groups.interval, 'onTime', 'late')).toEqual({
      '2026-03-01': [1, 0],
      '2026-03-20': [1, 1],
      '2026-03-31': [1, 1],
    });
    expect(tabulateGroups(groups.area, ...figures)).toEqual({
      [areaId]: [2, 1 / 2, 1 / 4],
      null: [3, 2 / 3, 1],
    });
    expect(tabulateGroups(groups.kind, ...figures)).toEqual({
      quality: [2, 1 / 2, 1 / 4],
      'equipment-inspection': [3, 2 / 3, 1],
    });
    expect(groups.item).toMatchObject([
      { labels: ['Pressure', 'Short check'], failed: 2 },
      { labels: ['No leaks', 'Short check'], failed: 1 },
    ]);
    const today = await readReport('checks', {
      from: '2026-04-01',
      to: '2026-04-01',
    });
    expect(today.total).toMatchObject({
      due: 1,
      pending: 1,
      onTimeRate: null,
      passRate: null,
    });
  });
});
