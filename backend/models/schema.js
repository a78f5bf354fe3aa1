const toCamelCase = name =>
  name.replace(/_(.)/g, (_match, letter) => letter.toUpperCase());

// Derived from the entity's audience at each write. They filter rows and are never selected.
const AUDIENCE_COLUMNS = ['audience', 'past_audience'];

// JSON.parse reads an array several times faster than pg's array parser does.
const compileSelected = (tableName, { sql, type }) =>
  type.endsWith('[]')
    ? `array_to_json(${tableName}.${sql})`
    : `${tableName}.${sql}`;

/** The select list of `recordColumns`, and what `toRecord` needs to convert its rows. */
export const describeSelection = (tableName, recordColumns) => ({
  recordColumns,
  emptyRecord: Object.fromEntries(
    recordColumns.map(({ field }) => [field, null]),
  ),
  // pg builds an object of the column names for each statement, so they share one.
  selectList: recordColumns
    .map(column => `${compileSelected(tableName, column)} AS _`)
    .join(),
});

/** A table's columns, and the fragments of SQL that list them. */
function describeTable(row) {
  const allColumns = row.columns.map(({ name, ...column }) => ({
    name,
    field: toCamelCase(name),
    isAudience: AUDIENCE_COLUMNS.includes(name),
    sql: `"${name}"`,
    ...column,
  }));
  const columns = allColumns.filter(({ isGenerated }) => !isGenerated);
  const recordColumns = columns.filter(({ isAudience }) => !isAudience);
  const assignments = recordColumns
    .filter(({ field }) => field !== 'id' && field !== 'projectId')
    .map(({ sql }) => `${sql} = excluded.${sql}`);
  return {
    name: row.name,
    columns: new Map(columns.map(column => [column.field, column])),
    // A generated column can be filtered on, but is neither written nor selected.
    filterColumns: new Map(allColumns.map(column => [column.field, column])),
    ...describeSelection(row.name, recordColumns),
    insertList: columns.map(({ sql }) => sql).join(),
    upsertClause: `ON CONFLICT (project_id, id) DO UPDATE SET ${assignments}, audience = excluded.audience,
      past_audience = ${row.name}.past_audience
        || ARRAY(SELECT tag FROM (SELECT unnest(excluded.audience) AS tag) AS tags WHERE tag <> ALL (${row.name}.past_audience))`,
  };
}

/**
 * Reads the migrated tables, so that migrations are the only list of columns.
 * Tables and fields are keyed by their names in camel case.
 */
export async function loadSchema(pool) {
  const { rows } = await pool.query(`
    SELECT relname AS name,
           json_agg(json_build_object('name', attname, 'type', format_type(atttypid, atttypmod), 'isGenerated', attgenerated <> '') ORDER BY attnum) AS columns
    FROM pg_class JOIN pg_attribute ON attrelid = pg_class.oid
    WHERE relnamespace = current_schema()::regnamespace AND relkind IN ('r', 'p')
      AND attnum > 0 AND NOT attisdropped
    GROUP BY relname`);
  return Object.fromEntries(
    rows.map(row => [toCamelCase(row.name), describeTable(row)]),
  );
}

export function getColumn(table, field) {
  const column = table.filterColumns.get(field);
  if (!column) {
    throw new Error(`Table ${table.name} has no column for field ${field}`);
  }
  return column;
}

/** Converts the values of `table`'s record columns, which start at `offset` in the array `row`. */
export function toRecord({ emptyRecord, recordColumns }, row, offset = 0) {
  const record = Object.assign({}, emptyRecord);
  for (let index = 0; index < recordColumns.length; index++) {
    if (row[offset + index] !== null) {
      record[recordColumns[index].field] = row[offset + index];
    }
  }
  return record;
}

/** The number of applied migrations. A sync cursor with another one resets the app's cache. */
export async function readDataVersion(pool) {
  const { rows } = await pool.query('SELECT count(*) FROM knex_migrations');
  return rows[0].count;
}
