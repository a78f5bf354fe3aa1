import { useTranslation } from 'react-i18next';
import { openScreen } from '../../../utils/navigate.js';
import { useOrderView } from '../hooks/useOrderView.js';
import PlanCard from './PlanCard.js';

function OfficeCard({ view }) {
  const { t } = useTranslation();
  const orders = useOrderView(view);
  return (
    orders.length > 0 && (
      <PlanCard
        title={t(`orders.views.${view}`)}
        orders={orders}
        isWaiting={view === 'waiting'}
        link={{
          label: t('desk.home.showAll', { total: orders.length }),
          onPress: () => openScreen('Visits', { tab: view }),
        }}
      />
    )
  );
}

export const TodaysVisitsCard = () => <OfficeCard view="visits" />;

export const WaitingCard = () => <OfficeCard view="waiting" />;
