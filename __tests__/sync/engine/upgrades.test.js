import { describe, it } from 'node:test';
import { APP_VERSION } from '@estatecrew/domain/core/version.js';
import { entities } from '@estatecrew/domain/registry.js';
import { expect } from 'expect';
import {
  decodeCursor,
  encodeCursor,
} from '../../../backend/services/sync/cursors.js';
import { postOrder } from '../../support/modules/orders.js';
import {
  listGroupStatuses,
  queueEvent,
  queueOrder,
  setUpOfflineSuite,
  synchronizeWith,
} from '../../support/offline.js';

describe('upgrades', () => {
  const suite = setUpOfflineSuite();
  const listTitles = phone =>
    phone
      .listRecords('orders')
      .map(({ title }) => title)
      .sort();

  it('resets the cache after a migration, and spares the queue', async () => {
    const { manager, technician, server } = suite;
    const { models } = server;
    expect(await models.find('knexMigrations', {})).toHaveLength(
      models.dataVersion,
    );
    const [edited, hidden] = [
      await postOrder(manager),
      await postOrder(manager),
    ];
    const phone = await suite.openPhone(technician);
    await queueOrder(phone, { title: 'Queued' });
    await models.update('orders', { id: edited.id }, { title: 'Migrated' });
    await models.update(
      'orders',
      { id: hidden.id },
      { type: 'complaint', audience: ['manager'] },
    );
    models.dataVersion++;
    await synchronizeWith(phone, /orders/, () =>
      Promise.reject(new Error('timeout')),
    );
    expect(listTitles(phone)).toEqual(['Migrated', 'Queued']);
    expect(listGroupStatuses(phone)).toEqual(['pending']);
  });

  it('resets a cursor without a data version', async () => {
    const { cursor } = await suite.clerk.get('/sync');
    const oldCursor = encodeCursor(decodeCursor(cursor, 10).slice(0, 7));
    expect(await suite.clerk.get(`/sync?cursor=${oldCursor}`)).toMatchObject({
      resetRequired: true,
    });
  });

  it("completes an old cache's records with the entity's defaults, offline", async t => {
    const order = await postOrder(suite.manager);
    const phone = await suite.openPhone(suite.clerk);
    phone.isOnline = false;
    await queueEvent(phone, order, 'note', { text: 'Seen' });
    const { defaults } = entities.orders;
    t.after(() => Object.assign(entities.orders, { defaults }));
    entities.orders.defaults = ({ dueAt }) => ({ title: '', addedAt: dueAt });
    await phone.restart();
    const expected = { title: order.title, addedAt: order.dueAt };
    expect(phone.listRecords('orders')).toMatchObject([expected]);
    expect(phone.getState().queueItems).toMatchObject([
      { seenRecord: expected },
    ]);
  });

  it('keeps the queue and cache of an app that is older than its server', async () => {
    await postOrder(suite.manager);
    const phone = await suite.openPhone(suite.clerk);
    await queueOrder(phone, {
      title: 'Queued',
      photoKeys: [await phone.takePhoto()],
    });
    await synchronizeWith(phone, /./, (send, { headers }) => {
      expect(headers['X-App-Version']).toBe(String(APP_VERSION));
      headers['X-App-Version'] = String(APP_VERSION - 1);
      return send();
    });
    expect(phone.getState().syncError.code).toBe('app_outdated');
    expect(listGroupStatuses(phone)).toEqual(['pending']);
    expect(listTitles(phone)).toEqual(['Leak', 'Queued']);
    await phone.synchronize();
    expect(await suite.manager.get('/orders')).toHaveLength(2);
  });
});
