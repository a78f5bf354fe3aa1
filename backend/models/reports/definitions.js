import { OPEN_STATUSES } from '@estatecrew/domain/orders/rules.js';

const defineInterval = (column, thresholds) => ({
  key: `($intervalDates::date[])[width_bucket(${column}, ${thresholds})]`,
});
const defineInstantInterval = column =>
  defineInterval(column, '$intervalStarts::timestamptz[]');
const defineDateInterval = column =>
  defineInterval(column, '$intervalDates::date[]');

/** The figures of an on-time rate. `rated` records are either on time or late. */
const defineTimeliness = (onTime, late) => ({
  onTime: { condition: onTime },
  late: { condition: late },
  rated: { condition: `(${onTime}) OR (${late})` },
});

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
  figures: {
    created: {},
    open: { condition: ORDER_IS_OPEN },
    accepted: { condition: ORDER_IS_ACCEPTED },
    completed: { condition: ORDER_IS_COMPLETED },
    cancelled: { condition: "status = 'Cancelled'" },
    ...defineTimeliness(
      'completed_at <= due_at',
      "coalesce(completed_at, $now) > due_at AND status <> 'Cancelled'",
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

const patrols = {
  table: 'patrol_runs',
  scope:
    "scheduled_at >= $startAt AND scheduled_at < $endAt AND status IN ('done', 'missed')",
  sortColumn: 'scheduled_at',
  figures: {
    ended: {},
    done: { condition: "status = 'done'" },
    missed: { condition: "status = 'missed'" },
    // Any review clears `flagged`, which would otherwise empty this figure.
    flagged: { condition: `flagged OR review @> '{"dismissesFlag": true}'` },
    incomplete: { condition: "status = 'done' AND coverage_pct < 100" },
  },
  dimensions: {
    interval: defineInstantInterval('scheduled_at'),
    route: { key: 'route_id' },
    guard: {
      join: `LEFT JOIN unnest(CASE WHEN guard_id IS NULL THEN rostered_guard_ids ELSE ARRAY[guard_id::text] END)
        AS responsible_id ON true`,
      key: 'responsible_id',
    },
    checkpoint: {
      join: `JOIN jsonb_array_elements(checkpoints) AS checkpoint
        ON NOT check_ins @> jsonb_build_array(jsonb_build_object('checkpointId', checkpoint -> 'id'))`,
      key: "route_id || '.' || (checkpoint ->> 'id')",
      labels: "ARRAY[checkpoint ->> 'name', route_name]",
      ranking: { figure: 'incomplete', minimum: 1 },
    },
  },
};

const DUE_DATE_END = '($dayEnds::timestamptz[])[due_date - $from::date + 1]';
const CHECK_IS_LATE = `coalesce(done_at, $now) >= ${DUE_DATE_END}`;

const checks = {
  table: 'check_tasks',
  scope: "due_date BETWEEN $from AND $to AND status <> 'withdrawn'",
  sortColumn: 'due_date',
  figures: {
    due: {},
    done: { condition: "status = 'done'" },
    ...defineTimeliness(`done_at < ${DUE_DATE_END}`, CHECK_IS_LATE),
    pending: { condition: `done_at IS NULL AND NOT ${CHECK_IS_LATE}` },
    failed: { condition: 'fail_count > 0' },
    passedItems: { condition: 'pass_count > 0', value: 'pass_count' },
    gradedItems: {
      condition: 'pass_count + fail_count > 0',
      value: 'pass_count + fail_count',
    },
  },
  dimensions: {
    interval: defineDateInterval('due_date'),
    kind: { key: 'kind' },
    area: { key: 'area_id' },
    item: {
      // A done task has one answer for each item, in the items' order.
      join: `JOIN ROWS FROM (jsonb_array_elements(items), jsonb_array_elements(answers))
        AS results (item, answer) ON answer -> 'pass' = 'false'`,
      key: "template_id || '.' || (item ->> 'id')",
      labels: "ARRAY[item ->> 'label', name]",
      ranking: { figure: 'failed', minimum: 1 },
    },
  },
};

const BALANCE = {
  // A bill is closed once it is paid or void. Unlike its status, this column has an index.
  condition: 'closed_at IS NULL',
  value: 'amount_cents - paid_cents',
};
const BILL_TABLE = {
  table: 'bills',
  sortColumn: 'sort_key',
  isAscending: true,
};

const bills = {
  ...BILL_TABLE,
  scope: "period BETWEEN $fromMonth AND $toMonth AND status <> 'void'",
  figures: {
    billedCents: { value: 'amount_cents' },
    collectedCents: { condition: 'paid_cents > 0', value: 'paid_cents' },
    outstandingCents: BALANCE,
  },
  dimensions: {
    building: { key: 'building' },
    collector: { key: 'collector_id' },
  },
};

const payments = {
  table: 'payments',
  scope: 'paid_on BETWEEN $from AND $to',
  sortColumn: 'at',
  figures: { receivedCents: { value: 'amount_cents' } },
  dimensions: {
    interval: defineDateInterval('paid_on'),
    collector: { key: 'collector_id' },
  },
};

const arrears = {
  ...BILL_TABLE,
  scope: `period <= least($toMonth, $currentMonth) AND ${BALANCE.condition}`,
  figures: { unpaid: {}, arrearsCents: { value: BALANCE.value } },
  dimensions: {
    age: {
      key: '($ageNames::text[])[width_bucket(period, $ageMonths::text[]) + 1]',
    },
  },
};

/**
 * The SQL of each report in domain/reports/catalog.js. Totals and record lists are
 * both compiled from it. `$name` stands for a value of parameters.js.
 *
 * - `scope`: the rows of `table` that belong to the period.
 * - `figures`: each counts the rows that meet its `condition`, or sums their `value`.
 * - `dimensions`: each groups by `key` the rows that meet its `condition`. With `join`
 *   a row can be in several groups. `ranking` keeps the groups with the most of one figure.
 *   `labels` names a group that is not a record, as its latest row does.
 */
export const DEFINITIONS = {
  orders,
  patrols,
  checks,
  bills,
  payments,
  arrears,
};
