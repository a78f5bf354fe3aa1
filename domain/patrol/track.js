import { getPathLength } from 'geolib';
import { toInstant } from '../core/time.js';
import { createPlane, getLength, interpolatePoint } from './plane.js';
import { getDistanceM, isAccurate } from './rules.js';

// A sample is a fix on the plane: `{ x, y, seconds, accuracyM }`.
const MAX_FIX_INTERVAL_S = 60;
const MAX_SPEED_M_PER_S = 55;
const SPEED_WINDOW_STEP_COUNT = 7;
const SPEED_TOLERANCE = 1.15;
const MIN_JUMP_M = 12;
const MAX_OUTLIER_DURATION_S = 30;
const MIN_DRIFT_RADIUS_M = 15;
const MIN_STOP_S = 45;
const STOP_RADIUS_FACTOR = 1.7;

const getInterval = (from, to) => to.seconds - from.seconds;
const getSpeed = (from, to) => getLength(from, to) / getInterval(from, to);
const getDriftRadius = ({ accuracyM }) =>
  Math.max(MIN_DRIFT_RADIUS_M, accuracyM);

function splitSamples(samples, isBoundary) {
  const groups = [];
  samples.forEach((sample, index) => {
    if (index === 0 || isBoundary(samples[index - 1], sample)) {
      groups.push([]);
    }
    groups[groups.length - 1].push(sample);
  });
  return groups;
}

function getMedianSpeed(samples, index) {
  const windowSamples = samples.slice(
    Math.max(0, index - SPEED_WINDOW_STEP_COUNT),
    index + SPEED_WINDOW_STEP_COUNT + 1,
  );
  const speeds = windowSamples
    .slice(1)
    .map((sample, offset) => getSpeed(windowSamples[offset], sample))
    .sort((first, second) => first - second);
  return speeds[Math.floor((speeds.length - 1) / 2)];
}

/**
 * Counts the samples from `index` that leave the track after `previous` and return
 * to it faster than their neighbors move. A vehicle's neighbors are as fast as it is.
 */
function countOutliers(samples, index, previous) {
  const sample = samples[index];
  const next = samples[index + 1];
  const isTooFar = (lengthM, seconds) =>
    lengthM > MIN_JUMP_M &&
    lengthM >
      MIN_JUMP_M + getMedianSpeed(samples, index) * seconds * SPEED_TOLERANCE;
  const isJump = (from, to) =>
    isTooFar(getLength(from, to), getInterval(from, to));
  if (!previous || !next) {
    return Number(isJump(previous ?? sample, next ?? sample));
  }

  const maxSeconds = isJump(previous, sample) ? MAX_OUTLIER_DURATION_S : 0;
  for (
    let end = index + 1;
    end < samples.length && getInterval(sample, samples[end - 1]) <= maxSeconds;
    end++
  ) {
    const [last, following] = [samples[end - 1], samples[end]];
    const lengthM = getLength(previous, sample) + getLength(last, following);
    const excessLengthM =
      lengthM + getLength(sample, last) - getLength(previous, following);
    if (
      excessLengthM > MIN_JUMP_M &&
      (last === sample
        ? isTooFar(lengthM, getInterval(previous, following))
        : isJump(last, following))
    ) {
      return end - index;
    }
  }
  return 0;
}

function removeOutliers(samples) {
  const keptSamples = [];
  for (let index = 0; index < samples.length;) {
    const outlierCount = countOutliers(
      samples,
      index,
      keptSamples[keptSamples.length - 1],
    );
    if (outlierCount === 0) {
      keptSamples.push(samples[index]);
    }
    index += outlierCount || 1;
  }
  return keptSamples;
}

/** Replaces each segment that stays near its own centroid for MIN_STOP_S with that centroid. */
function collapseStops(samples) {
  const clusters = [];
  for (const sample of samples) {
    const cluster = clusters[clusters.length - 1];
    const radiusM =
      getDriftRadius(sample) * (cluster?.isStop ? STOP_RADIUS_FACTOR : 1);
    if (cluster && getLength(cluster, sample) <= radiusM) {
      const count = cluster.samples.push(sample);
      Object.assign(cluster, interpolatePoint(cluster, sample, 1 / count));
      cluster.isStop = getInterval(cluster, sample) >= MIN_STOP_S;
    } else {
      clusters.push({ ...sample, samples: [sample], isStop: false });
    }
  }
  return clusters.flatMap(cluster =>
    cluster.isStop ? cluster : cluster.samples,
  );
}

/** Keeps samples a drift radius apart, so that jitter does not add up. */
function downsampleTrack(samples) {
  const keptSamples = [samples[0]];
  samples.forEach((sample, index) => {
    const anchor = keptSamples[keptSamples.length - 1];
    const endsMovement =
      index === samples.length - 1 && keptSamples.length > 1 && !anchor.isStop;
    if (endsMovement || getLength(anchor, sample) >= getDriftRadius(sample)) {
      keptSamples.push(sample);
    }
  });
  return keptSamples;
}

function listGaps(samples, from, to) {
  const times = [
    Date.parse(from) / 1000,
    ...samples.map(({ seconds }) => seconds),
    Date.parse(to) / 1000,
  ];
  const formatInstant = seconds => toInstant(Math.round(seconds * 1000));
  return times.flatMap((seconds, index) =>
    seconds - times[index - 1] > MAX_FIX_INTERVAL_S
      ? { from: formatInstant(times[index - 1]), to: formatInstant(seconds) }
      : [],
  );
}

/**
 * Measures the track `points` between the instants `from` and `to`. Their order
 * and repeats do not matter. Returns `distanceM`, the `segments` that it covers
 * (lists of `{ lat, lng }`), the `gaps` without a usable fix, and `hasMockedPoints`.
 */
export function measureTrack(points, { from, to }) {
  const runPoints = points.filter(({ at }) => at >= from && at <= to);
  const fixes = runPoints
    .filter(isAccurate)
    .map(({ at, lat, lng, accuracyM }) => ({
      seconds: Date.parse(at) / 1000,
      lat,
      lng,
      accuracyM,
    }))
    .sort(
      (first, second) =>
        first.seconds - second.seconds ||
        first.accuracyM - second.accuracyM ||
        first.lat - second.lat ||
        first.lng - second.lng,
    )
    .filter((fix, index, sorted) => fix.seconds !== sorted[index - 1]?.seconds);
  const plane = fixes.length > 0 ? createPlane(fixes[0]) : null;
  const samples = fixes.map(fix => Object.assign(fix, plane.toPoint(fix)));
  const segments = splitSamples(
    samples,
    (previous, sample) => getInterval(previous, sample) > MAX_FIX_INTERVAL_S,
  )
    .flatMap(segment =>
      splitSamples(
        removeOutliers(segment),
        (previous, sample) => getSpeed(previous, sample) > MAX_SPEED_M_PER_S,
      ),
    )
    .map(segment => downsampleTrack(collapseStops(segment)))
    .map(segment => segment.map(plane.toCoordinates));
  return {
    distanceM: Math.round(
      segments.reduce(
        (sum, segment) => sum + getPathLength(segment, getDistanceM),
        0,
      ),
    ),
    segments,
    gaps: listGaps(samples, from, to),
    hasMockedPoints: runPoints.some(({ isMocked }) => isMocked),
  };
}
