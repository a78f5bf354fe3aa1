import { useTranslation } from 'react-i18next';
import Counter from '../../../components/ui/Counter.js';
import { openScreen } from '../../../utils/navigate.js';
import { useCollectionSummary } from '../hooks/useCollectionSummary.js';

export default function CollectionCounter() {
  const { t } = useTranslation();
  const { taskCount, tab } = useCollectionSummary();
  return (
    <Counter
      label={t('screens.Collection')}
      value={taskCount}
      onPress={() => openScreen('Collection', tab && { tab })}
    />
  );
}
