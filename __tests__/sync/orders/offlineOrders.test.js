import { describe, it } from 'node:test';
import { HOUR_MS } from '@estatecrew/domain/core/time.js';
import { editOrder } from '@estatecrew/domain/orders/commands.js';
import { expect } from 'expect';
import {
  selectNotSentCount,
  selectUnsyncedCount,
} from '../../../src/store/selectors.js';
import { dropResponse } from '../../support/networkFaults.js';
import {
  LEAK,
  listGroups,
  listGroupStatuses,
  queueEvent,
  queueOrder,
  queueRepair,
  resolveFirstGroup,
  setUpOfflineSuite,
  synchronizeWith,
} from '../../support/offline.js';
import { BACKENDS } from '../../support/server.js';

for (const backend of BACKENDS) {
  describe(`offline orders on ${backend}`, () => {
    const suite = setUpOfflineSuite({ backend });
    const getOrder = ({ id }) => suite.manager.get(`/orders/${id}`);
    const renameOrder = async order =>
      suite.manager.patch(`/orders/${order.id}`, {
        version: (await getOrder(order)).version,
        title: 'Large leak',
      });

    async function openAssignedOrder() {
      const { manager, technician } = suite;
      const order = await manager.post('/orders', {
        ...LEAK,
        assigneeId: technician.id,
      });
      return { order, phone: await suite.openPhone(technician) };
    }

    async function expectRepairAsNote(phone, order, photoKey) {
      await phone.synchronize();
      const [{ status, causes }] = listGroups(phone);
      expect(status).toBe('conflict');
      expect(phone.getState().workspace.canReapply(causes[0])).toBe(false);

      await resolveFirstGroup(phone, 'postAsNote');
      const { events } = await getOrder(order);
      expect(
        events.filter(({ actorId }) => actorId === suite.technician.id),
      ).toMatchObject([{ kind: 'note', text: 'Fixed', photoKeys: [photoKey] }]);
      expect(
        (await suite.manager.request('GET', `/media/${photoKey}`)).status,
      ).toBe(200);
      expect(phone.getState().queueItems).toEqual([]);
    }

    it('makes one order from a lost response and its retry', async () => {
      const phone = await suite.openPhone(suite.clerk);
      const photoKeys = await Promise.all([1, 2, 3].map(phone.takePhoto));
      await queueOrder(phone, { photoKeys });
      expect(phone.listRecords('orders')).toMatchObject([
        { number: null, draftNumber: 1 },
      ]);

      await synchronizeWith(phone, /orders/, dropResponse);
      expect(selectUnsyncedCount(phone.getState())).toBe(1);
      expect(phone.listRecords('orders')).toHaveLength(1);
      expect(phone.photos.size).toBe(3);

      await phone.restart();
      await phone.synchronize();
      const orders = await suite.manager.get('/orders?include=events');
      expect(orders).toMatchObject([{ number: 'RG202703100001', photoKeys }]);
      expect(phone.listRecords('orders')).toEqual(orders);
      expect(phone.getState().queueItems).toEqual([]);
      expect(phone.photos.size).toBe(0);
    });

    it('reapplies a whole chain with its original times', async () => {
      const { order, phone } = await openAssignedOrder();
      suite.server.clock.advance(HOUR_MS);
      await queueRepair(phone, order);
      suite.server.clock.advance(HOUR_MS);
      await renameOrder(order);
      await phone.synchronize();
      expect(listGroups(phone)).toMatchObject([
        {
          status: 'conflict',
          items: [{ seenRecord: { title: 'Leak' } }, {}, {}],
        },
      ]);
      expect(selectNotSentCount(phone.getState())).toBe(1);
      expect(phone.listRecords('orders')).toMatchObject([
        { title: 'Large leak', status: 'Assigned' },
      ]);

      await resolveFirstGroup(phone, 'resend');
      expect(await getOrder(order)).toMatchObject({
        title: 'Large leak',
        resultNote: 'Fixed',
        completedAt: '2027-03-10T09:00:00.000Z',
      });
    });

    it('keeps text and photos through a reassignment', async () => {
      const { order, phone } = await openAssignedOrder();
      const photoKey = await queueRepair(phone, order);
      await suite.manager.post(`/orders/${order.id}/events`, {
        kind: 'assign',
        version: order.version,
        assigneeId: suite.secondTechnician.id,
      });
      await expectRepairAsNote(phone, order, photoKey);
    });

    it('keeps text and photos through a conflicting claim', async () => {
      const { manager, technician, secondTechnician } = suite;
      const order = await manager.post('/orders', LEAK);
      const phone = await suite.openPhone(technician);
      const secondPhone = await suite.openPhone(secondTechnician);
      await queueEvent(phone, order, 'assign', { assigneeId: technician.id });
      const photoKey = await queueRepair(phone, order);
      await queueEvent(secondPhone, order, 'assign', {
        assigneeId: secondTechnician.id,
      });
      await secondPhone.synchronize();
      await expectRepairAsNote(phone, order, photoKey);
      expect((await getOrder(order)).assigneeId).toBe(secondTechnician.id);
    });

    it('sends notes and other records past a conflict', async () => {
      const { order, phone } = await openAssignedOrder();
      await queueEvent(phone, order, 'note', { text: 'On my way' });
      await queueEvent(phone, order, 'accept');
      await queueEvent(phone, order, 'note', { text: 'Arrived' });
      await queueOrder(phone);
      await renameOrder(order);
      await phone.synchronize();
      expect(phone.getState().queueItems).toMatchObject([
        { status: 'conflict', payload: { kind: 'accept' } },
      ]);
      expect((await getOrder(order)).events.slice(-2)).toMatchObject([
        { text: 'On my way' },
        { text: 'Arrived' },
      ]);
      expect(await suite.manager.get('/orders')).toHaveLength(2);
    });

    it('does not hold an action that was taken after a conflict appeared', async () => {
      const { order, phone } = await openAssignedOrder();
      await queueEvent(phone, order, 'accept');
      await renameOrder(order);
      await phone.synchronize();
      await queueRepair(phone, order);
      expect(phone.listRecords('orders')[0].status).toBe('Completed');
      await resolveFirstGroup(phone, 'discard');
      expect((await getOrder(order)).status).toBe('Completed');
    });

    it("detects another member's change in the middle of a chain", async () => {
      const { order, phone } = await openAssignedOrder();
      await queueRepair(phone, order);
      await synchronizeWith(phone, /events/, dropResponse);
      await renameOrder(order);
      await phone.synchronize();
      expect(listGroups(phone)).toMatchObject([
        { status: 'conflict', causes: [{ payload: { kind: 'start' } }] },
      ]);
    });

    it('does not conflict with its own edit after a lost response', async () => {
      const order = await suite.clerk.post('/orders', LEAK);
      const phone = await suite.openPhone(suite.clerk);
      const queueTitle = (title, version) =>
        phone.dispatch(editOrder, {
          recordId: order.id,
          payload: { title },
          version,
        });
      await queueTitle('First');
      await synchronizeWith(phone, /orders/, dropResponse);
      const [{ version: formVersion }] = phone.listRecords('orders');
      await phone.synchronize();
      await queueTitle('Second', formVersion);
      await phone.synchronize();
      expect((await getOrder(order)).title).toBe('Second');
    });

    describe('a rejected order', () => {
      async function openRejectedOrder() {
        const phone = await suite.openPhone(suite.clerk);
        const photoKeys = await Promise.all([1, 2].map(phone.takePhoto));
        phone.photos.set(photoKeys[1], new Blob(['not an image']));
        const order = await queueOrder(phone, { photoKeys });
        await queueEvent(phone, order, 'note', { text: 'Called again' });
        await phone.synchronize();
        await phone.restart();
        return { phone, order, photoKeys };
      }

      it('keeps its content and dependents until it is edited and resent', async () => {
        const { phone, order, photoKeys } = await openRejectedOrder();
        expect(listGroups(phone)).toMatchObject([
          {
            status: 'refused',
            items: [
              { error: { code: 'unsupported_media' } },
              { payload: { kind: 'note' } },
            ],
          },
        ]);
        expect(selectUnsyncedCount(phone.getState())).toBe(0);
        expect(phone.photos.size).toBe(2);

        await expect(
          resolveFirstGroup(phone, 'resend', { ...LEAK, title: '' }),
        ).rejects.toMatchObject({ fields: { title: { code: 'required' } } });
        expect(listGroupStatuses(phone)).toEqual(['refused']);
        await resolveFirstGroup(phone, 'resend', {
          ...LEAK,
          photoKeys: [photoKeys[0]],
        });
        expect(await getOrder(order)).toMatchObject({
          photoKeys: [photoKeys[0]],
          events: [{ kind: 'create' }, { text: 'Called again' }],
        });
      });

      it('is discarded with its dependents and photos', async () => {
        const { phone } = await openRejectedOrder();
        await resolveFirstGroup(phone, 'discard');
        expect(phone.getState().queueItems).toEqual([]);
        expect(phone.photos.size).toBe(0);
        expect(await suite.manager.get('/orders')).toEqual([]);
      });
    });
  });
}
