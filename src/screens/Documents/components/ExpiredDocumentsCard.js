import { useTranslation } from 'react-i18next';
import ListRow from '../../../components/lists/ListRow.js';
import {
  formatExpiry,
  useExpiredDocuments,
  useOwnerFormatter,
} from '../../../components/records/documents/useDocuments.js';
import Button from '../../../components/ui/Button.js';
import Card from '../../../components/ui/Card.js';
import { useToday } from '../../../hooks/useToday.js';
import { openRecord, openScreen } from '../../../utils/navigate.js';
import { joinParts } from '../../../utils/text.js';

const MAX_ROW_COUNT = 3;

export default function ExpiredDocumentsCard() {
  const { t } = useTranslation();
  const today = useToday();
  const formatOwner = useOwnerFormatter();
  const documents = useExpiredDocuments();
  return (
    documents.length > 0 && (
      <Card title={t('documents.expiredSection')}>
        {documents.slice(0, MAX_ROW_COUNT).map(document => (
          <ListRow
            key={document.id}
            icon="document-text-outline"
            tone="red"
            title={document.title}
            hint={joinParts(
              formatOwner(document),
              formatExpiry(document, today),
            )}
            onPress={() => openRecord('documents', document.id)}
          />
        ))}
        {documents.length > MAX_ROW_COUNT && (
          <Button
            variant="link"
            label={t('common.showMore')}
            onPress={() => openScreen('Documents', { tab: 'expiring' })}
          />
        )}
      </Card>
    )
  );
}
