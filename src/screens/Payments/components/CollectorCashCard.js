import { isManager } from '@estatecrew/domain/core/roles.js';
import { receipts as receiptEntity } from '@estatecrew/domain/payments/receipts.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import PagedCard from '../../../components/lists/PagedCard.js';
import AmountRow from '../../../components/lists/AmountRow.js';
import ReceiptRow from '../../../components/records/payments/ReceiptRow.js';
import Button from '../../../components/ui/Button.js';
import Card from '../../../components/ui/Card.js';
import Note from '../../../components/ui/Note.js';
import { useHistoryPages } from '../../../hooks/lists/useHistoryPages.js';
import { useMemberName } from '../../../hooks/useMemberName.js';
import { useRecords } from '../../../hooks/useRecords.js';
import { useMember, useProject } from '../../../store/context.js';
import { formatAmount } from '../../../utils/money.js';
import HandoverSheet from './HandoverSheet.js';

const renderEntry = receipt => (
  <ReceiptRow key={receipt.id} receipt={receipt} />
);

function HeldEntries({ collectorId }) {
  const { t } = useTranslation();
  const parameters = { collectorId, cash: 'held' };
  const history = useHistoryPages('receipts', parameters);
  const entries = useRecords(
    'receipts',
    receiptEntity.buildListQuery(parameters),
  );
  return (
    <PagedCard
      rows={entries}
      histories={[history]}
      emptyText={t('fees.handover.entriesUnavailable')}
      renderRow={renderEntry}
    />
  );
}

/** `balance` is a record of `cashBalances`. */
export default function CollectorCashCard({
  balance,
  isInitiallyExpanded = false,
}) {
  const { t } = useTranslation();
  const project = useProject();
  const canCount = isManager(useMember()) && balance.entryCount > 0;
  const name = useMemberName()(balance.id);
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const [isCounting, setIsCounting] = useState(false);

  return (
    <>
      <Card
        role="group"
        aria-label={name}
        title={name}
        icon="person"
        actions={
          <>
            <Button
              grow
              variant="pill"
              icon={isExpanded ? 'chevron-up' : 'chevron-down'}
              aria-expanded={isExpanded}
              label={t('fees.handover.entries', { count: balance.entryCount })}
              onPress={() => setIsExpanded(!isExpanded)}
            />
            {canCount && (
              <Button
                grow
                variant="pill"
                tone="green"
                icon="cash-outline"
                label={t('fees.handover.count')}
                onPress={() => setIsCounting(true)}
              />
            )}
          </>
        }
      >
        <AmountRow
          isHeading
          label={t('fees.methods.cash')}
          value={formatAmount(balance.cashCents, project)}
        />
        {balance.isUnsynced && <Note text={t('fees.handover.unsynced')} />}
      </Card>
      {isExpanded && balance.entryCount > 0 && (
        <HeldEntries collectorId={balance.id} />
      )}
      {isCounting && (
        <HandoverSheet
          collectorId={balance.id}
          name={name}
          expectedCents={balance.cashCents}
          expectedEntryCount={balance.entryCount}
          onClose={() => setIsCounting(false)}
        />
      )}
    </>
  );
}
