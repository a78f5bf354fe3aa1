import { defineCommand } from '../core/command.js';
import { DomainError } from '../core/errors.js';
import {
  defineEnumField,
  defineIdField,
  defineObjectField,
  definePhotoKeysField,
  defineTextField,
} from '../core/fields.js';
import { takeDailySerial } from '../core/sequences.js';
import { findMemberIds } from '../projects/members.js';
import { getDeadlineFields, remindOfOrder } from './deadlines.js';
import { applyOrderEvent, createEvent, insertEvent } from './events.js';
import {
  canChangePriority,
  canEditOrder,
  EVENT_RULES,
  getDeadlineState,
  isOrderOpen,
  ORDER_TYPES,
  PRIORITIES,
} from './rules.js';
import { getPhoneDigits } from './search.js';

const detailsSchema = defineObjectField({
  type: defineEnumField(ORDER_TYPES).required(),
  title: defineTextField(60).required(),
  description: defineTextField(1000),
  priority: defineEnumField(PRIORITIES).required(),
  locationText: defineTextField(120),
  areaId: defineIdField(),
  deviceId: defineIdField(),
  unitId: defineIdField(),
  residentName: defineTextField(120),
  residentPhone: defineTextField(60),
});

const INITIAL_FIELDS = {
  description: null,
  locationText: null,
  areaId: null,
  deviceId: null,
  unitId: null,
  residentName: null,
  residentPhone: null,
  sourceTaskId: null,
  sourceItemId: null,
  sourceRunId: null,
  sourceCheckpointId: null,
  // A copy of the check item or patrol that raised the order.
  source: null,
  status: 'New',
  assigneeId: null,
  holderIds: [],
  acceptedAt: null,
  completedAt: null,
  resultNote: null,
  rejectionCount: 0,
  remindedState: null,
};

/** Creates the order `id` from a `createOrder` payload. Other modules raise orders through it. */
export function* insertOrder(
  context,
  id,
  { assigneeId, photoKeys = [], ...details },
) {
  const { records, project, actor, at } = context;
  if (details.areaId) {
    yield* records.getReferenced('areas', details.areaId, 'areaId');
  }
  const serial = yield* takeDailySerial(context, 'order');
  const event = createEvent(context, id, { kind: 'create', photoKeys });
  const order = records.insert('orders', {
    creatorId: actor.id,
    ...INITIAL_FIELDS,
    ...details,
    ...getDeadlineFields(at, details.priority),
    id,
    number: serial && project.orderPrefix + serial,
    residentPhoneDigits: getPhoneDigits(details.residentPhone),
    statusChangedAt: at,
    photoKeys: event.photoKeys,
    events: [event],
  });
  if (assigneeId) {
    return yield* applyOrderEvent(context, order, {
      kind: 'assign',
      assigneeId,
    });
  }
  if (order.priority === 'urgent') {
    const dispatcherIds = yield* findMemberIds(context, ['manager', 'service']);
    remindOfOrder(context, dispatcherIds, 'urgent', order);
  }
  return order;
}

export const createOrder = defineCommand({
  name: 'createOrder',
  path: '/orders',
  entity: 'orders',
  schema: detailsSchema.shape({
    photoKeys: definePhotoKeysField(),
    assigneeId: defineIdField(),
    sourceTaskId: defineIdField(),
    sourceItemId: defineIdField(),
    sourceRunId: defineIdField(),
    sourceCheckpointId: defineIdField(),
  }),
  run: context => insertOrder(context, context.recordId, context.payload),
});

function getPriorityFields(context, order, priority) {
  if (!canChangePriority(context.actor)) {
    throw new DomainError(
      'forbidden',
      `roles [${context.actor.roles}] may not change priority`,
    );
  }
  const deadline = getDeadlineFields(order.createdAt, priority);
  const state = getDeadlineState({ ...order, ...deadline }, context.at);
  return {
    ...deadline,
    remindedState: state === order.remindedState ? state : null,
    events: insertEvent(
      order,
      createEvent(context, order.id, { kind: 'priority', priority }),
    ),
  };
}

export const editOrder = defineCommand({
  name: 'editOrder',
  method: 'patch',
  path: '/orders/:id',
  entity: 'orders',
  schema: detailsSchema.partial(),
  *run(context) {
    const { records, target, payload, actor } = context;
    if (!isOrderOpen(target)) {
      throw new DomainError(
        'invalid_transition',
        `an order in status ${target.status} cannot be edited`,
      );
    }
    if (!canEditOrder(target, actor)) {
      throw new DomainError(
        'forbidden',
        `member ${actor.id} may not edit order ${target.id}`,
      );
    }
    if (payload.areaId) {
      yield* records.getReferenced('areas', payload.areaId, 'areaId');
    }
    const changesPriority =
      payload.priority && payload.priority !== target.priority;
    return records.revise('orders', target, {
      ...payload,
      residentPhoneDigits: getPhoneDigits(
        { ...target, ...payload }.residentPhone,
      ),
      ...(changesPriority &&
        getPriorityFields(context, target, payload.priority)),
    });
  },
});

export const addOrderEvent = defineCommand({
  name: 'addOrderEvent',
  path: '/orders/:id/events',
  entity: 'orders',
  schema: defineObjectField({
    kind: defineEnumField(Object.keys(EVENT_RULES)).required(),
    assigneeId: defineIdField(),
    text: defineTextField(1000),
    photoKeys: definePhotoKeysField(),
  }),
  checksVersion: ({ kind }) => Boolean(EVENT_RULES[kind].to),
  toNote: ({ text, photoKeys }) =>
    text || photoKeys?.length ? { kind: 'note', text, photoKeys } : null,
  run: context => applyOrderEvent(context, context.target, context.payload),
});
