import { createRecordTable } from './support/recordTable.js';

export { refuseRollback as down } from './support/recordTable.js';

const MONEY_COLUMNS = `
  group_id uuid NOT NULL,
  amount_cents bigint NOT NULL,
  method text NOT NULL CHECK (method IN ('cash', 'bank-transfer', 'other')),
  reference text,
  temporary_receipt_no text,
  collector_id uuid NOT NULL,
  at timestamptz NOT NULL,
  received_at timestamptz NOT NULL,
  paid_on date NOT NULL,
  handover_id uuid,
  UNIQUE (project_id, temporary_receipt_no),
  FOREIGN KEY (project_id, bill_id) REFERENCES bills,
  FOREIGN KEY (project_id, unit_id) REFERENCES units,
  FOREIGN KEY (project_id, collector_id) REFERENCES members,
  FOREIGN KEY (project_id, handover_id) REFERENCES handovers`;

export async function up(knex) {
  await createRecordTable(
    knex,
    'units',
    `building text NOT NULL,
     entrance text,
     room text NOT NULL,
     owner_name text,
     owner_phone text,
     owner_phone_digits text,
     floor_area_m2 numeric(8, 2) CHECK (floor_area_m2 > 0),
     collector_id uuid,
     sort_key text COLLATE "C" NOT NULL,
     label_words text NOT NULL,
     UNIQUE (project_id, sort_key),
     FOREIGN KEY (project_id, collector_id) REFERENCES members`,
  );
  await createRecordTable(
    knex,
    'bills',
    `unit_id uuid NOT NULL,
     period text NOT NULL,
     item text NOT NULL,
     amount_cents bigint NOT NULL CHECK (amount_cents > 0),
     paid_cents bigint NOT NULL,
     status text NOT NULL,
     collector_id uuid,
     void_reason text,
     building text NOT NULL,
     sort_key text COLLATE "C" NOT NULL,
     label_words text NOT NULL,
     CHECK (paid_cents BETWEEN 0 AND amount_cents),
     CHECK (CASE paid_cents WHEN 0 THEN status IN ('unpaid', 'void')
                            WHEN amount_cents THEN status = 'paid'
                            ELSE status = 'partial' END),
     FOREIGN KEY (project_id, unit_id) REFERENCES units,
     FOREIGN KEY (project_id, collector_id) REFERENCES members`,
  );
  await createRecordTable(
    knex,
    'handovers',
    `collector_id uuid NOT NULL,
     manager_id uuid NOT NULL,
     totals jsonb NOT NULL,
     entry_count integer NOT NULL,
     counted_cents bigint NOT NULL,
     difference_cents bigint NOT NULL,
     note text,
     FOREIGN KEY (project_id, collector_id) REFERENCES members,
     FOREIGN KEY (project_id, manager_id) REFERENCES members`,
  );
  await createRecordTable(
    knex,
    'payment_exceptions',
    `bill_id uuid,
     unit_id uuid,
     reason text NOT NULL,
     status text NOT NULL CHECK (status IN ('open', 'resolved')),
     applied_cents bigint NOT NULL,
     refunded_cents bigint NOT NULL,
     refund_note text,
     resolved_at timestamptz,
     refund_handover_id uuid,
     ${MONEY_COLUMNS},
     CHECK (applied_cents + refunded_cents <= amount_cents),
     FOREIGN KEY (project_id, refund_handover_id) REFERENCES handovers`,
  );
  await createRecordTable(
    knex,
    'payments',
    `bill_id uuid NOT NULL,
     unit_id uuid NOT NULL,
     period text NOT NULL,
     item text NOT NULL,
     receipt_no text NOT NULL,
     recorder_id uuid NOT NULL,
     exception_id uuid,
     reversed_payment_id uuid,
     reason text,
     reversal_id uuid,
     ${MONEY_COLUMNS},
     UNIQUE (project_id, receipt_no),
     CHECK (CASE WHEN reversed_payment_id IS NULL THEN amount_cents > 0 ELSE amount_cents < 0 END),
     FOREIGN KEY (project_id, recorder_id) REFERENCES members,
     FOREIGN KEY (project_id, exception_id) REFERENCES payment_exceptions,
     FOREIGN KEY (project_id, reversed_payment_id) REFERENCES payments`,
  );
  await createRecordTable(
    knex,
    'visits',
    `unit_id uuid NOT NULL,
     collector_id uuid NOT NULL,
     outcome text NOT NULL,
     promised_on date,
     note text,
     remind_at timestamptz,
     FOREIGN KEY (project_id, unit_id) REFERENCES units,
     FOREIGN KEY (project_id, collector_id) REFERENCES members`,
  );
  await knex.raw(`
    CREATE INDEX ON bills (project_id, sort_key, id);
    CREATE INDEX ON bills (project_id, sort_key, id) WHERE status = 'void';
    CREATE INDEX ON bills (project_id, unit_id);
    CREATE INDEX ON bills (project_id, period, sort_key, id);
    CREATE INDEX ON payments (project_id, at, id);
    CREATE INDEX ON payments (project_id, bill_id);
    CREATE INDEX ON payments (project_id, unit_id);
    CREATE INDEX ON payments (project_id, group_id);
    CREATE INDEX ON payments (project_id, paid_on);
    CREATE INDEX ON payments (project_id, collector_id, at, id);
    CREATE INDEX ON payments (project_id, handover_id) WHERE handover_id IS NOT NULL;
    CREATE INDEX ON payments (project_id, exception_id) WHERE exception_id IS NOT NULL;
    CREATE UNIQUE INDEX ON payments (project_id, reversed_payment_id) WHERE reversed_payment_id IS NOT NULL;
    CREATE INDEX ON payment_exceptions (project_id, at, id);
    CREATE INDEX ON handovers (project_id, created_at, id);
    CREATE INDEX ON visits (project_id, created_at, id);
    CREATE INDEX ON visits (project_id, unit_id);

    ALTER TABLE orders ADD FOREIGN KEY (project_id, unit_id) REFERENCES units;
    CREATE INDEX ON orders (project_id, unit_id, created_at, id) WHERE unit_id IS NOT NULL;
  `);
}
