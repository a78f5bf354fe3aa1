import {
  formatUnitLabel,
  getBalanceCents,
} from '@estatecrew/domain/billing/rules.js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/shallow';
import AppText from '../../../components/ui/AppText.js';
import Button from '../../../components/ui/Button.js';
import Card from '../../../components/ui/Card.js';
import InfoRow from '../../../components/ui/InfoRow.js';
import { openRecord } from '../../../utils/navigate.js';
import { useProject } from '../../../store/context.js';
import { formatDateTime } from '../../../utils/dates.js';
import { formatAmount } from '../../../utils/money.js';
import { joinParts } from '../../../utils/text.js';
import CallButton from '../../../components/records/units/CallButton.js';
import AccountNotes from '../../../components/records/fees/AccountNotes.js';
import AmountRow from '../../../components/lists/AmountRow.js';
import BillStatusBadge from '../../../components/records/bills/BillStatusBadge.js';
import {
  formatCharge,
  formatResident,
  formatVisit,
} from '../../../components/records/fees/feeText.js';

const MAX_BILL_LINE_COUNT = 3;

// Most units owe the same charges, so a recycled card keeps most of its lines.
const BillLine = memo(function BillLine({
  status,
  dueDate,
  balance,
  ...charge
}) {
  // The month's name follows the language.
  useTranslation();
  return (
    <AmountRow label={formatCharge(charge)} value={balance}>
      <BillStatusBadge isShort status={status} dueDate={dueDate} />
    </AmountRow>
  );
});

function CollectionTaskCard({ task, today, onOpenSheet }) {
  const { id, unit, resident, bills, balanceCents, lastVisit } = task;
  const { t } = useTranslation();
  const project = useProject();
  return (
    <Card
      onPress={() => openRecord('residents', id)}
      actions={
        <>
          <Button
            grow
            variant="pill"
            tone="green"
            icon="cash-outline"
            label={t('fees.collection.collect')}
            onPress={() =>
              onOpenSheet({ name: 'payment', unit, residentId: id })
            }
          />
          <Button
            grow
            variant="pill"
            tone="amber"
            icon="walk-outline"
            label={t('fees.collection.visit')}
            onPress={() => onOpenSheet({ name: 'visit', unit, residentId: id })}
          />
          <CallButton resident={resident} />
        </>
      }
    >
      <AmountRow
        isHeading
        label={formatUnitLabel(unit)}
        value={formatAmount(balanceCents, project)}
      />
      <InfoRow
        icon="person-outline"
        text={
          id === unit.ownerId ? resident.name : formatResident(resident, today)
        }
        numberOfLines={1}
      />
      {bills.slice(0, MAX_BILL_LINE_COUNT).map((bill, index) => (
        <BillLine
          key={index}
          period={bill.period}
          item={bill.item}
          sourceReceiptId={bill.sourceReceiptId}
          status={bill.status}
          dueDate={bill.dueDate}
          balance={formatAmount(getBalanceCents(bill), project)}
        />
      ))}
      {bills.length > MAX_BILL_LINE_COUNT && (
        <AppText variant="detail">
          {t('fees.collection.moreBills', {
            count: bills.length - MAX_BILL_LINE_COUNT,
          })}
        </AppText>
      )}
      <AccountNotes account={task} />
      {lastVisit?.outcome === 'not-home' && (
        <InfoRow
          icon="walk-outline"
          text={joinParts(
            formatVisit(lastVisit),
            formatDateTime(lastVisit.createdAt, project.timeZone),
          )}
        />
      )}
    </Card>
  );
}

// Any change to a bill or visit builds all tasks anew.
const hasSameTask = (
  { task: previous, today: previousDate },
  { task, today },
) =>
  today === previousDate &&
  shallow({ ...task, bills: null }, { ...previous, bills: null }) &&
  shallow(task.bills, previous.bills);

export default memo(CollectionTaskCard, hasSameTask);
