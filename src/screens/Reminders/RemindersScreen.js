import {
  markRemindersRead,
  MAX_READ_COUNT,
  reminders,
} from '@estatecrew/domain/reminders/reminders.js';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/lists/EmptyState.js';
import RecordList from '../../components/lists/RecordList.js';
import Screen from '../../components/layout/Screen.js';
import { useAction } from '../../hooks/forms/useAction.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useMember, useWorkspace } from '../../store/context.js';
import ReminderCard from './components/ReminderCard.js';
import { useUnreadReminders } from './hooks/useUnreadReminders.js';

const renderReminder = ({ item }) => <ReminderCard reminder={item} />;

export default function RemindersScreen() {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const inbox = useRecords(
    'reminders',
    reminders.buildListQuery({}, { member: useMember() }),
  );
  const unreadIds = useUnreadReminders().map(({ id }) => id);
  const hasUnread = unreadIds.length > 0;
  const markAllRead = useAction(async () => {
    for (let index = 0; index < unreadIds.length; index += MAX_READ_COUNT) {
      await workspace.dispatch(markRemindersRead, {
        payload: { ids: unreadIds.slice(index, index + MAX_READ_COUNT) },
      });
    }
  });
  return (
    <Screen
      title={t('screens.Reminders')}
      subtitle={
        hasUnread
          ? t('reminders.unreadCount', { count: unreadIds.length })
          : t('reminders.allRead')
      }
      scrolls={false}
      actions={[
        hasUnread && {
          icon: 'checkmark-done',
          label: t('reminders.markAllRead'),
          onPress: markAllRead,
        },
      ]}
    >
      <RecordList
        data={inbox}
        renderItem={renderReminder}
        empty={
          <EmptyState
            icon="notifications-outline"
            title={t('reminders.empty')}
            hint={t('reminders.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
