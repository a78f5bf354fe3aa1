import { findRota, getCycleShiftId, listDayDuties } from './calendar.js';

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
