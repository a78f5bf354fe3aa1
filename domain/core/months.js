// Months are YYYY-MM strings, so they compare as text.

/** The month of the calendar `date`. */
export const toMonth = date => date.slice(0, 7);

export const getMonthIndex = month =>
  month.slice(0, 4) * 12 + (month.slice(5, 7) - 1);

/** The month that is `monthCount` after `month`, which may also be a date. */
export function addMonths(month, monthCount) {
  const index = getMonthIndex(month) + monthCount;
  return `${Math.floor(index / 12)}-${String((index % 12) + 1).padStart(2, '0')}`;
}

/** The last date of `month`. */
export const getMonthEnd = month =>
  `${month}-${new Date(Date.UTC(month.slice(0, 4), month.slice(5), 0)).getUTCDate()}`;
