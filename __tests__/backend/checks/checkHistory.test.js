import { execFile } from 'node:child_process';
import { describe, it } from 'node:test';
import { promisify } from 'node:util';
import { DAY_MS } from '@estatecrew/domain/core/time.js';
import { expect } from 'expect';
import { createAdjustableClock } from '../../../dev/adjustableClock.js';
import { createTestClient } from '../../support/apiClient.js';
import { getFixturePath, readFixture } from '../../support/storedFormats.js';
import {
  createDevices,
  createSchedule,
  createTask,
  createTemplate,
  editRecord,
  requestCompletion,
} from '../../support/modules/checks.js';
import { postImport } from '../../support/modules/spreadsheets.js';
import { setUpOfflineSuite } from '../../support/offline.js';
import { startTestServer } from '../../support/server.js';

const REPORT_PATH = '/reports/checks?from=2027-03-10&to=2027-03-19';

describe('checks in reports, history and files', () => {
  const suite = setUpOfflineSuite();

  it("reports a daily check done on 1 of 10 days as 10 due and 9 late, under its device's area", async () => {
    const { server, manager, technician } = suite;
    const area = await manager.post('/areas', { name: 'Tower 1' });
    await createDevices(manager, 1, { areaId: area.id });
    await createSchedule(manager);
    await requestCompletion(technician, (await manager.get('/check-tasks'))[0]);
    for (let day = 0; day < 10; day++) {
      server.clock.advance(DAY_MS);
      await manager.get('/check-tasks');
    }
    const figures = { due: 10, onTime: 1, late: 9, missed: 8 };
    expect(await manager.get(REPORT_PATH)).toMatchObject({
      total: figures,
      groups: { area: [{ key: area.id, ...figures }] },
    });
  });

  it('gives a check that arrives late the template of its time', async () => {
    const { server, manager, technician } = suite;
    const template = await createTemplate(manager);
    const occurredAt = server.clock.getNow();
    server.clock.advance(DAY_MS);
    await editRecord(manager, '/templates', template, {
      isArchived: true,
      items: [{ label: 'Clean', answer: 'passfail' }],
    });
    const fields = { templateId: template.id };
    expect(
      await technician.post('/check-tasks', { ...fields, occurredAt }),
    ).toMatchObject({ items: template.items });
    await expect(technician.post('/check-tasks', fields)).rejects.toThrow(
      'template_archived',
    );
  });

  it("imports a device's area by its name, and adds one that the community lacks", async () => {
    const { manager } = suite;
    const tower = await manager.post('/areas', { name: 'Tower 1' });
    const garage = await manager.post('/areas', { name: '地库' });
    const importDevices = (text, fields) =>
      postImport(manager, 'devices', text, fields);
    const listAreaIds = async () =>
      (await manager.get('/devices')).map(({ areaId }) => areaId);
    await importDevices('Code,Name,Area\nA,Lift, tower 1\nB,Pump,');
    expect(await listAreaIds()).toEqual([tower.id, null]);
    expect(
      await importDevices('设备编号,区域\nA,TOWER 1\nB,地库'),
    ).toMatchObject({ unchangedCount: 1, updatedCount: 1 });
    const roofText = 'Code,Area\nA,Roof\nB,roof';
    const findRoofs = async () =>
      (await manager.get('/areas')).filter(({ name }) => /roof/i.test(name));
    await importDevices(roofText, { dryRun: true });
    expect(await findRoofs()).toEqual([]);
    expect(
      (await importDevices(`Code,Area\nA,${'x'.repeat(61)}`)).errors,
    ).toMatchObject([{ columnName: 'Area', code: 'too_long' }]);
    await importDevices(roofText);
    const [roof, ...otherRoofs] = await findRoofs();
    expect([await listAreaIds(), otherRoofs]).toEqual([[roof.id, roof.id], []]);
    await importDevices('Code,Area\nB,地库');
    await editRecord(manager, '/areas', garage, { isArchived: true });
    await importDevices('Code,Area\nA,\nB,地库', { clearsEmptyCells: true });
    expect(await listAreaIds()).toEqual([null, garage.id]);
  });

  it('counts an overdue task that is withdrawn as missed, and a second check as no duty', async () => {
    const { server, manager, technician, secondTechnician } = suite;
    const task = await createTask(manager);
    const sharedTask = await createTask(manager);
    await requestCompletion(technician, sharedTask);
    await requestCompletion(secondTechnician, sharedTask, {
      0: { value: 'fail', note: 'Drips' },
    });
    server.clock.advance(DAY_MS);
    expect(
      await manager.post(`/check-tasks/${task.id}/withdraw`, { version: 1 }),
    ).toMatchObject({ status: 'missed' });
    expect((await manager.get(REPORT_PATH)).total).toMatchObject({
      due: 2,
      done: 1,
      onTime: 1,
      late: 1,
      failed: 1,
    });
  });

  it('keeps the names of its time on a done task, and updates an open one', async () => {
    const { manager, technician } = suite;
    const area = await manager.post('/areas', { name: 'Tower 1' });
    const [device] = await createDevices(manager, 1);
    await requestCompletion(
      technician,
      await createTask(manager, { deviceId: device.id }),
    );
    await createTask(manager, { deviceId: device.id });
    await editRecord(manager, '/devices', device, {
      code: 'NEW-1',
      areaId: area.id,
    });
    await editRecord(manager, '/areas', area, { name: 'East tower' });
    expect(await manager.get('/check-tasks?status=done')).toMatchObject([
      { deviceCode: 'PUMP-1', areaId: null },
    ]);
    expect(await manager.get('/check-tasks?status=open')).toMatchObject([
      { deviceCode: 'NEW-1', areaId: area.id, areaName: 'East tower' },
    ]);
  });

  it('imports a make, a model, a serial number and a warranty date', async () => {
    const { manager } = suite;
    const form = new FormData();
    const text =
      'Asset tag,Name,Manufacturer,Model no.,Serial,Warranty expires\nL-1,Lift,Otis,Gen2,00417,2029-04-30';
    form.append('file', new Blob([text]), 'devices.csv');
    await manager.post('/imports/devices', form);
    expect(await manager.get('/devices?search=00417')).toMatchObject([
      {
        make: 'Otis',
        model: 'Gen2',
        serialNo: '00417',
        warrantyEndsOn: '2029-04-30',
      },
    ]);
  });

  it('lists and exports the same tasks for a search', async () => {
    const { manager } = suite;
    await createDevices(manager, 3);
    await createSchedule(manager);
    for (const [search, expectedCount] of [
      ['pump-2', 1],
      ['ＰＵＭＰ-2 short', 1],
      ['pump room', 3],
      ['lift', 0],
    ]) {
      const query = new URLSearchParams({ search, status: 'pending' });
      expect(await manager.get(`/check-tasks?${query}`)).toHaveLength(
        expectedCount,
      );
      const text = String(
        await manager.get(`/exports/check-tasks?format=csv&${query}`),
      );
      expect(text.trim().split('\n')).toHaveLength(expectedCount + 1);
    }
  });
});

it('migrates superseded occurrences of format 1 to missed, and gives each occurrence a round', async context => {
  const { projectId, staff, savedAt } = readFixture('format1', 'responses');
  const clock = createAdjustableClock();
  clock.setNow(savedAt, { isFrozen: true });
  const withdrawTasks = (kind, dueDate, time) => `
    UPDATE check_tasks SET status = 'withdrawn', due_date = '${dueDate}', withdrawn_at = ${time}, closed_at = ${time}
    WHERE origin = 'schedule' AND kind = '${kind}';`;
  const server = await startTestServer({
    clock,
    async fillDatabase(databaseUrl) {
      const runProgram = promisify(execFile);
      await runProgram('pg_restore', [
        '--no-owner',
        '--no-privileges',
        `--dbname=${databaseUrl}`,
        getFixturePath('format1', 'database.dump'),
      ]);
      await runProgram('psql', [
        `--dbname=${databaseUrl}`,
        `--command=${withdrawTasks('equipment-inspection', '2027-01-06', 'created_at')}
          ${withdrawTasks('quality', '2027-01-08', "created_at + interval '1 second'")}`,
      ]);
    },
  });
  context.after(() => server.close());
  const manager = createTestClient({
    url: server.url,
    projectId,
    ...staff.manager,
  });
  expect(await manager.get('/check-tasks?status=missed')).toMatchObject(
    Array(3).fill({
      kind: 'equipment-inspection',
      deviceCode: expect.any(String),
    }),
  );
  expect(await manager.get('/check-tasks?status=withdrawn')).toHaveLength(2);
  const rounds = await manager.get('/check-rounds');
  expect(
    rounds.map(({ taskCount, missedCount }) => [taskCount, missedCount]).sort(),
  ).toEqual([
    [1, 1],
    [2, 2],
  ]);
  const syncedIds = [];
  for (let page = { hasMore: true, cursor: '' }; page.hasMore;) {
    page = await manager.get(`/sync?cursor=${page.cursor}`);
    syncedIds.push(...(page.changes.checkRounds ?? []).map(({ id }) => id));
  }
  expect(syncedIds).toEqual(expect.arrayContaining(rounds.map(({ id }) => id)));
});
