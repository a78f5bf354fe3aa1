import { resolveOrderLink } from '../orders/links.js';
import { appendLogEvent } from './events.js';
import { canUseLogbook } from './rules.js';

/** Notes a new order on the incident that raised it, since guards cannot read a colleague's order. */
export const linkOrderToIncident = {
  entity: 'orders',
  *run(context, order, previous) {
    const incident =
      !previous &&
      (yield* resolveOrderLink(
        context,
        { order },
        'sourceLogEntryId',
        ({ kind }) => kind === 'incident' && canUseLogbook(context.actor),
      ));
    if (incident) {
      appendLogEvent(context, incident, {
        kind: 'order',
        orderId: order.id,
        text: order.number,
      });
    }
  },
};
