import { ROLES } from '@estatecrew/domain/core/roles.js';
import { addDays } from '@estatecrew/domain/core/time.js';
import { getWeekday, WEEKDAYS } from '@estatecrew/domain/patrol/rules.js';
import {
  findReplacement,
  findRota,
  listDayDuties,
  listOverrides,
} from '@estatecrew/domain/shifts/calendar.js';
import { t } from 'i18next';
import { formatTime } from '../../../utils/dates.js';
import { getShiftTone } from './shiftText.js';

/** The dates from Monday to Sunday of the week that includes `date`. */
export const listWeekDates = date =>
  WEEKDAYS.map(weekday => addDays(date, weekday - getWeekday(date)));

/** What a cell shows: `{ name, tone }` for each shift, with its `startTime` and `endTime`, or for an absence. */
function listEntries(calendar, memberId, date) {
  const duties = listDayDuties(calendar, memberId, date);
  if (duties.length > 0) {
    return duties.map(({ shiftId, startsAt, endsAt }) => ({
      name: calendar.shifts.get(shiftId).name,
      tone: getShiftTone(calendar, shiftId),
      startTime: formatTime(startsAt, calendar.timeZone),
      endTime: formatTime(endsAt, calendar.timeZone),
    }));
  }
  const absence = findReplacement(calendar, memberId, date);
  if (absence?.isSick) {
    return [{ name: t('rota.sick'), tone: 'red' }];
  }
  return absence || findRota(calendar, memberId, date)
    ? [{ name: t('rota.off') }]
    : [];
}

/** A `{ id, member, cells }` for each active member, by role. Those with an empty week come last. */
export function buildWeekRows(calendar, dates) {
  const getRank = ({ member, cells }) =>
    ROLES.indexOf(member.roles[0]) +
    (cells.some(({ entries }) => entries.length > 0) ? 0 : ROLES.length);
  return [...calendar.members.values()]
    .filter(({ status }) => status === 'active')
    .map(member => ({
      id: member.id,
      member,
      cells: dates.map(date => ({
        date,
        entries: listEntries(calendar, member.id, date),
        isChanged: listOverrides(calendar, member.id, date).length > 0,
      })),
    }))
    .sort((first, second) => getRank(first) - getRank(second));
}
