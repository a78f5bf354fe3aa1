import { recordContractorStep } from '@estatecrew/domain/contractors/calls.js';
import {
  addMilliseconds,
  getElapsedMs,
  MINUTE_MS,
} from '@estatecrew/domain/core/time.js';
import { useTranslation } from 'react-i18next';
import ChipField from '../../../components/forms/ChipField.js';
import FormSheet from '../../../components/sheets/FormSheet.js';
import { useCommandForm } from '../../../hooks/forms/useCommandForm.js';
import { useNow } from '../../../hooks/useNow.js';
import { useWorkspace } from '../../../store/context.js';
import { formatDuration } from '../../../utils/dates.js';

const DELAYS_MS = [0, 10, 20, 30, 45, 60, 120, 240, 480, 1440].map(
  minuteCount => minuteCount * MINUTE_MS,
);

/** Records `step`, which is a key of STEP_FIELDS, at a time since the previous one. */
export default function StepSheet({ order, contractor, step, onClose }) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const maxDelayMs = getElapsedMs(
    order.contractorArrivedAt ?? order.contractorCalledAt,
    useNow(),
  );
  const form = useCommandForm(recordContractorStep, {
    recordId: order.id,
    initialValues: { delayMs: 0 },
    toPayload: ({ delayMs }) => ({
      step,
      happenedAt:
        delayMs > 0 ? addMilliseconds(workspace.getNow(), -delayMs) : null,
    }),
    onDone: () => onClose(),
  });
  return (
    <FormSheet
      title={t(`contractors.steps.${step}`)}
      subtitle={contractor.name}
      form={form}
      onClose={onClose}
    >
      <ChipField
        form={form}
        name="delayMs"
        label={t('contractors.when')}
        options={DELAYS_MS.filter(
          value => value === 0 || value <= maxDelayMs,
        ).map(value => ({
          value,
          label:
            value > 0
              ? t('contractors.ago', { duration: formatDuration(value) })
              : t('contractors.justNow'),
        }))}
      />
    </FormSheet>
  );
}
