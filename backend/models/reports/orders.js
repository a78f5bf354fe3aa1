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

const IS_CREATED_IN_PERIOD = 'created_at >= $startAt AND created_at < $endAt';
const ORDER_IS_OPEN = `status IN (${OPEN_STATUSES.map(status => `'${status}'`)})`;
const ORDER_IS_ACCEPTED = 'accepted_at IS NOT NULL';
const ORDER_IS_COMPLETED = 'completed_at IS NOT NULL';

const orders = {
  table: 'orders',
  scope: `${IS_CREATED_IN_PERIOD} AND merged_into_id IS NULL`,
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
    originalOnTime: { condition: 'completed_at <= original_due_at' },
    originalRated: {
      condition: `${ORDER_IS_COMPLETED} OR ${ORDER_IS_OPEN} AND original_due_at < $now`,
    },
    postponed: { condition: 'due_at > original_due_at' },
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

const satisfaction = {
  table: 'orders',
  scope: `${IS_CREATED_IN_PERIOD} AND (score_count > 0 OR repeat_count > 0)`,
  sortColumn: 'created_at',
  figures: {
    scoreCount: { condition: 'score_count > 0', value: 'score_count' },
    scoreTotal: { condition: 'score_count > 0', value: 'score_total' },
    repeats: { condition: 'repeat_count > 0', value: 'repeat_count' },
  },
  dimensions: { type: { key: 'type' }, assignee: { key: 'assignee_id' } },
};

const costs = {
  table: 'orders',
  scope:
    'completed_at >= $startAt AND completed_at < $endAt AND cost_cents > 0',
  sortColumn: 'completed_at',
  figures: {
    costCents: { value: 'cost_cents' },
    chargedCents: { condition: 'is_chargeable', value: 'cost_cents' },
  },
  dimensions: { area: { key: 'area_id' }, device: { key: 'device_id' } },
};

export default { orders, satisfaction, costs };
