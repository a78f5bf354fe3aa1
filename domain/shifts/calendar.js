// A duty is one member's shift on one date:
// `{ memberId, shiftId, date, startsAt, endsAt, coveredMemberIds }`. It excludes `endsAt`.
import {
  addDays,
  DAY_MS,
  fromLocalTime,
  getElapsedMs,
  toLocalDate,
} from '../core/time.js';

export const MAX_CYCLE_DAY_COUNT = 56;

const indexById = records =>
  new Map(Array.from(records, record => [record.id, record]));

function groupRecords(records, getKey) {
  const groups = {};
  for (const record of records) {
    (groups[getKey(record)] ??= []).push(record);
  }
  return groups;
}

/** Indexes iterables of a project's records for the functions below. */
export function createShiftCalendar({
  shifts,
  rotas,
  rotaOverrides,
  members,
  timeZone,
}) {
  const membersById = indexById(members);
  const overrides = [...rotaOverrides].filter(({ removedAt }) => !removedAt);
  const coverIds = overrides
    .filter(({ absenceId }) => absenceId)
    .map(({ memberId }) => memberId);
  return {
    timeZone,
    shifts: indexById(shifts),
    members: membersById,
    coverMembers: [...new Set(coverIds)].flatMap(
      id => membersById.get(id) ?? [],
    ),
    rotasByMember: groupRecords(rotas, ({ memberId }) => memberId),
    overridesByDay: groupRecords(
      overrides,
      ({ memberId, date }) => memberId + date,
    ),
    periods: {},
  };
}

/** The rota of `memberId` that applies on `date`, or undefined. `endDate` is exclusive. */
export const findRota = ({ rotasByMember }, memberId, date) =>
  rotasByMember[memberId]?.find(
    ({ startDate, endDate }) =>
      startDate <= date && (!endDate || date < endDate),
  );

export const listOverrides = ({ overridesByDay }, memberId, date) =>
  overridesByDay[memberId + date] ?? [];

/** The override that replaces the cycle's entry on `date`, or undefined. */
export const findReplacement = (calendar, memberId, date) =>
  listOverrides(calendar, memberId, date).find(
    ({ isAdditional }) => !isAdditional,
  );

/** The entry of `shiftIds` for `date`, which is not before `startDate`. */
export const getCycleShiftId = ({ startDate, shiftIds }, date) =>
  shiftIds[(getElapsedMs(startDate, date) / DAY_MS) % shiftIds.length];

/** An `endTime` that is not after `startTime` is on the next date. */
const buildPeriod = ({ startTime, endTime }, date, timeZone) => ({
  startsAt: fromLocalTime(date, startTime, timeZone),
  endsAt: fromLocalTime(
    endTime > startTime ? date : addDays(date, 1),
    endTime,
    timeZone,
  ),
});

/** The `{ startsAt, endsAt }` of a shift on `date`. One that had ended before its times were edited keeps its `formerTimes`. */
export function getShiftPeriod({ shifts, periods, timeZone }, shiftId, date) {
  const shift = shifts.get(shiftId);
  periods[shiftId + date] ??= buildPeriod(
    shift.formerTimes.find(
      times => buildPeriod(times, date, timeZone).endsAt <= times.replacedAt,
    ) ?? shift,
    date,
    timeZone,
  );
  return periods[shiftId + date];
}

/** The duties of `memberId` that start on the local `date`, by start. */
export function listDayDuties(calendar, memberId, date) {
  const overrides = listOverrides(calendar, memberId, date);
  const rota =
    !findReplacement(calendar, memberId, date) &&
    findRota(calendar, memberId, date);
  const shiftIds = new Set([
    rota && getCycleShiftId(rota, date),
    ...overrides.map(({ shiftId }) => shiftId),
  ]);
  return [...shiftIds]
    .filter(shiftId => calendar.shifts.has(shiftId))
    .map(shiftId => ({
      memberId,
      shiftId,
      date,
      ...getShiftPeriod(calendar, shiftId, date),
      coveredMemberIds: overrides
        .filter(override => override.shiftId === shiftId)
        .flatMap(({ coveredMemberIds }) => coveredMemberIds),
    }))
    .sort((first, second) => getElapsedMs(second.startsAt, first.startsAt));
}

/** The duties of `memberId` that include the instant `at`. Two shifts may overlap. */
export function listMemberDuties(calendar, memberId, at) {
  const date = toLocalDate(at, calendar.timeZone);
  return [addDays(date, -1), date]
    .flatMap(startDate => listDayDuties(calendar, memberId, startDate))
    .filter(({ startsAt, endsAt }) => startsAt <= at && at < endsAt);
}

const findLastEnding = duties =>
  duties.reduce(
    (last, duty) => (last?.endsAt >= duty.endsAt ? last : duty),
    null,
  );

/** The duty of `memberId` at the instant `at`, or null. */
export const findCurrentDuty = (calendar, memberId, at) =>
  findLastEnding(listMemberDuties(calendar, memberId, at));

/** The last duty of `memberId` that ended by `at`, within one longest cycle, or null. */
export function findPreviousDuty(calendar, memberId, at) {
  const date = toLocalDate(at, calendar.timeZone);
  for (let dayCount = 0; dayCount <= MAX_CYCLE_DAY_COUNT + 1; dayCount++) {
    const duty = findLastEnding(
      listDayDuties(calendar, memberId, addDays(date, -dayCount)).filter(
        ({ endsAt }) => endsAt <= at,
      ),
    );
    if (duty) {
      return duty;
    }
  }
  return null;
}

/** One duty for each active member who is on a shift at the instant `at`. */
export const listDuties = (calendar, at) =>
  [...calendar.members.values()]
    .filter(({ status }) => status === 'active')
    .flatMap(({ id }) => findCurrentDuty(calendar, id, at) ?? []);

/** Whether the rota leaves `memberId` without a shift at `at`. A member with no rota is never off duty. */
export function isOffDuty(calendar, memberId, at) {
  const date = toLocalDate(at, calendar.timeZone);
  return (
    Boolean(
      findRota(calendar, memberId, date) ??
      findReplacement(calendar, memberId, date),
    ) && !findCurrentDuty(calendar, memberId, at)
  );
}
