import { getElapsedMs } from '@estatecrew/domain/core/time.js';
import { useEffect, useState } from 'react';
import { useAppStore, useWorkspace } from '../store/context.js';

/** A `subscribe` for `useSyncExternalStore` that notifies every `intervalMs`. */
export const createClockSubscription = intervalMs => listener => {
  const timer = setInterval(listener, intervalMs);
  return () => clearInterval(timer);
};

/** The server's time, refreshed every `intervalMs`. Call it in the smallest component that shows it. */
export function useNow(intervalMs = 30_000) {
  const workspace = useWorkspace();
  const [now, setNow] = useState(workspace.getNow);
  useEffect(() => {
    const timer = setInterval(() => setNow(workspace.getNow()), intervalMs);
    return () => clearInterval(timer);
  }, [workspace, intervalMs]);
  // A sync may correct the clock by more than the next tick would.
  const correctedNow = useAppStore(({ lastSyncAt }) =>
    getElapsedMs(now, lastSyncAt) > intervalMs ? lastSyncAt : null,
  );
  return correctedNow ?? now;
}
