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
