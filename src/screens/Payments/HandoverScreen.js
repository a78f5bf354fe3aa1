import { isManager } from '@estatecrew/domain/core/roles.js';
import { useTranslation } from 'react-i18next';
import DeferredContent from '../../components/layout/DeferredContent.js';
import Screen from '../../components/layout/Screen.js';
import EmptyState from '../../components/lists/EmptyState.js';
import HistoryCard from '../../components/lists/HistoryCard.js';
import { describeDifference } from '../../components/records/fees/feeText.js';
import MoneyRow from '../../components/lists/MoneyRow.js';
import Badge from '../../components/ui/Badge.js';
import { useIsWide } from '../../hooks/useIsWide.js';
import { useMemberName } from '../../hooks/useMemberName.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useMember, useProject } from '../../store/context.js';
import { formatDateTime } from '../../utils/dates.js';
import { openRecord } from '../../utils/navigate.js';
import CollectorCashCard from './components/CollectorCashCard.js';
import HandoverTables from './components/HandoverTables.js';

const FIRST_CARD_COUNT = 6;

const renderBalance = balance => (
  <CollectorCashCard key={balance.id} balance={balance} />
);

/** A manager sees every collector's cash, and anyone else their own. */
export default function HandoverScreen() {
  const { t } = useTranslation();
  const member = useMember();
  const project = useProject();
  const getMemberName = useMemberName();
  const collectorId = isManager(member) ? undefined : member.id;
  const balances = useRecords('cashBalances', {
    filter: { id: collectorId, entryCount: { gt: 0 } },
    sort: ['cashCents', 'id'],
    isDescending: true,
  });
  if (useIsWide()) {
    return <HandoverTables balances={balances} collectorId={collectorId} />;
  }

  return (
    <Screen
      title={t('screens.Handover')}
      subtitle={t('fees.handover.subtitle')}
    >
      {balances.slice(0, FIRST_CARD_COUNT).map(renderBalance)}
      <DeferredContent>
        {balances.slice(FIRST_CARD_COUNT).map(renderBalance)}
      </DeferredContent>
      {balances.length === 0 && (
        <EmptyState
          icon="cash-outline"
          title={t('fees.handover.empty')}
          hint={t('fees.handover.emptyHint')}
        />
      )}
      <HistoryCard
        entity="handovers"
        filter={{ collectorId }}
        title={t('fees.handover.history')}
        icon="time"
        renderRow={handover => (
          <MoneyRow
            key={handover.id}
            title={getMemberName(handover.collectorId)}
            hint={formatDateTime(handover.createdAt, project.timeZone)}
            amountCents={handover.countedCents}
            badge={
              <Badge
                {...describeDifference(handover.differenceCents, project)}
              />
            }
            onPress={() => openRecord('handovers', handover.id)}
          />
        )}
      />
    </Screen>
  );
}
