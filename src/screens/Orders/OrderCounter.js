import { useTranslation } from 'react-i18next';
import CounterCard from '../../components/CounterCard.js';
import { openScreen } from '../../navigation/navigate.js';
import { useOrderCount } from './useOrderView.js';

export default function OrderCounter({ view, ...cardProps }) {
  const { t } = useTranslation();
  return (
    <CounterCard
      {...cardProps}
      label={t(`orders.views.${view}`)}
      value={useOrderCount(view)}
      onPress={() => openScreen('OrderView', { view })}
    />
  );
}
