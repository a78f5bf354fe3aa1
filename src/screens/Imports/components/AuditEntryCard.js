import { auditTopics } from '@estatecrew/domain/registry.js';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/ui/AppText.js';
import Card from '../../../components/ui/Card.js';
import TintedIcon from '../../../components/ui/TintedIcon.js';
import { useProject } from '../../../store/context.js';
import { formatDateTime } from '../../../utils/dates.js';
import {
  describeAuditAction,
  describeAuditDetails,
  formatActor,
} from '../utils/auditText.js';

const ACTION_ICONS = {
  memberRemoved: { name: 'person-remove', tone: 'red' },
  passcodeIssued: { name: 'key', tone: 'amber' },
  billVoided: { name: 'ban', tone: 'red' },
  paymentReversed: { name: 'arrow-undo', tone: 'red' },
  recordsExported: { name: 'download', tone: 'blue' },
};
const TOPIC_ICONS = {
  staff: { name: 'people', tone: 'cyan' },
  fees: { name: 'wallet', tone: 'green' },
  rota: { name: 'time', tone: 'blue' },
  files: { name: 'cloud-upload', tone: 'violet' },
};

export default function AuditEntryCard({ entry }) {
  const { timeZone } = useProject();
  const { action, createdAt } = entry;
  const topic = Object.keys(auditTopics).find(name =>
    auditTopics[name].includes(action),
  );
  const detailText = describeAuditDetails(entry);
  return (
    <Card style={styles.card}>
      <TintedIcon
        name="settings"
        tone="grey"
        {...(ACTION_ICONS[action] ?? TOPIC_ICONS[topic])}
      />
      <View style={styles.texts}>
        <AppText variant="strong">{describeAuditAction(entry)}</AppText>
        {detailText ? <AppText variant="detail">{detailText}</AppText> : null}
        <AppText variant="caption">
          {formatActor(entry)} · {formatDateTime(createdAt, timeZone)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  texts: { flex: 1, justifyContent: 'center', gap: 4 },
});
