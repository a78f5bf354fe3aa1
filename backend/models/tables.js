import { listConditions } from '@estatecrew/domain/core/query.js';
import { compileInsert } from './insertSql.js';
import { buildStatement, compileFilter, compileQuery } from './querySql.js';
import { describeSelection, getColumn, toRecord } from './schema.js';
import { searchRows } from './searches.js';

const hasOnlyEqualities = ({ filter, after, limit }) =>
  !after &&
  !limit &&
  listConditions(filter).every(([, operator]) => operator === 'eq');

/** Row access by table name. Project records are written through `commit` instead. */
export function createTableModel(execute, schema) {
  const selections = {};
  const getSelection = ({ name, recordColumns }, omittedFields = []) =>
    (selections[`${name}:${omittedFields}`] ??= describeSelection(
      name,
      recordColumns.filter(({ field }) => !omittedFields.includes(field)),
    ));

  const selectUnprepared = statement =>
    execute({ ...statement, name: null, rowMode: 'array' });

  // A query with only equalities or `isPrepared` is prepared. Any other is planned for its values,
  // since a project, role or search term may match a few rows or most.
  function selectRows(table, query, selectList) {
    if (query.searchTerms && query.limit) {
      return searchRows(selectUnprepared, table, query, selectList);
    }
    const statement = buildStatement(bind =>
      compileQuery(table, query, selectList, bind),
    );
    return query.isPrepared || hasOnlyEqualities(query)
      ? execute({ ...statement, rowMode: 'array' })
      : selectUnprepared(statement);
  }

  async function changeRows(table, compile) {
    const { text, values } = buildStatement(compile);
    const rows = await execute({
      text: `${text} RETURNING ${table.selectList}`,
      values,
      rowMode: 'array',
    });
    return rows.map(row => toRecord(table, row));
  }

  return {
    /** Runs a query of domain/core/query.js. The records lack its `omittedFields`. */
    async find(name, query) {
      const selection = getSelection(schema[name], query.omittedFields);
      const rows = await selectRows(schema[name], query, selection.selectList);
      return rows.map(row => toRecord(selection, row));
    },

    /** As `find`, for a project's records, each with the tags that may or once might read it. */
    async findWithPastAudience(name, query) {
      const table = schema[name];
      const rows = await selectRows(
        table,
        query,
        `past_audience, ${table.selectList}`,
      );
      return rows.map(row => ({
        pastAudience: row[0],
        record: toRecord(table, row, 1),
      }));
    },

    /** Lists the project's values of `field`, with one probe of its index for each. */
    async findDistinct(name, projectId, field) {
      const column = getColumn(schema[name], field).sql;
      const selection = `SELECT min(${column}) FROM ${schema[name].name} WHERE project_id = $1`;
      const rows = await execute({
        text: `WITH RECURSIVE found (value) AS (${selection}
            UNION ALL SELECT (${selection} AND ${column} > found.value) FROM found WHERE value IS NOT NULL)
          SELECT value FROM found WHERE value IS NOT NULL`,
        values: [projectId],
        name: null,
      });
      return rows.map(({ value }) => value);
    },

    insert: (name, row) =>
      execute(
        buildStatement(bind => compileInsert(schema[name], [{ row }], bind)),
      ),

    /** Returns the updated rows. */
    update(name, filter, fields) {
      const table = schema[name];
      return changeRows(table, bind => {
        const assignments = Object.entries(fields).map(
          ([field, value]) => `${getColumn(table, field).sql} = ${bind(value)}`,
        );
        return `UPDATE ${table.name} SET ${assignments} WHERE ${compileFilter(table, filter, bind)}`;
      });
    },

    /** Returns the deleted rows. */
    delete(name, filter) {
      const table = schema[name];
      return changeRows(
        table,
        bind =>
          `DELETE FROM ${table.name} WHERE ${compileFilter(table, filter, bind)}`,
      );
    },
  };
}
