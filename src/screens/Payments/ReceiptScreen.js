import { isManager } from '@estatecrew/domain/core/roles.js';
import {
  canReverse,
  reversePayment,
} from '@estatecrew/domain/payments/payments.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ActionSheet from '../../components/sheets/ActionSheet.js';
import AppText from '../../components/ui/AppText.js';
import Button from '../../components/ui/Button.js';
import Card from '../../components/ui/Card.js';
import Note from '../../components/ui/Note.js';
import RecordLoader from '../../components/layout/RecordLoader.js';
import Screen from '../../components/layout/Screen.js';
import { COLORS, TONES } from '../../constants/theme.js';
import { useAction } from '../../hooks/forms/useAction.js';
import { goBack, openRecord } from '../../utils/navigate.js';
import {
  useMember,
  usePlatform,
  useProject,
  useRecord,
} from '../../store/context.js';
import { formatAmount } from '../../utils/money.js';
import { joinParts } from '../../utils/text.js';
import AmountRow from '../../components/records/fees/AmountRow.js';
import FactList from '../../components/lists/FactList.js';
import MoneyRow from '../../components/records/fees/MoneyRow.js';
import PaymentBadge, {
  getPaymentState,
} from '../../components/records/fees/PaymentBadge.js';
import { createReceiptPage } from '../../components/records/fees/printedPages.js';
import ReasonSheet from '../../components/sheets/ReasonSheet.js';
import { useReceipt } from './hooks/useReceipt.js';

function openShare(share) {
  if (getPaymentState(share) === 'exception') {
    openRecord('paymentExceptions', share.id);
  } else {
    openRecord('bills', share.billId);
  }
}

function Receipt({ record }) {
  const { t } = useTranslation();
  const { documentPrinter } = usePlatform();
  const project = useProject();
  const receipt = useReceipt(record);
  const reversibleLines = isManager(useMember())
    ? receipt.lines.filter(({ share }) => share.receiptNo && canReverse(share))
    : [];
  const [isChoosingLine, setIsChoosingLine] = useState(false);
  const [reversedLine, setReversedLine] = useState(null);
  const printReceipt = useAction(() =>
    documentPrinter.printDocument(createReceiptPage(project, receipt)),
  );
  const describeShare = ({ receiptNo, amountCents }) =>
    joinParts(receiptNo, formatAmount(amountCents, project));

  return (
    <Screen
      title={receipt.title}
      subtitle={project.name}
      actions={[
        reversibleLines.length > 0 && {
          icon: 'arrow-undo-outline',
          label: t('commands.reversePayment'),
          onPress: () =>
            reversibleLines.length > 1
              ? setIsChoosingLine(true)
              : setReversedLine(reversibleLines[0]),
        },
      ]}
      footer={
        <>
          <Button
            grow
            variant="secondary"
            icon="share-outline"
            label={t('fees.receipt.print')}
            onPress={printReceipt}
          />
          <Button
            grow
            icon="checkmark"
            label={t('common.done')}
            onPress={goBack}
          />
        </>
      }
    >
      <Card>
        <View>
          <AppText variant="overline">
            {record.reversedPaymentId
              ? t('fees.receipt.states.reversed')
              : t('fees.fields.received')}
          </AppText>
          <AppText
            variant="figure"
            color={record.reversedPaymentId ? COLORS.danger : TONES.green.text}
          >
            {receipt.total}
          </AppText>
        </View>
        {receipt.lines.map(({ share, label }) => (
          <MoneyRow
            key={share.id}
            isFilled
            title={label}
            amountCents={share.amountCents}
            badge={<PaymentBadge payment={share} />}
            onPress={() => openShare(share)}
          />
        ))}
        {receipt.balance && (
          <AmountRow label={receipt.balance[0]} value={receipt.balance[1]} />
        )}
      </Card>
      <Card>
        <FactList facts={receipt.facts} />
        {receipt.isTemporary && <Note text={t('fees.receipt.temporaryNote')} />}
      </Card>
      {isChoosingLine && (
        <ActionSheet
          title={t('commands.reversePayment')}
          actions={reversibleLines.map(line => ({
            icon: 'arrow-undo',
            tone: 'red',
            title: describeShare(line.share),
            hint: line.label,
            onPress: () => setReversedLine(line),
          }))}
          onClose={() => setIsChoosingLine(false)}
        />
      )}
      {reversedLine && (
        <ReasonSheet
          command={reversePayment}
          record={reversedLine.share}
          subtitle={describeShare(reversedLine.share)}
          message={t('fees.receipt.reverseMessage')}
          onClose={() => setReversedLine(null)}
        />
      )}
    </Screen>
  );
}

/** `id` names a payment, or the payment exception that the payment became. */
export default function ReceiptScreen({ route: { params } }) {
  const { t } = useTranslation();
  const exception = useRecord('paymentExceptions', params.id);
  return (
    <RecordLoader
      entity={exception ? 'paymentExceptions' : 'payments'}
      id={params.id}
      title={t('screens.Receipt')}
    >
      {record => <Receipt record={record} />}
    </RecordLoader>
  );
}
