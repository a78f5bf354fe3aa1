// Each job starts with one indexed query, which is empty when nothing is due.
import { createIdSequence } from '../core/ids.js';
import { addDays } from '../core/time.js';
import { findMemberIds } from '../projects/members.js';
import { getLatestOccurrence, getNextOccurrence } from './recurrence.js';
import { getToday, toMatchKey } from './rules.js';
import {
  findOpenTasks,
  insertTask,
  remindOfTasks,
  withdrawTask,
} from './tasks.js';

export const createMaintenanceTasks = {
  name: 'createMaintenanceTasks',
  watches: ['devices'],
  *run(context) {
    const { records, createId } = context;
    const dueDevices = yield* records.find('devices', {
      filter: {
        hasMaintTask: false,
        nextMaintDate: { lte: getToday(context) },
      },
    });
    if (dueDevices.length === 0) {
      return;
    }
    const templates = yield* records.find('templates', {
      filter: { kind: 'maintenance' },
      sort: ['createdAt', 'id'],
    });
    const activeTemplates = templates.filter(({ archivedAt }) => !archivedAt);
    const createTaskId = createIdSequence(createId());
    const tasks = dueDevices.map(device => {
      // Archiving every maintenance template must not stop maintenance.
      const template =
        activeTemplates.find(({ id }) => id === device.maintTemplateId) ??
        activeTemplates[0] ??
        templates[0];
      records.update('devices', device, { hasMaintTask: true });
      return insertTask(context, template, {
        id: createTaskId(),
        origin: 'interval',
        deviceId: device.id,
        assigneeId: device.maintAssigneeId,
        dueDate: device.nextMaintDate,
      });
    });
    remindOfTasks(context, 'check-assign', tasks);
  },
};

/** Lists the `{ deviceId }` or `{ areaId }` of each task that one occurrence makes. */
function* findSubjects({ records }, { scope, deviceIds, category, areaId }) {
  if (scope === 'area') {
    const area = yield* records.get('areas', areaId);
    return area.archivedAt ? [] : [{ areaId }];
  }
  const devices = yield* records.find('devices', {
    filter: {
      status: { ne: 'retired' },
      ...(scope === 'category'
        ? { categoryKey: toMatchKey(category) }
        : { id: { in: deviceIds } }),
    },
  });
  return devices.map(({ id }) => ({ deviceId: id }));
}

function* runSchedule(context, schedule) {
  const { records, createId } = context;
  const today = getToday(context);
  const dueDate = getLatestOccurrence(schedule, today);
  if (schedule.lastRunDate) {
    // The previous occurrence stays overdue; older ones would only be a backlog.
    const supersededTasks = yield* findOpenTasks(context, {
      scheduleId: schedule.id,
      dueDate: { lt: schedule.lastRunDate },
    });
    supersededTasks.forEach(task => withdrawTask(context, task));
  }
  records.update('checkSchedules', schedule, {
    lastRunDate: dueDate,
    nextRunDate: getNextOccurrence(schedule, addDays(today, 1)),
  });
  const template = yield* records.get('templates', schedule.templateId);
  return (yield* findSubjects(context, schedule)).map(subject =>
    insertTask(context, template, {
      ...subject,
      id: createId(),
      origin: 'schedule',
      scheduleId: schedule.id,
      assigneeId: schedule.assigneeId,
      dueDate,
    }),
  );
}

export const createScheduledTasks = {
  name: 'createScheduledTasks',
  watches: ['checkSchedules'],
  *run(context) {
    const dueSchedules = yield* context.records.find('checkSchedules', {
      filter: { nextRunDate: { lte: getToday(context) } },
    });
    for (const schedule of dueSchedules) {
      remindOfTasks(
        context,
        'check-assign',
        yield* runSchedule(context, schedule),
      );
    }
  },
};

export const markOverdueTasks = {
  name: 'markOverdueTasks',
  // A task is inserted with the right status, so only the date or the time zone changes it.
  watches: ['projects'],
  *run(context) {
    const { records } = context;
    const tasks = yield* records.find('checkTasks', {
      filter: { status: 'open', dueDate: { lt: getToday(context) } },
    });
    if (tasks.length > 0) {
      tasks.forEach(task =>
        records.update('checkTasks', task, { status: 'overdue' }),
      );
      const managerIds = yield* findMemberIds(context, ['manager']);
      remindOfTasks(context, 'check-overdue', tasks, managerIds);
    }
  },
};
