import { isManager } from '@estatecrew/domain/core/roles.js';
import { getUnresolvedCents } from '@estatecrew/domain/billing/rules.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/ui/AppText.js';
import Badge from '../../components/ui/Badge.js';
import Button from '../../components/ui/Button.js';
import Card from '../../components/ui/Card.js';
import InfoRow from '../../components/ui/InfoRow.js';
import Note from '../../components/ui/Note.js';
import RecordLoader from '../../components/layout/RecordLoader.js';
import Row from '../../components/layout/Row.js';
import Screen from '../../components/layout/Screen.js';
import { useMemberName } from '../../hooks/useMemberName.js';
import { openRecord } from '../../utils/navigate.js';
import { useMember, useProject, useRecord } from '../../store/context.js';
import { formatDateTime } from '../../utils/dates.js';
import { formatAmount } from '../../utils/money.js';
import ApplyExceptionSheet from './components/ApplyExceptionSheet.js';
import FactList from '../../components/lists/FactList.js';
import {
  formatMethod,
  formatStoredCharges,
} from '../../components/records/fees/feeText.js';
import ReceiptsCard from '../../components/records/payments/ReceiptsCard.js';
import CreditExceptionSheet from './components/CreditExceptionSheet.js';
import RefundExceptionSheet from './components/RefundExceptionSheet.js';
import UnitLink from '../../components/records/units/UnitLink.js';

function PaymentException({ exception }) {
  const { t } = useTranslation();
  const project = useProject();
  const getMemberName = useMemberName();
  const payer = useRecord('residents', exception.residentId);
  const isOpen = exception.status === 'open';
  const canResolve = isManager(useMember()) && isOpen;
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);
  const formatPart = cents => cents > 0 && formatAmount(cents, project);
  const unresolvedAmount = formatPart(getUnresolvedCents(exception));

  return (
    <Screen
      title={t('screens.PaymentException')}
      subtitle={exception.temporaryReceiptNo}
      footer={
        canResolve && (
          <>
            <Button
              grow
              variant="secondary"
              label={t('commands.refundException')}
              onPress={() => setSheet('refund')}
            />
            <Button
              grow
              label={t('commands.applyException')}
              onPress={() => setSheet('apply')}
            />
          </>
        )
      }
    >
      <Card>
        <View>
          <Row isSpread wraps>
            <AppText variant="overline">{t('fees.fields.received')}</AppText>
            <Badge
              isUpperCase
              tone={isOpen ? 'amber' : 'green'}
              label={t(`fees.exceptions.statuses.${exception.status}`)}
            />
          </Row>
          <AppText variant="figure">
            {formatAmount(exception.amountCents, project)}
          </AppText>
        </View>
        <Note text={t(`fees.exceptions.reasons.${exception.reason}`)} />
        <FactList
          facts={[
            [t('fees.fields.payer'), payer?.name],
            [
              t('fees.fields.meantFor'),
              formatStoredCharges(exception.description),
            ],
            [t('fees.fields.collector'), getMemberName(exception.collectorId)],
            [t('fees.fields.method'), formatMethod(exception)],
            [t('fees.fields.reference'), exception.reference],
            [
              t('fees.fields.time'),
              formatDateTime(exception.at, project.timeZone),
            ],
            [t('fees.fields.applied'), formatPart(exception.appliedCents)],
            [t('fees.fields.refunded'), formatPart(exception.refundedCents)],
            [
              t('fees.receipt.heldParts.cancelled'),
              formatPart(exception.reversedCents),
            ],
            [t('fees.fields.note'), exception.refundNote],
            [
              t('fees.fields.unresolved'),
              exception.appliedCents > 0 && unresolvedAmount,
            ],
          ]}
        />
        <View>
          <UnitLink unitId={exception.unitId} />
          <InfoRow
            icon="receipt-outline"
            text={exception.billId && t('fees.exceptions.openBill')}
            onPress={() => openRecord('bills', exception.billId)}
          />
          <InfoRow
            icon="cash-outline"
            text={t('fees.exceptions.openReceipt')}
            onPress={() => openRecord('receipts', exception.id)}
          />
        </View>
        {canResolve && (
          <Button
            variant="pill"
            tone="green"
            icon="wallet-outline"
            label={t('commands.creditException')}
            onPress={() => setSheet('credit')}
          />
        )}
      </Card>
      <ReceiptsCard filter={{ exceptionId: exception.id }} />
      {sheet === 'apply' && (
        <ApplyExceptionSheet exception={exception} onClose={closeSheet} />
      )}
      {sheet === 'refund' && (
        <RefundExceptionSheet exception={exception} onClose={closeSheet} />
      )}
      {sheet === 'credit' && (
        <CreditExceptionSheet exception={exception} onClose={closeSheet} />
      )}
    </Screen>
  );
}

export default function PaymentExceptionScreen({ route: { params } }) {
  const { t } = useTranslation();
  return (
    <RecordLoader
      entity="paymentExceptions"
      id={params.id}
      title={t('screens.PaymentException')}
    >
      {exception => <PaymentException exception={exception} />}
    </RecordLoader>
  );
}
