import { listRelatedOrders } from '@estatecrew/domain/orders/locations.js';
import { mergeOrder } from '@estatecrew/domain/orders/merge.js';
import { OPEN_STATUSES } from '@estatecrew/domain/orders/rules.js';
import { useTranslation } from 'react-i18next';
import SelectField from '../../../components/forms/SelectField.js';
import FormSheet from '../../../components/sheets/FormSheet.js';
import { useCommandForm } from '../../../hooks/forms/useCommandForm.js';
import { useNow } from '../../../hooks/useNow.js';
import { useRecords } from '../../../hooks/useRecords.js';
import { useRecordMap } from '../../../store/context.js';
import { showToast } from '../../../store/toasts.js';
import { formatOrderNumber } from '../../../utils/orderNumber.js';
import { joinParts } from '../../../utils/text.js';

export default function MergeSheet({ order, ...sheetProps }) {
  const { t } = useTranslation();
  const openOrders = useRecords('orders', {
    filter: { status: { in: OPEN_STATUSES }, id: { ne: order.id } },
    sort: ['createdAt', 'id'],
    isDescending: true,
  });
  const related = listRelatedOrders(openOrders, order, {
    units: useRecordMap('units'),
    now: useNow(),
  });
  const targets = new Set([
    ...related.map(match => match.order),
    ...openOrders,
  ]);
  const form = useCommandForm(mergeOrder, {
    recordId: order.id,
    initialValues: { targetOrderId: null },
    onDone() {
      sheetProps.onClose();
      showToast(t('orders.confirmations.merge'));
    },
  });
  return (
    <FormSheet
      {...sheetProps}
      form={form}
      submitLabel={t('orders.submitLabels.merge')}
    >
      <SelectField
        form={form}
        name="targetOrderId"
        label={t('orders.fields.targetOrderId')}
        hint={t('orders.mergeHint')}
        options={Array.from(targets, target => ({
          value: target.id,
          label: target.title,
          hint: joinParts(formatOrderNumber(target), target.locationText),
        }))}
      />
    </FormSheet>
  );
}
