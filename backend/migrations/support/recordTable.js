/**
 * Creates the table of an entity: the columns and indexes that every record has,
 * and `definitions`. Applied migrations depend on this SQL, so it must not change.
 */
export const createRecordTable = (knex, table, definitions) =>
  knex.raw(`
    CREATE TABLE ${table} (
      project_id uuid NOT NULL REFERENCES projects (id),
      id uuid NOT NULL,
      version integer NOT NULL,
      created_at timestamptz NOT NULL,
      updated_at timestamptz NOT NULL,
      closed_at timestamptz,
      change_seq bigint,
      audience text[] NOT NULL,
      past_audience text[] NOT NULL,
      ${definitions},
      PRIMARY KEY (project_id, id)
    );
    CREATE INDEX ON ${table} (project_id, change_seq) WHERE change_seq IS NOT NULL;
    CREATE INDEX ON ${table} (project_id, closed_at, id);
  `);

export async function refuseRollback() {
  throw new Error('Migrations are not reversible; restore a backup instead');
}
