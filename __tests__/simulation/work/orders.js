import {
  addOrderEvent,
  createOrder,
  editOrder,
} from '@estatecrew/domain/orders/commands.js';
import {
  canAddEvent,
  canEditOrder,
  ORDER_TYPES,
  PRIORITIES,
} from '@estatecrew/domain/orders/rules.js';
import { defineEdit } from './edits.js';

const APPEND_KINDS = ['note', 'supervise'];

/** Work that adds an event of one of `kinds` to an order that allows it. */
const defineEvent = (weights, kinds, getAssigneeId) => ({
  weights,
  plan(context) {
    const { pickRecord, member, random, tag, takePhotos } = context;
    const assigneeId = getAssigneeId?.(context);
    const listKinds = order =>
      kinds.filter(kind => canAddEvent(order, member, { kind, assigneeId }));
    const order = pickRecord('orders', each => listKinds(each).length > 0);
    const kind = order && random.pickItem(listKinds(order));
    return (
      order && {
        command: addOrderEvent,
        recordId: order.id,
        payload: {
          kind,
          assigneeId,
          text: tag,
          photoKeys: takePhotos(kind === 'complete' ? 1 : 0.05),
        },
        findEffects: ({ orders }) =>
          orders
            .flatMap(({ events }) => events)
            .filter(({ text }) => text === tag)
            // The time of a state change may be moved up to that of the previous one.
            .map(({ at, ...event }) =>
              APPEND_KINDS.includes(event.kind) ? { ...event, at } : event,
            ),
      }
    );
  },
});

export const ORDER_WORK = {
  createOrder: {
    weights: { any: 2 },
    plan: ({ random, tag, takePhotos }) => ({
      command: createOrder,
      payload: {
        type: random.pickItem(ORDER_TYPES),
        priority: random.pickItem(PRIORITIES),
        title: tag,
        residentName: 'Mrs Chen',
        residentPhone: '202 555 0199',
        photoKeys: takePhotos(0.15),
      },
      findEffects: ({ orders }) =>
        orders
          .filter(({ title }) => title === tag)
          .map(({ events }) => events.find(({ kind }) => kind === 'create')),
    }),
  },
  editOrder: defineEdit({ any: 1 }, editOrder, 'description', canEditOrder),
  claimOrder: defineEvent({ repair: 4 }, ['assign'], ({ member }) => member.id),
  assignOrder: defineEvent(
    { manager: 3, service: 2 },
    ['assign'],
    ({ pickRecord }) =>
      pickRecord('members', ({ roles }) => roles.includes('repair'))?.id,
  ),
  advanceOrder: defineEvent({ repair: 12 }, ['accept', 'start', 'complete']),
  reviewOrder: defineEvent({ any: 3 }, ['verify', 'reject']),
  cancelOrder: defineEvent({ manager: 1 }, ['cancel']),
  addNote: defineEvent({ any: 1 }, APPEND_KINDS),
};
