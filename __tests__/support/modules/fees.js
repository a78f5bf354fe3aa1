import { randomUUID } from 'node:crypto';

export const createTestUnit = (manager, fields) =>
  manager.post('/units', {
    building: 'Tower 3',
    room: randomUUID().slice(0, 8),
    ...fields,
  });

/** Creates a bill of 500.00, on a new unit unless `fields` has `unitId`. */
export const createTestBill = async (manager, fields) =>
  manager.post('/bills', {
    unitId: fields?.unitId ?? (await createTestUnit(manager)).id,
    period: '2027-01',
    item: 'Property fee',
    amountCents: 50000,
    ...fields,
  });

/** Sends a cash payment, and resolves to `{ status, body }`. */
export const sendPayment = (client, bill, amountCents, fields, headers) =>
  client.request(
    'POST',
    `/bills/${bill.id}/payments`,
    { amountCents, method: 'cash', ...fields },
    headers,
  );

/** Sends a cash receipt for the unit `unitId`, and resolves to `{ status, body }`. */
export const sendReceipt = (client, unitId, amountCents, fields) =>
  client.request('POST', '/receipts', {
    unitId,
    amountCents,
    method: 'cash',
    ...fields,
  });

/** Records a cash receipt for the unit `unitId`, and resolves to it. */
export const createTestReceipt = (client, unitId, amountCents, fields) =>
  client.post('/receipts', { unitId, amountCents, method: 'cash', ...fields });

/** Posts `body` to `action` of the record at `recordPath`, with its current version. */
export const postVersioned = async (client, recordPath, action, body) =>
  client.post(`${recordPath}/${action}`, {
    version: (await client.get(recordPath)).version,
    ...body,
  });
