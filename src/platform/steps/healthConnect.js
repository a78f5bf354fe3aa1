import {
  DAY_MS,
  getElapsedMs,
  HOUR_MS,
  toInstant,
} from '@estatecrew/domain/core/time.js';
import { Linking } from 'react-native';
import {
  aggregateRecord,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  readRecords,
  RecordingMethod,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';

const STORE_URL =
  'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';
const MAX_RECORD_MS = 2 * HOUR_MS;
const MAX_PAGE_SIZE = 5000;

const includesSteps = permissions =>
  permissions.some(
    ({ accessType, recordType }) =>
      accessType === 'read' && recordType === 'Steps',
  );

const isManual = ({ metadata }) =>
  metadata.recordingMethod === RecordingMethod.RECORDING_METHOD_MANUAL_ENTRY;

const listOrigins = records => [
  ...new Set(records.map(({ metadata }) => metadata.dataOrigin)),
];

const listOverlapping = (records, from, to) =>
  records.filter(
    ({ startTime, endTime }) =>
      Date.parse(startTime) < to && Date.parse(endTime) > from,
  );

async function checkPermission() {
  const sdkStatus = await getSdkStatus();
  if (sdkStatus !== SdkAvailabilityStatus.SDK_AVAILABLE) {
    return sdkStatus === SdkAvailabilityStatus.SDK_UNAVAILABLE
      ? 'unavailable'
      : 'not-installed';
  }
  await initialize();
  return includesSteps(await getGrantedPermissions())
    ? 'granted'
    : 'undetermined';
}

/** Sums `measuredRecords`, of which Health Connect counts only one where several sources overlap. */
async function sumSteps(measuredRecords, manualRecords) {
  // The range covers whole records, because aggregation prorates a partly covered record.
  const from = Math.min(
    ...measuredRecords.map(({ startTime }) => Date.parse(startTime)),
  );
  const to = Math.max(
    ...measuredRecords.map(({ endTime }) => Date.parse(endTime)),
  );
  const dataOriginFilter = listOrigins(measuredRecords);
  const { COUNT_TOTAL } = await aggregateRecord({
    recordType: 'Steps',
    dataOriginFilter,
    timeRangeFilter: {
      operator: 'between',
      startTime: toInstant(from),
      endTime: toInstant(to),
    },
  });
  const manualCount = listOverlapping(manualRecords, from, to)
    .filter(({ metadata }) => dataOriginFilter.includes(metadata.dataOrigin))
    .reduce((total, { count }) => total + count, 0);
  return Math.max(0, COUNT_TOTAL - manualCount);
}

/** Android's step source. */
export const healthConnect = {
  check: checkPermission,
  async request() {
    const status = await checkPermission();
    if (status !== 'undetermined') {
      return status;
    }
    const granted = await requestPermission([
      { accessType: 'read', recordType: 'Steps' },
    ]);
    // After a second denial Health Connect denies without prompting, so its settings are the next step.
    return includesSteps(granted) ? 'granted' : 'blocked';
  },
  openSettings: async () =>
    (await checkPermission()) === 'not-installed'
      ? Linking.openURL(STORE_URL)
      : openHealthConnectSettings(),
  async readSteps({ from, to }) {
    if ((await checkPermission()) !== 'granted') {
      return null;
    }
    const { records } = await readRecords('Steps', {
      timeRangeFilter: { operator: 'after', startTime: toInstant(to - DAY_MS) },
      ascendingOrder: false,
      pageSize: MAX_PAGE_SIZE,
    });
    // Samsung Health writes one record for the whole day, which cannot be attributed to a run's time range.
    const coarseOrigins = listOrigins(
      records.filter(
        record =>
          !isManual(record) &&
          getElapsedMs(record.startTime, record.endTime) > MAX_RECORD_MS,
      ),
    );
    const measuredRecords = records.filter(
      record =>
        !isManual(record) &&
        !coarseOrigins.includes(record.metadata.dataOrigin),
    );
    const runRecords = listOverlapping(measuredRecords, from, to);
    if (
      measuredRecords.length === 0 ||
      (runRecords.length === 0 && coarseOrigins.length > 0)
    ) {
      return null;
    }
    return {
      steps:
        runRecords.length > 0
          ? await sumSteps(runRecords, records.filter(isManual))
          : 0,
      isComplete: measuredRecords.some(
        ({ endTime }) => Date.parse(endTime) > to,
      ),
    };
  },
};
