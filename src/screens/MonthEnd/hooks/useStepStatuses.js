import { listUnbilledPeriods } from '@estatecrew/domain/charges/rules.js';
import {
  addMonths,
  getMonthEnd,
  toMonth,
} from '@estatecrew/domain/core/months.js';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../../hooks/useRecords.js';
import { useToday } from '../../../hooks/useToday.js';
import { useProject, useRecordMap } from '../../../store/context.js';

const PERIOD_PATTERN = /^2\d{3}-(0[1-9]|1[0-2])$/;

/** The month in a screen's `parameter`, or else the one `monthOffset` after this one. */
function useMonth(parameter, monthOffset) {
  const today = useToday();
  return PERIOD_PATTERN.test(parameter)
    ? parameter
    : addMonths(today, monthOffset);
}

export const useUnbilledPeriods = () =>
  listUnbilledPeriods({
    charges: useRecords('charges', { filter: { archivedAt: null } }),
    runs: useRecords('billingRuns', {}),
    closedThroughPeriod: useProject().closedThroughPeriod,
    today: useToday(),
  });

export function useBillingStatus(params) {
  const { t } = useTranslation();
  const period = useMonth(params.billing, 0);
  const runs = useRecords('billingRuns', {
    filter: { period, undoneAt: null },
  });
  const hasCharges = useRecordMap('charges').size > 0;
  const count = runs.reduce((sum, { createdCount }) => sum + createdCount, 0);
  const waitingHint = hasCharges
    ? t('monthEnd.billing.ready')
    : t('charges.empty.active');
  return {
    period,
    isDone: runs.length > 0,
    hint: runs.length > 0 ? t('monthEnd.billing.made', { count }) : waitingHint,
  };
}

export function useClosingStatus(params) {
  const { t } = useTranslation();
  const period = useMonth(params.closing, -1);
  const isDone = period <= (useProject().closedThroughPeriod ?? '');
  const hasEnded = period < toMonth(useToday());
  const openLineCount = useRecords('bankLines', {
    filter: { closedAt: null, date: { lte: getMonthEnd(period) } },
  }).length;
  const unbilledPeriods = useUnbilledPeriods().filter(each => each <= period);
  const state =
    (isDone && 'closed') ||
    (!hasEnded && 'running') ||
    (unbilledPeriods.length > 0 && 'unbilled') ||
    (openLineCount > 0 ? 'waiting' : 'ready');
  return {
    period,
    isDone,
    hasEnded,
    openLineCount,
    unbilledPeriods,
    hint: t(`monthEnd.closing.states.${state}`),
  };
}
