import { formatUnitLabel } from '@estatecrew/domain/billing/rules.js';
import { REPORTS } from '@estatecrew/domain/reports/catalog.js';
import { t } from 'i18next';
import { formatPeriod } from '../../../components/periods/periodText.js';
import { formatMemberName } from '../../../hooks/useMemberName.js';
import { formatDuration } from '../../../utils/dates.js';
import { formatAmount, getNumberLocale } from '../../../utils/money.js';

const numberFormats = {};

export function formatNumber(value) {
  const locale = getNumberLocale();
  return (numberFormats[locale] ??= new Intl.NumberFormat(locale)).format(
    value,
  );
}

/** Rounds to a tenth of a percent, but never to 0% or 100%. */
function formatRate(rate) {
  const perMille = Number.isInteger(rate)
    ? rate * 1000
    : Math.min(999, Math.max(1, Math.round(rate * 1000)));
  return `${formatNumber(perMille / 10)}%`;
}

export const formatTenths = value => formatNumber(Math.round(value * 10) / 10);

const FORMATTERS = {
  count: formatNumber,
  rate: formatRate,
  score: formatTenths,
  duration: formatDuration,
  money: formatAmount,
};

export const getFormat = ({ report, figure }) =>
  REPORTS[report].figures[figure].format;

export const formatValue = (value, format, project) =>
  value === null ? '—' : FORMATTERS[format](value, project);

/** Formats the value of `selection.figure` in `row`. */
export const formatFigure = (selection, row, project) =>
  formatValue(row[selection.figure], getFormat(selection), project);

/** The line below a counter's value. `report` was fetched with its `previous` total. */
export const formatPreviousFigure = (counter, report, project) =>
  counter.isAsOfToday
    ? t('reports.asOfToday')
    : t('reports.previous', {
        value: formatFigure(counter, report.previous.total, project),
      });

export const getFigureLabel = ({ report, figure }) =>
  t(`reports.figures.${report}.${figure}`);

export const getFigureDefinition = ({ report, figure }) =>
  t(`reports.definitions.${report}.${figure}`);

export const getPanelTitle = ({ report, dimension }) =>
  t(`reports.panels.${report}.${dimension}`);

export const formatComparison = ({ previous }) =>
  previous.isPartial
    ? t('reports.comparedWithPart', { period: formatPeriod(previous) })
    : t('reports.comparedWith', { period: formatPeriod(previous) });

/** The short name of an interval on a chart's axis. */
export function formatTick({ from, unit }) {
  const [year, month, day] = from.split('-').map(Number);
  return t(`reports.ticks.${unit}`, {
    year,
    month: t('dates.months').split(',')[month - 1],
    day,
  });
}

const listMemberLabels = (key, { members }) => [
  key ? formatMemberName(members.get(key)) : t('reports.unassigned'),
];

// By dimension: a group's label and hint, from its key and the local records.
const GROUP_LABELS = {
  type: key => [t(`orders.types.${key}`)],
  kind: key => [t(`checks.kinds.${key}`)],
  age: key => [t(`reports.ages.${key}`)],
  building: key => [key],
  assignee: listMemberLabels,
  guard: listMemberLabels,
  collector: listMemberLabels,
  area: (key, { areas }) => [key ? areas.get(key)?.name : t('reports.noArea')],
  contractor: (key, { contractors }) => [contractors.get(key)?.name],
  route: (key, { routes }) => [routes.get(key)?.name],
  device: (key, { devices }) => [
    key ? devices.get(key)?.name : t('reports.noDevice'),
    devices.get(key)?.code,
  ],
  unit: (key, { units }) => [units.has(key) && formatUnitLabel(units.get(key))],
};

export function describeGroup(dimension, { key, labels }, records) {
  const [label, hint] = labels ?? GROUP_LABELS[dimension](key, records);
  return { label: label || t('reports.notSynced'), hint };
}
