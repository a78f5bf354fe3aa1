import { addAuditEntry } from '../core/audit.js';
import { defineCommand } from '../core/command.js';
import { createFieldError, DomainError } from '../core/errors.js';
import {
  defineIdField,
  defineObjectField,
  defineTextField,
} from '../core/fields.js';
import { getGuard } from './routeCommands.js';
import { canAssignRun, canReviewRun } from './rules.js';
import { addFormerGuards, remindOfRun, scheduleRuns } from './schedule.js';

export function giveRun(context, run, { id, name }) {
  const revised = context.records.revise(
    'patrolRuns',
    run,
    addFormerGuards(run, { assignedGuardId: id, rosteredGuardIds: [id] }),
  );
  remindOfRun(context, revised, [id], 'patrol-assign');
  addAuditEntry(context, 'patrolRunAssigned', {
    runId: run.id,
    memberId: id,
    name,
    routeName: run.routeName,
  });
  return revised;
}

/** Gives an unstarted run to one guard, whatever the route and the rota say later. */
export const assignPatrolRun = defineCommand({
  name: 'assignPatrolRun',
  path: '/patrol-runs/:id/assign',
  entity: 'patrolRuns',
  roles: ['manager'],
  schema: defineObjectField({ guardId: defineIdField().required() }),
  checksVersion: () => true,
  isSatisfied: ({ guardId }, run) => run.assignedGuardId === guardId,
  *run(context) {
    const { records, target, payload, at, receivedAt } = context;
    if (!canAssignRun(target, receivedAt ?? at)) {
      throw new DomainError(
        'run_not_assignable',
        `run ${target.id} is started, missed or a guard's own extra run`,
      );
    }
    const guard = yield* getGuard(context, payload.guardId, 'guardId');
    const run = giveRun(context, target, guard);
    if (receivedAt) {
      yield* scheduleRuns(context, yield* records.get('routes', run.routeId));
    }
    return run;
  },
});

/** Takes a run off the Supervision board. It dismisses a flag, which needs a `note`. */
export const reviewPatrolRun = defineCommand({
  name: 'reviewPatrolRun',
  path: '/patrol-runs/:id/review',
  entity: 'patrolRuns',
  roles: ['manager'],
  schema: defineObjectField({ note: defineTextField(1000) }),
  checksVersion: () => true,
  isSatisfied: ({ note }, run) => !note && !canReviewRun(run),
  *run(context) {
    const { records, target, payload, actor, at } = context;
    const { note = null } = payload;
    if (!canReviewRun(target)) {
      throw new DomainError(
        'run_not_reviewable',
        `run ${target.id} is reviewed, or is not flagged, missed or incomplete`,
      );
    }
    if (target.flagged) {
      if (!note) {
        throw createFieldError('required', 'note', 'a flagged run needs note');
      }
      addAuditEntry(context, 'patrolFlagDismissed', {
        routeName: target.routeName,
        note,
      });
    }
    return records.revise('patrolRuns', target, {
      flagged: false,
      review: { actorId: actor.id, at, note, dismissesFlag: target.flagged },
    });
  },
});
