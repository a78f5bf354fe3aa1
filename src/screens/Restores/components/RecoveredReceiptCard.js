import { useTranslation } from 'react-i18next';
import Row from '../../../components/layout/Row.js';
import AmountRow from '../../../components/lists/AmountRow.js';
import { formatMethod } from '../../../components/records/fees/feeText.js';
import Badge from '../../../components/ui/Badge.js';
import Card from '../../../components/ui/Card.js';
import InfoRow from '../../../components/ui/InfoRow.js';
import { useProject } from '../../../store/context.js';
import { formatDateTime } from '../../../utils/dates.js';
import { formatAmount } from '../../../utils/money.js';
import { openRecord } from '../../../utils/navigate.js';
import { joinParts } from '../../../utils/text.js';
import { getFirstNumber, listMarks } from '../utils/recoveryText.js';

export default function RecoveredReceiptCard({ item }) {
  const { t } = useTranslation();
  const project = useProject();
  const marks = listMarks(item);
  return (
    <Card onPress={() => openRecord('recoveredReceipts', item.id)}>
      <AmountRow
        isHeading
        label={item.unitLabel ?? t('screens.RecoveredReceipt')}
        value={formatAmount(item.amountCents, project)}
      />
      <InfoRow
        icon="receipt-outline"
        text={joinParts(
          getFirstNumber(item),
          item.payerName,
          formatMethod(item),
        )}
      />
      <InfoRow
        icon="person-outline"
        text={joinParts(
          item.collectorName,
          formatDateTime(item.collectedAt, project.timeZone),
        )}
      />
      {marks.length > 0 && (
        <Row wraps>
          {marks.map(mark => (
            <Badge key={mark.label} {...mark} />
          ))}
        </Row>
      )}
    </Card>
  );
}
