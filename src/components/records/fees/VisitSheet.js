import { addDays } from '@estatecrew/domain/core/time.js';
import {
  formatUnitLabel,
  VISIT_OUTCOMES,
} from '@estatecrew/domain/billing/rules.js';
import { recordVisit } from '@estatecrew/domain/payments/visits.js';
import { useTranslation } from 'react-i18next';
import ChipField from '../../forms/ChipField.js';
import DateField from '../../forms/DateField.js';
import FormSheet from '../../sheets/FormSheet.js';
import TextField from '../../forms/TextField.js';
import { useCommandForm } from '../../../hooks/forms/useCommandForm.js';
import { useToday } from '../../../hooks/useToday.js';
import { useRecord } from '../../../store/context.js';
import { showToast } from '../../../store/toasts.js';
import { joinParts } from '../../../utils/text.js';
import { formatVisit } from './feeText.js';

export default function VisitSheet({ unit, residentId, onClose }) {
  const { t } = useTranslation();
  const resident = useRecord('residents', residentId);
  const today = useToday();
  const form = useCommandForm(recordVisit, {
    draftKey: `visit:${residentId}`,
    initialValues: {
      unitId: unit.id,
      residentId,
      outcome: 'not-home',
      promisedOn: addDays(today, 1),
    },
    onDone() {
      showToast(t('fees.visit.saved'));
      onClose();
    },
  });
  return (
    <FormSheet
      title={t('commands.recordVisit')}
      subtitle={joinParts(formatUnitLabel(unit), resident?.name)}
      form={form}
      onClose={onClose}
    >
      <ChipField
        form={form}
        name="outcome"
        label={t('fees.fields.outcome')}
        options={VISIT_OUTCOMES.map(outcome => ({
          value: outcome,
          label: formatVisit({ outcome }),
        }))}
      />
      {form.values.outcome === 'promised' && (
        <DateField
          form={form}
          name="promisedOn"
          label={t('fees.fields.promisedOn')}
          hint={t('fees.visit.promiseHint')}
          minimumDate={today}
        />
      )}
      <TextField
        form={form}
        name="note"
        label={t('fees.fields.note')}
        isOptional
        multiline
      />
    </FormSheet>
  );
}
