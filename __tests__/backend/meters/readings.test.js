import { it } from 'node:test';
import { renderBillPages } from '@estatecrew/domain/ledger/printedPages.js';
import { getTranslator } from '@estatecrew/domain/locales/translators.js';
import { listDoubtfulReadings } from '@estatecrew/domain/meters/rules.js';
import { createFormats } from '@estatecrew/domain/printing/formats.js';
import { expect } from 'expect';
import { describeContract } from '../../support/contractSuite.js';
import { sendMemberChange } from '../../support/modules/accounts.js';
import {
  createTestMeter,
  postReading,
  postRun,
  undoRun,
} from '../../support/modules/charges.js';
import { getOutcome } from '../../support/responses.js';

const getTime = day => `2027-01-${day}T09:00:00.000Z`;
const REPLACEMENT = { finalValue: 112.3, serialNo: 'NEW-1', initialValue: 0.2 };

describeContract('meter readings', { now: getTime('01') }, fixture => {
  const setDay = day =>
    fixture.server.clock.setNow(getTime(day), { isFrozen: true });
  const previewRun = (period = '2027-01') =>
    postRun(fixture.manager, period, { dryRun: true });
  const sendCorrection = ({ id, version }, value) =>
    fixture.technician.request('PATCH', `/meter-readings/${id}`, {
      version,
      value,
    });

  it('bills the use across a replacement once, and prints the readings and the rate', async () => {
    const { manager, technician, project } = fixture;
    const meter = await createTestMeter(manager, { serialNo: 'OLD-1' });
    const replaceMeter = () =>
      technician.post(`/meters/${meter.id}/replacements`, REPLACEMENT);
    expect((await previewRun()).skipped).toMatchObject([
      { cause: 'noReading' },
    ]);
    await postReading(technician, meter, 110.1);
    await replaceMeter();
    expect(await replaceMeter()).toMatchObject({
      id: meter.id,
      serialNo: 'NEW-1',
    });
    setDay(20);
    await postReading(technician, meter, 4.3);
    expect((await postRun(manager, '2027-01')).totalCents).toBe(5740);
    await postReading(technician, meter, 5.3);
    expect((await previewRun()).totalCents).toBe(0);
    expect((await previewRun('2027-02')).totalCents).toBe(350);

    const [bill] = await manager.get('/bills');
    const { html } = renderBillPages(
      createFormats(getTranslator('en'), { ...project, currency: 'USD' }, 'en'),
      [{ bill, unit: { room: '101' }, resident: {} }],
    );
    expect(html.replace(/(<[^>]+>|\s)+/g, ' ')).toContain(
      'Meter OLD-1 100 → 112.3 (1 Jan 2027) Meter NEW-1 0.2 (1 Jan 2027) → 4.3 (20 Jan 2027) Use 16.4 m³ Rate $3.50 per m³',
    );
    expect(JSON.stringify((await technician.get('/sync')).changes)).not.toMatch(
      /Cents/,
    );
  });

  it('keeps a lower reading for review, and accepts it once the mistyped one is corrected', async () => {
    const { manager, technician } = fixture;
    const meter = await createTestMeter(manager);
    await postReading(technician, meter, 110);
    const mistyped = await postReading(technician, meter, 1200);
    const lower = await postReading(technician, meter, 130);
    expect([mistyped.isJump, lower.status]).toEqual([true, 'review']);
    expect(getOutcome(await sendCorrection(mistyped, 109))).toBe(
      '422 reading_too_low',
    );
    await sendCorrection(mistyped, 120);
    const run = await postRun(manager, '2027-01');
    expect(run.totalCents).toBe(10500);
    expect(getOutcome(await sendCorrection(lower, 131))).toBe(
      '422 reading_billed',
    );
    await undoRun(manager, run);
    await technician.post(`/meter-readings/${lower.id}/discard`, {
      version: 1,
    });
    await manager.patch(`/meters/${meter.id}`, {
      version: 1,
      initialValue: 105,
    });
    expect((await postRun(manager, '2027-01')).totalCents).toBe(5250);
  });

  it("doubts a meter's first reading by the other meters, although it arrived before theirs", async () => {
    const { manager, technician } = fixture;
    const { chargeId, unitId } = await createTestMeter(manager);
    const readings = [];
    for (const value of [4700, 12, 15, 9]) {
      const meter = await manager.post('/meters', {
        chargeId,
        unitId,
        serialNo: `W-${value}`,
        initialValue: 0,
      });
      readings.push(await postReading(technician, meter, value));
    }
    expect(
      listDoubtfulReadings(readings, await manager.get('/meters')),
    ).toEqual([readings[0]]);
  });

  it('never rejects a late reading, and never counts its use twice', async () => {
    const { manager, technician } = fixture;
    const meter = await createTestMeter(manager);
    const sendLate = async (value, day) =>
      (
        await postReading(technician, meter, value, {
          occurredAt: getTime(day),
          seenSerialNo: meter.serialNo,
        })
      ).status;
    setDay(12);
    await postReading(manager, meter, 105);
    await postRun(manager, '2027-01');
    setDay(15);
    await manager.post(`/meters/${meter.id}/replacements`, REPLACEMENT);
    setDay(20);
    expect(await sendLate(103, 11)).toBe('covered');
    expect(await sendLate(108, 13)).toBe('unbilled');
    expect(await sendLate(113, 14)).toBe('review');
    expect(await sendLate(114, 16)).toBe('review');
    await manager.patch(`/meters/${meter.id}`, {
      version: 1,
      isArchived: true,
    });
    await sendMemberChange(manager, technician, { roles: ['security'] });
    await sendLate(109, 14);
    expect(await manager.get('/meter-readings')).toHaveLength(7);
    expect((await previewRun('2027-02')).totalCents).toBe(2555);
  });

  it("adds a unit's meters to one bill, and does not carry a free month's use forward", async () => {
    const { manager } = fixture;
    const kitchen = await createTestMeter(manager);
    const { unitId, chargeId } = kitchen;
    const bathroom = await createTestMeter(manager, { unitId, chargeId });
    await manager.post('/charge-overrides', {
      unitId,
      chargeId,
      reason: 'Burst pipe',
      discountPercent: 100,
      toPeriod: '2027-01',
    });
    await postReading(manager, kitchen, 900);
    expect((await postRun(manager, '2027-01')).createdCount).toBe(0);
    await postReading(manager, kitchen, 901);
    expect((await previewRun('2027-02')).skipped).toMatchObject([
      { cause: 'meterLeftOut' },
    ]);
    await postReading(manager, bathroom, 102);
    expect(await postRun(manager, '2027-02')).toMatchObject({
      createdCount: 1,
      totalCents: 1050,
    });
  });
});
