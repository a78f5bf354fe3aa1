import {
  getBalanceCents,
  isBillOpen,
} from '@estatecrew/domain/billing/rules.js';
import { useToday } from '../../../hooks/useToday.js';
import { openRecord } from '../../../utils/navigate.js';
import { joinParts } from '../../../utils/text.js';
import BillStatusBadge from './BillStatusBadge.js';
import { formatCharge, formatDueDate } from '../fees/feeText.js';
import MoneyRow from '../../lists/MoneyRow.js';

export default function BillRow({ bill, showsDebtor }) {
  const today = useToday();
  return (
    <MoneyRow
      title={formatCharge(bill)}
      hint={joinParts(
        showsDebtor && bill.debtorName,
        isBillOpen(bill) && formatDueDate(bill, today),
      )}
      amountCents={getBalanceCents(bill) || bill.amountCents}
      badge={
        <BillStatusBadge isShort status={bill.status} dueDate={bill.dueDate} />
      }
      onPress={() => openRecord('bills', bill.id)}
    />
  );
}
