import { defineCommand } from '../core/command.js';
import { DomainError } from '../core/errors.js';
import {
  defineArrayField,
  defineIdField,
  defineObjectField,
  definePhotoKeysField,
  defineTextField,
} from '../core/fields.js';
import { deriveId } from '../core/ids.js';
import { getLatest } from '../core/time.js';
import { insertOrder } from '../orders/commands.js';
import {
  findAnswer,
  gradeAnswers,
  keepLatestReadings,
  listReadings,
} from './answers.js';
import { settleDeviceEdits } from './devices.js';
import {
  buildItemOrder,
  buildOrderSource,
  findItemOrder,
} from './itemOrders.js';
import { canCompleteTask, getNextMaintDate, isTaskOpen } from './rules.js';
import { assertTaskIsOpen, getChangeTime } from './taskCommands.js';
import { MAX_ITEM_COUNT } from './templates.js';

export const MAX_ANSWER_LENGTH = 500;

const answerSchema = defineObjectField({
  itemId: defineIdField().required(),
  value: defineTextField(MAX_ANSWER_LENGTH).transform(value =>
    typeof value === 'number' ? String(value) : value,
  ),
  note: defineTextField(MAX_ANSWER_LENGTH),
  photoKeys: definePhotoKeysField(),
});

function* recordOnDevice(context, device, task) {
  const { records, project, target } = context;
  const readings = task.kind === 'quality' ? [] : listReadings(task);
  if (readings.length > 0) {
    records.update('devices', device, {
      lastReadings: keepLatestReadings([...device.lastReadings, ...readings]),
    });
  }
  if (task.kind === 'maintenance') {
    const lastMaintAt = getLatest(task.doneAt, device.lastMaintAt ?? '');
    records.update('devices', device, {
      lastMaintAt,
      nextMaintDate: getNextMaintDate(
        { ...device, lastMaintAt },
        project.timeZone,
      ),
      // A withdrawn task may have an open successor, which `settleDeviceEdits` reviews.
      hasMaintTask: device.hasMaintTask && !isTaskOpen(target),
    });
    yield* settleDeviceEdits(context);
  }
}

/** Copies the final answers to the task's orders, and raises a quality check's missing ones. */
function* settleItemOrders(context, device, task) {
  const { records, operationId } = context;
  for (const item of task.items) {
    const answer = findAnswer(task, item.id);
    const link = findItemOrder(task, item.id);
    const order = link && (yield* records.get('orders', link.orderId));
    if (order) {
      records.update('orders', order, {
        source: buildOrderSource(task, item.id),
      });
    } else if (!link && !answer.pass && task.kind === 'quality') {
      yield* insertOrder(
        context,
        deriveId(operationId, item.id),
        buildItemOrder(task, item, answer, device),
      );
    }
  }
}

export const completeCheckTask = defineCommand({
  name: 'completeCheckTask',
  path: '/check-tasks/:id/complete',
  entity: 'checkTasks',
  schema: defineObjectField({
    answers: defineArrayField(
      answerSchema.required(),
      MAX_ITEM_COUNT,
    ).required(),
    note: defineTextField(1000),
    photoKeys: definePhotoKeysField(),
  }),
  checksVersion: () => true,
  *run(context) {
    const { records, target, payload, actor, receivedAt } = context;
    if (!canCompleteTask(target, actor)) {
      throw new DomainError(
        'forbidden',
        `member ${actor.id} may not complete task ${target.id}`,
      );
    }
    const doneAt = getChangeTime(context);
    // Work that was done before the task was withdrawn still counts when it arrives late.
    if (!(target.withdrawnAt && doneAt < target.withdrawnAt)) {
      assertTaskIsOpen(target);
    }
    const answers = gradeAnswers(target.items, payload.answers);
    const gradedCount = target.items.filter(
      item => item.answer !== 'text',
    ).length;
    const failCount = answers.filter(({ pass }) => !pass).length;
    const task = records.revise('checkTasks', target, {
      ...payload,
      status: 'done',
      answers,
      passCount: gradedCount - failCount,
      failCount,
      assigneeId: target.assigneeId ?? actor.id,
      doneAt,
      doneById: actor.id,
      receivedAt,
      withdrawnAt: null,
    });
    const device =
      task.deviceId && (yield* records.get('devices', task.deviceId));
    if (device) {
      yield* recordOnDevice(context, device, task);
    }
    yield* settleItemOrders(context, device, task);
    return task;
  },
});
