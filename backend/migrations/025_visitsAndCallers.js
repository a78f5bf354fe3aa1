import { runBulkUpdate } from './support/bulkUpdate.js';

export { refuseRollback as down } from './support/recordTable.js';

const addColumns = knex =>
  knex.raw(`
    ALTER TABLE projects ADD due_hours jsonb NOT NULL DEFAULT '{"low": 72, "normal": 24, "urgent": 2}';

    DROP INDEX orders_by_creation;
    ALTER TABLE orders
      DROP search_text,
      ADD due_hours jsonb NOT NULL DEFAULT '{"low": 72, "normal": 24, "urgent": 2}',
      ADD original_due_at timestamptz,
      ADD visit_from timestamptz,
      ADD visit_to timestamptz,
      ADD is_visit_reminded boolean NOT NULL DEFAULT false,
      ADD hold_until timestamptz,
      ADD hold_reason text,
      ADD silenced_until timestamptz,
      ADD callers jsonb NOT NULL DEFAULT '[]',
      ADD caller_count integer NOT NULL DEFAULT 0,
      ADD caller_text text,
      ADD call_back_status text,
      ADD score_count integer NOT NULL DEFAULT 0,
      ADD score_total integer NOT NULL DEFAULT 0,
      ADD label_words text,
      ADD merged_into_id uuid,
      ADD repeat_of_id uuid,
      ADD repeat_count integer NOT NULL DEFAULT 0,
      ADD cost_lines jsonb NOT NULL DEFAULT '[]',
      ADD cost_cents bigint NOT NULL DEFAULT 0,
      ADD is_chargeable boolean NOT NULL DEFAULT false,
      ADD resident_id uuid,
      ADD signature text,
      ADD bill_id uuid,
      ADD FOREIGN KEY (project_id, merged_into_id) REFERENCES orders,
      ADD FOREIGN KEY (project_id, repeat_of_id) REFERENCES orders,
      ADD FOREIGN KEY (project_id, bill_id) REFERENCES bills;
  `);

// `label_words` follows `splitWords` in domain/units/unitSearch.js.
const migrateOrders = knex =>
  runBulkUpdate(
    knex,
    ['orders'],
    String.raw`
    UPDATE orders SET
      original_due_at = due_at,
      caller_count = (coalesce(resident_name, resident_phone) IS NOT NULL)::integer,
      caller_text = nullif(concat_ws(E'\n', resident_name, resident_phone, resident_phone_digits), ''),
      callers = CASE WHEN coalesce(resident_name, resident_phone) IS NULL THEN callers ELSE jsonb_build_array(jsonb_build_object(
        'id', id, 'aliasIds', '[]'::jsonb, 'residentName', resident_name, 'residentPhone', resident_phone,
        'unitId', unit_id, 'score', NULL, 'comment', NULL, 'calledAt', NULL)) END,
      label_words = ' ' || btrim(regexp_replace(regexp_replace(regexp_replace(
        lower(normalize(concat_ws(' ',
          (SELECT units.label_words FROM units WHERE (units.project_id, units.id) = (orders.project_id, orders.unit_id)),
          location_text, title), NFKC)),
        '号楼|单元|[栋幢座室号]', ' ', 'g'), '0*([0-9]+)', ' \1 ', 'g'), '[-\s‐–—_/.,#·]+', ' ', 'g')) || ' ';

    ALTER TABLE orders
      ALTER original_due_at SET NOT NULL,
      ALTER label_words SET NOT NULL,
      ADD search_text text GENERATED ALWAYS AS (lower(
        number || ' ' || title || ' ' || coalesce(location_text, '') || ' ' || coalesce(caller_text, '') || label_words)) STORED;
  `,
  );

export async function up(knex) {
  await addColumns(knex);
  await migrateOrders(knex);
  await knex.raw(`
    CREATE INDEX ON orders USING gin (list_grams(search_text)) WITH (gin_pending_list_limit = 256);
    CREATE INDEX orders_by_creation ON orders (project_id, created_at, id) INCLUDE (
      area_id, assignee_id, device_id, unit_id, due_at, original_due_at, accepted_at, completed_at,
      rejection_count, type, status, merged_into_id);
    CREATE INDEX ON orders (project_id, completed_at, id) WHERE cost_cents > 0;
    CREATE INDEX ON orders (project_id, created_at, id) WHERE score_count > 0 OR repeat_count > 0;
    ANALYZE orders;
  `);
}
