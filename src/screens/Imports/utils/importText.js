import { toLocalDate } from '@estatecrew/domain/core/time.js';
import { t } from 'i18next';
import { formatDate, formatMonth } from '../../../utils/dates.js';
import { formatAmount } from '../../../utils/money.js';
import { formatRoles } from '../../../utils/roleNames.js';

const FORMATTERS = {
  floorAreaM2: area => t('imports.squareMetres', { area }),
  period: formatMonth,
  amountCents: formatAmount,
  maintIntervalDays: count => t('imports.everyDays', { count }),
  lastMaintAt: (value, { timeZone }) =>
    formatDate(value.includes('T') ? toLocalDate(value, timeZone) : value),
  status: status =>
    t([`devices.statuses.${status}`, `fees.statuses.${status}`]),
  roles: formatRoles,
};

/** The name of an entity's records inside a sentence. */
export const formatSheetName = entity => t(`sheets.${entity}`).toLowerCase();

export const getFieldLabel = field => t(`columns.${field}`);

export const formatFieldValue = (field, value, project) =>
  value === null
    ? t('imports.emptyValue')
    : (FORMATTERS[field]?.(value, project) ?? value);

/** The cause of a rejected row. A form's wording serves where a spreadsheet needs no other. */
export const describeRowError = ({ code, details }) =>
  t([`imports.causes.${code}`, `errors.${code}`, 'errors.invalid'], {
    replace: details,
  });
