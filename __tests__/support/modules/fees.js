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
