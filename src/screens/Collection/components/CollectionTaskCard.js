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
import IconButton from '../../../components/ui/IconButton.js';
import InfoRow from '../../../components/ui/InfoRow.js';
import { COLORS } from '../../../constants/theme.js';
import { openRecord } from '../../../utils/navigate.js';
import { useProject } from '../../../store/context.js';
import { formatDateTime } from '../../../utils/dates.js';
import { formatAmount } from '../../../utils/money.js';
import { callPhone } from '../../../utils/phoneCalls.js';
import { joinParts } from '../../../utils/text.js';
import AmountRow from '../../../components/records/fees/AmountRow.js';
import BillStatusBadge from '../../../components/records/fees/BillStatusBadge.js';
import {
  formatCharge,
  formatVisit,
} from '../../../components/records/fees/feeText.js';

const MAX_BILL_LINE_COUNT = 3;

// Most units owe the same charges, so a recycled card keeps most of its lines.
const BillLine = memo(function BillLine({ period, item, status, balance }) {
  // The month's name follows the language.
  useTranslation();
  return (
    <AmountRow label={formatCharge({ period, item })} value={balance}>
      <BillStatusBadge status={status} />
    </AmountRow>
  );
});

function CollectionTaskCard({
  task: { unit, bills, balanceCents, lastVisit },
  onOpenSheet,
}) {
  const { t } = useTranslation();
  const project = useProject();
  return (
    <Card
      onPress={() => openRecord('units', unit.id)}
      actions={
        <>
          <Button
            grow
            variant="pill"
            tone="green"
            icon="cash-outline"
            label={t('fees.collection.collect')}
            onPress={() => onOpenSheet({ name: 'payment', unit })}
          />
          <Button
            grow
            variant="pill"
            tone="amber"
            icon="walk-outline"
            label={t('fees.collection.visit')}
            onPress={() => onOpenSheet({ name: 'visit', unit })}
          />
          {unit.ownerPhone && (
            <IconButton
              variant="outlined"
              icon="call-outline"
              color={COLORS.action}
              label={t('fees.units.call', {
                name: unit.ownerName ?? unit.ownerPhone,
              })}
              onPress={() => callPhone(unit.ownerPhone)}
            />
          )}
        </>
      }
    >
      <AmountRow
        isHeading
        label={formatUnitLabel(unit)}
        value={formatAmount(balanceCents, project)}
      />
      <InfoRow icon="person-outline" text={unit.ownerName} numberOfLines={1} />
      {bills.slice(0, MAX_BILL_LINE_COUNT).map((bill, index) => (
        <BillLine
          key={index}
          period={bill.period}
          item={bill.item}
          status={bill.status}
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
      {lastVisit && (
        <InfoRow
          icon="walk-outline"
          text={joinParts(
            formatVisit(lastVisit),
            !lastVisit.promisedOn &&
              formatDateTime(lastVisit.createdAt, project.timeZone),
          )}
        />
      )}
    </Card>
  );
}

// Any change to a bill or visit builds all tasks anew.
const hasSameTask = ({ task: previous }, { task }) =>
  task.unit === previous.unit &&
  task.lastVisit === previous.lastVisit &&
  shallow(task.bills, previous.bills);

export default memo(CollectionTaskCard, hasSameTask);
