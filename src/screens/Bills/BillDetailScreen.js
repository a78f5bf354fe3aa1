import { voidBill } from '@estatecrew/domain/billing/corrections.js';
import {
  canManageFees,
  canVoidBill,
  formatUnitLabel,
  getBalanceCents,
  isBillOpen,
} from '@estatecrew/domain/billing/rules.js';
import { listCalculationFacts } from '@estatecrew/domain/charges/descriptions.js';
import { listBillLines } from '@estatecrew/domain/ledger/descriptions.js';
import { renderBillPages } from '@estatecrew/domain/ledger/printedPages.js';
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
import { openRecord, openScreen } from '../../utils/navigate.js';
import {
  useMember,
  usePlatform,
  useProject,
  useRecord,
} from '../../store/context.js';
import { formatAmount } from '../../utils/money.js';
import { joinParts } from '../../utils/text.js';
import AssignCollectorSheet from '../../components/records/bills/AssignCollectorSheet.js';
import BillStatusBadge from '../../components/records/bills/BillStatusBadge.js';
import FactList from '../../components/lists/FactList.js';
import { formatCharge } from '../../components/records/fees/feeText.js';
import AmountRow from '../../components/lists/AmountRow.js';
import { useFormats } from '../../hooks/useFormats.js';
import PaymentSheet from '../../components/records/payments/PaymentSheet.js';
import { useMailAction } from '../../components/records/mail/mailActions.js';
import ReasonSheet from '../../components/sheets/ReasonSheet.js';
import OrderLink from '../../components/records/orders/OrderLink.js';
import UnitLink from '../../components/records/units/UnitLink.js';
import InfoRow from '../../components/ui/InfoRow.js';
import { useAction } from '../../hooks/forms/useAction.js';
import AdjustBillSheet from './components/AdjustBillSheet.js';
import BillPaymentsCard from './components/BillPaymentsCard.js';

function BillDetail({ bill }) {
  const { t } = useTranslation();
  const project = useProject();
  const unit = useRecord('units', bill.unitId);
  const getMemberName = useMemberName();
  const canManage = canManageFees(useMember()) && bill.status !== 'void';
  const resident = useRecord('residents', bill.residentId);
  const { documentPrinter } = usePlatform();
  const formats = useFormats();
  // The last line is the balance, which heads the card.
  const lines = listBillLines(formats, bill).slice(0, -1);
  const printBill = useAction(() =>
    documentPrinter.printDocument(
      renderBillPages(formats, [{ bill, unit, resident }]),
    ),
  );
  const mail = useMailAction('bill', bill.id);
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);
  const isUnpaid = bill.status === 'unpaid';

  return (
    <Screen
      title={formatCharge(bill)}
      subtitle={unit && joinParts(formatUnitLabel(unit), bill.debtorName)}
      actions={[
        {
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
          <Row isSpread wraps>
            <AppText variant="overline">{t('fees.fields.balance')}</AppText>
            <BillStatusBadge status={bill.status} dueDate={bill.dueDate} />
          </Row>
          <AppText variant="figure">
            {formatAmount(getBalanceCents(bill), project)}
          </AppText>
        </View>
        <ProgressBar
          fraction={bill.amountCents && bill.paidCents / bill.amountCents}
          color={TONES.green.text}
        />
        {lines.map(({ label, amountCents }, index) => (
          <AmountRow
            key={index}
            label={label}
            value={formatAmount(amountCents, project)}
          />
        ))}
        <FactList
          facts={[
            ...listCalculationFacts(formats, bill),
            [t('fees.fields.dueDate'), formats.formatDate(bill.dueDate)],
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
        {bill.status === 'void' && (
          <Note
            text={t('fees.bills.voidReason', {
              reason: bill.voidReason ?? t('fees.entryKinds.proration'),
            })}
          />
        )}
        <View>
          <UnitLink unitId={bill.unitId} />
          <OrderLink
            id={bill.orderId}
            icon="clipboard-outline"
            label={t('screens.OrderDetail')}
          />
          <InfoRow
            icon="person-outline"
            text={joinParts(t('screens.Account'), bill.debtorName)}
            onPress={() => openRecord('residents', bill.residentId)}
          />
        </View>
      </Card>
      <BillPaymentsCard bill={bill} />
      {mail.sheet}
      {sheet === 'adjust' && (
        <AdjustBillSheet bill={bill} onClose={closeSheet} />
      )}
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
            canManage && !canVoidBill(bill)
              ? t('errors.bill_has_payments')
              : formatCharge(bill)
          }
          onClose={closeSheet}
          actions={[
            {
              icon: 'print',
              tone: 'amber',
              title: t('fees.receipt.print'),
              onPress: printBill,
            },
            bill.status !== 'void' && mail.row,
            canManage && {
              icon: 'options',
              tone: 'green',
              title: t('commands.adjustBill'),
              hint: t('fees.bills.adjustHint'),
              onPress: () => setSheet('adjust'),
            },
            canManage &&
              isUnpaid && {
                icon: 'create',
                title: t('commands.editBill'),
                onPress: () => openScreen('BillForm', { id: bill.id }),
              },
            canManage &&
              isBillOpen(bill) && {
                icon: 'person-add',
                tone: 'violet',
                title: t('commands.assignCollector'),
                onPress: () => setSheet('collector'),
              },
            canManage &&
              canVoidBill(bill) && {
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
