import { isManager } from '@estatecrew/domain/core/roles.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPeriod } from '../../components/periods/periodText.js';
import LoadState from '../../components/layout/LoadState.js';
import Screen from '../../components/layout/Screen.js';
import SegmentedTabs from '../../components/ui/SegmentedTabs.js';
import { useIsWide } from '../../hooks/useIsWide.js';
import { usePages } from '../../hooks/usePages.js';
import { useMember } from '../../store/context.js';
import { openScreen } from '../../utils/navigate.js';
import LoadedFigures from './components/LoadedFigures.js';
import PeriodPicker from '../../components/periods/PeriodPicker.js';
import PrintSheet from './components/PrintSheet.js';
import ReportSection from './components/ReportSection.js';
import { usePeriod } from '../../components/periods/usePeriod.js';
import { useReports } from './hooks/useReports.js';
import { listReportNames, listSectionNames } from './utils/sections.js';

export default function ReportsScreen({ navigation, route: { params = {} } }) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [isPrinting, setIsPrinting] = useState(false);
  // Printing deletes the draft, but the print dialog may still be cancelled.
  const [printedComment, setPrintedComment] = useState('');
  const member = useMember();
  const hasPortfolio = usePages().some(({ name }) => name === 'Portfolio');
  const sectionNames = listSectionNames(member);
  const section = sectionNames.includes(params.section)
    ? params.section
    : sectionNames[0];
  const period = usePeriod(params);
  const reportNames = listReportNames(section);
  const { reports, error, reload } = useReports(reportNames, {
    ...period,
    include: 'previous',
  });

  return (
    <Screen
      width="wide"
      title={t('screens.Reports')}
      subtitle={formatPeriod(period)}
      actions={[
        hasPortfolio &&
          !isWide && {
            icon: 'business-outline',
            label: t('portfolio.open'),
            onPress: () => openScreen('Portfolio', period),
          },
        isManager(member) && {
          icon: 'print-outline',
          label: t('reports.print.action'),
          onPress: () => setIsPrinting(true),
        },
      ]}
    >
      <SegmentedTabs
        options={sectionNames.map(value => ({
          value,
          label: t(`reports.sections.${value}`),
        }))}
        value={section}
        onChange={value => navigation.setParams({ section: value })}
      />
      <PeriodPicker period={period} onChange={navigation.setParams} />
      {reports ? (
        <LoadedFigures
          generatedAt={reports[reportNames[0]].generatedAt}
          error={error}
          onRefresh={reload}
        >
          <ReportSection name={section} reports={reports} />
        </LoadedFigures>
      ) : (
        <LoadState error={error} onRetry={reload} />
      )}
      {isPrinting && (
        <PrintSheet
          period={period}
          initialComment={printedComment}
          onPrinted={setPrintedComment}
          onClose={() => setIsPrinting(false)}
        />
      )}
    </Screen>
  );
}
