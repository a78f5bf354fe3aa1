import { DomainError } from '../core/errors.js';
import { EVENT_RULES } from './rules.js';

export const createEvent = (
  { createId, actor, at, receivedAt },
  orderId,
  { photoKeys, ...fields },
) => ({
  id: createId(),
  orderId,
  actorId: actor?.id ?? null,
  text: null,
  photoKeys: [...new Set(photoKeys)],
  at,
  receivedAt,
  ...fields,
});

/** Returns the order's events, oldest first, with `event` at the position of its time. */
export function insertEvent({ events }, event) {
  if (events.some(({ id }) => id === event.id)) {
    throw new DomainError('duplicate', `event ${event.id} is already recorded`);
  }
  return [
    ...events.filter(({ at }) => at <= event.at),
    event,
    ...events.filter(({ at }) => at > event.at),
  ];
}

/** Adds an event that has no further effect, and returns the order. */
export const appendEvent = (context, order, eventFields) =>
  context.records.update('orders', order, {
    events: insertEvent(order, createEvent(context, order.id, eventFields)),
  });

/** The order with the `status` and `assigneeId` that it had at `instant`. */
export function getOrderAt(order, instant) {
  const state = { status: 'New', assigneeId: null };
  for (const { kind, at, assigneeId } of order.events) {
    if (at <= instant && kind === 'unassign') {
      Object.assign(state, { status: 'New', assigneeId: null });
    } else if (at <= instant && EVENT_RULES[kind]?.to) {
      state.status = EVENT_RULES[kind].to;
      state.assigneeId = assigneeId ?? state.assigneeId;
    }
  }
  return { ...order, ...state };
}
