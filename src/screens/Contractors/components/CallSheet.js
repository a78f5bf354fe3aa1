import { callContractor } from '@estatecrew/domain/contractors/calls.js';
import { addMilliseconds, HOUR_MS } from '@estatecrew/domain/core/time.js';
import { useTranslation } from 'react-i18next';
import ChipField from '../../../components/forms/ChipField.js';
import FormSheet from '../../../components/sheets/FormSheet.js';
import AppText from '../../../components/ui/AppText.js';
import Button from '../../../components/ui/Button.js';
import { useCommandForm } from '../../../hooks/forms/useCommandForm.js';
import { useWorkspace } from '../../../store/context.js';
import { formatDuration } from '../../../utils/dates.js';
import { callPhone } from '../../../utils/phoneCalls.js';

const HOLD_DURATIONS_MS = [2, 4, 24, 48, 168].map(
  hourCount => hourCount * HOUR_MS,
);

export default function CallSheet({ order, contractor, onClose }) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const form = useCommandForm(callContractor, {
    recordId: order.id,
    initialValues: { holdMs: HOLD_DURATIONS_MS[1] },
    toPayload: ({ holdMs }) => ({
      contractorId: contractor.id,
      holdUntil: addMilliseconds(workspace.getNow(), holdMs),
    }),
    onDone: () => onClose(),
  });
  return (
    <FormSheet
      title={t('contractors.callContractor')}
      subtitle={contractor.name}
      submitLabel={t('contractors.recordCall')}
      form={form}
      onClose={onClose}
    >
      {contractor.phone && (
        <Button
          variant="secondary"
          tone="green"
          icon="call"
          label={contractor.phone}
          onPress={() => callPhone(contractor.phone)}
        />
      )}
      <ChipField
        form={form}
        name="holdMs"
        label={t('contractors.holdFor')}
        options={HOLD_DURATIONS_MS.map(value => ({
          value,
          label: formatDuration(value),
        }))}
      />
      <AppText variant="detail">
        {order.assigneeId
          ? t('contractors.assigneeStays')
          : t('contractors.callerTakesOrder')}
      </AppText>
    </FormSheet>
  );
}
