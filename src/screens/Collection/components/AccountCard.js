import { isBillOverdue } from '@estatecrew/domain/billing/rules.js';
import AccountNotes from '../../../components/records/fees/AccountNotes.js';
import AmountRow from '../../../components/lists/AmountRow.js';
import BillRow from '../../../components/records/bills/BillRow.js';
import { useFormats } from '../../../hooks/useFormats.js';
import Button from '../../../components/ui/Button.js';
import Card from '../../../components/ui/Card.js';
import { COLORS, TONES } from '../../../constants/theme.js';
import { useToday } from '../../../hooks/useToday.js';
import { openScreen } from '../../../utils/navigate.js';
import { useStatement } from '../hooks/useStatement.js';
import StatementLines from './StatementLines.js';

const RECENT_LINE_COUNT = 5;

/** The balance of `account`, with its latest entries or, while the server lacks some, its oldest open bills. */
export default function AccountCard({ account }) {
  const { t, formatAmount, formatDate } = useFormats();
  const today = useToday();
  const { id, bills, balanceCents, overdueCents, creditCents } = account;
  const { statement, hasUnsynced } = useStatement(id);
  const lines = hasUnsynced ? [] : (statement?.lines ?? []);
  const laterDates = bills
    .filter(bill => !isBillOverdue(bill, today))
    .map(({ dueDate }) => dueDate);
  const laterKey =
    new Set(laterDates).size > 1 ? 'fees.bills.dueFrom' : 'fees.bills.dueOn';

  return (
    <Card
      title={t('screens.Account')}
      accessory={
        <Button
          variant="link"
          label={t('screens.Statement')}
          onPress={() => openScreen('Statement', { id })}
        />
      }
    >
      <AccountNotes account={account} />
      {overdueCents > 0 && (
        <AmountRow
          label={t('fees.fields.overdue')}
          value={formatAmount(overdueCents)}
          color={COLORS.danger}
        />
      )}
      {laterDates.length > 0 && (
        <AmountRow
          label={t(laterKey, { date: formatDate(laterDates[0]) })}
          value={formatAmount(balanceCents - overdueCents)}
        />
      )}
      {balanceCents === 0 && (
        <AmountRow label={t('fees.units.nothingDue')} value={formatAmount(0)} />
      )}
      {creditCents > 0 && (
        <AmountRow
          label={t('fees.fields.credit')}
          value={formatAmount(creditCents)}
          color={TONES.green.text}
        />
      )}
      {lines.length > 0 ? (
        <StatementLines lines={lines.slice(-RECENT_LINE_COUNT)} />
      ) : (
        bills
          .slice(0, RECENT_LINE_COUNT)
          .map(bill => <BillRow key={bill.id} bill={bill} />)
      )}
    </Card>
  );
}
