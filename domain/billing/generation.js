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
import { defineHundredthsField } from '../units/units.js';

export const MAX_RATE_CENTS_PER_M2 = 1_000_000;

/** Multiplies in integers, which the limits on both factors keep safe, and rounds half up once. */
export function computeAreaCharge(rateCentsPerM2, floorAreaM2) {
  const product =
    Math.round(rateCentsPerM2 * 100) * Math.round(floorAreaM2 * 100);
  return Math.floor((product + 5000) / 10_000);
}

/** Bills all units, or those of `buildings`. With `dryRun` it only returns the counts and total. */
export const generateBills = defineCommand({
  name: 'generateBills',
  path: '/bills/generate',
  entity: 'bills',
  resultEntity: null,
  roles: ['manager'],
  schema: billSchema.omit(['unitId']).shape({
    rateCentsPerM2: defineHundredthsField(MAX_RATE_CENTS_PER_M2),
    amountCents: defineAmountField().when('rateCentsPerM2', ([rate], schema) =>
      rate ? schema.oneOf([null]) : schema.required(),
    ),
    buildings: defineBuildingsField(),
    dryRun: defineBooleanField(),
  }),
  *run(context) {
    const { records, payload, project, createId } = context;
    const { period, item, collectorId, rateCentsPerM2 } = payload;
    yield* assertCollector(context, collectorId);
    const units = yield* records.find('units', {
      filter: { building: { in: payload.buildings } },
      // Bills are then inserted in the order of their indexes.
      sort: ['sortKey'],
    });
    const periodBills = yield* records.find('bills', {
      filter: {
        period,
        building: { in: payload.buildings },
        status: { ne: 'void' },
      },
    });
    const billedKeys = new Set(periodBills.map(getBillKey));
    const unbilledUnits = units.filter(
      unit => !billedKeys.has(getBillKey({ unitId: unit.id, period, item })),
    );
    const charges = unbilledUnits
      .map(unit => ({
        unit,
        amountCents:
          payload.amountCents ??
          computeAreaCharge(rateCentsPerM2, unit.floorAreaM2 ?? 0),
      }))
      .filter(({ amountCents }) => amountCents > 0);
    const totalCents = sumCents(charges);

    if (!payload.dryRun && charges.length > 0) {
      const createBillId = createIdSequence(createId());
      for (const { unit, amountCents } of charges) {
        const fields = { period, item, amountCents, collectorId };
        insertBill(context, createBillId(), unit, fields);
      }
      addAuditEntry(context, 'billsGenerated', {
        period,
        item,
        billCount: charges.length,
        amount: formatNeutralMoney(totalCents, project.currency),
      });
    }
    return {
      billCount: charges.length,
      totalCents,
      alreadyBilledCount: units.length - unbilledUnits.length,
      missingAreaCount: unbilledUnits.length - charges.length,
    };
  },
});
