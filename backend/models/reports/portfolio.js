import { entities } from '@estatecrew/domain/registry.js';
import {
  getCountsPer100Units,
  PORTFOLIO_FIGURES,
  UNIT_COUNT,
} from '@estatecrew/domain/reports/portfolio.js';
import { buildStatement, compileFilter } from '../querySql.js';
import { readTotal } from './index.js';

async function countListRecords(models, request, { entity, parameters }) {
  const table = request.schema[entity];
  const filter = {
    ...entities[entity].buildListQuery(parameters, request).filter,
    projectId: request.project.id,
  };
  const [{ count }] = await models.execute(
    buildStatement(
      bind =>
        `SELECT count(*) FROM ${table.name} WHERE ${compileFilter(table, filter, bind)}`,
    ),
  );
  return count;
}

/** The portfolio's row for one project. `request` is a report's, without `reportName`. */
export async function readPortfolioRow(models, request) {
  const totals = {};
  async function readFigure({ report, figure, ...list }) {
    if (!report) {
      return countListRecords(models, request, list);
    }
    totals[report] ??= readTotal(models, { ...request, reportName: report });
    return (await totals[report])[figure];
  }
  const figures = Object.fromEntries(
    await Promise.all(
      Object.entries({ unitCount: UNIT_COUNT, ...PORTFOLIO_FIGURES }).map(
        async ([name, definition]) => [name, await readFigure(definition)],
      ),
    ),
  );
  const { id: projectId, name, currency } = request.project;
  return {
    projectId,
    name,
    currency,
    ...figures,
    per100Units: getCountsPer100Units(figures),
  };
}
