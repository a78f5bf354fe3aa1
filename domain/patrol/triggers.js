import { canRead } from '../core/entity.js';
import { createFieldError } from '../core/errors.js';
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
    const named = yield* records.get('patrolRuns', order.sourceRunId);
    const run = named && ((yield* findOwnRun(context, named)) ?? named);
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
      // A route edit may have removed the checkpoint, which must not cost the report.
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
    const { records, payload } = context;
    if (!previous || !canPatrol(previous) || canPatrol(member)) {
      return;
    }
    const successor =
      payload?.reassignToId &&
      (yield* records.get('members', payload.reassignToId));
    const routes = yield* records.find('routes', {
      filter: { guardIds: { overlaps: [member.id] } },
    });
    for (const route of routes) {
      const guardIds = new Set(route.guardIds);
      guardIds.delete(member.id);
      if (successor && canPatrol(successor)) {
        guardIds.add(successor.id);
      }
      yield* reviseRoute(context, route, { guardIds: [...guardIds] });
    }
  },
};
