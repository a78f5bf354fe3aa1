import {
  markRemindersRead,
  MAX_READ_COUNT,
} from '@estatecrew/domain/reminders/reminders.js';
import { useAction } from '../../../hooks/forms/useAction.js';
import { useStoreApi, useWorkspace } from '../../../store/context.js';
import { openRecord, openScreen } from '../../../utils/navigate.js';
import { selectIsUnread } from './useUnreadReminders.js';

async function markRead(workspace, reminders) {
  const ids = reminders.map(({ id }) => id);
  for (let index = 0; index < ids.length; index += MAX_READ_COUNT) {
    await workspace.dispatch(markRemindersRead, {
      payload: { ids: ids.slice(index, index + MAX_READ_COUNT) },
    });
  }
}

/** Returns `markRead(reminders)`. */
export function useMarkRead() {
  const workspace = useWorkspace();
  return useAction(reminders => markRead(workspace, reminders));
}

/** Returns `openReminder(reminder)`, which also marks it read. `showRecord(entity, id)` opens its record. */
export function useOpenReminder(showRecord = openRecord) {
  const workspace = useWorkspace();
  const store = useStoreApi();
  return useAction(async reminder => {
    const { kind, details } = reminder;
    if (kind === 'orders-due') {
      openScreen('OrderView', { view: 'due' });
    } else if (kind === 'month-unbilled') {
      openScreen('MonthEnd', { step: 'billing', billing: details.period });
    } else {
      showRecord(reminder.entity, reminder.recordId);
    }
    if (selectIsUnread(store.getState(), reminder)) {
      await markRead(workspace, [reminder]);
    }
  });
}
