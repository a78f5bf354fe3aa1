import { randomUUID } from 'node:crypto';
import { createTestUnit } from './fees.js';

/** Creates a fixed monthly charge of `rateCents`, from `fromPeriod` on and due on the 15th. */
export const createTestCharge = (
  client,
  { rateCents = 31000, fromPeriod = '2027-01', ...fields } = {},
) =>
  client.post('/charges', {
    name: 'Management fee',
    basis: 'fixed',
    rates: [{ fromPeriod, rateCents }],
    dueDay: 15,
    ...fields,
  });

/** Creates a meter at 100. Unless `fields` name them, its unit and its charge of 3.50 for each m³ are new. */
export async function createTestMeter(client, fields = {}) {
  const { name = 'Water', ...meterFields } = fields;
  const charge = { name, basis: 'meter', rateCents: 350, measureUnit: 'm³' };
  return client.post('/meters', {
    unitId: fields.unitId ?? (await createTestUnit(client)).id,
    chargeId: fields.chargeId ?? (await createTestCharge(client, charge)).id,
    serialNo: `W-${randomUUID().slice(0, 6)}`,
    initialValue: 100,
    ...meterFields,
  });
}

export const postReading = (client, meter, value, fields) =>
  client.post(`/meters/${meter.id}/readings`, { value, ...fields });

export const postRun = (client, period, fields) =>
  client.post('/billing-runs', { period, ...fields });

export const undoRun = (client, run) =>
  client.post(`/billing-runs/${run.id}/undo`, { reason: 'Wrong rate' });

/** Resolves to the bills that are not void, each as `<period> <item> <debtorName> <amountCents>`, sorted. */
export const listBillTexts = async (client, query = '') =>
  (await client.get(`/bills?limit=200&${query}`))
    .filter(({ status }) => status !== 'void')
    .map(({ period, item, debtorName, amountCents }) =>
      [period, item, debtorName, amountCents].filter(Boolean).join(' '),
    )
    .sort();
