import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import RecordLoader from '../../components/layout/RecordLoader.js';
import Row from '../../components/layout/Row.js';
import Screen from '../../components/layout/Screen.js';
import FactList from '../../components/lists/FactList.js';
import AmountRow from '../../components/lists/AmountRow.js';
import {
  formatCharge,
  formatMethod,
  formatStoredCharges,
} from '../../components/records/fees/feeText.js';
import AppText from '../../components/ui/AppText.js';
import Badge from '../../components/ui/Badge.js';
import Button from '../../components/ui/Button.js';
import Card from '../../components/ui/Card.js';
import InfoRow from '../../components/ui/InfoRow.js';
import Note from '../../components/ui/Note.js';
import { useProject, useRecord } from '../../store/context.js';
import { formatDateTime } from '../../utils/dates.js';
import { formatAmount } from '../../utils/money.js';
import { openRecord } from '../../utils/navigate.js';
import AcceptSheet from './components/AcceptSheet.js';
import DismissSheet from './components/DismissSheet.js';
import LaterEventsCard from './components/LaterEventsCard.js';
import { getFirstNumber } from './utils/recoveryText.js';

const STATUS_TONES = { waiting: 'amber', accepted: 'green', dismissed: 'red' };

function RecoveredReceipt({ copy }) {
  const { t } = useTranslation();
  const project = useProject();
  const receipt = useRecord('receipts', copy.receiptId);
  const [sheet, setSheet] = useState(null);
  const sheetProps = { records: [copy], onClose: () => setSheet(null) };
  const isWaiting = copy.status === 'waiting';
  return (
    <Screen
      title={t('screens.RecoveredReceipt')}
      subtitle={getFirstNumber(copy)}
      footer={
        isWaiting && (
          <>
            <Button
              grow
              variant="secondary"
              label={t('commands.dismissRecoveredReceipts')}
              onPress={() => setSheet('dismiss')}
            />
            <Button
              grow
              label={t('commands.acceptRecoveredReceipts')}
              onPress={() => setSheet('accept')}
            />
          </>
        )
      }
    >
      <Card>
        <Row isSpread>
          <AppText variant="figure">
            {formatAmount(copy.amountCents, project)}
          </AppText>
          <Badge
            isUpperCase
            tone={STATUS_TONES[copy.status]}
            label={t(`restores.statuses.${copy.status}`)}
          />
        </Row>
        {isWaiting && (
          <Note
            text={t(
              copy.isInBackup
                ? 'restores.lacksEvents'
                : 'restores.lacksReceipt',
            )}
          />
        )}
        {copy.needsFollowUp && <Note text={t('restores.followUpHint')} />}
        <FactList
          facts={[
            [t('fees.fields.unit'), copy.unitLabel],
            [t('fees.fields.payer'), copy.payerName],
            [
              t('fees.fields.meantFor'),
              copy.heldCents > 0 && formatStoredCharges(copy.description),
            ],
            [t('restores.firstReceiptNo'), copy.receiptNo],
            [t('fees.fields.temporaryReceiptNo'), copy.temporaryReceiptNo],
            [t('fees.fields.collector'), copy.collectorName],
            [t('fees.fields.method'), formatMethod(copy)],
            [t('fees.fields.reference'), copy.reference],
            [
              t('fees.fields.time'),
              formatDateTime(copy.collectedAt, project.timeZone),
            ],
            [
              t('fees.fields.held'),
              copy.heldCents > 0 && formatAmount(copy.heldCents, project),
            ],
            [t('fees.fields.reason'), copy.dismissalReason],
          ]}
        />
        {copy.shares.map(share => (
          <AmountRow
            key={share.billId}
            label={formatCharge(share)}
            value={formatAmount(share.amountCents, project)}
          />
        ))}
        <InfoRow
          icon="receipt-outline"
          text={receipt && t('fees.exceptions.openReceipt')}
          onPress={() => openRecord('receipts', receipt.id)}
        />
      </Card>
      <LaterEventsCard copy={copy} />
      {sheet === 'accept' && <AcceptSheet {...sheetProps} />}
      {sheet === 'dismiss' && <DismissSheet {...sheetProps} />}
    </Screen>
  );
}

export default function RecoveredReceiptScreen({ route: { params } }) {
  const { t } = useTranslation();
  return (
    <RecordLoader
      entity="recoveredReceipts"
      id={params.id}
      title={t('screens.RecoveredReceipt')}
    >
      {copy => <RecoveredReceipt copy={copy} />}
    </RecordLoader>
  );
}
