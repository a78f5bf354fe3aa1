import {
  formatUnitLabel,
  getBalanceCents,
} from '@estatecrew/domain/billing/rules.js';
import { useTranslation } from 'react-i18next';
import Card from '../../ui/Card.js';
import { useMemberName } from '../../../hooks/useMemberName.js';
import { useRecord } from '../../../store/context.js';
import BillStatusBadge from './BillStatusBadge.js';
import { formatCharge } from '../fees/feeText.js';
import MoneyRow from '../../lists/MoneyRow.js';

/** With a boolean `isSelected` the card is a checkbox. */
export default function BillCard({
  bill,
  amountCents = getBalanceCents(bill) || bill.amountCents,
  isSelected,
  onPress,
}) {
  const { t } = useTranslation();
  const unit = useRecord('units', bill.unitId);
  const getMemberName = useMemberName();
  const selectionProps = isSelected !== undefined && {
    role: 'checkbox',
    'aria-checked': isSelected,
    icon: isSelected ? 'checkbox' : 'square-outline',
    tone: isSelected ? 'blue' : 'grey',
  };
  const collectorName = bill.collectorId
    ? getMemberName(bill.collectorId)
    : t('fees.bills.unassigned');
  return (
    <Card>
      <MoneyRow
        {...selectionProps}
        title={unit ? formatUnitLabel(unit) : bill.building}
        hint={`${formatCharge(bill)}\n${collectorName}`}
        amountCents={amountCents}
        badge={
          <BillStatusBadge
            isShort
            status={bill.status}
            dueDate={bill.dueDate}
          />
        }
        onPress={onPress}
      />
    </Card>
  );
}
