import { useTranslation } from 'react-i18next';
import Counter from '../../../components/ui/Counter.js';
import { openScreen } from '../../../utils/navigate.js';
import { useOrderCount } from '../hooks/useOrderView.js';

export default function OrderCounter({ view, ...counterProps }) {
  const { t } = useTranslation();
  const orderCount = useOrderCount(view);
  return (
    <Counter
      {...counterProps}
      label={t(`orders.views.${view}`)}
      value={orderCount}
      onPress={() => openScreen('OrderView', { view })}
    />
  );
}
