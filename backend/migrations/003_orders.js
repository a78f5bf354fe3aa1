import { createRecordTable } from './support/recordTable.js';

export { refuseRollback as down } from './support/recordTable.js';

export async function up(knex) {
  await createRecordTable(
    knex,
    'orders',
    `number text NOT NULL,
     type text NOT NULL,
     title text NOT NULL,
     description text,
     priority text NOT NULL,
     location_text text,
     area_id uuid,
     device_id uuid,
     unit_id uuid,
     resident_name text,
     resident_phone text,
     resident_phone_digits text,
     source_task_id uuid,
     source_item_id uuid,
     source_run_id uuid,
     source_checkpoint_id uuid,
     source jsonb,
     status text NOT NULL,
     status_changed_at timestamptz NOT NULL,
     creator_id uuid NOT NULL,
     assignee_id uuid,
     holder_ids text[] NOT NULL,
     near_due_at timestamptz NOT NULL,
     due_at timestamptz NOT NULL,
     reminded_state text,
     accepted_at timestamptz,
     completed_at timestamptz,
     result_note text,
     rejection_count integer NOT NULL,
     photo_keys text[] NOT NULL,
     events jsonb NOT NULL,
     search_text text GENERATED ALWAYS AS (lower(
       number || ' ' || title || ' ' || coalesce(location_text, '') || ' ' || coalesce(resident_name, '')
       || ' ' || coalesce(resident_phone, '') || ' ' || coalesce(resident_phone_digits, ''))) STORED,
     UNIQUE (project_id, number),
     FOREIGN KEY (project_id, area_id) REFERENCES areas,
     FOREIGN KEY (project_id, creator_id) REFERENCES members,
     FOREIGN KEY (project_id, assignee_id) REFERENCES members`,
  );
  await createRecordTable(
    knex,
    'reminders',
    `user_id uuid NOT NULL,
     kind text NOT NULL,
     entity text NOT NULL,
     record_id uuid NOT NULL,
     order_id uuid,
     actor_id uuid,
     text text,
     details jsonb NOT NULL,
     read_at timestamptz,
     FOREIGN KEY (project_id, user_id) REFERENCES members,
     FOREIGN KEY (project_id, order_id) REFERENCES orders`,
  );
  await knex.raw(`
    CREATE INDEX ON orders (project_id, created_at, id);
    CREATE INDEX ON orders (project_id, due_at, id) WHERE closed_at IS NULL;
    CREATE INDEX ON orders (project_id, assignee_id, created_at, id) WHERE assignee_id IS NOT NULL;
    CREATE INDEX ON orders (project_id, assignee_id, due_at, id) WHERE assignee_id IS NOT NULL AND closed_at IS NULL;
    CREATE INDEX ON orders (project_id, type, created_at, id);
    CREATE INDEX ON orders (project_id, area_id, created_at, id) WHERE area_id IS NOT NULL;
    CREATE INDEX ON orders USING gin (audience) WITH (gin_pending_list_limit = 256);

    -- Pairs of characters and single non-ASCII ones, since most Chinese words are too short for pg_trgm.
    CREATE FUNCTION list_grams(input text) RETURNS text[] IMMUTABLE STRICT PARALLEL SAFE
    LANGUAGE plpgsql AS $$
    DECLARE
      grams text[] := '{}';
      letter text;
      previous_letter text;
    BEGIN
      FOREACH letter IN ARRAY string_to_array(input, NULL) LOOP
        IF previous_letter IS NOT NULL THEN grams := array_append(grams, previous_letter || letter); END IF;
        IF octet_length(letter) > 1 THEN grams := array_append(grams, letter); END IF;
        previous_letter := letter;
      END LOOP;
      RETURN grams;
    END $$;
    CREATE INDEX ON orders USING gin (list_grams(search_text)) WITH (gin_pending_list_limit = 256);

    CREATE INDEX ON reminders (project_id, user_id, created_at, id);
  `);
}
