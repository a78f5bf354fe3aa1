import { collectPhotoKeys, defineCommand } from '../core/command.js';
import { DomainError } from '../core/errors.js';
import {
  defineArrayField,
  defineBooleanField,
  defineIdField,
  defineObjectField,
  definePhotoKeysField,
  defineTextField,
} from '../core/fields.js';
import { deriveId } from '../core/ids.js';
import { truncateText } from '../core/text.js';
import { insertOrder } from '../orders/commands.js';
import { joinParts } from '../printing/formats.js';
import { findMemberIds } from '../projects/members.js';
import { addReminders } from '../reminders/reminders.js';
import {
  findAnswer,
  gradeAnswers,
  keepLatestReadings,
  listFailedItems,
  listReadings,
} from './answers.js';
import { addAttempt } from './attempts.js';
import {
  buildItemOrder,
  buildOrderSource,
  findItemOrder,
  findSecondChecks,
} from './itemOrders.js';
import { recordMaintenance } from './maintenance.js';
import { assertWasEntitled } from './taskCommands.js';
import { assignTask } from './tasks.js';
import { MAX_ITEM_COUNT } from './templates.js';

export const MAX_ANSWER_LENGTH = 500;

// What a second check takes from the task that a colleague completed first.
const INHERITED_FIELDS = [
  'templateId',
  'kind',
  'name',
  'items',
  'itemOrders',
  'dueDate',
  'deviceId',
  'deviceCode',
  'deviceName',
  'areaId',
  'areaName',
  'locationText',
];

const answerSchema = defineObjectField({
  itemId: defineIdField().required(),
  value: defineTextField(MAX_ANSWER_LENGTH).transform(value =>
    typeof value === 'number' ? String(value) : value,
  ),
  isNotApplicable: defineBooleanField(),
  note: defineTextField(MAX_ANSWER_LENGTH),
  photoKeys: definePhotoKeysField(),
});

function* recordOnDevice(context, device, task) {
  const readings = task.kind === 'quality' ? [] : listReadings(task);
  if (readings.length > 0) {
    context.records.update('devices', device, {
      lastReadings: keepLatestReadings([...device.lastReadings, ...readings]),
    });
  }
  if (task.kind === 'maintenance') {
    yield* recordMaintenance(context, device, task);
  }
}

/** Copies the final answers to the task's orders, and raises a quality check's missing ones. */
function* settleItemOrders(context, device, task) {
  const { records, actor, operationId } = context;
  for (const item of task.items) {
    const answer = findAnswer(task, item.id);
    const link = findItemOrder(task, item.id);
    const order = link && (yield* records.get('orders', link.orderId));
    if (order && (!task.originalTaskId || order.creatorId === actor.id)) {
      records.update('orders', order, {
        source: buildOrderSource(task, item.id),
      });
    } else if (!link && answer.pass === false && task.kind === 'quality') {
      yield* insertOrder(
        context,
        deriveId(operationId, item.id),
        buildItemOrder(task, item, answer, device),
      );
    }
  }
}

/** An inspection raises no order by itself, so the managers hear of failed items that have none. */
function* remindOfFailures(context, task) {
  const labels = listFailedItems(task)
    .filter(({ id }) => !findItemOrder(task, id))
    .map(({ label }) => label);
  if (task.kind === 'equipment-inspection' && labels.length > 0) {
    addReminders(context, yield* findMemberIds(context, ['manager']), {
      kind: 'check-failed',
      entity: 'checkTasks',
      recordId: task.id,
      text: truncateText(
        joinParts(task.deviceCode, ...labels),
        MAX_ANSWER_LENGTH,
      ),
    });
  }
}

const serializeResult = ({ doneById, note, photoKeys, answers }) =>
  JSON.stringify([
    doneById,
    note,
    photoKeys,
    answers.map(answer => [answer.value, answer.note, answer.photoKeys]),
  ]);

/** Stores `result` as a check of its own, since `target` is done. It rejects a repeat of a stored result. */
function* insertSecondCheck(context, result) {
  const { records, target, actor, operationId } = context;
  const doneTasks = [target, ...(yield* findSecondChecks(context, target))];
  if (doneTasks.map(serializeResult).includes(serializeResult(result))) {
    throw new DomainError(
      'task_closed',
      `task ${target.id} already has this result`,
    );
  }
  return records.insert('checkTasks', {
    ...Object.fromEntries(
      INHERITED_FIELDS.map(field => [field, target[field]]),
    ),
    ...result,
    id: deriveId(operationId, 'secondCheck'),
    originalTaskId: target.id,
    origin: 'manual',
    scheduleId: null,
    creatorId: actor.id,
    assigneeId: actor.id,
    userChangedAt: null,
  });
}

/** The answers that count toward the pass rate, or null if no item applies. */
function listGradedAnswers(items, answers) {
  const gradable = answers.filter(
    (_answer, index) => items[index].answer !== 'text',
  );
  const isApplicable = ({ isNotApplicable }) => !isNotApplicable;
  return (gradable.length > 0 ? gradable : answers).some(isApplicable)
    ? gradable.filter(isApplicable)
    : null;
}

/** A completion is evidence: it counts whatever has happened to its task since the author's last sync. */
export const completeCheckTask = defineCommand({
  name: 'completeCheckTask',
  path: '/check-tasks/:id/complete',
  entity: 'checkTasks',
  checksVisibility: false,
  schema: defineObjectField({
    answers: defineArrayField(
      answerSchema.required(),
      MAX_ITEM_COUNT,
    ).required(),
    note: defineTextField(1000),
    photoKeys: definePhotoKeysField(),
    isLabelScanned: defineBooleanField(),
  }),
  *run(context) {
    const { records, target, payload, actor, at, receivedAt } = context;
    const { note = null, photoKeys = [], isLabelScanned = false } = payload;
    assertWasEntitled(context);
    const answers = gradeAnswers(target.items, payload.answers);
    const graded = listGradedAnswers(target.items, answers);
    if (!graded) {
      const notes = [
        ...answers.flatMap(answer => [answer.value, answer.note]),
        note,
      ];
      return yield* addAttempt(context, 'not-applicable', {
        note: notes.filter(Boolean).join('\n') || null,
        photoKeys: collectPhotoKeys(payload),
      });
    }
    const passCount = graded.filter(({ pass }) => pass).length;
    const result = {
      status: 'done',
      answers,
      note,
      photoKeys,
      isLabelScanned,
      passCount,
      failCount: graded.length - passCount,
      doneAt: at,
      doneById: actor.id,
      receivedAt,
      obstacle: null,
      missedAt: null,
      withdrawnAt: null,
    };
    const task = target.doneAt
      ? yield* insertSecondCheck(context, result)
      : assignTask(context, target, target.assigneeId ?? actor.id, result);
    const device =
      task.deviceId && (yield* records.get('devices', task.deviceId));
    if (device) {
      yield* recordOnDevice(context, device, task);
    }
    yield* settleItemOrders(context, device, task);
    yield* remindOfFailures(context, task);
    return task;
  },
});
