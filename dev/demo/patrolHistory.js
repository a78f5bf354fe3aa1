import { deriveId } from '@estatecrew/domain/core/ids.js';
import {
  addDays,
  addMilliseconds,
  fromLocalTime,
  MINUTE_MS,
  toLocalDate,
} from '@estatecrew/domain/core/time.js';
import {
  canReviewRun,
  getCoveragePct,
  getExpectedSteps,
} from '@estatecrew/domain/patrol/rules.js';
import { copyRoute, insertRun } from '@estatecrew/domain/patrol/schedule.js';

// Covers the whole of the previous month on any date.
const HISTORY_DAY_COUNT = 62;

/** The fields of a run that has ended and whose track has expired. `seed` varies them. */
function buildOutcome({ id, scheduledAt, guardIds, checkpoints }, seed) {
  if (seed % 29 === 11 || guardIds.length === 0) {
    return { status: 'missed' };
  }
  const getInstant = minutes =>
    addMilliseconds(scheduledAt, ((seed % 7) + minutes) * MINUTE_MS);
  const checkIns = checkpoints
    .filter((_checkpoint, index) => seed % 17 > 0 || index !== 2 + (seed % 2))
    .map(({ id: checkpointId, lat, lng, isIndoor }, index) => ({
      id: deriveId(id, checkpointId),
      runId: id,
      checkpointId,
      at: getInstant(3 * index),
      receivedAt: getInstant(3 * index),
      lat,
      lng,
      accuracyM: 5,
      isMocked: false,
      isByLabel: isIndoor,
      isPositionVerified: true,
      photoKey: null,
      issueOrderId: null,
    }));
  const finishedAt = getInstant(3 * checkIns.length);
  const distanceM = 180 * checkIns.length + (seed % 9) * 7;
  return {
    status: 'done',
    guardId: guardIds[seed % guardIds.length],
    startedAt: getInstant(0),
    startReceivedAt: getInstant(0),
    finishedAt,
    finishReceivedAt: finishedAt,
    checkIns,
    coveragePct: getCoveragePct({ checkpoints, checkIns }),
    distanceM,
    steps: getExpectedSteps(distanceM) + (seed % 5) * 23,
    isTrackExpired: true,
  };
}

/** Gives an outcome to each run of `routes` before `endAt` that is absent or still scheduled, in one write. */
export const fillPatrolHistory = (
  { services, project, users },
  routes,
  endAt,
) =>
  services.transactions.runOperation(
    { projectId: project.id },
    function* insertOutcomes(context) {
      const { records } = context;
      const endDate = toLocalDate(endAt, project.timeZone);
      const runs = Array.from({ length: HISTORY_DAY_COUNT }, (_value, index) =>
        addDays(endDate, -index),
      )
        .flatMap(date =>
          routes.flatMap(route =>
            route.times.map(time => {
              const scheduledAt = fromLocalTime(date, time, project.timeZone);
              const id = deriveId('patrolRun', route.id, scheduledAt);
              return { ...copyRoute(route), id, scheduledAt };
            }),
          ),
        )
        .filter(({ scheduledAt }) => scheduledAt < endAt);
      const storedRuns = yield* records.find('patrolRuns', {
        filter: { id: { in: runs.map(({ id }) => id) } },
      });
      for (const [index, run] of runs.entries()) {
        const stored = storedRuns.find(({ id }) => id === run.id);
        const outcome = buildOutcome(stored ?? run, index);
        if (canReviewRun(outcome)) {
          outcome.review = {
            actorId: users.manager.id,
            at: run.scheduledAt,
            note: null,
            dismissesFlag: false,
          };
        }
        if (!stored) {
          insertRun(context, { ...run, ...outcome });
        } else if (stored.status === 'scheduled') {
          records.update('patrolRuns', stored, outcome);
        }
      }
    },
  );
