import { getLatest } from '../core/time.js';
import { hasTooFewSteps } from './rules.js';
import { measureTrack } from './track.js';

// A phone sends one batch a minute.
const MAX_IMMEDIATE_BATCH_COUNT = 20;

export const shouldFlag = run =>
  run.status === 'done' && !run.review?.dismissesFlag && hasTooFewSteps(run);

/** Only the server has the track. */
const isMeasurable = ({ receivedAt }, run) =>
  Boolean(receivedAt) && run.status === 'done' && !run.isTrackExpired;

const findBatches = ({ records }, run, limit) =>
  records.find('trackBatches', { filter: { runId: run.id }, limit });

/** The fields of `run` that follow from its track. A run that the server closed ends at its last point or check-in. */
function measureBatches(run, batches) {
  const points = batches.flatMap(batch => batch.points);
  const finishedAt = run.isClosedByServer
    ? [...points, ...run.checkIns].reduce(
        (latest, { at }) => getLatest(latest, at),
        run.startedAt,
      )
    : run.finishedAt;
  const { distanceM, gaps, hasMockedPoints } = measureTrack(points, {
    from: run.startedAt,
    to: finishedAt,
  });
  return {
    finishedAt,
    distanceM,
    gaps,
    hasMockedPoints,
    flagged: shouldFlag({ ...run, distanceM }),
    isMeasurementDue: false,
  };
}

/** Stores the measurements of `run`, if it is done. */
export function* remeasureRun(context, run) {
  return isMeasurable(context, run)
    ? context.records.update(
        'patrolRuns',
        run,
        measureBatches(run, yield* findBatches(context, run)),
      )
    : run;
}

/** As `remeasureRun`, after late evidence. A long track is left to a job, so that a backlog of batches is measured once. */
export function* requestMeasurement(context, run) {
  if (!isMeasurable(context, run) || run.isMeasurementDue) {
    return run;
  }
  const batches = yield* findBatches(
    context,
    run,
    MAX_IMMEDIATE_BATCH_COUNT + 1,
  );
  return context.records.update(
    'patrolRuns',
    run,
    batches.length > MAX_IMMEDIATE_BATCH_COUNT
      ? { isMeasurementDue: true }
      : measureBatches(run, batches),
  );
}

/** Returns `run` with the measurements that the job has yet to store. */
export function* completeMeasurement(run, context) {
  return run.isMeasurementDue
    ? { ...run, ...measureBatches(run, yield* findBatches(context, run)) }
    : run;
}
