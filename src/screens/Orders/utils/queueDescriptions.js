import { t } from 'i18next';
import { formatMemberName } from '../../../hooks/useMemberName.js';
import { openScreen } from '../../../utils/navigate.js';
import { joinParts } from '../../../utils/text.js';

/** Formats the fields that `order`, a record or a payload, has a value for. Returns the texts by label. */
function describeRecord(order, { records }) {
  const { type, priority, status, areaId, assigneeId } = order;
  const texts = {
    status: status && t(`orders.statuses.${status}`),
    assignee: assigneeId && formatMemberName(records.members.get(assigneeId)),
    title: order.title,
    type: type && t(`orders.types.${type}`),
    priority: priority && t(`orders.priorities.${priority}`),
    locationText: order.locationText,
    areaId: records.areas.get(areaId)?.name,
    description: order.description,
    residentName: order.residentName,
    residentPhone: order.residentPhone,
  };
  return Object.fromEntries(
    Object.entries(texts)
      .filter(([, text]) => text)
      .map(([name, text]) => [t(`orders.fields.${name}`), text]),
  );
}

const FORM_SCREENS = { createOrder: 'NewOrder', editOrder: 'EditOrder' };

export const QUEUE_DESCRIPTIONS = [
  {
    entity: 'orders',
    describeRecord,

    describeItem({ payload, recordId, seenRecord }, scope) {
      const order = scope.records.orders.get(recordId) ?? seenRecord;
      const { title = order?.title, text, ...details } = payload;
      const isClaim =
        payload.assigneeId === scope.userId && seenRecord?.status === 'New';
      const action = isClaim ? 'claim' : payload.kind;
      return {
        title: action && t(`orders.actions.${action}`),
        subtitle: joinParts(order?.number, title),
        lines: [
          text,
          ...Object.entries(describeRecord(details, scope)).map(
            ([label, value]) => t('orders.labelledValue', { label, value }),
          ),
        ].filter(Boolean),
      };
    },

    editItem({ op, localId, recordId }) {
      const screen = FORM_SCREENS[op];
      if (screen) {
        openScreen(screen, { id: recordId, localId });
      }
      return Boolean(screen);
    },
  },
];
