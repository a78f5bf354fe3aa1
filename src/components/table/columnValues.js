// The parts of a RecordTable column that show and sort one kind of value.
import { formatDateTime } from '../../utils/dates.js';
import { formatAmount } from '../../utils/money.js';

export const defineAmountValue = (getCents, project) => ({
  isNumeric: true,
  getText: record => formatAmount(getCents(record), project),
  getSortValue: getCents,
});

export const defineInstantValue = (field, timeZone) => ({
  getText: record => formatDateTime(record[field], timeZone),
  getSortValue: record => record[field],
});
