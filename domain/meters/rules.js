import { FEE_ROLES } from '../billing/rules.js';
import { defineDecimalField } from '../charges/rules.js';
import { createComparator } from '../core/query.js';
import { addDays, getDayStart } from '../core/time.js';

/** The roles that read meters. Neither a meter nor a reading holds money. */
export const METER_ROLES = [...FEE_ROLES, 'repair'];

/**
 * `review`: it does not fit the meter's other readings. `covered`: it arrived
 * after a later reading was billed, which included its use.
 */
export const READING_STATUSES = [
  'unbilled',
  'billed',
  'review',
  'covered',
  'discarded',
];

export const VALUE_DECIMAL_COUNT = 4;
export const VALUE_SCALE = 10 ** VALUE_DECIMAL_COUNT;
export const MAX_VALUE = 1e9;
const JUMP_FACTOR = 3;

const ROUND_DAY_COUNT = 15;

export const defineValueField = () =>
  defineDecimalField(0, MAX_VALUE, VALUE_DECIMAL_COUNT);

export const toScaledValue = value => Math.round(value * VALUE_SCALE);

export const subtractValues = (value, previousValue) =>
  (toScaledValue(value) - toScaledValue(previousValue)) / VALUE_SCALE;

export const READING_SORT = ['at', 'position', 'id'];

export const compareReadings = createComparator({ sort: READING_SORT });

/** Whether `reading` is one of the successive values between which use is counted. */
export const isAccepted = ({ status }) =>
  status === 'unbilled' || status === 'billed';

export const isCorrectable = ({ status }) =>
  status === 'unbilled' || status === 'review';

/** The median of the positive `uses`, or null. */
export function getUsualUse(uses) {
  const sorted = uses
    .filter(use => use > 0)
    .sort((first, second) => first - second);
  const middle = (sorted.length - 1) / 2;
  return sorted.length > 0
    ? (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2
    : null;
}

export const isJump = (use, usualUse) =>
  usualUse !== null &&
  toScaledValue(use) > JUMP_FACTOR * toScaledValue(usualUse);

/** The usual use of a meter without a history: that of the latest readings of the `meters` of its charge. */
export const getChargeUse = (meters, chargeId) =>
  getUsualUse(
    meters
      .filter(meter => meter.chargeId === chargeId)
      .map(({ recentUses }) => recentUses.at(-1)),
  );

/** Matches a superset of the readings that `listDoubtfulReadings` returns. */
export const DOUBTFUL_FILTER = {
  or: [
    { status: 'review' },
    { status: 'unbilled', isJump: true },
    { status: 'unbilled', previousAt: null },
  ],
};

/**
 * Those of `readings` that are in review, or are an unbilled jump. A meter's first is compared
 * with the other `meters` here, since it may have been stored before their readings.
 */
export function listDoubtfulReadings(readings, meters) {
  const usesByCharge = new Map();
  function isFirstJump({ chargeId, use, previousAt }) {
    if (!previousAt && !usesByCharge.has(chargeId)) {
      usesByCharge.set(chargeId, getChargeUse(meters, chargeId));
    }
    return !previousAt && isJump(use, usesByCharge.get(chargeId));
  }
  return readings.filter(
    reading =>
      reading.status === 'review' ||
      (reading.status === 'unbilled' &&
        (reading.isJump || isFirstJump(reading))),
  );
}

/** A meter that was read since this instant counts as read on `today`. */
export const getRoundStart = (today, { timeZone }) =>
  getDayStart(addDays(today, -ROUND_DAY_COUNT), timeZone);

export const ACTIVE_METER_FILTER = {
  archivedAt: null,
  isUnitArchived: false,
  isChargeArchived: false,
};
