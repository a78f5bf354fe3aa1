import {
  allocatePayment,
  BILL_AGE_SORT,
  formatUnitLabel,
  getBalanceCents,
  isBillOpen,
} from '@estatecrew/domain/billing/rules.js';
import { sumCents } from '@estatecrew/domain/money/money.js';
import { EARLIEST_PAID_ON } from '@estatecrew/domain/payments/queuedMoney.js';
import { assertWithinBalance } from '@estatecrew/domain/payments/receipts.js';
import {
  planReceipt,
  recordReceipt,
} from '@estatecrew/domain/payments/recordReceipt.js';
import { hasMovedOut } from '@estatecrew/domain/units/payers.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useForm } from '../../../hooks/forms/useForm.js';
import { useRecords } from '../../../hooks/useRecords.js';
import { useToday } from '../../../hooks/useToday.js';
import { useProject, useWorkspace } from '../../../store/context.js';
import { createLocalId } from '../../../utils/localIds.js';
import {
  formatAmount,
  formatAmountInput,
  parseAmountField,
  tryParsing,
} from '../../../utils/money.js';
import { openRecord } from '../../../utils/navigate.js';
import { joinParts } from '../../../utils/text.js';
import AmountField from '../../forms/AmountField.js';
import DateField from '../../forms/DateField.js';
import DraftNote from '../../forms/DraftNote.js';
import PickerField from '../../forms/PickerField.js';
import TextField from '../../forms/TextField.js';
import FormSheet from '../../sheets/FormSheet.js';
import AccountNotes from '../fees/AccountNotes.js';
import AmountRow from '../../lists/AmountRow.js';
import BillChecklist from './BillChecklist.js';
import CheckboxRow from '../../forms/CheckboxRow.js';
import { formatResident, listMethodOptions } from '../fees/feeText.js';
import PayerField from '../fees/PayerField.js';
import RepeatedReferenceNote from './RepeatedReferenceNote.js';
import { useUnitAccounts } from '../fees/useUnitAccounts.js';

/** Returns `{ amountCents, advanceCents }`. Only `values.isAdvance` allows more than the balance of `bills`. */
function parseAmounts(values, bills, project) {
  const amountCents = parseAmountField(values, 'amountCents', {
    currency: project.currency,
  });
  if (!values.isAdvance) {
    assertWithinBalance(bills, amountCents, cents =>
      formatAmount(cents, project),
    );
  }
  const surplusCents = amountCents - sumCents(bills, getBalanceCents);
  return { amountCents, advanceCents: Math.max(0, surplusCents) };
}

/** Takes one sum from a resident of `unit`. It starts with `bill`, or else with all that `residentId` owes. */
export default function PaymentSheet({
  unit,
  bill,
  residentId = bill.residentId,
  onClose,
}) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const project = useProject();
  const today = useToday();
  const unitAccounts = useUnitAccounts(unit.id);
  const unitBills = useRecords('bills', {
    filter: { unitId: unit.id },
    sort: BILL_AGE_SORT,
  });
  const findAccount = id =>
    unitAccounts.find(each => each.id === id) ?? unitAccounts[0];
  const listChosenBills = billIds =>
    unitBills.filter(({ id }) => billIds.includes(id));

  function toBillValues(bills) {
    const cents = sumCents(bills, getBalanceCents);
    return {
      billIds: bills.map(({ id }) => id),
      amountCents: cents > 0 ? formatAmountInput(cents, project) : '',
    };
  }

  // Fixed while the sheet is open, so that a repeated submit repeats the same receipt.
  const [receiptId] = useState(createLocalId);
  const [start] = useState(() =>
    toBillValues(bill ? [bill] : findAccount(residentId).bills),
  );
  const form = useForm({
    // A draft typed against other bills is not restored.
    draftKey: `payment:${residentId}:${start.billIds[0]}:${start.amountCents}`,
    initialValues: {
      ...start,
      residentId,
      isAdvance: start.billIds.length === 0,
      method: 'cash',
      paidOn: today,
    },
    toPayload: values => ({
      ...parseAmounts(values, listChosenBills(values.billIds), project),
      method: values.method,
      reference: values.reference,
      paidOn: values.method === 'bank-transfer' ? values.paidOn : undefined,
    }),
    async onSubmit(money, values) {
      const payer = {
        unitLabel: formatUnitLabel(unit),
        resident: findAccount(values.residentId).resident,
        bills: listChosenBills(values.billIds),
      };
      await workspace.dispatch(
        recordReceipt,
        planReceipt(receiptId, payer, money),
      );
      onClose();
      openRecord('receipts', receiptId);
    },
  });
  const { values } = form;
  const setValues = changes =>
    Object.entries(changes).forEach(entry => form.setValue(...entry));
  const account = findAccount(values.residentId);
  const chosenBills = listChosenBills(values.billIds);
  const amounts = tryParsing(() => parseAmounts(values, chosenBills, project));
  const isTransfer = values.method === 'bank-transfer';

  return (
    <FormSheet
      title={t('commands.recordReceipt')}
      subtitle={joinParts(
        formatUnitLabel(unit),
        formatResident(account.resident, today),
      )}
      form={form}
      onClose={onClose}
      submitLabel={
        amounts
          ? t('fees.payment.submit', {
              amount: formatAmount(amounts.amountCents, project),
            })
          : t('commands.recordReceipt')
      }
    >
      <DraftNote form={form} />
      <PayerField
        form={{
          ...form,
          setValue: (name, id) =>
            setValues({ [name]: id, ...toBillValues(findAccount(id).bills) }),
        }}
        accounts={unitAccounts.filter(
          ({ id, resident, balanceCents }) =>
            id === residentId ||
            balanceCents > 0 ||
            (!hasMovedOut(resident, today) &&
              (resident.isPrimary || resident.role === 'tenant')),
        )}
      />
      <AccountNotes account={account} />
      <BillChecklist
        key={account.id}
        bills={unitBills.filter(
          each =>
            chosenBills.includes(each) ||
            (each.residentId === account.id && isBillOpen(each)),
        )}
        billIds={values.billIds}
        shares={amounts && allocatePayment(chosenBills, amounts.amountCents)}
        onChange={billIds =>
          setValues(
            values.isAdvance
              ? { billIds }
              : toBillValues(listChosenBills(billIds)),
          )
        }
      />
      <AmountRow
        label={t('fees.payment.chosenTotal')}
        value={formatAmount(sumCents(chosenBills, getBalanceCents), project)}
      />
      <AmountField form={form} />
      <CheckboxRow
        isChecked={values.isAdvance}
        label={t('fees.fields.advance')}
        value={
          amounts?.advanceCents > 0 &&
          formatAmount(amounts.advanceCents, project)
        }
        hint={t('fees.payment.advanceHint')}
        onPress={() => {
          form.setValue('isAdvance', !values.isAdvance);
          form.clearError('amountCents');
        }}
      />
      <PickerField
        form={form}
        name="method"
        label={t('fees.fields.method')}
        options={listMethodOptions()}
      />
      {isTransfer && (
        <DateField
          form={form}
          name="paidOn"
          label={t('fees.fields.paidOn')}
          minimumDate={EARLIEST_PAID_ON}
          maximumDate={today}
        />
      )}
      <TextField
        form={form}
        name="reference"
        label={t('fees.fields.reference')}
        isOptional
      />
      {isTransfer && values.reference?.trim() ? (
        <RepeatedReferenceNote
          reference={values.reference}
          receiptId={receiptId}
        />
      ) : null}
    </FormSheet>
  );
}
