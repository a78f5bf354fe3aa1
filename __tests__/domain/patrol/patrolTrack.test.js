import { describe, test } from 'node:test';
import { addMilliseconds, HOUR_MS } from '@estatecrew/domain/core/time.js';
import { hasTooFewSteps } from '@estatecrew/domain/patrol/rules.js';
import { measureTrack } from '@estatecrew/domain/patrol/track.js';
import { expect } from 'expect';
import fc from 'fast-check';
import {
  DRIVING_SPEED,
  followPath,
  recordTrack,
  WALKING_SPEED,
} from '../../../dev/sensors/tracks.js';
import { BLOCK, getLocation } from '../../support/modules/patrols.js';

const startedAt = '2027-01-07T22:00:00.000Z';
const SEEDS = [1, 2, 3, 4, 5, 6, 7, 8, 9];
const WALK = followPath(BLOCK, WALKING_SPEED);
const STOP = Array(15 * 60).fill(BLOCK[0]);
// One meter a second, so that a point's index is its distance.
const STRAIGHT_TRACK = recordTrack(
  Array.from({ length: 501 }, (_value, meters) => getLocation(meters)),
  { startedAt },
);

const getInstant = seconds => addMilliseconds(startedAt, seconds * 1000);
const measureDistance = points =>
  measureTrack(points, {
    from: startedAt,
    to: addMilliseconds(startedAt, HOUR_MS),
  }).distanceM;

function expectWithinTenPercent(distanceM) {
  expect(distanceM).toBeGreaterThanOrEqual(900);
  expect(distanceM).toBeLessThanOrEqual(1100);
}

for (const intervalSeconds of [1, 10]) {
  describe(`noisy tracks with a fix every ${intervalSeconds} s`, () => {
    const measureSeeds = positions =>
      SEEDS.map(seed =>
        measureDistance(
          recordTrack(positions, {
            startedAt,
            seed,
            intervalSeconds,
            errorM: 3 + (seed % 3),
            jumpRate: 0.02,
          }),
        ),
      );

    test('a 1,000 m walk measures within 10%', () =>
      measureSeeds(WALK).forEach(expectWithinTenPercent));

    test('15 minutes of standing adds under 30 m', () => {
      const walked = measureSeeds(WALK);
      const added = measureSeeds([...WALK, ...STOP]).map(
        (distanceM, index) => distanceM - walked[index],
      );
      expect(Math.max(...added, ...measureSeeds(STOP))).toBeLessThan(30);
    });

    test('a round driven at 30 km/h keeps its distance and is flagged', () => {
      for (const distanceM of measureSeeds(followPath(BLOCK, DRIVING_SPEED))) {
        expectWithinTenPercent(distanceM);
        expect(hasTooFewSteps({ distanceM, steps: 40 })).toBe(true);
      }
    });
  });
}

test('repeats and order do not change the distance', () => {
  const points = recordTrack(WALK, {
    startedAt,
    intervalSeconds: 5,
    errorM: 4,
    jumpRate: 0.02,
  });
  fc.assert(
    fc.property(
      fc.shuffledSubarray(points, { minLength: points.length }),
      fc.shuffledSubarray(points),
      (shuffled, repeats) =>
        measureDistance([...repeats, ...shuffled]) === measureDistance(points),
    ),
    { seed: 1, numRuns: 30 },
  );
});

test('a burst of displaced fixes, and a wrong first fix, add nothing', () => {
  const points = STRAIGHT_TRACK.map((point, index) =>
    index === 0 || (index >= 200 && index < 210)
      ? { ...point, ...getLocation(index, 45) }
      : point,
  );
  expect(measureDistance(points)).toBe(499);
});

test('fixes of 50 m count, and worse ones do not', () => {
  const points = recordTrack(
    followPath([getLocation(0), getLocation(500)], 5),
    { startedAt },
  );
  const measureWith = accuracyM =>
    measureDistance(points.map(point => ({ ...point, accuracyM })));
  expect(measureWith(50)).toBe(500);
  expect(measureWith(50.1)).toBe(0);
});

test('over 60 s without a fix is a gap, which adds no distance', () => {
  const measureWithout = seconds =>
    measureTrack(STRAIGHT_TRACK.toSpliced(101, seconds - 1), {
      from: startedAt,
      to: getInstant(500),
    });
  expect(measureWithout(60)).toMatchObject({ distanceM: 500, gaps: [] });
  expect(measureWithout(61)).toMatchObject({
    distanceM: 439,
    gaps: [{ from: getInstant(100), to: getInstant(161) }],
  });
});

test('a run without points is one gap', () => {
  const period = { from: startedAt, to: getInstant(600) };
  expect(measureTrack([], period)).toMatchObject({
    distanceM: 0,
    segments: [],
    gaps: [period],
  });
});
