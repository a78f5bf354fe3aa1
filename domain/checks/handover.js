import { canDoKind } from './rules.js';
import { findOpenTasks, remindOfTasks } from './tasks.js';

/**
 * Hands a removed member's tasks, devices and schedules to `payload.reassignToId`. What
 * that member may not hold becomes unassigned, and so goes to everyone with the role.
 */
export const handOverChecks = {
  entity: 'members',
  *run(context, member, previous) {
    if (member.status !== 'removed' || previous?.status !== 'active') {
      return;
    }
    const { records, payload } = context;
    const successor =
      payload?.reassignToId &&
      (yield* records.get('members', payload.reassignToId));
    const getSuccessorId = kind =>
      successor?.status === 'active' && canDoKind(successor, kind)
        ? successor.id
        : null;

    const tasks = yield* findOpenTasks(context, { assigneeId: member.id });
    remindOfTasks(
      context,
      'check-assign',
      tasks.map(task =>
        records.revise('checkTasks', task, {
          assigneeId: getSuccessorId(task.kind),
        }),
      ),
    );

    const devices = yield* records.find('devices', {
      filter: { maintAssigneeId: member.id },
    });
    for (const device of devices) {
      records.revise('devices', device, {
        maintAssigneeId: getSuccessorId('maintenance'),
      });
    }

    const schedules = yield* records.find('checkSchedules', {
      filter: { assigneeId: member.id },
    });
    for (const schedule of schedules) {
      const { kind } = yield* records.get('templates', schedule.templateId);
      records.revise('checkSchedules', schedule, {
        assigneeId: getSuccessorId(kind),
      });
    }
  },
};
