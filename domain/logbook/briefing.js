import { createComparator } from '../core/query.js';
import {
  addMilliseconds,
  DAY_MS,
  getLatest,
  HOUR_MS,
  WORKING_SET_MS,
} from '../core/time.js';
import { findCurrentDuty, findPreviousDuty } from '../shifts/calendar.js';
import {
  isAddressed,
  isAddressee,
  isEntryOpen,
  isGuardOrClerk,
  isKeyOverdue,
  isNoteOrIncident,
} from './rules.js';

// Without a current duty, an acknowledgement counts for this long.
const DEFAULT_SHIFT_MS = 12 * HOUR_MS;
// An acknowledgement this long before a duty starts counts for that duty.
const EARLY_ARRIVAL_MS = HOUR_MS;

/** Whether someone other than `memberId` wrote or corrected `entry` after `readSerial`. */
export const isEntryUnread = (entry, memberId, readSerial) =>
  (entry.serial > readSerial && entry.authorId !== memberId) ||
  entry.events.some(
    ({ serial, actorId }) => serial > readSerial && actorId !== memberId,
  );

export const getLastSerial = records =>
  records.reduce((serial, { lastSerial }) => Math.max(serial, lastSerial), 0);

// Serials follow the order of receipt, which is arbitrary for entries made offline.
const compareByUpdate = createComparator({ sort: ['updatedAt', 'lastSerial'] });

function sortByUrgency(entries, now) {
  const getRank = entry =>
    [
      isAddressed,
      isNoteOrIncident,
      isKeyOverdue,
      isEntryOpen,
      Boolean,
    ].findIndex(matches => matches(entry, now));
  return entries.sort(
    (first, second) =>
      getRank(first) - getRank(second) || compareByUpdate(second, first),
  );
}

/**
 * Lists the `entries` that `member` has to acknowledge at `now`, the most urgent first:
 * once a shift, the unread and the open ones. An unread note or incident is listed at any time.
 */
export function listBriefingEntries(
  { entries, acknowledgements, calendar },
  member,
  now,
) {
  const own = acknowledgements.filter(({ memberId }) => memberId === member.id);
  const readSerial = getLastSerial(own);
  const acknowledgedAt = own
    .map(({ createdAt }) => createdAt)
    .reduce(getLatest, '');
  const oldestClosedAt = addMilliseconds(now, -WORKING_SET_MS);
  const candidates = entries.filter(
    entry =>
      (isEntryOpen(entry) ||
        (entry.lastSerial > readSerial && entry.closedAt >= oldestClosedAt)) &&
      isAddressee(entry, member),
  );
  if (candidates.length === 0) {
    return [];
  }
  const unread = candidates.filter(entry =>
    isEntryUnread(entry, member.id, readSerial),
  );
  const from =
    findPreviousDuty(calendar, member.id, now)?.endsAt ??
    (acknowledgedAt || addMilliseconds(now, -DAY_MS));
  // A new member is spared the notes of earlier weeks, except those addressed to their role.
  const notesFrom = addMilliseconds(member.joinedAt, -DAY_MS);
  const notes = unread.filter(
    entry =>
      isAddressed(entry) ||
      (isNoteOrIncident(entry) && entry.updatedAt >= notesFrom),
  );
  const duty = findCurrentDuty(calendar, member.id, now);
  if (!duty && !isGuardOrClerk(member)) {
    return sortByUrgency(notes, now);
  }

  const shiftStart = duty
    ? addMilliseconds(duty.startsAt, -EARLY_ARRIVAL_MS)
    : addMilliseconds(now, -DEFAULT_SHIFT_MS);
  const hasAcknowledged = acknowledgedAt >= shiftStart;
  const to = hasAcknowledged
    ? getLatest(acknowledgedAt, duty?.startsAt ?? '')
    : null;
  // An entry that was logged offline may be received after the acknowledgement.
  const missed = unread.filter(
    ({ createdAt, updatedAt, receivedAt }) =>
      getLatest(updatedAt, receivedAt) >= from && (!to || createdAt < to),
  );
  const inherited = candidates.filter(
    entry =>
      !hasAcknowledged &&
      isEntryOpen(entry) &&
      (entry.authorId !== member.id || entry.createdAt < shiftStart),
  );
  return sortByUrgency([...new Set([...notes, ...missed, ...inherited])], now);
}
