import { canRead } from '../core/entity.js';
import { createFieldError } from '../core/errors.js';
import { truncateText } from '../core/text.js';
import { resolveOrderLink, unlinkOrder } from '../orders/links.js';
import { findAnswer, formatLimits, formatReading } from './answers.js';
import { deriveDeviceStatuses, getFaultyDeviceId } from './devices.js';
import { checkTasks } from './entities.js';
import { wasEntitledToTask } from './rules.js';

export const findItemOrder = (task, itemId) =>
  task.itemOrders.find(link => link.itemId === itemId);

const formatFinding = (item, { value }) =>
  `${item.label}: ${item.answer === 'number' ? formatReading(value, item.unit) : '✗'}`;

function buildDescription(item, answer) {
  const finding = formatFinding(item, answer);
  const limits = formatLimits(item);
  return [limits ? `${finding} (${limits})` : finding, answer.note?.trim()]
    .filter(Boolean)
    .join('\n');
}

// A pass/fail label states the expected condition, so the note names the fault better.
function buildTitle(task, item, answer, device) {
  const fault =
    item.answer === 'number'
      ? formatFinding(item, answer)
      : answer.note?.trim().split('\n')[0];
  const parts = fault
    ? [device?.name, fault]
    : [device?.name ?? task.name, formatFinding(item, answer)];
  return truncateText(parts.filter(Boolean).join(' · '), 60);
}

/** Whether the order's `description` says only what its `source` does. */
export const repeatsSource = ({ description, source }) =>
  Boolean(source?.answer) &&
  description === buildDescription(source.item, source.answer);

/** The `createOrder` payload for the failed `answer` to `item`. `device` is the task's, if any. */
export function buildItemOrder(task, item, answer, device) {
  return {
    type: task.kind === 'quality' ? 'quality-rectify' : 'equipment-repair',
    title: buildTitle(task, item, answer, device),
    description: buildDescription(item, answer),
    priority: 'normal',
    deviceId: task.deviceId,
    areaId: task.areaId,
    locationText: device?.locationText ?? task.locationText,
    photoKeys: answer.photoKeys,
    sourceTaskId: task.id,
    sourceItemId: item.id,
  };
}

/** The copy of an item and its answer that lets an order's holder read them without the task. */
export const buildOrderSource = (task, itemId) => ({
  kind: task.kind,
  name: task.name,
  item: task.items.find(({ id }) => id === itemId) ?? null,
  answer: findAnswer(task, itemId) ?? null,
});

/** The checks that were stored apart because `task` was already done. */
export function* findSecondChecks({ records }, { id, doneAt }) {
  return doneAt
    ? yield* records.find('checkTasks', { filter: { originalTaskId: id } })
    : [];
}

function assertSourceExists({ actor, at }, order, task) {
  const { sourceTaskId, sourceItemId } = order;
  if (
    !task ||
    !(
      canRead(checkTasks, task, actor) || wasEntitledToTask(task, { actor, at })
    )
  ) {
    throw createFieldError(
      'reference_not_found',
      'sourceTaskId',
      `sourceTaskId ${sourceTaskId} is not a visible task`,
    );
  }
  if (sourceItemId && !task.items.some(({ id }) => id === sourceItemId)) {
    throw createFieldError(
      'reference_not_found',
      'sourceItemId',
      `sourceItemId ${sourceItemId} is not an item of task ${task.id}`,
    );
  }
}

/** Copies the finding to the new `order`, and returns whether it became its item's order. */
function* attachOrder(context, order, [task, ...secondChecks]) {
  const { records, actor } = context;
  const { sourceItemId } = order;
  const ownCheck = secondChecks.find(({ doneById }) => doneById === actor.id);
  const source = buildOrderSource(ownCheck ?? task, sourceItemId);
  records.update('orders', order, { source });
  const link = findItemOrder(task, sourceItemId);
  if (!link || link.orderId === order.id) {
    return true;
  }
  if ((yield* records.get('orders', link.orderId))?.creatorId === actor.id) {
    throw createFieldError(
      'item_has_order',
      'sourceItemId',
      `sourceItemId ${sourceItemId} already has order ${link.orderId}`,
    );
  }
  unlinkOrder(context, order, 'sourceItemId', source.item);
  return false;
}

/** Links a new order to its check item, and keeps the task's copy of its status current. */
export const linkOrderToTask = {
  entity: 'orders',
  *run(context, order, previous) {
    const { records, receivedAt } = context;
    const { sourceTaskId, sourceItemId: itemId, number, status } = order;
    if (!(sourceTaskId || itemId) || status === previous?.status) {
      return;
    }
    const task =
      sourceTaskId && (yield* records.get('checkTasks', sourceTaskId));
    if (!task && !receivedAt) {
      return;
    }
    if (!previous) {
      assertSourceExists(context, order, task);
    }
    const checks = [task, ...(yield* findSecondChecks(context, task))];
    const isLinked = previous || (yield* attachOrder(context, order, checks));
    for (const check of isLinked && itemId ? checks : []) {
      if ((findItemOrder(check, itemId)?.orderId ?? order.id) === order.id) {
        records.update('checkTasks', check, {
          itemOrders: [
            ...check.itemOrders.filter(link => link.itemId !== itemId),
            { itemId, orderId: order.id, number, status },
          ],
        });
      }
    }
  },
};

/** Checks an order's device, and keeps a device faulty while it has an open repair. */
export const linkOrderToDevice = {
  entity: 'orders',
  *run(context, order, previous) {
    const { records } = context;
    if (order.deviceId && order.deviceId !== previous?.deviceId) {
      yield* resolveOrderLink(context, { order, previous }, 'deviceId');
    }
    const deviceIds = [order, previous].map(getFaultyDeviceId);
    if (deviceIds[0] !== deviceIds[1]) {
      const devices = yield* records.find('devices', {
        filter: { id: { in: deviceIds.filter(Boolean) } },
      });
      yield* deriveDeviceStatuses(context, devices);
    }
  },
};
