import { addMilliseconds, HOUR_MS } from '@estatecrew/domain/core/time.js';
import {
  addOrderEvent,
  createOrder,
  editOrder,
} from '@estatecrew/domain/orders/commands.js';
import { mergeOrder } from '@estatecrew/domain/orders/merge.js';
import {
  canAddEvent,
  canEditOrder,
  EVENT_RULES,
  canMergeOrder,
  isOrderOpen,
  ORDER_TYPES,
  PRIORITIES,
  SCORES,
} from '@estatecrew/domain/orders/rules.js';
import { markRemindersRead } from '@estatecrew/domain/reminders/reminders.js';
import { defineEdit, findCommits } from './shapes.js';

const RESIDENT = { residentName: 'Mrs Chen', residentPhone: '202 555 0199' };

const drawEndTime = ({ now, random }) =>
  addMilliseconds(now, random.drawInteger(1, 72) * HOUR_MS);

// By event kind: the payload besides its text and photos.
const EVENT_FIELDS = {
  complete: ({ random }, { unitId }) => ({
    isChargeable: Boolean(unitId),
    costLines: [
      { label: 'Spare part', amountCents: random.drawInteger(1, 9999) },
    ],
  }),
  schedule: context => ({
    visitFrom: context.now,
    visitTo: drawEndTime(context),
  }),
  hold: context => ({ holdReason: 'part', holdUntil: drawEndTime(context) }),
  'add-caller': ({ serial }) => ({
    ...RESIDENT,
    residentName: `Mrs Chen ${serial}`,
  }),
  rate: ({ random }) => ({ score: random.pickItem([null, ...SCORES]) }),
};

/** Work that adds an event of one of `kinds` to an order that allows it. */
const defineEvent = (weights, kinds, getAssigneeId) => ({
  weights,
  plan(context) {
    const { pickRecord, member, random, tag, takePhotos } = context;
    const assigneeId = getAssigneeId?.(context);
    const listKinds = order =>
      kinds.filter(kind => canAddEvent(order, member, { kind, assigneeId }));
    const order = pickRecord(
      'orders',
      each => each.assigneeId !== assigneeId && listKinds(each).length > 0,
    );
    const kind = order && random.pickItem(listKinds(order));
    return (
      order && {
        command: addOrderEvent,
        recordId: order.id,
        payload: {
          kind,
          assigneeId,
          text: tag,
          photoKeys: takePhotos({ complete: 1, rate: 0 }[kind] ?? 0.05),
          ...EVENT_FIELDS[kind]?.(context, order),
        },
        findEffects: ({ orders }) =>
          orders
            .flatMap(({ events }) => events)
            .filter(event => event.text === tag && event.kind !== 'merge')
            // The time of a state change may be moved up to that of the previous one.
            .map(({ at, ...event }) =>
              EVENT_RULES[event.kind].to ? event : { ...event, at },
            ),
      }
    );
  },
});

export const ORDER_WORK = {
  createOrder: {
    weights: { any: 2 },
    plan: ({ random, tag, takePhotos, pickRecord }) => ({
      command: createOrder,
      payload: {
        type: random.pickItem(ORDER_TYPES),
        priority: random.pickItem(PRIORITIES),
        title: tag,
        unitId: random.drawBoolean(0.5) ? pickRecord('units')?.id : null,
        ...RESIDENT,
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
  reviewOrder: defineEvent({ any: 3 }, [
    'verify',
    'reject',
    'confirm-charge',
    'waive-charge',
  ]),
  cancelOrder: defineEvent({ manager: 1 }, ['cancel']),
  addNote: defineEvent({ any: 1 }, ['note', 'supervise']),
  planOrder: defineEvent({ repair: 2, service: 2, manager: 1 }, [
    'schedule',
    'nobody-home',
    'hold',
    'resume',
  ]),
  answerCaller: defineEvent({ service: 3, manager: 1 }, ['add-caller', 'rate']),
  readReminder: {
    weights: { any: 1 },
    plan({ pickRecord, member }) {
      const reminder = pickRecord(
        'reminders',
        ({ userId, readAt, isUnsynced }) =>
          userId === member.id && !readAt && !isUnsynced,
      );
      return (
        reminder && {
          command: markRemindersRead,
          payload: { ids: [reminder.id] },
          findEffects: (database, localId) =>
            findCommits(database, localId).filter(() =>
              database.reminders.some(
                ({ id, readAt }) => id === reminder.id && readAt,
              ),
            ),
        }
      );
    },
  },
  mergeOrder: {
    weights: { manager: 1 },
    plan({ pickRecord, member, isFirstAttempt }) {
      const duplicate = pickRecord(
        'orders',
        order => order.type !== 'complaint' && canMergeOrder(order, member),
      );
      const target = pickRecord(
        'orders',
        order => order !== duplicate && isOrderOpen(order),
      );
      return (
        duplicate &&
        target &&
        isFirstAttempt(`merge ${duplicate.id}`) && {
          command: mergeOrder,
          recordId: duplicate.id,
          payload: { targetOrderId: target.id },
          findEffects: ({ orders }) =>
            orders
              .flatMap(({ events }) => events)
              .filter(
                ({ kind, linkedOrderId, actorId }) =>
                  kind === 'merge' &&
                  linkedOrderId === duplicate.id &&
                  actorId === member.id,
              ),
        }
      );
    },
  },
};
