import { useTranslation } from 'react-i18next';
import LoadState from '../../components/LoadState.js';
import Screen from '../../components/Screen.js';
import { useRecordDetail } from '../../hooks/useRecordDetail.js';
import EditOrderForm from './EditOrderForm.js';

export default function EditOrderScreen({ route: { params } }) {
  const { t } = useTranslation();
  const { record: order, error } = useRecordDetail('orders', params.id);
  return order ? (
    <EditOrderForm order={order} localId={params.localId} />
  ) : (
    <Screen title={t('screens.EditOrder')}>
      <LoadState error={error} />
    </Screen>
  );
}
