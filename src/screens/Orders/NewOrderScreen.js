import { isUuid } from '@estatecrew/domain/core/ids.js';
import { createOrder } from '@estatecrew/domain/orders/commands.js';
import {
  canAssignOrder,
  getDefaultOrderType,
  ORDER_TYPES,
  PRIORITIES,
} from '@estatecrew/domain/orders/rules.js';
import { useTranslation } from 'react-i18next';
import AssigneeField from '../../components/forms/AssigneeField.js';
import PhotoField from '../../components/photos/PhotoField.js';
import RecordFormScreen from '../../components/forms/RecordFormScreen.js';
import { useForm } from '../../hooks/forms/useForm.js';
import { useRejectedItem } from '../../hooks/forms/useRejectedItem.js';
import { goBack } from '../../utils/navigate.js';
import { useMember, useWorkspace } from '../../store/context.js';
import { showToast } from '../../store/toasts.js';
import OrderFields from './components/OrderFields.js';
import SameLocationOrders from './components/SameLocationOrders.js';
import { useOrderAssignees } from './hooks/useOrderAssignees.js';

const LINK_PARAMETERS = [
  'deviceId',
  'unitId',
  'sourceRunId',
  'sourceCheckpointId',
  'sourceTaskId',
  'sourceItemId',
];
const PREFILL_PARAMETERS = [
  'title',
  'description',
  'locationText',
  'areaId',
  'residentName',
  'residentPhone',
  ...LINK_PARAMETERS,
];

/** The parameters prefill the form, or `localId` names a rejected new order to edit and resend. */
export default function NewOrderScreen({ route: { params = {} } }) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const member = useMember();
  const rejectedItem = useRejectedItem(params.localId);
  const form = useForm({
    // Each linked record has its own draft, so that a prefilled form never shows another's.
    draftKey:
      !rejectedItem &&
      ['newOrder', ...LINK_PARAMETERS.flatMap(name => params[name] ?? [])].join(
        ':',
      ),
    initialValues: rejectedItem?.payload,
    prefill: !rejectedItem && {
      ...Object.fromEntries(
        PREFILL_PARAMETERS.map(name => [name, params[name] ?? null]),
      ),
      type: ORDER_TYPES.includes(params.type)
        ? params.type
        : getDefaultOrderType(member),
      priority: PRIORITIES.includes(params.priority)
        ? params.priority
        : 'normal',
      photoKeys: params.photoKeys?.split(',').filter(isUuid) ?? [],
    },
    toPayload: values =>
      canAssignOrder(values, member) ? values : { ...values, assigneeId: null },
    async onSubmit(payload) {
      await (rejectedItem
        ? workspace.resend(rejectedItem.localId, payload)
        : workspace.dispatch(createOrder, { payload }));
      showToast(t('orders.confirmations.create'));
      goBack();
    },
  });
  const assignees = useOrderAssignees(form.values.type);
  return (
    <RecordFormScreen title={t('screens.NewOrder')} form={form}>
      <OrderFields
        form={form}
        locationNote={
          !form.isSubmitting && <SameLocationOrders values={form.values} />
        }
      >
        {canAssignOrder(form.values, member) && (
          <AssigneeField
            form={form}
            isOptional
            placeholder={t('orders.notAssigned')}
            {...assignees}
          />
        )}
        <PhotoField form={form} isOptional />
      </OrderFields>
    </RecordFormScreen>
  );
}
