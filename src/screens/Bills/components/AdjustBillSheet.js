import { adjustBill } from '@estatecrew/domain/billing/corrections.js';
import { useTranslation } from 'react-i18next';
import AmountField from '../../../components/forms/AmountField.js';
import ChipField from '../../../components/forms/ChipField.js';
import TextField from '../../../components/forms/TextField.js';
import AmountRow from '../../../components/lists/AmountRow.js';
import { formatCharge } from '../../../components/records/fees/feeText.js';
import FormSheet from '../../../components/sheets/FormSheet.js';
import { useCommandForm } from '../../../hooks/forms/useCommandForm.js';
import { useProject } from '../../../store/context.js';
import {
  formatAmount,
  parseAmountField,
  tryParsing,
} from '../../../utils/money.js';

const SIGNS = { reduce: -1, raise: 1 };

export default function AdjustBillSheet({ bill, onClose }) {
  const { t } = useTranslation();
  const project = useProject();
  const parseChange = values =>
    SIGNS[values.direction] *
    parseAmountField(values, 'amountCents', { currency: project.currency });
  const form = useCommandForm(adjustBill, {
    recordId: bill.id,
    draftKey: `adjustBill:${bill.id}`,
    initialValues: { direction: 'reduce' },
    toPayload: values => ({ ...values, amountCents: parseChange(values) }),
    onDone: () => onClose(),
  });
  const changeCents = tryParsing(() => parseChange(form.values)) ?? 0;
  return (
    <FormSheet
      title={t('commands.adjustBill')}
      subtitle={formatCharge(bill)}
      form={form}
      onClose={onClose}
    >
      <ChipField
        form={form}
        name="direction"
        label={t('fees.entryKinds.adjustment')}
        options={Object.keys(SIGNS).map(value => ({
          value,
          label: t(`fees.bills.directions.${value}`),
        }))}
      />
      <AmountField form={form} />
      <AmountRow
        label={t('fees.fields.net')}
        value={formatAmount(bill.amountCents + changeCents, project)}
      />
      <TextField
        form={form}
        name="reason"
        label={t('fees.fields.reason')}
        hint={t('fees.bills.reasonHint')}
        multiline
      />
    </FormSheet>
  );
}
