import { REPORTS } from './catalog.js';

const defineReportFigure = (report, figure) => ({
  report,
  figure,
  format: REPORTS[report].figures[figure].format,
});
const defineListCount = (entity, parameters) => ({
  entity,
  parameters,
  format: 'count',
});

/**
 * The figures of a project in the portfolio. Each is a `figure` in the total of a `report`
 * for the period, or the present length of the list of `entity` with `parameters`.
 */
export const PORTFOLIO_FIGURES = {
  overdueOrders: defineListCount('orders', { statusGroup: 'overdue' }),
  orderOnTimeRate: defineReportFigure('orders', 'onTimeRate'),
  patrolDoneRate: defineReportFigure('patrols', 'doneRate'),
  missedPatrols: defineReportFigure('patrols', 'missed'),
  checkOnTimeRate: defineReportFigure('checks', 'onTimeRate'),
  lateChecks: defineReportFigure('checks', 'late'),
  collectionRate: defineReportFigure('bills', 'collectionRate'),
  arrearsCents: defineReportFigure('arrears', 'arrearsCents'),
  meanScore: defineReportFigure('satisfaction', 'meanScore'),
  expiredDocuments: defineListCount('documents', { status: 'expired' }),
};

export const UNIT_COUNT = defineListCount('units', {});

/** Selects from the user's project list those that they manage. */
export const listPortfolioProjects = projects =>
  projects.filter(
    ({ status, roles, suspendedAt }) =>
      status === 'active' && roles.includes('manager') && !suspendedAt,
  );

/** Each count of `row` per 100 units, by name. They are null in a project without units. */
export const getCountsPer100Units = row =>
  Object.fromEntries(
    Object.entries(PORTFOLIO_FIGURES)
      .filter(([, { format }]) => format === 'count')
      .map(([name]) => [
        name,
        row.unitCount === 0 ? null : (100 * row[name]) / row.unitCount,
      ]),
  );
