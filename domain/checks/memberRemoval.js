import { findSuccessorId } from '../projects/members.js';
import { canDoKind, CHECK_KINDS } from './rules.js';
import { reassignTasks } from './tasks.js';

/**
 * Reassigns a removed member's tasks, devices and schedules to `payload.reassignToId`. What
 * that member may not hold becomes unassigned, and so goes to everyone with the role.
 */
export const reassignChecks = {
  entity: 'members',
  *run(context, member, previous) {
    if (member.status !== 'removed' || previous?.status !== 'active') {
      return;
    }
    const { records } = context;
    const successorIds = {};
    for (const kind of CHECK_KINDS) {
      successorIds[kind] = yield* findSuccessorId(context, successor =>
        canDoKind(successor, kind),
      );
    }

    yield* reassignTasks(
      context,
      { assigneeId: member.id },
      ({ kind }) => successorIds[kind],
    );

    const devices = yield* records.find('devices', {
      filter: { maintAssigneeId: member.id },
    });
    for (const device of devices) {
      records.revise('devices', device, {
        maintAssigneeId: successorIds.maintenance,
      });
    }

    const schedules = yield* records.find('checkSchedules', {
      filter: { assigneeId: member.id },
    });
    for (const schedule of schedules) {
      const { kind } = yield* records.get('templates', schedule.templateId);
      records.revise('checkSchedules', schedule, {
        assigneeId: successorIds[kind],
      });
    }
  },
};
