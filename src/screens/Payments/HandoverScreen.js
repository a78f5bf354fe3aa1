import { isManager } from '@estatecrew/domain/core/roles.js';
import { listHandoverEntries } from '@estatecrew/domain/payments/handovers.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Badge from '../../components/ui/Badge.js';
import EmptyState from '../../components/lists/EmptyState.js';
import Note from '../../components/ui/Note.js';
import Screen from '../../components/layout/Screen.js';
import { useMemberName } from '../../hooks/useMemberName.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useMember, useProject } from '../../store/context.js';
import { formatDateTime } from '../../utils/dates.js';
import CollectorTotalsCard from './components/CollectorTotalsCard.js';
import { describeDifference } from '../../components/records/fees/feeText.js';
import HistoryCard from '../../components/lists/HistoryCard.js';
import MoneyRow from '../../components/records/fees/MoneyRow.js';

function groupByCollector(entries) {
  const groups = {};
  entries.forEach(entry =>
    (groups[entry.record.collectorId] ??= []).push(entry),
  );
  return Object.keys(groups)
    .sort()
    .map(collectorId => [collectorId, groups[collectorId]]);
}

/** A manager sees every collector; a clerk sees their own money. */
export default function HandoverScreen() {
  const { t } = useTranslation();
  const member = useMember();
  const project = useProject();
  const getMemberName = useMemberName();
  const filter = { collectorId: isManager(member) ? undefined : member.id };
  const query = {
    filter: { ...filter, closedAt: null },
    sort: ['at', 'id'],
    isDescending: true,
  };
  const groups = groupByCollector(
    listHandoverEntries(
      useRecords('payments', query),
      useRecords('paymentExceptions', query),
    ),
  );

  return (
    <Screen
      title={t('screens.Handover')}
      subtitle={t('fees.handover.subtitle')}
    >
      {groups.map(([collectorId, entries]) => (
        <CollectorTotalsCard
          key={collectorId}
          collectorId={collectorId}
          entries={entries}
        />
      ))}
      {groups.length === 0 && (
        <EmptyState
          icon="cash-outline"
          title={t('fees.handover.empty')}
          hint={t('fees.handover.emptyHint')}
        />
      )}
      <HistoryCard
        entity="handovers"
        filter={filter}
        title={t('fees.handover.history')}
        icon="time"
        renderRow={handover => (
          <View key={handover.id}>
            <MoneyRow
              title={getMemberName(handover.collectorId)}
              hint={[
                formatDateTime(handover.createdAt, project.timeZone),
                t('fees.handover.countedBy', {
                  name: getMemberName(handover.managerId),
                }),
              ].join('\n')}
              amountCents={handover.countedCents}
              badge={
                <Badge
                  {...describeDifference(handover.differenceCents, project)}
                />
              }
            />
            {handover.note && <Note text={handover.note} />}
          </View>
        )}
      />
    </Screen>
  );
}
