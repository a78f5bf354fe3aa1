import { buildSubjectQuery } from '@estatecrew/domain/checks/schedules.js';
import { createPredicate } from '@estatecrew/domain/core/query.js';
import { useMemo } from 'react';
import { useRecords } from '../../../hooks/useRecords.js';
import { useRecordMap } from '../../../store/context.js';

/** The active schedules that match `filter` and cover no device or area. */
export function useEmptySchedules(filter) {
  const devices = useRecordMap('devices');
  const areas = useRecordMap('areas');
  const schedules = useRecords('checkSchedules', {
    filter: { ...filter, status: 'active' },
    sort: ['createdAt', 'id'],
  });
  return useMemo(
    () =>
      schedules.filter(schedule => {
        const query = buildSubjectQuery(schedule);
        return ![...{ devices, areas }[query.entity].values()].some(
          createPredicate(query.filter),
        );
      }),
    [schedules, devices, areas],
  );
}
