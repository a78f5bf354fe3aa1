// The tables of evidence.js. A module adds its commands and its closed records here.

const PATROL_COMMANDS = [
  'createPatrolRun',
  'startPatrolRun',
  'addCheckIn',
  'addCheckInPhoto',
  'addTrackPoints',
  'finishPatrolRun',
  'reportPatrolSteps',
];
const CHECK_COMMANDS = ['completeCheckTask', 'recordCheckAttempt'];
export const METER_COMMANDS = ['recordReading', 'replaceMeter'];

/** The commands that record what happened. None may fail, or be held, for an active member. */
export const EVIDENCE_COMMANDS = [
  ...PATROL_COMMANDS,
  ...CHECK_COMMANDS,
  'createOrder',
  'createLogEntry',
  'closeLogEntry',
  'correctLogEntry',
  'recordReceipt',
  'recordPayment',
  'reportReceipts',
  ...METER_COMMANDS,
  'recordVisit',
];

/** The SQL for the events of the order `row` that bear on its deadline. */
const selectScheduleEvents = row =>
  `jsonb_path_query_array(${row}.events::jsonb,
    '$[*] ? (@.kind like_regex "^(schedule|nobody-home|hold|resume)$")')`;

/**
 * Once a row of `table` meets the SQL `condition`, its `columns` change only in
 * the transaction of one of `commands`.
 */
export const CLOSED_RECORD_RULES = [
  {
    table: 'patrol_runs',
    condition: "OLD.status IN ('done', 'missed')",
    columns: [
      'status',
      'guard_id',
      'guard_ids',
      'rostered_guard_ids',
      'route_name',
      'checkpoints',
      'scheduled_at',
      'started_at',
      'finished_at',
      'coverage_pct',
      'steps',
    ],
    commands: PATROL_COMMANDS,
  },
  {
    // Late track points set `is_measurement_due`, and a job then measures the run.
    table: 'patrol_runs',
    condition: `OLD.status = 'done' AND NOT to_jsonb(OLD) @> '{"is_measurement_due": true}'`,
    columns: ['distance_m'],
    commands: PATROL_COMMANDS,
  },
  {
    table: 'check_tasks',
    condition: "OLD.status IN ('done', 'missed', 'withdrawn')",
    columns: [
      'status',
      'assignee_id',
      'done_by_id',
      'name',
      'device_name',
      'items',
      'answers',
      'pass_count',
      'fail_count',
      'due_date',
      'done_at',
    ],
    commands: CHECK_COMMANDS,
  },
  {
    table: 'orders',
    condition: "OLD.status IN ('Verified', 'Cancelled')",
    columns: ['status', 'creator_id', 'assignee_id', 'completed_at'],
    commands: [],
  },
  {
    // A visit or a hold that arrives late is replayed at its own time.
    table: 'orders',
    condition: `OLD.status IN ('Verified', 'Cancelled') AND
      ${selectScheduleEvents('OLD')} = ${selectScheduleEvents('NEW')}`,
    columns: ['due_at'],
    commands: [],
  },
  {
    table: 'log_entries',
    condition: 'true',
    columns: [
      'kind',
      'text',
      'author_id',
      'author_name',
      'unit_label',
      'photo_keys',
      'created_at',
    ],
    commands: [],
  },
  {
    table: 'receipts',
    condition: 'true',
    columns: [
      'receipt_no',
      'resident_id',
      'payer_name',
      'collector_id',
      'amount_cents',
      'balance_cents',
      'shares',
    ],
    commands: [],
  },
  {
    table: 'ledger_entries',
    condition: 'true',
    columns: ['resident_id', 'date', 'amount_cents'],
    commands: [],
  },
  {
    table: 'payments',
    condition: 'true',
    columns: ['collector_id', 'bill_id', 'amount_cents', 'receipt_no'],
    commands: [],
  },
];

/** The keys of WORK that change what others' evidence refers to. The manager does one in each turn. */
export const MANAGER_CHANGES = [
  'changeGuards',
  'swapCheckpoint',
  'archiveOrRestoreRoute',
  'toggleRetirement',
  'reassignTask',
];
