import { addAuditEntry } from '../core/audit.js';
import { defineCommand } from '../core/command.js';
import { createIdSequence } from '../core/ids.js';
import { getLatest } from '../core/time.js';
import { findMemberIds } from '../projects/members.js';
import { addReminders } from '../reminders/reminders.js';
import { addMovedTasks, findCovers } from '../shifts/duty.js';
import { findAnswer } from './answers.js';
import { settleDeviceEdits } from './devices.js';
import { getNextMaintDate, getToday } from './rules.js';
import {
  buildDeviceSubjects,
  findOpenTasks,
  insertTask,
  remindOfTasks,
  summarizeTask,
} from './tasks.js';

/** Maps each `maintAssigneeId` of `devices` to today's `findCovers`. */
function* findAssigneeCovers(context, devices) {
  const covers = new Map();
  for (const { maintAssigneeId: id } of devices) {
    if (!covers.has(id)) {
      covers.set(
        id,
        id ? yield* findCovers(context, id, getToday(context)) : [],
      );
    }
  }
  return covers;
}

function* insertIntervalTasks(context, devices) {
  const { records, createId } = context;
  const templates = yield* records.find('templates', {
    filter: { kind: 'maintenance' },
    sort: ['createdAt', 'id'],
  });
  const activeTemplates = templates.filter(({ archivedAt }) => !archivedAt);
  const subjects = yield* buildDeviceSubjects(context, devices);
  const createTaskId = createIdSequence(createId());
  const covers = yield* findAssigneeCovers(context, devices);
  const tasks = devices.map((device, index) => {
    // Archiving every maintenance template must not stop maintenance.
    const template =
      activeTemplates.find(({ id }) => id === device.maintTemplateId) ??
      activeTemplates[0] ??
      templates[0];
    records.update('devices', device, { hasMaintTask: true });
    return insertTask(context, template, {
      ...subjects[index],
      id: createTaskId(),
      origin: 'interval',
      assigneeId:
        covers.get(device.maintAssigneeId)[0]?.memberId ??
        device.maintAssigneeId,
      dueDate: device.nextMaintDate,
    });
  });
  for (const [assigneeId, assigneeCovers] of covers) {
    yield* addMovedTasks(
      context,
      assigneeCovers,
      tasks.filter(
        (_task, index) => devices[index].maintAssigneeId === assigneeId,
      ),
    );
  }
  return tasks;
}

export const createMaintenanceTasks = {
  name: 'createMaintenanceTasks',
  followsCalendar: true,
  watches: ['devices'],
  *run(context) {
    const filter = {
      hasMaintTask: false,
      nextMaintDate: { lte: getToday(context) },
    };
    const summaries = [];
    yield* context.records.forEachBatch(
      'devices',
      { filter },
      function* insertBatch(devices) {
        const tasks = yield* insertIntervalTasks(context, devices);
        summaries.push(...tasks.map(summarizeTask));
      },
    );
    remindOfTasks(context, 'check-assign', summaries);
  },
};

/** The id of the device whose `hasMaintTask` the change may affect. The job sets it for its own tasks. */
function getAffectedDeviceId({ entity, record, previous }) {
  if (entity === 'devices') {
    return (
      previous && record.nextMaintDate !== previous.nextMaintDate && record.id
    );
  }
  return (
    entity === 'checkTasks' &&
    record.kind === 'maintenance' &&
    (previous
      ? record.closedAt !== previous.closedAt
      : record.origin !== 'interval') &&
    record.deviceId
  );
}

/** `hasMaintTask` is whether an open task covers the device's next maintenance. One booked for later does not. */
export const deriveHasMaintTask = {
  *runBatch(context, changes) {
    const { records } = context;
    const ids = [...new Set(changes.map(getAffectedDeviceId))].filter(Boolean);
    if (ids.length === 0) {
      return;
    }
    const today = getToday(context);
    const tasks = yield* findOpenTasks(context, {
      kind: 'maintenance',
      deviceId: { in: ids },
    });
    const filter = { id: { in: ids } };
    for (const device of yield* records.find('devices', { filter })) {
      const latestDate = getLatest(device.nextMaintDate ?? today, today);
      const hasMaintTask = tasks.some(
        ({ deviceId, origin, dueDate }) =>
          deviceId === device.id &&
          (origin === 'interval' || dueDate <= latestDate),
      );
      if (hasMaintTask !== device.hasMaintTask) {
        records.update('devices', device, { hasMaintTask });
      }
    }
  },
};

/** Whether the done `task` has a failed pass/fail item, and none that passed. */
function hasFailedEntirely(task) {
  const results = task.items
    .filter(({ answer }) => answer === 'passfail')
    .map(({ id }) => findAnswer(task, id).pass);
  return results.includes(false) && !results.includes(true);
}

/** Records the done maintenance `task` on its `device`, unless a later one is known. */
export function* recordMaintenance(context, device, task) {
  const { records, project } = context;
  const lastMaintAt = task.doneAt;
  if (lastMaintAt < (device.lastMaintAt ?? '')) {
    return;
  }
  const isFailed = hasFailedEntirely(task);
  records.update('devices', device, {
    lastMaintAt,
    nextMaintDate: getNextMaintDate(
      { ...device, lastMaintAt },
      project.timeZone,
    ),
    failedMaintTaskId: isFailed ? task.id : null,
  });
  if (isFailed) {
    addReminders(context, yield* findMemberIds(context, ['manager']), {
      kind: 'maintenance-failed',
      entity: 'checkTasks',
      recordId: task.id,
      text: task.name,
    });
  }
  yield* settleDeviceEdits(context);
}

/** Removes a device's failed maintenance from the Supervision board. */
export const reviewMaintenance = defineCommand({
  name: 'reviewMaintenance',
  path: '/devices/:id/review-maintenance',
  entity: 'devices',
  roles: ['manager'],
  *run(context) {
    const { records, target } = context;
    const { code, name, failedMaintTaskId } = target;
    if (!failedMaintTaskId) {
      return target;
    }
    addAuditEntry(context, 'maintenanceReviewed', { code, name });
    return records.update('devices', target, { failedMaintTaskId: null });
  },
});
