import { canRead } from '../core/entity.js';
import { createFieldError } from '../core/errors.js';
import { findSuccessorId } from '../projects/members.js';
import { updateCheckIn } from './checkIns.js';
import { patrolRuns } from './entities.js';
import { reviseRoute } from './routeCommands.js';
import { canPatrol, findCheckIn } from './rules.js';
import { findOwnRun } from './runs.js';

/** Links a new order to the run, and the check-in, at which it was reported. */
export const linkOrderToRun = {
  entity: 'orders',
  *run(context, order, previous) {
    const { records, actor, receivedAt } = context;
    if (previous || !(order.sourceRunId || order.sourceCheckpointId)) {
      return;
    }
    const referencedRun = yield* records.get('patrolRuns', order.sourceRunId);
    const run =
      referencedRun &&
      ((yield* findOwnRun(context, referencedRun)) ?? referencedRun);
    if (!run || !canRead(patrolRuns, run, actor)) {
      if (!receivedAt) {
        return;
      }
      throw createFieldError(
        'reference_not_found',
        'sourceRunId',
        `sourceRunId ${order.sourceRunId} is not a visible run`,
      );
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

/** Takes a member who can no longer patrol off their routes, and lists their successor. */
export const reassignRoutes = {
  entity: 'members',
  *run(context, member, previous) {
    if (!previous || !canPatrol(previous) || canPatrol(member)) {
      return;
    }
    const successorId = yield* findSuccessorId(context, canPatrol);
    const routes = yield* context.records.find('routes', {
      filter: { guardIds: { overlaps: [member.id] } },
    });
    for (const route of routes) {
      const guardIds = new Set(route.guardIds);
      guardIds.delete(member.id);
      if (successorId) {
        guardIds.add(successorId);
      }
      yield* reviseRoute(context, route, { guardIds: [...guardIds] });
    }
  },
};
