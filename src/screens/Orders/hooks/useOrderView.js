import { hasAnyRole } from '@estatecrew/domain/core/roles.js';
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

// The office also calls back about orders that have been verified.
const CALL_BACK_VIEWS = ['call-backs', 'unreached'];

function useViewQuery(view) {
  const today = useToday();
  const { timeZone } = useProject();
  const dayEnd = useMemo(() => getDayEnd(today, timeZone), [today, timeZone]);
  const member = useMember();
  const { filter, sort } = buildViewQuery(view, {
    member,
    now: useDeadlineTime(),
    dayEnd,
  });
  const hasClosedOrders =
    CALL_BACK_VIEWS.includes(view) && hasAnyRole(member, ['service']);
  // An inspector also reads public-area orders, but assigns only rectifications.
  const hasOnlyRectifications =
    view === 'unassigned' && !hasAnyRole(member, ['service', 'repair']);
  return {
    filter: {
      ...(!hasClosedOrders && { closedAt: null }),
      ...(hasOnlyRectifications && { type: 'quality-rectify' }),
      ...filter,
    },
    sort,
  };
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
