import { HOUR_MS, MINUTE_MS } from '@estatecrew/domain/core/time.js';
import { NativeModules } from 'react-native';
import { stepCounter } from '../../src/platform/steps/stepCounter.js';
import { setStepSamples } from './support/device.js';

const from = Date.parse('2026-03-02T22:00:00Z');
const to = from + 20 * MINUTE_MS;
const EARLIER = { from: from - HOUR_MS, to: from - 50 * MINUTE_MS, count: 400 };
const DURING = { from, to: to - MINUTE_MS, count: 1400 };
const LATER = { from: to + MINUTE_MS, to: to + 2 * MINUTE_MS, count: 30 };

test.each([
  ['unknown without a sample', [], 0, { steps: null, isComplete: false }],
  ['zero from a working source', [EARLIER], 0, { steps: 0, isComplete: false }],
  [
    'incomplete until a later sample',
    [DURING],
    1400,
    { steps: 1400, isComplete: false },
  ],
  [
    'complete with a later sample',
    [DURING, LATER],
    1400,
    { steps: 1400, isComplete: true },
  ],
])('steps are %s', async (_description, samples, total, expected) => {
  setStepSamples(samples, total);
  expect(await stepCounter.readSteps({ from, to })).toEqual(expected);
});

test('steps are unknown when the query fails', async () => {
  NativeModules.HealthConnect.readRecords.mockRejectedValue({
    code: 'PERMISSION_ERROR',
  });
  NativeModules.QuantityTypeModule.queryQuantitySamples.mockRejectedValue(
    new Error('Protected health data is inaccessible'),
  );
  expect((await stepCounter.readSteps({ from, to })).steps).toBeNull();
});
