// A period is `{ from, to }`: two dates (YYYY-MM-DD) of the project's calendar, both included.
import moment from 'moment-timezone';
import { createFieldError } from '../core/errors.js';
import {
  defineDateField,
  defineObjectField,
  parseInput,
} from '../core/fields.js';
import { addDays, getEarliest } from '../core/time.js';

const MAX_YEAR_COUNT = 10;

// A chart uses the first unit whose `maxDayCount` holds the period.
const INTERVAL_UNITS = [
  { unit: 'day', maxDayCount: 31 },
  { unit: 'isoWeek', maxDayCount: 140 },
  { unit: 'month', maxDayCount: 1100 },
  { unit: 'year', maxDayCount: Infinity },
];

export const PERIOD_PRESETS = {
  thisMonth: { unit: 'month', offset: 0 },
  lastMonth: { unit: 'month', offset: -1 },
  thisQuarter: { unit: 'quarter', offset: 0 },
  thisYear: { unit: 'year', offset: 0 },
  lastYear: { unit: 'year', offset: -1 },
};

export const periodSchema = defineObjectField({
  from: defineDateField().required(),
  to: defineDateField().required(),
});

/** Returns the period in `input`, or throws a DomainError with `fields`. */
export function parsePeriod(input) {
  const { from, to } = parseInput(periodSchema, input);
  if (to < from) {
    throw createFieldError(
      'period_reversed',
      'to',
      `to ${to} is before from ${from}`,
    );
  }
  if (moment.utc(to).diff(moment.utc(from), 'years') >= MAX_YEAR_COUNT) {
    throw createFieldError(
      'period_too_long',
      'to',
      `from ${from} to ${to} is over ${MAX_YEAR_COUNT} years`,
      { max: MAX_YEAR_COUNT },
    );
  }
  return { from, to };
}

/** The whole calendar `unit` that lies `offset` units after the one that holds `date`. */
export function getCalendarPeriod(date, { unit, offset = 0 }) {
  const value = moment.utc(date).add(offset, unit);
  return {
    from: value.startOf(unit).format('YYYY-MM-DD'),
    to: value.endOf(unit).format('YYYY-MM-DD'),
  };
}

/** The twelve calendar months up to `date`. */
export const getTrailingYear = date => ({
  from: getCalendarPeriod(date, { unit: 'month', offset: -11 }).from,
  to: date,
});

export const isSamePeriod = (first, second) =>
  first.from === second.from && first.to === second.to;

/** Whether `period` is exactly one calendar `unit`. */
export const isCalendarUnit = (period, unit) =>
  isSamePeriod(period, getCalendarPeriod(period.from, { unit }));

/**
 * The period that ends the day before `period`: as many whole months, or else as many days. While
 * `period` is unfinished, the result `isPartial` and ends on the day that corresponds to `today`.
 */
export function getPreviousPeriod({ from, to }, today) {
  const start = moment.utc(from);
  const end = moment.utc(to).add(1, 'day');
  const unit = start.date() === 1 && end.date() === 1 ? 'months' : 'days';
  const subtractPeriod = date =>
    moment.utc(date).subtract(end.diff(start, unit), unit).format('YYYY-MM-DD');
  return from <= today && today < to
    ? { from: subtractPeriod(from), to: subtractPeriod(today), isPartial: true }
    : { from: subtractPeriod(from), to: addDays(from, -1) };
}

export const listDates = ({ from, to }) =>
  Array.from(
    { length: moment.utc(to).diff(moment.utc(from), 'days') + 1 },
    (_value, index) => addDays(from, index),
  );

/** Splits `period` into the `{ from, to, unit }` intervals of its charts. */
export function listIntervals(period) {
  const dayCount = listDates(period).length;
  const { unit } = INTERVAL_UNITS.find(
    ({ maxDayCount }) => dayCount <= maxDayCount,
  );
  const intervals = [];
  for (let from = period.from; from <= period.to;) {
    const to = getEarliest(getCalendarPeriod(from, { unit }).to, period.to);
    intervals.push({ from, to, unit });
    from = addDays(to, 1);
  }
  return intervals;
}
