import { canRead } from '../core/entity.js';
import { orders } from '../orders/entity.js';
import { remindOfOrder } from '../orders/reminders.js';
import { findMembersOnDuty } from './duty.js';

const isUrgentAndUnassigned = order =>
  order?.priority === 'urgent' && order.status === 'New';

/** Reminds the technicians on duty of an order that has become urgent and unassigned. */
export const remindTechniciansOnDuty = {
  entity: 'orders',
  *run(context, order, previous) {
    const { receivedAt } = context;
    if (
      receivedAt &&
      isUrgentAndUnassigned(order) &&
      !isUrgentAndUnassigned(previous)
    ) {
      const readerIds = (yield* findMembersOnDuty(
        context,
        ['repair'],
        receivedAt,
      ))
        .filter(member => canRead(orders, order, member))
        .map(({ id }) => id);
      remindOfOrder(context, readerIds, 'urgent', order);
    }
  },
};
