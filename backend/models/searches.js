import {
  buildStatement,
  compileFilter,
  compileOrder,
  compileQuery,
} from './querySql.js';

export const PROBE_ROW_COUNT = 2500;

const ASCII_CHARACTERS = Array.from({ length: 127 }, (_value, index) =>
  String.fromCharCode(index + 1),
);

function compileGramFilter(term, bind) {
  if (!ASCII_CHARACTERS.includes(term)) {
    return `list_grams(search_text) @> list_grams(lower(${bind(term)}))`;
  }
  // An ASCII character is a gram only before a non-ASCII one, and otherwise starts a pair.
  const grams = ['', ...ASCII_CHARACTERS].map(
    next => term.toLowerCase() + next,
  );
  return `list_grams(search_text) && ${bind(grams)}`;
}

/** Selects the matches among the list's first rows, and the last of those rows. Each ends with its number. */
function compileProbe(table, { filter, limit, ...query }, selectList, bind) {
  const { and, or, ...listFilter } = filter;
  const order = compileOrder(table, query);
  const firstRows = compileQuery(
    table,
    { ...query, filter: listFilter, limit: PROBE_ROW_COUNT },
    '*',
    bind,
  );
  // `strpos` rejects a row faster than the filter does.
  const termFilters = query.searchTerms.map(
    term => `strpos(search_text, lower(${bind(term)})) > 0`,
  );
  return `SELECT ${selectList}, row_number
    FROM (SELECT *, row_number() OVER (${order} ROWS UNBOUNDED PRECEDING) FROM (${firstRows}) AS ${table.name}) AS ${table.name}
    WHERE row_number = ${PROBE_ROW_COUNT} OR (${termFilters.join(' OR ')}) AND ${compileFilter(table, { and, or }, bind)}
    ${order} LIMIT ${bind(limit)}`;
}

// OFFSET 0 keeps the planner from scanning the whole list in order.
function compileIndexSearch(table, query, selectList, bind) {
  const gramFilters = query.searchTerms.map(term =>
    compileGramFilter(term, bind),
  );
  const matches = `(SELECT * FROM ${table.name}
    WHERE ${compileFilter(table, query.filter, bind)} AND (${gramFilters.join(' OR ')}) OFFSET 0) AS ${table.name}`;
  return compileQuery(
    table,
    { ...query, filter: {} },
    selectList,
    bind,
    matches,
  );
}

/**
 * Resolves to the rows of a page with `searchTerms`. A frequent term fills it from the list's first
 * rows, and a rare one needs the index of grams. The planner cannot distinguish them, so this tries both.
 */
export async function searchRows(selectUnprepared, table, query, selectList) {
  const selectRows = compile =>
    selectUnprepared(
      buildStatement(bind => compile(table, query, selectList, bind)),
    );
  // No index gives the first rows by `orderBy`.
  if (query.orderBy) {
    return selectRows(compileIndexSearch);
  }
  const rows = await selectRows(compileProbe);
  return rows.at(-1)?.at(-1) === PROBE_ROW_COUNT
    ? selectRows(compileIndexSearch)
    : rows;
}
