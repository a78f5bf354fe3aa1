import { addAuditEntry } from '../core/audit.js';
import { defineCommand } from '../core/command.js';
import { canRead } from '../core/entity.js';
import { createFieldError, DomainError } from '../core/errors.js';
import {
  defineDateField,
  defineIdField,
  defineIntegerField,
  defineObjectField,
  defineTextField,
} from '../core/fields.js';
import { isManager } from '../core/roles.js';
import { getLatest, toLocalDate } from '../core/time.js';
import { getActiveMember } from '../projects/members.js';
import { checkTasks } from './entities.js';
import {
  canClaimTask,
  canDoKind,
  canWithdrawTask,
  CHECK_KINDS,
  includeFormerRoles,
  isTaskOpen,
  wasEntitledToTask,
} from './rules.js';
import {
  assignTask,
  buildSubject,
  closeTask,
  findOpenTasks,
  insertTask,
  remindOfTasks,
} from './tasks.js';
import { getUsableTemplate } from './templates.js';

/** The access check of a command that records work on `target`, which the actor may no longer see. */
export function assertWasEntitled({ target, actor, at }) {
  if (!wasEntitledToTask(target, { actor, at })) {
    throw new DomainError(
      canRead(checkTasks, target, actor) ? 'forbidden' : 'not_found',
      `task ${target.id} is not among those that member ${actor.id} may complete`,
    );
  }
}

/** The form's rule. The released API requires no subject. */
export function assertHasSubject(kind, { deviceId, areaId, locationText }) {
  if (kind === 'maintenance' && !deviceId) {
    throw createFieldError(
      'device_required',
      'deviceId',
      'deviceId is required',
    );
  }
  if (kind && !deviceId && !areaId && !locationText?.trim()) {
    throw createFieldError(
      'place_required',
      'locationText',
      'one of deviceId, areaId and locationText is required',
    );
  }
}

function assertTaskIsOpen(task) {
  if (!isTaskOpen(task)) {
    throw new DomainError(
      'task_closed',
      `task ${task.id} has status ${task.status}`,
    );
  }
}

function* assertDeviceIsAvailable(context, { id, status }, kind) {
  if (status === 'retired') {
    throw createFieldError(
      'device_retired',
      'deviceId',
      `deviceId ${id} is retired`,
    );
  }
  if (
    kind === 'maintenance' &&
    (yield* findOpenTasks(context, { deviceId: id, kind }, 1)).length > 0
  ) {
    throw createFieldError(
      'maintenance_task_exists',
      'deviceId',
      `deviceId ${id} already has an open maintenance task`,
    );
  }
}

function* resolveSubject({ records, payload }) {
  const device =
    payload.deviceId &&
    (yield* records.getReferenced('devices', payload.deviceId, 'deviceId'));
  const areaId = payload.areaId ?? device?.areaId;
  const area =
    areaId && (yield* records.getReferenced('areas', areaId, 'areaId'));
  const locationText = device?.locationText ?? payload.locationText ?? null;
  return { device, subject: { ...buildSubject(device, area), locationText } };
}

export const createCheckTask = defineCommand({
  name: 'createCheckTask',
  path: '/check-tasks',
  entity: 'checkTasks',
  schema: defineObjectField({
    templateId: defineIdField().required(),
    // The version that the user saw, so that their queued answers fit the task's items.
    templateVersion: defineIntegerField(1, 2 ** 31 - 1),
    dueDate: defineDateField(),
    assigneeId: defineIdField(),
    deviceId: defineIdField(),
    areaId: defineIdField(),
    locationText: defineTextField(120),
  }),
  *run(context) {
    const { project, payload, actor, recordId, at, receivedAt } = context;
    const { templateId, templateVersion } = payload;
    const assigneeId =
      payload.assigneeId ?? (isManager(actor) ? null : actor.id);
    // A check that its author started from a cache is evidence: no later change rejects it.
    const isEvidence =
      assigneeId === actor.id && Boolean(templateVersion || at < receivedAt);
    const author = isEvidence ? includeFormerRoles(actor, at) : actor;
    const template = yield* getUsableTemplate(
      context,
      templateId,
      'templateId',
      CHECK_KINDS,
      { version: templateVersion, at: isEvidence && at },
    );
    if (
      !canDoKind(author, template.kind) ||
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
    const { device, subject } = yield* resolveSubject(context);
    if (device && !isEvidence) {
      yield* assertDeviceIsAvailable(context, device, template.kind);
    }
    const task = insertTask(context, template, {
      ...subject,
      id: recordId,
      origin: 'manual',
      assigneeId,
      dueDate: payload.dueDate ?? toLocalDate(at, project.timeZone),
      userChangedAt: at,
    });
    remindOfTasks(context, 'check-assign', [task]);
    // A retired device has no open task. The completion that follows still counts.
    return device?.status === 'retired' ? closeTask(context, task) : task;
  },
});

/** Claims or reassigns a task. Without `assigneeId` it goes to everyone with the matching role. */
export const assignCheckTask = defineCommand({
  name: 'assignCheckTask',
  path: '/check-tasks/:id/assign',
  entity: 'checkTasks',
  schema: defineObjectField({ assigneeId: defineIdField() }),
  checksVersion: () => true,
  isSatisfied: ({ assigneeId = null }, task) => task.assigneeId === assigneeId,
  *run(context) {
    const { target, actor, at } = context;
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
    const task = assignTask(context, target, assigneeId, {
      userChangedAt: getLatest(at, target.userChangedAt ?? at),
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
  isSatisfied: (_payload, task) => !isTaskOpen(task) && !task.doneAt,
  *run(context) {
    const { records, target, actor } = context;
    if (!canWithdrawTask(target, actor)) {
      throw new DomainError(
        'forbidden',
        `member ${actor.id} may not withdraw task ${target.id} of origin ${target.origin}`,
      );
    }
    assertTaskIsOpen(target);
    if (target.creatorId !== actor.id) {
      addAuditEntry(context, 'checkWithdrawn', { name: target.name });
    }
    return closeTask(context, records.revise('checkTasks', target, {}));
  },
});
