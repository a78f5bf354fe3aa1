import { describe, it } from 'node:test';
import {
  finishPatrolRun,
  reportPatrolSteps,
  startPatrolRun,
} from '@estatecrew/domain/patrol/runCommands.js';
import { expect } from 'expect';
import {
  buildErrorResponse,
  dropRequest,
} from '../../support/networkFaults.js';
import {
  listGroups,
  resolveFirstGroup,
  setUpOfflineSuite,
  synchronizeWith,
} from '../../support/offline.js';
import { createTestRun } from '../../support/modules/patrols.js';

describe('a queued patrol', () => {
  const suite = setUpOfflineSuite();

  async function queuePatrol() {
    const { run, path } = await createTestRun(suite);
    const phone = await suite.openPhone(suite.guard);
    await phone.dispatch(startPatrolRun, { recordId: run.id });
    await phone.dispatch(finishPatrolRun, { recordId: run.id });
    return { phone, run, path };
  }

  for (const urlPattern of [/finish/, /finish|sync/]) {
    it(`shows as one finished second run while ${urlPattern.source} is lost`, async () => {
      const { phone, run, path } = await queuePatrol();
      await suite.secondGuard.post(`${path}/start`);
      await synchronizeWith(phone, urlPattern, dropRequest);
      expect(
        phone
          .listRecords('patrolRuns')
          .filter(({ guardId }) => guardId === suite.guard.id),
      ).toMatchObject([{ originalRunId: run.id, status: 'done' }]);
    });
  }

  it("sends a second run's late steps after its finish, which names the first run", async () => {
    const { phone, path } = await queuePatrol();
    await suite.secondGuard.post(`${path}/start`);
    await synchronizeWith(phone, /finish/, dropRequest);
    const getOwnRun = () =>
      phone
        .listRecords('patrolRuns')
        .find(({ guardId }) => guardId === suite.guard.id);
    await phone.dispatch(reportPatrolSteps, {
      recordId: getOwnRun().id,
      payload: { steps: 900 },
    });
    await synchronizeWith(phone, /finish|sync/, dropRequest);
    expect(getOwnRun()).toMatchObject({ status: 'done', steps: 900 });
    await phone.synchronize();
    expect(
      await suite.manager.get(`/patrol-runs/${getOwnRun().id}`),
    ).toMatchObject({ status: 'done', steps: 900 });
  });

  it('is held and resent whole when its start is rejected', async () => {
    const { phone, path } = await queuePatrol();
    await synchronizeWith(phone, /start/, () =>
      buildErrorResponse(403, 'forbidden'),
    );
    expect(listGroups(phone)).toMatchObject([
      { items: [{ status: 'refused' }, { status: 'pending' }] },
    ]);
    await resolveFirstGroup(phone, 'resend');
    expect((await suite.manager.get(path)).status).toBe('done');
  });
});
