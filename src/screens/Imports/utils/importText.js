import { toLocalDate } from '@estatecrew/domain/core/time.js';
import { t } from 'i18next';
import { formatDate, formatMonth } from '../../../utils/dates.js';
import { formatAmount } from '../../../utils/money.js';
import { formatRoles } from '../../../utils/roleNames.js';

const FORMATTERS = {
  floorAreaM2: area => t('imports.squareMetres', { area }),
  period: formatMonth,
  date: date => formatDate(date),
  dueDate: date => formatDate(date),
  fromDate: date => formatDate(date),
  toDate: date => formatDate(date),
  amountCents: formatAmount,
  maintIntervalDays: count => t('imports.everyDays', { count }),
  lastMaintAt: (value, { timeZone }) =>
    formatDate(value.includes('T') ? toLocalDate(value, timeZone) : value),
  roles: formatRoles,
};

/** The name of an entity's records inside a sentence. */
export const formatSheetName = entity => t(`sheets.${entity}`).toLowerCase();

/** Formats a `value` of `column`, which is a field of a preview's layout. */
export function formatFieldValue({ field, choices }, value, project) {
  if (value === null || value === undefined) {
    return t('imports.emptyValue');
  }
  return (
    FORMATTERS[field]?.(value, project) ?? formatFixedValue(value, choices)
  );
}

export const formatFixedValue = (value, choices) =>
  value && choices ? t(`${choices.labelPrefix}.${value}`) : value;

export const listChoiceOptions = choices =>
  choices.values.map(value => ({
    value,
    label: formatFixedValue(value, choices),
  }));

/** The cause of a rejected row. A form's wording serves where a spreadsheet needs no other. */
export const describeRowError = ({ code, details }) =>
  t([`imports.causes.${code}`, `errors.${code}`, 'errors.invalid'], {
    replace: details,
  });
