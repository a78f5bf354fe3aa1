import { FEE_ROLES } from '../billing/rules.js';
import { addAuditEntry } from '../core/audit.js';
import { defineCommand } from '../core/command.js';

/** Sets `fields` of the pending delivery `id`, and moves it between its mailing's `counts`. */
export function* updateDelivery({ records }, id, fields) {
  const delivery = yield* records.get('mailDeliveries', id);
  // A delivery can be cancelled while its message is being sent.
  if (delivery.closedAt && fields.status !== 'sent') {
    return;
  }
  const { status } = records.update('mailDeliveries', delivery, {
    ...fields,
    postponementCount: delivery.postponementCount + (fields.sendAfter ? 1 : 0),
  });
  if (status !== delivery.status) {
    const mailing = yield* records.get('mailings', delivery.mailingId);
    const { counts } = mailing;
    records.update('mailings', mailing, {
      counts: {
        ...counts,
        [delivery.status]: counts[delivery.status] - 1,
        [status]: counts[status] + 1,
      },
    });
  }
}

/** Cancels the pending deliveries of `mailingId`, or else of the whole project. */
export const cancelPendingMail = (context, mailingId) =>
  context.records.forEachBatch(
    'mailDeliveries',
    { filter: { mailingId, closedAt: null } },
    function* cancelBatch(deliveries) {
      for (const { id } of deliveries) {
        yield* updateDelivery(context, id, { status: 'cancelled' });
      }
    },
  );

export const stopMailing = defineCommand({
  name: 'stopMailing',
  path: '/mailings/:id/stop',
  entity: 'mailings',
  roles: FEE_ROLES,
  *run(context) {
    const { target } = context;
    if (!target.closedAt) {
      addAuditEntry(context, 'mailingStopped', { kind: target.kind });
      yield* cancelPendingMail(context, target.id);
    }
    return target;
  },
});
