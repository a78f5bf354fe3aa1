import {
  addOrderEvent,
  editOrder,
} from '@estatecrew/domain/orders/commands.js';
import {
  canChangePriority,
  canEditOrder,
} from '@estatecrew/domain/orders/rules.js';
import { useTranslation } from 'react-i18next';
import Note from '../../../components/ui/Note.js';
import RecordFormScreen from '../../../components/forms/RecordFormScreen.js';
import { isSameInput } from '../../../hooks/forms/draftValues.js';
import { useForm } from '../../../hooks/forms/useForm.js';
import { useRejectedItem } from '../../../hooks/forms/useRejectedItem.js';
import { goBack } from '../../../utils/navigate.js';
import {
  useMember,
  useStoreApi,
  useWorkspace,
} from '../../../store/context.js';
import { showToast } from '../../../store/toasts.js';
import { pickChangedFields } from '../../../utils/changedFields.js';
import { formatOrderNumber } from '../../../utils/orderNumber.js';
import { describeOrderFields } from '../utils/queueDescriptions.js';
import OrderFields from '../fields/OrderFields.js';

const FIELD_NAMES = Object.keys(editOrder.schema.fields);

const pickDetails = source =>
  Object.fromEntries(FIELD_NAMES.map(name => [name, source[name]]));

/**
 * Sends only the changed fields, or posts them as a note once the order cannot be edited.
 * `localId` names a rejected edit to correct and resend.
 */
export default function EditOrderForm({ order, localId }) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const store = useStoreApi();
  const member = useMember();
  const rejectedItem = useRejectedItem(localId);
  const isEditable = canEditOrder(order, member);
  const { events, ...seenFields } = order;
  const describeFields = fields =>
    describeOrderFields(fields, store.getState());
  const toPayload = values =>
    pickChangedFields(pickDetails(values), values.seen);
  const listNotes = payload =>
    editOrder.toNote(payload, { target: order, describeFields }) ?? [];

  async function saveEdit(payload, { version, seen }, reapplyOptions) {
    if (rejectedItem) {
      await workspace.resend(localId, payload);
    } else if (Object.keys(payload).length > 0) {
      await workspace.dispatch(editOrder, {
        recordId: order.id,
        version,
        seenFields: seen,
        payload,
        ...reapplyOptions,
      });
    }
    showToast(t('orders.confirmations.edit'));
    goBack();
  }

  async function postNotes(payload) {
    await (rejectedItem
      ? workspace.postAsNote(localId, describeFields)
      : workspace.dispatchAll(
          listNotes(payload).map(note => ({
            command: addOrderEvent,
            recordId: order.id,
            payload: note,
          })),
        ));
    showToast(t('orders.confirmations.note'));
    goBack();
  }

  const form = useForm({
    draftKey: !rejectedItem && `editOrder:${order.id}`,
    // `seen` and `version` are part of the draft, so a restored one still detects a colleague's edit.
    initialValues: {
      ...pickDetails(order),
      ...rejectedItem?.payload,
      seen: seenFields,
      version: order.version,
    },
    hasChanges: values =>
      !isSameInput(pickDetails(values), pickDetails(values.seen)),
    toPayload,
    onSubmit: isEditable ? saveEdit : postNotes,
  });
  return (
    <RecordFormScreen
      title={t('screens.EditOrder')}
      subtitle={formatOrderNumber(order)}
      form={isEditable ? form : { ...form, conflict: null }}
      submitLabel={isEditable ? undefined : t('sync.remedies.postAsNote')}
      canSubmit={isEditable || listNotes(toPayload(form.values)).length > 0}
    >
      {!isEditable && <Note role="alert" text={t('orders.notEditable')} />}
      <OrderFields
        form={form}
        dueHours={order.dueHours}
        hasPriority={canChangePriority(member)}
      />
    </RecordFormScreen>
  );
}
