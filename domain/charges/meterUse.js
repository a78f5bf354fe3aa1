import { toMonth } from '../core/months.js';
import { addDays, getEarliest, toLocalDate } from '../core/time.js';
import {
  compareReadings,
  toScaledValue,
  VALUE_SCALE,
} from '../meters/rules.js';
import { createSpan, sumWeights } from './shares.js';

/**
 * The days on which the use up to `date` accrued. The day of a reading belongs to the next use. If a
 * meter is first read on the day that it was added, its `initialValue` dates from the billed interval.
 */
function getUseSpan(previousDate, date, isFirst, intervalSpan) {
  if (previousDate < date || !isFirst) {
    return createSpan(previousDate, date);
  }
  const { fromDate, dayCount } = intervalSpan;
  const startDates = [fromDate, `${toMonth(date)}-01`, addDays(date, -1)];
  return date < addDays(fromDate, dayCount)
    ? createSpan(startDates.reduce(getEarliest), date)
    : intervalSpan;
}

/**
 * Adds up the unbilled `readings` of a unit's `meters`. Returns the use as `measure`, its `spans`,
 * and in `dials` the first and last value of each physical meter, for the printed bill.
 */
export function measureUse({ timeZone }, meters, readings, intervalSpan) {
  const spans = [];
  const dials = [];
  for (const meter of meters) {
    let dial = null;
    for (const reading of readings
      .filter(({ meterId }) => meterId === meter.id)
      .sort(compareReadings)) {
      const { previousAt, previousValue, serialNo, value, use } = reading;
      const fromDate = toLocalDate(previousAt ?? meter.createdAt, timeZone);
      const toDate = toLocalDate(reading.at, timeZone);
      if (!dial) {
        dial = {
          serialNo,
          fromValue: previousValue,
          fromDate: previousAt && fromDate,
        };
        dials.push(dial);
      }
      Object.assign(dial, { toValue: value, toDate });
      dial = reading.nextSerialNo ? null : dial;
      if (use > 0) {
        spans.push({
          ...getUseSpan(fromDate, toDate, !previousAt, intervalSpan),
          weight: toScaledValue(use),
        });
      }
    }
  }
  return {
    measure: sumWeights(spans) / VALUE_SCALE,
    dials,
    // One span splits by whole days, so that no share of the use is rounded.
    spans:
      spans.length === 1 ? [{ ...spans[0], weight: spans[0].dayCount }] : spans,
  };
}
