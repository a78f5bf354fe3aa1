import { defineCommand } from '../core/command.js';
import { canRead } from '../core/entity.js';
import { DomainError } from '../core/errors.js';
import {
  defineBooleanField,
  defineEnumField,
  defineIdField,
  defineObjectField,
  definePhotoKeysField,
  defineTextField,
} from '../core/fields.js';
import { takeDailySerial } from '../core/sequences.js';
import { getDeadlineFields } from './deadlines.js';
import { applyOrderEdit, remindOfUrgency } from './edits.js';
import { orders } from './entity.js';
import { applyOrderEvent, createEvent } from './events.js';
import { dropLink, unlinkedField, unlinkOrder } from './links.js';
import {
  convertEditToNotes,
  isEditSatisfied,
  isEventSatisfied,
} from './remedies.js';
import { canAddEvent, EVENT_RULES, ORDER_TYPES, PRIORITIES } from './rules.js';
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

/** A new order stays New if its assignee has left, or the actor has lost the role that assigns it. */
function* assignNewOrder(context, order, assigneeId) {
  const { records, actor } = context;
  const event = { kind: 'assign', assigneeId };
  const assignee = yield* records.getReferenced(
    'members',
    assigneeId,
    'assigneeId',
  );
  const roles = [...actor.roles, ...Object.keys(actor.formerRoles)];
  const wasPossible =
    assignee.joinedAt && canAddEvent(order, { ...actor, roles }, event);
  const isPossible =
    assignee.status === 'active' && canAddEvent(order, actor, event);
  return wasPossible && !isPossible
    ? unlinkOrder(context, order, 'assigneeId', assignee)
    : yield* applyOrderEvent(context, order, event);
}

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
  const assigned = assigneeId
    ? yield* assignNewOrder(context, order, assigneeId)
    : order;
  if (!assigned.assigneeId && assigned.priority === 'urgent') {
    yield* remindOfUrgency(context, assigned);
  }
  return assigned;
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
    unlinked: unlinkedField,
  }),
  dropLink,
  overtakesRetries: true,
  run: context => insertOrder(context, context.recordId, context.payload),
});

export const editOrder = defineCommand({
  name: 'editOrder',
  method: 'patch',
  path: '/orders/:id',
  entity: 'orders',
  schema: detailsSchema.partial(),
  isSatisfied: isEditSatisfied,
  toNote: convertEditToNotes,
  noteCommandName: 'addOrderEvent',
  run: context => applyOrderEdit(context, context.target, context.payload),
});

/** A note is also accepted from a member who could read the order under an earlier type. */
function assertVisibility({ target, actor, payload }) {
  const types = [
    target.type,
    ...(payload.kind === 'note'
      ? target.events.flatMap(({ previousType }) => previousType ?? [])
      : []),
  ];
  if (!types.some(type => canRead(orders, { ...target, type }, actor))) {
    throw new DomainError(
      'not_found',
      `orders has no visible record ${target.id}`,
    );
  }
}

export const addOrderEvent = defineCommand({
  name: 'addOrderEvent',
  path: '/orders/:id/events',
  entity: 'orders',
  schema: defineObjectField({
    kind: defineEnumField(Object.keys(EVENT_RULES)).required(),
    assigneeId: defineIdField(),
    text: defineTextField(1000),
    photoKeys: definePhotoKeysField(),
    // Marks a note that holds a completion which could not be applied.
    isFinishedWork: defineBooleanField(),
  }),
  checksVersion: ({ kind }) => Boolean(EVENT_RULES[kind].to),
  checksVisibility: false,
  isSatisfied: isEventSatisfied,
  toNote: ({ kind, text, photoKeys, isFinishedWork = kind === 'complete' }) =>
    text || photoKeys?.length
      ? { kind: 'note', text, photoKeys, isFinishedWork }
      : null,
  run(context) {
    assertVisibility(context);
    return applyOrderEvent(context, context.target, context.payload);
  },
});
