import { FEE_ROLES } from '../billing/rules.js';
import { defineCommand } from '../core/command.js';
import { defineEntity } from '../core/entity.js';
import {
  defineArrayField,
  defineEnumField,
  defineObjectField,
} from '../core/fields.js';
import { deriveId } from '../core/ids.js';
import { getEarliest, toLocalDate } from '../core/time.js';
import { loadByIds } from '../ledger/lookups.js';
import { mayCauseException } from '../payments/queuedMoney.js';
import { describePayer } from '../payments/receipts.js';
import { findMemberIds } from '../projects/members.js';
import { addReminders } from '../reminders/reminders.js';
import { copySchema } from './receiptCopies.js';

export const MAX_REPORT_COUNT = 25;
export const RECOVERY_STATUSES = ['waiting', 'accepted', 'dismissed'];

/**
 * A receipt copy of which a restored database lacks the receipt or, with `isInBackup`,
 * only a correction or a handover. It affects no account until a manager accepts it.
 */
export const recoveredReceipts = defineEntity({
  name: 'recoveredReceipts',
  path: '/recovered-receipts',
  readRoles: ['manager'],
  getAudience: () => ['manager'],
  getClosedAt: ({ decidedAt }) => decidedAt,
  defaults: {
    ...Object.fromEntries(
      Object.keys(copySchema.fields).map(field => [field, null]),
    ),
    status: 'waiting',
    shares: [],
    corrections: [],
    // Whether its acceptance left money in an exception, or could not repeat a correction.
    needsFollowUp: false,
    dismissalReason: null,
    decidedAt: null,
  },
  listSchema: defineObjectField({ status: defineEnumField(RECOVERY_STATUSES) }),
  buildListQuery: filter => ({ filter, sort: ['collectedAt', 'id'] }),
});

/** Lists a key for each receipt and handover of `copy` that `storedReceipts` lack. */
const listMissingParts = (
  { receiptId, handover, corrections = [] },
  storedReceipts,
) =>
  [{ id: receiptId, handover }, ...corrections].flatMap(part => {
    const stored = storedReceipts.get(part.id);
    return [
      !stored && part.id,
      part.handover && !stored?.handoverId && `handover of ${part.id}`,
    ].filter(Boolean);
  });

function* insertCopy(context, id, copy, storedReceipts) {
  const { records, project, actor, receivedAt } = context;
  const payer = yield* describePayer(
    context,
    yield* records.get('residents', copy.residentId),
  );
  const collectedAt = getEarliest(copy.collectedAt, receivedAt);
  const collectedOn = toLocalDate(collectedAt, project.timeZone);
  return records.insert('recoveredReceipts', {
    ...copy,
    id,
    isInBackup: storedReceipts.has(copy.receiptId),
    corrections: copy.corrections?.map(correction => ({
      ...correction,
      isInBackup: storedReceipts.has(correction.id),
    })),
    collectedAt,
    paidOn: getEarliest(copy.paidOn ?? collectedOn, collectedOn),
    heldCents: Math.min(copy.heldCents ?? 0, copy.amountCents),
    unitLabel: copy.unitLabel ?? payer.unitLabel,
    payerName: copy.payerName ?? payer.payerName,
    collectorId: actor.id,
    collectorName: actor.name,
  });
}

function* storeMissingCopies(context) {
  const { records, payload, actor, receivedAt } = context;
  const copies = receivedAt ? payload.copies : [];
  const storedReceipts = yield* loadByIds(
    context,
    'receipts',
    copies.flatMap(({ receiptId, corrections = [] }) => [
      receiptId,
      ...corrections.map(({ id }) => id),
    ]),
  );
  const inserted = [];
  for (const copy of copies) {
    const stored = storedReceipts.get(copy.receiptId);
    const missingParts = listMissingParts(copy, storedReceipts);
    const id = deriveId('recovered', actor.id, copy.receiptId, ...missingParts);
    if (
      missingParts.length > 0 &&
      (!stored || stored.collectorId === actor.id) &&
      !(yield* records.get('recoveredReceipts', id))
    ) {
      inserted.push(yield* insertCopy(context, id, copy, storedReceipts));
    }
  }
  if (inserted.length > 0) {
    addReminders(context, yield* findMemberIds(context, ['manager']), {
      kind: 'recovered-receipts',
      entity: 'recoveredReceipts',
      recordId: inserted[0].id,
      text: actor.name,
    });
  }
  return { ids: inserted.map(({ id }) => id) };
}

/** After a restore the app sends this in place of the commands that took the money. It ignores a copy that the database holds in full. */
export const reportReceipts = defineCommand({
  name: 'reportReceipts',
  path: '/recovered-receipts',
  entity: 'recoveredReceipts',
  resultEntity: null,
  roles: FEE_ROLES,
  schema: defineObjectField({
    copies: defineArrayField(
      copySchema.required(),
      MAX_REPORT_COUNT,
    ).required(),
  }),
  run: storeMissingCopies,
  rejection: {
    resultEntity: null,
    *run(context, error) {
      if (error.status !== 403 || !mayCauseException(context)) {
        throw error;
      }
      return yield* storeMissingCopies(context);
    },
  },
});
