import { addOrderEvent } from '@estatecrew/domain/orders/commands.js';
import { isOrderOpen } from '@estatecrew/domain/orders/rules.js';
import { useTranslation } from 'react-i18next';
import TextField from '../../../components/forms/TextField.js';
import FormSheet from '../../../components/sheets/FormSheet.js';
import { useDispatchEach } from '../../../hooks/forms/useDispatchEach.js';
import { useForm } from '../../../hooks/forms/useForm.js';
import { useRecordMap } from '../../../store/context.js';
import { showToast } from '../../../store/toasts.js';

/** Adds one supervision note to each of `records` that is still open. */
export default function RemindOrdersSheet({ records, onDone, onClose }) {
  const { t } = useTranslation();
  const dispatchEach = useDispatchEach();
  const currentOrders = useRecordMap('orders');
  const form = useForm({
    schema: addOrderEvent.schema,
    initialValues: { text: '' },
    toPayload: ({ text }) => ({ kind: 'supervise', text }),
    async onSubmit(event) {
      const openOrders = records
        .flatMap(({ id }) => currentOrders.get(id) ?? [])
        .filter(isOrderOpen);
      await dispatchEach(addOrderEvent, openOrders, event);
      showToast(t('desk.orders.reminded', { count: openOrders.length }));
      onDone();
      onClose();
    },
  });
  return (
    <FormSheet
      title={t('orders.actions.supervise')}
      subtitle={t('orders.count', { count: records.length })}
      submitLabel={t('orders.submitLabels.supervise')}
      form={form}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="text"
        multiline
        autoFocus
        label={t('orders.textLabels.supervise')}
        placeholder={t('orders.textPlaceholders.supervise')}
      />
    </FormSheet>
  );
}
