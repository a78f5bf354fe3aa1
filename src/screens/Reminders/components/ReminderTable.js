import { useNavigation, useRoute } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import ListScreen from '../../../components/lists/ListScreen.js';
import Badge from '../../../components/ui/Badge.js';
import { defineInstantValue } from '../../../components/table/columnValues.js';
import { useListState } from '../../../hooks/lists/useListState.js';
import { useMemberName } from '../../../hooks/useMemberName.js';
import { useAppStore, useProject } from '../../../store/context.js';
import { openRecord } from '../../../utils/navigate.js';
import { listPaneOwners } from '../../../utils/screenRegistry.js';
import { joinParts } from '../../../utils/text.js';
import { useMarkRead, useOpenReminder } from '../hooks/useReminderActions.js';
import {
  formatHeading,
  formatReminderSubject,
  getFurtherText,
} from '../utils/reminderText.js';

function useColumns(unreadIds) {
  const { t } = useTranslation();
  const { timeZone } = useProject();
  const records = useAppStore(state => state.records);
  const getMemberName = useMemberName();
  return useMemo(() => {
    const getActorName = ({ actorId }) => actorId && getMemberName(actorId);
    return [
      {
        name: 'heading',
        label: t('desk.board.subject'),
        width: 280,
        grow: 12,
        priority: 3,
        getText: formatHeading,
        getHint(reminder) {
          const subject = formatReminderSubject(reminder, records);
          return joinParts(
            subject,
            getFurtherText(reminder, subject, getActorName(reminder)),
          );
        },
      },
      {
        name: 'actor',
        label: t('desk.board.people'),
        width: 130,
        getText: getActorName,
      },
      {
        name: 'time',
        label: t('desk.board.time'),
        width: 160,
        priority: 1,
        ...defineInstantValue('createdAt', timeZone),
      },
      {
        name: 'status',
        label: t('orders.fields.status'),
        width: 90,
        priority: 2,
        getSortValue: ({ id }) => (unreadIds.has(id) ? 0 : 1),
        render: ({ id }) =>
          unreadIds.has(id) && (
            <Badge tone="blue" label={t('reminders.unread')} />
          ),
      },
    ];
  }, [t, timeZone, records, getMemberName, unreadIds]);
}

/** The reminders at a desk, beside the record of the open one. Other props go to ListScreen. */
export default function ReminderTable({ unreadReminders, ...screenProps }) {
  const { t } = useTranslation();
  const { setParams } = useNavigation();
  const recordId = useRoute().params?.id;
  const [openedReminder, setOpenedReminder] = useState(null);
  const unreadIds = useMemo(
    () => new Set(unreadReminders.map(({ id }) => id)),
    [unreadReminders],
  );
  const openReminder = useOpenReminder((entity, id) =>
    listPaneOwners(entity).length > 0
      ? setParams({ entity, id })
      : openRecord(entity, id),
  );
  const markRead = useMarkRead();
  return (
    <ListScreen
      {...screenProps}
      list={useListState({})}
      table={{
        label: screenProps.title,
        columns: useColumns(unreadIds),
        openId:
          recordId && openedReminder?.recordId === recordId
            ? openedReminder.id
            : recordId,
        onOpen(reminder) {
          setOpenedReminder(reminder);
          openReminder(reminder);
        },
        bulkActions: [
          {
            label: t('reminders.markRead'),
            icon: 'checkmark-done',
            tone: 'blue',
            maxCount: Infinity,
            run: reminders =>
              markRead(reminders.filter(({ id }) => unreadIds.has(id))),
          },
        ],
      }}
    />
  );
}
