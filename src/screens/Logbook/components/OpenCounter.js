import { useTranslation } from 'react-i18next';
import Counter from '../../../components/ui/Counter.js';
import { useRecords } from '../../../hooks/useRecords.js';
import { openScreen } from '../../../utils/navigate.js';

export default function OpenCounter() {
  const { t } = useTranslation();
  return (
    <Counter
      label={t('logbook.counter')}
      value={useRecords('logEntries', { filter: { closedAt: null } }).length}
      onPress={() => openScreen('Logbook', { tab: 'open' })}
    />
  );
}
