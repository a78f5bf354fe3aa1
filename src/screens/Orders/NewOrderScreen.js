import { createFieldError } from '@estatecrew/domain/core/errors.js';
import { isUuid } from '@estatecrew/domain/core/ids.js';
import { joinReport } from '@estatecrew/domain/inbox/residentReports.js';
import {
  addOrderEvent,
  createOrder,
} from '@estatecrew/domain/orders/commands.js';
import {
  canAssignOrder,
  canReadAllResidents,
  getDefaultOrderType,
  ORDER_TYPES,
  PRIORITIES,
} from '@estatecrew/domain/orders/rules.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AssigneeField from '../../components/forms/AssigneeField.js';
import PhotoField from '../../components/photos/PhotoField.js';
import RecordFormScreen from '../../components/forms/RecordFormScreen.js';
import NoticesInForce from '../../components/records/mail/NoticesInForce.js';
import Button from '../../components/ui/Button.js';
import Note from '../../components/ui/Note.js';
import { useAction } from '../../hooks/forms/useAction.js';
import { useForm } from '../../hooks/forms/useForm.js';
import { useRejectedItem } from '../../hooks/forms/useRejectedItem.js';
import { goBack } from '../../utils/navigate.js';
import {
  useMember,
  useProject,
  useRecord,
  useStoreApi,
  useWorkspace,
} from '../../store/context.js';
import { showToast } from '../../store/toasts.js';
import { joinParts } from '../../utils/text.js';
import OrderFields from './fields/OrderFields.js';
import RelatedOrders from './fields/RelatedOrders.js';
import { useOrderAssignees } from './hooks/useOrderAssignees.js';
import { getLinkedValues, getReportValues } from './utils/linkedValues.js';
import { showOrderNumber } from './utils/savedOrderStore.js';

const SOURCE_PARAMETERS = [
  'sourceRunId',
  'sourceCheckpointId',
  'sourceTaskId',
  'sourceItemId',
  'sourceLogEntryId',
  'sourceReportId',
  'repeatOfId',
];
const LINK_PARAMETERS = ['deviceId', 'unitId', ...SOURCE_PARAMETERS];
const DETAIL_PARAMETERS = [
  'type',
  'title',
  'description',
  'locationText',
  'areaId',
  'residentName',
  'residentPhone',
  'deviceId',
  'unitId',
];

/** Each detail comes from `params`, from the order that they repeat, from their resident's report, or from their unit and device. */
function buildPrefill(params, state, member) {
  const reportValues = getReportValues(state, params.sourceReportId);
  const fallback =
    state.records.orders.get(params.repeatOfId) ??
    reportValues ??
    getLinkedValues(state, params);
  const values = Object.fromEntries([
    ...DETAIL_PARAMETERS.map(name => [
      name,
      params[name] ?? fallback[name] ?? null,
    ]),
    ...SOURCE_PARAMETERS.map(name => [name, params[name] ?? null]),
  ]);
  return {
    ...values,
    type: ORDER_TYPES.includes(values.type)
      ? values.type
      : getDefaultOrderType(member),
    priority: PRIORITIES.includes(params.priority) ? params.priority : 'normal',
    photoKeys:
      params.photoKeys?.split(',').filter(isUuid) ??
      reportValues?.photoKeys ??
      [],
  };
}

/** The parameters prefill the form, or `localId` names a rejected new order to edit and resend. */
export default function NewOrderScreen({ route: { params = {} } }) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const store = useStoreApi();
  const member = useMember();
  const rejectedItem = useRejectedItem(params.localId);
  const [prefill] = useState(() =>
    buildPrefill(params, store.getState(), member),
  );

  function closeForm(orderId, confirmation) {
    showToast(confirmation);
    if (canReadAllResidents(member)) {
      showOrderNumber(orderId);
    }
    goBack();
  }

  const form = useForm({
    // Each linked record has its own draft, so that a prefilled form never shows another's.
    draftKey:
      !rejectedItem &&
      ['newOrder', ...LINK_PARAMETERS.flatMap(name => params[name] ?? [])].join(
        ':',
      ),
    initialValues: rejectedItem?.payload,
    prefill: !rejectedItem && prefill,
    toPayload(values) {
      if (values.callerSearch?.trim()) {
        throw createFieldError(
          'match_not_chosen',
          'callerSearch',
          'callerSearch has text but no unitId',
        );
      }
      return canAssignOrder(values, member)
        ? values
        : { ...values, assigneeId: null };
    },
    async onSubmit(payload) {
      const order = await (rejectedItem
        ? workspace.resend(rejectedItem.localId, payload)
        : workspace.dispatch(createOrder, { payload }));
      closeForm(
        rejectedItem?.recordId ?? order.id,
        t('orders.confirmations.create'),
      );
    },
  });
  const { values } = form;
  const original = useRecord('orders', values.repeatOfId);
  const assignees = useOrderAssignees(values.type);

  const joinOrder = useAction(async order => {
    const {
      residentName,
      residentPhone,
      unitId,
      photoKeys,
      title,
      description,
    } = values;
    const addition = {
      command: addOrderEvent,
      recordId: order.id,
      payload: {
        kind: 'add-caller',
        residentName: residentName || t('orders.unnamedCaller'),
        residentPhone,
        unitId,
        photoKeys,
        text: [title, description].filter(Boolean).join('\n'),
      },
    };
    await workspace.dispatchAll([
      values.sourceReportId
        ? {
            command: joinReport,
            recordId: values.sourceReportId,
            payload: { orderId: order.id, unitId },
          }
        : addition,
    ]);
    form.reset();
    closeForm(order.id, t('orders.confirmations.add-caller'));
  });

  return (
    <RecordFormScreen title={t('screens.NewOrder')} form={form}>
      <NoticesInForce unitId={values.unitId} />
      {original && (
        <Note
          text={joinParts(
            t('orders.repeatOf'),
            original.title,
            original.number,
          )}
        >
          <Button
            variant="link"
            label={t('orders.clearRepeat')}
            onPress={() => form.setValue('repeatOfId', null)}
          />
        </Note>
      )}
      <OrderFields
        form={form}
        dueHours={useProject().dueHours}
        focusesCaller={Object.keys(params).length === 0}
        renderRelated={anchor =>
          !form.isSubmitting && (
            <RelatedOrders form={form} anchor={anchor} onJoin={joinOrder} />
          )
        }
      >
        {canAssignOrder(values, member) && (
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
