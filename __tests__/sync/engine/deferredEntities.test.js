import { after, before, describe, it } from 'node:test';
import { recordPayment } from '@estatecrew/domain/payments/recordPayment.js';
import { expect } from 'expect';
import { isPendingRead } from '../../../src/services/storage/recordMap.js';
import { createQuerySelector } from '../../../src/store/selectors.js';
import { createBilledUnits } from '../../support/modules/largeCommunity.js';
import { postOrder } from '../../support/modules/orders.js';
import { createTestPhone } from '../../support/phone.js';
import { startTestServer } from '../../support/server.js';

const UNIT_COUNT = 1100;

let server;
let manager;
let phone;
let bills;
before(async () => {
  server = await startTestServer();
  ({ manager } = await server.createCommunity());
  await createBilledUnits(manager, UNIT_COUNT);
  bills = await manager.get('/bills');
  phone = await createTestPhone(server).signIn(manager);
});
after(() => server.close());

/** Returns what a read of `entity` throws. */
function catchRead(entity) {
  try {
    return phone.listRecords(entity) && null;
  } catch (thrown) {
    return thrown;
  }
}

const getPaidCents = ({ id }, state = phone.getState()) =>
  state.records.bills.get(id).paidCents;

const payBill = ({ id }) =>
  manager.post(`/bills/${id}/payments`, { amountCents: 100, method: 'cash' });

it('starts and syncs orders without reading fee records, and loads an entity at its first read', async t => {
  const { mock } = t.mock.method(phone.platform.storage, 'getMany');
  const listReadEntities = () =>
    mock.calls
      .flatMap(({ arguments: [keys] }) => keys)
      .map(key => JSON.parse(phone.storedValues.get(key) ?? '{}').entity);
  await postOrder(manager);
  await phone.restart();
  await phone.synchronize();
  expect(phone.listRecords('orders')).toHaveLength(1);
  const { units, meters } = phone.getState().records;
  expect([units.hasRecords, meters.hasRecords]).toEqual([true, false]);
  expect(listReadEntities()).not.toContain('bills');

  const pendingRead = catchRead('bills');
  expect(isPendingRead(pendingRead)).toBe(true);
  await pendingRead;
  expect(phone.listRecords('bills')).toHaveLength(UNIT_COUNT);
  expect(listReadEntities()).not.toContain('units');
});

it('stores a synced change to a deferred entity beside its other records', async () => {
  await payBill(bills[0]);
  await phone.restart();
  await phone.synchronize();
  await phone.restart();
  await phone.getState().workspace.loadEntities();
  expect(getPaidCents(bills[0])).toBe(100);
  expect(phone.listRecords('bills')).toHaveLength(UNIT_COUNT);
  expect(phone.listRecords('units')).toHaveLength(UNIT_COUNT);
});

it('runs and replays a command on deferred records, offline', async () => {
  await phone.restart();
  await phone.dispatch(recordPayment, {
    recordId: bills[1].id,
    payload: { amountCents: 300, method: 'cash', temporaryReceiptNo: 'T-1' },
  });
  await phone.restart();
  expect(getPaidCents(bills[1])).toBe(300);
  expect(phone.listRecords('paymentExceptions')).toEqual([]);
  await phone.synchronize();
  expect(phone.getState().queueItems).toEqual([]);
  expect(getPaidCents(bills[1])).toBe(300);
});

it("follows another tab's write to an entity that it has not loaded", async () => {
  await phone.restart();
  const otherTab = await phone.openTab();
  await payBill(bills[2]);
  await phone.synchronize();
  await payBill(bills[3]);
  await otherTab.getState().synchronize();
  expect(
    [bills[2], bills[3]].map(bill => getPaidCents(bill, otherTab.getState())),
  ).toEqual([100, 100]);
});

it('reports a failed read of a deferred entity, and reads it again later', async t => {
  await phone.restart();
  const { loadEntities } = phone.getState().workspace;
  t.mock.method(phone.platform.storage, 'getMany', () =>
    Promise.reject(new Error('disk I/O error')),
  );
  await expect(loadEntities()).rejects.toThrow('disk I/O error');
  expect(catchRead('units')).toMatchObject({ code: 'storage_failed' });
  t.mock.restoreAll();
  await loadEntities();
  expect(phone.listRecords('units')).toHaveLength(UNIT_COUNT);
});

describe('many closed orders', () => {
  const CLOSED_COUNT = 130;
  const selectOpenOrders = () =>
    createQuerySelector('orders', { filter: { closedAt: null } })(
      phone.getState(),
    );
  const cancelOrder = ({ id, version }) =>
    manager.post(`/orders/${id}/events`, {
      kind: 'cancel',
      text: 'A duplicate',
      version,
    });
  const loadOrders = async () => {
    await phone.getState().workspace.loadEntities(['orders']);
    return phone.listRecords('orders');
  };
  let openOrder;
  before(async () => {
    [openOrder] = await manager.get('/orders');
    const orders = await Promise.all(
      Array.from({ length: CLOSED_COUNT }, () => postOrder(manager)),
    );
    // The phone first stores them among the open ones.
    await phone.synchronize();
    await Promise.all(orders.map(cancelOrder));
    await phone.synchronize();
  });

  it('starts with the open orders, and loads the closed ones at their first read', async () => {
    await phone.restart();
    expect(selectOpenOrders()).toMatchObject([{ id: openOrder.id }]);
    expect(phone.getState().records.orders.get(openOrder.id).status).toBe(
      'New',
    );
    const pendingRead = catchRead('orders');
    expect(isPendingRead(pendingRead)).toBe(true);
    await pendingRead;
    expect(phone.listRecords('orders')).toHaveLength(CLOSED_COUNT + 1);
  });

  it('opens a cache of release 2.0.0, whose chunks mix both, and moves an order that closes', async () => {
    await phone.restart();
    for (const [key, text] of phone.storedValues) {
      if (key.includes('|cache|')) {
        const { isClosed, closedIndexes, ...value } = JSON.parse(text);
        phone.storedValues.set(key, JSON.stringify(value));
      }
    }
    await phone.restart();
    expect(phone.listRecords('orders')).toHaveLength(CLOSED_COUNT + 1);

    await cancelOrder(openOrder);
    await phone.synchronize();
    await phone.restart();
    expect(selectOpenOrders()).toEqual([]);
    expect(await loadOrders()).toHaveLength(CLOSED_COUNT + 1);
  });
});
