import { isManager } from '@estatecrew/domain/core/roles.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/ui/AppText.js';
import Button from '../../components/ui/Button.js';
import LoadState from '../../components/layout/LoadState.js';
import Note from '../../components/ui/Note.js';
import Row from '../../components/layout/Row.js';
import Screen from '../../components/layout/Screen.js';
import SegmentedTabs from '../../components/ui/SegmentedTabs.js';
import { useMember, useProject } from '../../store/context.js';
import { formatDateTime } from '../../utils/dates.js';
import PeriodPicker from './components/PeriodPicker.js';
import PrintSheet from './components/PrintSheet.js';
import ReportSection from './components/ReportSection.js';
import { formatPeriod } from './utils/reportText.js';
import { listReportNames, listSectionNames } from './utils/sections.js';
import { usePeriod } from './hooks/usePeriod.js';
import { useReports } from './hooks/useReports.js';

export default function ReportsScreen({ navigation, route: { params = {} } }) {
  const { t } = useTranslation();
  const { timeZone } = useProject();
  const [isPrinting, setIsPrinting] = useState(false);
  const member = useMember();
  const sectionNames = listSectionNames(member);
  const section = sectionNames.includes(params.section)
    ? params.section
    : sectionNames[0];
  const period = usePeriod(params);
  const reportNames = listReportNames(section);
  const { reports, error, reload } = useReports(reportNames, period);
  const time =
    reports && formatDateTime(reports[reportNames[0]].generatedAt, timeZone);

  return (
    <Screen
      width="wide"
      title={t('screens.Reports')}
      subtitle={formatPeriod(period)}
      actions={[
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
        <>
          {error && <Note role="status" text={t('reports.stale', { time })} />}
          <ReportSection name={section} reports={reports} />
          <Row isSpread wraps>
            <AppText variant="caption">{t('reports.asOf', { time })}</AppText>
            <Button
              variant="link"
              icon="refresh"
              label={t('reports.refresh')}
              onPress={reload}
            />
          </Row>
        </>
      ) : (
        <LoadState error={error} onRetry={reload} />
      )}
      {isPrinting && (
        <PrintSheet period={period} onClose={() => setIsPrinting(false)} />
      )}
    </Screen>
  );
}
