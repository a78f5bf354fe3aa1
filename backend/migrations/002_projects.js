import { createRecordTable } from './support/recordTable.js';

export { refuseRollback as down } from './support/recordTable.js';

export async function up(knex) {
  await createRecordTable(
    knex,
    'projects',
    `name text NOT NULL,
     address_text text,
     invite_code text NOT NULL UNIQUE,
     created_by uuid NOT NULL REFERENCES users (id),
     time_zone text NOT NULL,
     currency text NOT NULL,
     country text NOT NULL,
     order_prefix text NOT NULL,
     track_retention_days integer NOT NULL CHECK (track_retention_days > 0),
     uses_gcj02 boolean NOT NULL,
     UNIQUE (id),
     CHECK (id = project_id)`,
  );
  // A managed member has no row in `users` before their first sign-in.
  await createRecordTable(
    knex,
    'members',
    `user_id uuid NOT NULL CHECK (user_id = id),
     name text,
     phone text,
     email text,
     is_managed boolean NOT NULL,
     roles text[] NOT NULL,
     former_roles jsonb NOT NULL,
     status text NOT NULL CHECK (status IN ('pending', 'active', 'removed')),
     joined_at timestamptz,
     CHECK (NOT (is_managed AND 'manager' = ANY (roles)))`,
  );
  await createRecordTable(
    knex,
    'areas',
    'name text NOT NULL, archived_at timestamptz',
  );
  await createRecordTable(
    knex,
    'counters',
    'name text NOT NULL, value bigint NOT NULL',
  );
  await createRecordTable(
    knex,
    'audit_entries',
    `actor_id uuid NOT NULL,
     action text NOT NULL,
     details jsonb NOT NULL,
     FOREIGN KEY (project_id, actor_id) REFERENCES members`,
  );
  await createRecordTable(
    knex,
    'media',
    `uploader_id uuid NOT NULL,
     file_id uuid NOT NULL,
     byte_count integer NOT NULL,
     attachments jsonb NOT NULL,
     FOREIGN KEY (project_id, uploader_id) REFERENCES members`,
  );
  await knex.raw(`
    CREATE INDEX ON members (user_id);
    CREATE INDEX ON members (phone);
    CREATE INDEX ON members (project_id, created_at, id);
    CREATE INDEX ON areas (project_id, name, id);
    CREATE INDEX ON audit_entries (project_id, created_at, id);
    CREATE INDEX ON media (uploader_id, created_at);

    CREATE TABLE project_sequences (
      project_id uuid PRIMARY KEY REFERENCES projects (id),
      change_seq bigint NOT NULL,
      entity_seqs jsonb NOT NULL
    ) WITH (fillfactor = 20);

    CREATE TABLE processed_commands (
      user_id uuid NOT NULL,
      key text NOT NULL,
      project_id uuid NOT NULL,
      reply json NOT NULL,
      PRIMARY KEY (user_id, key)
    );

    CREATE TABLE database_epoch (
      is_current boolean PRIMARY KEY DEFAULT true CHECK (is_current),
      id uuid NOT NULL,
      restored_at timestamptz
    );
    INSERT INTO database_epoch (id) VALUES (gen_random_uuid());

    CREATE TABLE socket_io_attachments (
      id bigserial UNIQUE,
      created_at timestamptz DEFAULT now(),
      payload bytea
    );
  `);
}
