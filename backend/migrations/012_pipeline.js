export { refuseRollback as down } from './support/recordTable.js';

export const up = knex =>
  knex.raw(`
    ALTER TABLE audit_entries ALTER actor_id DROP NOT NULL;
    ALTER TABLE media ALTER uploader_id DROP NOT NULL;
    CREATE INDEX ON reminders (project_id, record_id);

    ALTER TABLE processed_commands
      ALTER reply DROP NOT NULL,
      ADD request_hash text,
      ADD status smallint,
      ADD record_id text,
      ADD record_version integer,
      ADD response_expires_at timestamptz DEFAULT now() + interval '60 days';
    ALTER TABLE processed_commands ALTER response_expires_at DROP DEFAULT;

    -- An import's response has no record, and may quote a header that jsonb cannot hold.
    UPDATE processed_commands SET
      status = (reply ->> 'status')::smallint,
      record_id = reply #>> '{data,id}',
      record_version = (reply #>> '{data,version}')::integer,
      response_expires_at = coalesce((reply #>> '{data,updatedAt}')::timestamptz + interval '60 days', response_expires_at),
      reply = CASE reply ->> 'entity' WHEN 'orders' THEN (reply::jsonb #- '{data,events}')::json ELSE reply END
    WHERE reply::text NOT LIKE '{"command":"import:%';
    CREATE INDEX ON processed_commands (response_expires_at) WHERE response_expires_at IS NOT NULL;
  `);
