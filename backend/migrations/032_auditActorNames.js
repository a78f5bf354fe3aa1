export { refuseRollback as down } from './support/recordTable.js';

// Format 1 logged no renames. The closest record of an actor's name is the next entry about them.
export const up = knex =>
  knex.raw(`
    ALTER TABLE audit_entries ADD actor_name text;

    WITH mentions AS MATERIALIZED (
      SELECT project_id, details ->> 'memberId' AS member_id, details ->> 'name' AS name, created_at,
        lag(created_at, 1, '-infinity') OVER (
          PARTITION BY project_id, details ->> 'memberId' ORDER BY created_at) AS previous_at
      FROM audit_entries
      WHERE details ->> 'memberId' IS NOT NULL AND details ->> 'name' IS NOT NULL
    )
    UPDATE audit_entries SET actor_name = mentions.name
    FROM mentions
    WHERE (mentions.project_id, member_id) = (audit_entries.project_id, actor_id::text)
      AND audit_entries.created_at > previous_at
      AND audit_entries.created_at <= mentions.created_at;

    UPDATE audit_entries SET actor_name = members.name
    FROM members
    WHERE actor_name IS NULL
      AND (members.project_id, members.id) = (audit_entries.project_id, actor_id);
  `);
