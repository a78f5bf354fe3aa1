import { useTranslation } from 'react-i18next';
import Counter from '../../../components/ui/Counter.js';
import { useMember, useRecordMap } from '../../../store/context.js';
import { openScreen } from '../../../utils/navigate.js';
import { useNewReportCount } from '../hooks/useNewReports.js';

/** For clerks once the community gets reports. A manager has the sidebar's badge and the board. */
export default function InboxCounter() {
  const { t } = useTranslation();
  const newCount = useNewReportCount();
  const isClerk = useMember().roles.includes('service');
  const hasReports = useRecordMap('residentReports').size > 0;
  return (
    isClerk &&
    hasReports && (
      <Counter
        label={t('inbox.counter')}
        value={newCount}
        onPress={() => openScreen('Inbox')}
      />
    )
  );
}
