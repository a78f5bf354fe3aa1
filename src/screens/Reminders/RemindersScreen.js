import { reminders } from '@estatecrew/domain/reminders/reminders.js';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/lists/EmptyState.js';
import RecordList from '../../components/lists/RecordList.js';
import Screen from '../../components/layout/Screen.js';
import { useIsWide } from '../../hooks/useIsWide.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useMember } from '../../store/context.js';
import ReminderCard from './components/ReminderCard.js';
import ReminderTable from './components/ReminderTable.js';
import { useMarkRead } from './hooks/useReminderActions.js';
import { useUnreadReminders } from './hooks/useUnreadReminders.js';

const renderReminder = ({ item }) => <ReminderCard reminder={item} />;

export default function RemindersScreen() {
  const { t } = useTranslation();
  const inbox = useRecords(
    'reminders',
    reminders.buildListQuery({}, { member: useMember() }),
  );
  const unreadReminders = useUnreadReminders();
  const hasUnread = unreadReminders.length > 0;
  const markRead = useMarkRead();
  const screenProps = {
    title: t('screens.Reminders'),
    subtitle: hasUnread
      ? t('reminders.unreadCount', { count: unreadReminders.length })
      : t('reminders.allRead'),
    actions: [
      hasUnread && {
        icon: 'checkmark-done',
        label: t('reminders.markAllRead'),
        onPress: () => markRead(unreadReminders),
      },
    ],
  };
  const empty = (
    <EmptyState
      icon="notifications-outline"
      title={t('reminders.empty')}
      hint={t('reminders.emptyHint')}
    />
  );
  return useIsWide() ? (
    <ReminderTable
      {...screenProps}
      data={inbox}
      unreadReminders={unreadReminders}
      empty={empty}
    />
  ) : (
    <Screen {...screenProps} scrolls={false}>
      <RecordList data={inbox} renderItem={renderReminder} empty={empty} />
    </Screen>
  );
}
