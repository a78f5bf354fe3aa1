import { sumCents } from '@estatecrew/domain/money/money.js';
import { t } from 'i18next';
import { formatDevice } from '../../../components/records/checks/checkText.js';
import { findUnitLabel } from '../../../components/records/fees/feeText.js';
import {
  describeHold,
  formatVisit,
} from '../../../components/records/orders/orderText.js';
import { formatMemberName } from '../../../hooks/useMemberName.js';
import { openScreen } from '../../../utils/navigate.js';
import { formatDateTime } from '../../../utils/dates.js';
import { formatAmount } from '../../../utils/money.js';
import { formatLabelledTexts } from '../../../utils/recordChanges.js';
import { joinParts } from '../../../utils/text.js';

/** Formats the fields that `order`, a record or a payload, has a value for. Returns the texts by label. */
function describeRecord(order, { records, project }) {
  const { type, priority, status, areaId, unitId, assigneeId, completedAt } =
    order;
  const device = records.devices.get(order.deviceId);
  const texts = {
    status: status && t(`orders.statuses.${status}`),
    assignee: assigneeId && formatMemberName(records.members.get(assigneeId)),
    title: order.title,
    type: type && t(`orders.types.${type}`),
    priority: priority && t(`orders.priorities.${priority}`),
    locationText: order.locationText,
    areaId: records.areas.get(areaId)?.name,
    unitId: unitId && findUnitLabel(records, unitId),
    deviceId: device && formatDevice(device),
    description: order.description,
    residentName: order.residentName,
    residentPhone: order.residentPhone,
    completedAt: completedAt && formatDateTime(completedAt, project.timeZone),
    resultNote: order.resultNote,
    rejectionCount: order.rejectionCount,
    visit: order.visitFrom && formatVisit(order, project.timeZone),
    hold: order.holdUntil && describeHold(order, project.timeZone),
    score: order.score,
    costs:
      order.costLines?.length &&
      formatAmount(sumCents(order.costLines), project),
    targetOrderId: records.orders.get(order.targetOrderId ?? order.mergedIntoId)
      ?.title,
  };
  return Object.fromEntries(
    Object.entries(texts)
      .filter(([, text]) => text)
      .map(([name, text]) => [t(`orders.fields.${name}`), text]),
  );
}

export const describeOrderFields = (fields, scope) =>
  formatLabelledTexts(describeRecord(fields, scope));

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
        lines: [text, ...describeOrderFields(details, scope)].filter(Boolean),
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
