import notifee from '@notifee/react-native';
import escapeHtml from 'escape-html';
import { t } from 'i18next';
import { Platform } from 'react-native';
import { COLORS } from '../constants/theme.js';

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
