// A `request` is `{ reportName, project, period, now, schema }`.
import { DomainError } from '@estatecrew/domain/core/errors.js';
import {
  addRatios,
  getBaseFigure,
  REPORTS,
} from '@estatecrew/domain/reports/catalog.js';
import { DEFINITIONS } from './definitions.js';
import {
  compileRecordPage,
  compileSummary,
  compileTotal,
} from './statements.js';

export const listDimensions = reportName =>
  Object.keys(DEFINITIONS[reportName].dimensions);

/** PostgreSQL sums exactly, but a JSON number holds integers only up to 2^53 - 1. */
function assertExactAmounts(reportName, rows) {
  for (const [name, { format }] of Object.entries(
    REPORTS[reportName].figures,
  )) {
    if (
      format === 'money' &&
      !rows.every(row => Number.isSafeInteger(row[name]))
    ) {
      throw new DomainError(
        'total_too_large',
        `${name} exceeds ${Number.MAX_SAFE_INTEGER}`,
      );
    }
  }
}

/** Returns the `total` of `readSummary` alone. */
export async function readTotal(models, request) {
  const rows = await models.execute(compileTotal(request));
  assertExactAmounts(request.reportName, rows);
  return addRatios(request.reportName, rows[0]);
}

/** Returns the figures in `total`, and in `groups` a list of `{ key, ...figures }` by dimension. */
export async function readSummary(models, request) {
  const { reportName } = request;
  const results = await Promise.all(
    compileSummary(request).map(statement => models.execute(statement)),
  );
  const rows = results.flat();
  assertExactAmounts(reportName, rows);
  const listGroups = name =>
    rows
      .filter(({ dimension }) => dimension === name)
      .map(({ dimension, ...row }) => addRatios(reportName, row));
  const [{ key, ...total }] = listGroups(null);
  return {
    total,
    groups: Object.fromEntries(
      listDimensions(reportName).map(name => [name, listGroups(name)]),
    ),
  };
}

/**
 * Returns up to `limit` of the `records` behind `figure`, within the group `key` of
 * `dimension` if given, and `nextAfter`: the next page's `after`, or null.
 */
export async function readRecordPage(
  models,
  request,
  { figure, limit, ...selection },
) {
  const { reportName, project } = request;
  const rows = await models.execute(
    compileRecordPage(request, {
      ...selection,
      figure: getBaseFigure(reportName, figure),
      limit: limit + 1,
    }),
  );
  const ids = rows.slice(0, limit).map(({ id }) => id);
  const records = await models.find(REPORTS[reportName].entity, {
    filter: { projectId: project.id, id: { in: ids } },
  });
  const recordsById = new Map(records.map(record => [record.id, record]));
  return {
    records: ids.map(id => recordsById.get(id)),
    nextAfter: rows.length > limit ? Object.values(rows[limit - 1]) : null,
  };
}
