import { markRemindersRead } from '@estatecrew/domain/reminders/reminders.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/ui/AppText.js';
import Badge from '../../../components/ui/Badge.js';
import Card from '../../../components/ui/Card.js';
import RecentTime from '../../../components/ui/RecentTime.js';
import Row from '../../../components/layout/Row.js';
import TintedIcon from '../../../components/ui/TintedIcon.js';
import { GAP } from '../../../constants/theme.js';
import { useAction } from '../../../hooks/forms/useAction.js';
import { useMemberName } from '../../../hooks/useMemberName.js';
import { openRecord, openScreen } from '../../../utils/navigate.js';
import { toTextOptions } from '../../../utils/storedDetails.js';
import { useAppStore, useWorkspace } from '../../../store/context.js';
import { formatSubject } from '../../../components/records/checks/checkText.js';
import { selectIsUnread } from '../hooks/useUnreadReminders.js';

const KIND_ICONS = {
  urgent: { name: 'warning', tone: 'red' },
  assign: { name: 'person-add', tone: 'violet' },
  reassign: { name: 'swap-horizontal', tone: 'grey' },
  cancel: { name: 'close-circle', tone: 'grey' },
  supervise: { name: 'eye', tone: 'amber' },
  reject: { name: 'arrow-undo', tone: 'red' },
  complete: { name: 'checkmark-done', tone: 'green' },
  'near-due': { name: 'time', tone: 'amber' },
  overdue: { name: 'alarm', tone: 'red' },
  'orders-due': { name: 'alarm', tone: 'red' },
  escalate: { name: 'warning', tone: 'red' },
};
const ENTITY_ICONS = {
  orders: { name: 'clipboard', tone: 'blue' },
  checkTasks: { name: 'checkbox', tone: 'amber' },
  checkRounds: { name: 'checkbox', tone: 'amber' },
  checkSchedules: { name: 'calendar', tone: 'red' },
  patrolRuns: { name: 'walk', tone: 'violet' },
  logEntries: { name: 'book', tone: 'amber' },
  charges: { name: 'receipt', tone: 'amber' },
  units: { name: 'wallet', tone: 'green' },
  paymentExceptions: { name: 'wallet', tone: 'red' },
};

export default function ReminderCard({ reminder }) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const getMemberName = useMemberName();
  const { kind, details, text, actorId } = reminder;
  const actorName = actorId && getMemberName(actorId);
  const isUnread = useAppStore(state => selectIsUnread(state, reminder));
  // A schedule's tasks share one name, and differ only in their device or area.
  const subject = useAppStore(({ records }) => {
    const round = records.checkRounds.get(reminder.recordId);
    if (round) {
      return t('rounds.progress', { replace: round });
    }
    const task =
      !details.taskCount && records.checkTasks.get(reminder.recordId);
    return task ? formatSubject(task, records) : details.title;
  });
  const openReminder = useAction(async () => {
    if (kind === 'orders-due') {
      openScreen('OrderView', { view: 'due' });
    } else if (kind === 'month-unbilled') {
      openScreen('MonthEnd', { step: 'billing', billing: details.period });
    } else {
      openRecord(reminder.entity, reminder.recordId);
    }
    if (isUnread) {
      await workspace.dispatch(markRemindersRead, {
        payload: { ids: [reminder.id] },
      });
    }
  });
  return (
    <Card onPress={openReminder}>
      <Row gap={GAP} style={styles.row}>
        <TintedIcon
          name="notifications"
          {...(KIND_ICONS[kind] ?? ENTITY_ICONS[reminder.entity])}
        />
        <View style={styles.texts}>
          <Row wraps gap={4}>
            <AppText variant="strong" style={styles.title}>
              {t(`reminderKinds.${kind}`, toTextOptions(details))}
            </AppText>
            {isUnread && <Badge tone="blue" label={t('reminders.unread')} />}
          </Row>
          {subject ? <AppText>{subject}</AppText> : null}
          {text && text !== subject && text !== actorName ? (
            <AppText variant="detail" numberOfLines={3}>
              {text}
            </AppText>
          ) : null}
          <Row gap={4} wraps>
            {actorName && <AppText variant="caption">{actorName} ·</AppText>}
            <RecentTime instant={reminder.createdAt} />
          </Row>
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  title: { flexGrow: 1, flexBasis: 110 },
  texts: { flex: 1, gap: 4 },
});
