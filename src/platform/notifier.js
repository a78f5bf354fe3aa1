import notifee, { EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import {
  buildNotification,
  ensureReminderChannel,
  scheduleNotifications,
} from './notifications.js';
import { WATCHDOG_NOTIFICATION_ID } from './location/trackingWatchdog.js';

async function showNotification(notification) {
  const channelId = await ensureReminderChannel();
  await notifee.displayNotification(
    buildNotification(notification, { channelId }),
  );
}

async function replaceScheduled(notifications) {
  // A trigger with a past `timestamp` is delayed by the system and still fires, so it is kept.
  for (const {
    notification: { id },
    trigger,
  } of await notifee.getTriggerNotifications()) {
    if (trigger.timestamp > Date.now() && id !== WATCHDOG_NOTIFICATION_ID) {
      await notifee.cancelTriggerNotification(id);
    }
  }
  await scheduleNotifications(notifications);
}

/** `handleEvent` takes notifee's events. A tap is buffered until the first `subscribe` call. */
export function createNotifier() {
  const tappedIds = new Set();
  let listener = null;
  let pendingData = null;

  function deliverTap({ id, data }) {
    tappedIds.add(id);
    if (data?.entity) {
      pendingData = listener ? null : data;
      listener?.(data);
    }
  }

  // iOS reports the tap that launched the app as an event. Android may report it both ways.
  async function deliverLaunchTap() {
    const initial =
      Platform.OS === 'android' && (await notifee.getInitialNotification());
    if (initial && !tappedIds.has(initial.notification.id)) {
      deliverTap(initial.notification);
    }
  }

  return {
    show: showNotification,
    replaceScheduled,
    async clear() {
      pendingData = null;
      await notifee.cancelAllNotifications();
    },
    async handleEvent({ type, detail }) {
      if (type === EventType.PRESS) {
        deliverTap(detail.notification);
      }
    },
    subscribe(newListener) {
      listener = newListener;
      deliverTap({ data: pendingData });
      deliverLaunchTap();
      return () => {
        listener = null;
      };
    },
  };
}
