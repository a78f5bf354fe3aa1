import { getLatest, toLocalDate } from '@estatecrew/domain/core/time.js';
import { useSyncExternalStore } from 'react';
import { useAppStore, useProject, useWorkspace } from '../store/context.js';
import { createClockSubscription } from './useNow.js';

const CHECK_INTERVAL_MS = 30_000;

const subscribeToClock = createClockSubscription(CHECK_INTERVAL_MS);

/** Today's date (YYYY-MM-DD) in the project's time zone. It causes a render only when the date changes. */
export function useToday() {
  const workspace = useWorkspace();
  const { timeZone } = useProject();
  const clockDate = useSyncExternalStore(subscribeToClock, () =>
    toLocalDate(workspace.getNow(), timeZone),
  );
  // A sync may correct the clock before the next check.
  const syncDate = useAppStore(
    ({ lastSyncAt }) => lastSyncAt && toLocalDate(lastSyncAt, timeZone),
  );
  return getLatest(syncDate, clockDate);
}
