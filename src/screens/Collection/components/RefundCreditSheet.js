import { refundCredit } from '@estatecrew/domain/payments/refunds.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AmountField from '../../../components/forms/AmountField.js';
import PickerField from '../../../components/forms/PickerField.js';
import TextField from '../../../components/forms/TextField.js';
import AmountRow from '../../../components/lists/AmountRow.js';
import { listMethodOptions } from '../../../components/records/fees/feeText.js';
import PaidByField from '../../../components/records/payments/PaidByField.js';
import FormSheet from '../../../components/sheets/FormSheet.js';
import { useCommandForm } from '../../../hooks/forms/useCommandForm.js';
import { useMember, useProject } from '../../../store/context.js';
import {
  formatAmount,
  formatAmountInput,
  parseAmountField,
} from '../../../utils/money.js';
import { openRecord } from '../../../utils/navigate.js';

export default function RefundCreditSheet({ account, onClose }) {
  const { t } = useTranslation();
  const project = useProject();
  const [startCents] = useState(account.creditCents);
  const form = useCommandForm(refundCredit, {
    recordId: account.id,
    draftKey: `refundCredit:${account.id}:${startCents}`,
    initialValues: {
      amountCents: formatAmountInput(startCents, project),
      method: 'cash',
      paidById: useMember().id,
    },
    toPayload: values => ({
      ...values,
      amountCents: parseAmountField(values, 'amountCents', {
        currency: project.currency,
      }),
      paidById: values.method === 'cash' ? values.paidById : null,
    }),
    onDone({ id }) {
      onClose();
      openRecord('receipts', id);
    },
  });
  return (
    <FormSheet
      title={t('commands.refundCredit')}
      subtitle={account.resident.name}
      form={form}
      onClose={onClose}
      submitLabel={t('commands.refundException')}
    >
      <AmountRow
        label={t('fees.fields.credit')}
        value={formatAmount(account.creditCents, project)}
      />
      <AmountField form={form} />
      <PickerField
        form={form}
        name="method"
        label={t('fees.fields.method')}
        options={listMethodOptions()}
      />
      {form.values.method === 'cash' && <PaidByField form={form} />}
      <TextField
        form={form}
        name="reason"
        label={t('fees.fields.reason')}
        multiline
      />
    </FormSheet>
  );
}
