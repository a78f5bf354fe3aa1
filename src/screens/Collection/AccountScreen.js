import {
  canManageFees,
  formatUnitLabel,
} from '@estatecrew/domain/billing/rules.js';
import { isManager } from '@estatecrew/domain/core/roles.js';
import { endDispute } from '@estatecrew/domain/payments/visits.js';
import { hasMovedOut } from '@estatecrew/domain/units/payers.js';
import { useState } from 'react';
import RecordLoader from '../../components/layout/RecordLoader.js';
import Screen from '../../components/layout/Screen.js';
import FactList from '../../components/lists/FactList.js';
import CollectBar from '../../components/records/fees/CollectBar.js';
import { formatResident } from '../../components/records/fees/feeText.js';
import PaymentSheet from '../../components/records/payments/PaymentSheet.js';
import { useFormats } from '../../hooks/useFormats.js';
import { usePrintNotices } from '../../components/records/fees/usePrintNotices.js';
import { useUnitAccounts } from '../../components/records/fees/useUnitAccounts.js';
import VisitsCard from '../../components/records/fees/VisitsCard.js';
import VisitSheet from '../../components/records/fees/VisitSheet.js';
import MailSheet from '../../components/records/mail/MailSheet.js';
import ResidentRow from '../../components/records/units/ResidentRow.js';
import UnitLink from '../../components/records/units/UnitLink.js';
import ActionSheet from '../../components/sheets/ActionSheet.js';
import ReasonSheet from '../../components/sheets/ReasonSheet.js';
import Card from '../../components/ui/Card.js';
import { useAction } from '../../hooks/forms/useAction.js';
import { useToday } from '../../hooks/useToday.js';
import { useMember, useRecord } from '../../store/context.js';
import { openRecord, openScreen } from '../../utils/navigate.js';
import AccountCard from './components/AccountCard.js';
import RefundCreditSheet from './components/RefundCreditSheet.js';

function AccountMenu({ account, unit, onOpenSheet, onClose }) {
  const { t } = useFormats();
  const member = useMember();
  const { hasDemand, printNotices } = usePrintNotices();
  const printNotice = useAction(() => printNotices([account]));
  const { id, resident } = account;
  return (
    <ActionSheet
      subtitle={resident.name}
      onClose={onClose}
      actions={[
        hasDemand(account) && {
          icon: 'print',
          tone: 'amber',
          title: t('fees.notice.print'),
          hint: t('fees.notice.printHint'),
          onPress: printNotice,
        },
        hasDemand(account) &&
          resident.email && {
            icon: 'mail',
            tone: 'blue',
            title: t('mail.actions.demand', { count: 1 }),
            onPress: () => onOpenSheet('mail'),
          },
        {
          icon: 'create',
          tone: 'violet',
          title: t('commands.editResident'),
          onPress: () => openScreen('ResidentForm', { id }),
        },
        canManageFees(member) &&
          !unit.archivedAt && {
            icon: 'receipt',
            tone: 'green',
            title: t('commands.createBill'),
            onPress: () =>
              openScreen('BillForm', { unitId: unit.id, residentId: id }),
          },
        isManager(member) &&
          account.creditCents > 0 && {
            icon: 'cash',
            tone: 'red',
            title: t('commands.refundCredit'),
            onPress: () => onOpenSheet('refund'),
          },
        isManager(member) &&
          resident.dispute && {
            icon: 'checkmark-done',
            tone: 'cyan',
            title: t('commands.endDispute'),
            onPress: () => onOpenSheet('dispute'),
          },
      ]}
    />
  );
}

function Account({ resident }) {
  const { t, formatAmount } = useFormats();
  const today = useToday();
  const unit = useRecord('units', resident.unitId);
  const accounts = useUnitAccounts(unit.id);
  const account = accounts.find(({ id }) => id === resident.id);
  const housemates = accounts.filter(
    other => other !== account && !hasMovedOut(other.resident, today),
  );
  const [sheet, setSheet] = useState(null);
  const onClose = () => setSheet(null);
  const sheetProps = { unit, residentId: resident.id, onClose };

  return (
    <Screen
      title={formatUnitLabel(unit)}
      subtitle={formatResident(resident, today)}
      actions={[
        {
          icon: 'ellipsis-vertical',
          label: t('common.moreActions'),
          onPress: () => setSheet('menu'),
        },
      ]}
      footer={
        <CollectBar
          account={account}
          label={t('fees.collection.collectAmount', {
            amount: formatAmount(account.balanceCents),
          })}
          onOpenSheet={setSheet}
        />
      }
    >
      <Card>
        <ResidentRow resident={resident} />
        {housemates.map(other => (
          <ResidentRow
            key={other.id}
            resident={other.resident}
            onPress={() => openRecord('residents', other.id)}
          />
        ))}
      </Card>
      <AccountCard account={account} />
      <Card>
        <FactList
          facts={[
            [t('fees.fields.ownerPhone'), resident.phone],
            [t('fees.fields.ownerEmail'), resident.email],
            [t('fees.fields.paymentReference'), resident.paymentReference],
          ]}
        />
        <UnitLink unitId={unit.id} />
      </Card>
      <VisitsCard filter={{ residentId: resident.id }} />
      {sheet === 'payment' && <PaymentSheet {...sheetProps} />}
      {sheet === 'visit' && <VisitSheet {...sheetProps} />}
      {sheet === 'mail' && (
        <MailSheet
          selection={{ kind: 'demand', recordIds: [resident.id] }}
          onClose={onClose}
        />
      )}
      {sheet === 'refund' && (
        <RefundCreditSheet account={account} onClose={onClose} />
      )}
      {sheet === 'dispute' && (
        <ReasonSheet
          command={endDispute}
          record={resident}
          subtitle={resident.name}
          message={t('fees.account.endDisputeMessage')}
          onClose={onClose}
        />
      )}
      {sheet === 'menu' && (
        <AccountMenu {...sheetProps} account={account} onOpenSheet={setSheet} />
      )}
    </Screen>
  );
}

export default function AccountScreen({ route: { params } }) {
  const { t } = useFormats();
  return (
    <RecordLoader
      entity="residents"
      id={params.id}
      title={t('screens.Account')}
    >
      {resident => <Account resident={resident} />}
    </RecordLoader>
  );
}
