import {
  buildOverdueFilter,
  OPEN_STATUSES,
} from '@estatecrew/domain/orders/rules.js';
import { defineInstantInterval, defineTimeliness } from './fragments.js';

const defineRepeatedFaults = key => ({
  key,
  condition: `${key} IS NOT NULL`,
  ranking: { figure: 'faults', minimum: 2 },
});

const ORDER_IS_OPEN = `status IN (${OPEN_STATUSES.map(status => `'${status}'`)})`;
const ORDER_IS_ACCEPTED = 'accepted_at IS NOT NULL';
const ORDER_IS_COMPLETED = 'completed_at IS NOT NULL';

const orders = {
  table: 'orders',
  scope: 'created_at >= $startAt AND created_at < $endAt',
  sortColumn: 'created_at',
  filters: { isOverdue: ({ now }) => buildOverdueFilter(now) },
  figures: {
    created: {},
    open: { condition: ORDER_IS_OPEN },
    accepted: { condition: ORDER_IS_ACCEPTED },
    completed: { condition: ORDER_IS_COMPLETED },
    cancelled: { condition: "status = 'Cancelled'" },
    ...defineTimeliness(
      'completed_at <= due_at',
      'completed_at > due_at OR $isOverdue',
    ),
    rejections: { condition: 'rejection_count > 0', value: 'rejection_count' },
    faults: {
      condition:
        "type IN ('repair', 'equipment-repair', 'public-area') AND status <> 'Cancelled'",
    },
    totalAcceptMs: {
      condition: ORDER_IS_ACCEPTED,
      value: "round(date_part('epoch', accepted_at - created_at) * 1000)",
    },
    totalCompleteMs: {
      condition: ORDER_IS_COMPLETED,
      value: "round(date_part('epoch', completed_at - created_at) * 1000)",
    },
  },
  dimensions: {
    interval: defineInstantInterval('created_at'),
    type: { key: 'type' },
    area: { key: 'area_id' },
    assignee: { key: 'assignee_id' },
    device: defineRepeatedFaults('device_id'),
    unit: defineRepeatedFaults('unit_id'),
  },
};

export default { orders };
