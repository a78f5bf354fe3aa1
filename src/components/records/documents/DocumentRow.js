import { useToday } from '../../../hooks/useToday.js';
import { openRecord } from '../../../utils/navigate.js';
import ListRow from '../../lists/ListRow.js';
import DocumentBadge from './DocumentBadge.js';
import { formatExpiry } from './useDocuments.js';

export default function DocumentRow({ document }) {
  return (
    <ListRow
      wraps
      title={document.title}
      hint={formatExpiry(document, useToday())}
      accessory={<DocumentBadge document={document} />}
      onPress={() => openRecord('documents', document.id)}
    />
  );
}
