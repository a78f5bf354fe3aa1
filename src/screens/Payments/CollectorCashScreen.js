import { useTranslation } from 'react-i18next';
import RecordLoader from '../../components/layout/RecordLoader.js';
import Screen from '../../components/layout/Screen.js';
import CollectorCashCard from './components/CollectorCashCard.js';

export default function CollectorCashScreen({ route: { params } }) {
  const { t } = useTranslation();
  const title = t('screens.CollectorCash');
  return (
    <RecordLoader entity="cashBalances" id={params.id} title={title}>
      {balance => (
        <Screen title={title}>
          <CollectorCashCard balance={balance} isInitiallyExpanded />
        </Screen>
      )}
    </RecordLoader>
  );
}
