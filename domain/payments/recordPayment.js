import { FEE_ROLES } from '../billing/rules.js';
import { defineCommand } from '../core/command.js';
import { defineBooleanField, defineIdField } from '../core/fields.js';
import { deriveId } from '../core/ids.js';
import { formatNeutralMoney } from '../money/money.js';
import { holdMoney } from './exceptions.js';
import {
  assertNothingHeld,
  createNumberTakenError,
  defineEscalation,
  describeMoney,
  findRepeat,
  findRepeatedReceiptNo,
  moneySchema,
} from './queuedMoney.js';
import { assertWithinBalance, postReceipt } from './receipts.js';

const getMoneyId = ({ payload: { id, temporaryReceiptNo }, createId }) =>
  id ??
  (temporaryReceiptNo ? deriveId('payment', temporaryReceiptNo) : createId());

function* holdPayment(context, money, reason) {
  const { records, recordId, payload, epoch } = context;
  const bill = yield* records.get('bills', recordId);
  // Only a restore takes away a bill that a phone received.
  if (!bill && !payload.isUnlinked && !epoch?.restoredAt) {
    return null;
  }
  return yield* holdMoney(context, money, {
    bill,
    resident: bill && (yield* records.get('residents', bill.residentId)),
    reason: !bill && payload.isUnlinked ? 'record-refused' : reason,
  });
}

function omitUnusedDate(payload) {
  if (payload?.paidOn === undefined || payload.method === 'bank-transfer') {
    return payload;
  }
  const { paidOn, ...otherFields } = payload;
  return otherFields;
}

/** Records a receipt for one bill, and responds with its only payment, which has the receipt's id. */
export const recordPayment = defineCommand({
  name: 'recordPayment',
  path: '/bills/:id/payments',
  entity: 'bills',
  resultEntity: 'payments',
  isResentAfterRestore: true,
  roles: FEE_ROLES,
  schema: moneySchema
    .shape({
      id: defineIdField(),
      // The receipts of one group print together.
      groupId: defineIdField(),
      isUnlinked: defineBooleanField(),
    })
    .transform(omitUnusedDate),
  *run(context) {
    const { records, target, project } = context;
    const money = describeMoney(context, getMoneyId(context));
    const repeat = yield* findRepeat(context, money);
    if (repeat) {
      const entity = repeat.heldCents > 0 ? 'paymentExceptions' : 'payments';
      const record = yield* records.get(entity, repeat.id);
      if (!record || (record.billId ?? target.id) !== target.id) {
        throw createNumberTakenError(money);
      }
      assertNothingHeld(repeat);
      return record;
    }
    assertWithinBalance([target], money.amountCents, cents =>
      formatNeutralMoney(cents, project.currency),
    );
    const repeatedReceiptNo = yield* findRepeatedReceiptNo(context, money);
    yield* postReceipt(
      context,
      yield* records.getReferenced('residents', target.residentId, 'id'),
      { ...money, repeatedReceiptNo },
      [target],
    );
    return yield* records.get('payments', money.id);
  },
  rejection: defineEscalation(getMoneyId, holdPayment),
  dropLink: (payload, { period, item }) => ({
    ...payload,
    isUnlinked: true,
    description: item && `${period} ${item}`,
  }),
});
