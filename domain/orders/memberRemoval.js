import { recordOrderEvent } from './events.js';
import { OPEN_STATUSES } from './rules.js';

/** Assigns a removed member's open orders to `payload.reassignToId`, or else makes them New. */
export const releaseRemovedMemberOrders = {
  entity: 'members',
  *run(context, member, previous) {
    if (member.status !== 'removed' || previous?.status !== 'active') {
      return;
    }
    const successorId = context.payload?.reassignToId;
    const [eventFields, status] =
      successorId && successorId !== member.id
        ? [{ kind: 'assign', assigneeId: successorId }, 'Assigned']
        : [{ kind: 'unassign', assigneeId: member.id }, 'New'];
    const openOrders = yield* context.records.find('orders', {
      filter: {
        assigneeId: member.id,
        closedAt: null,
        status: { in: OPEN_STATUSES },
      },
    });
    for (const order of openOrders) {
      yield* recordOrderEvent(context, order, eventFields, status);
    }
  },
};
