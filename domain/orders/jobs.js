import { addMilliseconds } from '../core/time.js';
import { findMemberIds } from '../projects/members.js';
import { addReminders } from '../reminders/reminders.js';
import { recordOrderEvent } from './events.js';
import { remindOfOrder } from './reminders.js';
import {
  buildNearDueFilter,
  buildOverdueFilter,
  buildUnsilencedFilter,
  getDeadlineState,
  OPEN_STATUSES,
  VISIT_REMINDER_LEAD_MS,
} from './rules.js';

// Above this number of DEADLINE_KINDS in one run, as after downtime, a member gets one summary instead.
const MAX_SEPARATE_REMINDER_COUNT = 3;
const DEADLINE_KINDS = ['near-due', 'overdue'];

const getVisitHorizon = at => addMilliseconds(at, VISIT_REMINDER_LEAD_MS);

const buildDueFilter = at => ({
  closedAt: null,
  status: { in: OPEN_STATUSES },
  or: [
    {
      ...buildNearDueFilter(at),
      ...buildUnsilencedFilter(at),
      remindedState: null,
    },
    {
      ...buildOverdueFilter(at),
      ...buildUnsilencedFilter(at),
      remindedState: 'near-due',
    },
    { holdUntil: { lte: at } },
    { visitFrom: { lte: getVisitHorizon(at) }, isVisitReminded: false },
  ],
});

/** Ends the order's expired hold and marks its reminders as sent. Returns their kinds. */
function* takeDueKinds(context, stored) {
  const { records, at } = context;
  const kinds = [];
  let order = stored;
  if (order.holdUntil && order.holdUntil <= at) {
    order = yield* recordOrderEvent(context, order, {
      kind: 'hold-end',
      at: order.holdUntil,
    });
    kinds.push('hold-end');
  }
  if (
    order.visitFrom &&
    order.visitFrom <= getVisitHorizon(at) &&
    !order.isVisitReminded
  ) {
    records.update('orders', order, { isVisitReminded: true });
    if (order.visitTo > at) {
      kinds.push('visit');
    }
  }
  const state = getDeadlineState(order, at);
  const isSilenced = order.silencedUntil && order.silencedUntil >= at;
  if (!isSilenced && ![order.remindedState, 'on-time'].includes(state)) {
    records.update('orders', order, { remindedState: state });
    kinds.push(state);
  }
  return kinds;
}

function remindMember(context, userId, dueItems, isManager) {
  const isDeadline = ({ kind }) => DEADLINE_KINDS.includes(kind);
  const deadlineItems = dueItems.filter(isDeadline);
  const hasSummary = deadlineItems.length > MAX_SEPARATE_REMINDER_COUNT;
  if (hasSummary) {
    addReminders(context, [userId], {
      kind: 'orders-due',
      entity: 'orders',
      recordId: deadlineItems[0].id,
      text: null,
      details: { orderCount: deadlineItems.length },
    });
  }
  for (const item of dueItems.filter(
    each => !(hasSummary && isDeadline(each)),
  )) {
    remindOfOrder(context, [userId], item.kind, item, null, { isManager });
  }
}

export const remindOfDeadlines = {
  name: 'remindOfDeadlines',
  *run(context) {
    const itemsByUserId = new Map();
    let managerIds;
    function addItem({ id, number, title, assigneeId }, kind) {
      const involvesManagers = kind === 'overdue' || !assigneeId;
      for (const userId of new Set([
        assigneeId,
        ...(involvesManagers ? managerIds : []),
      ])) {
        if (!itemsByUserId.has(userId)) {
          itemsByUserId.set(userId, []);
        }
        itemsByUserId.get(userId).push({ id, number, title, kind });
      }
    }
    yield* context.records.forEachBatch(
      'orders',
      { filter: buildDueFilter(context.at), sort: ['dueAt', 'id'] },
      function* collectItems(batch) {
        managerIds ??= yield* findMemberIds(context, ['manager']);
        for (const order of batch) {
          const kinds = yield* takeDueKinds(context, order);
          kinds.forEach(kind => addItem(order, kind));
        }
      },
    );
    for (const [userId, dueItems] of itemsByUserId) {
      remindMember(context, userId, dueItems, managerIds.includes(userId));
    }
  },
};
