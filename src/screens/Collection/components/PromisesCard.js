import {
  canManageFees,
  formatUnitLabel,
} from '@estatecrew/domain/billing/rules.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Row from '../../../components/layout/Row.js';
import AgendaCard from '../../../components/lists/AgendaCard.js';
import MoneyRow from '../../../components/lists/MoneyRow.js';
import { useUnitAccounts } from '../../../components/records/fees/useUnitAccounts.js';
import CallButton from '../../../components/records/units/CallButton.js';
import { useRecords } from '../../../hooks/useRecords.js';
import { useToday } from '../../../hooks/useToday.js';
import { useMember, useRecord } from '../../../store/context.js';
import { openRecord, openScreen } from '../../../utils/navigate.js';

const MAX_ROW_COUNT = 3;

function PromiseRow({ resident }) {
  const unit = useRecord('units', resident.unitId);
  const account = useUnitAccounts(resident.unitId).find(
    ({ id }) => id === resident.id,
  );
  return (
    unit &&
    account && (
      <Row>
        <View style={styles.row}>
          <MoneyRow
            title={formatUnitLabel(unit)}
            hint={resident.name}
            amountCents={account.balanceCents}
            onPress={() => openRecord('residents', resident.id)}
          />
        </View>
        <CallButton resident={resident} />
      </Row>
    )
  );
}

/** The unpaid promises for today: those made to a clerk, and all of them for the office. */
export default function PromisesCard() {
  const { t } = useTranslation();
  const member = useMember();
  const today = useToday();
  const residents = useRecords('residents', {
    filter: { promise: { ne: null } },
    sort: ['id'],
  }).filter(
    ({ promise }) =>
      promise.promisedOn === today &&
      (canManageFees(member) || promise.collectorId === member.id),
  );
  return (
    residents.length > 0 && (
      <AgendaCard
        title={t('fees.collection.promisesToday')}
        link={{
          label: t('desk.home.showAll', { total: residents.length }),
          onPress: () =>
            openScreen('Collection', { tab: 'all', state: 'promised' }),
        }}
      >
        {residents.slice(0, MAX_ROW_COUNT).map(resident => (
          <PromiseRow key={resident.id} resident={resident} />
        ))}
      </AgendaCard>
    )
  );
}

const styles = StyleSheet.create({ row: { flex: 1 } });
