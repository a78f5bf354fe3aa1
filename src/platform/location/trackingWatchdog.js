import { MINUTE_MS } from '@estatecrew/domain/core/time.js';
import notifee from '@notifee/react-native';
import { t } from 'i18next';
import { scheduleNotifications } from '../notifications.js';

export const WATCHDOG_NOTIFICATION_ID = 'tracking-stopped';
const POSTPONE_INTERVAL_MS = MINUTE_MS;
const NOTIFICATION_DELAY_MS = 3 * MINUTE_MS;

/**
 * Notifies the user when the process is killed during tracking. No code runs at a kill, and notifee's
 * service is START_NOT_STICKY, so the notification is scheduled ahead and postponed while the process runs.
 */
export function createTrackingWatchdog() {
  let timer = null;
  let postponedAt = 0;
  let lastCall = Promise.resolve();

  // A failed call must not end tracking, and the next interval repeats it.
  function enqueueCall(call) {
    lastCall = lastCall.then(call).catch(() => {});
  }

  function scheduleWarning() {
    postponedAt = Date.now();
    clearTimeout(timer);
    timer = setTimeout(scheduleWarning, POSTPONE_INTERVAL_MS);
    enqueueCall(async () => {
      await notifee.cancelDisplayedNotification(WATCHDOG_NOTIFICATION_ID);
      await scheduleNotifications([
        {
          id: WATCHDOG_NOTIFICATION_ID,
          timestamp: Date.now() + NOTIFICATION_DELAY_MS,
          title: t('trackingStopped.title'),
          body: t('trackingStopped.body'),
        },
      ]);
    });
  }

  return {
    start() {
      if (timer === null) {
        scheduleWarning();
      }
    },
    /** Call it for each fix, because a sleeping phone delays `timer`. */
    postpone() {
      if (timer !== null && Date.now() - postponedAt >= POSTPONE_INTERVAL_MS) {
        scheduleWarning();
      }
    },
    /** Also cancels the notification of an earlier process. */
    stop() {
      clearTimeout(timer);
      timer = null;
      enqueueCall(() => notifee.cancelNotification(WATCHDOG_NOTIFICATION_ID));
    },
  };
}
