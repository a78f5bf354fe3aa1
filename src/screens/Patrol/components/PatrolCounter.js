import { useTranslation } from 'react-i18next';
import Counter from '../../../components/ui/Counter.js';
import { useNow } from '../../../hooks/useNow.js';
import { openScreen } from '../../../utils/navigate.js';
import { useTodaysRuns } from '../hooks/useTodaysRuns.js';

export default function PatrolCounter() {
  const { t } = useTranslation();
  return (
    <Counter
      label={t('patrol.counter')}
      value={useTodaysRuns(useNow(), { closedAt: null }).open.length}
      onPress={() => openScreen('Patrol')}
    />
  );
}
