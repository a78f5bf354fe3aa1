import { isDeepStrictEqual } from 'node:util';
import { groupByAction, hasFailed } from '../../src/store/selectors.js';
import {
  CLOSED_RECORD_RULES,
  EVIDENCE_COMMANDS,
  METER_COMMANDS,
} from './evidenceRules.js';

/** Statements that log each update of a closed record, with the id of its transaction. */
export const CLOSED_RECORD_LOG_STATEMENTS = [
  'CREATE TABLE closed_updates (project_id uuid, rule_index integer, transaction_id xid, before jsonb, after jsonb)',
  `CREATE FUNCTION log_closed_update() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN
     INSERT INTO closed_updates VALUES (
       NEW.project_id, TG_ARGV[0]::integer, pg_current_xact_id()::xid, to_jsonb(OLD), to_jsonb(NEW));
     RETURN NULL;
   END $$`,
  ...CLOSED_RECORD_RULES.map(
    ({ table, condition }, index) =>
      `CREATE TRIGGER log_closed_update_${index} AFTER UPDATE ON ${table} FOR EACH ROW
        WHEN (${condition}) EXECUTE FUNCTION log_closed_update(${index})`,
  ),
];

/** Checks that no evidence is under "Not sent", except through its user's removal, or without a meter to belong to. */
export function checkEvidenceIsSent({ verify, ledger }, user) {
  const groups = groupByAction(user.phone.getState().queueItems);
  for (const { causes, items } of groups.filter(hasFailed)) {
    const [{ op, error }] = causes;
    for (const item of items.filter(each =>
      EVIDENCE_COMMANDS.includes(each.op),
    )) {
      const entry = ledger.get(item.localId);
      entry.isExempt ||=
        error.code === 'member_removed' ||
        (METER_COMMANDS.includes(item.op) &&
          items.some(
            other =>
              other.op === 'createMeter' && other.recordId === item.recordId,
          ));
      verify(
        entry.isExempt,
        `${entry.label} is not sent: ${op} got ${error.code}, ${error.message}`,
      );
    }
  }
}

/** Checks that each closed record's people and figures changed only together with evidence. */
export async function checkClosedRecords({ verify, cluster, community }) {
  const updates = await cluster.server.models.execute({
    text: `SELECT rule_index AS index, before, after, ARRAY(
        SELECT reply ->> 'command' FROM processed_commands
        WHERE processed_commands.xmin = transaction_id) AS causes
      FROM closed_updates WHERE project_id = $1`,
    values: [community.project.id],
  });
  for (const { index, before, after, causes } of updates) {
    const { table, columns, commands } = CLOSED_RECORD_RULES[index];
    const changedColumns = columns.filter(
      column => !isDeepStrictEqual(before[column], after[column]),
    );
    verify(
      changedColumns.length === 0 ||
        causes.some(name => commands.includes(name)),
      `closed ${table} ${before.id} (${before.status}) changed ${changedColumns} through [${causes}]`,
    );
  }
}
