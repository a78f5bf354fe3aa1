import { afterEach, it } from 'node:test';
import { getPayer } from '@estatecrew/domain/units/payers.js';
import { expect } from 'expect';
import { describeContract } from '../../support/contractSuite.js';
import { editTestMember } from '../../support/modules/accounts.js';
import {
  createTestBill,
  createTestReceipt,
  createTestUnit,
  postVersioned,
} from '../../support/modules/fees.js';
import {
  listLedgerViolations,
  readLedgerTables,
} from '../../support/modules/ledgerInvariants.js';

describeContract('residents', { now: '2027-03-10T08:00:00.000Z' }, fixture => {
  const createUnit = fields =>
    createTestUnit(fixture.accountant, { ownerName: 'Ana', ...fields });
  const sellUnit = ({ id }, fields) =>
    postVersioned(fixture.accountant, `/units/${id}`, 'owner-changes', {
      name: 'Ben',
      fromDate: '2027-03-01',
      ...fields,
    });
  const listResidents = ({ id }) =>
    fixture.clerk.get(`/residents?unitId=${id}`);
  const readStatement = residentId =>
    fixture.clerk.get(`/residents/${residentId}/statement`);
  const listAuditActions = async () =>
    (await fixture.manager.get('/audit-log?topic=fees'))
      .map(({ action }) => action)
      .sort();

  afterEach(async () => {
    const tables = await readLedgerTables(fixture.server, fixture.project.id);
    expect(listLedgerViolations(tables)).toEqual([]);
  });

  it("corrects the owner through either route, and leaves a bill's and a receipt's names", async () => {
    const { accountant, clerk } = fixture;
    const unit = await createUnit();
    const bill = await createTestBill(accountant, { unitId: unit.id });
    const receipt = await createTestReceipt(clerk, unit.id, 100);
    await accountant.patch(`/units/${unit.id}`, {
      version: 1,
      ownerName: 'Anna',
    });
    expect(await listResidents(unit)).toMatchObject([
      { id: unit.ownerId, name: 'Anna', role: 'owner' },
    ]);
    await clerk.patch(`/residents/${unit.ownerId}`, {
      version: 2,
      phone: '555 0199',
    });
    expect(await clerk.get('/units?search=5550199')).toMatchObject([
      { ownerName: 'Anna', ownerPhone: '555 0199' },
    ]);
    expect(await clerk.get(`/bills/${bill.id}`)).toMatchObject({
      debtorName: 'Ana',
    });
    expect(await clerk.get(`/receipts/${receipt.id}`)).toMatchObject(receipt);
    expect(await listAuditActions()).toEqual(['residentRenamed']);
  });

  it("names an unknown owner, and hides residents and the unit's note from other roles", async () => {
    const { accountant, clerk, guard } = fixture;
    const unit = await createUnit({ ownerName: null, note: 'Dog' });
    for (const [role, name] of [
      ['owner', 'Ana'],
      ['tenant', 'Mei Wong'],
    ]) {
      await accountant.post('/residents', {
        unitId: unit.id,
        role,
        name,
        email: 'home@example.com',
      });
    }
    const references = (await listResidents(unit)).map(
      each => each.paymentReference,
    );
    expect([...new Set(references)]).toEqual(
      Array(2).fill(expect.stringMatching(/^RG-\w{5}$/)),
    );
    expect(await clerk.get('/units?search=wong')).toMatchObject([
      { ownerId: unit.ownerId, ownerName: 'Ana' },
    ]);
    expect(await guard.get('/units?search=wong')).toEqual([]);
    expect(JSON.stringify(await guard.get('/sync'))).not.toMatch(
      /Wong|"Ana"|Dog|home@/,
    );
  });

  it("leaves the seller's debt off the buyer's account, and finds the payer of any date", async () => {
    const { accountant, clerk } = fixture;
    const unit = await createUnit();
    const unitId = unit.id;
    await createTestBill(accountant, { unitId });
    await accountant.post('/residents', { unitId, role: 'owner', name: 'Co' });
    await accountant.post('/residents', {
      unitId,
      role: 'tenant',
      name: 'Mei',
      fromDate: '2027-02-10',
      toDate: '2027-03-05',
    });
    const sold = await sellUnit(unit);
    expect(sold).toMatchObject({ ownerName: 'Ben', version: 2 });
    const residents = await listResidents(unit);
    expect(
      Object.fromEntries(residents.map(({ name, toDate }) => [name, toDate])),
    ).toEqual({
      Ana: '2027-02-28',
      Co: '2027-02-28',
      Mei: '2027-03-05',
      Ben: null,
    });
    expect(
      [
        ['2027-02-09', 'tenant'],
        ['2027-02-28'],
        ['2027-03-01'],
        ['2027-03-05', 'tenant'],
        ['2027-03-06', 'tenant'],
      ].map(query => getPayer(residents, ...query).name),
    ).toEqual(['Ana', 'Ana', 'Ben', 'Mei', 'Ben']);
    expect(await readStatement(sold.ownerId)).toMatchObject({
      lines: [],
      closingCents: 0,
    });
    await expect(createTestReceipt(clerk, unitId, 100)).rejects.toThrow(
      'amount_exceeds_balance',
    );
    expect(
      await createTestReceipt(clerk, unitId, 100, {
        method: 'bank-transfer',
        paidOn: '2027-02-28',
      }),
    ).toMatchObject({ payerName: 'Ana' });
    for (const period of ['2027-02', '2027-03']) {
      await accountant.post('/bills/generate', {
        period,
        item: 'Lift',
        amountCents: 100,
      });
    }
    expect(await clerk.get('/bills?search=Lift')).toMatchObject([
      { debtorName: 'Ben' },
      { debtorName: 'Ana' },
    ]);
    expect(await listAuditActions()).toContain('ownerChanged');
  });

  it('keeps the owners contiguous, and applies a future sale on its date', async () => {
    const { accountant, server } = fixture;
    const unit = await createUnit();
    expect(await sellUnit(unit, { fromDate: '2027-03-20' })).toMatchObject({
      ownerName: 'Ana',
    });
    await expect(sellUnit(unit, { fromDate: '2027-03-19' })).rejects.toThrow(
      'owner_change_too_early',
    );
    const { id } = (await listResidents(unit)).find(
      ({ name }) => name === 'Ben',
    );
    const editBuyer = fields =>
      accountant.patch(`/residents/${id}`, { version: 1, ...fields });
    await expect(editBuyer({ toDate: '2027-04-01' })).rejects.toThrow(
      'owner_needs_successor',
    );
    await editBuyer({ fromDate: '2027-03-15' });
    expect(await accountant.get(`/residents/${unit.ownerId}`)).toMatchObject({
      toDate: '2027-03-14',
    });
    server.clock.setNow('2027-03-15T00:00:00.000Z', { isFrozen: true });
    expect(await accountant.get(`/units/${unit.id}`)).toMatchObject({
      ownerId: id,
      ownerName: 'Ben',
      ownerChangesOn: null,
    });
  });

  it("transfers arrears and credit, and keeps a reversal of the seller's money with the seller", async () => {
    const { manager, clerk, server } = fixture;
    const unit = await createUnit();
    for (const period of ['2027-01', '2027-02']) {
      await createTestBill(manager, { unitId: unit.id, period });
    }
    server.clock.setNow('2027-03-11T08:00:00.000Z', { isFrozen: true });
    const receipt = await createTestReceipt(clerk, unit.id, 25000, {
      advanceCents: 5000,
    });
    const { ownerId } = await sellUnit(unit, { transfersBalance: true });
    const listBalances = async () =>
      (await Promise.all([unit.ownerId, ownerId].map(readStatement))).map(
        ({ closingCents }) => closingCents,
      );
    expect(await listBalances()).toEqual([0, 75000]);
    expect(await clerk.get('/bills?status=open')).toMatchObject([
      { debtorName: 'Ben', amountCents: 50000, dueDate: '2027-02-28' },
      { debtorName: 'Ben', amountCents: 30000, dueDate: '2027-01-31' },
    ]);
    await manager.post(`/receipts/${receipt.id}/reverse`, {
      reason: 'Forged note',
    });
    expect(await listBalances()).toEqual([25000, 75000]);
  });

  it('does not archive a unit with credit, or change the currency of a receipt', async () => {
    const { manager, project } = fixture;
    const { id } = await createUnit();
    await createTestReceipt(manager, id, 100, { advanceCents: 100 });
    await expect(
      manager.patch(`/units/${id}`, { version: 1, isArchived: true }),
    ).rejects.toThrow('unit_has_credit');
    await expect(
      manager.patch(`/projects/${project.id}`, { version: 1, currency: 'JPY' }),
    ).rejects.toThrow('currency_in_use');
  });

  it("gives a new unit its building's collector, until that collector leaves", async () => {
    const { manager, clerk } = fixture;
    await createUnit();
    await manager.post('/bills/assign', {
      buildings: ['Tower 3'],
      collectorId: clerk.id,
    });
    const { id } = await createUnit({ building: 'tower 3' });
    await manager.post('/bills/generate', {
      period: '2027-03',
      item: 'Fee',
      amountCents: 100,
    });
    expect(await manager.get(`/bills?unitId=${id}`)).toMatchObject([
      { collectorId: clerk.id },
    ]);
    expect(await createUnit({ building: 'Tower 4' })).toMatchObject({
      collectorId: null,
    });
    await editTestMember(manager, clerk, { status: 'removed' });
    expect(await createUnit()).toMatchObject({ collectorId: null });
  });

  it("matches a label's parts in order", async () => {
    for (const building of ['5', '6', '7']) {
      for (const entrance of ['5', '6', '7']) {
        await createUnit({ building, entrance, room: '501' });
      }
    }
    const searchUnits = async text =>
      (
        await fixture.clerk.get(`/units?search=${encodeURIComponent(text)}`)
      ).map(unit => unit.building + unit.entrance);
    expect(await searchUnits('7-7-501')).toEqual(['77']);
    expect(await searchUnits('6栋7单元5')).toEqual(['67']);
    expect(await searchUnits('7-501')).toEqual(['57', '67', '75', '76', '77']);
    expect(await searchUnits('7 %')).toEqual([]);
  });
});
