import { it } from 'node:test';
import { addDays } from '@estatecrew/domain/core/time.js';
import { formatUnitLabel } from '@estatecrew/domain/billing/rules.js';
import { expect } from 'expect';
import { editTestMember } from '../../support/modules/accounts.js';
import { describeBackends } from '../../support/contractSuite.js';
import {
  createTestBill,
  createTestUnit,
  sendPayment,
} from '../../support/modules/fees.js';
import { getOutcome } from '../../support/responses.js';

const OWNER = { ownerName: 'Elena Chen', ownerPhone: '+86 138-0013-8000' };

describeBackends('units and bills', server => {
  it('sorts units naturally, finds them as typed, and rejects a repeat', async () => {
    const { manager } = await server.createCommunity();
    await createTestUnit(manager, { building: 'Tower 13', room: '1204' });
    await createTestUnit(manager, { room: '1204', ...OWNER });
    await createTestUnit(manager, { room: '201' });
    const findLabels = async search =>
      (await manager.get(`/units?search=${encodeURIComponent(search)}`)).map(
        formatUnitLabel,
      );

    expect(await findLabels('')).toEqual([
      'Tower 3 · 201',
      'Tower 3 · 1204',
      'Tower 13 · 1204',
    ]);
    expect(await findLabels('1204')).toHaveLength(2);
    for (const search of [
      '3-1204',
      '3 1204',
      '3栋1204室',
      '３－１２０４',
      'tower 3 12',
      'elena',
      '13800138000',
      '0013 8000',
    ]) {
      expect([search, await findLabels(search)]).toEqual([
        search,
        ['Tower 3 · 1204'],
      ]);
    }
    expect(await findLabels('-')).toEqual([]);
    expect(
      getOutcome(
        await manager.request('POST', '/units', {
          building: ' tower3',
          room: '１２０４',
        }),
      ),
    ).toBe('422 unit_exists');
  });

  it("moves a renamed unit's bills with it", async () => {
    const { manager } = await server.createCommunity();
    const bill = await createTestBill(manager);
    await manager.patch(`/units/${bill.unitId}`, {
      version: 1,
      building: 'Annex',
    });
    expect(
      await manager.get('/bills?building=Annex&search=annex'),
    ).toMatchObject([{ id: bill.id, version: 1 }]);
  });

  it('normalizes a period, and rejects bad periods and amounts', async () => {
    const { manager } = await server.createCommunity();
    const { id, ...bill } = await createTestBill(manager, {
      period: '2027-1',
    });
    expect(await manager.get(`/bills/${id}`)).toMatchObject({
      period: '2027-01',
      status: 'unpaid',
      payments: [],
    });
    for (const fields of [
      { period: '2027-13' },
      { amountCents: 0 },
      { amountCents: -1 },
      { amountCents: 1.5 },
    ]) {
      const { status, body } = await manager.request('POST', '/bills', {
        ...bill,
        ...fields,
      });
      expect([status, Object.keys(body.error.fields)]).toEqual([
        422,
        Object.keys(fields),
      ]);
    }
  });

  it('previews a run, rounds half up, and bills nobody twice', async () => {
    const { manager } = await server.createCommunity();
    await createTestUnit(manager, { room: '1', floorAreaM2: 89.3 });
    await createTestUnit(manager, { room: '2' });
    await createTestUnit(manager, { building: 'Annex', floorAreaM2: 100 });
    const requestGeneration = fields =>
      manager.post('/bills/generate', {
        period: '2027-01',
        item: 'Property fee',
        rateCentsPerM2: 235,
        ...fields,
      });
    const summary = {
      billCount: 1,
      totalCents: 20986,
      alreadyBilledCount: 0,
      missingAreaCount: 1,
    };

    expect(
      await requestGeneration({ buildings: ['Tower 3'], dryRun: true }),
    ).toEqual(summary);
    expect(await manager.get('/bills')).toEqual([]);
    expect(await requestGeneration({ buildings: ['Tower 3'] })).toEqual(
      summary,
    );
    await Promise.all([
      requestGeneration({ item: 'property  FEE' }),
      requestGeneration({ period: '2027-1' }),
    ]);
    expect(await manager.get('/bills')).toMatchObject([
      { amountCents: 23500 },
      { amountCents: 20986 },
    ]);
  });

  it('keeps totals above 2^31 exact', async () => {
    const { manager } = await server.createCommunity();
    await createTestUnit(manager);
    await createTestUnit(manager);
    const amountCents = 3_000_000_001;
    expect(
      await manager.post('/bills/generate', {
        period: '2027-01',
        item: 'Roof',
        amountCents,
      }),
    ).toMatchObject({ totalCents: 6_000_000_002 });
    for (const bill of await manager.get('/bills')) {
      await sendPayment(manager, bill, amountCents);
    }
    expect(
      await manager.post('/handovers', {
        collectorId: manager.id,
        countedCents: 6_000_000_001,
      }),
    ).toMatchObject({ differenceCents: -1 });
  });

  it('edits and voids a bill only without a net payment', async () => {
    const { manager, clerk } = await server.createCommunity();
    const bill = await createTestBill(manager);
    const path = `/bills/${bill.id}`;
    const editBill = async (client, version) =>
      getOutcome(
        await client.request('PATCH', path, { version, amountCents: 40000 }),
      );
    const voidBill = async () =>
      getOutcome(
        await manager.request('POST', `${path}/void`, {
          version: 2,
          reason: 'Mistake',
        }),
      );

    expect(await editBill(clerk, 1)).toBe('403 forbidden');
    expect(await editBill(manager, 1)).toBe('200');
    expect(await editBill(manager, 1)).toBe('409 version_conflict');
    const { body } = await sendPayment(clerk, bill, 100);
    expect(await editBill(manager, 2)).toBe('422 bill_has_payments');
    expect(await voidBill()).toBe('422 bill_has_payments');
    await manager.post(`/payments/${body.data.id}/reverse`, {
      reason: 'Mistake',
    });
    expect(await voidBill()).toBe('200');
    expect(getOutcome(await sendPayment(clerk, bill, 100))).toBe(
      '422 bill_void',
    );
  });

  it("assigns a building's present and future bills, and passes them on at a removal", async () => {
    const { manager, clerk, secondClerk, guard } =
      await server.createCommunity();
    const { unitId } = await createTestBill(manager);
    const assignTower = async ({ id }) =>
      getOutcome(
        await manager.request('POST', '/bills/assign', {
          collectorId: id,
          buildings: ['Tower 3'],
        }),
      );

    expect(await assignTower(guard)).toBe('422 member_cannot_collect');
    expect(await assignTower(clerk)).toBe('200');
    const laterBill = await createTestBill(manager, {
      unitId,
      period: '2027-02',
    });
    expect(await manager.get(`/bills?collectorId=${clerk.id}`)).toHaveLength(2);
    await manager.post('/bills/assign', {
      collectorId: null,
      billIds: [laterBill.id],
    });
    await editTestMember(manager, clerk, {
      status: 'removed',
      reassignToId: secondClerk.id,
    });
    expect(await manager.get('/bills')).toMatchObject([
      { collectorId: null },
      { collectorId: secondClerk.id },
    ]);
  });

  it('shows no other role an owner, a bill or a payment', async () => {
    const { manager, clerk, technician, inspector, guard } =
      await server.createCommunity();
    const { id: unitId } = await createTestUnit(manager, {
      room: '1',
      ...OWNER,
    });
    const bill = await createTestBill(manager, { unitId });
    const recordsByPath = {
      '/bills': bill,
      '/payments': (await sendPayment(clerk, bill, 50000)).body.data,
      '/payment-exceptions': (
        await sendPayment(clerk, bill, 1, { temporaryReceiptNo: 'T-1' })
      ).body.data,
      '/visits': await clerk.post('/visits', { unitId, outcome: 'disputed' }),
      '/handovers': await manager.post('/handovers', {
        collectorId: clerk.id,
        countedCents: 0,
      }),
    };
    await editTestMember(manager, clerk, { roles: ['repair'] });
    const secrets = new RegExp(
      [
        'Elena',
        '138-?0013',
        ...Object.values(recordsByPath).map(({ id }) => id),
      ].join('|'),
    );

    for (const client of [technician, inspector, guard, clerk]) {
      for (const [path, { id }] of Object.entries(recordsByPath)) {
        expect(getOutcome(await client.request('GET', path))).toBe(
          '403 forbidden',
        );
        expect(getOutcome(await client.request('GET', `${path}/${id}`))).toBe(
          '403 forbidden',
        );
      }
      for (const path of ['/sync', '/units', `/units/${unitId}`]) {
        const text = JSON.stringify(await client.get(path));
        expect(text).toContain(unitId);
        expect(text).not.toMatch(secrets);
      }
      expect(await client.get('/units?search=Elena')).toEqual([]);
      expect(await client.get('/units?search=13800138000')).toEqual([]);
    }
  });

  it("rejects another project's unit on an order or a bill", async () => {
    const { manager } = await server.createCommunity();
    const { id: unitId } = await createTestUnit(
      (await server.createCommunity()).manager,
    );
    await expect(createTestBill(manager, { unitId })).rejects.toThrow(
      'reference_not_found',
    );
    await expect(
      manager.post('/orders', {
        type: 'repair',
        title: 'Leak',
        priority: 'low',
        unitId,
      }),
    ).rejects.toThrow('reference_not_found');
  });

  it('rejects a change of currency once a bill exists', async () => {
    const { manager, project } = await server.createCommunity();
    const path = `/projects/${project.id}`;
    const { version } = await manager.patch(path, {
      version: project.version,
      currency: 'EUR',
    });
    await createTestBill(manager);
    expect(
      getOutcome(
        await manager.request('PATCH', path, { version, currency: 'JPY' }),
      ),
    ).toBe('422 currency_in_use');
  });

  it('reminds of a promise once, on its date, unless it is paid', async context => {
    context.after(() => server.clock.reset());
    const { manager, clerk } = await server.createCommunity();
    const promisedOn = addDays(server.clock.getNow().slice(0, 10), 2);
    const [unpaidBill, paidBill] = [
      await createTestBill(manager),
      await createTestBill(manager),
    ];
    for (const { unitId } of [unpaidBill, paidBill]) {
      await clerk.post('/visits', {
        unitId,
        outcome: 'promised',
        promisedOn,
      });
    }
    await sendPayment(clerk, paidBill, 50000);

    server.clock.setNow(`${promisedOn}T07:00:00.000Z`);
    expect(await clerk.get('/reminders')).toEqual([]);
    for (const time of ['08:00', '12:00']) {
      server.clock.setNow(`${promisedOn}T${time}:00.000Z`);
      expect(await clerk.get('/reminders')).toMatchObject([
        { kind: 'payment-promise', recordId: unpaidBill.unitId },
      ]);
    }
  });
});
