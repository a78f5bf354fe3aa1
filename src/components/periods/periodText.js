import { isCalendarUnit } from '@estatecrew/domain/reports/periods.js';
import { t } from 'i18next';
import { formatDate, formatMonth } from '../../utils/dates.js';

export function formatPeriod(period) {
  const { from, to } = period;
  if (isCalendarUnit(period, 'month')) {
    return formatMonth(from);
  }
  return from === to
    ? formatDate(from)
    : t('reports.range', { from: formatDate(from), to: formatDate(to) });
}
