import { test } from 'node:test';
import { createPlane } from '@estatecrew/domain/patrol/plane.js';
import { mergeRouteEdit } from '@estatecrew/domain/patrol/routeMerge.js';
import {
  getExpectedSteps,
  getStartState,
  hasTooFewSteps,
  isInRange,
} from '@estatecrew/domain/patrol/rules.js';
import { getPlanPlacement } from '@estatecrew/domain/patrol/sitePlans.js';
import { expect } from 'expect';
import { CHECKPOINTS, getLocation } from '../../support/modules/patrols.js';

test('the range is the radius plus an accuracy of at most 50 m', () => {
  const isAllowed = (distanceM, accuracyM) =>
    isInRange(CHECKPOINTS[0], { ...getLocation(distanceM), accuracyM });
  expect(isAllowed(40, 10)).toBe(true);
  expect(isAllowed(40.1, 10)).toBe(false);
  expect(isAllowed(80, 50)).toBe(true);
  expect(isAllowed(0, 50.1)).toBe(false);
});

test('a run is flagged under 30% of the expected steps, from 100 m', () => {
  const isFlagged = (distanceM, steps) => hasTooFewSteps({ distanceM, steps });
  expect(getExpectedSteps(1000)).toBe(1429);
  expect(isFlagged(700, 299)).toBe(true);
  expect(isFlagged(700, 300)).toBe(false);
  expect(isFlagged(100, 0)).toBe(true);
  expect(isFlagged(99, 0)).toBe(false);
  expect(isFlagged(1000, null)).toBe(false);
});

test('a run starts within 30 minutes of its time', () => {
  const getState = time =>
    getStartState(
      { scheduledAt: '2027-01-07T22:00:00.000Z' },
      `2027-01-07T${time}Z`,
    );
  expect(
    ['21:29:59.999', '21:30:00', '22:30:00', '22:30:00.001'].map(getState),
  ).toEqual(['early', 'open', 'open', 'late']);
});

test("a route edit is merged with a colleague's reordering, additions and removals", () => {
  const mergeOrder = (base, edited, current) =>
    mergeRouteEdit(
      { guardIds: [...current] },
      { guardIds: [...edited], base: { guardIds: [...base] } },
    ).guardIds.join('');
  expect(mergeOrder('abc', 'xacy', 'abc')).toBe('xacy');
  expect(mergeOrder('abc', 'cba', 'abxc')).toBe('cbxa');
  expect(mergeOrder('abc', 'axbc', 'cab')).toBe('caxb');
  expect(mergeOrder('abc', 'abx', 'bcx')).toBe('bx');
});

test('two anchors scale and turn the site plan', () => {
  const anchors = [
    { x: 0, y: 0, ...getLocation(0, 0) },
    { x: 1, y: 0, ...getLocation(0, 400) },
  ];
  expect(
    getPlanPlacement({ aspectRatio: 2, anchors }, createPlane(anchors[0])),
  ).toEqual({
    center: { x: expect.closeTo(-100), y: expect.closeTo(200) },
    widthM: expect.closeTo(400),
    heightM: expect.closeTo(200),
    angle: expect.closeTo(Math.PI / 2),
  });
});
