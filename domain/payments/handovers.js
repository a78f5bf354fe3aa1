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
import { formatNeutralMoney, sumCents } from '../money/money.js';
import { FEE_ROLES, PAYMENT_METHODS } from '../billing/rules.js';

// A total is negative when refunds and reversals exceed the payments.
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

/**
 * Lists the movements of money that no handover has counted. An entry's `field` is
 * where its `record` keeps the handover's id. A payment made from an exception
 * is no movement, because the exception already counts that money.
 */
export function listHandoverEntries(payments, exceptions) {
  const createEntry = (entity, record, field, amountCents) => ({
    entity,
    record,
    field,
    amountCents,
  });
  return [
    ...payments
      .filter(payment => !payment.exceptionId)
      .map(payment =>
        createEntry('payments', payment, 'handoverId', payment.amountCents),
      ),
    ...exceptions.flatMap(exception => [
      createEntry(
        'paymentExceptions',
        exception,
        'handoverId',
        exception.amountCents,
      ),
      createEntry(
        'paymentExceptions',
        exception,
        'refundHandoverId',
        -exception.refundedCents,
      ),
    ]),
  ].filter(({ record, field, amountCents }) => amountCents && !record[field]);
}

export const sumByMethod = entries =>
  Object.fromEntries(
    PAYMENT_METHODS.map(method => [
      method,
      sumCents(entries.filter(({ record }) => record.method === method)),
    ]),
  );

/**
 * Closes all that the collector holds. `expectedCents` and `expectedEntryCount`, if given,
 * are the cash total and the length of `listHandoverEntries` that the manager saw.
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
    const {
      collectorId,
      countedCents,
      expectedCents,
      expectedEntryCount,
      note = null,
    } = payload;
    const collector = yield* records.getReferenced(
      'members',
      collectorId,
      'collectorId',
    );
    const query = { filter: { collectorId, closedAt: null } };
    const entries = listHandoverEntries(
      yield* records.find('payments', query),
      yield* records.find('paymentExceptions', query),
    );
    const totals = sumByMethod(entries);
    if (entries.length === 0) {
      throw new DomainError(
        'handover_empty',
        `collectorId ${collectorId} has no payment since the last handover`,
      );
    }
    if ((expectedCents ?? totals.cash) !== totals.cash) {
      throw new DomainError(
        'handover_changed',
        `expectedCents ${expectedCents} differs from the cash total ${totals.cash}`,
      );
    }
    if ((expectedEntryCount ?? entries.length) !== entries.length) {
      throw new DomainError(
        'handover_changed',
        `expectedEntryCount ${expectedEntryCount} differs from the entry count ${entries.length}`,
      );
    }
    for (const { entity, record, field } of entries) {
      records.update(entity, record, { [field]: recordId });
    }
    const differenceCents = countedCents - totals.cash;
    addAuditEntry(context, 'handoverRecorded', {
      name: collector.name,
      amount: formatNeutralMoney(countedCents, project.currency),
      difference: formatNeutralMoney(differenceCents, project.currency),
    });
    return records.insert('handovers', {
      id: recordId,
      collectorId,
      managerId: actor.id,
      totals,
      entryCount: entries.length,
      countedCents,
      differenceCents,
      note,
    });
  },
});
