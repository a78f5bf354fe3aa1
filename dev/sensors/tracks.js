import { addMilliseconds } from '@estatecrew/domain/core/time.js';
import {
  createPlane,
  getLength,
  interpolatePoint,
} from '@estatecrew/domain/patrol/plane.js';

export const WALKING_SPEED = 1.4;
export const DRIVING_SPEED = 30 / 3.6;

/** Lists the coordinates of a path through `waypoints` at `speed` m/s, one for each second. */
export function followPath(waypoints, speed) {
  const plane = createPlane(waypoints[0]);
  const points = waypoints.map(plane.toPoint);
  const legs = points.slice(1).flatMap((end, index) => {
    const length = Math.ceil(getLength(points[index], end) / speed);
    return Array.from({ length }, (_value, step) =>
      interpolatePoint(points[index], end, (step + 1) / length),
    );
  });
  return [points[0], ...legs].map(plane.toCoordinates);
}

/** The Park-Miller generator: pseudorandom numbers between 0 and 1, determined by `seed`. */
function createRandom(seed) {
  const modulus = 2 ** 31 - 1;
  let state = ((seed + 1) * 2_654_435_761) % modulus;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}

/**
 * The track points that a receiver reports along `positions` (one for each second).
 * Its error drifts with a standard deviation of `errorM` on each axis and a
 * correlation time of `driftSeconds`, and the fraction `jumpRate` of fixes has an error of 30 to 150 m.
 */
export function recordTrack(
  positions,
  {
    startedAt,
    seed = 1,
    intervalSeconds = 1,
    errorM = 0,
    driftSeconds = 60,
    jumpRate = 0,
  },
) {
  const getRandom = createRandom(seed);
  const getAngle = () => 2 * Math.PI * getRandom();
  const getError = () =>
    errorM * Math.sqrt(-2 * Math.log(getRandom())) * Math.cos(getAngle());
  const correlation = Math.exp(-intervalSeconds / driftSeconds);
  let errors = [getError(), getError()];
  return positions
    .filter((_position, seconds) => seconds % intervalSeconds === 0)
    .map((position, index) => {
      errors = errors.map(
        error =>
          correlation * error + Math.sqrt(1 - correlation ** 2) * getError(),
      );
      const jumpM = getRandom() < jumpRate ? 30 + 120 * getRandom() : 0;
      const angle = getAngle();
      const { lat, lng } = createPlane(position).toCoordinates({
        x: errors[0] + jumpM * Math.cos(angle),
        y: errors[1] + jumpM * Math.sin(angle),
      });
      return {
        at: addMilliseconds(startedAt, index * intervalSeconds * 1000),
        lat: Number(lat.toFixed(7)),
        lng: Number(lng.toFixed(7)),
        accuracyM: Math.max(5, 2 * errorM),
      };
    });
}
