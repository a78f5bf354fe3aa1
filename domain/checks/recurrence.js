import { addDays } from '../core/time.js';

/** The months between the occurrences of each frequency that follows the calendar. */
const INTERVAL_MONTHS = {
  monthly: 1,
  quarterly: 3,
  'half-yearly': 6,
  yearly: 12,
};

export const FREQUENCIES = ['daily', 'weekly', ...Object.keys(INTERVAL_MONTHS)];

/** The months, from 1 to 12, in which a schedule of INTERVAL_MONTHS occurs. `month` is any of them. */
export const listMonths = ({ frequency, month }) =>
  Array.from({ length: 12 }, (_value, index) => index + 1).filter(
    candidate => (candidate - (month ?? 1)) % INTERVAL_MONTHS[frequency] === 0,
  );

/** A month without `dayOfMonth` has its occurrence on its last day. */
function findMonthlyOccurrence(schedule, startDate, direction) {
  const [year, month] = startDate.split('-').map(Number);
  for (let offset = 0; ; offset += direction) {
    const day = new Date(Date.UTC(year, month + offset, 0));
    day.setUTCDate(Math.min(schedule.dayOfMonth, day.getUTCDate()));
    if (
      listMonths(schedule).includes(day.getUTCMonth() + 1) &&
      (day - Date.parse(startDate)) * direction >= 0
    ) {
      return day.toISOString().slice(0, 10);
    }
  }
}

/** The nearest occurrence from `startDate` in `direction`, which is 1 or -1. `weekday` runs from 1 (Monday) to 7. */
function findOccurrence(schedule, startDate, direction) {
  const { frequency, weekday } = schedule;
  if (frequency === 'weekly') {
    const offset = (weekday - new Date(startDate).getUTCDay()) * direction;
    return addDays(startDate, ((offset + 7) % 7) * direction);
  }
  return frequency === 'daily'
    ? startDate
    : findMonthlyOccurrence(schedule, startDate, direction);
}

/** The schedule's first date on or after `date`. */
export const getNextOccurrence = (schedule, date) =>
  findOccurrence(schedule, date, 1);

/** The schedule's last date on or before `date`. */
export const getLatestOccurrence = (schedule, date) =>
  findOccurrence(schedule, date, -1);
