import { sumCents } from '@estatecrew/domain/money/money.js';
import { assertWithinBalance } from '@estatecrew/domain/payments/payments.js';
import {
  planPayments,
  recordPayment,
} from '@estatecrew/domain/payments/recordPayment.js';
import {
  allocatePayment,
  formatUnitLabel,
  getBalanceCents,
} from '@estatecrew/domain/billing/rules.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import DateField from '../../forms/DateField.js';
import DraftNote from '../../forms/DraftNote.js';
import FormSheet from '../../sheets/FormSheet.js';
import PickerField from '../../forms/PickerField.js';
import TextField from '../../forms/TextField.js';
import { useForm } from '../../../hooks/forms/useForm.js';
import { useToday } from '../../../hooks/useToday.js';
import { openRecord } from '../../../utils/navigate.js';
import { useProject, useWorkspace } from '../../../store/context.js';
import { createLocalId } from '../../../utils/localIds.js';
import {
  formatAmount,
  formatAmountInput,
  parseAmountField,
  tryParsing,
} from '../../../utils/money.js';
import { joinParts } from '../../../utils/text.js';
import AmountField from '../../forms/AmountField.js';
import AmountRow from './AmountRow.js';
import { formatCharge, listMethodOptions } from './feeText.js';
import OpenExceptionNote from './OpenExceptionNote.js';
import { useOpenBills } from './useOpenBills.js';

function parseAmount(values, bills, project) {
  const amountCents = parseAmountField(values, 'amountCents', {
    currency: project.currency,
  });
  assertWithinBalance(bills, amountCents, cents =>
    formatAmount(cents, project),
  );
  return amountCents;
}

/** Takes one amount for `bill`, or else for all the open bills of `unit`, oldest first. */
export default function PaymentSheet({ unit, bill, onClose }) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const project = useProject();
  const today = useToday();
  const openBills = useOpenBills(unit.id);
  const bills = bill ? [bill] : openBills;
  const balanceCents = sumCents(bills, getBalanceCents);
  // Fixed while the sheet is open, so that a repeated submit repeats the same receipt numbers.
  const [groupId] = useState(createLocalId);
  // A draft typed against another balance is not restored.
  const [draftKey] = useState(`payment:${(bill ?? unit).id}:${balanceCents}`);
  const form = useForm({
    schema: recordPayment.schema,
    draftKey,
    initialValues: {
      amountCents: formatAmountInput(balanceCents, project),
      method: 'cash',
      paidOn: today,
    },
    toPayload: values => ({
      ...values,
      amountCents: parseAmount(values, bills, project),
    }),
    async onSubmit(payload) {
      const [payment] = await workspace.dispatchAll(
        planPayments(bills, groupId, payload).map(options => ({
          command: recordPayment,
          ...options,
        })),
      );
      onClose();
      openRecord('payments', payment.id);
    },
  });
  const amountCents =
    tryParsing(() => parseAmount(form.values, bills, project)) ?? 0;

  return (
    <FormSheet
      title={t('commands.recordPayment')}
      subtitle={joinParts(
        formatUnitLabel(unit),
        bills.length === 1 ? formatCharge(bills[0]) : unit.ownerName,
      )}
      form={form}
      onClose={onClose}
      submitLabel={
        amountCents
          ? t('fees.payment.submit', {
              amount: formatAmount(amountCents, project),
            })
          : t('commands.recordPayment')
      }
    >
      <DraftNote form={form} />
      <AmountRow
        label={t('fees.fields.balance')}
        value={formatAmount(balanceCents, project)}
      />
      <OpenExceptionNote unitId={unit.id} />
      <AmountField
        form={form}
        hint={
          bills.length > 1
            ? allocatePayment(bills, amountCents)
                .map(share =>
                  joinParts(
                    formatCharge(share.bill),
                    formatAmount(share.amountCents, project),
                  ),
                )
                .join('\n')
            : bills[0]?.paidCents > 0 &&
              t('fees.payment.alreadyPaid', {
                paid: formatAmount(bills[0].paidCents, project),
                amount: formatAmount(bills[0].amountCents, project),
              })
        }
      />
      <PickerField
        form={form}
        name="method"
        label={t('fees.fields.method')}
        options={listMethodOptions()}
      />
      {form.values.method === 'bank-transfer' && (
        <DateField
          form={form}
          name="paidOn"
          label={t('fees.fields.paidOn')}
          maximumDate={today}
        />
      )}
      <TextField
        form={form}
        name="reference"
        label={t('fees.fields.reference')}
        isOptional
      />
    </FormSheet>
  );
}
