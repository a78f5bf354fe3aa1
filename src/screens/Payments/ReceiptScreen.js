import { isManager } from '@estatecrew/domain/core/roles.js';
import { describeReceipt } from '@estatecrew/domain/ledger/descriptions.js';
import { renderReceiptPages } from '@estatecrew/domain/ledger/printedPages.js';
import {
  canReverse,
  reverseReceipt,
} from '@estatecrew/domain/payments/reversals.js';
import { useContext, useState } from 'react';
import { View } from 'react-native';
import { PaneContext } from '../../components/layout/Pane.js';
import RecordLoader from '../../components/layout/RecordLoader.js';
import Screen from '../../components/layout/Screen.js';
import FactList from '../../components/lists/FactList.js';
import AmountRow from '../../components/lists/AmountRow.js';
import { formatReceiptNumber } from '../../components/records/fees/feeText.js';
import MoneyRow from '../../components/lists/MoneyRow.js';
import { useFormats } from '../../hooks/useFormats.js';
import { useMailAction } from '../../components/records/mail/mailActions.js';
import ReasonSheet from '../../components/sheets/ReasonSheet.js';
import AppText from '../../components/ui/AppText.js';
import Badge from '../../components/ui/Badge.js';
import Button from '../../components/ui/Button.js';
import Card from '../../components/ui/Card.js';
import Note from '../../components/ui/Note.js';
import { COLORS, TONES } from '../../constants/theme.js';
import { useAction } from '../../hooks/forms/useAction.js';
import { useMember, usePlatform, useRecord } from '../../store/context.js';
import { goBack, openRecord } from '../../utils/navigate.js';
import { joinParts } from '../../utils/text.js';
import { useReceiptGroup } from './hooks/useReceiptGroup.js';

function getTotalColor({ isCancelled, totalCents }) {
  if (isCancelled) {
    return COLORS.detail;
  }
  return totalCents < 0 ? COLORS.danger : TONES.green.text;
}

function getReversalCase({ kind, exceptionId }) {
  return kind === 'receipt' && exceptionId ? 'applied' : kind;
}

function Receipt({ receipt }) {
  const formats = useFormats();
  const { t, formatAmount } = formats;
  const { documentPrinter } = usePlatform();
  const closePane = useContext(PaneContext);
  const group = useReceiptGroup(receipt);
  const texts = describeReceipt(formats, group);
  const isReversible =
    isManager(useMember()) && canReverse(receipt) && !texts.isTemporary;
  const [isReversing, setIsReversing] = useState(false);
  const mail = useMailAction('receipt', receipt.id);
  const hasAddress = Boolean(useRecord('residents', receipt.residentId)?.email);
  const printReceipt = useAction(() =>
    documentPrinter.printDocument(renderReceiptPages(formats, [group])),
  );

  return (
    <Screen
      title={texts.title}
      subtitle={formats.project.name}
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
            onPress={() => (closePane ?? goBack)()}
          />
        </>
      }
    >
      <Card>
        {texts.isCancelled && (
          <Note tone="red" text={t('fees.receipt.cancelledNote')} />
        )}
        <View>
          <AppText variant="overline">{texts.totalLabel}</AppText>
          <AppText variant="figure" color={getTotalColor(texts)}>
            {formatAmount(texts.totalCents)}
          </AppText>
        </View>
        {texts.lines.map(({ label, amountCents, isCancelled, link }, index) => (
          <MoneyRow
            key={index}
            isFilled
            title={label}
            amountCents={amountCents}
            badge={
              isCancelled && (
                <Badge isUpperCase label={t('fees.receipt.states.reversed')} />
              )
            }
            onPress={() => openRecord(...link)}
          />
        ))}
        {texts.balanceCents !== null && (
          <AmountRow
            label={t('fees.receipt.balanceAfter')}
            value={formatAmount(texts.balanceCents)}
          />
        )}
        {receipt.repeatedReceiptNo && !receipt.reversalId && (
          <Note
            text={t('fees.payment.repeatedReference', {
              receipt: receipt.repeatedReceiptNo,
            })}
          />
        )}
      </Card>
      <Card>
        <FactList facts={texts.facts} />
        {texts.isTemporary && <Note text={t('fees.receipt.temporaryNote')} />}
        {hasAddress && <Button variant="pill" tone="blue" {...mail.button} />}
        {isReversible && (
          <Button
            variant="pill"
            tone="red"
            icon="close-circle-outline"
            label={t('commands.reverseReceipt')}
            onPress={() => setIsReversing(true)}
          />
        )}
      </Card>
      {mail.sheet}
      {isReversing && (
        <ReasonSheet
          command={reverseReceipt}
          record={receipt}
          subtitle={joinParts(
            formatReceiptNumber(receipt),
            formatAmount(receipt.amountCents),
          )}
          message={t(
            `fees.receipt.reverseMessages.${getReversalCase(receipt)}`,
          )}
          onClose={() => setIsReversing(false)}
        />
      )}
    </Screen>
  );
}

export default function ReceiptScreen({ route: { params } }) {
  const { t } = useFormats();
  return (
    <RecordLoader entity="receipts" id={params.id} title={t('screens.Receipt')}>
      {receipt => <Receipt receipt={receipt} />}
    </RecordLoader>
  );
}
