import { useTranslation } from 'react-i18next';
import AppText from '../../../components/ui/AppText.js';
import Card from '../../../components/ui/Card.js';
import EmptyState from '../../../components/lists/EmptyState.js';
import LoadState from '../../../components/layout/LoadState.js';
import RecordList from '../../../components/lists/RecordList.js';
import { useProject } from '../../../store/context.js';
import { joinParts } from '../../../utils/text.js';
import FigureRecordCard from './FigureRecordCard.js';
import {
  formatFigure,
  getFigureDefinition,
  getFigureLabel,
} from '../utils/reportText.js';
import { useFigureRecords } from '../hooks/useFigureRecords.js';

/** A figure's value in `row` and its definition, above its records. */
export default function FigureRecordList({ selection, row, onRefresh }) {
  const { t } = useTranslation();
  const project = useProject();
  const pages = useFigureRecords(selection);
  return (
    <RecordList
      data={pages.records}
      history={pages.records.length > 0 ? pages : undefined}
      onRefresh={onRefresh}
      header={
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
      }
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
        <FigureRecordCard selection={selection} item={item} />
      )}
    />
  );
}
