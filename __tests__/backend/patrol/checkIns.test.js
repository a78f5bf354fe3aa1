import { beforeEach, test } from 'node:test';
import { expect } from 'expect';
import { describeBackends } from '../../support/contractSuite.js';
import {
  CHECKPOINTS,
  createTestRun,
  getLocation,
} from '../../support/modules/patrols.js';
import { getOutcome } from '../../support/responses.js';

const NOW = '2027-01-07T22:00:00.000Z';

const requestOutcome = async (client, path, body = {}) =>
  getOutcome(await client.request('POST', path, body));

const buildCheckIn = (run, index, fields) => {
  const { id, lat, lng } = run.checkpoints[index];
  return { checkpointId: id, lat, lng, accuracyM: 5, ...fields };
};

describeBackends('check-ins', server => {
  let community, manager, guard, secondGuard, run, path;
  beforeEach(async () => {
    server.clock.setNow(NOW, { isFrozen: true });
    community = await server.createCommunity();
    ({ manager, guard, secondGuard } = community);
    ({ run, path } = await createTestRun(community));
  });

  test('the server repeats the check-in test and counts distinct checkpoints', async () => {
    const checkInPath = `${path}/check-ins`;
    expect(await requestOutcome(guard, checkInPath, buildCheckIn(run, 0))).toBe(
      '422 run_not_started',
    );
    await guard.post(`${path}/start`);
    for (const fields of [getLocation(200), { accuracyM: 51 }]) {
      expect(
        await requestOutcome(guard, checkInPath, buildCheckIn(run, 0, fields)),
      ).toBe('422 checkpoint_out_of_range');
    }
    await guard.post(checkInPath, buildCheckIn(run, 0, getLocation(10)));
    expect(await guard.post(checkInPath, buildCheckIn(run, 0))).toMatchObject({
      coveragePct: 25,
      version: 2,
    });
  });

  test('an indoor checkpoint takes its current label, whose token guards never receive', async () => {
    const indoor = await createTestRun(community, {
      checkpoints: [{ ...CHECKPOINTS[0], isIndoor: true }, CHECKPOINTS[1]],
    });
    const [{ id: checkpointId, qrToken }, outdoor] = indoor.route.checkpoints;
    const started = await guard.post(`${indoor.path}/start`);
    expect(
      JSON.stringify([
        started,
        await guard.get('/sync'),
        await guard.get('/routes'),
      ]),
    ).not.toContain(qrToken);

    const checkInPath = `${indoor.path}/check-ins`;
    const getCheckInRejection = body =>
      requestOutcome(guard, checkInPath, body);
    const farScan = buildCheckIn(indoor.run, 0, {
      qrToken,
      ...getLocation(200),
    });
    expect(await getCheckInRejection(buildCheckIn(indoor.run, 0))).toBe(
      '422 label_required',
    );
    expect(
      await getCheckInRejection({
        checkpointId,
        qrToken: started.checkpoints[0].qrTokenHash,
      }),
    ).toBe('422 label_mismatch');
    expect(
      await getCheckInRejection({ checkpointId: outdoor.id, qrToken }),
    ).toBe('422 required');
    expect(await getCheckInRejection(farScan)).toBe(
      '422 checkpoint_out_of_range',
    );
    await guard.post(checkInPath, { checkpointId, qrToken });
    await guard.post(checkInPath, { ...farScan, accuracyM: 300 });
    const { checkIns } = await guard.post(checkInPath, {
      ...farScan,
      ...getLocation(10),
    });
    expect(checkIns.map(checkIn => checkIn.isPositionVerified)).toEqual([
      false,
      false,
      true,
    ]);

    const replaced = await manager.post(`/routes/${indoor.route.id}/labels`, {
      checkpointId,
      version: 1,
    });
    await guard.post(checkInPath, {
      checkpointId,
      qrToken: replaced.checkpoints[0].qrToken,
    });
    const next = await guard.post('/patrol-runs', { routeId: replaced.id });
    await guard.post(`/patrol-runs/${next.id}/start`);
    expect(
      await requestOutcome(guard, `/patrol-runs/${next.id}/check-ins`, {
        checkpointId,
        qrToken,
      }),
    ).toBe('422 label_mismatch');
  });

  test("a check-in's photo is readable by the manager and not by another guard", async () => {
    await guard.post(`${path}/start`);
    await guard.post(`${path}/check-ins`, buildCheckIn(run, 0));
    const photoKey = await guard.uploadPhoto();
    await guard.post(
      `${path}/check-in-photos`,
      buildCheckIn(run, 0, { photoKey }),
    );
    expect((await manager.request('GET', `/media/${photoKey}`)).status).toBe(
      200,
    );
    expect(
      (await secondGuard.request('GET', `/media/${photoKey}`)).status,
    ).toBe(404);
  });
});
