import {
  correctReading,
  discardReading,
  recordReading,
  replaceMeter,
} from '@estatecrew/domain/meters/readingCommands.js';
import { defineChange } from './shapes.js';

/** A value above `base` whose decimals are unique to the action. */
const drawValue = ({ random, serial }, base) =>
  ((Math.floor(base) + random.drawInteger(1, 9)) * 1e4 + (serial % 1e4)) / 1e4;

/** Work that records a value of a meter, with the payload of `buildPayload(value, context)`. */
const defineReading = (command, weights, buildPayload) => ({
  weights,
  plan(context) {
    const meter = context.pickRecord('meters');
    if (!meter) {
      return null;
    }
    const value = drawValue(context, meter.lastValue);
    const [photoKey] = context.takePhotos(0.2);
    return {
      command,
      recordId: meter.id,
      payload: {
        ...buildPayload(value, context),
        photoKey,
        seenSerialNo: meter.serialNo,
      },
      // A correction changes only the whole part.
      findEffects: ({ meterReadings }) =>
        meterReadings
          .filter(
            reading =>
              reading.readerId === context.member.id &&
              Math.round((reading.value - value) * 1e4) % 1e4 === 0,
          )
          .map(reading => ({ at: reading.at, photoKeys: [reading.photoKey] })),
    };
  },
});

export const METER_WORK = {
  readMeter: defineReading(
    recordReading,
    { repair: 3, service: 1, finance: 2 },
    value => ({ value }),
  ),
  replaceMeter: defineReading(
    replaceMeter,
    { repair: 1 },
    (finalValue, { tag }) => ({
      finalValue,
      serialNo: tag,
      initialValue: 0,
    }),
  ),
  discardReading: defineChange({ repair: 1, finance: 1 }, discardReading, {
    isTarget: ({ status }) => status === 'unbilled',
    isDone: ({ status }) => status === 'discarded',
  }),
  correctReading: {
    weights: { repair: 1, finance: 1 },
    plan({ pickRecord, isFirstAttempt, member }) {
      const reading = pickRecord(
        'meterReadings',
        ({ status }) => status === 'unbilled',
      );
      if (!reading || !isFirstAttempt(`correct:${reading.id}`)) {
        return null;
      }
      const value = Number((reading.value + 1).toFixed(4));
      return {
        command: correctReading,
        recordId: reading.id,
        payload: { value },
        findEffects: ({ auditEntries }) =>
          auditEntries.filter(
            ({ actorId, details }) =>
              actorId === member.id && details.value === value,
          ),
      };
    },
  },
};

/** Lists a message for each meter whose accepted readings do not continue one another. */
export const listMeterViolations = ({ meters, meterReadings }) =>
  meters.flatMap(({ id, initialValue, lastValue }) => {
    const chain = meterReadings
      .filter(({ meterId, status }) => meterId === id && /billed$/.test(status))
      .sort(
        (first, second) =>
          first.at.localeCompare(second.at) || first.position - second.position,
      );
    const ends = [
      initialValue,
      ...chain.map(each => each.nextValue ?? each.value),
    ];
    const starts = [...chain.map(each => each.previousValue), lastValue];
    return `${starts}` === `${ends}`
      ? []
      : `meter ${id} continues [${ends}] with [${starts}]`;
  });
