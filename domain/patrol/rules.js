import { getDistance } from 'geolib';
import { hasAnyRole, isManager } from '../core/roles.js';
import { getElapsedMs, HOUR_MS, MINUTE_MS } from '../core/time.js';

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
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** The weekday of a calendar `date`, from 1 (Monday) to 7. */
export const getWeekday = date => new Date(date).getUTCDay() || 7;

export const getDistanceM = (from, to) => getDistance(from, to, 0.01);

export const isAccurate = ({ accuracyM }) => accuracyM <= MAX_ACCURACY_M;

export const isInRange = (checkpoint, fix) =>
  isAccurate(fix) &&
  getDistanceM(checkpoint, fix) <= checkpoint.radiusM + fix.accuracyM;

export const findCheckIn = ({ checkIns }, checkpointId) =>
  checkIns.find(checkIn => checkIn.checkpointId === checkpointId);

export const listUncheckedCheckpoints = run =>
  run.checkpoints.filter(({ id }) => !findCheckIn(run, id));

/** The unchecked checkpoint nearest to `fix`, or without an accurate fix the next in route order. */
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

/** The guards who may start a run: those of its route, and any who holds it by hand or as cover. */
export const listEntitledGuardIds = ({ guardIds, rosteredGuardIds = [] }) => [
  ...guardIds,
  ...rosteredGuardIds,
];

/** Whether `member` may start a run, or given a route, an extra run of it. */
export const canStartRun = (runOrRoute, member) =>
  isManager(member) || listEntitledGuardIds(runOrRoute).includes(member.id);

export const wasEntitledToRun = (run, member) =>
  canStartRun(run, member) || run.formerGuardIds.includes(member.id);

/** The guard who walked `run`, or else those for whom it counts as due or missed. */
export const listResponsibleGuardIds = ({ guardId, rosteredGuardIds }) =>
  guardId ? [guardId] : rosteredGuardIds;

/** Where `at` lies in the run's start window: 'early', 'open' or 'late'. */
export function getStartState({ scheduledAt }, at) {
  const delayMs = getElapsedMs(scheduledAt, at);
  if (Math.abs(delayMs) <= START_WINDOW_MS) {
    return 'open';
  }
  return delayMs < 0 ? 'early' : 'late';
}

/** Derives `status` at `now` without a sync. A voluntary run is no duty, so it cannot be missed. */
export function getRunStatus(run, now) {
  if (run.status !== 'scheduled' || getStartState(run, now) !== 'late') {
    return run.status;
  }
  return run.isVoluntary ? 'cancelled' : 'missed';
}

export const isRunOpen = (run, now) =>
  ['scheduled', 'active'].includes(getRunStatus(run, now));

export const canAssignRun = (run, now) =>
  getRunStatus(run, now) === 'scheduled' && !run.isVoluntary;

export const isRunIncomplete = ({ status, coveragePct }) =>
  status === 'done' && coveragePct < 100;

export const hasMockedPositions = ({ hasMockedPoints, checkIns }) =>
  hasMockedPoints || checkIns.some(({ isMocked }) => isMocked);

/** Whether `run` is on the Supervision board, which it leaves only by a review. */
export const canReviewRun = run =>
  run.flagged ||
  (!run.review && (run.status === 'missed' || isRunIncomplete(run)));
