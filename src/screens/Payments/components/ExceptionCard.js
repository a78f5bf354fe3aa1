import {
  formatUnitLabel,
  getUnresolvedCents,
} from '@estatecrew/domain/billing/rules.js';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/ui/AppText.js';
import Badge from '../../../components/ui/Badge.js';
import Card from '../../../components/ui/Card.js';
import InfoRow from '../../../components/ui/InfoRow.js';
import Row from '../../../components/layout/Row.js';
import { useMemberName } from '../../../hooks/useMemberName.js';
import { openRecord } from '../../../utils/navigate.js';
import { useProject, useRecord } from '../../../store/context.js';
import { formatDateTime } from '../../../utils/dates.js';
import { formatAmount } from '../../../utils/money.js';
import { joinParts } from '../../../utils/text.js';
import AmountRow from '../../../components/records/fees/AmountRow.js';
import { formatMethod } from '../../../components/records/fees/feeText.js';

export default function ExceptionCard({ item }) {
  const { t } = useTranslation();
  const project = useProject();
  const unit = useRecord('units', item.unitId);
  const getMemberName = useMemberName();
  return (
    <Card onPress={() => openRecord('paymentExceptions', item.id)}>
      <Row isSpread>
        <Badge tone="amber" icon="cash-outline" label={formatMethod(item)} />
        <AppText variant="detail">{item.temporaryReceiptNo}</AppText>
      </Row>
      <AmountRow
        isHeading
        label={unit ? formatUnitLabel(unit) : t('screens.PaymentException')}
        value={formatAmount(getUnresolvedCents(item), project)}
      />
      <InfoRow
        icon="person-outline"
        text={joinParts(
          getMemberName(item.collectorId),
          formatDateTime(item.at, project.timeZone),
        )}
      />
      <InfoRow
        icon="alert-circle-outline"
        text={t(`fees.exceptions.reasons.${item.reason}`)}
      />
    </Card>
  );
}
