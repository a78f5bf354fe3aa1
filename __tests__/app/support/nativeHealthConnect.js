import { AppState } from 'react-native';

// Health Connect's documentation gives no figures for its quotas, so this one is an assumption.
const QUOTA = { callCount: 600, periodMs: 3_600_000 };
const SDK_AVAILABLE = 3;

export const healthStore = { isGranted: true, records: [], total: 0 };
let callTimes = [];

const limitCalls = getResult => async () => {
  const now = Date.now();
  callTimes = [
    ...callTimes.filter(time => time <= now && time > now - QUOTA.periodMs),
    now,
  ];
  if (callTimes.length > QUOTA.callCount) {
    throw new Error('API call quota exceeded');
  }
  return getResult();
};

const limitReads = getResult =>
  limitCalls(() => {
    if (AppState.currentState === 'background') {
      throw new Error('the app must be in the foreground to read');
    }
    return getResult();
  });

const listPermissions = () =>
  healthStore.isGranted ? [{ accessType: 'read', recordType: 'Steps' }] : [];

/** The native half of react-native-health-connect. */
export const HealthConnect = {
  getSdkStatus: async () => SDK_AVAILABLE,
  requestPermission: async () => listPermissions(),
  getGrantedPermissions: limitCalls(listPermissions),
  readRecords: limitReads(() => ({ records: healthStore.records })),
  aggregateRecord: limitReads(() => ({
    COUNT_TOTAL: healthStore.total,
    dataOrigins: ['android'],
  })),
};
