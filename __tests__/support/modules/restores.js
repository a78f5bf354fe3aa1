import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { formatUnitLabel } from '@estatecrew/domain/billing/rules.js';
import {
  planReceipt,
  recordReceipt,
} from '@estatecrew/domain/payments/recordReceipt.js';
import { dropDatabase, ensureDatabase } from '../../../dev/database.js';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '../../..');

/** The shell script under `heading` in docs/operations.md. */
export async function readScript(heading) {
  const page = await readFile(
    path.join(ROOT_DIRECTORY, 'docs/operations.md'),
    'utf8',
  );
  return page.split(`\n## ${heading}\n`)[1].match(/```sh\n(.*?)\n```/s)[1];
}

/** Runs `script` in the checkout with the variables in `environment`, and resolves to its output. */
export async function runScript({ environment }, script) {
  const { stdout } = await promisify(execFile)('sh', ['-euc', script], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...environment },
  });
  return stdout;
}

/** Stops the production `server`, empties its database and deletes `server.mediaDirectory`. */
export async function eraseStorage(server) {
  const databaseName = new URL(server.databaseUrl).pathname.slice(1);
  await server.stop();
  await rm(server.mediaDirectory, { recursive: true });
  await dropDatabase(databaseName);
  await ensureDatabase(databaseName);
}

/** Queues a cash receipt for `bill` as the app does, and returns it. */
export function queueReceipt(phone, bill, amountCents, fields) {
  const { residents, units } = phone.getState().records;
  const account = {
    unitLabel: formatUnitLabel(units.get(bill.unitId)),
    resident: residents.get(bill.residentId),
    bills: [bill],
  };
  return phone.dispatch(
    recordReceipt,
    planReceipt(randomUUID(), account, {
      amountCents,
      method: 'cash',
      ...fields,
    }),
  );
}

/** As `queueReceipt`, with a sync before and after. */
export async function collectCash(phone, ...parameters) {
  await phone.synchronize();
  const receipt = await queueReceipt(phone, ...parameters);
  await phone.synchronize();
  return receipt;
}

/** The copy of a cash receipt for `bill`, as a phone reports it. `fields` holds `amountCents`. */
export const buildReceiptCopy = (
  { id, unitId, residentId, period, item, createdAt },
  fields,
) => ({
  receiptId: randomUUID(),
  method: 'cash',
  collectedAt: createdAt,
  unitId,
  residentId,
  shares: [{ billId: id, period, item, amountCents: fields.amountCents }],
  ...fields,
});
