import { FINANCE_ROLES } from '@estatecrew/domain/billing/rules.js';
import { sumCents } from '@estatecrew/domain/money/money.js';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import LoadState from '../../../components/layout/LoadState.js';
import Row from '../../../components/layout/Row.js';
import EmptyState from '../../../components/lists/EmptyState.js';
import ListPanel from '../../../components/lists/ListPanel.js';
import AppText from '../../../components/ui/AppText.js';
import Button from '../../../components/ui/Button.js';
import Card from '../../../components/ui/Card.js';
import ChipGroup from '../../../components/ui/ChipGroup.js';
import { useExport } from '../../../hooks/lists/useExport.js';
import { useServerData } from '../../../hooks/useServerData.js';
import { useProject } from '../../../store/context.js';
import { formatAmount } from '../../../utils/money.js';
import { openScreen } from '../../../utils/navigate.js';
import { joinParts } from '../../../utils/text.js';
import {
  FIGURES,
  FIGURES_BY_DIMENSION,
  useBalanceRows,
} from '../hooks/useBalanceRows.js';
import { usePrintBalances } from '../hooks/usePrintBalances.js';

function FigureGrid({ row, figures }) {
  const { t } = useTranslation();
  const project = useProject();
  return (
    <Row wraps>
      {figures.map(figure => (
        <View key={figure} style={styles.figure}>
          <AppText variant="overline">
            {t(`balances.columns.${figure}`)}
          </AppText>
          <AppText variant="title">
            {formatAmount(row[figure], project)}
          </AppText>
        </View>
      ))}
    </Row>
  );
}

function useColumns(dimension) {
  const { t } = useTranslation();
  const project = useProject();
  return useMemo(
    () =>
      [
        {
          name: dimension,
          width: 150,
          grow: 3,
          priority: 2,
          getText: ({ label }) => label,
          getHint: ({ hint }) => hint,
        },
        ...FIGURES_BY_DIMENSION[dimension].map((name, index, figures) => ({
          name,
          width: 115,
          priority: Number(index === figures.length - 1),
          isNumeric: true,
          getText: row => formatAmount(row[name], project),
          getSortValue: row => row[name],
        })),
      ].map(column => ({
        ...column,
        label: t(`balances.columns.${column.name}`),
      })),
    [t, project, dimension],
  );
}

/** The balances report for the dates `from` and `to`, below `children`. It fills its parent. */
export default function BalancesReport({ from, to, children }) {
  const { t } = useTranslation();
  const project = useProject();
  const dates = { from, to };
  const [dimension, setDimension] = useState('account');
  const { data, error, reload } = useServerData(
    '/reports/balances',
    dates,
    project.closedThroughPeriod,
  );
  const rows = useBalanceRows(data);
  const printBalances = usePrintBalances(dates, rows);
  const { exportAction, exportSheet } = useExport({
    entity: 'ledgerEntries',
    roles: FINANCE_ROLES,
    parameters: dates,
    subtitle: t('balances.exportHint'),
  });
  const figures = FIGURES_BY_DIMENSION[dimension];
  const openStatement =
    dimension === 'account'
      ? ({ id }) => openScreen('Statement', { id, ...dates })
      : undefined;
  return (
    <ListPanel
      data={rows[dimension]}
      table={{
        label: t(`balances.tabs.${dimension}`),
        columns: useColumns(dimension),
        onOpen: row => openStatement?.(row),
        formatTotal: summed =>
          formatAmount(
            sumCents(summed, row => row[figures.at(-1)]),
            project,
          ),
      }}
      renderItem={({ item }) => (
        <Card onPress={openStatement && (() => openStatement(item))}>
          <AppText variant="section">
            {joinParts(item.label, item.hint)}
          </AppText>
          <FigureGrid row={item} figures={figures} />
        </Card>
      )}
      empty={
        data ? (
          <EmptyState
            icon="wallet-outline"
            title={t('reports.empty.fees')}
            hint={t('reports.emptyHint')}
          />
        ) : (
          <LoadState error={error} onRetry={reload} />
        )
      }
    >
      {children}
      {data && (
        <>
          <Card role="group" aria-label={t('fees.fields.total')}>
            <FigureGrid row={data.total} figures={FIGURES} />
          </Card>
          <Row isSpread wraps>
            <ChipGroup
              label={t('screens.Balances')}
              options={Object.keys(rows).map(value => ({
                value,
                label: t(`balances.tabs.${value}`),
              }))}
              value={dimension}
              onChange={setDimension}
            />
            <Row wraps>
              <Button
                variant="pill"
                icon="print-outline"
                label={t('reports.print.submit')}
                onPress={printBalances}
              />
              <Button
                variant="pill"
                {...exportAction}
                label={t('balances.export')}
              />
            </Row>
          </Row>
        </>
      )}
      {exportSheet}
    </ListPanel>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, flexBasis: 120 },
});
