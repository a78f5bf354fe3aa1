import { useEffect, useState } from 'react';
import { useAppStore, useStoreApi } from '../../store/context.js';
import { countActions, hasFailed } from '../../store/selectors.js';

/**
 * Counts the user's actions that the server lacks, or is null until the queues are read.
 * `totalCount` covers all projects. `sendableCount` excludes the items that other projects have
 * rejected, which a member who was removed from them can no longer open.
 */
export function useUnsentCounts() {
  const store = useStoreApi();
  const queueItems = useAppStore(state => state.queueItems);
  const [allItems, setAllItems] = useState(null);
  useEffect(() => {
    store
      .getState()
      .listAllQueueItems()
      .then(setAllItems, () => setAllItems(queueItems));
  }, [store, queueItems]);
  const countWithFailures = items =>
    countActions([
      ...allItems.filter(({ status }) => status === 'pending'),
      ...items.filter(hasFailed),
    ]);
  return (
    allItems && {
      totalCount: countWithFailures(allItems),
      sendableCount: countWithFailures(queueItems),
    }
  );
}
