import { voidBill } from '@estatecrew/domain/billing/bills.js';
import {
  canManageFees,
  formatUnitLabel,
  getBalanceCents,
  isBillOpen,
} from '@estatecrew/domain/billing/rules.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ActionSheet from '../../components/sheets/ActionSheet.js';
import AppText from '../../components/ui/AppText.js';
import Button from '../../components/ui/Button.js';
import Card from '../../components/ui/Card.js';
import Note from '../../components/ui/Note.js';
import ProgressBar from '../../components/ui/ProgressBar.js';
import RecordLoader from '../../components/layout/RecordLoader.js';
import Row from '../../components/layout/Row.js';
import Screen from '../../components/layout/Screen.js';
import { TONES } from '../../constants/theme.js';
import { useMemberName } from '../../hooks/useMemberName.js';
import { openScreen } from '../../utils/navigate.js';
import { useMember, useProject, useRecord } from '../../store/context.js';
import { formatAmount } from '../../utils/money.js';
import { joinParts } from '../../utils/text.js';
import AssignCollectorSheet from '../../components/records/fees/AssignCollectorSheet.js';
import BillStatusBadge from '../../components/records/fees/BillStatusBadge.js';
import FactList from '../../components/lists/FactList.js';
import { formatCharge } from '../../components/records/fees/feeText.js';
import PaymentsCard from '../../components/records/fees/PaymentsCard.js';
import PaymentSheet from '../../components/records/fees/PaymentSheet.js';
import ReasonSheet from '../../components/sheets/ReasonSheet.js';
import UnitLink from '../../components/records/units/UnitLink.js';

function BillDetail({ bill }) {
  const { t } = useTranslation();
  const project = useProject();
  const unit = useRecord('units', bill.unitId);
  const getMemberName = useMemberName();
  const canManage = canManageFees(useMember()) && isBillOpen(bill);
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);
  const isUnpaid = bill.status === 'unpaid';

  return (
    <Screen
      title={formatCharge(bill)}
      subtitle={unit && joinParts(formatUnitLabel(unit), unit.ownerName)}
      actions={[
        canManage && {
          icon: 'ellipsis-vertical',
          label: t('common.moreActions'),
          onPress: () => setSheet('menu'),
        },
      ]}
      footer={
        unit &&
        isBillOpen(bill) && (
          <Button
            grow
            icon="cash-outline"
            label={t('commands.recordPayment')}
            onPress={() => setSheet('payment')}
          />
        )
      }
    >
      <Card>
        <View>
          <Row isSpread>
            <AppText variant="overline">{t('fees.fields.balance')}</AppText>
            <BillStatusBadge status={bill.status} />
          </Row>
          <AppText variant="figure">
            {formatAmount(getBalanceCents(bill), project)}
          </AppText>
        </View>
        <ProgressBar
          fraction={bill.paidCents / bill.amountCents}
          color={TONES.green.text}
        />
        <FactList
          facts={[
            [t('fees.fields.billed'), formatAmount(bill.amountCents, project)],
            [t('fees.fields.received'), formatAmount(bill.paidCents, project)],
            [
              t('fees.fields.collector'),
              bill.collectorId
                ? getMemberName(bill.collectorId)
                : t('fees.bills.unassigned'),
            ],
          ]}
        />
        {bill.status === 'paid' && (
          <Note tone="green" text={t('fees.bills.paidInFull')} />
        )}
        {bill.voidReason && (
          <Note
            text={t('fees.bills.voidReason', { reason: bill.voidReason })}
          />
        )}
        <UnitLink unitId={bill.unitId} />
      </Card>
      <PaymentsCard filter={{ billId: bill.id }} />
      {sheet === 'payment' && (
        <PaymentSheet unit={unit} bill={bill} onClose={closeSheet} />
      )}
      {sheet === 'collector' && (
        <AssignCollectorSheet billIds={[bill.id]} onClose={closeSheet} />
      )}
      {sheet === 'void' && (
        <ReasonSheet
          command={voidBill}
          record={bill}
          subtitle={formatCharge(bill)}
          message={t('fees.bills.voidMessage')}
          onClose={closeSheet}
        />
      )}
      {sheet === 'menu' && (
        <ActionSheet
          subtitle={
            isUnpaid ? formatCharge(bill) : t('errors.bill_has_payments')
          }
          onClose={closeSheet}
          actions={[
            isUnpaid && {
              icon: 'create',
              title: t('commands.editBill'),
              onPress: () => openScreen('BillForm', { id: bill.id }),
            },
            {
              icon: 'person-add',
              tone: 'violet',
              title: t('commands.assignCollector'),
              onPress: () => setSheet('collector'),
            },
            isUnpaid && {
              icon: 'ban',
              tone: 'red',
              title: t('commands.voidBill'),
              onPress: () => setSheet('void'),
            },
          ]}
        />
      )}
    </Screen>
  );
}

export default function BillDetailScreen({ route: { params } }) {
  const { t } = useTranslation();
  return (
    <RecordLoader entity="bills" id={params.id} title={t('screens.BillDetail')}>
      {bill => <BillDetail bill={bill} />}
    </RecordLoader>
  );
}
