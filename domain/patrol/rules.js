import { getDistance } from 'geolib';
import { hasAnyRole, isManager } from '../core/roles.js';
import {
  DAY_MS,
  getElapsedMs,
  HOUR_MS,
  MINUTE_MS,
  toLocalDate,
} from '../core/time.js';

export const RUN_STATUSES = ['scheduled', 'active', 'done', 'missed'];
export const START_WINDOW_MS = 30 * MINUTE_MS;
export const REMINDER_LEAD_MS = 10 * MINUTE_MS;
export const MAX_RUN_MS = 12 * HOUR_MS;
const MAX_ACCURACY_M = 50;
export const DEFAULT_RADIUS_M = 30;
export const MAX_BATCH_POINT_COUNT = 500;
const STEP_LENGTH_CM = 70;
const MIN_STEP_PERCENT = 30;
const MIN_FLAGGED_DISTANCE_M = 100;
const REVIEW_PERIOD_MS = 3 * DAY_MS;

export const getDistanceM = (from, to) => getDistance(from, to, 0.01);

export const isAccurate = ({ accuracyM }) => accuracyM <= MAX_ACCURACY_M;

export const isInRange = (checkpoint, fix) =>
  isAccurate(fix) &&
  getDistanceM(checkpoint, fix) <= checkpoint.radiusM + fix.accuracyM;

export const findCheckIn = ({ checkIns }, checkpointId) =>
  checkIns.find(checkIn => checkIn.checkpointId === checkpointId);

export const listUncheckedCheckpoints = run =>
  run.checkpoints.filter(({ id }) => !findCheckIn(run, id));

/** The unchecked checkpoint that a guard at `fix` means: the nearest, or without a usable fix the next of the route. */
export function suggestCheckpoint(run, fix) {
  const unchecked = listUncheckedCheckpoints(run);
  if (!fix || !isAccurate(fix)) {
    const latestId = run.checkIns[run.checkIns.length - 1]?.checkpointId;
    const followingCheckpoints = run.checkpoints.slice(
      run.checkpoints.findIndex(({ id }) => id === latestId) + 1,
    );
    return (
      unchecked.find(checkpoint => followingCheckpoints.includes(checkpoint)) ??
      unchecked[0]
    );
  }
  unchecked.sort(
    (first, second) => getDistanceM(first, fix) - getDistanceM(second, fix),
  );
  return (
    unchecked.find(checkpoint => isInRange(checkpoint, fix)) ?? unchecked[0]
  );
}

export function getCoveragePct(run) {
  const total = run.checkpoints.length;
  return ((total - listUncheckedCheckpoints(run).length) * 100) / total;
}

export const getExpectedSteps = distanceM =>
  Math.round((distanceM * 100) / STEP_LENGTH_CM);

/** Whether `steps` is under 30% of the expected count. Null `steps` are unknown. */
export const hasTooFewSteps = ({ distanceM, steps }) =>
  steps !== null &&
  distanceM >= MIN_FLAGGED_DISTANCE_M &&
  steps * STEP_LENGTH_CM < distanceM * MIN_STEP_PERCENT;

export const canPatrol = member =>
  member.status === 'active' && hasAnyRole(member, ['security']);

/** Whether `member` may start runs of a route, given the route or one of its runs. */
export const canStartRun = ({ guardIds }, member) =>
  isManager(member) || guardIds.includes(member.id);

/** Where `at` lies in the run's start window: 'early', 'open' or 'late'. */
export function getStartState({ scheduledAt }, at) {
  const delayMs = getElapsedMs(scheduledAt, at);
  if (Math.abs(delayMs) <= START_WINDOW_MS) {
    return 'open';
  }
  return delayMs < 0 ? 'early' : 'late';
}

/** The status at `now`, which a phone without the server has not been told. */
export const getRunStatus = (run, now) =>
  run.status === 'scheduled' && getStartState(run, now) === 'late'
    ? 'missed'
    : run.status;

export const isRunOpen = (run, now) =>
  ['scheduled', 'active'].includes(getRunStatus(run, now));

/** Today's runs include those of another date that are under way or can be started. */
export function isTodaysRun(run, now, timeZone) {
  const isToday = at =>
    Math.abs(getElapsedMs(at, now)) < 2 * DAY_MS &&
    toLocalDate(at, timeZone) === toLocalDate(now, timeZone);
  return (
    run.status === 'active' ||
    getStartState(run, now) === 'open' ||
    isToday(run.scheduledAt) ||
    isToday(run.finishedAt)
  );
}

export const isRunIncomplete = ({ status, coveragePct }) =>
  status === 'done' && coveragePct < 100;

export const hasMockedPositions = ({ hasMockedPoints, checkIns }) =>
  hasMockedPoints || checkIns.some(({ isMocked }) => isMocked);

export const canReviewRun = run =>
  run.flagged ||
  (!run.review && (run.status === 'missed' || isRunIncomplete(run)));

/** Whether the run belongs on the Supervision board. A flag stays until it is dismissed. */
export const needsSupervision = (run, now) =>
  canReviewRun(run) &&
  (run.flagged || getElapsedMs(run.scheduledAt, now) < REVIEW_PERIOD_MS);
