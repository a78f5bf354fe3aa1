import { findMemberIds } from '../projects/members.js';
import { addReminders } from '../reminders/reminders.js';
import {
  buildNearDueFilter,
  buildOverdueFilter,
  getDeadlineState,
  getDueAt,
  getNearDueAt,
} from './rules.js';

// Bounds one transaction after downtime; the next run takes the remainder.
const MAX_ORDERS_PER_RUN = 500;

export function getDeadlineFields(createdAt, priority) {
  const dueAt = getDueAt(createdAt, priority);
  return { dueAt, nearDueAt: getNearDueAt({ createdAt, dueAt }) };
}

export const remindOfOrder = (context, userIds, kind, order, text) =>
  addReminders(context, userIds, {
    kind,
    entity: 'orders',
    recordId: order.id,
    text: text ?? order.title,
    details: { number: order.number, title: order.title },
  });

export const remindOfDeadlines = {
  name: 'remindOfDeadlines',
  *run(context) {
    const { records, at } = context;
    const dueOrders = yield* records.find('orders', {
      filter: {
        closedAt: null,
        or: [
          { ...buildNearDueFilter(at), remindedState: null },
          { ...buildOverdueFilter(at), remindedState: 'near-due' },
        ],
      },
      sort: ['dueAt', 'id'],
      limit: MAX_ORDERS_PER_RUN,
    });
    const managerIds =
      dueOrders.length > 0 ? yield* findMemberIds(context, ['manager']) : [];
    for (const order of dueOrders) {
      const state = getDeadlineState(order, at);
      const involvesManagers = state === 'overdue' || !order.assigneeId;
      remindOfOrder(
        context,
        [order.assigneeId, ...(involvesManagers ? managerIds : [])],
        state,
        order,
      );
      records.update('orders', order, { remindedState: state });
    }
  },
};
