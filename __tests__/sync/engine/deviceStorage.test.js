import { describe, it } from 'node:test';
import { DAY_MS } from '@estatecrew/domain/core/time.js';
import {
  addOrderEvent,
  createOrder,
} from '@estatecrew/domain/orders/commands.js';
import { expect } from 'expect';
import {
  LEAK,
  queueEvent,
  queueOrder,
  setUpOfflineSuite,
} from '../../support/offline.js';

describe('device storage', () => {
  const suite = setUpOfflineSuite();

  it('loses and repeats nothing when the app is killed after any write', async () => {
    let killCount = 0;
    for (let isKilled = true; isKilled; killCount++) {
      const phone = await suite.openPhone(suite.clerk);
      const order = await queueOrder(phone, {
        photoKeys: [await phone.takePhoto()],
      });
      await queueEvent(phone, order, 'cancel', { text: 'Logged twice' });
      let writeCount = 0;
      phone.onWrite = () => writeCount++ === killCount && phone.kill();
      await phone.synchronize();
      isKilled = !phone.isRunning();

      phone.onWrite = () => {};
      await phone.restart();
      const getLocalOrder = () => phone.getState().records.orders.get(order.id);
      expect(getLocalOrder().events).toMatchObject([
        { kind: 'create' },
        { kind: 'cancel' },
      ]);
      await phone.synchronize();
      expect(phone.getState().queueItems).toEqual([]);
      expect(await suite.manager.get(`/orders/${order.id}`)).toEqual({
        ...getLocalOrder(),
        status: 'Cancelled',
      });
    }
    expect(killCount).toBeGreaterThan(4);
  });

  it('rejects new work while it is full, and keeps what is queued', async () => {
    const phone = await suite.openPhone(suite.clerk);
    await queueOrder(phone);
    phone.isStorageFull = true;
    await expect(queueOrder(phone, { title: 'Lamp' })).rejects.toMatchObject({
      code: 'storage_failed',
    });
    await phone.synchronize();
    expect(phone.getState().syncError.code).toBe('storage_failed');
    expect(phone.listRecords('orders')).toMatchObject([LEAK]);

    phone.isStorageFull = false;
    await phone.synchronize();
    await phone.restart();
    expect(phone.listRecords('orders')).toEqual(
      await suite.manager.get('/orders?include=events'),
    );
    expect(phone.getState().queueItems).toEqual([]);
  });

  it('opens offline after a sign-in on full storage', async () => {
    const phone = await suite.openPhone(suite.guard);
    await phone.getState().signOut();
    phone.isStorageFull = true;
    await phone.signIn(suite.clerk);
    phone.isStorageFull = false;
    await phone.getState().workspace.synchronize();
    await phone.restart();
    expect(phone.getState().hasWorkingSet).toBe(true);
  });

  it('stores all commands of an action, or none', async () => {
    const phone = await suite.openPhone(suite.clerk);
    const order = await queueOrder(phone);
    const cancellation = {
      command: addOrderEvent,
      recordId: order.id,
      payload: { kind: 'cancel', text: 'Logged twice' },
    };
    await expect(
      phone.getState().workspace.dispatchAll([cancellation, cancellation]),
    ).rejects.toMatchObject({ code: 'invalid_transition' });
    await phone.restart();
    expect(phone.listRecords('orders')).toMatchObject([{ status: 'New' }]);
  });

  it('never takes a failed read for an empty queue', async context => {
    const phone = await suite.openPhone(suite.clerk);
    await queueOrder(phone);
    context.mock.method(phone.platform.storage, 'getMany', () =>
      Promise.reject(new Error('disk I/O error')),
    );
    await phone.restart();
    expect(phone.getState()).toMatchObject({
      isStarted: false,
      workspace: null,
      startError: { code: 'storage_failed' },
    });
    context.mock.restoreAll();
    await phone.getState().start();
    expect(phone.getState().queueItems).toHaveLength(1);
  });

  it('leaves the storage of a newer app version untouched', async () => {
    const phone = await suite.openPhone(suite.clerk);
    const expected = new Map(phone.storedValues.set('formatVersion', '999'));
    await phone.restart();
    await phone.synchronize();
    expect(phone.getState().startError.code).toBe('storage_too_new');
    expect(phone.storedValues).toEqual(expected);
  });

  it('rewrites one chunk for one changed record', async () => {
    const [order] = await Promise.all(
      Array.from({ length: 90 }, () => suite.manager.post('/orders', LEAK)),
    );
    const phone = await suite.openPhone(suite.clerk);
    await suite.manager.post(`/orders/${order.id}/events`, {
      kind: 'note',
      text: 'Seen',
    });
    const writtenKeys = [];
    phone.onWrite = entries => writtenKeys.push(...Object.keys(entries));
    await phone.synchronize();
    expect(writtenKeys.filter(key => /cache\|\d/.test(key))).toHaveLength(1);
  });

  it('leaves no photo behind if the app is killed as a sent item is removed', async () => {
    const phone = await suite.openPhone(suite.clerk);
    await queueOrder(phone, { photoKeys: [await phone.takePhoto()] });
    phone.onWrite = () =>
      [...phone.storedValues.keys()].some(key => key.includes('|queue|')) ||
      phone.kill();
    await phone.synchronize();
    expect([phone.isRunning(), phone.photos.size]).toEqual([false, 0]);
  });

  it('stores the responses to a long queue in few writes', async () => {
    const phone = await suite.openPhone(suite.clerk);
    const orderCount = 20;
    for (let index = 0; index < orderCount; index++) {
      await queueOrder(phone);
    }
    let writeCount = 0;
    phone.onWrite = entries => {
      writeCount += Object.keys(entries).some(key => key.includes('|queue|'));
    };
    await phone.synchronize();
    expect(phone.getState().queueItems).toEqual([]);
    expect(await suite.manager.get('/orders')).toHaveLength(orderCount);
    // On a frozen clock: one for the first response, and one for each of the last five.
    expect(writeCount).toBeLessThanOrEqual(6);
  });

  it('syncs from the start when a chunk is missing', async () => {
    const order = await suite.manager.post('/orders', LEAK);
    const phone = await suite.openPhone(suite.clerk);
    const [key] = [...phone.storedValues].find(([, text]) =>
      text.includes(order.id),
    );
    phone.storedValues.delete(key);
    await phone.restart();
    await phone.synchronize();
    expect(phone.listRecords('orders')).toEqual([order]);
  });

  it("deletes abandoned photos after a day, but not those of anyone's queue or drafts", async () => {
    const phone = await suite.openPhone(suite.clerk);
    const [queuedKey, draftKey] = await Promise.all(
      [1, 2, 3].map(phone.takePhoto),
    );
    await queueOrder(phone, { photoKeys: [queuedKey] });
    await phone
      .getState()
      .workspace.drafts.save('newOrder', { photoKeys: [draftKey] });
    await phone.getState().signOut();
    await phone.signIn(suite.guard);
    expect(phone.photos.size).toBe(3);
    suite.server.clock.advance(DAY_MS + 1);
    await phone.restart();
    expect(new Set(phone.photos.keys())).toEqual(
      new Set([queuedKey, draftKey]),
    );
  });

  describe('shared by two tabs', () => {
    async function openTabs(client) {
      const phone = await suite.openPhone(client);
      const stores = [phone.store, await phone.openTab()];
      return {
        phone,
        stores,
        workspaces: stores.map(store => store.getState().workspace),
      };
    }

    it("sends each tab's work once", async () => {
      const { phone, workspaces } = await openTabs(suite.clerk);
      const urls = [];
      phone.intercept = ({ url }, send) => urls.push(url) && send();
      await Promise.all(
        workspaces.map(({ dispatch }) =>
          dispatch(createOrder, { payload: LEAK }),
        ),
      );
      await Promise.all(workspaces.map(({ synchronize }) => synchronize()));
      expect(urls.filter(url => url === '/orders')).toHaveLength(2);
      expect(
        workspaces.map(each => each.getServerRecords().orders.size),
      ).toEqual([2, 2]);
    });

    it('continues in one tab the chain that the other began', async () => {
      const { id } = await suite.manager.post('/orders', {
        ...LEAK,
        assigneeId: suite.technician.id,
      });
      const { workspaces } = await openTabs(suite.technician);
      for (const [index, kind] of ['accept', 'start'].entries()) {
        await workspaces[index].dispatch(addOrderEvent, {
          recordId: id,
          payload: { kind },
        });
      }
      await workspaces[0].synchronize();
      expect((await suite.manager.get(`/orders/${id}`)).status).toBe(
        'InProgress',
      );
    });
  });
});
