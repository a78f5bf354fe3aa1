import {
  getBalanceCents,
  isBillOverdue,
} from '@estatecrew/domain/billing/rules.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { COLORS } from '../../../constants/theme.js';
import { useToday } from '../../../hooks/useToday.js';
import { useProject } from '../../../store/context.js';
import { toggleItem } from '../../../utils/lists.js';
import { formatAmount } from '../../../utils/money.js';
import { joinParts } from '../../../utils/text.js';
import Button from '../../ui/Button.js';
import CheckboxRow from '../../forms/CheckboxRow.js';
import { formatCharge, formatDueDate } from '../fees/feeText.js';

const INITIAL_ROW_COUNT = 4;

/** A checkbox for each of `bills`. `shares`, from `allocatePayment`, show where a smaller amount goes. */
export default function BillChecklist({ bills, billIds, shares, onChange }) {
  const { t } = useTranslation();
  const project = useProject();
  const today = useToday();
  const [isExpanded, setIsExpanded] = useState(billIds.length < bills.length);
  const isComplete = bills.every(({ id }) => billIds.includes(id));
  const rows = isExpanded ? bills : bills.slice(0, INITIAL_ROW_COUNT);

  function describeShare(bill) {
    const cents = shares?.find(each => each.bill === bill)?.amountCents ?? 0;
    return (
      shares &&
      billIds.includes(bill.id) &&
      cents < getBalanceCents(bill) &&
      t('fees.payment.share', { amount: formatAmount(cents, project) })
    );
  }

  return (
    <View role="group" aria-label={t('screens.Bills')}>
      {bills.length > INITIAL_ROW_COUNT && (
        <CheckboxRow
          isChecked={isComplete}
          label={t('fees.payment.allBills', { billCount: bills.length })}
          onPress={() => {
            setIsExpanded(true);
            onChange(isComplete ? [] : bills.map(({ id }) => id));
          }}
        />
      )}
      {rows.map(bill => (
        <CheckboxRow
          key={bill.id}
          isChecked={billIds.includes(bill.id)}
          label={formatCharge(bill)}
          value={formatAmount(getBalanceCents(bill), project)}
          hint={joinParts(formatDueDate(bill, today), describeShare(bill))}
          hintColor={isBillOverdue(bill, today) && COLORS.danger}
          onPress={() => onChange(toggleItem(billIds, bill.id))}
        />
      ))}
      {rows.length < bills.length && (
        <Button
          variant="link"
          label={t('fees.collection.moreBills', {
            count: bills.length - rows.length,
          })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}
