import { useTranslation } from 'react-i18next';
import OrderViewList from './components/OrderViewList.js';

const VIEWS = ['call-backs', 'unreached'];

export default function CallBacksScreen() {
  const { t } = useTranslation();
  return (
    <OrderViewList title={t('screens.CallBacks')} views={VIEWS} isCallBack />
  );
}
