import { addDays } from '@estatecrew/domain/core/time.js';
import { HOLD_REASONS } from '@estatecrew/domain/orders/rules.js';
import { useTranslation } from 'react-i18next';
import ChipField from '../../../components/forms/ChipField.js';
import TextField from '../../../components/forms/TextField.js';
import FormSheet from '../../../components/sheets/FormSheet.js';
import { useToday } from '../../../hooks/useToday.js';
import { useProject } from '../../../store/context.js';
import { useOrderEventForm } from '../hooks/useOrderEventForm.js';
import DeadlinePreview from './DeadlinePreview.js';
import { DayField, TimeField, toFormInstant } from './LocalTimeFields.js';

export default function HoldSheet({ order, ...sheetProps }) {
  const { t } = useTranslation();
  const project = useProject();
  const today = useToday();
  const toFields = values => ({
    ...values,
    holdUntil: toFormInstant(values, values.holdUntil, project),
  });
  const form = useOrderEventForm(order, 'hold', {
    initialValues: {
      holdReason: order.holdReason,
      date: addDays(today, 1),
      holdUntil: '17:00',
      text: '',
    },
    toFields,
  });
  return (
    <FormSheet
      {...sheetProps}
      form={form}
      submitLabel={t('orders.submitLabels.hold')}
    >
      <ChipField
        form={form}
        name="holdReason"
        label={t('orders.fields.holdReason')}
        options={HOLD_REASONS.map(value => ({
          value,
          label: t(`orders.holdReasons.${value}`),
        }))}
      />
      <DayField form={form} label={t('orders.fields.holdDate')} />
      <TimeField
        form={form}
        name="holdUntil"
        label={t('orders.fields.holdTime')}
      />
      {form.values.date >= today && (
        <DeadlinePreview
          order={order}
          event={{ kind: 'hold', ...toFields(form.values) }}
        />
      )}
      <TextField
        form={form}
        name="text"
        isOptional
        label={t('orders.textLabels.note')}
      />
    </FormSheet>
  );
}
