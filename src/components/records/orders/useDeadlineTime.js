import { addMilliseconds } from '@estatecrew/domain/core/time.js';
import { OPEN_STATUSES } from '@estatecrew/domain/orders/rules.js';
import { useSyncExternalStore } from 'react';
import { useRecords } from '../../../hooks/useRecords.js';
import { useWorkspace } from '../../../store/context.js';

const CHECK_INTERVAL_MS = 1000;
const OPEN_QUERY = { filter: { status: { in: OPEN_STATUSES } } };
const TIME_FIELDS = ['nearDueAt', 'dueAt', 'holdUntil'];
const EPOCH = new Date(0).toISOString();

function subscribeToClock(listener) {
  const timer = setInterval(listener, CHECK_INTERVAL_MS);
  return () => clearInterval(timer);
}

function findLatestPassedTime(orders, now) {
  let latestTime = EPOCH;
  for (const order of orders) {
    for (const field of TIME_FIELDS) {
      if (order[field] > latestTime && order[field] < now) {
        latestTime = order[field];
      }
    }
  }
  return latestTime;
}

/**
 * An instant at which every open order has the same deadline state as now. It changes only
 * when a deadline passes, so counters and lists that use it agree and render no more often.
 */
export function useDeadlineTime() {
  const workspace = useWorkspace();
  const orders = useRecords('orders', OPEN_QUERY);
  const passedTime = useSyncExternalStore(subscribeToClock, () =>
    findLatestPassedTime(orders, workspace.getNow()),
  );
  return addMilliseconds(passedTime, 1);
}
