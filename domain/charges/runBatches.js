import { insertBill } from '../billing/bills.js';
import { findPeriodBills } from '../billing/periodBills.js';
import { createIdSequence } from '../core/ids.js';
import { addMonths } from '../core/months.js';
import { getLatest } from '../core/time.js';
import { getToday } from '../ledger/entries.js';
import { findByValues, groupByField } from '../ledger/lookups.js';
import { sumCents } from '../money/money.js';
import { loadResidentsByUnit } from '../units/payers.js';
import { getFirstOwnerId } from '../units/residents.js';
import { insertLateFee, planLateFees } from './lateFees.js';
import { prorateBills } from './proration.js';
import { createChargeFinder, isChargeDue, SKIP_CAUSES } from './rules.js';
import { createUnitPlanner } from './unitPlan.js';

const NO_RECORDS = [];
// Other projects' requests wait while one batch is computed.
const BATCH_BILL_COUNT = 500;

/** The number of units in a batch, for `chargeCount` bills each. */
export const getBatchSize = chargeCount =>
  Math.ceil(BATCH_BILL_COUNT / Math.max(1, chargeCount));

const createTotals = () => ({
  createdCount: 0,
  totalCents: 0,
  billedCents: 0,
  previousCents: 0,
});

function addToTotals(totals, bills) {
  totals.createdCount += bills.length;
  totals.totalCents += sumCents(bills);
}

/** Reads what all batches of `run` share. Each of `lines` is a charge that is due, with its results so far. */
function* loadRunState(context, run) {
  const { records, project } = context;
  const issuedOn = getToday(context);
  const charges = yield* records.find('charges', {
    filter: { archivedAt: null },
    sort: ['name', 'id'],
  });
  const overrides = yield* records.find('chargeOverrides', {
    filter: { closedAt: null },
  });
  const overdueBills = yield* records.find('bills', {
    filter: { closedAt: null, dueDate: { lt: issuedOn } },
    limit: 1,
  });
  return {
    ...run,
    issuedOn,
    hasOverdueBills: overdueBills.length > 0,
    overridesByUnit: groupByField(overrides, 'unitId'),
    findCharge: createChargeFinder(charges),
    hasLateFees: charges.some(({ lateFee }) => lateFee),
    lateFeeLine: {
      previousPeriod: addMonths(run.period, -1),
      totals: createTotals(),
    },
    readingCount: 0,
    lines: charges
      .filter(charge => isChargeDue(charge, run.period))
      .map(charge => ({
        charge,
        planUnit: createUnitPlanner(project, charge, run.period),
        previousPeriod: addMonths(run.period, -charge.intervalMonths),
        totals: createTotals(),
        unitIdsByCause: {},
      })),
  };
}

/** Adds the stored `bills` of this period and of the one before to their lines. */
function addStoredBills({ lines, lateFeeLine, findCharge, period }, bills) {
  for (const bill of bills.filter(({ status }) => status !== 'void')) {
    const charge = findCharge(bill);
    const line = bill.overdueBillId
      ? lateFeeLine
      : lines.find(each => each.charge === charge);
    if (line && bill.period === period) {
      line.totals.billedCents += bill.amountCents;
    } else if (bill.period === line?.previousPeriod) {
      line.totals.previousCents += bill.amountCents;
    }
  }
}

/** Reads a batch of `units`, and returns `getFacts(unit, charge)`, the parameter of `planUnit`. */
function* loadFacts(context, state, units) {
  const { id, period, lines, lateFeeLine, findCharge } = state;
  const unitIds = units.map(unit => unit.id);
  const hasCharge = (field, value) =>
    lines.some(({ charge }) => charge[field] === value);
  // Only a preview compares with the interval before.
  const previousPeriods = id
    ? []
    : [...lines, lateFeeLine].map(line => line.previousPeriod);
  const bills = [];
  for (const billedPeriod of new Set([period, ...previousPeriods])) {
    bills.push(...(yield* findPeriodBills(context, units, billedPeriod)));
  }
  addStoredBills(state, bills);
  const meteredIds = hasCharge('basis', 'meter') ? unitIds : [];
  const [billsByUnit, metersByUnit, readingsByUnit] = [
    bills.filter(bill => bill.period === period),
    yield* findByValues(context, 'meters', 'unitId', meteredIds),
    yield* findByValues(context, 'meterReadings', 'unitId', meteredIds, {
      closedAt: null,
    }),
  ].map(found => groupByField(found, 'unitId'));
  const billsTenants = hasCharge('payerRole', 'tenant');
  const mayHaveOtherPayer = unit =>
    unit.ownerChangesOn ||
    unit.ownerId !== getFirstOwnerId(unit.id) ||
    (billsTenants && unit.residentsText);
  const residentsByUnit = yield* loadResidentsByUnit(
    context,
    units.filter(mayHaveOtherPayer).map(unit => unit.id),
  );

  return (unit, charge) => {
    const selectRecords = (groups, isMatch) =>
      groups.get(unit.id)?.filter(isMatch) ?? NO_RECORDS;
    const hasChargeId = ({ chargeId }) => chargeId === charge.id;
    return {
      unit,
      residents: residentsByUnit.get(unit.id),
      bills: selectRecords(billsByUnit, bill => findCharge(bill) === charge),
      overrides: selectRecords(state.overridesByUnit, hasChargeId),
      meters: selectRecords(metersByUnit, hasChargeId),
      readings: selectRecords(readingsByUnit, hasChargeId),
    };
  };
}

function* applyPlan(context, state, unit, charge, plan) {
  const { id: billingRunId, period, issuedOn, createBillId } = state;
  const { parts = [], readings = [], calculation } = plan;
  for (const { resident, amountCents, fromDate, payerShare } of parts) {
    const dueDate = getLatest(plan.dueDate, parts.length > 1 ? fromDate : '');
    insertBill(
      context,
      createBillId(),
      unit,
      { period, item: charge.name, amountCents, resident, dueDate, issuedOn },
      { chargeId: charge.id, billingRunId, calculation, payerShare },
    );
  }
  for (const reading of readings) {
    context.records.update('meterReadings', reading, {
      status: 'billed',
      billingRunId,
    });
  }
  state.readingCount += readings.length;
  if (plan.isRemainder) {
    yield* prorateBills(context, [unit.id], period);
  }
}

function* billBatch(context, state, units) {
  const getFacts = yield* loadFacts(context, state, units);
  const unitsById = new Map(units.map(unit => [unit.id, unit]));
  const fees =
    state.hasLateFees && state.hasOverdueBills
      ? yield* planLateFees(context, [...unitsById.keys()], state.findCharge)
      : [];
  addToTotals(state.lateFeeLine.totals, fees);
  for (const unit of units) {
    for (const { charge, planUnit, totals, unitIdsByCause } of state.lines) {
      const plan = planUnit(getFacts(unit, charge));
      addToTotals(totals, plan.parts ?? NO_RECORDS);
      if (plan.cause) {
        (unitIdsByCause[plan.cause] ??= []).push(unit.id);
      }
      if (state.id) {
        yield* applyPlan(context, state, unit, charge, plan);
      }
    }
  }
  for (const fee of state.id ? fees : []) {
    const unit = unitsById.get(fee.bill.unitId);
    insertLateFee(context, state.createBillId(), state, unit, fee);
  }
}

function summarizeRun({ period, lines, lateFeeLine, readingCount }) {
  const allTotals = [...lines, lateFeeLine].map(({ totals }) => totals);
  return {
    period,
    ...Object.fromEntries(
      Object.keys(createTotals()).map(field => [
        field,
        sumCents(allTotals, totals => totals[field]),
      ]),
    ),
    readingCount,
    charges: lines.map(({ charge, totals }) => ({
      chargeId: charge.id,
      name: charge.name,
      ...totals,
    })),
    lateFees: lateFeeLine.totals,
    skipped: SKIP_CAUSES.flatMap(cause =>
      lines
        .filter(({ unitIdsByCause }) => unitIdsByCause[cause])
        .map(({ charge, unitIdsByCause }) => ({
          chargeId: charge.id,
          cause,
          unitIds: unitIdsByCause[cause],
        })),
    ),
  };
}

/**
 * Bills every charge that is due in `run.period`, and the late fees, as the run `run.id`. Without
 * that id it writes nothing. Returns the totals, by charge too, and the units that it skipped.
 */
export function* billPeriod(context, run) {
  const state = yield* loadRunState(context, run);
  state.createBillId = run.id && createIdSequence(context.createId());
  if (state.lines.length > 0 || state.hasLateFees) {
    yield* context.records.forEachBatch(
      'units',
      // Bills are then inserted in the order of their indexes.
      {
        filter: { archivedAt: null },
        sort: ['sortKey'],
        limit: getBatchSize(state.lines.length),
      },
      units => billBatch(context, state, units),
      // A batch reads and writes only the accounts and meters of its own units.
      { isIndependent: true },
    );
  }
  return summarizeRun(state);
}
