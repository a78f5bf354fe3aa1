import { canRead } from '../core/entity.js';
import { createFieldError } from '../core/errors.js';
import { unlinkOrder } from '../orders/links.js';
import { findSuccessorId } from '../projects/members.js';
import { updateCheckIn } from './checkIns.js';
import { patrolRuns } from './entities.js';
import { giveRun } from './managerCommands.js';
import { reviseRoute } from './routeCommands.js';
import {
  canAssignRun,
  canPatrol,
  findCheckIn,
  wasEntitledToRun,
} from './rules.js';
import { closeRun, findOwnRun } from './runs.js';
import { scheduleAllRuns } from './schedule.js';

/** The actor's run of `runId`, or else that run itself. The server rejects one that the actor was never entitled to. */
function* findSourceRun(context, runId) {
  const { records, actor, receivedAt } = context;
  const run = yield* records.get('patrolRuns', runId);
  const ownRun = run && (yield* findOwnRun(context, run));
  if (receivedAt && !ownRun && !(run && wasEntitledToRun(run, actor))) {
    throw createFieldError(
      'reference_not_found',
      'sourceRunId',
      `sourceRunId ${runId} is not a visible run`,
    );
  }
  return ownRun ?? run;
}

/** Links a new order to the run, and the check-in, at which it was reported. */
export const linkOrderToRun = {
  entity: 'orders',
  *run(context, order, previous) {
    const { records, actor } = context;
    if (previous || !(order.sourceRunId || order.sourceCheckpointId)) {
      return;
    }
    const run = yield* findSourceRun(context, order.sourceRunId);
    if (!run) {
      return;
    }
    if (run.guardId !== actor.id && !canRead(patrolRuns, run, actor)) {
      unlinkOrder(context, order, 'sourceRunId', run);
      return;
    }
    const checkpoint = run.checkpoints.find(
      ({ id }) => id === order.sourceCheckpointId,
    );
    records.update('orders', order, {
      sourceRunId: run.id,
      // The order is accepted even if a route edit has removed its checkpoint.
      sourceCheckpointId: checkpoint?.id ?? null,
      source: {
        ...order.source,
        routeName: run.routeName,
        scheduledAt: run.scheduledAt,
        checkpointName: checkpoint?.name ?? null,
      },
    });
    const checkIn = findCheckIn(run, checkpoint?.id);
    if (checkIn && !checkIn.issueOrderId) {
      updateCheckIn(context, run, checkIn, { issueOrderId: order.id });
    }
  },
};

/**
 * Closes the active run of a member who can no longer patrol, and gives their routes and
 * their future runs to their successor, if there is one.
 */
export const reassignPatrols = {
  entity: 'members',
  *run(context, member, previous) {
    const { records, receivedAt } = context;
    if (!receivedAt || !previous || !canPatrol(previous) || canPatrol(member)) {
      return;
    }
    const activeRuns = yield* records.find('patrolRuns', {
      filter: { guardId: member.id, status: 'active' },
    });
    for (const run of activeRuns) {
      yield* closeRun(context, run);
    }
    const successorId = yield* findSuccessorId(context, canPatrol);
    const assignedRuns = yield* records.find('patrolRuns', {
      filter: {
        assignedGuardId: member.id,
        guardId: null,
        scheduledAt: { gt: receivedAt },
      },
    });
    assignedRuns.forEach(run =>
      records.revise('patrolRuns', run, { assignedGuardId: successorId }),
    );
    const routes = yield* records.find('routes', {
      filter: { guardIds: { overlaps: [member.id] } },
    });
    for (const route of routes) {
      const guardIds = [...new Set([...route.guardIds, successorId])].filter(
        id => id && id !== member.id,
      );
      yield* reviseRoute(context, route, { guardIds });
    }
    yield* scheduleAllRuns(context);
  },
};

/** Gives `toId` those of `runIds` that can still be started and belong only to one of `fromIds`. */
function* moveRuns(context, runIds, fromIds, toId) {
  const { records, at, receivedAt } = context;
  const guard = yield* records.get('members', toId);
  for (const runId of canPatrol(guard) ? runIds : []) {
    const run = yield* records.get('patrolRuns', runId);
    if (
      run &&
      canAssignRun(run, receivedAt ?? at) &&
      run.rosteredGuardIds.length === 1 &&
      fromIds.includes(run.rosteredGuardIds[0])
    ) {
      giveRun(context, run, guard);
    }
  }
}

/** Gives a cover their `movedRunIds`, and returns them when the cover is removed. */
export const moveCoveredRuns = {
  entity: 'rotaOverrides',
  *runBatch(context, changes) {
    const covers = changes
      .filter(
        ({ record, previous }) =>
          record.movedRunIds.length > 0 &&
          (!previous || record.removedAt !== previous.removedAt),
      )
      .map(({ record }) => record);
    // Returns come first, since a new cover may replace a removed one in the same write.
    for (const cover of covers.filter(({ removedAt }) => removedAt)) {
      const { movedRunIds, memberId, coveredMemberIds } = cover;
      yield* moveRuns(context, movedRunIds, [memberId], coveredMemberIds[0]);
    }
    for (const cover of covers.filter(({ removedAt }) => !removedAt)) {
      const { movedRunIds, memberId, coveredMemberIds } = cover;
      yield* moveRuns(context, movedRunIds, coveredMemberIds, memberId);
    }
  },
};

const ROTA_ENTITIES = ['shifts', 'rotas', 'rotaOverrides'];

/** Applies a change of the rota to the future runs, in the same write. */
export const rosterRuns = {
  *runBatch(context, changes) {
    if (
      context.receivedAt &&
      changes.some(({ entity }) => ROTA_ENTITIES.includes(entity))
    ) {
      yield* scheduleAllRuns(context);
    }
  },
};
