import { getDocumentState } from '@estatecrew/domain/documents/rules.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import DocumentBadge from '../../../components/records/documents/DocumentBadge.js';
import { useOwnerFormatter } from '../../../components/records/documents/useDocuments.js';
import { useToday } from '../../../hooks/useToday.js';
import { formatDate } from '../../../utils/dates.js';
import WithdrawSheet from '../components/WithdrawSheet.js';

/** The document list's RecordTable props. */
export function useDocumentTable() {
  const { t } = useTranslation();
  const today = useToday();
  const formatOwner = useOwnerFormatter();
  const columns = useMemo(
    () => [
      {
        name: 'title',
        label: t('documents.fields.title'),
        width: 190,
        grow: 4,
        priority: 3,
        getText: ({ title }) => title,
      },
      {
        name: 'owner',
        label: t('documents.owner'),
        width: 170,
        grow: 4,
        getText: formatOwner,
      },
      {
        name: 'expiresOn',
        label: t('documents.fields.expiresOn'),
        width: 120,
        priority: 1,
        getText: ({ expiresOn }) => expiresOn && formatDate(expiresOn),
        getSortValue: ({ expiresOn }) => expiresOn,
      },
      {
        name: 'status',
        label: t('checks.fields.status'),
        width: 140,
        priority: 2,
        getSortValue: document => getDocumentState(document, today),
        render: document => <DocumentBadge document={document} />,
      },
    ],
    [t, today, formatOwner],
  );
  return {
    label: t('screens.Documents'),
    columns,
    bulkActions: [
      {
        label: t('documents.withdraw'),
        icon: 'close-circle-outline',
        tone: 'red',
        isAllowed: ({ closedAt }) => !closedAt,
        requirement: t('documents.withdrawRequirement'),
        renderSheet: sheetProps => <WithdrawSheet {...sheetProps} />,
      },
    ],
  };
}
