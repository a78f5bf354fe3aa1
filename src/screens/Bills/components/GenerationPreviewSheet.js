import { generateBills } from '@estatecrew/domain/billing/generation.js';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/ui/AppText.js';
import Note from '../../../components/ui/Note.js';
import Sheet from '../../../components/sheets/Sheet.js';
import SubmitButton from '../../../components/forms/SubmitButton.js';
import { useForm } from '../../../hooks/forms/useForm.js';
import { useServerCommand } from '../../../hooks/forms/useServerCommand.js';
import { goBack } from '../../../utils/navigate.js';
import { useProject } from '../../../store/context.js';
import { showToast } from '../../../store/toasts.js';
import { formatAmount } from '../../../utils/money.js';
import { joinParts } from '../../../utils/text.js';
import AmountRow from '../../../components/lists/AmountRow.js';
import { formatCharge } from '../../../components/records/fees/feeText.js';

/** Shows the `summary` of a dry run of `generateBills`, and runs its `payload` on confirmation. */
export default function GenerationPreviewSheet({ payload, summary, onClose }) {
  const { t } = useTranslation();
  const sendCommand = useServerCommand(generateBills);
  const project = useProject();
  const form = useForm({
    async onSubmit() {
      const { billCount } = await sendCommand({ payload });
      showToast(t('fees.generation.created', { count: billCount }));
      onClose();
      goBack();
    },
  });
  return (
    <Sheet
      title={t('fees.generation.preview')}
      subtitle={joinParts(
        formatCharge(payload),
        ...(payload.buildings ?? [t('fees.generation.allBuildings')]),
      )}
      form={form}
      onClose={onClose}
      footer={
        summary.billCount > 0 && (
          <SubmitButton
            form={form}
            label={t('fees.generation.create', { count: summary.billCount })}
          />
        )
      }
    >
      <AmountRow
        isHeading
        label={t('fees.bills.count', { count: summary.billCount })}
        value={formatAmount(summary.totalCents, project)}
      />
      {summary.alreadyBilledCount > 0 && (
        <Note
          tone="blue"
          text={t('fees.generation.alreadyBilled', {
            count: summary.alreadyBilledCount,
          })}
        />
      )}
      {summary.missingAreaCount > 0 && (
        <Note
          text={t('fees.generation.missingArea', {
            count: summary.missingAreaCount,
          })}
        />
      )}
      {summary.billCount === 0 && (
        <AppText>{t('fees.generation.nothingToBill')}</AppText>
      )}
    </Sheet>
  );
}
