import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { buildNotification, ensureChannel } from './notifications.js';

// Notifee rejects a trigger that is not in the future.
const MIN_DELAY_MS = 2000;

const ensureReminderChannel = () =>
  ensureChannel('reminders', {
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });

async function showNotification(notification) {
  const channelId = await ensureReminderChannel();
  await notifee.displayNotification(
    buildNotification(notification, { channelId }),
  );
}

async function replaceScheduled(notifications) {
  // A trigger whose time has passed is only late, so it is left to fire.
  for (const {
    notification,
    trigger,
  } of await notifee.getTriggerNotifications()) {
    if (trigger.timestamp > Date.now()) {
      await notifee.cancelTriggerNotification(notification.id);
    }
  }
  const channelId = await ensureReminderChannel();
  const { android } = await notifee.getNotificationSettings();
  // Notifee drops an exact alarm that the user has not allowed.
  const alarmManager = {
    type:
      android.alarm === AndroidNotificationSetting.ENABLED
        ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
        : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
  };
  for (const { timestamp, ...notification } of notifications) {
    await notifee.createTriggerNotification(
      buildNotification(notification, { channelId }),
      {
        type: TriggerType.TIMESTAMP,
        timestamp: Math.max(timestamp, Date.now() + MIN_DELAY_MS),
        alarmManager,
      },
    );
  }
}

/** `handleEvent` takes notifee's events. A tap that has no subscriber yet waits for the first. */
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
