import { isManager } from '@estatecrew/domain/core/roles.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../../components/lists/EmptyState.js';
import ListScreen from '../../../components/lists/ListScreen.js';
import { useListHistory } from '../../../hooks/lists/useListHistory.js';
import { useListState } from '../../../hooks/lists/useListState.js';
import { useMemberName } from '../../../hooks/useMemberName.js';
import { useRecords } from '../../../hooks/useRecords.js';
import { useMember } from '../../../store/context.js';
import { useHandoverTable } from '../hooks/useHandoverTable.js';
import HandoverSheet from './HandoverSheet.js';

/** The wide layout of HandoverScreen: `balances`, and the past handovers of `collectorId` or of everyone. */
export default function HandoverTables({ balances, collectorId }) {
  const { t } = useTranslation();
  const canCount = isManager(useMember());
  const getMemberName = useMemberName();
  const [countedId, setCountedId] = useState(null);
  const counted = balances.find(({ id }) => id === countedId);
  const list = useListState({ tabs: ['held', 'past'] });
  const isPast = list.tab === 'past';
  const history = useListHistory('handovers', { collectorId }, isPast);
  const handovers = useRecords('handovers', {
    filter: { collectorId },
    sort: ['createdAt', 'id'],
    isDescending: true,
  });
  return (
    <ListScreen
      title={t('screens.Handover')}
      list={list}
      tabs={[
        { value: 'held', label: t('screens.CollectorCash') },
        { value: 'past', label: t('fees.handover.history') },
      ]}
      data={isPast ? handovers : balances}
      history={isPast ? history : undefined}
      table={useHandoverTable(
        isPast ? 'handovers' : 'cashBalances',
        canCount && setCountedId,
      )}
      empty={
        <EmptyState
          icon="cash-outline"
          title={t(isPast ? 'fees.handover.noHistory' : 'fees.handover.empty')}
          hint={t('fees.handover.emptyHint')}
        />
      }
    >
      {counted && (
        <HandoverSheet
          collectorId={counted.id}
          name={getMemberName(counted.id)}
          expectedCents={counted.cashCents}
          expectedEntryCount={counted.entryCount}
          onClose={() => setCountedId(null)}
        />
      )}
    </ListScreen>
  );
}
