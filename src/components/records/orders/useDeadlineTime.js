import {
  addMilliseconds,
  getEarliest,
  getLatest,
} from '@estatecrew/domain/core/time.js';
import { isOrderOpen } from '@estatecrew/domain/orders/rules.js';
import { useSyncExternalStore } from 'react';
import { createClockSubscription } from '../../../hooks/useNow.js';
import {
  useAppStore,
  useStoreApi,
  useWorkspace,
} from '../../../store/context.js';

const CHECK_INTERVAL_MS = 1000;
const TIME_FIELDS = ['nearDueAt', 'dueAt', 'holdUntil'];
const EPOCH = new Date(0).toISOString();

// Home has some twenty readers of the same orders.
const spansByRecordMap = new WeakMap();

const subscribeToClock = createClockSubscription(CHECK_INTERVAL_MS);

/** The deadlines of the open `orders` on either side of `now`. `nextTime` is null if all have passed. */
function findSpan(orders, now) {
  let passedTime = EPOCH;
  let nextTime = null;
  for (const order of orders.values()) {
    for (const field of isOrderOpen(order) ? TIME_FIELDS : []) {
      const time = order[field] ?? EPOCH;
      if (time < now) {
        passedTime = getLatest(passedTime, time);
      } else {
        nextTime = getEarliest(nextTime ?? time, time);
      }
    }
  }
  return { passedTime, nextTime };
}

function findLatestPassedTime(orders, now) {
  let span = spansByRecordMap.get(orders);
  if (!span || now <= span.passedTime || now > (span.nextTime ?? now)) {
    span = findSpan(orders, now);
    spansByRecordMap.set(orders, span);
  }
  return span.passedTime;
}

/**
 * An instant at which every open order has the same deadline state as now. It changes only
 * when a deadline passes, so counters and lists that use it agree and render no more often.
 */
export function useDeadlineTime() {
  const store = useStoreApi();
  const workspace = useWorkspace();
  const selectPassedTime = ({ records }) =>
    findLatestPassedTime(records.orders.openPart, workspace.getNow());
  // The clock causes the render, which reads the screen's own copy of the orders.
  useSyncExternalStore(subscribeToClock, () =>
    selectPassedTime(store.getState()),
  );
  return addMilliseconds(useAppStore(selectPassedTime), 1);
}
