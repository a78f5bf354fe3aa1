import { addDays, toLocalDate } from '../core/time.js';
import {
  findReplacement,
  findRota,
  getCycleShiftId,
  getShiftPeriod,
  listDayDuties,
} from './calendar.js';

/**
 * The `{ shiftId, coveredMemberIds }` that a colleague takes over when `memberId` is absent on
 * `date`. For a member who is already absent, that is the entry of their cycle.
 */
export function listCoverableDuties(calendar, memberId, date) {
  const duties = listDayDuties(calendar, memberId, date);
  const rota = findRota(calendar, memberId, date);
  const shiftId = rota && getCycleShiftId(rota, date);
  return duties.length === 0 && shiftId
    ? [{ shiftId, coveredMemberIds: [] }]
    : duties;
}

/** Whether `memberId` is marked sick for a shift of their cycle that includes the instant `at`. */
export function isOffSick(calendar, memberId, at) {
  const today = toLocalDate(at, calendar.timeZone);
  return [addDays(today, -1), today]
    .filter(date => findReplacement(calendar, memberId, date)?.isSick)
    .flatMap(date =>
      listCoverableDuties(calendar, memberId, date).map(({ shiftId }) =>
        getShiftPeriod(calendar, shiftId, date),
      ),
    )
    .some(({ startsAt, endsAt }) => startsAt <= at && at < endsAt);
}
