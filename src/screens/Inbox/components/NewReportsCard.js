import { getReportTitle } from '@estatecrew/domain/inbox/rules.js';
import { useTranslation } from 'react-i18next';
import AgendaCard from '../../../components/lists/AgendaCard.js';
import AgendaRow from '../../../components/lists/AgendaRow.js';
import { useMember, useRecordMap } from '../../../store/context.js';
import { openRecord, openScreen } from '../../../utils/navigate.js';
import { joinParts } from '../../../utils/text.js';
import { useNewReports } from '../hooks/useNewReports.js';
import { formatLocation, openNewOrder } from '../utils/reportText.js';

const MAX_ROW_COUNT = 2;

function ReportRow({ report }) {
  const { t } = useTranslation();
  const records = {
    devices: useRecordMap('devices'),
    areas: useRecordMap('areas'),
  };
  return (
    <AgendaRow
      icon="file-tray-outline"
      tone="blue"
      title={getReportTitle(report)}
      hint={joinParts(formatLocation(report, records), report.residentName)}
      action={{ label: t('inbox.accept'), onPress: () => openNewOrder(report) }}
      onPress={() => openRecord('residentReports', report.id)}
    />
  );
}

/** A clerk's waiting reports. A manager has the sidebar's badge and the board. */
export default function NewReportsCard() {
  const { t } = useTranslation();
  const reports = useNewReports();
  const isClerk = useMember().roles.includes('service');
  return (
    isClerk &&
    reports.length > 0 && (
      <AgendaCard
        title={t('screens.Inbox')}
        link={{
          label: t('desk.home.showAll', { total: reports.length }),
          onPress: () => openScreen('Inbox'),
        }}
      >
        {reports.slice(0, MAX_ROW_COUNT).map(report => (
          <ReportRow key={report.id} report={report} />
        ))}
      </AgendaCard>
    )
  );
}
