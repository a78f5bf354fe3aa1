import { defineDateInterval, defineTimeliness } from './fragments.js';

const DUE_DATE_END = '($dayEnds::timestamptz[])[due_date - $from::date + 1]';
const CHECK_IS_LATE = `(missed_at IS NOT NULL OR coalesce(done_at, $now) >= ${DUE_DATE_END})`;
// A second check of one task has findings of its own, but is no second duty.
const CHECK_IS_DUTY = 'original_task_id IS NULL';

const checks = {
  table: 'check_tasks',
  scope: "due_date BETWEEN $from AND $to AND status <> 'withdrawn'",
  sortColumn: 'due_date',
  figures: {
    due: { condition: CHECK_IS_DUTY },
    done: { condition: `status = 'done' AND ${CHECK_IS_DUTY}` },
    ...defineTimeliness(
      `done_at < ${DUE_DATE_END} AND ${CHECK_IS_DUTY}`,
      `${CHECK_IS_LATE} AND ${CHECK_IS_DUTY}`,
    ),
    pending: { condition: `done_at IS NULL AND NOT ${CHECK_IS_LATE}` },
    missed: { condition: "status = 'missed'" },
    obstructed: { condition: 'obstacle IS NOT NULL' },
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

export default { checks };
