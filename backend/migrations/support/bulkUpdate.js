const DEPENDENT_OBJECTS = `
  SELECT indexrelid AS oid, 'DROP INDEX ' || indexrelid::regclass AS "dropSql", pg_get_indexdef(indexrelid) AS "createSql"
  FROM pg_index WHERE indrelid = ANY (CAST(:tables AS regclass[])) AND NOT indisunique
  UNION ALL
  SELECT oid, format('ALTER TABLE %s DROP CONSTRAINT %I', conrelid::regclass, conname),
         format('ALTER TABLE %s ADD CONSTRAINT %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid))
  FROM pg_constraint WHERE conrelid = ANY (CAST(:tables AS regclass[])) AND contype = 'f'
  ORDER BY oid`;

/**
 * Runs `sql`, which writes most rows of `tables`, without their foreign keys and non-unique indexes.
 * Creating those again is several times faster than maintaining them for each row.
 */
export async function runBulkUpdate(knex, tables, sql) {
  const { rows } = await knex.raw(DEPENDENT_OBJECTS, { tables });
  await knex.raw(rows.map(({ dropSql }) => dropSql).join(';'));
  await knex.raw(sql);
  await knex.raw(rows.map(({ createSql }) => createSql).join(';'));
}
