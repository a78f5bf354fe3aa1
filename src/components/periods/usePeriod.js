import {
  getCalendarPeriod,
  parsePeriod,
  PERIOD_PRESETS,
} from '@estatecrew/domain/reports/periods.js';
import { useToday } from '../../hooks/useToday.js';
import { tryParsing } from '../../utils/money.js';

/** The period in a screen's `params`, or else this month. */
export function usePeriod(params) {
  const today = useToday();
  return (
    tryParsing(() => parsePeriod(params)) ??
    getCalendarPeriod(today, PERIOD_PRESETS.thisMonth)
  );
}
