import { addOrderEvent } from '@estatecrew/domain/orders/commands.js';
import { useTranslation } from 'react-i18next';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet.js';
import { useDispatchEach } from '../../../hooks/forms/useDispatchEach.js';
import { showToast } from '../../../store/toasts.js';

export default function VerifyOrdersSheet({ records, onDone, onClose }) {
  const { t } = useTranslation();
  const dispatchEach = useDispatchEach();
  const count = records.length;

  async function verifyOrders() {
    await dispatchEach(addOrderEvent, records, { kind: 'verify' });
    showToast(t('desk.orders.verified', { count }));
    onDone();
  }

  return (
    <ConfirmSheet
      title={t('desk.orders.verifyTitle', { count })}
      message={t('desk.orders.verifyMessage')}
      confirmLabel={t('orders.actions.verify')}
      onConfirm={verifyOrders}
      onClose={onClose}
    />
  );
}
