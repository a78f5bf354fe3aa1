import { useTranslation } from 'react-i18next';
import CounterCard from '../../../components/ui/CounterCard.js';
import { openScreen } from '../../../utils/navigate.js';
import { useOrderCount } from '../hooks/useOrderView.js';

/** `tone` applies only to a count above zero. */
export default function OrderCounter({ view, tone, ...cardProps }) {
  const { t } = useTranslation();
  const orderCount = useOrderCount(view);
  return (
    <CounterCard
      {...cardProps}
      label={t(`orders.views.${view}`)}
      value={orderCount}
      tone={orderCount > 0 ? tone : undefined}
      onPress={() => openScreen('OrderView', { view })}
    />
  );
}
