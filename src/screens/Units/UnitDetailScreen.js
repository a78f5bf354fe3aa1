import { sumCents } from '@estatecrew/domain/money/money.js';
import {
  BILL_AGE_SORT,
  formatUnitLabel,
  getBalanceCents,
} from '@estatecrew/domain/billing/rules.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/ui/AppText.js';
import Button from '../../components/ui/Button.js';
import Card from '../../components/ui/Card.js';
import InfoRow from '../../components/ui/InfoRow.js';
import ListRow from '../../components/lists/ListRow.js';
import Note from '../../components/ui/Note.js';
import RecordLoader from '../../components/layout/RecordLoader.js';
import Screen from '../../components/layout/Screen.js';
import { useMemberName } from '../../hooks/useMemberName.js';
import { openRecord } from '../../utils/navigate.js';
import { useProject } from '../../store/context.js';
import { formatDateTime, formatMonth } from '../../utils/dates.js';
import { formatAmount, formatNumberInput } from '../../utils/money.js';
import { callPhone } from '../../utils/phoneCalls.js';
import { joinParts } from '../../utils/text.js';
import OrderRow from '../../components/records/orders/OrderRow.js';
import BillStatusBadge from '../../components/records/fees/BillStatusBadge.js';
import { formatVisit } from '../../components/records/fees/feeText.js';
import HistoryCard from '../../components/lists/HistoryCard.js';
import MoneyRow from '../../components/records/fees/MoneyRow.js';
import OpenExceptionNote from '../../components/records/fees/OpenExceptionNote.js';
import PaymentsCard from '../../components/records/fees/PaymentsCard.js';
import PaymentSheet from '../../components/records/fees/PaymentSheet.js';
import ArchiveUnitSheet from './components/ArchiveUnitSheet.js';
import UnitActionSheet from './components/UnitActionSheet.js';
import { useOpenBills } from '../../components/records/fees/useOpenBills.js';
import VisitSheet from '../../components/records/fees/VisitSheet.js';

const renderBill = bill => (
  <MoneyRow
    key={bill.id}
    title={bill.item}
    hint={formatMonth(bill.period)}
    amountCents={getBalanceCents(bill) || bill.amountCents}
    badge={<BillStatusBadge status={bill.status} />}
    onPress={() => openRecord('bills', bill.id)}
  />
);

const renderOrder = order => <OrderRow key={order.id} order={order} />;

function UnitDetail({ unit }) {
  const { t } = useTranslation();
  const project = useProject();
  const getMemberName = useMemberName();
  const balanceCents = sumCents(useOpenBills(unit.id), getBalanceCents);
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);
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
        balanceCents > 0 && (
          <>
            <Button
              grow
              variant="secondary"
              icon="walk-outline"
              label={t('fees.collection.visit')}
              onPress={() => setSheet('visit')}
            />
            <Button
              grow={2}
              icon="cash-outline"
              label={t('commands.recordPayment')}
              onPress={() => setSheet('payment')}
            />
          </>
        )
      }
    >
      <Card>
        <View>
          <AppText variant="overline">{t('fees.fields.balance')}</AppText>
          <AppText variant="figure">
            {formatAmount(balanceCents, project)}
          </AppText>
        </View>
        {unit.archivedAt && <Note text={t('unitArchive.note')} />}
        <OpenExceptionNote unitId={unit.id} />
        <InfoRow icon="person-outline" text={unit.ownerName} />
        <InfoRow
          icon="resize-outline"
          text={
            unit.floorAreaM2 &&
            t('fees.units.floorArea', {
              area: formatNumberInput(unit.floorAreaM2),
            })
          }
        />
        <InfoRow
          icon="call-outline"
          text={unit.ownerPhone}
          onPress={() => callPhone(unit.ownerPhone)}
        />
      </Card>
      <HistoryCard
        entity="bills"
        filter={filter}
        sort={BILL_AGE_SORT}
        title={t('screens.Bills')}
        icon="receipt"
        emptyText={t('fees.bills.empty')}
        renderRow={renderBill}
      />
      <PaymentsCard filter={filter} />
      <HistoryCard
        entity="visits"
        filter={filter}
        title={t('fees.visit.listTitle')}
        icon="walk"
        renderRow={visit => (
          <View key={visit.id}>
            <ListRow
              title={formatVisit(visit)}
              hint={joinParts(
                getMemberName(visit.collectorId),
                formatDateTime(visit.createdAt, project.timeZone),
              )}
            />
            {visit.note && <Note text={visit.note} />}
          </View>
        )}
      />
      <HistoryCard
        entity="orders"
        filter={filter}
        title={t('screens.Orders')}
        icon="construct"
        emptyText={t('fees.units.noOrders')}
        renderRow={renderOrder}
      />
      {sheet === 'payment' && <PaymentSheet unit={unit} onClose={closeSheet} />}
      {sheet === 'visit' && <VisitSheet unit={unit} onClose={closeSheet} />}
      {sheet === 'menu' && (
        <UnitActionSheet
          unit={unit}
          onArchive={() => setSheet('archive')}
          onClose={closeSheet}
        />
      )}
      {sheet === 'archive' && (
        <ArchiveUnitSheet unit={unit} onClose={closeSheet} />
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
