import { useTranslation } from 'react-i18next';
import OrderViewList from './components/OrderViewList.js';

const VIEWS = ['visits', 'upcoming', 'waiting'];

export default function VisitsScreen() {
  const { t } = useTranslation();
  return <OrderViewList title={t('screens.Visits')} views={VIEWS} />;
}
