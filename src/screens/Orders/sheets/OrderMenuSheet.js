import { useTranslation } from 'react-i18next';
import ActionSheet from '../../../components/sheets/ActionSheet.js';
import { useOrderActions } from '../../../components/records/orders/useOrderActions.js';

export default function OrderMenuSheet({ order, onClose }) {
  const { t } = useTranslation();
  return (
    <ActionSheet
      subtitle={order.title}
      onClose={onClose}
      actions={useOrderActions(order).map(({ name, label, ...action }) => ({
        ...action,
        title: label,
        hint: t(`orders.actionHints.${name}`),
      }))}
    />
  );
}
