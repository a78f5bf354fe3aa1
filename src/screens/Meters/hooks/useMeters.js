import { toMonth } from '@estatecrew/domain/core/months.js';
import { meters as meterEntity } from '@estatecrew/domain/meters/entities.js';
import { getRoundStart } from '@estatecrew/domain/meters/rules.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../../hooks/useRecords.js';
import { useToday } from '../../../hooks/useToday.js';
import { useProject } from '../../../store/context.js';

const DOUBTFUL_QUERY = {
  filter: { or: [{ status: 'review' }, { status: 'unbilled', isJump: true }] },
};

/**
 * The `meters` that match the list's `parameters`, in walking order. `getState(meter)` is
 * `archived`, `doubtful` (it has a reading in review, or an unbilled jump), `read` or `unread`.
 */
export function useMeters(parameters = {}) {
  const roundStart = getRoundStart(useToday(), useProject());
  const meters = useRecords('meters', meterEntity.buildListQuery(parameters));
  const doubtfulReadings = useRecords('meterReadings', DOUBTFUL_QUERY);
  const tests = useMemo(() => {
    const doubtfulIds = new Set(doubtfulReadings.map(({ meterId }) => meterId));
    const isRead = ({ lastReadAt }) => (lastReadAt ?? '') >= roundStart;
    const getState = meter =>
      (meter.archivedAt && 'archived') ||
      (doubtfulIds.has(meter.id) && 'doubtful') ||
      (isRead(meter) ? 'read' : 'unread');
    return { isRead, getState };
  }, [doubtfulReadings, roundStart]);
  return { meters, ...tests };
}

/** The `{ isDone, hint }` of the meters' step at month-end. */
export function useMetersStatus() {
  const { t } = useTranslation();
  const { meters, isRead } = useMeters();
  const runs = useRecords('billingRuns', {
    filter: { period: toMonth(useToday()), undoneAt: null },
  });
  const reviews = useRecords('meterReadings', { filter: { status: 'review' } });
  const readCount = meters.filter(isRead).length;
  const total = meters.length;
  return {
    // Meters that nobody could reach wait for the next month.
    isDone:
      (readCount === total && reviews.length === 0) ||
      (readCount > 0 && runs.length > 0),
    hint:
      total > 0
        ? t('meters.progress', { readCount, total })
        : t('meters.empty'),
  };
}
