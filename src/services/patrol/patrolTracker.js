import {
  addMilliseconds,
  getElapsedMs,
  MINUTE_MS,
  WORKING_SET_MS,
} from '@estatecrew/domain/core/time.js';
import { hasTooFewSteps, MAX_RUN_MS } from '@estatecrew/domain/patrol/rules.js';
import {
  finishPatrolRun,
  reportPatrolSteps,
  startPatrolRun,
} from '@estatecrew/domain/patrol/runCommands.js';
import { isFinishedByGuard } from '@estatecrew/domain/patrol/runs.js';
import { measureTrack } from '@estatecrew/domain/patrol/track.js';
import { createLocalId } from '../../utils/localIds.js';
import { createPositionWatch } from './positionWatch.js';
import { createRecording, loadRecordings } from './trackRecording.js';

const MIN_POINT_INTERVAL_MS = 900;
const BATCH_INTERVAL_MS = MINUTE_MS;
const REFRESH_INTERVAL_MS = 5000;
const STEP_READ_INTERVAL_MS = MINUTE_MS;
const MIN_INTERRUPTION_MS = MINUTE_MS;
const MAX_STEP_DELAY_MS = 30 * MINUTE_MS;
const UNKNOWN_STEPS = { steps: null, isComplete: false };

/**
 * Records the run that the user started on this device. `getRun(runId)` returns
 * the user's run, and `isStartQueued(runId)` whether its start awaits the server.
 * It reports `trackedRunId`, `fix`, `steps`, `locationError` and `storageError` to `onChange`,
 * and an `interruption` (`{ from, to }`) when it resumes a run after the app was closed.
 *
 * A recording's details are its `createdAt`, and in device milliseconds `stepsFrom`
 * (absent if another device started the run) and `stepsTo` (while the count is due).
 */
export function createPatrolTracker({
  platform,
  workspace,
  getRun,
  isStartQueued,
  onChange,
}) {
  const {
    coordinator,
    stepCounter,
    getDeviceTime = Date.now,
    isAppVisible = () => true,
  } = platform;
  const stepIntervalStarts = new WeakMap();
  let recordings = null;
  let tracked = null;
  let refreshTimer = null;
  let refreshedAt = 0;
  let isClosed = false;

  const publishState = state => !isClosed && onChange(state);
  const reportFailure = storageError => publishState({ storageError });
  const findRecording = run => recordings?.get(run.originalRunId ?? run.id);
  const positionWatch = createPositionWatch(platform, state => {
    if (state.fix && tracked) {
      recordFix(state.fix);
    }
    publishState(state);
  });

  function recordFix({ lat, lng, accuracyM, timestamp, isMocked }) {
    const at = addMilliseconds(
      workspace.getNow(),
      Math.min(0, timestamp - getDeviceTime()),
    );
    const previous = tracked.points[tracked.points.length - 1];
    if (
      !previous ||
      Math.abs(getElapsedMs(previous.at, at)) >= MIN_POINT_INTERVAL_MS
    ) {
      tracked
        .addPoint({ at, lat, lng, accuracyM, ...(isMocked && { isMocked }) })
        .catch(reportFailure);
    }
    // Android stops timers in the background, where fixes still arrive.
    if (getDeviceTime() - refreshedAt > BATCH_INTERVAL_MS) {
      refreshTracking();
    }
  }

  const readSteps = async (from, to) =>
    from
      ? stepCounter.readSteps({ from, to }).catch(() => UNKNOWN_STEPS)
      : { steps: null, isComplete: true };

  /**
   * Calls `readSteps` for `recording` at most once in each STEP_READ_INTERVAL_MS, and otherwise
   * resolves to null. Health Connect has a call quota, and rejects reads in the background.
   */
  async function pollSteps(recording) {
    const { stepsFrom, stepsTo } = recording.details;
    const now = getDeviceTime();
    const intervalStart =
      now - ((now - (stepsTo ?? stepsFrom ?? 0)) % STEP_READ_INTERVAL_MS);
    if (
      !isAppVisible() ||
      stepIntervalStarts.get(recording) === intervalStart
    ) {
      return null;
    }
    stepIntervalStarts.set(recording, intervalStart);
    return readSteps(stepsFrom, recording === tracked ? now : stepsTo);
  }

  /** A colleague's earlier start hides the run until the server has acknowledged this user's. */
  function isRunActive({ runId }) {
    const run = getRun(runId);
    return run
      ? run.status === 'active' &&
          getElapsedMs(run.startedAt, workspace.getNow()) < MAX_RUN_MS
      : isStartQueued(runId);
  }

  function getInterruption({ points, details }) {
    const from = points.at(-1)?.at ?? details.createdAt;
    const to = workspace.getNow();
    return getElapsedMs(from, to) > MIN_INTERRUPTION_MS ? { from, to } : null;
  }

  function updateTracking() {
    const current = [...recordings.values()].find(isRunActive) ?? null;
    if (current !== tracked && !isClosed) {
      tracked = current;
      publishState({
        trackedRunId: tracked?.runId ?? null,
        steps: null,
        interruption: tracked && getInterruption(tracked),
      });
      positionWatch[tracked ? 'start' : 'stop']();
    }
    publishState({ isLoaded: true });
  }

  async function sendLateSteps(recording, run) {
    const reading = await pollSteps(recording);
    if (!reading) {
      return;
    }
    const { steps, isComplete } = reading;
    const delayMs = getDeviceTime() - recording.details.stepsTo;
    // Steps are unreadable while the phone is locked, so a null count has a longer retry period.
    const maxDelayMs = steps === null ? MAX_RUN_MS : MAX_STEP_DELAY_MS;
    if (!isClosed && (isComplete || delayMs >= maxDelayMs)) {
      if (steps !== null && steps !== run.steps) {
        await workspace.dispatch(reportPatrolSteps, {
          recordId: run.id,
          payload: { steps },
        });
      }
      await recording.saveDetails({ stepsTo: null });
    }
  }

  async function refreshRecording(recording) {
    const run = getRun(recording.runId);
    const { createdAt, stepsTo } = recording.details;
    const now = workspace.getNow();
    if (
      run &&
      (recording !== tracked ||
        getElapsedMs(recording.getOldestUnqueuedAt(), now) >= BATCH_INTERVAL_MS)
    ) {
      await recording.queuePoints(run);
    }
    if (recording === tracked) {
      // A skipped or failed read keeps the last count on screen.
      const { steps } = (await pollSteps(recording)) ?? UNKNOWN_STEPS;
      publishState({
        ...(steps !== null && { steps }),
        fix: positionWatch.getFreshFix(),
      });
    } else if (run && stepsTo && isFinishedByGuard(run)) {
      await sendLateSteps(recording, run);
    } else if (
      run
        ? run.status === 'done' && !run.isUnsynced
        : getElapsedMs(createdAt, now) > WORKING_SET_MS
    ) {
      await recording.remove();
      recordings.delete(recording.runId);
    }
  }

  /** Runs `work` after all earlier work, once the runs and the stored recordings are loaded. */
  const runExclusive = work =>
    coordinator.runExclusive(`${workspace.storage.prefix}tracker`, async () => {
      await workspace.loadEntities(['patrolRuns']);
      recordings ??= new Map(
        (await loadRecordings(workspace)).map(recording => [
          recording.runId,
          recording,
        ]),
      );
      return isClosed ? null : work();
    });

  /** Starts or stops tracking to match the runs, and queues the points and steps that are due. */
  async function refreshTracking() {
    refreshedAt = getDeviceTime();
    await runExclusive(async () => {
      updateTracking();
      for (const recording of [...recordings.values()]) {
        await refreshRecording(recording);
      }
    }).then(() => publishState({ storageError: null }), reportFailure);
    clearTimeout(refreshTimer);
    if (!isClosed && recordings?.size !== 0) {
      refreshTimer = setTimeout(
        refreshTracking,
        tracked ? REFRESH_INTERVAL_MS : MINUTE_MS,
      );
    }
  }

  async function addRecording(runId, details) {
    const recording =
      recordings.get(runId) ?? createRecording(workspace, runId);
    await recording.saveDetails({ createdAt: workspace.getNow(), ...details });
    recordings.set(runId, recording);
  }

  /** Measures what this device has recorded of `run`, or returns null if it has nothing. */
  function measureRun(run, now = workspace.getNow()) {
    const recording = findRecording(run);
    return recording && run.startedAt
      ? measureTrack(recording.points, {
          from: run.startedAt,
          to: run.finishedAt ?? now,
        })
      : null;
  }

  return {
    refresh: refreshTracking,
    measureRun,
    getFreshFix: positionWatch.getFreshFix,
    waitForFreshFix: positionWatch.waitForFreshFix,

    /** Queues `earlierRequests` and the start in one write. */
    startRun: ({ id, routeVersion }, earlierRequests = []) =>
      runExclusive(async () => {
        await addRecording(id, { stepsFrom: getDeviceTime(), stepsTo: null });
        await workspace.dispatchAll([
          ...earlierRequests,
          { command: startPatrolRun, recordId: id, payload: { routeVersion } },
        ]);
        updateTracking();
      }),

    /** Tracks a run that the user started on another device. Its steps stay unknown. */
    adoptRun: run =>
      runExclusive(() => addRecording(run.originalRunId ?? run.id)).then(
        refreshTracking,
      ),

    finishRun: run =>
      runExclusive(async () => {
        const recording = findRecording(run);
        const stepsTo = getDeviceTime();
        const { steps, isComplete } = await readSteps(
          recording?.details.stepsFrom,
          stepsTo,
        );
        await recording?.saveDetails({ stepsTo: isComplete ? null : stepsTo });
        const isPremature =
          !isComplete && hasTooFewSteps({ ...measureRun(run), steps });
        const finishRequests = [
          {
            command: finishPatrolRun,
            recordId: run.id,
            actionId: createLocalId(),
            payload: { steps: isPremature ? null : steps },
          },
        ];
        await (recording
          ? recording.queuePoints(run, finishRequests)
          : workspace.dispatchAll(finishRequests));
        updateTracking();
      }),

    close() {
      isClosed = true;
      tracked = null;
      clearTimeout(refreshTimer);
      positionWatch.stop();
    },
  };
}
