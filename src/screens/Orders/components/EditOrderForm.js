import { editOrder } from '@estatecrew/domain/orders/commands.js';
import {
  canChangePriority,
  canEditOrder,
} from '@estatecrew/domain/orders/rules.js';
import { useTranslation } from 'react-i18next';
import Note from '../../../components/ui/Note.js';
import RecordFormScreen from '../../../components/forms/RecordFormScreen.js';
import { useForm } from '../../../hooks/forms/useForm.js';
import { useRejectedItem } from '../../../hooks/forms/useRejectedItem.js';
import { goBack } from '../../../utils/navigate.js';
import { useMember, useWorkspace } from '../../../store/context.js';
import { showToast } from '../../../store/toasts.js';
import { pickChangedFields } from '../../../utils/changedFields.js';
import { formatOrderNumber } from '../../../utils/orderNumber.js';
import OrderFields from './OrderFields.js';

const FIELD_NAMES = Object.keys(editOrder.schema.fields);

const pickDetails = source =>
  Object.fromEntries(FIELD_NAMES.map(name => [name, source[name]]));

/** Sends only the changed fields. `localId` names a rejected edit to correct and resend. */
export default function EditOrderForm({ order, localId }) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const member = useMember();
  const rejectedItem = useRejectedItem(localId);
  const isEditable = canEditOrder(order, member);
  const details = pickDetails(order);
  const form = useForm({
    draftKey: !rejectedItem && `editOrder:${order.id}`,
    // `seen` and `version` are part of the draft, so a restored one still detects a colleague's edit.
    initialValues: {
      ...details,
      ...rejectedItem?.payload,
      seen: details,
      version: order.version,
    },
    toPayload: values => pickChangedFields(pickDetails(values), values.seen),
    async onSubmit(payload, { version, seen }) {
      if (rejectedItem) {
        await workspace.resend(localId, payload);
      } else if (Object.keys(payload).length > 0) {
        await workspace.dispatch(editOrder, {
          recordId: order.id,
          version,
          seenFields: seen,
          payload,
        });
      }
      showToast(t('orders.confirmations.edit'));
      goBack();
    },
  });
  return (
    <RecordFormScreen
      title={t('screens.EditOrder')}
      subtitle={formatOrderNumber(order)}
      form={form}
      canSubmit={isEditable}
    >
      {!isEditable && <Note role="alert" text={t('orders.notEditable')} />}
      <OrderFields form={form} hasPriority={canChangePriority(member)} />
    </RecordFormScreen>
  );
}
