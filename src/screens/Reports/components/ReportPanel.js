import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/ui/AppText.js';
import Card from '../../../components/ui/Card.js';
import IconButton from '../../../components/ui/IconButton.js';
import { PAGE_PADDING } from '../../../constants/theme.js';
import { useAppStore } from '../../../store/context.js';
import FigureChart from './FigureChart.js';
import FigureTable from './FigureTable.js';
import { openFigure } from '../utils/openFigure.js';
import { isPanelEmpty, listPanelRows } from '../utils/panelRows.js';
import { getPanelTitle } from '../utils/reportText.js';

/** A card with a panel's table, or with its chart and a switch to the table. */
export default function ReportPanel({ panel, reports, width }) {
  const { t } = useTranslation();
  const records = useAppStore(state => state.records);
  const [showsChart, setShowsChart] = useState(Boolean(panel.colors));
  const title = getPanelTitle(panel);
  const isEmpty = isPanelEmpty(panel, reports);
  const Content = showsChart ? FigureChart : FigureTable;
  return (
    <Card
      role="group"
      aria-label={title}
      title={title}
      accessory={
        panel.colors &&
        !isEmpty && (
          <IconButton
            variant="outlined"
            icon={showsChart ? 'list-outline' : 'bar-chart-outline'}
            label={showsChart ? t('reports.showTable') : t('reports.showChart')}
            onPress={() => setShowsChart(!showsChart)}
          />
        )
      }
    >
      {isEmpty ? (
        <AppText variant="detail">{t('reports.noneInPeriod')}</AppText>
      ) : (
        <Content
          panel={panel}
          rows={listPanelRows(panel, reports, records)}
          width={width - 2 * PAGE_PADDING}
          onSelect={(figure, { key }) =>
            openFigure({ ...panel, figure, key }, reports[panel.report])
          }
        />
      )}
    </Card>
  );
}
