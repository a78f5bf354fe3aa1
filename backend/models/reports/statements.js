import { DEFINITIONS } from './definitions.js';
import { buildReportStatement } from './parameters.js';

const MAX_RANKED_COUNT = 20;

const compileSource = ({ table, scope }, dimension, ...conditions) =>
  `FROM ${table} ${dimension?.join ?? ''} WHERE ${[
    'project_id = $projectId',
    scope,
    dimension?.condition,
    ...conditions,
  ]
    .filter(Boolean)
    .map(condition => `(${condition})`)
    .join(' AND ')}`;

const compileFigure = ({ condition = 'true', value }) =>
  `coalesce(${value ? `sum(${value})` : 'count(*)'} FILTER (WHERE ${condition}), 0)`;

const compileFigures = ({ figures }) =>
  Object.entries(figures).map(
    ([name, figure]) => `${compileFigure(figure)} AS "${name}"`,
  );

// GROUPING SETS never runs in parallel, so it adds up the groups of a plain aggregate, which does.
function compileRollup(definition, names) {
  const columns = names.map(name => `"${name}"`);
  return `
    SELECT CASE ${names.map(name => `WHEN grouping("${name}") = 0 THEN '${name}'`).join(' ')} END AS dimension,
           coalesce(${columns.map(column => `${column}::text`)}) AS key,
           ${Object.keys(definition.figures).map(name => `coalesce(sum("${name}"), 0) AS "${name}"`)}
    FROM (SELECT ${names.map(name => `${definition.dimensions[name].key} AS "${name}"`)},
                 ${compileFigures(definition)}
          ${compileSource(definition)}
          GROUP BY ${names.map((_name, index) => index + 1)}) AS groups
    GROUP BY GROUPING SETS ((), ${columns})
    ORDER BY key`;
}

function compileDimension(definition, name) {
  const dimension = definition.dimensions[name];
  const { key, labels, ranking } = dimension;
  const selection = `SELECT '${name}' AS dimension, ${key} AS key`;
  if (!ranking) {
    return `${selection}, ${compileFigures(definition)}
      ${compileSource(definition, dimension)} GROUP BY 2 ORDER BY 2`;
  }
  const latestLabels =
    labels &&
    `, (max((${definition.sortColumn}::text || ${labels}) COLLATE "C"))[2:] AS labels`;
  return `${selection}, count(*) AS "${ranking.figure}" ${latestLabels ?? ''}
    ${compileSource(definition, dimension, definition.figures[ranking.figure].condition)}
    GROUP BY 2 HAVING count(*) >= ${ranking.minimum}
    ORDER BY 3 DESC, 2 LIMIT ${MAX_RANKED_COUNT}`;
}

/** Statements whose rows are `{ dimension, key, ...figures }`. The total's `dimension` is null. */
export function compileSummary(request) {
  const definition = DEFINITIONS[request.reportName];
  const { dimensions } = definition;
  const names = Object.keys(dimensions);
  // Intervals, assignees or accounts would multiply the rollup's groups until they spill to disk.
  const needsOwnScan = name =>
    ['interval', 'assignee', 'account'].includes(name) ||
    dimensions[name].join ||
    dimensions[name].ranking;
  return [
    compileRollup(
      definition,
      names.filter(name => !needsOwnScan(name)),
    ),
    ...names
      .filter(needsOwnScan)
      .map(name => compileDimension(definition, name)),
  ].map(text => buildReportStatement(request, () => text));
}

/** A statement whose one row has the figures of the total. A partial period reads `partialTable`, if there is one. */
export function compileTotal(request) {
  const definition = DEFINITIONS[request.reportName];
  const { table, partialTable = table, scope } = definition;
  const source = {
    table: request.period.isPartial ? partialTable : table,
    scope,
  };
  return buildReportStatement(
    request,
    () => `SELECT ${compileFigures(definition)} ${compileSource(source)}`,
  );
}

/** A statement whose rows are the `{ sortValue, id }` of one page of a figure's records. */
export function compileRecordPage(
  request,
  { figure, dimension: dimensionName, key, after, limit },
) {
  const definition = DEFINITIONS[request.reportName];
  const { sortColumn, isAscending } = definition;
  const dimension = definition.dimensions[dimensionName];
  const direction = isAscending ? 'ASC' : 'DESC';
  return buildReportStatement(
    request,
    bind => `SELECT ${sortColumn} AS "sortValue", id
      ${compileSource(
        definition,
        dimension,
        definition.figures[figure].condition,
        dimension && `${dimension.key} ${key ? `= ${bind(key)}` : 'IS NULL'}`,
        after &&
          `(${sortColumn}, id) ${isAscending ? '>' : '<'} (${after.map(bind)})`,
      )}
      ORDER BY 1 ${direction}, 2 ${direction} LIMIT ${bind(limit)}`,
  );
}
