import { isManager } from '../core/roles.js';
import {
  buildNearDueFilter,
  buildOverdueFilter,
  OPEN_STATUSES,
} from './rules.js';

const VIEW_FILTERS = {
  mine: ({ member }) => ({
    status: { in: OPEN_STATUSES },
    assigneeId: member.id,
  }),
  overdue: ({ now }) => buildOverdueFilter(now),
  due: ({ member, now }) => ({
    ...buildNearDueFilter(now),
    assigneeId: isManager(member) ? undefined : member.id,
  }),
  unassigned: () => ({ status: 'New' }),
  unverified: ({ member }) => ({
    status: 'Completed',
    creatorId: isManager(member) ? undefined : member.id,
  }),
};

export const ORDER_VIEWS = Object.keys(VIEW_FILTERS);

/** The query behind a Home counter and the list that it opens. `scope` is `{ member, now }`. */
export const buildViewQuery = (view, scope) => ({
  filter: VIEW_FILTERS[view](scope),
  sort: ['dueAt', 'id'],
});
