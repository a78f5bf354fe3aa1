import { toMonth } from '@estatecrew/domain/core/months.js';
import { meters as meterEntity } from '@estatecrew/domain/meters/entities.js';
import {
  DOUBTFUL_FILTER,
  getRoundStart,
  listDoubtfulReadings,
} from '@estatecrew/domain/meters/rules.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../../hooks/useRecords.js';
import { useToday } from '../../../hooks/useToday.js';
import { useProject, useRecordMap } from '../../../store/context.js';
import { joinParts } from '../../../utils/text.js';

export function useDoubtfulReadings() {
  const meters = useRecordMap('meters');
  const readings = useRecords('meterReadings', { filter: DOUBTFUL_FILTER });
  return useMemo(
    () =>
      readings.length > 0
        ? listDoubtfulReadings(readings, [...meters.values()])
        : readings,
    [readings, meters],
  );
}

/**
 * The `meters` that match the list's `parameters`, in walking order. `getState(meter)` is
 * `archived`, `doubtful` (it has a reading in review, or an unbilled jump), `read` or `unread`.
 */
export function useMeters(parameters = {}) {
  const roundStart = getRoundStart(useToday(), useProject());
  const meters = useRecords('meters', meterEntity.buildListQuery(parameters));
  const doubtfulReadings = useDoubtfulReadings();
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
  const { meters, isRead, getState } = useMeters();
  const runs = useRecords('billingRuns', {
    filter: { period: toMonth(useToday()), undoneAt: null },
  });
  const doubtfulCount = meters.filter(
    meter => getState(meter) === 'doubtful',
  ).length;
  const readCount = meters.filter(isRead).length;
  const total = meters.length;
  return {
    // Meters that nobody could reach wait for the next month.
    isDone:
      (readCount === total && doubtfulCount === 0) ||
      (readCount > 0 && runs.length > 0),
    hint:
      total > 0
        ? joinParts(
            t('meters.progress', { readCount, total }),
            doubtfulCount > 0 && t('meters.toCheck', { doubtfulCount }),
          )
        : t('meters.empty'),
  };
}
