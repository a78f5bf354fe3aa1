import { formatDate, formatShortMonth } from './dates.js';

const DATE_PATTERN = /^\d{4}-\d\d-\d\d$/;
const MONTH_PATTERN = /^\d{4}-\d\d$/;

function formatDetail([name, value]) {
  if (/([dD]ate|On|^from|^to)$/.test(name) && DATE_PATTERN.test(value)) {
    return [name, formatDate(value)];
  }
  const isMonth = /period$/i.test(name) && MONTH_PATTERN.test(value);
  return [name, isMonth ? formatShortMonth(value) : value];
}

/** The options of `t` for the `details` of a reminder or an audit entry, with dates and months in the user's language. */
export const toTextOptions = details => ({
  count: details.count,
  replace: Object.fromEntries(Object.entries(details).map(formatDetail)),
});
