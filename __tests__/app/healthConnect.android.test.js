import { HOUR_MS, MINUTE_MS, toInstant } from '@estatecrew/domain/core/time.js';
import { Linking, NativeModules } from 'react-native';
import { healthConnect } from '../../src/platform/steps/healthConnect.js';
import { setStepSamples } from './support/device.js';

const { HealthConnect } = NativeModules;
const from = Date.parse('2026-03-02T22:00:00Z');
const RUN = { from, to: from + 20 * MINUTE_MS };
const DAY_RECORD = {
  from: from - 22 * HOUR_MS,
  to: from + 2 * HOUR_MS,
  count: 8000,
  origin: 'com.sec.android.app.shealth',
};

test('a day-long record alone leaves the steps unknown', async () => {
  setStepSamples([DAY_RECORD], 111);
  expect(await healthConnect.readSteps(RUN)).toBeNull();
});

test('the sum covers whole measured records, without day-long and manual ones', async () => {
  const measured = {
    from: from - 10 * MINUTE_MS,
    to: RUN.to + MINUTE_MS,
    count: 200,
  };
  setStepSamples(
    [DAY_RECORD, measured, { ...RUN, count: 5000, isManual: true }],
    5200,
  );
  expect(await healthConnect.readSteps(RUN)).toEqual({
    steps: 200,
    isComplete: true,
  });
  expect(HealthConnect.aggregateRecord).toHaveBeenCalledWith({
    recordType: 'Steps',
    dataOriginFilter: ['android'],
    timeRangeFilter: {
      operator: 'between',
      startTime: toInstant(measured.from),
      endTime: toInstant(measured.to),
    },
  });
});

test('a rejection reads nothing and leads to the settings', async () => {
  HealthConnect.getGrantedPermissions.mockResolvedValue([]);
  HealthConnect.requestPermission.mockResolvedValue([]);
  expect(await healthConnect.check()).toBe('undetermined');
  expect(await healthConnect.request()).toBe('blocked');
  expect(await healthConnect.readSteps(RUN)).toBeNull();
  expect(HealthConnect.readRecords).not.toHaveBeenCalled();
  await healthConnect.openSettings();
  expect(HealthConnect.openHealthConnectSettings).toHaveBeenCalled();
});

test('a missing Health Connect is never initialized, and leads to the store', async () => {
  HealthConnect.getSdkStatus.mockResolvedValueOnce(1).mockResolvedValue(2);
  expect(await healthConnect.check()).toBe('unavailable');
  expect(await healthConnect.request()).toBe('not-installed');
  await healthConnect.openSettings();
  expect(Linking.openURL.mock.lastCall[0]).toContain(
    'com.google.android.apps.healthdata',
  );
  expect(HealthConnect.initialize).not.toHaveBeenCalled();
});
