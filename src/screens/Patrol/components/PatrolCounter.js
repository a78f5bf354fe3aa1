import { useTranslation } from 'react-i18next';
import CounterCard from '../../../components/ui/CounterCard.js';
import { useNow } from '../../../hooks/useNow.js';
import { openScreen } from '../../../utils/navigate.js';
import { useTodaysRuns } from '../hooks/useTodaysRuns.js';

export default function PatrolCounter() {
  const { t } = useTranslation();
  return (
    <CounterCard
      label={t('patrol.counter')}
      value={useTodaysRuns(useNow()).open.length}
      icon="walk-outline"
      tone="violet"
      onPress={() => openScreen('Patrol')}
    />
  );
}
