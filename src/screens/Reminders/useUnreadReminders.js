import { useRecords } from '../../hooks/useRecords.js';

export const useUnreadReminders = () =>
  useRecords('reminders', { filter: { readAt: null } });
