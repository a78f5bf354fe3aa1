export { refuseRollback as down } from './support/recordTable.js';

export const up = knex =>
  knex.raw(`
    ALTER TABLE units ALTER owner_id SET NOT NULL;
    ALTER TABLE bills
      ALTER resident_id SET NOT NULL,
      ALTER due_date SET NOT NULL,
      ALTER issued_on SET NOT NULL,
      ALTER posted_on SET NOT NULL,
      ADD FOREIGN KEY (project_id, resident_id) REFERENCES residents;
    ALTER TABLE payments
      ALTER resident_id SET NOT NULL,
      ALTER receipt_id SET NOT NULL,
      ALTER fund_id SET NOT NULL,
      ADD FOREIGN KEY (project_id, receipt_id) REFERENCES receipts;
    ALTER TABLE payment_exceptions ADD FOREIGN KEY (project_id, resident_id) REFERENCES residents;
    ALTER TABLE visits
      ALTER resident_id SET NOT NULL,
      ADD FOREIGN KEY (project_id, resident_id) REFERENCES residents;

    CREATE INDEX ON units (project_id, owner_changes_on) WHERE owner_changes_on IS NOT NULL;
    CREATE INDEX ON residents (project_id, unit_id);
    CREATE INDEX ON residents (project_id, created_at, id);
    CREATE INDEX ON bills (project_id, resident_id, closed_at);
    CREATE INDEX ON payments (project_id, receipt_id);
    CREATE INDEX ON payments (project_id, fund_id);
    CREATE INDEX ON receipts (project_id, at, id);
    CREATE INDEX ON receipts (project_id, unit_id);
    CREATE INDEX ON receipts (project_id, resident_id);
    CREATE INDEX ON receipts (project_id, group_id);
    CREATE INDEX ON receipts (project_id, paid_on);
    CREATE INDEX ON receipts (project_id, collector_id, at, id);
    CREATE INDEX ON receipts (project_id, collector_id, id) WHERE handover_id IS NULL AND method = 'cash';
    CREATE INDEX ON receipts (project_id, handover_id) WHERE handover_id IS NOT NULL;
    CREATE INDEX ON receipts (project_id, exception_id) WHERE exception_id IS NOT NULL;
    CREATE INDEX ON receipts (project_id, reference_key) WHERE reference_key IS NOT NULL;
    CREATE UNIQUE INDEX ON receipts (project_id, reversed_receipt_id) WHERE reversed_receipt_id IS NOT NULL;
    CREATE INDEX ON receipts USING gin (list_grams(search_text)) WITH (gin_pending_list_limit = 256);
    CREATE INDEX ON credits (project_id, resident_id) WHERE closed_at IS NULL;
    CREATE INDEX ON ledger_entries (project_id, resident_id);
    CREATE INDEX ON ledger_entries (project_id, date, id);
  `);
