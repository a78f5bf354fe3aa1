import { useTranslation } from 'react-i18next';
import CounterCard from '../../components/CounterCard.js';
import { useNow } from '../../hooks/useNow.js';
import { openScreen } from '../../navigation/navigate.js';
import { useTodaysRuns } from './useTodaysRuns.js';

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
