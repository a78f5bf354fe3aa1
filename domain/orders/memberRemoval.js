import { recordOrderEvent, unassignOrder } from './events.js';
import { OPEN_STATUSES } from './rules.js';

/** Assigns a removed member's open orders to `payload.reassignToId`, or else makes them New. */
export const reassignOrders = {
  entity: 'members',
  *run(context, member, previous) {
    if (member.status !== 'removed' || previous?.status !== 'active') {
      return;
    }
    const assigneeId = context.payload?.reassignToId;
    const openOrders = yield* context.records.find('orders', {
      filter: {
        assigneeId: member.id,
        closedAt: null,
        status: { in: OPEN_STATUSES },
      },
    });
    for (const order of openOrders) {
      yield* assigneeId
        ? recordOrderEvent(
            context,
            order,
            { kind: 'assign', assigneeId },
            'Assigned',
          )
        : unassignOrder(context, order);
    }
  },
};
