import Card from '../../ui/Card.js';
import { openRecord } from '../../../utils/navigate.js';
import { useProject, useRecordMap } from '../../../store/context.js';
import { formatDateTime } from '../../../utils/dates.js';
import { joinParts } from '../../../utils/text.js';
import { findUnitLabel, formatMethod, formatReceiptNumber } from './feeText.js';
import MoneyRow from './MoneyRow.js';
import PaymentBadge from './PaymentBadge.js';

/** `item` is a payment or a payment exception. */
export default function ReceiptCard({ item }) {
  const { timeZone } = useProject();
  const units = useRecordMap('units');
  return (
    <Card>
      <MoneyRow
        title={formatReceiptNumber(item)}
        hint={`${joinParts(findUnitLabel({ units }, item.unitId), formatMethod(item))}\n${formatDateTime(item.at, timeZone)}`}
        amountCents={item.amountCents}
        badge={<PaymentBadge payment={item} />}
        onPress={() => openRecord('payments', item.id)}
      />
    </Card>
  );
}
