import { useTranslation } from 'react-i18next';
import CounterCard from '../../../components/ui/CounterCard.js';
import { useMember, useRecordMap } from '../../../store/context.js';
import { openScreen } from '../../../utils/navigate.js';
import { useNewReportCount } from '../hooks/useNewReports.js';

/** For clerks once the community gets reports, and for managers while one is waiting. */
export default function InboxCounter() {
  const { t } = useTranslation();
  const newCount = useNewReportCount();
  const isClerk = useMember().roles.includes('service');
  const hasReports = useRecordMap('residentReports').size > 0;
  return (
    (isClerk ? hasReports : newCount > 0) && (
      <CounterCard
        icon="file-tray-outline"
        label={t('inbox.counter')}
        value={newCount}
        onPress={() => openScreen('Inbox')}
      />
    )
  );
}
