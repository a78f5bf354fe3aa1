import {
  buildStatement,
  compileFilter,
  compileInsert,
  compileSelect,
} from './querySql.js';
import { getColumn } from './schema.js';

/** Row access by table name. Project records are written through `records.commit` instead. */
export function createTableModel(execute, schema) {
  return {
    find: (name, query) => execute(compileSelect(schema[name], query)),

    insert: (name, row) =>
      execute(buildStatement(bind => compileInsert(schema[name], [row], bind))),

    /** Returns the updated rows. */
    update(name, filter, fields) {
      const table = schema[name];
      return execute(
        buildStatement(bind => {
          const assignments = Object.entries(fields).map(
            ([field, value]) =>
              `${getColumn(table, field).sql} = ${bind(value)}`,
          );
          return `UPDATE ${table.name} SET ${assignments}
            WHERE ${compileFilter(table, filter, bind)} RETURNING ${table.selectList}`;
        }),
      );
    },

    /** Returns the deleted rows. */
    delete(name, filter) {
      const table = schema[name];
      return execute(
        buildStatement(
          bind => `DELETE FROM ${table.name}
            WHERE ${compileFilter(table, filter, bind)} RETURNING ${table.selectList}`,
        ),
      );
    },
  };
}
