import { sumCents } from '@estatecrew/domain/money/money.js';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../../hooks/forms/useAction.js';
import { usePlatform, useProject } from '../../../store/context.js';
import { formatDate } from '../../../utils/dates.js';
import { formatAmount } from '../../../utils/money.js';
import {
  createPrintablePage,
  html,
  renderTable,
} from '../../../utils/printablePage.js';
import { joinParts } from '../../../utils/text.js';
import { FIGURES_BY_DIMENSION } from './useBalanceRows.js';

const STYLE =
  'table { font-size: 11px; } tbody tr:last-child { font-weight: 800; break-before: avoid; }';

/** Returns a tap handler that prints `rows`, the result of useBalanceRows for the dates `from` and `to`. */
export function usePrintBalances({ from, to }, rows) {
  const { t } = useTranslation();
  const project = useProject();
  const { documentPrinter } = usePlatform();

  function renderDimension(dimension) {
    const figures = FIGURES_BY_DIMENSION[dimension];
    const listCells = (label, summedRows) => [
      label,
      ...figures.map(figure =>
        formatAmount(
          sumCents(summedRows, row => row[figure]),
          project,
        ),
      ),
    ];
    return [
      html`<h2>${t(`balances.tabs.${dimension}`)}</h2>`,
      renderTable(
        [dimension, ...figures].map((name, index) => ({
          label: t(`balances.columns.${name}`),
          isNumeric: index > 0,
        })),
        [
          ...rows[dimension].map(row =>
            listCells(joinParts(row.label, row.hint), [row]),
          ),
          listCells(t('fees.fields.total'), rows[dimension]),
        ],
      ),
    ];
  }

  return useAction(() =>
    documentPrinter.printDocument(
      createPrintablePage({
        project,
        title: t('screens.Balances'),
        subtitle: t('reports.range', {
          from: formatDate(from),
          to: formatDate(to),
        }),
        style: STYLE,
        body: ['charge', 'account'].map(renderDimension),
      }),
    ),
  );
}
