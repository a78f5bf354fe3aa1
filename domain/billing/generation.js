import { addAuditEntry } from '../core/audit.js';
import { defineCommand } from '../core/command.js';
import { defineBooleanField } from '../core/fields.js';
import { createIdSequence } from '../core/ids.js';
import { billSchema, getBillKey, insertBill } from './bills.js';
import { assertCollector, defineBuildingsField } from './collectors.js';
import {
  defineAmountField,
  formatNeutralMoney,
  sumCents,
} from '../money/money.js';
import { findPeriodBills } from './periodBills.js';
import { FINANCE_ROLES } from './rules.js';
import { loadPeriodOwners } from '../units/residents.js';
import { defineHundredthsField } from '../units/units.js';

export const MAX_RATE_CENTS_PER_M2 = 1_000_000;

/** Multiplies in integers, which the limits on both factors keep safe, and rounds half up once. */
export function computeAreaCharge(rateCentsPerM2, floorAreaM2) {
  const product =
    Math.round(rateCentsPerM2 * 100) * Math.round(floorAreaM2 * 100);
  return Math.floor((product + 5000) / 10_000);
}

/** Returns the `charges` of `units`, each `{ unit, amountCents }`, and the counts of the skipped units. */
function* planCharges(context, units) {
  const { period, item, rateCentsPerM2, amountCents } = context.payload;
  const periodBills = yield* findPeriodBills(context, units, period);
  const billedKeys = new Set(
    periodBills.filter(({ status }) => status !== 'void').map(getBillKey),
  );
  const unbilledUnits = units.filter(
    unit => !billedKeys.has(getBillKey({ unitId: unit.id, period, item })),
  );
  const charges = unbilledUnits
    .map(unit => ({
      unit,
      amountCents:
        amountCents ?? computeAreaCharge(rateCentsPerM2, unit.floorAreaM2 ?? 0),
    }))
    .filter(charge => charge.amountCents > 0);
  return {
    charges,
    alreadyBilledCount: units.length - unbilledUnits.length,
    missingAreaCount: unbilledUnits.length - charges.length,
  };
}

/** Bills all units, or those of `buildings`. With `dryRun` it only returns the counts and total. */
export const generateBills = defineCommand({
  name: 'generateBills',
  path: '/bills/generate',
  entity: 'bills',
  resultEntity: null,
  roles: FINANCE_ROLES,
  schema: billSchema.omit(['unitId', 'residentId']).shape({
    rateCentsPerM2: defineHundredthsField(MAX_RATE_CENTS_PER_M2),
    amountCents: defineAmountField().when('rateCentsPerM2', ([rate], schema) =>
      rate ? schema.oneOf([null]) : schema.required(),
    ),
    buildings: defineBuildingsField(),
    dryRun: defineBooleanField(),
  }),
  *run(context) {
    const { records, payload, project, createId } = context;
    const { period, item, collectorId, dueDate, dryRun } = payload;
    yield* assertCollector(context, collectorId);
    const createBillId = createIdSequence(createId());
    const summary = {
      billCount: 0,
      totalCents: 0,
      alreadyBilledCount: 0,
      missingAreaCount: 0,
    };
    yield* records.forEachBatch(
      'units',
      // Bills are then inserted in the order of their indexes.
      {
        filter: { building: { in: payload.buildings }, archivedAt: null },
        sort: ['sortKey'],
      },
      function* billUnits(units) {
        const { charges, ...counts } = yield* planCharges(context, units);
        summary.billCount += charges.length;
        summary.totalCents += sumCents(charges);
        summary.alreadyBilledCount += counts.alreadyBilledCount;
        summary.missingAreaCount += counts.missingAreaCount;
        const getOwner = yield* loadPeriodOwners(context, units);
        for (const { unit, amountCents } of dryRun ? [] : charges) {
          insertBill(context, createBillId(), unit, {
            period,
            item,
            amountCents,
            collectorId,
            dueDate,
            resident: getOwner(unit, period),
          });
        }
      },
      { isIndependent: true },
    );
    if (!dryRun && summary.billCount > 0) {
      addAuditEntry(context, 'billsGenerated', {
        period,
        item,
        billCount: summary.billCount,
        amount: formatNeutralMoney(summary.totalCents, project.currency),
      });
    }
    return summary;
  },
});
