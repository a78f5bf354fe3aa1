import { isReminderUnread } from '@estatecrew/domain/reminders/unread.js';
import { useShallow } from 'zustand/shallow';
import { useRecords } from '../../../hooks/useRecords.js';
import { useAppStore } from '../../../store/context.js';

export const selectIsUnread = ({ records }, reminder) =>
  isReminderUnread(reminder, records[reminder.entity].get(reminder.recordId));

export function useUnreadReminders() {
  const unopened = useRecords('reminders', { filter: { readAt: null } });
  return useAppStore(
    useShallow(state =>
      unopened.filter(reminder => selectIsUnread(state, reminder)),
    ),
  );
}
