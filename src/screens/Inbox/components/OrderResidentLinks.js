import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMailAction } from '../../../components/records/mail/mailActions.js';
import InfoRow from '../../../components/ui/InfoRow.js';
import { openRecord } from '../../../utils/navigate.js';
import TrackingSheet from './TrackingSheet.js';

export default function OrderResidentLinks({ order }) {
  const { t } = useTranslation();
  const { id, sourceReportId, completedAt, visitFrom } = order;
  const [isOpen, setIsOpen] = useState(false);
  const mail = useMailAction(completedAt ? 'completion' : 'visit', id);
  return (
    <>
      <InfoRow
        icon="file-tray-outline"
        text={sourceReportId && t('inbox.source')}
        onPress={() => openRecord('residentReports', sourceReportId)}
      />
      <InfoRow
        icon="share-outline"
        text={order.number && !order.mergedIntoId && t('tracking.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TrackingSheet
          order={order}
          mailRow={
            order.callers.length > 0 && (completedAt || visitFrom)
              ? mail.row
              : null
          }
          onClose={() => setIsOpen(false)}
        />
      )}
      {mail.sheet}
    </>
  );
}
