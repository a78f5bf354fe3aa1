import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/ui/AppText.js';
import Card from '../../../components/ui/Card.js';
import EmptyState from '../../../components/lists/EmptyState.js';
import LoadState from '../../../components/layout/LoadState.js';
import ListPanel from '../../../components/lists/ListPanel.js';
import { useLocalPane } from '../../../hooks/lists/useLocalPane.js';
import { useProject, useRecordMap } from '../../../store/context.js';
import { getRecordScreen } from '../../../utils/screenRegistry.js';
import { joinParts } from '../../../utils/text.js';
import FigureRecordCard from './FigureRecordCard.js';
import {
  formatFigure,
  getFigureDefinition,
  getFigureLabel,
} from '../utils/reportText.js';
import { useFigureRecords } from '../hooks/useFigureRecords.js';
import { useFigureTable } from '../hooks/useFigureTable.js';
import { getReportEntity } from '../utils/figureRecords.js';

/** A figure's value in `row` and its definition, above its records. */
export default function FigureRecordList({ selection, row, onRefresh }) {
  const { t } = useTranslation();
  const project = useProject();
  const pages = useFigureRecords(selection);
  const entity = getReportEntity(selection);
  const localRecords = useRecordMap(entity);
  const { pane, tableProps } = useLocalPane(getRecordScreen(entity));
  return (
    <ListPanel
      // A local copy follows the actions taken on the record.
      data={useMemo(
        () =>
          pages.records.map(record => localRecords.get(record.id) ?? record),
        [pages.records, localRecords],
      )}
      table={{ ...useFigureTable(selection), ...tableProps }}
      pane={pane}
      history={pages.records.length > 0 ? pages : undefined}
      onRefresh={onRefresh}
      empty={
        pages.isLoading || pages.error ? (
          <LoadState error={pages.error} onRetry={pages.loadMore} />
        ) : (
          <EmptyState
            icon="file-tray-outline"
            title={t('reports.noneInPeriod')}
            hint={t('reports.noRecordsHint')}
          />
        )
      }
      renderItem={({ item }) => (
        <FigureRecordCard selection={selection} record={item} />
      )}
    >
      <Card>
        <AppText variant="title" headingLevel={2}>
          {joinParts(getFigureLabel(selection), row?.label, row?.hint)}
        </AppText>
        {row && (
          <AppText variant="figure">
            {formatFigure(selection, row, project)}
          </AppText>
        )}
        <AppText variant="detail">{getFigureDefinition(selection)}</AppText>
      </Card>
    </ListPanel>
  );
}
