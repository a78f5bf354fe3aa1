import { useTranslation } from 'react-i18next';
import { useMember } from '../../store/context.js';
import OrderViewList from './components/OrderViewList.js';

const VIEWS = ['day', 'upcoming', 'waiting'];

export default function MyDayScreen() {
  const { t } = useTranslation();
  return (
    <OrderViewList
      title={t('screens.MyDay')}
      views={VIEWS}
      assigneeId={useMember().id}
    />
  );
}
