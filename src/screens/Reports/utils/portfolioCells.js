// A cell is `{ name, label, text, hint }`, for one of PORTFOLIO_FIGURES.
import { groupByField } from '@estatecrew/domain/ledger/lookups.js';
import {
  getCountsPer100Units,
  PORTFOLIO_FIGURES,
} from '@estatecrew/domain/reports/portfolio.js';
import { t } from 'i18next';
import { formatTenths, formatValue } from './reportText.js';

const sumField = (rows, name) => rows.reduce((sum, row) => sum + row[name], 0);

const describeCells = (per100Units, getText) =>
  Object.entries(PORTFOLIO_FIGURES).map(([name, { format }]) => ({
    name,
    label: t(`portfolio.figures.${name}`),
    text: getText(name, format),
    hint:
      typeof per100Units[name] === 'number' &&
      t('portfolio.per100Units', { value: formatTenths(per100Units[name]) }),
  }));

export const describeRow = row => ({
  title: row.name,
  hint: t('fees.units.count', { count: row.unitCount }),
  cells: describeCells(row.per100Units, (name, format) =>
    formatValue(row[name], format, row),
  ),
});

/** Adds up the counts of `rows`, and their amounts by currency. A rate or a score has no `text`. */
export function describeTotal(rows) {
  const sums = Object.fromEntries(
    ['unitCount', ...Object.keys(rows[0].per100Units)].map(name => [
      name,
      sumField(rows, name),
    ]),
  );
  const formatAmounts = name =>
    Array.from(groupByField(rows, 'currency'), ([currency, currencyRows]) =>
      formatValue(sumField(currencyRows, name), 'money', { currency }),
    ).join('\n');
  return {
    title: t('portfolio.total'),
    hint: t('fees.units.count', { count: sums.unitCount }),
    cells: describeCells(getCountsPer100Units(sums), (name, format) =>
      format === 'money'
        ? formatAmounts(name)
        : name in sums && formatValue(sums[name], format),
    ),
  };
}
