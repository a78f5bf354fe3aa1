import { after, before, describe, it } from 'node:test';
import {
  addOrderEvent,
  createOrder,
} from '@estatecrew/domain/orders/commands.js';
import { expect } from 'expect';
import { selectUnsyncedCount } from '../../src/store/selectors.js';
import { createTestPhone } from '../support/phone.js';
import { BACKENDS, startTestServer } from '../support/server.js';

const LEAK = { type: 'repair', title: 'Leak', priority: 'urgent' };

for (const backend of BACKENDS) {
  describe(`offline orders on ${backend}`, () => {
    let server;
    before(async () => {
      server = await startTestServer({ backend });
    });
    after(() => server.close());

    it('makes one order from a lost reply and its retry', async () => {
      const { clerk, manager } = await server.createCommunity();
      const phone = await createTestPhone(server).signIn(clerk);
      const photoKeys = [await phone.takePhoto()];
      await phone.dispatch(createOrder, { payload: { ...LEAK, photoKeys } });
      expect(phone.listRecords('orders')).toMatchObject([
        { number: null, draftNumber: 1 },
      ]);

      phone.intercept = async ({ url }, send) => {
        const response = await send();
        return url === '/orders'
          ? Promise.reject(new Error('timeout'))
          : response;
      };
      await phone.synchronize();
      expect(selectUnsyncedCount(phone.getState())).toBe(1);
      expect(phone.listRecords('orders')).toHaveLength(1);

      phone.intercept = (_config, send) => send();
      await phone.restart();
      await phone.synchronize();
      const orders = await manager.get('/orders');
      expect(orders).toMatchObject([
        { number: expect.stringMatching(/^RG\d{8}0001$/), photoKeys },
      ]);
      expect(phone.listRecords('orders')).toEqual(orders);
      expect([phone.getState().queueItems.length, phone.photos.size]).toEqual([
        0, 0,
      ]);
      expect(
        (await manager.request('GET', `/media/${photoKeys[0]}`)).status,
      ).toBe(200);
    });

    it('reapplies a whole chain after a conflict', async () => {
      const { technician, manager } = await server.createCommunity();
      const order = await manager.post('/orders', {
        ...LEAK,
        assigneeId: technician.id,
      });
      const phone = await createTestPhone(server).signIn(technician);
      const completion = {
        kind: 'complete',
        text: 'Fixed',
        photoKeys: [await phone.takePhoto()],
      };
      for (const payload of [
        { kind: 'accept' },
        { kind: 'start' },
        completion,
      ]) {
        await phone.dispatch(addOrderEvent, { recordId: order.id, payload });
      }
      await manager.patch(`/orders/${order.id}`, {
        version: order.version,
        title: 'Large leak',
      });
      await phone.synchronize();
      const { queueItems, workspace } = phone.getState();
      expect(queueItems.map(({ status }) => status)).toEqual([
        'conflict',
        'pending',
        'pending',
      ]);

      await workspace.resend(queueItems[0].localId);
      await phone.synchronize();
      expect(await manager.get(`/orders/${order.id}`)).toMatchObject({
        status: 'Completed',
        title: 'Large leak',
        resultNote: 'Fixed',
      });
      expect(await manager.get('/reminders')).toMatchObject([
        { kind: 'complete', orderId: order.id },
      ]);
    });
  });
}
