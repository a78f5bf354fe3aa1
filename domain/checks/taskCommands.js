import { addAuditEntry } from '../core/audit.js';
import { defineCommand } from '../core/command.js';
import { createFieldError, DomainError } from '../core/errors.js';
import {
  defineDateField,
  defineIdField,
  defineIntegerField,
  defineObjectField,
} from '../core/fields.js';
import { isManager } from '../core/roles.js';
import { getLatest } from '../core/time.js';
import { getActiveMember } from '../projects/members.js';
import {
  canClaimTask,
  canDoKind,
  canWithdrawTask,
  CHECK_KINDS,
  getToday,
  isTaskOpen,
} from './rules.js';
import {
  findOpenTasks,
  insertTask,
  remindOfTasks,
  withdrawTask,
} from './tasks.js';
import { getUsableTemplate } from './templates.js';

export function assertTaskIsOpen(task) {
  if (!isTaskOpen(task)) {
    throw new DomainError(
      'task_closed',
      `task ${task.id} has status ${task.status}`,
    );
  }
}

export const getChangeTime = ({ at, target }) =>
  getLatest(at, target.userChangedAt ?? at);

/**
 * Withdraws the device's interval task in favour of one that its own assignee started on
 * a phone, which may not have received the interval task. Returns whether it did.
 */
function* supersedeIntervalTask(context, deviceId, assigneeId) {
  const { payload, actor, receivedAt } = context;
  if (!receivedAt || !payload.templateVersion || assigneeId !== actor.id) {
    return false;
  }
  const [task] = yield* findOpenTasks(context, {
    deviceId,
    origin: 'interval',
  });
  if (task) {
    // With `receivedAt` as `withdrawnAt`, a completion made while the task was open still counts.
    withdrawTask({ ...context, at: receivedAt }, task);
  }
  return Boolean(task);
}

function* reserveDevice(context, deviceId, kind, assigneeId) {
  const { records } = context;
  const device = yield* records.getReferenced('devices', deviceId, 'deviceId');
  if (device.status === 'retired') {
    throw createFieldError(
      'device_retired',
      'deviceId',
      `deviceId ${deviceId} is retired`,
    );
  }
  if (kind !== 'maintenance') {
    return;
  }
  if (
    device.hasMaintTask &&
    !(yield* supersedeIntervalTask(context, deviceId, assigneeId))
  ) {
    throw createFieldError(
      'maintenance_task_exists',
      'deviceId',
      `deviceId ${deviceId} already has an open maintenance task`,
    );
  }
  records.update('devices', device, { hasMaintTask: true });
}

export const createCheckTask = defineCommand({
  name: 'createCheckTask',
  path: '/check-tasks',
  entity: 'checkTasks',
  roles: ['repair', 'quality'],
  schema: defineObjectField({
    templateId: defineIdField().required(),
    // The version that the user saw, so that their queued answers fit the task's items.
    templateVersion: defineIntegerField(1, 2 ** 31 - 1),
    dueDate: defineDateField(),
    assigneeId: defineIdField(),
    deviceId: defineIdField(),
    areaId: defineIdField(),
  }),
  *run(context) {
    const { records, payload, actor, recordId, at } = context;
    const {
      templateId,
      templateVersion,
      deviceId = null,
      areaId = null,
    } = payload;
    const assigneeId =
      payload.assigneeId ?? (isManager(actor) ? null : actor.id);
    const template = yield* getUsableTemplate(
      context,
      templateId,
      'templateId',
      CHECK_KINDS,
      templateVersion,
    );
    if (
      !canDoKind(actor, template.kind) ||
      (!isManager(actor) && assigneeId !== actor.id)
    ) {
      throw new DomainError(
        'forbidden',
        `roles [${actor.roles}] may not create this task for assigneeId ${assigneeId}`,
      );
    }
    if (assigneeId && assigneeId !== actor.id) {
      yield* getActiveMember(context, assigneeId, 'assigneeId');
    }
    if (areaId) {
      yield* records.getReferenced('areas', areaId, 'areaId');
    }
    if (deviceId) {
      yield* reserveDevice(context, deviceId, template.kind, assigneeId);
    }
    const task = insertTask(context, template, {
      id: recordId,
      origin: 'manual',
      deviceId,
      areaId,
      assigneeId,
      dueDate: payload.dueDate ?? getToday(context),
      userChangedAt: at,
    });
    remindOfTasks(context, 'check-assign', [task]);
    return task;
  },
});

/** Claims or reassigns a task. Without `assigneeId` it goes to everyone with the matching role. */
export const assignCheckTask = defineCommand({
  name: 'assignCheckTask',
  path: '/check-tasks/:id/assign',
  entity: 'checkTasks',
  schema: defineObjectField({ assigneeId: defineIdField() }),
  checksVersion: () => true,
  *run(context) {
    const { records, target, actor } = context;
    const { assigneeId = null } = context.payload;
    const isClaim = assigneeId === actor.id && canClaimTask(target, actor);
    if (!isClaim && !isManager(actor)) {
      throw new DomainError(
        'forbidden',
        `member ${actor.id} may not assign task ${target.id}`,
      );
    }
    assertTaskIsOpen(target);
    if (assigneeId) {
      yield* getActiveMember(context, assigneeId, 'assigneeId');
    }
    const task = records.revise('checkTasks', target, {
      assigneeId,
      userChangedAt: getChangeTime(context),
    });
    remindOfTasks(context, 'check-assign', [task]);
    return task;
  },
});

export const withdrawCheckTask = defineCommand({
  name: 'withdrawCheckTask',
  path: '/check-tasks/:id/withdraw',
  entity: 'checkTasks',
  checksVersion: () => true,
  *run(context) {
    const { records, target, actor } = context;
    if (!canWithdrawTask(target, actor)) {
      throw new DomainError(
        'forbidden',
        `member ${actor.id} may not withdraw task ${target.id} of origin ${target.origin}`,
      );
    }
    assertTaskIsOpen(target);
    if (target.kind === 'maintenance' && target.deviceId) {
      const device = yield* records.getReferenced(
        'devices',
        target.deviceId,
        'deviceId',
      );
      records.update('devices', device, { hasMaintTask: false });
    }
    if (target.creatorId !== actor.id) {
      addAuditEntry(context, 'checkWithdrawn', { name: target.name });
    }
    return withdrawTask(context, records.revise('checkTasks', target, {}));
  },
});
