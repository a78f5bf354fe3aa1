import { randomUUID } from 'node:crypto';
import { addMilliseconds, HOUR_MS } from '@estatecrew/domain/core/time.js';
import { formatTemporaryNumber } from '@estatecrew/domain/payments/queuedMoney.js';
import { reportReceipts } from '@estatecrew/domain/restores/recoveredReceipts.js';

/** A clerk's phone reports a payment on the wrong flat, and its reversal, as it would after a restore. */
export async function seedRestores({ runCommand, listRecords, now }) {
  const [bill] = await listRecords('bills', {
    filter: { status: 'unpaid' },
    sort: ['sortKey', 'id'],
  });
  const { unitId, residentId, period, item, amountCents } = bill;
  const receiptId = randomUUID();
  const money = { amountCents, method: 'cash' };
  await runCommand('clerk', now, reportReceipts, {
    copies: [
      {
        ...money,
        receiptId,
        receiptNo: 'R000912',
        temporaryReceiptNo: formatTemporaryNumber(receiptId),
        collectedAt: addMilliseconds(now, -27 * HOUR_MS),
        unitId,
        residentId,
        shares: [{ billId: bill.id, period, item, amountCents }],
        corrections: [
          {
            ...money,
            id: randomUUID(),
            kind: 'reversal',
            receiptNo: 'R000913',
            createdAt: addMilliseconds(now, -26 * HOUR_MS),
            reason: 'Entered on the wrong flat',
          },
        ],
      },
    ],
  });
}
