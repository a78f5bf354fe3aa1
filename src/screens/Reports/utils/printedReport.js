import { isCalendarUnit } from '@estatecrew/domain/reports/periods.js';
import { t } from 'i18next';
import { formatPeriod } from '../../../components/periods/periodText.js';
import { COLORS } from '../../../constants/theme.js';
import { formatDateTime } from '../../../utils/dates.js';
import {
  createPrintablePage,
  html,
  renderSignatures,
  renderTable,
} from '../../../utils/printablePage.js';
import { joinParts } from '../../../utils/text.js';
import { isPanelEmpty, listPanelRows } from './panelRows.js';
import { renderChart } from './printedChart.js';
import {
  formatComparison,
  formatFigure,
  formatPreviousFigure,
  getFigureDefinition,
  getFigureLabel,
  getPanelTitle,
} from './reportText.js';
import { getShownSection, isSectionEmpty, SECTION_NAMES } from './sections.js';

const MAX_HALF_WIDTH_FIGURE_COUNT = 2;
// Any other dimension identifies an employee or a resident, as a unit does.
const ANONYMOUS_DIMENSIONS = [
  'age',
  'area',
  'building',
  'charge',
  'checkpoint',
  'contractor',
  'device',
  'interval',
  'item',
  'kind',
  'route',
  'type',
];

const STYLE = `
  body { font-size: 12px; }
  h2 { font-size: 19px; }
  h3 { margin: 14px 0 4px; font-size: 13px; color: ${COLORS.title}; break-after: avoid; }
  table { margin: 0; }
  th, td { padding: 3px 8px; }
  small, .legend, .empty { color: ${COLORS.detail}; }
  section + section, article { break-inside: avoid; }
  .counters { display: grid; grid-template-columns: repeat(4, 1fr); gap: 8px; break-inside: avoid; }
  .fees .counters { grid-template-columns: repeat(3, 1fr); }
  .counters div { padding: 8px 12px; border-radius: 8px; background: ${COLORS.page}; color: ${COLORS.detail}; }
  .counters strong { display: block; font-size: 20px; white-space: nowrap; color: ${COLORS.brand}; }
  .panels { display: grid; grid-template-columns: 1fr 1fr; column-gap: 20px; }
  .wide, .wide + :last-child, article:only-child { grid-column: 1 / -1; }
  .chart { display: block; width: 100%; }
  .chart path { stroke: ${COLORS.border}; }
  .chart text { font-size: 10px; fill: ${COLORS.detail}; }
  .legend { display: flex; justify-content: center; gap: 16px; margin: 0; font-size: 11px; }
  .comment { margin: 0; font-size: 13px; white-space: pre-wrap; }
  .empty { margin: 0; }
  .definitions { break-inside: avoid; margin: 10px 0 0; font-size: 9.5px; color: ${COLORS.detail}; }
`;

const renderEmptyText = text => html`<p class="empty">${text}</p>`;

function renderPanelContent(panel, { project, reports, records }) {
  if (isPanelEmpty(panel, reports)) {
    return renderEmptyText(t('reports.noneInPeriod'));
  }
  const rows = listPanelRows(panel, reports, records);
  if (panel.colors) {
    return renderChart(panel, rows, project);
  }
  const selections = panel.figures.map(figure => ({ ...panel, figure }));
  return renderTable(
    [
      { label: t(`reports.dimensions.${panel.dimension}`) },
      ...selections.map(selection => ({
        label: getFigureLabel(selection),
        isNumeric: true,
      })),
    ],
    rows.map(row => [
      html`${row.label} <small>${row.hint}</small>`,
      ...selections.map(selection => formatFigure(selection, row, project)),
    ]),
  );
}

function renderPanel(panel, context) {
  const isWide =
    panel.colors || panel.figures.length > MAX_HALF_WIDTH_FIGURE_COUNT;
  return html`<article class="${isWide ? 'wide' : ''}">
    <h3>${getPanelTitle(panel)}</h3>
    ${renderPanelContent(panel, context)}
  </article>`;
}

const renderCounter = (counter, { project, reports }) =>
  html`<div>
    ${getFigureLabel(counter)}
    <strong
      >${formatFigure(counter, reports[counter.report].total, project)}</strong
    >
    <small
      >${formatPreviousFigure(counter, reports[counter.report], project)}</small
    >
  </div>`;

const renderDefinition = counter =>
  html`<b>${getFigureLabel(counter)}</b> ${getFigureDefinition(counter)} `;

function renderSection(name, context) {
  const { counters, panels } = getShownSection(name, context.reports);
  const printedPanels = panels.filter(
    ({ dimension }) =>
      context.showsNames || ANONYMOUS_DIMENSIONS.includes(dimension),
  );
  const content = isSectionEmpty(name, context.reports)
    ? renderEmptyText(t(`reports.empty.${name}`))
    : html`<div class="counters">
          ${counters.map(counter => renderCounter(counter, context))}
        </div>
        <p class="definitions">${counters.map(renderDefinition)}</p>
        <div class="panels">
          ${printedPanels.map(panel => renderPanel(panel, context))}
        </div>`;
  return html`<section class="${name}">
    <h2>${t(`reports.sections.${name}`)}</h2>
    ${content}
  </section>`;
}

const renderComment = comment =>
  comment &&
  html`<h2>${t('reports.print.comment')}</h2>
    <p class="comment">${comment}</p>`;

/** All sections as one document. `context` is `{ project, reports, records, comment, showsNames }`. */
export function createReportPage(context) {
  const { project, reports, comment } = context;
  const { from, to, generatedAt } = reports.orders;
  const period = formatPeriod({ from, to });
  return createPrintablePage({
    project,
    title: isCalendarUnit({ from, to }, 'month')
      ? t('reports.print.monthlyTitle', { period })
      : t('reports.print.title', { period }),
    subtitle: joinParts(
      t('reports.asOf', {
        time: formatDateTime(generatedAt, project.timeZone),
      }),
      formatComparison(reports.orders),
    ),
    style: STYLE,
    body: html`${renderComment(comment)}${SECTION_NAMES.map(name => renderSection(name, context))}
    ${renderSignatures([t('reports.print.manager'), t('reports.print.committee'), t('reports.print.date')])}`,
  });
}
