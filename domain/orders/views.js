import { createComparator } from '../core/query.js';
import { isManager } from '../core/roles.js';
import { addMilliseconds, WORKING_SET_MS } from '../core/time.js';
import {
  buildNearDueFilter,
  buildOverdueFilter,
  buildWaitingFilter,
  OPEN_STATUSES,
  UNBILLED_FILTER,
  VISIT_REMINDER_LEAD_MS,
} from './rules.js';

const OPEN_FILTER = { status: { in: OPEN_STATUSES } };

const defineCallBackView =
  callBackStatus =>
  ({ member, dayEnd }) => ({
    callBackStatus,
    assigneeId: { ne: member.id },
    completedAt: { gte: addMilliseconds(dayEnd, -WORKING_SET_MS) },
  });

const VIEW_FILTERS = {
  mine: ({ member }) => ({ ...OPEN_FILTER, assigneeId: member.id }),
  overdue: ({ now }) => buildOverdueFilter(now),
  due: scope =>
    isManager(scope.member)
      ? buildNearDueFilter(scope.now)
      : VIEW_FILTERS.mine(scope),
  unassigned: () => ({ status: 'New' }),
  unverified: ({ member }) => ({
    status: 'Completed',
    creatorId: isManager(member) ? undefined : member.id,
  }),
  day: ({ member, now, dayEnd }) => ({
    ...VIEW_FILTERS.mine({ member }),
    or: [
      { visitFrom: { lt: dayEnd } },
      {
        visitFrom: null,
        or: [{ holdUntil: null }, { holdUntil: { lt: now } }],
      },
    ],
  }),
  visits: ({ dayEnd }) => ({ ...OPEN_FILTER, visitFrom: { lt: dayEnd } }),
  upcoming: ({ dayEnd }) => ({ ...OPEN_FILTER, visitFrom: { gte: dayEnd } }),
  waiting: ({ now }) => buildWaitingFilter(now),
  'call-backs': defineCallBackView('due'),
  unreached: defineCallBackView('unreached'),
  unbilled: ({ member }) => ({
    ...UNBILLED_FILTER,
    assigneeId: { ne: isManager(member) ? undefined : member.id },
  }),
};

const SORT_FIELDS = {
  visits: 'visitFrom',
  upcoming: 'visitFrom',
  waiting: 'holdUntil',
  'call-backs': 'completedAt',
  unreached: 'completedAt',
};

export const ORDER_VIEWS = Object.keys(VIEW_FILTERS);

/** The query behind a Home counter or card, and the list that it opens. `scope` is `{ member, now, dayEnd }`. */
export const buildViewQuery = (view, scope) => ({
  filter: VIEW_FILTERS[view](scope),
  sort: [SORT_FIELDS[view] ?? 'dueAt', 'id'],
});

/** Sorts a member's day: urgent work, a visit that is about to begin, started work, and the rest by time. */
export function sortDayOrders(orders, now) {
  const horizon = addMilliseconds(now, VISIT_REMINDER_LEAD_MS);
  const getRank = ({ priority, status, visitFrom }) =>
    visitFrom > horizon
      ? 3
      : [
          priority === 'urgent',
          Boolean(visitFrom),
          status === 'InProgress',
          true,
        ].indexOf(true);
  return orders
    .map(order => ({
      order,
      rank: getRank(order),
      at: order.visitFrom ?? order.dueAt,
    }))
    .sort(createComparator({ sort: ['rank', 'at'] }))
    .map(({ order }) => order);
}
