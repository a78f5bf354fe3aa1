import { describe, it } from 'node:test';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@estatecrew/domain/core/time.js';
import {
  addTrackPoints,
  startPatrolRun,
} from '@estatecrew/domain/patrol/runCommands.js';
import { expect } from 'expect';
import {
  queueOrder,
  setUpOfflineSuite,
  synchronizeWith,
} from '../../support/offline.js';
import { createTestRun, getLocation } from '../../support/modules/patrols.js';
import { createTestPhone } from '../../support/phone.js';

const ACTION_TIME = '2027-03-10T09:00:00.000Z';

describe('a wrong device clock', () => {
  const suite = setUpOfflineSuite();

  async function expectActionTime(phone) {
    await queueOrder(phone);
    suite.server.clock.advance(3 * HOUR_MS);
    await phone.synchronize();
    expect(await suite.manager.get('/orders?include=events')).toMatchObject([
      {
        number: 'RG202703100001',
        createdAt: ACTION_TIME,
        dueAt: '2027-03-10T11:00:00.000Z',
        events: [{ receivedAt: '2027-03-10T12:00:00.000Z' }],
      },
    ]);
  }

  for (const dayCount of [-400, 400]) {
    it(`is corrected when it is off by ${dayCount} days from sign-in`, async () => {
      const phone = createTestPhone(suite.server);
      phone.clockErrorMs = dayCount * DAY_MS;
      await phone.signIn(suite.clerk);
      suite.server.clock.advance(HOUR_MS);
      await phone.restart();
      await expectActionTime(phone);
    });
  }

  for (const minuteCount of [-1440, -20, 20, 1440]) {
    for (const isRestarted of [false, true]) {
      it(`is corrected when it jumps by ${minuteCount} minutes after the last sync${isRestarted ? ', across a restart' : ''}`, async () => {
        const phone = await suite.openPhone(suite.clerk);
        suite.server.clock.advance(HOUR_MS);
        phone.clockErrorMs = minuteCount * MINUTE_MS;
        if (isRestarted) {
          await phone.restart();
        }
        await expectActionTime(phone);
      });
    }
  }

  for (const dayCount of [-1, 1]) {
    it(`retimes only the work after a jump of ${dayCount} day on a phone that sleeps`, async () => {
      const phone = await suite.openPhone(suite.clerk);
      const sleepForHour = () => {
        suite.server.clock.advance(HOUR_MS);
        phone.sleepMs += HOUR_MS;
      };
      sleepForHour();
      await queueOrder(phone);
      phone.clockErrorMs = dayCount * DAY_MS;
      sleepForHour();
      await queueOrder(phone);
      sleepForHour();
      await phone.synchronize();
      expect(await suite.manager.get('/orders')).toMatchObject([
        { createdAt: '2027-03-10T10:00:00.000Z' },
        { createdAt: ACTION_TIME },
      ]);
    });
  }

  it('gives track points the same correction', async () => {
    const { run } = await createTestRun(suite);
    const phone = await suite.openPhone(suite.guard);
    phone.clockErrorMs = 10 * MINUTE_MS;
    await phone.dispatch(startPatrolRun, { recordId: run.id });
    suite.server.clock.advance(HOUR_MS);
    const at = phone.getState().workspace.getNow();
    await phone.dispatch(addTrackPoints, {
      recordId: run.id,
      payload: { points: [{ at, accuracyM: 5, ...getLocation(0) }] },
    });
    suite.server.clock.advance(HOUR_MS);
    await phone.synchronize();
    expect(
      await suite.manager.get(`/track-batches?runId=${run.id}`),
    ).toMatchObject([{ points: [{ at: ACTION_TIME }] }]);
  });

  it('never reads earlier than the last sync', async () => {
    const phone = await suite.openPhone(suite.clerk);
    phone.clockErrorMs = -DAY_MS;
    await phone.restart();
    expect(phone.getState().workspace.getNow()).toBe(
      phone.getState().lastSyncAt,
    );
  });

  it('takes no measurement from a response that waited while the phone slept', async () => {
    const phone = await suite.openPhone(suite.clerk);
    await synchronizeWith(phone, /sync/, send =>
      send().finally(() => {
        suite.server.clock.advance(HOUR_MS);
        phone.sleepMs += HOUR_MS;
      }),
    );
    expect(phone.getState().workspace.getNow()).toBe(ACTION_TIME);
  });

  describe('that jumps 40 days ahead', () => {
    async function openPhoneAfterJump(isOnline) {
      const phone = await suite.openPhone(suite.clerk);
      const { workspace } = phone.getState();
      Object.assign(phone, { isOnline, clockErrorMs: 40 * DAY_MS });
      await phone.synchronize();
      return { phone, workspace };
    }

    it('locks nothing while the server responds', async () => {
      const { phone, workspace } = await openPhoneAfterJump(true);
      expect(phone.getState().workspace).toBe(workspace);
    });

    for (const [name, recovery] of Object.entries({
      'the server responds': { isOnline: true },
      'the clock is set right': { clockErrorMs: 0 },
    })) {
      it(`needs no sign-in once ${name}`, async () => {
        const { phone } = await openPhoneAfterJump(false);
        Object.assign(phone, recovery);
        await phone.synchronize();
        expect(phone.getState()).toMatchObject({
          hasWorkingSet: true,
          isSessionExpired: false,
        });
      });
    }

    it("does not offer the locked session's token to another server", async () => {
      const { phone } = await openPhoneAfterJump(false);
      await phone
        .getState()
        .saveSettings({ serverUrl: `${suite.server.url}/other` });
      expect(await phone.platform.tokenStore.read()).toBeNull();
    });
  });
});
