import { isManager } from '@estatecrew/domain/core/roles.js';
import { useTranslation } from 'react-i18next';
import CounterCard from '../../../components/ui/CounterCard.js';
import { useRecords } from '../../../hooks/useRecords.js';
import { useMember } from '../../../store/context.js';
import { openScreen } from '../../../utils/navigate.js';

/** Managers, whose row of counters is full, open the logbook from LogCard. */
export default function OpenCounter() {
  const { t } = useTranslation();
  const member = useMember();
  const { length } = useRecords('logEntries', { filter: { closedAt: null } });
  return (
    !isManager(member) && (
      <CounterCard
        label={t('logbook.counter')}
        value={length}
        icon="book-outline"
        tone="cyan"
        onPress={() => openScreen('Logbook')}
      />
    )
  );
}
