import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/ui/AppText.js';
import Badge from '../../../components/ui/Badge.js';
import Card from '../../../components/ui/Card.js';
import RecentTime from '../../../components/ui/RecentTime.js';
import Row from '../../../components/layout/Row.js';
import TintedIcon from '../../../components/ui/TintedIcon.js';
import { GAP } from '../../../constants/theme.js';
import { useMemberName } from '../../../hooks/useMemberName.js';
import { useAppStore } from '../../../store/context.js';
import { useOpenReminder } from '../hooks/useReminderActions.js';
import { selectIsUnread } from '../hooks/useUnreadReminders.js';
import {
  formatHeading,
  formatReminderSubject,
  getFurtherText,
} from '../utils/reminderText.js';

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
  documents: { name: 'document-text', tone: 'amber' },
  residentReports: { name: 'file-tray', tone: 'blue' },
  recoveredReceipts: { name: 'receipt', tone: 'amber' },
  rotas: { name: 'time', tone: 'violet' },
  charges: { name: 'receipt', tone: 'amber' },
  units: { name: 'wallet', tone: 'green' },
  paymentExceptions: { name: 'wallet', tone: 'red' },
};

export default function ReminderCard({ reminder }) {
  const { t } = useTranslation();
  const getMemberName = useMemberName();
  const { kind, actorId } = reminder;
  const actorName = actorId && getMemberName(actorId);
  const isUnread = useAppStore(state => selectIsUnread(state, reminder));
  const subject = useAppStore(({ records }) =>
    formatReminderSubject(reminder, records),
  );
  const text = getFurtherText(reminder, subject, actorName);
  const openReminder = useOpenReminder();
  return (
    <Card onPress={() => openReminder(reminder)}>
      <Row gap={GAP} style={styles.row}>
        <TintedIcon
          name="notifications"
          {...(KIND_ICONS[kind] ?? ENTITY_ICONS[reminder.entity])}
        />
        <View style={styles.texts}>
          <Row wraps gap={4}>
            <AppText variant="strong" style={styles.title}>
              {formatHeading(reminder)}
            </AppText>
            {isUnread && <Badge tone="blue" label={t('reminders.unread')} />}
          </Row>
          {subject ? <AppText>{subject}</AppText> : null}
          {text ? (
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
