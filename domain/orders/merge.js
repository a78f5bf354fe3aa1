import { addAuditEntry } from '../core/audit.js';
import { collectPhotoKeys, defineCommand } from '../core/command.js';
import { canRead } from '../core/entity.js';
import { createFieldError, DomainError } from '../core/errors.js';
import {
  defineIdField,
  defineObjectField,
  MAX_PHOTO_COUNT,
} from '../core/fields.js';
import { getEarliest } from '../core/time.js';
import { getJoinedCallerFields } from './callers.js';
import { updateSchedule } from './deadlines.js';
import { recordPriority } from './edits.js';
import { orders } from './entity.js';
import { recordOrderEvent } from './events.js';
import { isOrderOpen, PRIORITIES, STATUS_GROUPS } from './rules.js';
import { appendEvent } from './timeline.js';

/** Whether `duplicate` is a complaint that some reader of `target` may not read. */
function* exposesComplaint({ records }, duplicate, target) {
  if (duplicate.type !== 'complaint') {
    return false;
  }
  const readers = yield* records.find('members', {
    filter: {
      id: { in: [target.creatorId, ...target.holderIds] },
      status: 'active',
    },
  });
  return (
    target.type !== 'complaint' ||
    readers.some(reader => !canRead(orders, duplicate, reader))
  );
}

function* assertCanMerge(context, duplicate, target) {
  if (!STATUS_GROUPS.pending.includes(duplicate.status)) {
    throw new DomainError(
      'invalid_transition',
      `an order in status ${duplicate.status} cannot be merged`,
    );
  }
  if (target.id === duplicate.id || !isOrderOpen(target)) {
    throw createFieldError(
      'merge_target_closed',
      'targetOrderId',
      `targetOrderId ${target.id} is not another open order`,
    );
  }
  if (yield* exposesComplaint(context, duplicate, target)) {
    throw createFieldError(
      'merge_exposes_complaint',
      'targetOrderId',
      `targetOrderId ${target.id} has readers who may not read complaint ${duplicate.id}`,
    );
  }
}

/** Gives `target` the callers and photos of `duplicate`, the higher priority and the earlier deadline. */
function* mergeDuplicate(context, target, duplicate) {
  const priority = PRIORITIES.findLast(name =>
    [target.priority, duplicate.priority].includes(name),
  );
  const photoKeys = collectPhotoKeys(duplicate.events);
  const joined = appendEvent(
    context,
    context.records.update('orders', target, {
      ...getJoinedCallerFields(target, duplicate.callers),
      priority,
      originalDueAt: getEarliest(target.originalDueAt, duplicate.dueAt),
      photoKeys: [...new Set([...target.photoKeys, ...photoKeys])].slice(
        0,
        MAX_PHOTO_COUNT,
      ),
    }),
    {
      kind: 'merge',
      linkedOrderId: duplicate.id,
      number: duplicate.number,
      text: [duplicate.title, duplicate.description].filter(Boolean).join('\n'),
      photoKeys,
    },
  );
  return priority === target.priority
    ? updateSchedule(context, joined)
    : yield* recordPriority(context, joined);
}

export const mergeOrder = defineCommand({
  name: 'mergeOrder',
  path: '/orders/:id/merge',
  entity: 'orders',
  roles: ['service'],
  schema: defineObjectField({ targetOrderId: defineIdField().required() }),
  checksVersion: () => true,
  isSatisfied: ({ targetOrderId }, order) =>
    order.mergedIntoId === targetOrderId,
  *run(context) {
    const { records, target: duplicate, payload } = context;
    const target = yield* records.getReferenced(
      'orders',
      payload.targetOrderId,
      'targetOrderId',
    );
    yield* assertCanMerge(context, duplicate, target);
    yield* mergeDuplicate(context, target, duplicate);
    addAuditEntry(context, 'orderMerged', {
      number: duplicate.number,
      targetNumber: target.number,
    });
    return yield* recordOrderEvent(
      context,
      records.update('orders', duplicate, { mergedIntoId: target.id }),
      { kind: 'cancel', linkedOrderId: target.id, number: target.number },
      'Cancelled',
    );
  },
});
