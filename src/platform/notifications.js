import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  TriggerType,
} from '@notifee/react-native';
import escapeHtml from 'escape-html';
import { t } from 'i18next';
import { Platform } from 'react-native';
import { COLORS } from '../constants/theme.js';

// Notifee rejects a trigger that is not in the future.
const MIN_DELAY_MS = 2000;

// Notifee renders Android's texts as HTML.
const toNativeText = text =>
  Platform.OS === 'android' ? escapeHtml(text ?? '') : (text ?? '');

/** Creates the Android channel, or renames it in the current language. */
export const ensureChannel = (id, options) =>
  notifee.createChannel({
    id,
    name: t(`notifications.channels.${id}`),
    ...options,
  });

export const buildNotification = (
  { id, title, body, data = {} },
  androidOptions,
) => ({
  id,
  title: toNativeText(title),
  body: toNativeText(body),
  data,
  android: {
    smallIcon: 'ic_notification',
    color: COLORS.action,
    pressAction: { id: 'default' },
    ...androidOptions,
  },
  ios: { sound: 'default' },
});

export const ensureReminderChannel = () =>
  ensureChannel('reminders', {
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });

/** Schedules each of `notifications` at its `timestamp`, replacing a trigger with the same `id`. */
export async function scheduleNotifications(notifications) {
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
