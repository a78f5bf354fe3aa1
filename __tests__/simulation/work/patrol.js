import { createOrder } from '@estatecrew/domain/orders/commands.js';
import {
  addCheckIn,
  addCheckInPhoto,
} from '@estatecrew/domain/patrol/checkIns.js';
import { editRoute } from '@estatecrew/domain/patrol/routeCommands.js';
import { getStartState } from '@estatecrew/domain/patrol/rules.js';
import {
  addTrackPoints,
  createPatrolRun,
  finishPatrolRun,
  reportPatrolSteps,
  startPatrolRun,
} from '@estatecrew/domain/patrol/runCommands.js';
import { getLocation } from '../../support/modules/patrols.js';
import { defineChange, defineEdit } from './shapes.js';

// A late count of steps is the first one plus this, so that both stay recognizable.
const LATE_STEP_COUNT = 100_000;

/** Work on a run that the guard has started. `plan` also gets one of its checkpoints, and the run. */
const defineRunWork = (weight, command, plan) => ({
  weights: { security: weight },
  plan(context) {
    const { pickRecord, member, random } = context;
    const run = pickRecord(
      'patrolRuns',
      ({ status, guardId }) => status === 'active' && guardId === member.id,
    );
    return (
      run && {
        command,
        recordId: run.id,
        ...plan(context, random.pickItem(run.checkpoints), run),
      }
    );
  },
});

export const listGuardIds = ({ listRecords }) =>
  listRecords('members')
    .filter(({ roles }) => roles.includes('security'))
    .map(({ id }) => id);

const renameRoute = defineEdit(
  { manager: 1 },
  editRoute,
  'name',
  ({ checkpoints }) => !checkpoints[0].isIndoor,
);

/** A route edit with the fields of `buildFields(route, context)`. Its new name identifies it. */
const defineRouteEdit = buildFields => ({
  ...renameRoute,
  plan(context) {
    const request = renameRoute.plan(context);
    const route = context
      .listRecords('routes')
      .find(({ id }) => id === request?.recordId);
    return (
      route && {
        ...request,
        payload: { ...request.payload, ...buildFields(route, context) },
      }
    );
  },
});

export const PATROL_WORK = {
  changeGuards: defineRouteEdit(({ guardIds }, context) => ({
    base: { guardIds },
    guardIds: listGuardIds(context).filter(() =>
      context.random.drawBoolean(0.7),
    ),
  })),
  swapCheckpoint: defineRouteEdit(({ checkpoints }, { newId, serial }) => ({
    base: { checkpoints },
    checkpoints: [
      ...checkpoints.slice(1),
      { id: newId, name: `Gate ${serial}`, ...getLocation(serial) },
    ],
  })),
  archiveOrRestoreRoute: defineRouteEdit(({ archivedAt }) => ({
    isArchived: !archivedAt,
  })),
  createRun: {
    weights: { security: 1 },
    plan({ pickRecord, newId }) {
      const route = pickRecord('routes');
      return (
        route && {
          command: createPatrolRun,
          recordId: newId,
          payload: { routeId: route.id, routeVersion: route.version },
          findEffects: ({ patrolRuns }) =>
            patrolRuns
              .filter(({ id }) => id === newId)
              .map(run => ({ at: run.scheduledAt })),
        }
      );
    },
  },
  startRun: {
    weights: { security: 4 },
    plan({ pickRecord, member, now, isFirstAttempt }) {
      const run = pickRecord(
        'patrolRuns',
        each => !each.guardId && getStartState(each, now) === 'open',
      );
      return (
        run &&
        isFirstAttempt(run.id) && {
          command: startPatrolRun,
          recordId: run.id,
          payload: { routeVersion: run.routeVersion },
          findEffects: ({ patrolRuns }) =>
            patrolRuns
              .filter(
                ({ id, originalRunId, guardId }) =>
                  (originalRunId ?? id) === run.id && guardId === member.id,
              )
              .map(({ startedAt }) => ({ at: startedAt })),
        }
      );
    },
  },
  checkIn: defineRunWork(
    5,
    addCheckIn,
    ({ serial, takePhotos }, { id, lat, lng }) => {
      const accuracyM = 5 + serial / 1024;
      return {
        payload: {
          checkpointId: id,
          lat,
          lng,
          accuracyM,
          photoKey: takePhotos(0.1)[0],
        },
        findEffects: ({ patrolRuns }) =>
          patrolRuns.flatMap(({ checkIns, guardId }) =>
            checkIns
              .filter(checkIn => checkIn.accuracyM === accuracyM)
              .map(({ at, photoKey }) => ({
                actorId: guardId,
                at,
                photoKeys: photoKey ? [photoKey] : [],
              })),
          ),
      };
    },
  ),
  addTrackPoints: defineRunWork(
    4,
    addTrackPoints,
    ({ serial, now }, { lat, lng }) => ({
      payload: {
        points: [{ at: now, lat, lng, accuracyM: 5, stepsCum: serial }],
      },
      findEffects: ({ trackBatches }) =>
        trackBatches
          .flatMap(({ points }) => points)
          .filter(({ stepsCum }) => stepsCum === serial),
    }),
  ),
  reportIssue: defineRunWork(
    1,
    createOrder,
    ({ newId, tag }, checkpoint, run) => ({
      recordId: newId,
      payload: {
        type: 'public-area',
        title: tag,
        priority: 'urgent',
        sourceRunId: run.id,
        sourceCheckpointId: checkpoint.id,
      },
      findEffects: ({ orders }) =>
        orders
          .filter(({ id }) => id === newId)
          .map(order => ({ actorId: order.creatorId, at: order.createdAt })),
    }),
  ),
  finishRun: defineRunWork(2, finishPatrolRun, ({ serial }) => ({
    payload: { steps: serial },
    findEffects: ({ patrolRuns }) =>
      patrolRuns
        .filter(({ steps }) => steps % LATE_STEP_COUNT === serial)
        .map(run => ({ actorId: run.guardId, at: run.finishedAt })),
  })),
  reportSteps: defineChange({ security: 2 }, reportPatrolSteps, {
    isTarget: ({ guardId, steps }, member) => guardId === member.id && steps,
    buildPayload: (_context, { steps }) => ({ steps: steps + LATE_STEP_COUNT }),
  }),
  addCheckInPhoto: {
    weights: { security: 2 },
    plan({ pickRecord, member, takePhotos }) {
      const run = pickRecord(
        'patrolRuns',
        ({ guardId, checkIns }) => guardId === member.id && checkIns.length > 0,
      );
      if (!run || run.checkIns[0].photoKey) {
        return null;
      }
      const photoKeys = takePhotos(1);
      const [{ checkpointId }] = run.checkIns;
      return {
        command: addCheckInPhoto,
        recordId: run.id,
        payload: { checkpointId, photoKey: photoKeys[0] },
        findEffects: ({ patrolRuns }) =>
          patrolRuns
            .flatMap(({ checkIns }) => checkIns)
            .filter(({ photoKey }) => photoKey === photoKeys[0])
            .map(() => ({ photoKeys })),
      };
    },
  },
};
