import { getDayEnd } from '@estatecrew/domain/core/time.js';
import {
  buildViewQuery,
  sortDayOrders,
} from '@estatecrew/domain/orders/views.js';
import { useMemo } from 'react';
import { useDeadlineTime } from '../../../components/records/orders/useDeadlineTime.js';
import { useNow } from '../../../hooks/useNow.js';
import { useRecords } from '../../../hooks/useRecords.js';
import { useToday } from '../../../hooks/useToday.js';
import { useMember, useProject } from '../../../store/context.js';

function useViewQuery(view) {
  const today = useToday();
  const { timeZone } = useProject();
  const dayEnd = useMemo(() => getDayEnd(today, timeZone), [today, timeZone]);
  return buildViewQuery(view, {
    member: useMember(),
    now: useDeadlineTime(),
    dayEnd,
  });
}

/** The orders of `view`, or only those of `assigneeId`. */
export function useOrderView(view, assigneeId) {
  const now = useNow();
  const { filter, sort } = useViewQuery(view);
  const orders = useRecords('orders', {
    filter: { assigneeId, ...filter },
    sort,
  });
  return view === 'day' ? sortDayOrders(orders, now) : orders;
}

export const useOrderCount = view =>
  useRecords('orders', { filter: useViewQuery(view).filter }).length;
