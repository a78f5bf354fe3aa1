import { it } from 'node:test';
import { expect } from 'expect';
import { describeContract } from '../../support/contractSuite.js';
import {
  createTestCharge,
  listBillTexts,
  postRun,
  undoRun,
} from '../../support/modules/charges.js';
import {
  createTestBill,
  createTestReceipt,
  createTestUnit,
  postVersioned,
  sendPayment,
} from '../../support/modules/fees.js';
import { getOutcome } from '../../support/responses.js';

const LATE_FEE = { graceDays: 5, percent: 2, capPercent: 5 };

describeContract('billing runs', { now: '2027-01-03T09:00:00Z' }, fixture => {
  const createUnit = (ownerName, fields) =>
    createTestUnit(fixture.manager, { ownerName, ...fields });
  const setDate = date =>
    fixture.server.clock.setNow(`${date}T12:00:00Z`, { isFrozen: true });
  const getBill = async ({ id }) =>
    (await fixture.manager.get(`/bills?unitId=${id}&status=open`))[0];

  it('multiplies in exact decimals, by dated rates, intervals, scope and overrides', async () => {
    const { accountant } = fixture;
    const ana = await createUnit('Ana', { floorAreaM2: 89.35 });
    const ben = await createUnit('Ben', { building: 'B', floorAreaM2: 1.15 });
    const fee = await createTestCharge(accountant, {
      name: 'Fee',
      basis: 'area',
      dueDay: 31,
      rates: [
        { fromPeriod: '2027-02', rateCents: 110 },
        { fromPeriod: '2026-12', rateCents: 283.55 },
      ],
    });
    const parking = await createTestCharge(accountant, {
      name: 'Parking',
      fromPeriod: '2026-11',
      intervalMonths: 3,
      buildings: ['tower 3'],
    });
    await createTestCharge(accountant, {
      name: 'Lift',
      intervalMonths: 12,
      unitIds: [ben.id],
    });
    for (const [charge, terms] of [
      [fee, { discountPercent: 30, toPeriod: '2027-01' }],
      [parking, { quantity: 3 }],
      [parking, { quantity: 2 }],
      [parking, { discountPercent: 12.5 }],
    ]) {
      await accountant.post('/charge-overrides', {
        chargeId: charge.id,
        unitId: ana.id,
        reason: 'Agreed',
        ...terms,
      });
    }
    const totals = { createdCount: 3, totalCents: 17735 + 326 + 31000 };
    expect(
      await postRun(accountant, '2027-01', { dryRun: true }),
    ).toMatchObject(totals);
    expect(await listBillTexts(accountant)).toEqual([]);
    expect(await postRun(accountant, '2027-01')).toMatchObject(totals);
    expect(
      (await accountant.get('/billing-preview?period=2027-02')).charges,
    ).toMatchObject([
      { name: 'Fee', totalCents: 9956, previousCents: 18061 },
      { name: 'Parking', totalCents: 54250, previousCents: 0 },
    ]);
    await postRun(accountant, '2027-02');
    expect(await listBillTexts(accountant, 'period=2027-02')).toEqual([
      '2027-02 Fee Ana 9829',
      // In floating point, 110 × 1.15 is below 126.5.
      '2027-02 Fee Ben 127',
      '2027-02 Parking Ana 54250',
    ]);
    expect((await getBill(ben)).dueDate).toBe('2027-02-28');
  });

  it('bills once, reports the first count on a retry, and names each skipped unit', async () => {
    const { manager, accountant } = fixture;
    const area = { floorAreaM2: 50 };
    const [billed, waived, byHand] = await Promise.all(
      ['Ana', 'Ben', 'Cleo'].map(name => createUnit(name, area)),
    );
    const noArea = await createUnit('Dev');
    const charge = await createTestCharge(manager, {
      basis: 'area',
      rateCents: 100,
    });
    await createTestBill(manager, {
      unitId: byHand.id,
      item: 'MANAGEMENT  FEE',
    });
    const sendRun = () =>
      manager.post(
        '/billing-runs',
        { period: '2027-01' },
        { 'Idempotency-Key': 'run' },
      );
    expect(await Promise.all([sendRun(), sendRun()])).toMatchObject([
      { createdCount: 2 },
      { createdCount: 2 },
    ]);
    await postVersioned(
      manager,
      `/bills/${(await getBill(waived)).id}`,
      'void',
      {
        reason: 'Waived',
      },
    );
    await manager.patch(`/charges/${charge.id}`, {
      version: 1,
      name: 'Service',
    });
    expect((await postRun(accountant, '2027-01')).createdCount).toBe(0);
    const { skipped } = await postRun(manager, '2027-01', { dryRun: true });
    expect(skipped.map(({ cause, unitIds }) => [cause, unitIds])).toEqual(
      Object.entries({ noArea, waived, byHand, billed }).map(
        ([cause, { id }]) => [cause, [id]],
      ),
    );
    expect(await manager.get('/billing-runs')).toHaveLength(1);
  });

  it('undoes unpaid bills and those paid by credit, and keeps paid and waived ones', async () => {
    const { manager } = fixture;
    const [, paid, waived, prepaid] = await Promise.all(
      ['Ana', 'Ben', 'Cleo', 'Dev'].map(name => createUnit(name)),
    );
    const charge = await createTestCharge(manager, { name: 'Fee' });
    await createTestReceipt(manager, prepaid.id, 40000, {
      advanceCents: 40000,
    });
    const run = await postRun(manager, '2027-01');
    await createTestReceipt(manager, paid.id, 100);
    await postVersioned(
      manager,
      `/bills/${(await getBill(waived)).id}`,
      'void',
      {
        reason: 'Waived',
      },
    );
    await undoRun(manager, run);
    await manager.patch(`/charges/${charge.id}`, {
      version: 1,
      rates: [{ fromPeriod: '2027-01', rateCents: 3100 }],
    });
    const staleRun = { period: '2027-01', expectedCents: 62000 };
    expect(
      getOutcome(await manager.request('POST', '/billing-runs', staleRun)),
    ).toBe('422 preview_outdated');
    await postRun(manager, '2027-01');
    expect(await undoRun(manager, run)).toMatchObject({
      voidedCount: 2,
      keptCount: 2,
    });
    expect(await listBillTexts(manager)).toEqual([
      '2027-01 Fee Ana 3100',
      '2027-01 Fee Ben 31000',
      '2027-01 Fee Dev 3100',
    ]);
    expect(await manager.get('/credits')).toMatchObject([
      { remainingCents: 36900 },
    ]);
  });

  it('adds late fees after the grace days, once a month, up to the cap', async () => {
    const { manager, clerk } = fixture;
    const [, partial, disputed, held] = await Promise.all(
      ['Ana', 'Ben', 'Cleo', 'Dev'].map(name => createUnit(name)),
    );
    await createTestCharge(manager, { intervalMonths: 12, lateFee: LATE_FEE });
    await postRun(manager, '2027-01');
    await createTestReceipt(manager, partial.id, 20975);
    await clerk.post('/visits', { unitId: disputed.id, outcome: 'disputed' });
    const key = await createTestBill(manager, {
      unitId: held.id,
      item: 'Key',
      amountCents: 1,
    });
    await sendPayment(clerk, key, 30000, { temporaryReceiptNo: 'T-1' });
    async function listNewFees(date) {
      setDate(date);
      const { id } = await postRun(manager, date.slice(0, 7));
      return (await manager.get('/bills?limit=200'))
        .filter(({ billingRunId }) => id && billingRunId === id)
        .map(({ debtorName, amountCents }) => `${debtorName} ${amountCents}`)
        .sort();
    }
    const fullFees = ['Ana 620', 'Ben 201', 'Dev 20'];
    expect(await listNewFees('2027-01-20')).toEqual([]);
    expect(await listNewFees('2027-01-21')).toEqual(fullFees);
    expect(await listNewFees('2027-01-31')).toEqual([]);
    expect(await listNewFees('2027-02-25')).toEqual(fullFees);
    await undoRun(manager, (await manager.get('/billing-runs'))[0]);
    expect(await listNewFees('2027-02-26')).toEqual(fullFees);
    expect(await listNewFees('2027-03-25')).toEqual([
      'Ana 310',
      'Ben 201',
      'Dev 20',
    ]);
    expect(await listNewFees('2027-04-01')).toEqual(['Ben 201', 'Dev 20']);
  });

  it('counts the grace days of a backdated bill from its issue', async () => {
    const { manager } = fixture;
    await createTestBill(manager, {
      period: '2026-06',
      item: 'Management fee',
    });
    await createTestCharge(manager, { lateFee: LATE_FEE });
    const getLateCents = async () =>
      (await postRun(manager, '2027-01', { dryRun: true })).lateFees.totalCents;
    expect(await getLateCents()).toBe(0);
    setDate('2027-01-09');
    expect(await getLateCents()).toBe(1000);
  });

  it('voids a late fee with the bill that an undo or a sale voids', async () => {
    const { manager } = fixture;
    await createUnit('Ana');
    const sold = await createUnit('Ben');
    await createTestCharge(manager, { name: 'Fee', lateFee: LATE_FEE });
    const run = await postRun(manager, '2027-01');
    setDate('2027-01-25');
    await postRun(manager, '2027-01');
    await postVersioned(manager, `/units/${sold.id}`, 'owner-changes', {
      name: 'Cleo',
      fromDate: '2027-01-01',
    });
    expect(await listBillTexts(manager)).toEqual([
      '2027-01 Fee Ana 31000',
      '2027-01 Fee Cleo 31000',
      '2027-01 Late fee Ana 620',
    ]);
    await undoRun(manager, run);
    expect(await listBillTexts(manager)).toEqual([]);
  });

  it('rejects a charge that is ambiguous, or whose intervals would shift over billed months', async () => {
    const { manager } = fixture;
    await createUnit('Ana');
    await createTestCharge(manager, { name: 'Lift' });
    const { id, rates } = await createTestCharge(manager, {
      intervalMonths: 3,
    });
    await postRun(manager, '2027-01');
    for (const [fields, code] of [
      [{ name: ' lift' }, 'charge_exists'],
      [{ rates: [...rates, ...rates] }, 'rate_period_repeated'],
      [{ rates: [{ ...rates[0], rateCents: 1.005 }] }, 'validation_failed'],
      [{ rates: [{ ...rates[0], fromPeriod: '2027-02' }] }, 'charge_in_use'],
      [{ intervalMonths: 1 }, 'charge_in_use'],
      [{ unitIds: [] }, 'too_few'],
    ]) {
      expect(
        getOutcome(
          await manager.request('PATCH', `/charges/${id}`, {
            version: 1,
            ...fields,
          }),
        ),
      ).toBe(`422 ${code}`);
    }
    await manager.patch(`/charges/${id}`, { version: 1, isArchived: true });
    await createTestCharge(manager);
    expect((await postRun(manager, '2027-01')).createdCount).toBe(0);
  });

  it('reminds once of a month that has not been billed', async () => {
    const { manager } = fixture;
    await createUnit('Ana');
    await createTestCharge(manager);
    async function listRemindedPeriods(date) {
      setDate(date);
      return (await manager.get('/reminders')).flatMap(
        ({ details }) => details.period ?? [],
      );
    }
    expect(await listRemindedPeriods('2027-01-04')).toEqual([]);
    expect(await listRemindedPeriods('2027-01-06')).toEqual(['2027-01']);
    await postRun(manager, '2027-02');
    expect(await listRemindedPeriods('2027-01-20')).toEqual(['2027-01']);
    expect(await listRemindedPeriods('2027-02-06')).toEqual(['2027-01']);
  });
});
