import { useMemo } from 'react';
import { useAppStore } from '../../../store/context.js';
import { groupByAction, hasFailed } from '../../../store/selectors.js';

const NO_ITEMS = [];

/** The failed groups of the queue whose first command acts on the record `recordId`. */
export function useUnsentWork(recordId) {
  const queueItems = useAppStore(state =>
    state.queueItems.some(item => item.recordId === recordId && hasFailed(item))
      ? state.queueItems
      : NO_ITEMS,
  );
  return useMemo(
    () =>
      groupByAction(queueItems).filter(
        group => hasFailed(group) && group.causes[0].recordId === recordId,
      ),
    [queueItems, recordId],
  );
}
