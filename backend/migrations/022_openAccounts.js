// Gives each unit's owner an account, with a receipt for each payment and exception and an entry for each movement.
import { runBulkUpdate } from './support/bulkUpdate.js';

export { refuseRollback as down } from './support/recordTable.js';

const RECORD_COLUMNS =
  'project_id, id, version, created_at, updated_at, closed_at, change_seq, audience, past_audience';
const AUDIENCES =
  "'{manager,service,finance}'::text[], '{manager,service,finance}'::text[]";
const COUNTER_ID = '8e57e28f-0e3a-5ce5-9238-488c14ebae71';

/** As `getCompanionId` in domain/core/ids.js. */
const toCompanionId = column =>
  `overlay(${column}::text placing '8' from 15)::uuid`;

const toLocalDate = column => `(${column} AT TIME ZONE zones.zone)::date`;

// As `formatPaymentReference` in domain/units/paymentReferences.js, for fewer than 279,841 accounts.
const DIGITS = [12167, 529, 23, 1].map(power => `code / ${power} % 23`);
const CHECK_DIGIT = `(${DIGITS.map((digit, index) => `${digit} * ${index + 1}`).join(' + ')}) % 23`;
const REFERENCE_CODE = [...DIGITS, CHECK_DIGIT]
  .map(digit => `substr('2346789CDFHJKMNPQRTVWXY', ${digit} + 1, 1)`)
  .join(' || ');

/** The unit's latest visit with `outcome`, if a bill of that time is still open. */
const selectStandingVisit = outcome => `(
  SELECT jsonb_build_object(
    'visitId', visits.id, 'collectorId', visits.collector_id, 'promisedOn', promised_on, 'note', visits.note,
    'at', to_char(visits.created_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'))
  FROM visits
  WHERE (visits.project_id, visits.unit_id) = (units.project_id, units.id) AND outcome = '${outcome}'
    AND EXISTS (SELECT FROM bills
                WHERE (bills.project_id, bills.unit_id) = (units.project_id, units.id)
                  AND bills.closed_at IS NULL AND bills.created_at <= visits.created_at)
  ORDER BY visits.created_at DESC LIMIT 1)`;

const RESIDENTS = `
  UPDATE units SET owner_id = ${toCompanionId('id')};
  INSERT INTO residents (${RECORD_COLUMNS}, unit_id, role, is_primary, name, phone, payment_reference, promise, dispute)
  SELECT project_id, owner_id, 1, units.created_at, units.updated_at, NULL, units.change_seq, ${AUDIENCES},
         units.id, 'owner', true, owner_name, owner_phone, order_prefix || '-' || ${REFERENCE_CODE},
         ${selectStandingVisit('promised')}, ${selectStandingVisit('disputed')}
  FROM (SELECT *, (row_number() OVER (PARTITION BY project_id ORDER BY sort_key) * 104729 % 279841)::integer AS code
        FROM units) AS units
  JOIN projects USING (project_id);
  INSERT INTO counters (${RECORD_COLUMNS}, name, value)
  SELECT project_id, '${COUNTER_ID}', 1, min(created_at), max(created_at), NULL, NULL, '{}', '{}', 'paymentReference', count(*)
  FROM units GROUP BY project_id;

  -- A building's collector is the one who has most of its units.
  UPDATE projects SET building_collectors = assignments FROM (
    SELECT project_id, jsonb_agg(jsonb_build_object('building', building, 'collectorId', collector_id)) AS assignments
    FROM (SELECT project_id, building, collector_id,
                 count(*) * 2 > sum(count(*)) OVER (PARTITION BY project_id, building) AS has_majority
          FROM units GROUP BY 1, 2, 3) AS counts
    WHERE has_majority AND collector_id IS NOT NULL GROUP BY 1) AS buildings
  WHERE buildings.project_id = projects.id;`;

const addFinanceTag = table =>
  ['audience', 'past_audience'].map(
    column =>
      `${column} = ${table}.${column} || CASE WHEN 'service' = ANY (${table}.audience) THEN '{finance}'::text[] END`,
  );

const LINKS = `
  UPDATE bills SET
    ${addFinanceTag('bills')},
    resident_id = owner_id,
    debtor_name = owner_name,
    due_date = (period || '-01')::date + interval '1 month - 1 day',
    issued_on = ${toLocalDate('bills.created_at')},
    posted_on = greatest((period || '-01')::date, ${toLocalDate('bills.created_at')},
                         CASE status WHEN 'void' THEN ${toLocalDate('bills.updated_at')} END)
  FROM units JOIN zones USING (project_id)
  WHERE (units.project_id, units.id) = (bills.project_id, unit_id);
  UPDATE payments SET
    ${addFinanceTag('payments')},
    resident_id = ${toCompanionId('unit_id')},
    receipt_id = id,
    fund_id = coalesce(reversed_payment_id, id),
    closed_at = coalesce(closed_at, created_at);
  UPDATE payment_exceptions SET
    resident_id = ${toCompanionId('unit_id')},
    closed_at = CASE method WHEN 'cash' THEN closed_at ELSE coalesce(closed_at, resolved_at) END;
  UPDATE visits SET resident_id = ${toCompanionId('unit_id')};`;

/** Inserts a receipt for each row of `source` that meets `condition`. `values` overrides the common columns. */
function insertReceipts(source, condition, values) {
  const columns = {
    id: 'money.id',
    created_at: 'money.created_at',
    closed_at: 'money.received_at',
    kind: "'receipt'",
    temporary_receipt_no: 'temporary_receipt_no',
    group_id: 'group_id',
    amount_cents: 'amount_cents',
    posted_cents: 0,
    held_cents: 0,
    shares: "'[]'",
    reference: 'reference',
    recorder_id: 'money.collector_id',
    at: 'at',
    received_at: 'received_at',
    paid_on: 'paid_on',
    handover_id: 'handover_id',
    ...values,
  };
  columns.posted_on ??= columns.paid_on;
  columns.cash_cents ??= `CASE method WHEN 'cash' THEN ${columns.amount_cents} ELSE 0 END`;
  return `
    INSERT INTO receipts (project_id, version, updated_at, change_seq, audience, past_audience, unit_id, resident_id,
      payer_name, unit_label, advance_cents, credit_uses, method, reference_key, collector_id, collector_name,
      ${Object.keys(columns)})
    SELECT money.project_id, 1, money.updated_at, money.change_seq, ${AUDIENCES}, unit_id, resident_id,
      owner_name, nullif(concat_ws(' · ', building, entrance, room), ''), 0, '[]', method,
      nullif(regexp_replace(lower(${columns.reference}), '[[:space:]-]', '', 'g'), ''), money.collector_id, members.name,
      ${Object.values(columns)}
    FROM ${source} AS money
    JOIN zones ON zones.project_id = money.project_id
    JOIN members ON (members.project_id, members.id) = (money.project_id, money.collector_id)
    LEFT JOIN units ON (units.project_id, units.id) = (money.project_id, unit_id)
    WHERE ${condition};`;
}

const RECEIPTS = [
  insertReceipts('payments', 'true', {
    kind: "CASE WHEN reversed_payment_id IS NULL THEN 'receipt' ELSE 'reversal' END",
    receipt_no: 'receipt_no',
    posted_cents: 'amount_cents',
    cash_cents:
      "CASE WHEN method = 'cash' AND exception_id IS NULL THEN amount_cents ELSE 0 END",
    shares:
      "jsonb_build_array(jsonb_build_object('billId', bill_id, 'period', period, 'item', item, 'amountCents', amount_cents))",
    recorder_id: 'recorder_id',
    posted_on: `CASE WHEN reversed_payment_id IS NULL THEN paid_on ELSE greatest(paid_on, ${toLocalDate('at')}) END`,
    exception_id: 'exception_id',
    reversed_receipt_id: 'reversed_payment_id',
    reversal_id: 'reversal_id',
    reason: 'reason',
  }),
  insertReceipts('payment_exceptions', 'true', { held_cents: 'amount_cents' }),
  insertReceipts('payment_exceptions', 'refunded_cents > 0', {
    id: toCompanionId('money.id'),
    group_id: toCompanionId('money.id'),
    created_at: 'resolved_at',
    closed_at: 'resolved_at',
    kind: "'refund'",
    temporary_receipt_no: 'NULL',
    amount_cents: '-refunded_cents',
    reference: 'temporary_receipt_no',
    recorder_id: 'NULL',
    at: 'resolved_at',
    received_at: 'resolved_at',
    paid_on: toLocalDate('resolved_at'),
    exception_id: 'money.id',
    reason: 'refund_note',
    handover_id: 'refund_handover_id',
  }),
].join('');

const insertBillEntries = (id, kind, at, date, amount, condition) => `
  INSERT INTO ledger_entries (${RECORD_COLUMNS}, unit_id, resident_id, date, kind, amount_cents, bill_id, period, item, note)
  SELECT project_id, ${id}, 1, ${at}, ${at}, NULL, NULL, ${AUDIENCES}, unit_id, resident_id,
         ${date}, '${kind}', ${amount}, id, period, item, ${kind === 'void' ? 'void_reason' : 'NULL'}
  FROM bills WHERE ${condition};`;

const BALANCES = `
  ${insertBillEntries(toCompanionId('id'), 'bill', 'created_at', "greatest(issued_on, (period || '-01')::date)", 'amount_cents', 'true')}
  ${insertBillEntries('gen_random_uuid()', 'void', 'updated_at', 'posted_on', '-amount_cents', "status = 'void'")}
  INSERT INTO ledger_entries (${RECORD_COLUMNS}, unit_id, resident_id, date, kind, amount_cents, receipt_id, receipt_no, note)
  SELECT project_id, gen_random_uuid(), 1, created_at, created_at, NULL, NULL, ${AUDIENCES}, unit_id, resident_id,
         posted_on, kind, -posted_cents, id, receipt_no, reason
  FROM receipts WHERE posted_cents <> 0;

  INSERT INTO cash_balances (${RECORD_COLUMNS}, cash_cents, entry_count)
  SELECT project_id, collector_id, 1, min(created_at), max(created_at), NULL, max(change_seq), ${AUDIENCES},
         sum(cash_cents), count(*)
  FROM receipts WHERE handover_id IS NULL AND cash_cents <> 0 GROUP BY 1, 2;`;

// Each synced row needs a sequence number of its own, and a first sync reads only the entities in entity_seqs.
const numberRows = ([entity, table]) => `
  WITH numbered AS (
    UPDATE ${table} SET change_seq = numbers.change_seq FROM (
      SELECT project_id, ${table}.ctid AS row_id, sequences.change_seq + row_number() OVER (PARTITION BY project_id) AS change_seq
      FROM ${table} JOIN project_sequences AS sequences USING (project_id)) AS numbers
    WHERE ${table}.ctid = row_id
    RETURNING numbers.project_id, numbers.change_seq)
  UPDATE project_sequences
  SET change_seq = latest.change_seq, entity_seqs = entity_seqs || jsonb_build_object('${entity}', latest.change_seq)
  FROM (SELECT project_id, max(change_seq) AS change_seq FROM numbered GROUP BY 1) AS latest
  WHERE latest.project_id = project_sequences.project_id;`;

const SEQUENCES = Object.entries({
  residents: 'residents',
  receipts: 'receipts',
  cashBalances: 'cash_balances',
})
  .map(numberRows)
  .join('');

export async function up(knex) {
  await knex.raw(`
    -- PostgreSQL may lack a zone name that the app knows.
    CREATE TEMPORARY TABLE zones ON COMMIT DROP AS
    SELECT project_id, coalesce(known.name, 'UTC') AS zone
    FROM projects LEFT JOIN pg_timezone_names AS known ON known.name = time_zone;
    ANALYZE zones;
    ${RESIDENTS}
  `);
  await runBulkUpdate(
    knex,
    ['bills', 'payments', 'receipts', 'ledger_entries'],
    `${LINKS} ${RECEIPTS} ${BALANCES} ${SEQUENCES}`,
  );
}
