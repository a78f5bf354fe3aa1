import { FEE_ROLES } from '../billing/rules.js';
import { addAuditEntry } from '../core/audit.js';
import { defineCommand } from '../core/command.js';
import { defineEntity } from '../core/entity.js';
import { DomainError } from '../core/errors.js';
import {
  defineIdField,
  defineIntegerField,
  defineObjectField,
  defineTextField,
} from '../core/fields.js';
import { findByValues } from '../ledger/lookups.js';
import { formatNeutralMoney } from '../money/money.js';
import { HELD_CASH_FILTER } from './cashBalances.js';

// A total is negative when refunds and reversals exceed the receipts.
const defineTotalField = () => defineIntegerField(-1e15, 1e15);

export const handovers = defineEntity({
  name: 'handovers',
  path: '/handovers',
  readRoles: FEE_ROLES,
  getAudience: () => FEE_ROLES,
  getClosedAt: ({ createdAt }) => createdAt,
  listSchema: defineObjectField({ collectorId: defineIdField() }),
  buildListQuery: filter => ({
    filter,
    sort: ['createdAt', 'id'],
    isDescending: true,
  }),
});

/** Stores `handoverId` on `receipts`, and on their payments and exceptions. */
export function* markHandedOver(context, receipts, handoverId) {
  const { records } = context;
  function* markRecords(entity, keyField, keys, field) {
    const found = yield* findByValues(context, entity, keyField, keys);
    found.forEach(each =>
      records.update(entity, each, { [field]: handoverId }),
    );
  }
  const ids = receipts.map(({ id }) => id);
  const refundedIds = receipts.flatMap(({ exceptionId }) => exceptionId ?? []);
  receipts.forEach(each => records.update('receipts', each, { handoverId }));
  yield* markRecords('payments', 'receiptId', ids, 'handoverId');
  yield* markRecords('paymentExceptions', 'id', ids, 'handoverId');
  yield* markRecords(
    'paymentExceptions',
    'id',
    refundedIds,
    'refundHandoverId',
  );
}

function assertUnchanged({ collectorId, ...payload }, balance) {
  if (!balance?.entryCount) {
    throw new DomainError(
      'handover_empty',
      `collectorId ${collectorId} has no cash entry since the last handover`,
    );
  }
  for (const [field, value] of [
    ['expectedCents', balance.cashCents],
    ['expectedEntryCount', balance.entryCount],
  ]) {
    if ((payload[field] ?? value) !== value) {
      throw new DomainError(
        'handover_changed',
        `${field} ${payload[field]} differs from the current ${value}`,
      );
    }
  }
}

/**
 * Closes all the cash that the collector holds. `expectedCents` and `expectedEntryCount`,
 * if given, are the collector's cash balance as the manager saw it.
 */
export const recordHandover = defineCommand({
  name: 'recordHandover',
  path: '/handovers',
  entity: 'handovers',
  roles: ['manager'],
  schema: defineObjectField({
    collectorId: defineIdField().required(),
    countedCents: defineTotalField().required(),
    expectedCents: defineTotalField(),
    expectedEntryCount: defineIntegerField(0, 2 ** 31 - 1),
    note: defineTextField(500),
  }),
  *run(context) {
    const { records, recordId, payload, project, actor } = context;
    const { collectorId, countedCents, note = null } = payload;
    const collector = yield* records.getReferenced(
      'members',
      collectorId,
      'collectorId',
    );
    const balance = yield* records.get('cashBalances', collectorId);
    assertUnchanged(payload, balance);
    const differenceCents = countedCents - balance.cashCents;
    const handover = records.insert('handovers', {
      id: recordId,
      collectorId,
      managerId: actor.id,
      // A handover of format 1 also closed the other methods.
      totals: { cash: balance.cashCents, 'bank-transfer': 0, other: 0 },
      entryCount: balance.entryCount,
      countedCents,
      differenceCents,
      note,
    });
    records.update('cashBalances', balance, { cashCents: 0, entryCount: 0 });
    addAuditEntry(context, 'handoverRecorded', {
      name: collector.name,
      amount: formatNeutralMoney(countedCents, project.currency),
      difference: formatNeutralMoney(differenceCents, project.currency),
    });
    yield* records.forEachBatch(
      'receipts',
      { filter: { collectorId, ...HELD_CASH_FILTER } },
      receipts => markHandedOver(context, receipts, recordId),
    );
    return handover;
  },
});
