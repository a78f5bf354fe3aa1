import { test } from 'node:test';
import { DAY_MS } from '@estatecrew/domain/core/time.js';
import { expect } from 'expect';
import { describeContract } from '../../support/contractSuite.js';
import {
  completeOrder,
  createOrderInStatus,
  postEvent,
  requestEvent,
} from '../../support/modules/orders.js';
import { summarizeRejection } from '../../support/responses.js';

const CHARGE = {
  isChargeable: true,
  costLines: [
    { label: 'Valve', amountCents: 1999 },
    { label: 'Labour', amountCents: 3000 },
  ],
};

describeContract(
  'chargeable orders',
  { now: '2030-03-04T10:00:00.000Z' },
  fixture => {
    const createUnit = room =>
      fixture.manager.post('/units', {
        building: '3',
        room,
        ownerName: 'Mrs Adams',
      });

    /** `staff` replaces the `clerk` who creates the order, or the `technician` who completes it. */
    async function createCharge(fields, staff) {
      const community = { ...fixture, ...staff };
      return completeOrder(
        community.technician,
        await createOrderInStatus(community, 'InProgress', fields),
        CHARGE,
      );
    }

    test('verification after a rejection raises one bill for the latest lines', async () => {
      const { manager, clerk, technician } = fixture;
      const unit = await createUnit('1204');
      let order = await createCharge({ unitId: unit.id });
      order = await postEvent(clerk, order, 'reject', {
        text: 'Labour is free',
      });
      order = await completeOrder(technician, order, {
        ...CHARGE,
        costLines: CHARGE.costLines.slice(0, 1),
      });
      expect(await clerk.get('/bills')).toEqual([]);
      await Promise.all(
        [manager, clerk].map(client => requestEvent(client, order, 'verify')),
      );
      expect(
        (await requestEvent(manager, order, 'confirm-charge')).status,
      ).toBe(422);
      const { billId } = await clerk.get(`/orders/${order.id}`);
      expect(await clerk.get('/bills')).toMatchObject([
        {
          id: billId,
          orderId: order.id,
          amountCents: 1999,
          period: '2030-03',
          debtorName: 'Mrs Adams',
          item: `Leak · ${order.number}`,
        },
      ]);
      expect(
        await clerk.get(
          `/residents/${unit.ownerId}/statement?from=2030-03-01&to=2030-03-31`,
        ),
      ).toMatchObject({ closingCents: 1999 });
    });

    test('the bill goes to a tenant who called, and otherwise to the owner at completion', async () => {
      const { server, manager } = fixture;
      const { id: unitId } = await createUnit('1204');
      await manager.post('/residents', {
        unitId,
        role: 'tenant',
        name: 'Mei Wong',
      });
      const orders = [
        await createCharge({ unitId, residentName: 'mei wong' }),
        await createCharge({ unitId, residentName: 'A neighbour' }),
      ];
      server.clock.advance(2 * DAY_MS);
      const { version } = await manager.get(`/units/${unitId}`);
      await manager.post(`/units/${unitId}/owner-changes`, {
        version,
        fromDate: '2030-03-05',
        name: 'The buyer',
      });
      const debtorNames = [];
      for (const order of orders) {
        const { billId } = await postEvent(manager, order, 'verify');
        debtorNames.push((await manager.get(`/bills/${billId}`)).debtorName);
      }
      expect(debtorNames).toEqual(['Mei Wong', 'Mrs Adams']);
    });

    test('an order that its assignee or a guard verifies waits until the office confirms or waives its charge', async () => {
      const { manager, clerk, secondClerk, guard } = fixture;
      const { id: unitId } = await createUnit('1204');
      const orders = [];
      for (const [verifier, staff] of [
        [clerk, { technician: clerk }],
        [guard, { clerk: guard }],
      ]) {
        const order = await postEvent(
          verifier,
          await createCharge({ unitId }, staff),
          'verify',
        );
        expect(order).toMatchObject({
          status: 'Verified',
          billId: null,
          closedAt: null,
        });
        expect(
          (await requestEvent(verifier, order, 'confirm-charge')).status,
        ).toBe(403);
        orders.push(order);
      }
      await postEvent(secondClerk, orders[0], 'confirm-charge');
      await postEvent(clerk, orders[1], 'waive-charge', {
        text: 'Our own fault',
      });
      expect(await clerk.get('/bills')).toMatchObject([
        { orderId: orders[0].id, amountCents: 4999 },
      ]);
      expect(
        (await clerk.get('/orders')).filter(({ closedAt }) => !closedAt),
      ).toEqual([]);
      expect(
        (await manager.get('/audit-log?topic=fees'))
          .map(({ action }) => action)
          .sort(),
      ).toEqual(['orderChargeWaived', 'orderCharged']);
    });

    test('a verified repair leaves its device normal while its charge waits', async () => {
      const { manager, guard } = fixture;
      const { id: unitId } = await createUnit('1204');
      const { id: deviceId } = await manager.post('/devices', {
        code: 'G1',
        name: 'Gate',
      });
      const fields = { type: 'equipment-repair', unitId, deviceId };
      await postEvent(
        guard,
        await createCharge(fields, { clerk: guard }),
        'verify',
      );
      expect((await guard.get(`/devices/${deviceId}`)).status).toBe('normal');
    });

    test('a charge needs a unit, an amount, a resident of that unit and a plain signature', async () => {
      const { technician } = fixture;
      const { id: unitId } = await createUnit('1204');
      const { ownerId: residentId } = await createUnit('1205');
      const order = await createOrderInStatus(fixture, 'InProgress');
      const completion = {
        ...CHARGE,
        unitId,
        text: 'Fixed',
        photoKeys: [await technician.uploadPhoto()],
      };
      for (const [fields, code, path] of [
        [{ unitId: null }, 'charge_needs_unit', 'unitId'],
        [{ costLines: [] }, 'charge_needs_amount', 'costLines'],
        [
          { costLines: [{ label: 'Refund', amountCents: -1 }] },
          'validation_failed',
          'costLines[0].amountCents',
        ],
        [{ residentId }, 'reference_not_found', 'residentId'],
        [{ signature: 'M1 1"/><script>' }, 'validation_failed', 'signature'],
      ]) {
        const response = await requestEvent(technician, order, 'complete', {
          ...completion,
          ...fields,
        });
        expect(summarizeRejection(response)).toEqual([422, code, path]);
      }
      expect(
        await postEvent(technician, order, 'complete', completion),
      ).toMatchObject({ unitId, costCents: 4999 });
    });
  },
);
