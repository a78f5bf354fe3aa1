import { cancelBill } from '../billing/corrections.js';
import {
  canVoidBill,
  definePeriodField,
  FINANCE_ROLES,
} from '../billing/rules.js';
import { addAuditEntry } from '../core/audit.js';
import { defineCommand } from '../core/command.js';
import { defineEntity } from '../core/entity.js';
import { DomainError } from '../core/errors.js';
import {
  defineBooleanField,
  defineIntegerField,
  defineObjectField,
  defineTextField,
} from '../core/fields.js';
import { findByValues } from '../ledger/lookups.js';
import { formatNeutralMoney } from '../money/money.js';
import { cancelLateFees } from './lateFees.js';
import { countsAsBilled } from './rules.js';
import { billPeriod, getBatchSize } from './runBatches.js';

/** A run that billed something. `chargeIds` are the charges of its bills that no undo has voided. */
export const billingRuns = defineEntity({
  name: 'billingRuns',
  path: '/billing-runs',
  readRoles: FINANCE_ROLES,
  getAudience: () => FINANCE_ROLES,
  defaults: { undoneAt: null, voidedCount: 0, keptCount: 0 },
  listSchema: defineObjectField({ period: definePeriodField() }),
  buildListQuery: filter => ({
    filter,
    sort: ['createdAt', 'id'],
    isDescending: true,
  }),
});

export const previewSchema = defineObjectField({
  period: definePeriodField().required(),
});

export const runBilling = defineCommand({
  name: 'runBilling',
  path: '/billing-runs',
  entity: 'billingRuns',
  resultEntity: null,
  roles: FINANCE_ROLES,
  schema: previewSchema.shape({
    dryRun: defineBooleanField(),
    // The preview's `totalCents`. With any other total, nothing is billed.
    expectedCents: defineIntegerField(0, Number.MAX_SAFE_INTEGER),
  }),
  *run(context) {
    const { records, payload, recordId, actor, project } = context;
    const { period, dryRun, expectedCents } = payload;
    const id = dryRun ? null : recordId;
    const { readingCount, ...summary } = yield* billPeriod(context, {
      id,
      period,
    });
    const { createdCount, totalCents } = summary;
    if (dryRun) {
      return summary;
    }
    if (totalCents !== (expectedCents ?? totalCents)) {
      throw new DomainError(
        'preview_outdated',
        `totalCents is ${totalCents}, not expectedCents ${expectedCents}`,
      );
    }
    const result = { period, createdCount, totalCents };
    if (createdCount + readingCount === 0) {
      return { id: null, ...result };
    }
    records.insert('billingRuns', {
      id,
      ...result,
      actorId: actor.id,
      chargeIds: summary.charges
        .filter(line => line.createdCount > 0)
        .map(({ chargeId }) => chargeId),
    });
    addAuditEntry(context, 'periodBilled', {
      period,
      billCount: createdCount,
      amount: formatNeutralMoney(totalCents, project.currency),
    });
    return { id, ...result };
  },
});

/** Undoes `run` for a batch of `units`, and adds the results to `outcome`. */
function* undoBatch(context, run, units, outcome) {
  const { records, payload } = context;
  const unitIds = units.map(({ id }) => id);
  const findOwn = entity =>
    findByValues(context, entity, 'unitId', unitIds, { billingRunId: run.id });
  const bills = (yield* findOwn('bills')).filter(countsAsBilled);
  const readings = yield* findOwn('meterReadings');
  const getKey = ({ unitId, chargeId }) => `${unitId} ${chargeId}`;
  const keptBills = bills.filter(bill => !canVoidBill(bill));
  const keptKeys = new Set(keptBills.map(getKey));
  const unpaidBills = bills.filter(canVoidBill);
  yield* cancelLateFees(context, unpaidBills, payload.reason);
  for (const bill of unpaidBills) {
    records.update('bills', yield* cancelBill(context, bill, payload.reason), {
      isUndone: true,
    });
  }
  for (const reading of readings.filter(each => !keptKeys.has(getKey(each)))) {
    records.update('meterReadings', reading, {
      status: 'unbilled',
      billingRunId: null,
    });
  }
  outcome.voidedCount += unpaidBills.length;
  outcome.keptCount += keptBills.length;
  keptBills.forEach(({ chargeId }) => outcome.chargeIds.add(chargeId));
}

/** Voids the run's bills that nothing but credit has paid. Paid and waived ones stay billed. */
export const undoBillingRun = defineCommand({
  name: 'undoBillingRun',
  path: '/billing-runs/:id/undo',
  entity: 'billingRuns',
  roles: FINANCE_ROLES,
  schema: defineObjectField({ reason: defineTextField(500).required() }),
  *run(context) {
    const { records, target, payload, at } = context;
    if (target.undoneAt) {
      return target;
    }
    const outcome = { voidedCount: 0, keptCount: 0, chargeIds: new Set() };
    yield* records.forEachBatch(
      'units',
      { sort: ['sortKey'], limit: getBatchSize(target.chargeIds.length) },
      units => undoBatch(context, target, units, outcome),
    );
    addAuditEntry(context, 'billingRunUndone', {
      period: target.period,
      billCount: outcome.voidedCount,
      reason: payload.reason,
    });
    return records.revise('billingRuns', target, {
      ...outcome,
      chargeIds: [...outcome.chargeIds].filter(Boolean),
      undoneAt: at,
    });
  },
});
