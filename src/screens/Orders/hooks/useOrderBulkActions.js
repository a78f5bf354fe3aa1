import { hasAnyRole } from '@estatecrew/domain/core/roles.js';
import { addOrderEvent } from '@estatecrew/domain/orders/commands.js';
import { canAddEvent } from '@estatecrew/domain/orders/rules.js';
import { useTranslation } from 'react-i18next';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet.js';
import { useDispatchEach } from '../../../hooks/forms/useDispatchEach.js';
import { useMemberName } from '../../../hooks/useMemberName.js';
import { useMember } from '../../../store/context.js';
import { showToast } from '../../../store/toasts.js';
import { ACTION_APPEARANCE } from '../../../components/records/orders/appearance.js';
import AssignSheet from '../sheets/AssignSheet.js';

export function useOrderBulkActions() {
  const { t } = useTranslation();
  const member = useMember();
  const dispatchEach = useDispatchEach();
  const getMemberName = useMemberName();

  const createAction = (kind, renderSheet) => ({
    ...ACTION_APPEARANCE[kind],
    label: t(`orders.actions.${kind}`),
    requirement: t(`desk.orders.requirements.${kind}`),
    isAllowed: order => canAddEvent(order, member, { kind }),
    renderSheet,
  });

  async function assignOrders(orders, event) {
    await dispatchEach(addOrderEvent, orders, event);
    showToast(
      t('desk.orders.assigned', {
        count: orders.length,
        name: getMemberName(event.assigneeId),
      }),
    );
  }

  async function verifyOrders(orders) {
    await dispatchEach(addOrderEvent, orders, { kind: 'verify' });
    showToast(t('desk.orders.verified', { count: orders.length }));
  }

  return [
    hasAnyRole(member, ['service', 'quality']) &&
      createAction('assign', ({ records, onDone, onClose }) => (
        <AssignSheet
          title={t('orders.actions.assign')}
          subtitle={t('orders.count', { count: records.length })}
          order={{ type: records[0].type }}
          onSubmit={event => assignOrders(records, event).then(onDone)}
          onClose={onClose}
        />
      )),
    createAction('verify', ({ records, onDone, onClose }) => (
      <ConfirmSheet
        title={t('desk.orders.verifyTitle', { count: records.length })}
        message={t('desk.orders.verifyMessage')}
        confirmLabel={t('orders.actions.verify')}
        onConfirm={() => verifyOrders(records).then(onDone)}
        onClose={onClose}
      />
    )),
  ];
}
