export { refuseRollback as down } from './support/recordTable.js';

export const up = knex =>
  knex.raw(`
    CREATE TABLE users (
      id uuid PRIMARY KEY,
      name text,
      email text UNIQUE,
      phone text,
      verified_phone text UNIQUE,
      managed_project_id uuid,
      created_at timestamptz NOT NULL,
      CHECK (managed_project_id IS NULL OR (email IS NULL AND verified_phone IS NULL))
    );

    CREATE TABLE tokens (
      hash text PRIMARY KEY,
      user_id uuid NOT NULL REFERENCES users (id),
      last_used_at timestamptz NOT NULL
    );
    CREATE INDEX ON tokens (user_id);
    CREATE INDEX ON tokens (last_used_at);

    CREATE TABLE passcodes (
      requester_key text PRIMARY KEY,
      hash text NOT NULL,
      expires_at timestamptz NOT NULL
    );
    CREATE INDEX ON passcodes (hash);
    CREATE INDEX ON passcodes (expires_at);

    CREATE TABLE attempt_counts (
      key text PRIMARY KEY,
      count integer NOT NULL,
      locked_until timestamptz,
      expires_at timestamptz NOT NULL
    );
    CREATE INDEX ON attempt_counts (expires_at);
  `);
