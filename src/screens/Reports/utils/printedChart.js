import { html } from '../../../utils/printablePage.js';
import { getAxisDivisor } from './panelRows.js';
import { formatNumber, getFigureLabel } from './reportText.js';

const PLOT = { left: 64, top: 8, width: 616, height: 96 };
const AXIS_HEIGHT = 20;
const BAR_FRACTION = 0.7;
const MAX_TICK_COUNT = 16;

/** A round whole number whose double is at least `maximum`. */
function getGridStep(maximum) {
  const magnitude = 10 ** Math.floor(Math.log10(Math.max(1, maximum / 2)));
  return Math.max(1, Math.ceil(maximum / 2 / magnitude)) * magnitude;
}

/** A panel's stacked bars as SVG. Only a panel with one figure has negative values. */
export function renderChart(panel, rows, project) {
  const { report, figures, colors } = panel;
  const divisor = getAxisDivisor(panel, project);
  const sumFigures = (row, figureCount) =>
    figures
      .slice(0, figureCount)
      .reduce((sum, figure) => sum + row[figure] / divisor, 0);
  const totals = rows.map(row => sumFigures(row, figures.length));
  const step = getGridStep(Math.max(...totals.map(Math.abs)));
  const gridValues = [2, 1, 0, -1, -2]
    .map(stepCount => stepCount * step)
    .filter(value => value + step > Math.min(0, ...totals));
  const getY = value =>
    PLOT.top +
    (PLOT.height * (2 * step - value)) / (step * (gridValues.length - 1));
  const bandWidth = PLOT.width / rows.length;
  const tickStride = Math.ceil(rows.length / MAX_TICK_COUNT);
  const right = PLOT.left + PLOT.width;
  const bottom = PLOT.top + PLOT.height + AXIS_HEIGHT;

  const grid = gridValues.map(
    value =>
      html`<path d="M${PLOT.left} ${getY(value)}H${right}" />
        <text x="${PLOT.left - 6}" y="${getY(value) + 3}" text-anchor="end"
          >${formatNumber(value)}</text
        >`,
  );
  const bars = rows.map((row, rowIndex) => {
    const center = PLOT.left + (rowIndex + 0.5) * bandWidth;
    const segments = colors.map((color, index) => {
      const edges = [index, index + 1].map(count =>
        getY(sumFigures(row, count)),
      );
      return html`<rect
        x="${center - (bandWidth * BAR_FRACTION) / 2}"
        y="${Math.min(...edges)}"
        width="${bandWidth * BAR_FRACTION}"
        height="${Math.abs(edges[0] - edges[1])}"
        fill="${color}"
      />`;
    });
    return [
      segments,
      rowIndex % tickStride === 0 &&
        html`<text x="${center}" y="${bottom - 5}" text-anchor="middle"
          >${row.tick}</text
        >`,
    ];
  });
  const legend = figures.map(
    (figure, index) =>
      html`<span
        ><svg width="9" height="9">
          <rect width="9" height="9" rx="2" fill="${colors[index]}" />
        </svg>
        ${getFigureLabel({ report, figure })}</span
      >`,
  );
  return html`<svg class="chart" viewBox="0 0 ${right} ${bottom}">
      ${grid}${bars}
    </svg>
    ${figures.length > 1 && html`<p class="legend">${legend}</p>`}`;
}
