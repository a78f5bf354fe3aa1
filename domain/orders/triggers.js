import { canRead } from '../core/entity.js';
import { createFieldError } from '../core/errors.js';
import { createPredicate } from '../core/query.js';
import { orders } from './entity.js';
import { recordOrderEvent, unassignOrder } from './events.js';
import { resolveOrderLink } from './links.js';
import { isOrderOpen, OPEN_STATUSES } from './rules.js';
import { getOrderWords } from './search.js';
import { appendEvent } from './timeline.js';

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

/** Counts a repeat on the order that it repeats, unless it is cancelled. */
export const linkRepeat = {
  entity: 'orders',
  *run(context, order, previous) {
    const { records, actor } = context;
    const isCounted = state => Boolean(state) && state.status !== 'Cancelled';
    const increment = isCounted(order) - isCounted(previous);
    const original =
      increment !== 0 &&
      (yield* resolveOrderLink(
        context,
        { order, previous },
        'repeatOfId',
        record => canRead(orders, record, actor),
      ));
    if (!original) {
      return;
    }
    if (!previous && isOrderOpen(original) && original.rejectionCount === 0) {
      throw createFieldError(
        'repeat_of_open_order',
        'repeatOfId',
        `repeatOfId ${original.id} has status ${original.status}`,
      );
    }
    const counted = records.update('orders', original, {
      repeatCount: original.repeatCount + increment,
    });
    if (!previous) {
      appendEvent(context, counted, {
        kind: 'repeat',
        linkedOrderId: order.id,
        number: order.number,
      });
    }
  },
};

const FAULT_FILTER = {
  closedAt: null,
  status: { in: OPEN_STATUSES },
  type: { ne: 'complaint' },
};
const isFault = createPredicate(FAULT_FILTER);

/** Keeps the time of a device's earliest open order on it, for members who may not read that order. */
export const markKnownFaults = {
  entity: 'orders',
  *run({ records, receivedAt }, order, previous) {
    const deviceIds = [order, previous].map(state =>
      state && isFault(state) ? state.deviceId : null,
    );
    if (!receivedAt || deviceIds[0] === deviceIds[1]) {
      return;
    }
    for (const deviceId of deviceIds.filter(Boolean)) {
      const device = yield* records.get('devices', deviceId);
      const [earliest] = yield* records.find('orders', {
        filter: { ...FAULT_FILTER, deviceId },
        sort: ['createdAt', 'id'],
        limit: 1,
      });
      const faultReportedAt = earliest?.createdAt ?? null;
      if (device && faultReportedAt !== device.faultReportedAt) {
        records.update('devices', device, { faultReportedAt });
      }
    }
  },
};

function updateWords({ records }, order, unit) {
  const labelWords = getOrderWords(order, unit);
  if (labelWords !== order.labelWords) {
    records.update('orders', order, { labelWords, updatedAt: order.updatedAt });
  }
}

/** Keeps `labelWords` current when an order's unit, location or title changes. */
export const indexOrderWords = {
  entity: 'orders',
  *run(context, order, previous) {
    if (
      ['unitId', 'locationText', 'title'].some(
        field => order[field] !== previous?.[field],
      )
    ) {
      const unit =
        order.unitId && (yield* context.records.get('units', order.unitId));
      updateWords(context, order, unit);
    }
  },
};

/** Keeps `labelWords` current when a unit is renamed. */
export const reindexUnitOrders = {
  entity: 'units',
  *run(context, unit, previous) {
    if (previous && unit.labelWords !== previous.labelWords) {
      const unitOrders = yield* context.records.find('orders', {
        filter: { unitId: unit.id },
      });
      unitOrders.forEach(order => updateWords(context, order, unit));
    }
  },
};
