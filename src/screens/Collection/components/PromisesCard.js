import {
  canManageFees,
  formatUnitLabel,
} from '@estatecrew/domain/billing/rules.js';
import { createAccountReader } from '@estatecrew/domain/ledger/accounts.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Row from '../../../components/layout/Row.js';
import AgendaCard from '../../../components/lists/AgendaCard.js';
import MoneyRow from '../../../components/lists/MoneyRow.js';
import CallButton from '../../../components/records/units/CallButton.js';
import { useRecords } from '../../../hooks/useRecords.js';
import { useToday } from '../../../hooks/useToday.js';
import { useMember, useRecord } from '../../../store/context.js';
import { openRecord, openScreen } from '../../../utils/navigate.js';

const MAX_ROW_COUNT = 3;

function PromiseRow({ account: { resident, balanceCents } }) {
  const unit = useRecord('units', resident.unitId);
  return (
    unit && (
      <Row>
        <View style={styles.row}>
          <MoneyRow
            title={formatUnitLabel(unit)}
            hint={resident.name}
            amountCents={balanceCents}
            onPress={() => openRecord('residents', resident.id)}
          />
        </View>
        <CallButton resident={resident} />
      </Row>
    )
  );
}

function LargestPromises({ residents }) {
  const { t } = useTranslation();
  const today = useToday();
  const bills = useRecords('bills', {
    filter: { residentId: { in: residents.map(({ id }) => id) } },
  });
  const accounts = residents
    .map(createAccountReader({ bills }, today))
    .sort((first, second) => second.balanceCents - first.balanceCents);
  return (
    <AgendaCard
      title={t('fees.collection.promisesToday')}
      link={{
        label: t('desk.home.showAll', { total: accounts.length }),
        onPress: () =>
          openScreen('Collection', { tab: 'all', state: 'promised' }),
      }}
    >
      {accounts.slice(0, MAX_ROW_COUNT).map(account => (
        <PromiseRow key={account.id} account={account} />
      ))}
    </AgendaCard>
  );
}

/** The unpaid promises for today, the largest debts first: those made to a clerk, and all of them for the office. */
export default function PromisesCard() {
  const member = useMember();
  const today = useToday();
  const residents = useRecords('residents', {
    filter: { promise: { ne: null } },
    sort: ['createdAt', 'id'],
  }).filter(
    ({ promise }) =>
      promise.promisedOn === today &&
      (canManageFees(member) || promise.collectorId === member.id),
  );
  return residents.length > 0 && <LargestPromises residents={residents} />;
}

const styles = StyleSheet.create({ row: { flex: 1 } });
