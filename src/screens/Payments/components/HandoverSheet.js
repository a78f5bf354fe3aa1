import { recordHandover } from '@estatecrew/domain/payments/handovers.js';
import { useTranslation } from 'react-i18next';
import FormSheet from '../../../components/sheets/FormSheet.js';
import Note from '../../../components/ui/Note.js';
import TextField from '../../../components/forms/TextField.js';
import { useForm } from '../../../hooks/forms/useForm.js';
import { useProject, useWorkspace } from '../../../store/context.js';
import { showToast } from '../../../store/toasts.js';
import {
  formatAmount,
  parseAmountField,
  tryParsing,
} from '../../../utils/money.js';
import AmountField from '../../../components/forms/AmountField.js';
import AmountRow from '../../../components/lists/AmountRow.js';
import { describeDifference } from '../../../components/records/fees/feeText.js';

export default function HandoverSheet({
  collectorId,
  name,
  expectedCents,
  expectedEntryCount,
  onClose,
}) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const project = useProject();
  // After refunds the total can be negative, and then the cash goes to the collector.
  const sign = expectedCents < 0 ? -1 : 1;
  const parseCounted = values =>
    sign *
    parseAmountField(values, 'countedCents', {
      currency: project.currency,
      allowsZero: true,
    });
  const form = useForm({
    draftKey: `handover:${collectorId}`,
    initialValues: { countedCents: expectedCents === 0 ? '0' : '' },
    toPayload: values => ({
      collectorId,
      expectedCents,
      expectedEntryCount,
      countedCents: parseCounted(values),
      note: values.note,
    }),
    async onSubmit(payload) {
      await workspace.runOnServer(recordHandover, { payload });
      showToast(t('fees.handover.saved'));
      onClose();
    },
  });
  const countedCents = tryParsing(() => parseCounted(form.values));
  const difference =
    countedCents !== null &&
    describeDifference(countedCents - expectedCents, project);

  return (
    <FormSheet
      title={t('screens.Handover')}
      subtitle={name}
      form={form}
      onClose={onClose}
      submitLabel={t('fees.handover.submit')}
    >
      <AmountRow
        isHeading
        label={t('fees.handover.expected')}
        value={formatAmount(expectedCents, project)}
      />
      <AmountField
        form={form}
        name="countedCents"
        label={
          sign < 0 ? t('fees.handover.paidOut') : t('fees.handover.counted')
        }
      />
      {difference && (
        <Note role="status" tone={difference.tone} text={difference.label} />
      )}
      <TextField
        form={form}
        name="note"
        label={t('fees.fields.note')}
        isOptional
      />
    </FormSheet>
  );
}
