// A meter's accepted readings form a chain in time: each holds the value before it, and the meter the last.
import { createFieldError, DomainError } from '../core/errors.js';
import {
  compareReadings,
  getUsualUse,
  isAccepted,
  isCorrectable,
  isJump,
  subtractValues,
} from './rules.js';

const RECENT_USE_COUNT = 6;

const FAULT_CODES = {
  lower: 'reading_too_low',
  higher: 'reading_too_high',
  replaced: 'meter_was_replaced',
};

const getEndValue = ({ value, nextValue }) => nextValue ?? value;

/** Throws the error of `fault`, if any, for the field at `path`. */
export function assertFit({ fault, value, previousValue }, path) {
  if (fault) {
    throw createFieldError(
      FAULT_CODES[fault],
      path,
      `${path} ${value} does not fit the meter's readings: ${fault}`,
      { previousValue },
    );
  }
}

function findBoundFault(reading, next) {
  if (reading.value < reading.previousValue) {
    return 'lower';
  }
  return getEndValue(reading) > next?.value ? 'higher' : null;
}

/**
 * The operations on the chain of `storedMeter`. They read nothing: `storedReadings`
 * must be all of its readings since the earliest time that they are given.
 */
export function openChain(context, storedMeter, storedReadings) {
  const { records, actor, at, receivedAt } = context;
  const readings = new Map(storedReadings.map(each => [each.id, each]));
  let meter = storedMeter;

  const listReadings = isMatch =>
    [...readings.values()].filter(isMatch).sort(compareReadings);

  const findNext = reading =>
    listReadings(
      other => isAccepted(other) && compareReadings(other, reading) > 0,
    )[0];

  function keepReading(reading) {
    readings.set(reading.id, reading);
    return reading;
  }

  /** The derived fields of a reading that is not in the chain, for its position in time. */
  function evaluateReading(reading) {
    const next = findNext(reading);
    const { serialNo } = next ?? meter;
    const start = {
      serialNo,
      previousValue: next ? next.previousValue : meter.lastValue,
      previousAt: next ? next.previousAt : meter.lastReadAt,
    };
    const fault =
      ((reading.seenSerialNo ?? serialNo) !== serialNo && 'replaced') ||
      (reading.nextSerialNo && next && 'higher') ||
      findBoundFault({ ...reading, ...start }, next);
    if (fault || next?.status === 'billed') {
      const status = fault ? 'review' : 'covered';
      return { ...start, fault, status, use: 0, isJump: false };
    }
    const use = subtractValues(reading.value, start.previousValue);
    return {
      ...start,
      fault,
      status: 'unbilled',
      use,
      isJump: isJump(use, getUsualUse(meter.recentUses)),
    };
  }

  /** Makes `next`, or else the meter with `meterFields`, continue from `value` at `time`. */
  function linkTo(next, value, time, meterFields) {
    if (next) {
      const use = subtractValues(next.value, value);
      keepReading(
        records.update('meterReadings', next, {
          previousValue: value,
          previousAt: time,
          use,
        }),
      );
    } else {
      meter = records.update('meters', meter, {
        lastValue: value,
        lastReadAt: time,
        ...meterFields,
      });
    }
  }

  function linkReading(reading, earlierUses = meter.recentUses) {
    if (isAccepted(reading)) {
      linkTo(findNext(reading), getEndValue(reading), reading.at, {
        serialNo: reading.nextSerialNo ?? meter.serialNo,
        recentUses: [...earlierUses, reading.use].slice(-RECENT_USE_COUNT),
      });
    }
  }

  /** Accepts the readings in review that now fit. */
  function reviewReadings() {
    for (const reading of listReadings(({ status }) => status === 'review')) {
      const fields = evaluateReading(reading);
      if (!fields.fault) {
        linkReading(
          keepReading(records.update('meterReadings', reading, fields)),
        );
      }
    }
  }

  function assertCorrectable(reading) {
    if (
      !isCorrectable(reading) ||
      (isAccepted(reading) && findNext(reading)?.status === 'billed')
    ) {
      throw createFieldError(
        'reading_billed',
        'value',
        `reading ${reading.id} has status ${reading.status}, or its successor is billed`,
      );
    }
  }

  function correctAccepted(reading, values) {
    const next = findNext(reading);
    const edited = { ...reading, ...values };
    assertFit({ ...edited, fault: findBoundFault(edited, next) }, 'value');
    const use = subtractValues(edited.value, edited.previousValue);
    const earlierUses = meter.recentUses.slice(0, -1);
    const corrected = records.revise('meterReadings', reading, {
      ...values,
      use,
      isJump: isJump(use, getUsualUse(earlierUses)),
    });
    linkReading(keepReading(corrected), earlierUses);
  }

  function correctReviewed(reading, values) {
    const fields = { ...values, seenSerialNo: null };
    const evaluated = evaluateReading({ ...reading, ...fields });
    assertFit({ ...reading, ...fields, ...evaluated }, 'value');
    linkReading(
      keepReading(
        records.revise('meterReadings', reading, { ...fields, ...evaluated }),
      ),
    );
  }

  return {
    /** Completes `fields` to a new reading, whose `fault` says if it would be kept for review. */
    draftReading(fields) {
      const reading = {
        meterId: meter.id,
        unitId: meter.unitId,
        chargeId: meter.chargeId,
        position: meter.readingCount,
        readerId: actor.id,
        at,
        receivedAt,
        ...fields,
      };
      return { ...reading, ...evaluateReading(reading) };
    },

    /** Stores the result of `draftReading`. */
    addReading(draft) {
      meter = records.update('meters', meter, {
        readingCount: meter.readingCount + 1,
      });
      linkReading(keepReading(records.insert('meterReadings', draft)));
      reviewReadings();
      return readings.get(draft.id);
    },

    /** Gives `reading` the `value` and `nextValue` in `values`, or throws if they do not fit. */
    correctReading({ id }, values) {
      const reading = readings.get(id);
      assertCorrectable(reading);
      (isAccepted(reading) ? correctAccepted : correctReviewed)(
        reading,
        values,
      );
      reviewReadings();
      return readings.get(id);
    },

    discardReading(reading) {
      assertCorrectable(reading);
      if (isAccepted(reading)) {
        const next = findNext(reading);
        if (reading.nextSerialNo && next) {
          throw new DomainError(
            'replacement_has_readings',
            `reading ${next.id} follows the replacement ${reading.id}`,
          );
        }
        linkTo(next, reading.previousValue, reading.previousAt, {
          serialNo: reading.nextSerialNo ? reading.serialNo : meter.serialNo,
          recentUses: meter.recentUses.slice(0, -1),
        });
      }
      const fields = { status: 'discarded', use: 0, isJump: false };
      keepReading(records.revise('meterReadings', reading, fields));
      reviewReadings();
      return readings.get(reading.id);
    },

    /** Starts the chain from `value`, unless its first reading is billed or lower. */
    setInitialValue(value) {
      const [first] = listReadings(isAccepted);
      if (
        meter.lastReadAt &&
        (first?.status !== 'unbilled' || first.previousAt)
      ) {
        throw createFieldError(
          'reading_billed',
          'initialValue',
          `the first reading of meter ${meter.id} is billed`,
        );
      }
      assertFit(
        { value, fault: value > first?.value && 'higher' },
        'initialValue',
      );
      linkTo(first, value, null);
      reviewReadings();
    },
  };
}

/** As `openChain`, with all the readings of `meter`. */
export function* loadChain(context, meter) {
  const filter = { meterId: meter.id };
  const readings = yield* context.records.find('meterReadings', { filter });
  return openChain(context, meter, readings);
}
