import { createRecordTable } from './support/recordTable.js';

export { refuseRollback as down } from './support/recordTable.js';

const METHOD_COLUMN =
  "method text NOT NULL CHECK (method IN ('cash', 'bank-transfer', 'other'))";

const TABLES = {
  residents: `
    unit_id uuid NOT NULL,
    role text NOT NULL CHECK (role IN ('owner', 'tenant', 'occupant')),
    is_primary boolean NOT NULL CHECK (role = 'owner' OR NOT is_primary),
    name text,
    phone text,
    email text,
    from_date date,
    to_date date,
    payment_reference text NOT NULL,
    promise jsonb,
    dispute jsonb,
    UNIQUE (project_id, payment_reference),
    FOREIGN KEY (project_id, unit_id) REFERENCES units`,
  receipts: `
    kind text NOT NULL CHECK (kind IN ('receipt', 'reversal', 'refund', 'refund-reversal')),
    receipt_no text,
    temporary_receipt_no text,
    group_id uuid NOT NULL,
    unit_id uuid,
    resident_id uuid,
    payer_name text,
    unit_label text,
    amount_cents bigint NOT NULL CHECK ((amount_cents > 0) = (kind IN ('receipt', 'refund-reversal'))),
    posted_cents bigint NOT NULL,
    advance_cents bigint NOT NULL,
    held_cents bigint NOT NULL CHECK (held_cents >= 0),
    cash_cents bigint NOT NULL,
    balance_cents bigint,
    shares jsonb NOT NULL,
    credit_uses jsonb NOT NULL,
    ${METHOD_COLUMN},
    reference text,
    reference_key text,
    repeated_receipt_no text,
    collector_id uuid,
    collector_name text,
    recorder_id uuid,
    at timestamptz NOT NULL,
    received_at timestamptz NOT NULL,
    paid_on date NOT NULL,
    posted_on date NOT NULL,
    exception_id uuid,
    reversed_receipt_id uuid,
    reversal_id uuid,
    reason text,
    handover_id uuid,
    search_text text GENERATED ALWAYS AS (lower(
      coalesce(receipt_no || ' ', '') || coalesce(temporary_receipt_no || ' ', '') || coalesce(reference || ' ', '')
      || coalesce(payer_name || ' ', '') || coalesce(unit_label || ' ', ''))) STORED,
    UNIQUE (project_id, receipt_no),
    UNIQUE (project_id, temporary_receipt_no),
    CHECK (kind <> 'receipt' OR amount_cents = posted_cents + held_cents),
    CHECK (posted_cents = 0 OR receipt_no IS NOT NULL AND resident_id IS NOT NULL),
    FOREIGN KEY (project_id, resident_id) REFERENCES residents,
    FOREIGN KEY (project_id, collector_id) REFERENCES members,
    FOREIGN KEY (project_id, exception_id) REFERENCES payment_exceptions,
    FOREIGN KEY (project_id, reversed_receipt_id) REFERENCES receipts,
    FOREIGN KEY (project_id, handover_id) REFERENCES handovers`,
  credits: `
    unit_id uuid NOT NULL,
    resident_id uuid NOT NULL,
    receipt_id uuid NOT NULL,
    receipt_no text NOT NULL,
    ${METHOD_COLUMN},
    collector_id uuid,
    paid_on date NOT NULL,
    remaining_cents bigint NOT NULL CHECK (remaining_cents >= 0),
    FOREIGN KEY (project_id, resident_id) REFERENCES residents,
    FOREIGN KEY (project_id, receipt_id) REFERENCES receipts`,
  cash_balances: `
    cash_cents bigint NOT NULL,
    entry_count integer NOT NULL,
    FOREIGN KEY (project_id, id) REFERENCES members`,
  ledger_entries: `
    unit_id uuid NOT NULL,
    resident_id uuid NOT NULL,
    date date NOT NULL,
    kind text NOT NULL,
    amount_cents bigint NOT NULL CHECK (amount_cents <> 0),
    bill_id uuid,
    period text,
    item text,
    receipt_id uuid,
    receipt_no text,
    note text,
    FOREIGN KEY (project_id, resident_id) REFERENCES residents`,
};

// The next migration fills the new columns, and then constrains them.
export async function up(knex) {
  for (const [table, definitions] of Object.entries(TABLES)) {
    await createRecordTable(knex, table, definitions);
  }
  await knex.raw(`
    -- A mandatory composite key already proves that the project exists, and an entry is never closed.
    ALTER TABLE residents DROP CONSTRAINT residents_project_id_fkey;
    ALTER TABLE ledger_entries DROP CONSTRAINT ledger_entries_project_id_fkey;
    DROP INDEX ledger_entries_project_id_closed_at_id_idx;

    ALTER TABLE projects
      ADD closed_through_period text,
      ADD payment_instructions text,
      ADD building_collectors jsonb NOT NULL DEFAULT '[]';
    ALTER TABLE units
      ADD owner_id uuid,
      ADD owner_email text,
      ADD owner_changes_on date,
      ADD residents_text text,
      ADD note text,
      ADD area_id uuid,
      ADD FOREIGN KEY (project_id, area_id) REFERENCES areas;
    ALTER TABLE bills
      ADD resident_id uuid,
      ADD debtor_name text,
      ADD due_date date,
      ADD issued_on date,
      ADD posted_on date,
      ADD credit_cents bigint NOT NULL DEFAULT 0,
      ADD adjustments jsonb NOT NULL DEFAULT '[]',
      ADD source_bill_id uuid,
      ADD source_receipt_id uuid,
      DROP CONSTRAINT bills_amount_cents_check,
      ADD CHECK (amount_cents > 0 OR amount_cents = 0 AND status = 'void'),
      ADD CHECK (credit_cents BETWEEN 0 AND paid_cents);
    ALTER TABLE payments
      ADD resident_id uuid,
      ADD receipt_id uuid,
      ADD fund_id uuid,
      ADD is_credit boolean NOT NULL DEFAULT false,
      ALTER collector_id DROP NOT NULL,
      ALTER recorder_id DROP NOT NULL,
      DROP CONSTRAINT payments_project_id_receipt_no_key,
      DROP CONSTRAINT payments_project_id_temporary_receipt_no_key,
      DROP CONSTRAINT payments_check,
      ADD CHECK (amount_cents < 0 OR amount_cents > 0 AND reversed_payment_id IS NULL);
    ALTER TABLE payment_exceptions
      ADD resident_id uuid,
      ADD description text,
      ADD reversed_cents bigint NOT NULL DEFAULT 0,
      DROP CONSTRAINT payment_exceptions_check,
      ADD CHECK (applied_cents + refunded_cents + reversed_cents <= amount_cents),
      ADD CHECK (least(applied_cents, refunded_cents, reversed_cents) >= 0);
    ALTER TABLE visits ADD resident_id uuid;
  `);
}
