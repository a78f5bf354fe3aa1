import { addOrderEvent } from '@estatecrew/domain/orders/commands.js';
import { useTranslation } from 'react-i18next';
import { useDispatchEach } from '../../../hooks/forms/useDispatchEach.js';
import { useMemberName } from '../../../hooks/useMemberName.js';
import { showToast } from '../../../store/toasts.js';
import AssignSheet from './AssignSheet.js';

export default function AssignOrdersSheet({ records, onDone, onClose }) {
  const { t } = useTranslation();
  const dispatchEach = useDispatchEach();
  const getMemberName = useMemberName();
  const count = records.length;

  async function assignOrders(event) {
    await dispatchEach(addOrderEvent, records, event);
    const name = getMemberName(event.assigneeId);
    showToast(t('desk.orders.assigned', { count, name }));
    onDone();
  }

  return (
    <AssignSheet
      title={t('orders.actions.assign')}
      subtitle={t('orders.count', { count })}
      order={{ type: records[0].type }}
      onSubmit={assignOrders}
      onClose={onClose}
    />
  );
}
