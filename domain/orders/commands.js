import { defineCommand } from '../core/command.js';
import { canRead } from '../core/entity.js';
import {
  defineBooleanField,
  defineEnumField,
  defineIdField,
  defineInstantField,
  defineIntegerField,
  defineObjectField,
  definePhotoKeysField,
  defineTextField,
} from '../core/fields.js';
import { takeDailySerial } from '../core/sequences.js';
import { COST_FIELDS } from './costs.js';
import { deriveSchedule } from './deadlines.js';
import { applyOrderEdit, remindOfUrgency } from './edits.js';
import { orders } from './entity.js';
import { applyOrderEvent } from './events.js';
import { dropLink, unlinkedField, unlinkOrder } from './links.js';
import { findDefaultAreaId } from './locations.js';
import {
  convertEditToNotes,
  convertEventToNote,
  isEditSatisfied,
  isEventSatisfied,
} from './remedies.js';
import {
  canAddEvent,
  EVENT_RULES,
  getDueAt,
  HOLD_REASONS,
  ORDER_TYPES,
  PRIORITIES,
  SCORES,
} from './rules.js';
import { createEvent } from './timeline.js';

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

function* resolveAreaId({ records }, { areaId, deviceId, unitId }) {
  if (areaId) {
    return (yield* records.getReferenced('areas', areaId, 'areaId')).id;
  }
  const device = deviceId && (yield* records.get('devices', deviceId));
  const unit = unitId && (yield* records.get('units', unitId));
  const areas = unit && !unit.areaId ? yield* records.find('areas') : [];
  return findDefaultAreaId({ device, unit }, areas);
}

/** Creates the order `id` from a `createOrder` payload. Other modules raise orders through it. */
export function* insertOrder(
  context,
  id,
  { assigneeId, photoKeys = [], ...details },
) {
  const { records, project, actor, at } = context;
  const areaId = yield* resolveAreaId(context, details);
  const timing = {
    createdAt: at,
    priority: details.priority,
    dueHours: project.dueHours,
  };
  const originalDueAt = getDueAt(timing);
  const serial = yield* takeDailySerial(context, 'order');
  const event = createEvent(context, id, { kind: 'create', photoKeys });
  const order = records.insert('orders', {
    creatorId: actor.id,
    ...INITIAL_FIELDS,
    ...details,
    ...timing,
    ...deriveSchedule({ ...timing, originalDueAt, events: [] }),
    id,
    areaId,
    originalDueAt,
    number: serial && project.orderPrefix + serial,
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
    sourceLogEntryId: defineIdField(),
    sourceReportId: defineIdField(),
    repeatOfId: defineIdField(),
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
const acceptsFormerReader = (order, actor, { kind }) =>
  kind === 'note' &&
  order.events.some(
    ({ previousType: type }) =>
      type && canRead(orders, { ...order, type }, actor),
  );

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
    visitFrom: defineInstantField(),
    visitTo: defineInstantField(),
    holdUntil: defineInstantField(),
    holdReason: defineEnumField(HOLD_REASONS),
    ...detailsSchema.pick(['residentName', 'residentPhone', 'unitId']).fields,
    callerId: defineIdField(),
    score: defineIntegerField(SCORES[0], SCORES.at(-1)),
    ...COST_FIELDS,
  }),
  checksVersion: ({ kind }) => Boolean(EVENT_RULES[kind].to),
  acceptsFormerReader,
  isSatisfied: isEventSatisfied,
  toNote: convertEventToNote,
  run: context => applyOrderEvent(context, context.target, context.payload),
});
