import { findMemberIds } from '../projects/members.js';
import { addReminders } from '../reminders/reminders.js';
import {
  buildNearDueFilter,
  buildOverdueFilter,
  getDeadlineState,
} from './rules.js';

// Above this number in one run, as after downtime, a member gets one summary instead.
const MAX_SEPARATE_REMINDER_COUNT = 3;

export const remindOfOrder = (context, userIds, kind, order, text, details) =>
  addReminders(context, userIds, {
    kind,
    entity: 'orders',
    recordId: order.id,
    text: text ?? order.title,
    details: { number: order.number, title: order.title, ...details },
  });

function remindMember(context, userId, dueOrders, isManager) {
  if (dueOrders.length > MAX_SEPARATE_REMINDER_COUNT) {
    addReminders(context, [userId], {
      kind: 'orders-due',
      entity: 'orders',
      recordId: dueOrders[0].id,
      text: null,
      details: { orderCount: dueOrders.length },
    });
    return;
  }
  for (const order of dueOrders) {
    remindOfOrder(context, [userId], order.state, order, null, { isManager });
  }
}

export const remindOfDeadlines = {
  name: 'remindOfDeadlines',
  *run(context) {
    const { records, at } = context;
    const ordersByUserId = new Map();
    let managerIds;
    const filter = {
      closedAt: null,
      or: [
        { ...buildNearDueFilter(at), remindedState: null },
        { ...buildOverdueFilter(at), remindedState: 'near-due' },
      ],
    };
    yield* records.forEachBatch(
      'orders',
      { filter, sort: ['dueAt', 'id'] },
      function* collectOrders(batch) {
        managerIds ??= yield* findMemberIds(context, ['manager']);
        for (const order of batch) {
          const { id, number, title, assigneeId } = order;
          const state = getDeadlineState(order, at);
          const involvesManagers = state === 'overdue' || !assigneeId;
          const userIds = [assigneeId, ...(involvesManagers ? managerIds : [])];
          for (const userId of new Set(userIds)) {
            if (!ordersByUserId.has(userId)) {
              ordersByUserId.set(userId, []);
            }
            ordersByUserId.get(userId).push({ id, number, title, state });
          }
          records.update('orders', order, { remindedState: state });
        }
      },
    );
    for (const [userId, dueOrders] of ordersByUserId) {
      remindMember(context, userId, dueOrders, managerIds.includes(userId));
    }
  },
};
