import { useTranslation } from 'react-i18next';
import Button from '../../../components/ui/Button.js';
import EmptyState from '../../../components/lists/EmptyState.js';
import NoMatches from '../../../components/lists/NoMatches.js';
import { useRecordMap } from '../../../store/context.js';

export default function EmptyOrderList({ list: { tab, setTab, parameters } }) {
  const { t } = useTranslation();
  const hasOrders = useRecordMap('orders').size > 0;
  const { statusGroup, ...criteria } = parameters;
  if (Object.values(criteria).some(Boolean)) {
    return (
      <NoMatches>
        {statusGroup && (
          <Button
            variant="link"
            label={t('orders.searchAll')}
            onPress={() => setTab('all')}
          />
        )}
      </NoMatches>
    );
  }
  return hasOrders ? (
    <EmptyState
      icon="clipboard-outline"
      title={t(`orders.emptyTabs.${tab}`)}
      hint={t('orders.emptyTabHint')}
    />
  ) : (
    <EmptyState icon="clipboard-outline" title={t('orders.empty')} />
  );
}
