import { defineEntity } from './entity.js';
import { deriveId } from './ids.js';
import { getLatest, toLocalDate } from './time.js';

// No project's calendar is ahead of this zone's.
const EARLIEST_TIME_ZONE = 'Pacific/Kiritimati';

export const counters = defineEntity({
  name: 'counters',
  isSynced: false,
  getAudience: () => [],
});

function* incrementCounter(records, name, width) {
  const id = deriveId('counter', name);
  const counter = yield* records.get('counters', id);
  const { value } = counter
    ? records.update('counters', counter, { value: counter.value + 1 })
    : records.insert('counters', { id, name, value: 1 });
  return String(value).padStart(width, '0');
}

// A restored counter repeats the values taken after the backup. Each restore has a random epoch id.
const getEpochTag = epoch => `-${epoch.id.slice(0, 6).toUpperCase()}`;

/** The database's epoch, or one of the project's own if it has lost commits. */
const getSerialEpoch = ({ epoch, project: { commitsLostAt } }) =>
  commitsLostAt
    ? {
        id: deriveId(epoch.id, commitsLostAt),
        restoredAt: getLatest(commitsLostAt, epoch.restoredAt ?? ''),
      }
    : epoch;

/**
 * Takes the next value of the project's gapless sequence `name`, padded to
 * `width` digits, and followed by the epoch's tag in a restored database. Only
 * the server numbers records: in the app this returns null.
 */
export function* takeSerial(context, name, width) {
  if (!context.epoch) {
    return null;
  }
  const epoch = getSerialEpoch(context);
  const digits = yield* incrementCounter(context.records, name, width);
  return epoch.restoredAt ? digits + getEpochTag(epoch) : digits;
}

/**
 * Takes the next serial of the project's sequence `name` on the local date of `at`:
 * YYYYMMDD and four or more digits. In a restored database, the epoch's tag follows
 * for each date that had begun by the restore. In the app this returns null.
 */
export function* takeDailySerial(context, name) {
  if (!context.epoch) {
    return null;
  }
  const { records, project, at } = context;
  const epoch = getSerialEpoch(context);
  const date = toLocalDate(at, project.timeZone);
  const day = date.replace(/-/g, '');
  const serial = day + (yield* incrementCounter(records, `${name}:${day}`, 4));
  const mayRepeat =
    epoch.restoredAt &&
    date <= toLocalDate(epoch.restoredAt, EARLIEST_TIME_ZONE);
  return mayRepeat ? serial + getEpochTag(epoch) : serial;
}
