import { createFieldError } from '@estatecrew/domain/core/errors.js';
import {
  findCaller,
  listCallersToCall,
} from '@estatecrew/domain/orders/callers.js';
import { SCORES } from '@estatecrew/domain/orders/rules.js';
import { useTranslation } from 'react-i18next';
import ChipField from '../../../components/forms/ChipField.js';
import SelectField from '../../../components/forms/SelectField.js';
import TextField from '../../../components/forms/TextField.js';
import FormSheet from '../../../components/sheets/FormSheet.js';
import InfoRow from '../../../components/ui/InfoRow.js';
import CallerRow, {
  describeCallBack,
  formatCallerName,
} from '../components/CallerRow.js';
import { useOrderEventForm } from '../hooks/useOrderEventForm.js';

const UNREACHED = 'unreached';

function toFields({ score, ...values }) {
  if (!score) {
    throw createFieldError('required', 'score', 'score is required');
  }
  return { ...values, score: score === UNREACHED ? null : score };
}

export default function CallBackSheet({ order, ...sheetProps }) {
  const { t } = useTranslation();
  const nextCaller = listCallersToCall(order)[0] ?? order.callers[0];
  const form = useOrderEventForm(order, 'rate', {
    initialValues: { callerId: nextCaller?.id, score: null, text: '' },
    toFields,
  });
  const caller = findCaller(order, form.values.callerId);
  return (
    <FormSheet {...sheetProps} form={form}>
      <InfoRow icon="checkmark" text={order.resultNote} />
      {order.callerCount > 1 && (
        <SelectField
          form={form}
          name="callerId"
          label={t('orders.fields.caller')}
          options={order.callers.map(each => ({
            value: each.id,
            label: formatCallerName(each),
            hint: describeCallBack(each),
          }))}
        />
      )}
      {caller && <CallerRow caller={caller} />}
      <ChipField
        form={form}
        name="score"
        label={t('orders.fields.score')}
        hint={t('orders.scoreHint')}
        options={[
          ...SCORES.map(value => ({ value, label: `${value} ★` })),
          { value: UNREACHED, label: t('orders.views.unreached') },
        ]}
      />
      <TextField
        form={form}
        name="text"
        isOptional
        multiline
        label={t('orders.fields.comment')}
      />
    </FormSheet>
  );
}
