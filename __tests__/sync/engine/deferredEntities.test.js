import { after, before, it } from 'node:test';
import { recordPayment } from '@estatecrew/domain/payments/recordPayment.js';
import { expect } from 'expect';
import { isPendingRead } from '../../../src/services/storage/recordMap.js';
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
