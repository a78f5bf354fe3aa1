import { DAY_MS } from '@estatecrew/domain/core/time.js';
import {
  AuthorizationRequestStatus,
  ComparisonPredicateOperator,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  isProtectedDataAvailableAsync,
  queryQuantitySamples,
  queryStatisticsForQuantity,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';

const STEP_COUNT = 'HKQuantityTypeIdentifierStepCount';
const ACCESS = { toRead: [STEP_COUNT] };

const filterMeasured = date => ({
  date,
  metadata: {
    withMetadataKey: 'HKWasUserEntered',
    operatorType: ComparisonPredicateOperator.notEqualTo,
    value: true,
  },
});

// HealthKit reports only whether authorization was requested. After a denial, queries return no samples.
async function checkPermission() {
  if (!isHealthDataAvailable()) {
    return 'unavailable';
  }
  return (await getRequestStatusForAuthorization(ACCESS)) ===
    AuthorizationRequestStatus.unnecessary
    ? 'unknown'
    : 'undetermined';
}

/** The iPhone's step source. */
export const healthKit = {
  check: checkPermission,
  async request() {
    if (isHealthDataAvailable()) {
      await requestAuthorization(ACCESS);
    }
    return checkPermission();
  },
  openSettings: () => Linking.openURL('x-apple-health://'),
  async readSteps({ from, to }) {
    // A query fails before authorization was requested, and while the phone is locked.
    if (
      (await checkPermission()) !== 'unknown' ||
      !(await isProtectedDataAvailableAsync())
    ) {
      return null;
    }
    const [latestSample] = await queryQuantitySamples(STEP_COUNT, {
      limit: 1,
      ascending: false,
      unit: 'count',
      filter: filterMeasured({ startDate: new Date(to - DAY_MS) }),
    });
    if (!latestSample) {
      return null;
    }
    const { sumQuantity } = await queryStatisticsForQuantity(
      STEP_COUNT,
      ['cumulativeSum'],
      {
        unit: 'count',
        filter: filterMeasured({
          startDate: new Date(from),
          endDate: new Date(to),
        }),
      },
    );
    return {
      steps: Math.round(sumQuantity?.quantity ?? 0),
      isComplete: latestSample.endDate.getTime() > to,
    };
  },
};
