import { Linking, Platform } from 'react-native';
import { isLocationEnabled } from 'react-native-device-info';
import {
  check,
  checkLocationAccuracy,
  checkMultiple,
  openSettings,
  PERMISSIONS,
  request,
  requestLocationAccuracy,
  requestMultiple,
} from 'react-native-permissions';

const { ANDROID, IOS } = PERMISSIONS;
// Android ignores a request for the fine permission without the coarse one.
const ANDROID_FOREGROUND = [
  ANDROID.ACCESS_FINE_LOCATION,
  ANDROID.ACCESS_COARSE_LOCATION,
];

/** Converts a result of react-native-permissions, whose `denied` means that it can still be requested. */
export const toStatus = result =>
  result === 'denied' ? 'undetermined' : result;

function toAndroidStatus(results) {
  const [fineResult, coarseResult] = ANDROID_FOREGROUND.map(
    name => results[name],
  );
  return fineResult !== 'granted' && coarseResult === 'granted'
    ? 'approximate'
    : toStatus(fineResult);
}

const toIosStatus = async (result, getAccuracy) =>
  result === 'granted' && (await getAccuracy()) === 'reduced'
    ? 'approximate'
    : toStatus(result);

const { checkForeground, requestForeground, backgroundPermission } =
  Platform.select({
    android: {
      checkForeground: async () =>
        toAndroidStatus(await checkMultiple(ANDROID_FOREGROUND)),
      requestForeground: async () =>
        toAndroidStatus(await requestMultiple(ANDROID_FOREGROUND)),
      backgroundPermission: ANDROID.ACCESS_BACKGROUND_LOCATION,
    },
    ios: {
      checkForeground: async () =>
        toIosStatus(
          await check(IOS.LOCATION_WHEN_IN_USE),
          checkLocationAccuracy,
        ),
      requestForeground: async () =>
        toIosStatus(await request(IOS.LOCATION_WHEN_IN_USE), () =>
          requestLocationAccuracy({ purposeKey: 'PatrolCheckIn' }).catch(
            () => 'reduced',
          ),
        ),
      backgroundPermission: IOS.LOCATION_ALWAYS,
    },
  });

async function resolveStatus(getForegroundStatus, getBackgroundResult) {
  if (!(await isLocationEnabled())) {
    return 'switched-off';
  }
  const status = await getForegroundStatus();
  if (status !== 'granted') {
    return status;
  }
  // Before Android 10 there is no background permission, and none is needed.
  return ['granted', 'unavailable'].includes(
    await getBackgroundResult(backgroundPermission),
  )
    ? 'granted'
    : 'while-using';
}

export const locationPermission = {
  check: () => resolveStatus(checkForeground, check),
  request: () => resolveStatus(requestForeground, request),
  openSettings: async () =>
    Platform.OS === 'android' && !(await isLocationEnabled())
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : openSettings(),
};
