import { useTranslation } from 'react-i18next';
import RecordLoader from '../../components/layout/RecordLoader.js';
import EditOrderForm from './components/EditOrderForm.js';

export default function EditOrderScreen({ route: { params } }) {
  const { t } = useTranslation();
  return (
    <RecordLoader entity="orders" id={params.id} title={t('screens.EditOrder')}>
      {order => <EditOrderForm order={order} localId={params.localId} />}
    </RecordLoader>
  );
}
