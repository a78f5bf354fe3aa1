import { addAuditEntry } from '../core/audit.js';
import { defineCommand } from '../core/command.js';
import { defineEntity } from '../core/entity.js';
import { createFieldError, DomainError } from '../core/errors.js';
import { defineIdField, defineObjectField } from '../core/fields.js';
import { DAY_MS, getElapsedMs } from '../core/time.js';
import { findCaller } from '../orders/callers.js';
import { getSurvivingOrder } from '../orders/events.js';
import { DISPATCHER_ROLES } from '../orders/rules.js';

const LINK_LIFETIME_MS = 30 * DAY_MS;

/** The token of one tracking page: that of `reportId`, or that of the caller of `orderId` who has the link's `id`. */
export const trackingLinks = defineEntity({
  name: 'trackingLinks',
  isSynced: false,
  getAudience: () => [],
});

export const hasLinkExpired = (closedAt, now) =>
  getElapsedMs(closedAt, now) >= LINK_LIFETIME_MS;

export const hasTrackingEnded = ({ status, statusChangedAt }, now) =>
  ['Verified', 'Cancelled'].includes(status) &&
  hasLinkExpired(statusChangedAt, now);

/** Returns the link of the caller `callerId` of `order`. It runs only on the server. */
export function* ensureCallerLink({ records, createSecret }, order, callerId) {
  return (
    (yield* records.get('trackingLinks', callerId)) ??
    records.insert('trackingLinks', {
      id: callerId,
      token: createSecret(),
      reportId: null,
      orderId: order.id,
    })
  );
}

/** Returns `{ token }`, which is the same on each call. `callerId` defaults to the order's own caller. */
export const shareTrackingLink = defineCommand({
  name: 'shareTrackingLink',
  path: '/orders/:id/tracking-links',
  entity: 'orders',
  resultEntity: null,
  roles: DISPATCHER_ROLES,
  schema: defineObjectField({ callerId: defineIdField() }),
  *run(context) {
    const { target: order, payload, receivedAt } = context;
    const callerId = payload.callerId ?? order.id;
    if (callerId !== order.id && !findCaller(order, callerId)) {
      throw createFieldError(
        'reference_not_found',
        'callerId',
        `callerId ${callerId} is not a caller of order ${order.id}`,
      );
    }
    if (
      hasTrackingEnded(yield* getSurvivingOrder(context, order), receivedAt)
    ) {
      throw new DomainError(
        'tracking_ended',
        `order ${order.id} closed over ${LINK_LIFETIME_MS} ms ago`,
      );
    }
    addAuditEntry(context, 'trackingLinkShared', { number: order.number });
    const { token } = yield* ensureCallerLink(context, order, callerId);
    return { token };
  },
});
