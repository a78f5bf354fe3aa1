export { refuseRollback as down } from './support/recordTable.js';

export const up = knex =>
  knex.raw(`
    CREATE TABLE users (
      id uuid PRIMARY KEY,
      name text,
      email text,
      phone text,
      managed_project_id uuid,
      created_at timestamptz NOT NULL
    );
    CREATE UNIQUE INDEX ON users (email);
    CREATE UNIQUE INDEX ON users (phone) WHERE managed_project_id IS NULL;

    CREATE TABLE tokens (
      hash text PRIMARY KEY,
      user_id uuid NOT NULL REFERENCES users (id),
      last_used_at timestamptz NOT NULL
    );
    CREATE INDEX ON tokens (user_id);

    CREATE TABLE passcodes (
      contact text NOT NULL,
      hash text NOT NULL,
      expires_at timestamptz NOT NULL
    );
    CREATE INDEX ON passcodes (contact);
  `);
