import { getDecimalCount } from '@estatecrew/domain/money/money.js';
import { ARREARS_AGES } from '@estatecrew/domain/billing/reports.js';
import { listIntervals } from '@estatecrew/domain/reports/periods.js';
import { formatPeriod } from '../../../components/periods/periodText.js';
import { describeGroup, formatTick, getFormat } from './reportText.js';

const collator = new Intl.Collator(undefined, { numeric: true });
const compareLabels = (first, second) =>
  collator.compare(first.label, second.label);

/** A panel's groups in display order, each with `label`. Intervals and ages include the empty ones. */
export function listPanelRows(
  { report, dimension, figures },
  reports,
  records,
) {
  const groups = reports[report].groups[dimension];
  const getGroup = key => ({
    key,
    ...Object.fromEntries(figures.map(figure => [figure, 0])),
    ...groups.find(group => group.key === key),
  });
  const addLabel = group => ({
    ...group,
    ...describeGroup(dimension, group, records),
  });
  switch (dimension) {
    case 'interval':
      return listIntervals(reports[report]).map(interval => ({
        ...getGroup(interval.from),
        label: formatPeriod(interval),
        tick: formatTick(interval),
      }));
    case 'age':
      return Object.keys(ARREARS_AGES).map(getGroup).map(addLabel);
    case 'building':
      return groups.map(addLabel).sort(compareLabels);
    default:
      return groups
        .map(addLabel)
        .sort(
          (first, second) =>
            !first.key - !second.key ||
            second[figures[0]] - first[figures[0]] ||
            compareLabels(first, second),
        );
  }
}

export const isPanelEmpty = ({ report, dimension }, reports) =>
  reports[report].groups[dimension].length === 0;

/** The length of each row's bar, from 0 to 1: a rate itself, or a share of the largest value. */
export function listBarFractions({ report, figures, barFigure }, rows) {
  const figure = barFigure ?? figures[0];
  const values = rows.map(row => Math.max(0, row[figure]));
  const scale =
    getFormat({ report, figure }) === 'rate' ? 1 : Math.max(1, ...values);
  return values.map(value => value / scale);
}

/** How many units of a chart's figures make one unit of its axis. */
export const getAxisDivisor = ({ report, figures }, { currency }) =>
  getFormat({ report, figure: figures[0] }) === 'money'
    ? 10 ** getDecimalCount(currency)
    : 1;
