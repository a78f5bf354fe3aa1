import { toLocalDate } from '../core/time.js';
import { addReminders } from '../reminders/reminders.js';
import { getOpenStatus, getToday } from './rules.js';

/** Each task holds a copy of up to 100 items, which bounds how many one batch may load. */
export const TASK_BATCH_SIZE = 100;
// Above this, a member gets one reminder for all the tasks of an operation.
const MAX_SEPARATE_REMINDER_COUNT = 3;

/** A task's copy of its `device` and `area`. It follows their edits until the task closes. */
export const buildSubject = (device, area) => ({
  deviceId: device?.id ?? null,
  deviceCode: device?.code ?? null,
  deviceName: device?.name ?? null,
  locationText: device?.locationText ?? null,
  areaId: area?.id ?? null,
  areaName: area?.name ?? null,
});

/** Returns `buildSubject` of each of `devices` in its own area. */
export function* buildDeviceSubjects({ records }, devices) {
  const areas = new Map(
    (yield* records.find('areas')).map(area => [area.id, area]),
  );
  return devices.map(device => buildSubject(device, areas.get(device.areaId)));
}

/** Creates a task with a copy of `template`'s items. `fields` holds `id`, `origin` and `dueDate`. */
export const insertTask = (context, template, fields) =>
  context.records.insert('checkTasks', {
    templateId: template.id,
    kind: template.kind,
    name: template.name,
    items: template.items,
    scheduleId: null,
    creatorId: context.actor?.id ?? null,
    assigneeId: null,
    status: getOpenStatus(fields.dueDate, getToday(context)),
    // When a user last created or assigned it; a later assignment is no earlier.
    userChangedAt: null,
    answers: [],
    note: null,
    photoKeys: [],
    passCount: 0,
    failCount: 0,
    // `{ itemId, orderId, number, status }` for each item that has raised an order.
    itemOrders: [],
    doneAt: null,
    doneById: null,
    receivedAt: null,
    withdrawnAt: null,
    ...fields,
  });

export const findOpenTasks = ({ records }, filter, limit) =>
  records.find('checkTasks', { filter: { ...filter, closedAt: null }, limit });

/** Calls `visitTask(task)` for each open task that matches `filter`, in bounded batches. */
export const forEachOpenTask = ({ records }, filter, visitTask) =>
  records.forEachBatch(
    'checkTasks',
    { filter: { ...filter, closedAt: null }, limit: TASK_BATCH_SIZE },
    function* visitBatch(tasks) {
      tasks.forEach(visitTask);
    },
  );

/** Closes a task that stopped being a duty at `endedAt`: as `missed` if it was overdue then. */
export function closeTask({ records, project, at }, task, endedAt = at) {
  const wasOverdue =
    endedAt >= task.createdAt &&
    task.dueDate < toLocalDate(endedAt, project.timeZone);
  return records.update(
    'checkTasks',
    task,
    wasOverdue
      ? { status: 'missed', missedAt: at }
      : { status: 'withdrawn', withdrawnAt: at },
  );
}

/** Sets the assignee, and keeps who was entitled to the task before. */
export const assignTask = ({ records }, task, assigneeId, fields) =>
  records.revise('checkTasks', task, {
    assigneeId,
    wasUnassigned: task.wasUnassigned || !task.assigneeId,
    formerAssigneeIds: [
      ...new Set([...task.formerAssigneeIds, task.assigneeId]),
    ].filter(Boolean),
    ...fields,
  });

/** The fields of a task that `remindOfTasks` reads. */
export const summarizeTask = ({ id, name, assigneeId }) => ({
  id,
  name,
  assigneeId,
});

/** Reminds the assignee of each of `tasks`, and `otherUserIds` of all of them. */
export function remindOfTasks(context, kind, tasks, otherUserIds = []) {
  const userIds = [...tasks.map(task => task.assigneeId), ...otherUserIds];
  for (const userId of new Set(userIds)) {
    const ownTasks = otherUserIds.includes(userId)
      ? tasks
      : tasks.filter(({ assigneeId }) => assigneeId === userId);
    const isBatch = ownTasks.length > MAX_SEPARATE_REMINDER_COUNT;
    for (const task of isBatch ? ownTasks.slice(0, 1) : ownTasks) {
      addReminders(context, [userId], {
        kind: isBatch ? `${kind}-batch` : kind,
        entity: 'checkTasks',
        recordId: task.id,
        text: task.name,
        details: isBatch ? { taskCount: ownTasks.length } : {},
      });
    }
  }
}

/** Assigns each open task that matches `filter` to `getAssigneeId(task)`, and reminds the assignees. */
export function* reassignTasks(context, filter, getAssigneeId) {
  const summaries = [];
  yield* forEachOpenTask(context, filter, task => {
    const assigneeId = getAssigneeId(task);
    if (assigneeId !== task.assigneeId) {
      summaries.push(summarizeTask(assignTask(context, task, assigneeId)));
    }
  });
  remindOfTasks(context, 'check-assign', summaries);
}

export const followAreaName = {
  entity: 'areas',
  *run(context, { id, name }, previous) {
    if (previous && name !== previous.name) {
      yield* forEachOpenTask(context, { areaId: id }, task =>
        context.records.update('checkTasks', task, { areaName: name }),
      );
    }
  },
};
