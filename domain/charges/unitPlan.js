import { MAX_AMOUNT_CENTS, sumCents } from '../money/money.js';
import { computeCents, splitInteger } from './amounts.js';
import { measureUse } from './meterUse.js';
import {
  countsAsBilled,
  createScopeTest,
  getDueDate,
  getRateCents,
  resolveOverrides,
} from './rules.js';
import {
  createIntervalSpan,
  describeShare,
  splitByPayer,
  sumWeights,
} from './shares.js';

function getBilledCause(bills) {
  if (bills.every(({ status }) => status === 'void')) {
    return 'waived';
  }
  return bills.some(({ chargeId }) => chargeId) ? 'billed' : 'byHand';
}

/** Without `residents`, the unit's only payer is its first owner. */
function listShares(split, unit, residents) {
  return residents
    ? splitByPayer(split, residents)
    : [
        {
          resident: { id: unit.ownerId, name: unit.ownerName },
          fromDate: split.spans[0].fromDate,
          weight: sumWeights(split.spans),
          cents: split.totalCents,
        },
      ];
}

/** Plans, at today's `price`, the part of a split amount that an undo voided while `keptBills` stayed. */
function planRemainder(keptBills, price, { unit, residents }) {
  const keptShares = keptBills.map(({ payerShare }) => payerShare);
  const [split] = keptShares;
  const keptCents = sumCents(keptShares, ({ cents }) => cents);
  const cents = split.totalCents - keptCents;
  const calculation = { ...keptBills[0].calculation, ...price };
  const [, amountCents] = splitInteger(computeCents(calculation), [
    keptCents,
    Math.max(0, cents),
  ]);
  if (amountCents === 0 || amountCents > MAX_AMOUNT_CENTS) {
    return null;
  }
  const shares = listShares(split, unit, residents);
  const share =
    shares.find(({ resident }) =>
      keptShares.every(({ payerId }) => payerId !== resident.id),
    ) ?? shares[0];
  const weight = sumWeights(split.spans) - sumWeights(keptShares);
  const payerShare = describeShare(split, { ...share, weight, cents });
  return {
    isRemainder: true,
    calculation,
    parts: [{ ...share, amountCents, payerShare }],
  };
}

/** Returns the `measure` and `spans` of a metered charge with the `readings` behind them, a `cause`, or both. */
function measureMeters(project, { meters, readings }, intervalSpan) {
  const unbilled = readings.filter(({ status }) => status === 'unbilled');
  const hasUnreadMeter = meters.some(
    ({ id, archivedAt }) =>
      !archivedAt && unbilled.every(({ meterId }) => meterId !== id),
  );
  if (unbilled.length > 0) {
    return {
      readings: unbilled,
      cause: hasUnreadMeter ? 'meterLeftOut' : undefined,
      ...measureUse(project, meters, unbilled, intervalSpan),
    };
  }
  if (readings.length > 0) {
    return { cause: 'inReview' };
  }
  return { cause: hasUnreadMeter ? 'noReading' : 'noMeter' };
}

/**
 * Returns `planUnit(facts)` for `charge` in `period`. `facts` are one unit's `{ unit, residents }` and
 * its `{ bills, overrides, meters, readings }` of that charge. A plan has any of: `parts`, the bills
 * to create from `calculation`; `readings`, which they use up; and the `cause` of a skip.
 */
export function createUnitPlanner(project, charge, period) {
  const { basis, payerRole, measureUnit } = charge;
  const isInScope = createScopeTest(charge);
  const rateCents = getRateCents(charge, period);
  const intervalSpan = createIntervalSpan(charge, period);
  const dueDate = getDueDate(charge, period);

  function measureUnitCharge(facts) {
    if (basis === 'meter') {
      return measureMeters(project, facts, intervalSpan);
    }
    const measure = basis === 'area' ? facts.unit.floorAreaM2 : 1;
    return measure ? { measure, spans: [intervalSpan] } : { cause: 'noArea' };
  }

  function planNewBills(facts, price) {
    const { measure, spans, dials, ...plan } = measureUnitCharge(facts);
    if (!spans) {
      return plan;
    }
    const calculation = {
      basis,
      measure,
      ...price,
      ...(dials && { dials, measureUnit }),
    };
    const totalCents = computeCents(calculation);
    if (totalCents > MAX_AMOUNT_CENTS) {
      return { cause: 'tooLarge' };
    }
    if (totalCents === 0) {
      return { ...plan, cause: 'zero' };
    }
    const split = { totalCents, spans, payerRole };
    const parts = listShares(split, facts.unit, facts.residents).map(share => ({
      amountCents: share.cents,
      payerShare: describeShare(split, share),
      ...share,
    }));
    return { calculation, parts, dueDate, ...plan };
  }

  return function planUnit(facts) {
    if (!isInScope(facts.unit)) {
      return { cause: facts.readings.length > 0 ? 'outOfScope' : undefined };
    }
    const price = { rateCents, ...resolveOverrides(facts.overrides, period) };
    const bills = facts.bills.filter(countsAsBilled);
    if (bills.length === 0) {
      return planNewBills(facts, price);
    }
    const remainder =
      facts.bills.some(({ isUndone }) => isUndone) &&
      bills.every(({ chargeId }) => chargeId === charge.id) &&
      planRemainder(bills, price, facts);
    return remainder
      ? { ...remainder, dueDate }
      : { cause: getBilledCause(bills) };
  };
}
