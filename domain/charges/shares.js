// A span is `{ fromDate, dayCount, weight }`: days over which `weight` parts of an amount accrue evenly.
import { addMonths } from '../core/months.js';
import { addDays, DAY_MS, getElapsedMs } from '../core/time.js';
import { getPayer } from '../units/payers.js';
import { splitInteger } from './amounts.js';

const countDays = (fromDate, endDate) =>
  getElapsedMs(fromDate, endDate) / DAY_MS;

/** The span from `fromDate` until the day before `endDate`, and of at least one day. */
export function createSpan(fromDate, endDate) {
  const dayCount = Math.max(1, countDays(fromDate, endDate));
  return { fromDate, dayCount, weight: dayCount };
}

export const createIntervalSpan = ({ intervalMonths }, period) =>
  createSpan(`${period}-01`, `${addMonths(period, intervalMonths)}-01`);

export const sumWeights = spans =>
  spans.reduce((sum, { weight }) => sum + weight, 0);

/** Lists the `{ resident, fromDate, weight }` of `span` between the dates on which `residents` come or go. */
function splitSpan({ fromDate, dayCount, weight }, residents, payerRole) {
  const endDate = addDays(fromDate, dayCount);
  const changeDates = residents
    .flatMap(each => [each.fromDate, each.toDate && addDays(each.toDate, 1)])
    .filter(date => date && date > fromDate && date < endDate);
  const dates = [fromDate, ...new Set(changeDates)].sort();
  const weights = splitInteger(
    weight,
    dates.map((date, index) => countDays(date, dates[index + 1] ?? endDate)),
  );
  return dates.map((date, index) => ({
    resident: getPayer(residents, date, payerRole),
    fromDate: date,
    weight: weights[index],
  }));
}

/**
 * Splits `totalCents` among those of a unit's `residents` who pay for `spans`. Lists
 * `{ resident, fromDate, weight, cents }` for each who owes something.
 */
export function splitByPayer({ totalCents, spans, payerRole }, residents) {
  const sharesById = new Map();
  for (const span of spans) {
    for (const part of splitSpan(span, residents, payerRole)) {
      const share = sharesById.get(part.resident.id) ?? { ...part, weight: 0 };
      share.weight += part.weight;
      sharesById.set(part.resident.id, share);
    }
  }
  const shares = [...sharesById.values()];
  const amounts = splitInteger(
    totalCents,
    shares.map(({ weight }) => weight),
  );
  return shares
    .map((share, index) => ({ ...share, cents: amounts[index] }))
    .filter(({ cents }) => cents > 0);
}

/** A bill's `payerShare`: the terms of the split, and the part that is this bill's. */
export const describeShare = (
  { totalCents, spans, payerRole },
  { resident, weight, cents },
) => ({ totalCents, spans, payerRole, payerId: resident.id, weight, cents });
