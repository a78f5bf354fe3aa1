import { getReportRoles, REPORTS } from '@estatecrew/domain/reports/catalog.js';
import { useTranslation } from 'react-i18next';
import { formatPeriod } from '../../components/periods/periodText.js';
import LoadState from '../../components/layout/LoadState.js';
import Screen from '../../components/layout/Screen.js';
import { useExport } from '../../hooks/lists/useExport.js';
import { useAppStore } from '../../store/context.js';
import FigureRecordList from './components/FigureRecordList.js';
import { listPanelRows } from './utils/panelRows.js';
import { findSectionName } from './utils/sections.js';
import { usePeriod } from '../../components/periods/usePeriod.js';
import { useReports } from './hooks/useReports.js';

const NOT_FOUND = { code: 'not_found' };

/** The row that holds the selected figure. A group has none once its last record has left it. */
const findRow = (
  { report, figure, dimension, key = null },
  reports,
  records,
) =>
  dimension
    ? listPanelRows(
        { report, dimension, figures: [figure] },
        reports,
        records,
      ).find(row => row.key === key)
    : reports[report].total;

export default function ReportRecordsScreen({ route: { params } }) {
  const { t } = useTranslation();
  const records = useAppStore(state => state.records);
  const section = findSectionName(params);
  const period = usePeriod(params);
  const { reports, error, reload } = useReports(
    section ? [params.report] : [],
    period,
  );
  const isLoaded = Boolean(section && reports);
  const row = isLoaded ? findRow(params, reports, records) : undefined;
  const { report, figure, dimension, key } = params;
  const { exportAction, exportSheet } = useExport({
    entity: REPORTS[report]?.entity,
    roles: section ? getReportRoles(report) : [],
    path: `/reports/${report}/export`,
    parameters: { figure, dimension, key, from: period.from, to: period.to },
    subtitle: t('exports.figureSubtitle'),
  });
  return (
    <Screen
      actions={[isLoaded && exportAction]}
      scrolls={false}
      width="table"
      title={
        section ? t(`reports.sections.${section}`) : t('screens.ReportRecords')
      }
      subtitle={isLoaded ? formatPeriod(reports[params.report]) : undefined}
    >
      {isLoaded ? (
        <FigureRecordList
          // The list starts again when its figure changes, so that the two agree.
          key={JSON.stringify([params, row?.[params.figure]])}
          selection={{ ...params, ...period }}
          row={row}
          onRefresh={reload}
        />
      ) : (
        <LoadState
          error={section ? error : NOT_FOUND}
          onRetry={section && reload}
        />
      )}
      {exportSheet}
    </Screen>
  );
}
