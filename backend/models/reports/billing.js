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
  // A bill belongs to a whole month, so a partial period instead omits the payments after its end.
  partialTable: `(
    SELECT project_id, period, status, amount_cents, NULL AS closed_at,
           paid_cents - coalesce(later_cents, 0) AS paid_cents
    FROM bills LEFT JOIN (
      SELECT bill_id AS id, sum(amount_cents) AS later_cents FROM payments
      WHERE project_id = $projectId AND paid_on > $to GROUP BY bill_id
    ) AS later_payments USING (id)
  ) AS bills`,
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

const arrears = {
  ...BILL_TABLE,
  scope: `(period <= least($toMonth, $currentMonth) OR due_date < least($to::date, $today::date)) AND ${BALANCE.condition}`,
  figures: { unpaid: {}, arrearsCents: { value: BALANCE.value } },
  dimensions: {
    age: {
      key: '($ageNames::text[])[width_bucket(due_date, $ageDates::date[]) + 1]',
    },
  },
};

export default { bills, arrears };
