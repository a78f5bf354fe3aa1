import { hasAnyRole } from '@estatecrew/domain/core/roles.js';
import { getReportRoles } from '@estatecrew/domain/reports/catalog.js';
import checks from '../sections/checks.js';
import equipment from '../sections/equipment.js';
import fees from '../sections/fees.js';
import orders from '../sections/orders.js';
import patrols from '../sections/patrols.js';

/**
 * What the screen and the printed report show. A counter is one figure of a report's
 * total. It is red above zero if `isWarning`, and has no previous period if `isAsOfToday`.
 * A panel shows `figures` by `dimension`: a stacked chart if it has `colors`, and
 * otherwise a table whose bars draw `barFigure`, by default the first figure.
 */
const SECTIONS = { orders, patrols, checks, equipment, fees };

export const SECTION_NAMES = Object.keys(SECTIONS);

export const listReportNames = sectionName => [
  ...new Set(SECTIONS[sectionName].counters.map(({ report }) => report)),
];

/** The names of the sections whose reports `member` may read. */
export const listSectionNames = member =>
  SECTION_NAMES.filter(sectionName =>
    listReportNames(sectionName).every(name =>
      hasAnyRole(member, getReportRoles(name)),
    ),
  );

/** The section without the counters and panels whose `isShown(reports)` is false. */
export function getShownSection(sectionName, reports) {
  const { counters, panels, ...section } = SECTIONS[sectionName];
  const isShown = entry => entry.isShown?.(reports) ?? true;
  return {
    ...section,
    counters: counters.filter(isShown),
    panels: panels.filter(isShown),
  };
}

/** Whether no record lies behind any figure of the section. */
export const isSectionEmpty = (sectionName, reports) =>
  listReportNames(sectionName).every(
    name => Object.values(reports[name].groups).flat().length === 0,
  );

/** The name of the section that shows the figure, or undefined. */
export const findSectionName = ({ report, figure, dimension }) =>
  SECTION_NAMES.find(name =>
    [...SECTIONS[name].counters, ...SECTIONS[name].panels].some(
      entry =>
        entry.report === report &&
        entry.dimension === dimension &&
        (entry.figures ?? [entry.figure]).includes(figure),
    ),
  );
