import { useTranslation } from 'react-i18next';
import CounterCard from '../../../components/ui/CounterCard.js';
import { openScreen } from '../../../utils/navigate.js';
import { useCollectionSummary } from '../hooks/useCollectionSummary.js';

export default function CollectionCounter() {
  const { t } = useTranslation();
  const { taskCount, tab } = useCollectionSummary();
  return (
    <CounterCard
      label={t('screens.Collection')}
      value={taskCount}
      icon="wallet-outline"
      tone="green"
      onPress={() => openScreen('Collection', tab && { tab })}
    />
  );
}
