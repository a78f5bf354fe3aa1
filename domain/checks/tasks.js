import { addReminders } from '../reminders/reminders.js';
import { getOpenStatus, getToday } from './rules.js';

// Above this, a member gets one reminder for all the tasks of an operation.
const MAX_SEPARATE_REMINDER_COUNT = 3;

/** Creates a task with a copy of `template`'s items. `fields` holds `id`, `origin` and `dueDate`. */
export const insertTask = (context, template, fields) =>
  context.records.insert('checkTasks', {
    templateId: template.id,
    kind: template.kind,
    name: template.name,
    items: template.items,
    scheduleId: null,
    creatorId: context.actor?.id ?? null,
    deviceId: null,
    areaId: null,
    assigneeId: null,
    status: getOpenStatus(fields.dueDate, getToday(context)),
    // When a user last created or assigned it; a later state change is no earlier.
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

export const findOpenTasks = ({ records }, filter) =>
  records.find('checkTasks', { filter: { ...filter, closedAt: null } });

export const withdrawTask = ({ records, at }, task) =>
  records.update('checkTasks', task, { status: 'withdrawn', withdrawnAt: at });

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
