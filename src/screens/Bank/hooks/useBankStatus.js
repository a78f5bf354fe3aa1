import { addDays } from '@estatecrew/domain/core/time.js';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../../hooks/useRecords.js';
import { useToday } from '../../../hooks/useToday.js';
import { formatDayAndMonth } from '../../../utils/dates.js';

// A file that ends earlier leaves transfers to import.
const CURRENT_DAY_COUNT = 14;

/** The `{ isDone, hint }` of the bank's step at month-end. */
export function useBankStatus() {
  const { t } = useTranslation();
  const today = useToday();
  const openLines = useRecords('bankLines', { filter: { closedAt: null } });
  const [statement] = useRecords('bankStatements', {
    sort: ['toDate', 'id'],
    isDescending: true,
  });
  const unmatchedCount = openLines.filter(
    ({ status }) => status === 'unmatched',
  ).length;
  if (!statement) {
    return { isDone: false, hint: t('bank.step.noFile') };
  }
  if (openLines.length > 0) {
    return {
      isDone: false,
      hint:
        unmatchedCount > 0
          ? t('bank.step.unmatched', { count: unmatchedCount })
          : t('bank.step.matched', { count: openLines.length }),
    };
  }
  const earliestDate = addDays(today, -CURRENT_DAY_COUNT);
  return {
    isDone:
      statement.toDate >= earliestDate || statement.createdAt >= earliestDate,
    hint: t('bank.step.done', { date: formatDayAndMonth(statement.toDate) }),
  };
}
