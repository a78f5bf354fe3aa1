import {
  BILL_AGE_SORT,
  canManageFees,
  formatUnitLabel,
} from '@estatecrew/domain/billing/rules.js';
import { hasAnyRole } from '@estatecrew/domain/core/roles.js';
import { sumCents } from '@estatecrew/domain/money/money.js';
import { hasMovedOut } from '@estatecrew/domain/units/payers.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import RecordLoader from '../../components/layout/RecordLoader.js';
import Screen from '../../components/layout/Screen.js';
import HistoryCard from '../../components/lists/HistoryCard.js';
import AccountNotes from '../../components/records/fees/AccountNotes.js';
import AmountRow from '../../components/lists/AmountRow.js';
import BillRow from '../../components/records/bills/BillRow.js';
import CollectBar from '../../components/records/fees/CollectBar.js';
import PaymentSheet from '../../components/records/payments/PaymentSheet.js';
import ReceiptsCard from '../../components/records/payments/ReceiptsCard.js';
import { useUnitAccounts } from '../../components/records/fees/useUnitAccounts.js';
import UnitChargesCard from '../../components/records/charges/UnitChargesCard.js';
import VisitsCard from '../../components/records/fees/VisitsCard.js';
import VisitSheet from '../../components/records/fees/VisitSheet.js';
import OrderRow from '../../components/records/orders/OrderRow.js';
import ResidentRow from '../../components/records/units/ResidentRow.js';
import AppText from '../../components/ui/AppText.js';
import Button from '../../components/ui/Button.js';
import Card from '../../components/ui/Card.js';
import InfoRow from '../../components/ui/InfoRow.js';
import Note from '../../components/ui/Note.js';
import { useToday } from '../../hooks/useToday.js';
import { useMember, useProject, useRecord } from '../../store/context.js';
import { formatAmount, formatNumberInput } from '../../utils/money.js';
import { openRecord, openScreen } from '../../utils/navigate.js';
import ArchiveUnitSheet from './components/ArchiveUnitSheet.js';
import ChangeOwnerSheet from './components/ChangeOwnerSheet.js';
import UnitActionSheet from './components/UnitActionSheet.js';
import { describeBalance } from './utils/accountText.js';

const renderOrder = order => <OrderRow key={order.id} order={order} />;

function UnitSummary({ unit, accounts }) {
  const { t } = useTranslation();
  const project = useProject();
  const today = useToday();
  const area = useRecord('areas', unit.areaId);
  const sumBalances = isFormer =>
    sumCents(accounts, ({ resident, balanceCents }) =>
      hasMovedOut(resident, today) === isFormer ? balanceCents : 0,
    );
  return (
    <Card>
      <View>
        <AppText variant="overline">{t('fees.fields.balance')}</AppText>
        <AppText variant="figure">
          {formatAmount(sumBalances(false), project)}
        </AppText>
      </View>
      {sumBalances(true) > 0 && (
        <AmountRow
          label={t('unitResidents.formerDebt')}
          value={formatAmount(sumBalances(true), project)}
        />
      )}
      {unit.archivedAt && <Note text={t('unitArchive.note')} />}
      {accounts.map(account => (
        <AccountNotes key={account.id} account={account} />
      ))}
      <InfoRow
        icon="resize-outline"
        text={
          unit.floorAreaM2 &&
          t('fees.units.floorArea', {
            area: formatNumberInput(unit.floorAreaM2),
          })
        }
      />
      <InfoRow icon="map-outline" text={area?.name} />
      <InfoRow icon="document-text-outline" text={unit.note} />
    </Card>
  );
}

function UnitDetail({ unit }) {
  const { t } = useTranslation();
  const project = useProject();
  const member = useMember();
  const canManage = canManageFees(member);
  const accounts = useUnitAccounts(unit.id);
  const today = useToday();
  const payer =
    accounts.find(
      each => each.balanceCents > 0 && !hasMovedOut(each.resident, today),
    ) ?? accounts[0];
  const [sheet, setSheet] = useState(null);
  const onClose = () => setSheet(null);
  const sheetProps = { unit, residentId: payer?.id, onClose };
  const filter = { unitId: unit.id };

  return (
    <Screen
      title={formatUnitLabel(unit)}
      subtitle={project.name}
      actions={[
        {
          icon: 'ellipsis-vertical',
          label: t('common.moreActions'),
          onPress: () => setSheet('menu'),
        },
      ]}
      footer={
        payer && (
          <CollectBar
            account={payer}
            label={t('commands.recordReceipt')}
            onOpenSheet={setSheet}
          />
        )
      }
    >
      <UnitSummary unit={unit} accounts={accounts} />
      <Card title={t('unitResidents.title')} icon="people">
        {accounts.map(account => (
          <ResidentRow
            key={account.id}
            resident={account.resident}
            detail={describeBalance(account, project)}
            onPress={() => openRecord('residents', account.id)}
          />
        ))}
        {canManage && (
          <Button
            variant="pill"
            icon="person-add-outline"
            label={t('commands.createResident')}
            onPress={() => openScreen('ResidentForm', filter)}
          />
        )}
      </Card>
      <HistoryCard
        entity="bills"
        filter={filter}
        sort={BILL_AGE_SORT}
        title={t('screens.Bills')}
        icon="receipt"
        emptyText={t('fees.bills.empty')}
        renderRow={bill => (
          <BillRow
            key={bill.id}
            bill={bill}
            showsDebtor={accounts.length > 1}
          />
        )}
      />
      <ReceiptsCard filter={filter} emptyText={t('fees.payment.empty')} />
      <VisitsCard filter={filter} />
      <UnitChargesCard unitId={unit.id} />
      <HistoryCard
        entity="orders"
        filter={filter}
        title={t('screens.Orders')}
        icon="construct"
        // Finance staff see only their own orders, so the unit may have others.
        emptyText={hasAnyRole(member, ['service']) && t('fees.units.noOrders')}
        renderRow={renderOrder}
      />
      {sheet === 'payment' && <PaymentSheet {...sheetProps} />}
      {sheet === 'visit' && <VisitSheet {...sheetProps} />}
      {sheet === 'owner' && <ChangeOwnerSheet unit={unit} onClose={onClose} />}
      {sheet === 'archive' && (
        <ArchiveUnitSheet unit={unit} onClose={onClose} />
      )}
      {sheet === 'menu' && (
        <UnitActionSheet
          unit={unit}
          accounts={accounts}
          onOpenSheet={setSheet}
          onClose={onClose}
        />
      )}
    </Screen>
  );
}

export default function UnitDetailScreen({ route: { params } }) {
  const { t } = useTranslation();
  return (
    <RecordLoader entity="units" id={params.id} title={t('screens.UnitDetail')}>
      {unit => <UnitDetail unit={unit} />}
    </RecordLoader>
  );
}
