import { defineCommand } from '../core/command.js';
import { DomainError } from '../core/errors.js';
import {
  defineArrayField,
  defineBooleanField,
  defineIdField,
  defineInstantField,
  defineIntegerField,
  defineObjectField,
} from '../core/fields.js';
import { isDerivedId } from '../core/ids.js';
import { addMilliseconds, getLatest, MINUTE_MS } from '../core/time.js';
import { loadShiftCalendar } from '../shifts/duty.js';
import { defineAccuracyField, COORDINATE_FIELDS } from './fields.js';
import { remeasureRun, requestMeasurement, shouldFlag } from './measurement.js';
import {
  isQueued,
  listKnownRevisions,
  pickRevision,
  pickRouteCopy,
} from './revisions.js';
import { listRosteredGuardIds } from './roster.js';
import {
  canStartRun,
  getStartState,
  MAX_BATCH_POINT_COUNT,
  wasEntitledToRun,
} from './rules.js';
import {
  createRunNotFoundError,
  findOwnRun,
  getOwnRun,
  getSecondRunId,
  isDuringRun,
  isFinishedByGuard,
} from './runs.js';
import { insertRun, remindOfRun } from './schedule.js';

// The error that may remain in a phone's corrected clock.
const CLOCK_TOLERANCE_MS = MINUTE_MS;

const defineVersionField = () => defineIntegerField(1, 2 ** 31 - 1);

const defineStepsField = () => defineIntegerField(0, 1_000_000);

/** A guard's command. It may name a run that another guard started first, so it checks access itself. */
export const defineGuardCommand = definition =>
  defineCommand({
    entity: 'patrolRuns',
    roles: ['security'],
    acceptsFormerRoles: true,
    checksVisibility: false,
    getSubstituteId: getSecondRunId,
    ...definition,
  });

function insertOwnRun(context, fields) {
  const guardIds = [context.actor.id];
  return insertRun(context, {
    ...fields,
    guardIds,
    rosteredGuardIds: guardIds,
  });
}

/** The revision of `route` on which the actor may add an extra run. */
function* getExtraRunRevision(context, route) {
  const { payload, actor } = context;
  const revisions = route ? yield* listKnownRevisions(context, route) : [];
  const revision = pickRevision(
    context,
    revisions.filter(candidate => canStartRun(candidate, actor)),
  );
  if (revision) {
    return revision;
  }
  throw route && canStartRun(route, actor)
    ? new DomainError('route_archived', `route ${route.id} is archived`)
    : new DomainError(
        'not_found',
        `routes has no visible record ${payload.routeId}`,
      );
}

/**
 * Adds an extra run that is due now. It is the actor's alone if they are a guard of the route
 * or send `isVoluntary`, and otherwise goes to its guards. `routeVersion` is that on their phone.
 */
export const createPatrolRun = defineCommand({
  name: 'createPatrolRun',
  path: '/patrol-runs',
  entity: 'patrolRuns',
  roles: ['security'],
  acceptsFormerRoles: true,
  schema: defineObjectField({
    // Scheduled and second runs have predictable ids, which an extra run must not take first.
    id: defineIdField().test('notDerived', id => !id || !isDerivedId(id)),
    routeId: defineIdField().required(),
    routeVersion: defineVersionField(),
    isVoluntary: defineBooleanField(),
  }),
  *run(context) {
    const { records, payload, actor, recordId, at } = context;
    const route = yield* records.get('routes', payload.routeId);
    const revision = yield* getExtraRunRevision(context, route);
    const fields = {
      ...pickRouteCopy(revision),
      id: recordId,
      scheduledAt: at,
      isExtra: true,
      isReminded: true,
    };
    if (
      payload.isVoluntary ||
      revision.guardIds.includes(actor.id) ||
      route.archivedAt
    ) {
      return insertOwnRun(context, { ...fields, isVoluntary: true });
    }
    const calendar = yield* loadShiftCalendar(context, at);
    const run = insertRun(context, {
      ...fields,
      guardIds: route.guardIds,
      rosteredGuardIds: listRosteredGuardIds(calendar, route, at),
    });
    remindOfRun(context, run);
    return run;
  },
});

/** A queued start counts although the run was cancelled, or taken from the actor, meanwhile. */
function assertEntitled(context) {
  const { target, actor } = context;
  const isEntitled = isQueued(context)
    ? wasEntitledToRun(target, actor)
    : canStartRun(target, actor) && target.status !== 'cancelled';
  if (!isEntitled || target.originalRunId) {
    throw createRunNotFoundError(target);
  }
}

/** The copy of the route that the actor's phone had in `target`. */
function* findKnownRouteCopy(context) {
  const { records, target, payload } = context;
  if (!isQueued(context) || payload.routeVersion === target.routeVersion) {
    return pickRouteCopy(target);
  }
  const revisions = yield* listKnownRevisions(
    context,
    yield* records.get('routes', target.routeId),
    target.isExtra ? null : target.createdAt,
  );
  const revision = pickRevision(context, revisions);
  // An edit after the run's time never reached the run.
  const isKnown =
    revision &&
    revision.routeVersion <= (payload.routeVersion ?? target.routeVersion);
  return pickRouteCopy(isKnown ? revision : target);
}

/** A guard's finished run from outside the start window of `target` leaves `target` theirs to start. */
function* assertNotStarted(context, countsForTarget) {
  const { target, actor } = context;
  const ownRun = yield* findOwnRun(context, target);
  if (ownRun && !(countsForTarget && ownRun.status === 'done')) {
    throw new DomainError(
      'run_already_started',
      `member ${actor.id} has already started run ${target.id}`,
    );
  }
}

function rejectStartTime({ target, at }) {
  const message = `${at} is over 30 minutes from scheduledAt ${target.scheduledAt}`;
  throw at < target.scheduledAt
    ? new DomainError('run_too_early', message)
    : new DomainError('run_missed', message);
}

/**
 * `routeVersion` is that of the run on the guard's phone, whose checkpoints then count. That phone
 * has checked the start window by its own clock, so the server keeps a start outside it as a second run.
 */
export const startPatrolRun = defineGuardCommand({
  name: 'startPatrolRun',
  path: '/patrol-runs/:id/start',
  schema: defineObjectField({ routeVersion: defineVersionField() }),
  *run(context) {
    const { records, target, payload, actor, at, receivedAt } = context;
    const isInWindow = getStartState(target, at) === 'open';
    const countsForTarget = isInWindow && !target.guardId;
    yield* assertNotStarted(context, countsForTarget);
    assertEntitled(context);
    if (!isInWindow && !(receivedAt && payload.routeVersion)) {
      rejectStartTime(context);
    }
    const routeCopy = yield* findKnownRouteCopy(context);
    const run = countsForTarget
      ? target
      : insertOwnRun(context, {
          ...routeCopy,
          id: getSecondRunId(target.id, actor.id),
          originalRunId: target.id,
          scheduledAt: isInWindow ? target.scheduledAt : at,
          isExtra: true,
        });
    return records.revise('patrolRuns', run, {
      ...routeCopy,
      status: 'active',
      guardId: actor.id,
      startedAt: at,
      startReceivedAt: receivedAt,
      review: null,
    });
  },
});

export const addTrackPoints = defineGuardCommand({
  name: 'addTrackPoints',
  path: '/patrol-runs/:id/track-points',
  resultEntity: null,
  schema: defineObjectField({
    points: defineArrayField(
      defineObjectField({
        at: defineInstantField().required(),
        ...COORDINATE_FIELDS,
        accuracyM: defineAccuracyField().required(),
        stepsCum: defineStepsField(),
        isMocked: defineBooleanField(),
      }).required(),
      MAX_BATCH_POINT_COUNT,
    ).required(),
  }),
  *run(context) {
    const { records, payload, createId, receivedAt } = context;
    const run = yield* getOwnRun(context);
    if (!receivedAt || run.isTrackExpired) {
      return { storedCount: 0 };
    }
    const latestAt = addMilliseconds(receivedAt, CLOCK_TOLERANCE_MS);
    const points = payload.points.filter(
      ({ at }) => isDuringRun(run, at) && at <= latestAt,
    );
    if (points.length > 0) {
      records.insert('trackBatches', {
        id: createId(),
        runId: run.id,
        guardId: run.guardId,
        points,
      });
      yield* requestMeasurement(context, run);
    }
    return { storedCount: points.length };
  },
});

export const finishPatrolRun = defineGuardCommand({
  name: 'finishPatrolRun',
  path: '/patrol-runs/:id/finish',
  schema: defineObjectField({ steps: defineStepsField() }),
  *run(context) {
    const { records, payload, at, receivedAt } = context;
    const run = yield* getOwnRun(context);
    if (isFinishedByGuard(run)) {
      throw new DomainError('run_finished', `run ${run.id} is finished`);
    }
    const finished = records.revise('patrolRuns', run, {
      status: 'done',
      finishedAt: getLatest(at, run.startedAt),
      finishReceivedAt: receivedAt,
      isClosedByServer: false,
      steps: payload.steps ?? null,
    });
    return yield* remeasureRun(context, finished);
  },
});

export const reportPatrolSteps = defineGuardCommand({
  name: 'reportPatrolSteps',
  path: '/patrol-runs/:id/steps',
  schema: defineObjectField({ steps: defineStepsField().defined() }),
  *run(context) {
    const run = yield* getOwnRun(context);
    const { steps } = context.payload;
    return context.records.update('patrolRuns', run, {
      steps,
      flagged: shouldFlag({ ...run, steps }),
    });
  },
});
