import { createRecordTable } from './support/recordTable.js';

export { refuseRollback as down } from './support/recordTable.js';

const KIND_COLUMN = `kind text NOT NULL
  CHECK (kind IN ('bill', 'receipt', 'statement', 'demand', 'notice', 'visit', 'completion'))`;

export async function up(knex) {
  await createRecordTable(
    knex,
    'mailings',
    `${KIND_COLUMN},
     source_id uuid,
     label text,
     from_date date,
     to_date date,
     creator_id uuid,
     counts jsonb NOT NULL,
     FOREIGN KEY (project_id, creator_id) REFERENCES members`,
  );
  await createRecordTable(
    knex,
    'mail_deliveries',
    `mailing_id uuid NOT NULL,
     ${KIND_COLUMN},
     position integer NOT NULL,
     resident_id uuid,
     addressee text NOT NULL,
     email text,
     record_ids uuid[] NOT NULL,
     status text NOT NULL CHECK (status IN
       ('queued', 'retrying', 'waiting', 'sent', 'unaddressed', 'failed', 'cancelled', 'skipped')),
     send_after timestamptz,
     postponement_count integer NOT NULL,
     FOREIGN KEY (project_id, mailing_id) REFERENCES mailings,
     FOREIGN KEY (project_id, resident_id) REFERENCES residents`,
  );
  await knex.raw(`
    CREATE INDEX ON mailings (project_id, created_at, id);
    CREATE INDEX ON mailings (project_id, source_id) WHERE source_id IS NOT NULL;
    CREATE INDEX ON mail_deliveries (project_id, mailing_id, position, id);

    ALTER TABLE projects
      ADD mail_language text CHECK (mail_language IN ('en', 'zh')),
      ADD mails_order_updates boolean NOT NULL DEFAULT false;

    -- The priority interleaves mailings, so a single message never waits behind a batch.
    -- The worker decides when a delivery has failed, so pg-boss must not give a job up.
    CREATE FUNCTION queue_mail_delivery() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      INSERT INTO pgboss.job
        (name, data, priority, start_after, retry_limit, retry_delay, retry_backoff, expire_in, keep_until)
      VALUES ('mail', jsonb_build_object('projectId', NEW.project_id, 'deliveryId', NEW.id), -NEW.position,
        now() + coalesce(NEW.send_after - NEW.updated_at, '0'), 1000, 2, true, '90 seconds', 'infinity');
      RETURN NULL;
    END $$;

    CREATE TRIGGER queue_new AFTER INSERT ON mail_deliveries
      FOR EACH ROW WHEN (NEW.status = 'queued') EXECUTE FUNCTION queue_mail_delivery();
    CREATE TRIGGER queue_postponed AFTER UPDATE ON mail_deliveries
      FOR EACH ROW WHEN (NEW.postponement_count > OLD.postponement_count) EXECUTE FUNCTION queue_mail_delivery();
  `);
}
