import { t } from 'i18next';
import { useUnreadReminders } from './hooks/useUnreadReminders.js';

const useBadgeCount = () => useUnreadReminders().length;

export default {
  screens: [
    {
      name: 'Reminders',
      path: 'reminders',
      pane: true,
      useBadgeCount,
      load: () => import('./RemindersScreen.js'),
    },
  ],
  queueDescriptions: [
    {
      entity: 'reminders',
      describeItem: () => ({ title: t('reminders.markedRead'), lines: [] }),
    },
  ],
};
