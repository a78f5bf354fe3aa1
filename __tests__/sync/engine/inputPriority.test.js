import { EventEmitter, once } from 'node:events';
import { describe, it } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { expect } from 'expect';
import { LEAK, queueOrder, setUpOfflineSuite } from '../../support/offline.js';

describe('the priority of a touch', () => {
  const suite = setUpOfflineSuite();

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
      send().finally(() => events.emit('response'));
    phone.getState().workspace.deferSync(once(events, 'expiry'));
    const syncing = phone.synchronize();
    await once(events, 'response');
    expect(await suite.manager.get('/orders')).toMatchObject([LEAK]);
    expect(phone.getState().queueItems).toMatchObject([{ status: 'pending' }]);

    events.emit('expiry');
    await syncing;
    expect(phone.getState().queueItems).toEqual([]);
  });
});
