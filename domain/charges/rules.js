import { defineNumberField } from '../core/fields.js';
import {
  addMonths,
  getMonthEnd,
  getMonthIndex,
  toMonth,
} from '../core/months.js';
import { createComparator } from '../core/query.js';
import { foldText } from '../core/text.js';
import { getEarliest } from '../core/time.js';
import { getBuildingKey } from '../units/unitSearch.js';

export const CHARGE_BASES = ['fixed', 'area', 'meter'];
export const INTERVAL_MONTH_COUNTS = [1, 3, 12];
export const PAYER_ROLES = ['owner', 'tenant'];

/** Why a run gives a unit no bill for a charge. Those that need attention come first. */
export const SKIP_CAUSES = [
  'tooLarge',
  'noArea',
  'inReview',
  'noReading',
  'meterLeftOut',
  'noMeter',
  'outOfScope',
  'zero',
  'waived',
  'byHand',
  'billed',
];

export const defineDecimalField = (min, max, decimalCount) =>
  defineNumberField(min, max).test(
    'decimals',
    () => ({ code: 'amount_too_precise' }),
    value => !value || Number(Number(value).toFixed(decimalCount)) === value,
  );

/** The rate in force in `period`, or else the first. */
export const getRateCents = ({ rates }, period) =>
  (rates.filter(({ fromPeriod }) => fromPeriod <= period).pop() ?? rates[0])
    .rateCents;

/** Whether an interval of `charge` starts in `period`. */
export function isChargeDue({ rates, intervalMonths, archivedAt }, period) {
  const monthCount = getMonthIndex(period) - getMonthIndex(rates[0].fromPeriod);
  return !archivedAt && monthCount >= 0 && monthCount % intervalMonths === 0;
}

/** The open months, from the first of `runs` through that of `today`, in which one of `charges` is due and no run stands. */
export function listUnbilledPeriods({
  charges,
  runs,
  closedThroughPeriod,
  today,
}) {
  const lastPeriod = toMonth(today);
  const firstPeriod = runs
    .map(({ period }) => period)
    .reduce(getEarliest, lastPeriod);
  return Array.from(
    { length: getMonthIndex(lastPeriod) - getMonthIndex(firstPeriod) + 1 },
    (_, index) => addMonths(firstPeriod, index),
  ).filter(
    period =>
      period > (closedThroughPeriod ?? '') &&
      charges.some(charge => isChargeDue(charge, period)) &&
      !runs.some(run => run.period === period && !run.undoneAt),
  );
}

export const getDueDate = ({ dueDay }, period) =>
  getEarliest(
    `${period}-${String(dueDay).padStart(2, '0')}`,
    getMonthEnd(period),
  );

/** Returns whether a unit is in `buildings` or `unitIds`. With neither, every unit is. */
export function createScopeTest({ buildings, unitIds }) {
  if (!buildings && !unitIds) {
    return () => true;
  }
  const ids = new Set(unitIds);
  const keys = new Set(buildings?.map(getBuildingKey));
  return ({ id, building }) =>
    ids.has(id) || (keys.size > 0 && keys.has(getBuildingKey(building)));
}

const compareCreation = createComparator({
  sort: ['createdAt', 'position', 'id'],
});

const isOverrideInForce = ({ fromPeriod, toPeriod }, period) =>
  (fromPeriod ?? period) <= period && period <= (toPeriod ?? period);

/** The `{ quantity, discountPercent }` that one unit's `overrides` of one charge give in `period`. The latest wins. */
export const resolveOverrides = (overrides, period) =>
  overrides
    .filter(override => isOverrideInForce(override, period))
    .sort(compareCreation)
    .reduce(
      (terms, override) => ({
        quantity: override.quantity ?? terms.quantity,
        discountPercent: override.discountPercent ?? terms.discountPercent,
      }),
      { quantity: 1, discountPercent: 0 },
    );

/**
 * Returns `findCharge(bill)`: the one of the active `charges` that made the bill, or else that
 * has or had its name. A late fee has none.
 */
export function createChargeFinder(charges) {
  const chargesById = new Map(charges.map(charge => [charge.id, charge]));
  const chargesByName = new Map([
    ...charges.flatMap(charge =>
      charge.formerNames.map(name => [foldText(name), charge]),
    ),
    ...charges.map(charge => [foldText(charge.name), charge]),
  ]);
  return ({ chargeId, item, overdueBillId }) =>
    overdueBillId
      ? undefined
      : (chargesById.get(chargeId) ?? chargesByName.get(foldText(item)));
}

/** Whether `bill` keeps a run from billing its charge again. A waived bill does; only a change of payer voids without `voidReason`. */
export const countsAsBilled = ({ isUndone, chargeId, status, voidReason }) =>
  !isUndone && !(chargeId && status === 'void' && !voidReason);
