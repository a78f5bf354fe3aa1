import { describe, it } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '@estatecrew/domain/core/time.js';
import { addCheckIn } from '@estatecrew/domain/patrol/checkIns.js';
import { editRoute } from '@estatecrew/domain/patrol/routeCommands.js';
import {
  createPatrolRun,
  finishPatrolRun,
  startPatrolRun,
} from '@estatecrew/domain/patrol/runCommands.js';
import { expect } from 'expect';
import {
  CHECKPOINTS,
  createTestRoute,
  editTestRoute,
  getLocation,
  listRuns,
} from '../../support/modules/patrols.js';
import { dropRequest } from '../../support/networkFaults.js';
import {
  queueOrder,
  resolveFirstGroup,
  setUpOfflineSuite,
  synchronizeWith,
} from '../../support/offline.js';

const ROOF = { name: 'Roof', ...getLocation(900) };

describe('a patrol walked offline', () => {
  const suite = setUpOfflineSuite();

  const CHANGES = {
    'the guard is replaced': route =>
      editTestRoute(suite, route, { guardIds: [suite.secondGuard.id] }),
    'a checkpoint is swapped': route =>
      editTestRoute(suite, route, {
        checkpoints: [...route.checkpoints.slice(1), ROOF],
      }),
    'the route is archived': route =>
      editTestRoute(suite, route, { isArchived: true }),
    'the guard gets another role': () =>
      suite.manager.patch(`/members/${suite.guard.id}`, {
        version: 1,
        roles: ['repair'],
      }),
  };
  const RUN_SOURCES = {
    'a scheduled run': phone =>
      phone
        .listRecords('patrolRuns')
        .find(({ scheduledAt }) => scheduledAt.startsWith('2027-03-10')),
    'an extra run': (phone, { id, version }) =>
      phone.dispatch(createPatrolRun, {
        payload: { routeId: id, routeVersion: version },
      }),
    'an extra run of a format 1 queue': (phone, { id }) =>
      phone.dispatch(createPatrolRun, { payload: { routeId: id } }),
  };

  async function walkRun(phone, { id: recordId, routeVersion, checkpoints }) {
    await phone.dispatch(startPatrolRun, {
      recordId,
      payload: { routeVersion },
    });
    for (const { id, lat, lng } of checkpoints) {
      await phone.dispatch(addCheckIn, {
        recordId,
        payload: { checkpointId: id, lat, lng, accuracyM: 5 },
      });
    }
    await queueOrder(phone, { title: 'Gas smell', sourceRunId: recordId });
    await phone.dispatch(finishPatrolRun, { recordId });
  }

  for (const [changeName, applyChange] of Object.entries(CHANGES)) {
    for (const [sourceName, getRun] of Object.entries(RUN_SOURCES)) {
      it(`counts as ${sourceName} when ${changeName}`, async () => {
        const { server, manager, guard } = suite;
        const route = await createTestRoute(suite, {
          times: ['08:20'],
          guardIds: [guard.id],
        });
        const phone = await suite.openPhone(guard);
        await applyChange(route);
        server.clock.advance(20 * MINUTE_MS);
        const run = await getRun(phone, route);
        await walkRun(phone, run);
        server.clock.advance(2 * HOUR_MS);
        await listRuns(manager);

        await phone.synchronize();
        expect(phone.getState().queueItems).toEqual([]);
        expect(await manager.get(`/patrol-runs/${run.id}`)).toMatchObject({
          status: 'done',
          guardId: guard.id,
          coveragePct: 100,
          checkpoints: CHECKPOINTS,
        });
        expect(await manager.get('/orders')).toMatchObject([
          { title: 'Gas smell', sourceRunId: run.id },
        ]);
      });
    }
  }

  for (const [earlierCount, checkpointCount] of [
    [0, 4],
    [1, 5],
  ]) {
    it(`keeps a check-in at a checkpoint that a sync brought while the start and ${earlierCount} check-ins were unsent`, async () => {
      const route = await createTestRoute(suite, { times: ['08:20'] });
      const phone = await suite.openPhone(suite.guard);
      const getRun = () => RUN_SOURCES['a scheduled run'](phone);
      const { id: recordId, routeVersion, checkpoints } = getRun();
      const queueCheckIn = ({ id, lat, lng }) =>
        phone.dispatch(addCheckIn, {
          recordId,
          payload: { checkpointId: id, lat, lng, accuracyM: 5 },
        });
      await phone.dispatch(startPatrolRun, {
        recordId,
        payload: { routeVersion },
      });
      await Promise.all(checkpoints.slice(0, earlierCount).map(queueCheckIn));
      await CHANGES['a checkpoint is swapped'](route);
      suite.server.clock.advance(MINUTE_MS);
      await synchronizeWith(phone, /^\/patrol-runs/, dropRequest);
      await queueCheckIn(
        getRun().checkpoints.find(({ name }) => name === ROOF.name),
      );
      // Without a delay, the check-in's time is that of its receipt.
      suite.server.clock.advance(earlierCount * MINUTE_MS);

      await phone.synchronize();
      expect(phone.getState().queueItems).toEqual([]);
      const run = await suite.manager.get(`/patrol-runs/${recordId}`);
      expect(run.checkIns).toHaveLength(earlierCount + 1);
      expect(run.checkpoints).toHaveLength(checkpointCount);
    });
  }

  for (const [time, errorHours, status] of [
    ['14:00', 3, 'scheduled'],
    ['09:00', -2, 'missed'],
  ]) {
    it(`is a run of its own when a clock that is off by ${errorHours} hours let it start`, async () => {
      const { server, manager, guard } = suite;
      await createTestRoute(suite, { times: [time] });
      const phone = await suite.openPhone(guard);
      const run = RUN_SOURCES['a scheduled run'](phone);
      server.clock.advance(3 * HOUR_MS);
      phone.clockErrorMs = errorHours * HOUR_MS;
      await phone.restart();
      await walkRun(phone, run);
      await phone.synchronize();
      expect(phone.getState().queueItems).toEqual([]);
      const doneRuns = await listRuns(manager, 'status=done');
      expect(doneRuns).toMatchObject([
        {
          originalRunId: run.id,
          scheduledAt: server.clock.getNow(),
          coveragePct: 100,
        },
      ]);
      expect(await manager.get('/orders')).toMatchObject([
        { sourceRunId: doneRuns[0].id },
      ]);
      expect((await manager.get(`/patrol-runs/${run.id}`)).status).toBe(status);
    });
  }

  it('counts on the checkpoints that its check-ins name when its start has no routeVersion', async () => {
    const { server, manager, guard } = suite;
    const route = await createTestRoute(suite, { times: ['08:20'] });
    const phone = await suite.openPhone(guard);
    const { id, checkpoints } = RUN_SOURCES['a scheduled run'](phone);
    await CHANGES['a checkpoint is swapped'](route);
    server.clock.advance(20 * MINUTE_MS);
    await walkRun(phone, { id, checkpoints: [...checkpoints].reverse() });
    server.clock.advance(HOUR_MS);
    await phone.synchronize();
    expect(await manager.get(`/patrol-runs/${id}`)).toMatchObject({
      coveragePct: 100,
      checkpoints: CHECKPOINTS,
    });
  });

  it('can still be walked at its time after a start that was too early', async () => {
    const { server, manager, guard } = suite;
    await createTestRoute(suite, { times: ['14:00'] });
    const [run] = await listRuns(guard);
    await guard.post(`/patrol-runs/${run.id}/start`, { routeVersion: 1 });
    await guard.post(`/patrol-runs/${run.id}/finish`);
    server.clock.advance(6 * HOUR_MS);
    const phone = await suite.openPhone(guard);
    await walkRun(phone, run);
    await phone.synchronize();
    expect(await listRuns(manager, 'status=done')).toMatchObject([
      { originalRunId: run.id, coveragePct: 0 },
      { id: run.id, coveragePct: 100 },
    ]);
  });

  it("keeps a colleague's checkpoint, time and guard when a route edit is reapplied", async () => {
    const { manager, guard, secondGuard } = suite;
    const route = await createTestRoute(suite, {
      times: ['10:00'],
      guardIds: [guard.id],
    });
    const [gate, shed, wasteRoom, ramp] = route.checkpoints;
    const phone = await suite.openPhone(manager);
    await phone.dispatch(editRoute, {
      recordId: route.id,
      payload: {
        base: route,
        checkpoints: [{ ...gate, name: 'North gate' }, shed, ramp],
        times: ['10:00', '14:00'],
        guardIds: [],
      },
    });
    await editTestRoute(suite, route, {
      checkpoints: [{ ...gate, radiusM: 45 }, ROOF, shed, wasteRoom, ramp],
      times: ['22:00'],
      guardIds: [guard.id, secondGuard.id],
    });
    await phone.synchronize();
    await resolveFirstGroup(phone, 'resend');
    expect(await manager.get(`/routes/${route.id}`)).toMatchObject({
      checkpoints: [{ name: 'North gate', radiusM: 45 }, ROOF, shed, ramp],
      times: ['14:00', '22:00'],
      guardIds: [secondGuard.id],
    });
  });
});
