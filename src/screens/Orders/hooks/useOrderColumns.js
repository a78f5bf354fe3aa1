import { listCallersToCall } from '@estatecrew/domain/orders/callers.js';
import {
  isOrderOpen,
  PRIORITIES,
  STATUS_GROUPS,
} from '@estatecrew/domain/orders/rules.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { defineInstantValue } from '../../../components/table/columnValues.js';
import { formatMemberName } from '../../../hooks/useMemberName.js';
import { useProject, useRecordMap } from '../../../store/context.js';
import { formatDateTime } from '../../../utils/dates.js';
import { formatOrderNumber } from '../../../utils/orderNumber.js';
import { joinParts } from '../../../utils/text.js';
import OrderCountdown from '../../../components/records/orders/OrderCountdown.js';
import OrderPriorityBadge from '../../../components/records/orders/OrderPriorityBadge.js';
import OrderStatusBadge from '../../../components/records/orders/OrderStatusBadge.js';
import {
  formatCallerCount,
  formatLocation,
} from '../../../components/records/orders/orderText.js';

const STATUSES = Object.values(STATUS_GROUPS).flat();

/** With `isCallBack`, the next caller and the completion replace the priority and the deadline. */
export function useOrderColumns({ isCallBack } = {}) {
  const { t } = useTranslation();
  const { timeZone } = useProject();
  const members = useRecordMap('members');
  const areas = useRecordMap('areas');
  return useMemo(
    () => [
      {
        name: 'title',
        label: t('orders.fields.title'),
        width: 230,
        grow: 8,
        priority: 4,
        getText: order => order.title,
        getHint: order =>
          joinParts(
            formatCallerCount(order),
            t(`orders.types.${order.type}`),
            formatLocation(order, areas.get(order.areaId)),
          ),
      },
      {
        name: 'number',
        label: t('desk.orders.number'),
        width: 140,
        getText: formatOrderNumber,
        getHint: order => formatDateTime(order.createdAt, timeZone),
        getSortValue: order => Date.parse(order.createdAt),
      },
      isCallBack
        ? {
            name: 'caller',
            label: t('orders.fields.caller'),
            width: 160,
            priority: 3,
            getText: order => listCallersToCall(order)[0]?.residentName,
            getHint: order => listCallersToCall(order)[0]?.residentPhone,
          }
        : {
            name: 'priority',
            label: t('orders.fields.priority'),
            width: 100,
            getSortValue: order => PRIORITIES.indexOf(order.priority),
            render: order => <OrderPriorityBadge priority={order.priority} />,
          },
      {
        name: 'assignee',
        label: t('orders.fields.assignee'),
        width: 120,
        priority: 1,
        getText: ({ assigneeId }) =>
          assigneeId && formatMemberName(members.get(assigneeId)),
      },
      {
        name: 'status',
        label: t('orders.fields.status'),
        width: 136,
        priority: 3,
        getSortValue: order => STATUSES.indexOf(order.status),
        render: order => <OrderStatusBadge status={order.status} />,
      },
      isCallBack
        ? {
            name: 'completed',
            label: t('columns.completedAt'),
            width: 150,
            priority: 2,
            ...defineInstantValue('completedAt', timeZone),
          }
        : {
            name: 'due',
            label: t('orders.fields.dueAt'),
            width: 170,
            priority: 2,
            getSortValue: order =>
              isOrderOpen(order)
                ? Date.parse(order.visitFrom ?? order.dueAt)
                : null,
            render: order =>
              isOrderOpen(order) && <OrderCountdown order={order} showsPlan />,
          },
    ],
    [t, timeZone, members, areas, isCallBack],
  );
}
