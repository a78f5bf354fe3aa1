import { NativeModules } from 'react-native';
import { healthKit } from '../../src/platform/steps/healthKit.js';
import { setStepSamples } from './support/device.js';

const { CoreModule, QuantityTypeModule } = NativeModules;
const RUN = {
  from: Date.parse('2026-03-02T22:00:00Z'),
  to: Date.parse('2026-03-02T22:20:00Z'),
};

test('the sum is a whole number for the run, without manual entries', async () => {
  setStepSamples([{ ...RUN, count: 900 }], 812.4);
  expect((await healthKit.readSteps(RUN)).steps).toBe(812);
  expect(
    QuantityTypeModule.queryStatisticsForQuantity.mock.lastCall[2].filter,
  ).toEqual({
    date: { startDate: new Date(RUN.from), endDate: new Date(RUN.to) },
    metadata: {
      withMetadataKey: 'HKWasUserEntered',
      operatorType: 5,
      value: true,
    },
  });
});

test('nothing is queried before authorization was requested, or while the phone is locked', async () => {
  CoreModule.getRequestStatusForAuthorization.mockResolvedValueOnce(1);
  expect(await healthKit.readSteps(RUN)).toBeNull();
  CoreModule.isProtectedDataAvailableAsync.mockResolvedValueOnce(false);
  expect(await healthKit.readSteps(RUN)).toBeNull();
  expect(QuantityTypeModule.queryQuantitySamples).not.toHaveBeenCalled();
});

test('a request asks to read steps only, and its result stays unknown', async () => {
  expect(await healthKit.request()).toBe('unknown');
  expect(CoreModule.requestAuthorization).toHaveBeenCalledWith({
    toRead: ['HKQuantityTypeIdentifierStepCount'],
  });
});

test('a device without Health is unavailable', async () => {
  CoreModule.isHealthDataAvailable.mockReturnValueOnce(false);
  expect(await healthKit.check()).toBe('unavailable');
});
