import { addDays } from '../core/time.js';

const getDayOfMonth = date => Number(date.slice(8));

// Whether a schedule falls on a date. `weekday` runs from 1 (Monday) to 7.
const OCCURRENCE_TESTS = {
  daily: () => true,
  weekly: ({ weekday }, date) => new Date(date).getUTCDay() === weekday % 7,
  // A month without `dayOfMonth` has its occurrence on its last day.
  monthly: ({ dayOfMonth }, date) =>
    getDayOfMonth(addDays(date, 1)) === 1
      ? dayOfMonth >= getDayOfMonth(date)
      : dayOfMonth === getDayOfMonth(date),
};

export const FREQUENCIES = Object.keys(OCCURRENCE_TESTS);

function findOccurrence(schedule, startDate, stepDays) {
  let date = startDate;
  while (!OCCURRENCE_TESTS[schedule.frequency](schedule, date)) {
    date = addDays(date, stepDays);
  }
  return date;
}

/** The schedule's first date on or after `date`. */
export const getNextOccurrence = (schedule, date) =>
  findOccurrence(schedule, date, 1);

/** The schedule's last date on or before `date`. */
export const getLatestOccurrence = (schedule, date) =>
  findOccurrence(schedule, date, -1);
