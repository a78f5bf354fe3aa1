import {
  buildStatement,
  compileFilter,
  compileInsert,
  compileJsonSelection,
  compileQuery,
} from './querySql.js';
import { getColumn, toRecord } from './schema.js';
import { searchRows } from './searches.js';

/** Row access by table name. Project records are written through `records.commit` instead. */
export function createTableModel({ execute, lookUp }, schema) {
  const jsonSelections = {};

  const selectUnprepared = ({ text, values }) =>
    execute({ text, values, name: null, rowMode: 'array' });

  // A query with only equalities is a lookup: it is prepared and batched. Any other is planned
  // for its values, since a project, role or search term may match a few rows or most.
  function selectRows(table, query, selectList = table.selectList) {
    if (query.searchTerms && query.limit) {
      return searchRows(selectUnprepared, table, query, selectList);
    }
    const statement = buildStatement(bind =>
      compileQuery(table, query, selectList, bind),
    );
    return statement.parameterTypes.every(Boolean)
      ? lookUp(statement)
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
    async find(name, query) {
      const rows = await selectRows(schema[name], query);
      return rows.map(row => toRecord(schema[name], row));
    },

    /** As `find`, in encoded JSON. With `separateField`, `json` lacks that field and `fieldJson` is its value. */
    async findJson(name, query, separateField) {
      const selection = (jsonSelections[`${name}:${separateField}`] ??=
        compileJsonSelection(schema[name], separateField));
      const rows = await selectRows(schema[name], query, selection);
      return rows.map(row => ({
        json: row[0],
        fieldJson: separateField && row[1],
      }));
    },

    /** As `find`, for a project's records. Any write to a row changes its `rowVersion`. */
    async findVersions(name, query) {
      const rows = await selectRows(
        schema[name],
        query,
        'id, change_seq, xmin',
      );
      return rows.map(([id, changeSeq, rowVersion]) => ({
        id,
        changeSeq,
        rowVersion,
      }));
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
      execute(buildStatement(bind => compileInsert(schema[name], [row], bind))),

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
