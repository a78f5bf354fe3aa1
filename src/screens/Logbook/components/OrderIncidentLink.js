import { canUseLogbook } from '@estatecrew/domain/logbook/rules.js';
import { useTranslation } from 'react-i18next';
import InfoRow from '../../../components/ui/InfoRow.js';
import { useMember } from '../../../store/context.js';
import { openRecord } from '../../../utils/navigate.js';

export default function OrderIncidentLink({ order: { sourceLogEntryId } }) {
  const { t } = useTranslation();
  return (
    <InfoRow
      icon="book-outline"
      text={sourceLogEntryId && t('orders.unlinked.sourceLogEntryId')}
      onPress={
        canUseLogbook(useMember())
          ? () => openRecord('logEntries', sourceLogEntryId)
          : undefined
      }
    />
  );
}
