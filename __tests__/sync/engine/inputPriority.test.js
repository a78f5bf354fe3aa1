import { EventEmitter, once } from 'node:events';
import { describe, it, mock } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { createOrder } from '@estatecrew/domain/orders/commands.js';
import { expect } from 'expect';
import { LEAK, queueOrder, setUpOfflineSuite } from '../../support/offline.js';

const NO_EXPIRY = new Promise(() => {});

const listDraftNumbers = ({ records }) =>
  [...records.orders.values()].map(({ draftNumber }) => draftNumber);

describe('the priority of a touch', () => {
  const suite = setUpOfflineSuite();

  /** Resolves once the lock is held: the test phone's storage takes only microtasks. */
  async function reserveQueue(phone, expiry = NO_EXPIRY) {
    phone.getState().workspace.reserveQueue(expiry);
    await setImmediate();
  }

  it('stores the action without a read, and still reports a failed write', async () => {
    const phone = await suite.openPhone(suite.clerk);
    await reserveQueue(phone);
    phone.isStorageFull = true;
    await expect(queueOrder(phone)).rejects.toMatchObject({
      code: 'storage_failed',
    });

    phone.isStorageFull = false;
    await reserveQueue(phone);
    const getItem = mock.method(phone.platform.storage, 'getItem');
    await queueOrder(phone);
    expect(getItem.mock.callCount()).toBe(0);
    await phone.restart();
    expect(phone.listRecords('orders')).toMatchObject([LEAK]);
  });

  it('serializes actions that arrive before or during a reservation', async () => {
    const phone = await suite.openPhone(suite.clerk);
    await Promise.all([reserveQueue(phone), queueOrder(phone)]);
    await reserveQueue(phone);
    await Promise.all([queueOrder(phone), queueOrder(phone)]);
    expect(listDraftNumbers(phone.getState())).toEqual([1, 2, 3]);
  });

  it('makes another tab wait for the expiry, and then sees its action', async () => {
    const phone = await suite.openPhone(suite.clerk);
    const { getState } = await phone.openTab();
    const events = new EventEmitter();
    await reserveQueue(phone, once(events, 'expiry'));
    const dispatching = getState().workspace.dispatch(createOrder, {
      payload: LEAK,
    });
    await setImmediate();
    expect(getState().queueItems).toEqual([]);

    events.emit('expiry');
    await dispatching;
    await reserveQueue(phone);
    await queueOrder(phone);
    expect(listDraftNumbers(phone.getState())).toEqual([1, 2]);
  });

  it("stores the user's action before an edit of the sync engine", async () => {
    const phone = await suite.openPhone(suite.clerk);
    await queueOrder(phone);
    const events = new EventEmitter();
    // The touch begins while a pull is stored, which then removes the sent item.
    phone.onWrite = entries => {
      if (Object.keys(entries).some(key => key.endsWith('|cache|state'))) {
        phone.onWrite = () => {};
        phone.getState().workspace.deferSync(once(events, 'expiry'));
        events.emit('touch');
      }
    };
    const syncing = phone.synchronize();
    await once(events, 'touch');
    await setImmediate();
    await queueOrder(phone);
    expect(phone.getState().queueItems).toMatchObject([
      { status: 'acknowledged' },
      { status: 'pending' },
    ]);

    events.emit('expiry');
    await syncing;
    expect(phone.getState().queueItems).toMatchObject([{ status: 'pending' }]);
  });

  it("handles the server's response only after the expiry", async () => {
    const phone = await suite.openPhone(suite.clerk);
    await queueOrder(phone);
    const events = new EventEmitter();
    phone.intercept = (_config, send) =>
      send().finally(() => events.emit('reply'));
    phone.getState().workspace.deferSync(once(events, 'expiry'));
    const syncing = phone.synchronize();
    await once(events, 'reply');
    expect(await suite.manager.get('/orders')).toMatchObject([LEAK]);
    expect(phone.getState().queueItems).toMatchObject([{ status: 'pending' }]);

    events.emit('expiry');
    await syncing;
    expect(phone.getState().queueItems).toEqual([]);
  });
});
