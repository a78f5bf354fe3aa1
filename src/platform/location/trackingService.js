import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
} from '@notifee/react-native';
import { t } from 'i18next';
import { Platform } from 'react-native';
import { buildNotification, ensureChannel } from '../notifications.js';

let isRunning = false;
let finishTask = null;

/** The JavaScript task of Android's foreground service. Timers keep running until it resolves. */
export const runTrackingTask = () =>
  // The service starts asynchronously, so `stopTrackingService` may already have been called.
  isRunning
    ? new Promise(resolve => {
        finishTask = resolve;
      })
    : notifee.stopForegroundService();

/** Whether the system delivers fixes in the background, given the permission. iOS needs no service. */
export const canTrackInBackground = () =>
  Platform.OS !== 'android' || isRunning;

/** Lets an Android app receive positions in the background. Android rejects it unless the app is visible. */
export async function startTrackingService() {
  if (Platform.OS !== 'android' || isRunning) {
    return;
  }
  isRunning = true;
  try {
    const channelId = await ensureChannel('patrol', {
      importance: AndroidImportance.LOW,
    });
    await notifee.displayNotification(
      buildNotification(
        {
          id: 'patrol',
          title: t('notifications.trackingTitle'),
          body: t('notifications.trackingBody'),
        },
        {
          channelId,
          ongoing: true,
          autoCancel: false,
          asForegroundService: true,
          foregroundServiceTypes: [
            AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
          ],
        },
      ),
    );
  } catch (error) {
    isRunning = false;
    throw error;
  }
}

export async function stopTrackingService() {
  if (isRunning) {
    isRunning = false;
    finishTask?.();
    await notifee.stopForegroundService();
  }
}
