import { useTranslation } from 'react-i18next';
import CounterCard from '../../../components/ui/CounterCard.js';
import { openScreen } from '../../../utils/navigate.js';
import { useOrderCount } from '../hooks/useOrderView.js';

export default function OrderCounter({ view, ...cardProps }) {
  const { t } = useTranslation();
  const orderCount = useOrderCount(view);
  return (
    <CounterCard
      {...cardProps}
      label={t(`orders.views.${view}`)}
      value={orderCount}
      onPress={() => openScreen('OrderView', { view })}
    />
  );
}
