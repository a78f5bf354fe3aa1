import { useTranslation } from 'react-i18next';
import Card from '../../ui/Card.js';
import DocumentRow from './DocumentRow.js';
import { useDocuments } from './useDocuments.js';

/** The current documents of `deviceId` or `contractorId`, if there are any. */
export default function DocumentsCard({ deviceId, contractorId }) {
  const { t } = useTranslation();
  const documents = useDocuments({ deviceId, contractorId, status: 'current' });
  return (
    documents.length > 0 && (
      <Card title={t('screens.Documents')} icon="document-text">
        {documents.map(document => (
          <DocumentRow key={document.id} document={document} />
        ))}
      </Card>
    )
  );
}
