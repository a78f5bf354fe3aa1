import { createRecordTable } from './support/recordTable.js';

export { refuseRollback as down } from './support/recordTable.js';

export async function up(knex) {
  await createRecordTable(
    knex,
    'shifts',
    `name text NOT NULL,
     start_time text NOT NULL,
     end_time text NOT NULL,
     former_times jsonb NOT NULL,
     archived_at timestamptz`,
  );
  await createRecordTable(
    knex,
    'rotas',
    `member_id uuid NOT NULL,
     start_date date NOT NULL,
     end_date date CHECK (end_date >= start_date),
     shift_ids jsonb NOT NULL CHECK (jsonb_array_length(shift_ids) BETWEEN 1 AND 56),
     FOREIGN KEY (project_id, member_id) REFERENCES members`,
  );
  await createRecordTable(
    knex,
    'rota_overrides',
    `member_id uuid NOT NULL,
     date date NOT NULL,
     shift_id uuid,
     is_additional boolean NOT NULL CHECK (shift_id IS NOT NULL OR NOT is_additional),
     is_sick boolean NOT NULL CHECK (shift_id IS NULL OR NOT is_sick),
     absence_id uuid,
     covered_member_ids text[] NOT NULL,
     moved_task_ids text[] NOT NULL,
     removed_at timestamptz,
     FOREIGN KEY (project_id, member_id) REFERENCES members,
     FOREIGN KEY (project_id, shift_id) REFERENCES shifts,
     FOREIGN KEY (project_id, absence_id) REFERENCES rota_overrides`,
  );
  await knex.raw(`
    CREATE INDEX ON rotas (project_id, start_date, id);
    CREATE INDEX ON rota_overrides (project_id, date, id);
  `);
}
