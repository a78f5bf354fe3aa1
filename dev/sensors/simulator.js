import { createPlane } from '@estatecrew/domain/patrol/plane.js';
import { getDistanceM } from '@estatecrew/domain/patrol/rules.js';
import { AppState } from 'react-native';
import { followPath } from './tracks.js';

const TICK_MS = 1000;
const STEP_LENGTH_M = 0.7;
const MAX_WALKING_SPEED = 3;
const MAX_REPLAY_PAUSE_S = 90;

/** Resamples GPX `points` to one entry per second, translated to start at `origin`. Seconds without a point are null. */
function buildReplay(points, origin) {
  const [source, destination] = [points[0], origin].map(createPlane);
  return points.flatMap((point, index) => {
    const seconds =
      (point.timestamp - (points[index - 1] ?? point).timestamp) / 1000;
    return [
      ...Array.from(
        { length: Math.min(seconds - 1, MAX_REPLAY_PAUSE_S) },
        () => null,
      ),
      destination.toCoordinates(source.toPoint(point)),
    ];
  });
}

/** Moves the simulated position in `store`, and reports it as a `locationProvider` and a `stepCounter`. */
export function createSimulator(store) {
  let playbackTimer = null;

  function stopPlayback() {
    clearInterval(playbackTimer);
    store.setState({ isMoving: false });
  }

  /** Plays `positions`, `pace` of them each second, and counts steps at speeds up to MAX_WALKING_SPEED. */
  function startPlayback(positions) {
    stopPlayback();
    const { stepRecords } = store.getState();
    const from = Date.now();
    let [index, fixIndex, steps] = [0, 0, 0];
    store.setState({ isMoving: true, position: positions[0], hasFix: true });
    playbackTimer = setInterval(() => {
      const previousFixIndex = fixIndex;
      const endIndex = Math.min(
        index + store.getState().pace,
        positions.length - 1,
      );
      while (index < endIndex) {
        if (positions[++index]) {
          const distanceM = getDistanceM(positions[fixIndex], positions[index]);
          if (distanceM / (index - fixIndex) <= MAX_WALKING_SPEED) {
            steps += distanceM / STEP_LENGTH_M;
          }
          fixIndex = index;
        }
      }
      store.setState({
        position: positions[fixIndex],
        hasFix: fixIndex > previousFixIndex,
        stepRecords: [...stepRecords, { from, to: Date.now(), steps }],
      });
      if (index === positions.length - 1) {
        stopPlayback();
      }
    }, TICK_MS);
  }

  function readFix() {
    const { position, accuracyM, permissions, isMoving, hasFix, isMocked } =
      store.getState();
    const isPermitted =
      permissions.location === 'granted' ||
      (permissions.location === 'while-using' &&
        AppState.currentState !== 'background');
    return isPermitted && accuracyM !== null && (hasFix || !isMoving)
      ? { ...position, accuracyM, isMocked, timestamp: Date.now() }
      : null;
  }

  return {
    stop: stopPlayback,
    travel: (waypoints, speed) => startPlayback(followPath(waypoints, speed)),
    replay: (points, origin) => startPlayback(buildReplay(points, origin)),
    /** Sets the position `distanceM` from `checkpoint`, in the direction that is furthest from the `others`. */
    jump(checkpoint, distanceM, others) {
      const getMinDistanceM = position =>
        Math.min(...others.map(other => getDistanceM(other, position)));
      const [position] = [
        [-1, 0],
        [1, 0],
        [0, -1],
        [0, 1],
      ]
        .map(([x, y]) =>
          createPlane(checkpoint).toCoordinates({
            x: x * distanceM,
            y: y * distanceM,
          }),
        )
        .sort(
          (first, second) => getMinDistanceM(second) - getMinDistanceM(first),
        );
      stopPlayback();
      store.setState({ position });
    },
    locationProvider: {
      watchPosition({ onFix }) {
        function reportFix() {
          const fix = readFix();
          if (fix) {
            onFix(fix);
          }
        }
        const timer = setInterval(reportFix, TICK_MS);
        const unsubscribe = store.subscribe(reportFix);
        return () => {
          clearInterval(timer);
          unsubscribe();
        };
      },
    },
    stepCounter: {
      async readSteps({ from, to }) {
        const { stepRecords, permissions } = store.getState();
        const getOverlapFraction = record =>
          Math.max(0, Math.min(to, record.to) - Math.max(from, record.from)) /
          (record.to - record.from);
        const steps = stepRecords.reduce(
          (sum, record) => sum + record.steps * getOverlapFraction(record),
          0,
        );
        return {
          steps: permissions.steps === 'granted' ? Math.round(steps) : null,
          isComplete: true,
        };
      },
    },
  };
}
