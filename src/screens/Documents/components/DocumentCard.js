import { getReminderStage } from '@estatecrew/domain/documents/rules.js';
import { useTranslation } from 'react-i18next';
import Row from '../../../components/layout/Row.js';
import DocumentBadge from '../../../components/records/documents/DocumentBadge.js';
import {
  formatExpiry,
  openRenewal,
  useOwnerFormatter,
} from '../../../components/records/documents/useDocuments.js';
import AppText from '../../../components/ui/AppText.js';
import Button from '../../../components/ui/Button.js';
import Card from '../../../components/ui/Card.js';
import InfoRow from '../../../components/ui/InfoRow.js';
import { useToday } from '../../../hooks/useToday.js';
import { openRecord } from '../../../utils/navigate.js';

export default function DocumentCard({ item: document }) {
  const { t } = useTranslation();
  const today = useToday();
  const formatOwner = useOwnerFormatter();
  return (
    <Card
      role="group"
      aria-label={document.title}
      onPress={() => openRecord('documents', document.id)}
      actions={
        !document.closedAt &&
        getReminderStage(document, today) !== null && (
          <Button
            grow
            variant="pill"
            tone="blue"
            icon="refresh"
            label={t('documents.renew')}
            onPress={() => openRenewal(document)}
          />
        )
      }
    >
      <AppText variant="title">{document.title}</AppText>
      <InfoRow
        icon={document.deviceId ? 'hardware-chip-outline' : 'business-outline'}
        text={formatOwner(document)}
      />
      <Row isSpread wraps>
        <DocumentBadge document={document} />
        <AppText variant="detail">{formatExpiry(document, today)}</AppText>
      </Row>
    </Card>
  );
}
