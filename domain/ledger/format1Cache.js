import { formatUnitLabel } from '../billing/rules.js';
import { sumCents } from '../money/money.js';
import { RECEIPT_DEFAULTS, toShare } from '../payments/receipts.js';
import { describeFirstOwner } from '../units/residents.js';
import { groupByField } from './lookups.js';

function toReceipt({ units, members }, record, fields) {
  const unit = units.get(record.unitId);
  const receipt = { ...RECEIPT_DEFAULTS, ...record, ...fields };
  return {
    ...receipt,
    payerName: unit?.ownerName ?? null,
    unitLabel: unit ? formatUnitLabel(unit) : null,
    collectorName: members.get(record.collectorId)?.name ?? null,
    postedOn: record.paidOn,
    cashCents:
      record.method === 'cash' && !record.exceptionId ? receipt.amountCents : 0,
  };
}

const listReceipts = records => [
  ...Array.from(records.payments.values(), payment =>
    toReceipt(records, payment, {
      kind: payment.reversedPaymentId ? 'reversal' : 'receipt',
      reversedReceiptId: payment.reversedPaymentId,
      postedCents: payment.amountCents,
      shares: [toShare(payment)],
    }),
  ),
  ...Array.from(records.paymentExceptions.values(), exception => [
    toReceipt(records, exception, {
      heldCents: exception.amountCents,
      reason: null,
    }),
    exception.refundedCents > 0 &&
      toReceipt(records, exception, {
        id: `${exception.id}-refund`,
        kind: 'refund',
        amountCents: -exception.refundedCents,
        exceptionId: exception.id,
        reason: exception.refundNote,
        handoverId: exception.refundHandoverId,
      }),
  ])
    .flat()
    .filter(Boolean),
];

/**
 * Derives, by entity, the records that the server's migration adds to those of format 1.
 * They complete an upgraded phone's cached `records` until its first sync.
 */
export function deriveLedgerRecords(records) {
  const receipts = listReceipts(records);
  const heldCash = groupByField(
    receipts.filter(({ cashCents, handoverId }) => cashCents && !handoverId),
    'collectorId',
  );
  return {
    receipts,
    residents: Array.from(records.units.values(), unit => ({
      ...describeFirstOwner(unit),
      version: 1,
      createdAt: unit.createdAt,
      updatedAt: unit.updatedAt,
    })),
    cashBalances: Array.from(heldCash, ([id, entries]) => ({
      id,
      cashCents: sumCents(entries, ({ cashCents }) => cashCents),
      entryCount: entries.length,
    })),
  };
}
