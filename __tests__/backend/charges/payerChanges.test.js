import { afterEach, it } from 'node:test';
import { expect } from 'expect';
import { describeContract } from '../../support/contractSuite.js';
import {
  createTestCharge,
  createTestMeter,
  listBillTexts,
  postReading,
  postRun,
  undoRun,
} from '../../support/modules/charges.js';
import {
  createTestReceipt,
  createTestUnit,
  postVersioned,
} from '../../support/modules/fees.js';
import {
  listLedgerViolations,
  readLedgerTables,
} from '../../support/modules/ledgerInvariants.js';

describeContract('payer changes', { now: '2027-01-01T09:00:00Z' }, fixture => {
  async function setUpUnit(chargeFields) {
    const { manager } = fixture;
    const unit = await createTestUnit(manager, { ownerName: 'Seller' });
    const charge = await createTestCharge(manager, {
      name: 'Fee',
      ...chargeFields,
    });
    const findResident = async name =>
      (await manager.get('/residents')).find(each => each.name === name);
    return {
      manager,
      unit,
      charge,
      sellUnit: (fromDate, fields) =>
        postVersioned(manager, `/units/${unit.id}`, 'owner-changes', {
          name: 'Buyer',
          fromDate,
          ...fields,
        }),
      async editResident(name, fields) {
        const { id, version } = await findResident(name);
        await manager.patch(`/residents/${id}`, { version, ...fields });
      },
      async getBalances() {
        const balances = {};
        for (const { id, name } of await manager.get('/residents')) {
          balances[name] = (
            await manager.get(`/residents/${id}/statement`)
          ).closingCents;
        }
        return balances;
      },
    };
  }

  const setDate = date =>
    fixture.server.clock.setNow(`${date}T09:00:00Z`, { isFrozen: true });

  afterEach(async () => {
    const tables = await readLedgerTables(fixture.server, fixture.project.id);
    expect(listLedgerViolations(tables)).toEqual([]);
  });

  it('splits a quarter by days between an owner, a tenant and a buyer', async () => {
    const { manager, unit, sellUnit } = await setUpUnit({
      rateCents: 10000,
      intervalMonths: 3,
      payerRole: 'tenant',
    });
    await manager.post('/residents', {
      unitId: unit.id,
      role: 'tenant',
      name: 'Tenant',
      fromDate: '2027-01-31',
      toDate: '2027-03-01',
    });
    await sellUnit('2027-02-10');
    await postRun(manager, '2027-01');
    expect(await listBillTexts(manager)).toEqual([
      '2027-01 Fee Buyer 3333',
      '2027-01 Fee Seller 3333',
      '2027-01 Fee Tenant 3334',
    ]);
  });

  it('corrects billed months, credits the seller, and follows a corrected date', async () => {
    const { manager, unit, sellUnit, editResident, getBalances } =
      await setUpUnit();
    await postRun(manager, '2027-01');
    await postRun(manager, '2027-02');
    await createTestReceipt(manager, unit.id, 62000);
    await sellUnit('2027-01-16');
    expect(await listBillTexts(manager)).toEqual([
      '2027-01 Fee Buyer 16000',
      '2027-01 Fee Seller 15000',
      '2027-02 Fee Buyer 31000',
    ]);
    expect(await getBalances()).toEqual({ Seller: -47000, Buyer: 47000 });
    await editResident('Buyer', { fromDate: '2027-02-15' });
    expect(await getBalances()).toEqual({ Seller: -15500, Buyer: 15500 });
    for (const period of ['2027-01', '2027-02']) {
      expect((await postRun(manager, period)).createdCount).toBe(0);
    }
  });

  it('leaves the seller nothing after a transfer of the balance', async () => {
    const { manager, unit, sellUnit, getBalances } = await setUpUnit();
    await postRun(manager, '2027-01');
    await createTestReceipt(manager, unit.id, 10000);
    await sellUnit('2027-01-16', { transfersBalance: true });
    expect(await getBalances()).toEqual({ Seller: 0, Buyer: 21000 });
  });

  it('shares an adjustment, and keeps a waiver', async () => {
    const { manager, sellUnit, getBalances } = await setUpUnit();
    await postRun(manager, '2027-01');
    await postRun(manager, '2027-02');
    const [february, january] = await manager.get('/bills');
    const reason = 'Agreed';
    await postVersioned(manager, `/bills/${february.id}`, 'void', { reason });
    await postVersioned(manager, `/bills/${january.id}`, 'adjustments', {
      amountCents: -15500,
      reason,
    });
    await sellUnit('2027-01-16');
    await postRun(manager, '2027-02');
    expect(await getBalances()).toEqual({ Seller: 7500, Buyer: 8000 });
  });

  it('moves billed days to a tenant only from a stated date', async () => {
    const { manager, unit, editResident, getBalances } = await setUpUnit({
      payerRole: 'tenant',
    });
    await postRun(manager, '2027-01');
    await manager.post('/residents', {
      unitId: unit.id,
      role: 'tenant',
      name: 'Tenant',
    });
    expect(await getBalances()).toEqual({ Seller: 31000, Tenant: 0 });
    await editResident('Tenant', { fromDate: '2027-01-11' });
    await editResident('Tenant', { toDate: '2027-01-30' });
    expect(await getBalances()).toEqual({ Seller: 11000, Tenant: 20000 });
  });

  it("bills the buyer's share again after an undo that kept the seller's", async () => {
    const { manager, unit, charge, sellUnit, getBalances } = await setUpUnit();
    await sellUnit('2027-01-16');
    const run = await postRun(manager, '2027-01');
    await createTestReceipt(manager, unit.id, 15000);
    await undoRun(manager, run);
    await manager.patch(`/charges/${charge.id}`, {
      version: 1,
      rates: [{ fromPeriod: '2027-01', rateCents: 3100 }],
    });
    await postRun(manager, '2027-01');
    expect((await postRun(manager, '2027-01')).createdCount).toBe(0);
    expect(await getBalances()).toEqual({ Seller: 0, Buyer: 1600 });
  });

  for (const [title, saleValue, expected] of [
    ['at a reading on the date', 102, { Seller: 200, Buyer: 3800 }],
    ['by days without one', null, { Seller: 3000, Buyer: 1000 }],
  ]) {
    for (const isBilledFirst of [false, true]) {
      it(`splits meter use ${title}, with isBilledFirst ${isBilledFirst}`, async () => {
        const { manager, unit, charge, sellUnit, getBalances } =
          await setUpUnit({
            basis: 'meter',
            rateCents: 100,
          });
        const meter = await createTestMeter(manager, {
          unitId: unit.id,
          chargeId: charge.id,
        });
        setDate('2027-01-16');
        await (saleValue && postReading(manager, meter, saleValue));
        setDate('2027-01-21');
        await postReading(manager, meter, 140);
        await (isBilledFirst && postRun(manager, '2027-02'));
        await sellUnit('2027-01-16');
        await postRun(manager, '2027-02');
        expect(await getBalances()).toEqual(expected);
      });
    }
  }
});
