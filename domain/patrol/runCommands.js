import { addAuditEntry } from '../core/audit.js';
import { defineCommand } from '../core/command.js';
import { createFieldError, DomainError } from '../core/errors.js';
import {
  defineArrayField,
  defineBooleanField,
  defineIdField,
  defineInstantField,
  defineIntegerField,
  defineObjectField,
  defineTextField,
} from '../core/fields.js';
import { isDerivedId } from '../core/ids.js';
import { addMilliseconds, getLatest, MINUTE_MS } from '../core/time.js';
import { defineAccuracyField, COORDINATE_FIELDS } from './fields.js';
import {
  canReviewRun,
  canStartRun,
  getStartState,
  MAX_BATCH_POINT_COUNT,
} from './rules.js';
import {
  createRunNotFoundError,
  findOwnRun,
  getOwnRun,
  getSecondRunId,
  isDuringRun,
  isFinishedByGuard,
  remeasureRun,
  shouldFlag,
} from './runs.js';
import { copyRoute, insertRun, remindOfRun } from './schedule.js';

// The error that may remain in a phone's corrected clock.
const CLOCK_TOLERANCE_MS = MINUTE_MS;

const defineStepsField = () => defineIntegerField(0, 1_000_000);

/** A guard's command. It may name a run that another guard started first, so it checks access itself. */
export const defineGuardCommand = definition =>
  defineCommand({
    entity: 'patrolRuns',
    roles: ['security'],
    checksVisibility: false,
    getSubstituteId: getSecondRunId,
    ...definition,
  });

export const createPatrolRun = defineCommand({
  name: 'createPatrolRun',
  path: '/patrol-runs',
  entity: 'patrolRuns',
  roles: ['security'],
  schema: defineObjectField({
    // Scheduled and second runs have predictable ids, which an extra run must not take first.
    id: defineIdField().test('notDerived', id => !id || !isDerivedId(id)),
    routeId: defineIdField().required(),
  }),
  *run(context) {
    const { records, payload, actor, recordId, at } = context;
    const route = yield* records.get('routes', payload.routeId);
    if (!route || !canStartRun(route, actor)) {
      throw new DomainError(
        'not_found',
        `routes has no visible record ${payload.routeId}`,
      );
    }
    if (route.archivedAt && route.archivedAt <= at) {
      throw new DomainError('route_archived', `route ${route.id} is archived`);
    }
    const isForActor = route.guardIds.includes(actor.id);
    const run = insertRun(context, {
      ...copyRoute(route),
      ...(isForActor && { rosteredGuardIds: [actor.id] }),
      id: recordId,
      scheduledAt: at,
      isExtra: true,
      isReminded: true,
    });
    if (!isForActor) {
      remindOfRun(context, run);
    }
    return run;
  },
});

function insertSecondRun(context) {
  const { target, actor } = context;
  const { routeId, routeName, routeVersion, guardIds, checkpoints } = target;
  return insertRun(context, {
    id: getSecondRunId(target.id, actor.id),
    originalRunId: target.id,
    scheduledAt: target.scheduledAt,
    isExtra: true,
    routeId,
    routeName,
    routeVersion,
    guardIds,
    rosteredGuardIds: [actor.id],
    checkpoints,
  });
}

/** `routeVersion` is that of the run on the guard's phone, whose checkpoints then count. */
export const startPatrolRun = defineGuardCommand({
  name: 'startPatrolRun',
  path: '/patrol-runs/:id/start',
  schema: defineObjectField({
    routeVersion: defineIntegerField(1, 2 ** 31 - 1),
  }),
  *run(context) {
    const { records, target, payload, actor, at, receivedAt } = context;
    if (yield* findOwnRun(context, target)) {
      throw new DomainError(
        'run_already_started',
        `member ${actor.id} has already started run ${target.id}`,
      );
    }
    if (
      !canStartRun(target, actor) ||
      target.originalRunId ||
      (target.status === 'cancelled' && !payload.routeVersion)
    ) {
      throw createRunNotFoundError(target);
    }
    const startState = getStartState(target, at);
    if (startState !== 'open') {
      const message = `${at} is over 30 minutes from scheduledAt ${target.scheduledAt}`;
      throw startState === 'early'
        ? new DomainError('run_too_early', message)
        : new DomainError('run_missed', message);
    }
    return records.revise(
      'patrolRuns',
      target.guardId ? insertSecondRun(context) : target,
      {
        ...target.formerCheckpoints?.find(
          ({ routeVersion }) => routeVersion === payload.routeVersion,
        ),
        status: 'active',
        guardId: actor.id,
        startedAt: at,
        startReceivedAt: receivedAt,
        review: null,
      },
    );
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
      yield* remeasureRun(context, run);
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

/** Takes a run off the Supervision board. It dismisses a flag, which needs a `note`. */
export const reviewPatrolRun = defineCommand({
  name: 'reviewPatrolRun',
  path: '/patrol-runs/:id/review',
  entity: 'patrolRuns',
  roles: ['manager'],
  schema: defineObjectField({ note: defineTextField(1000) }),
  checksVersion: () => true,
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
