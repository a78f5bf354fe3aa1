import { useTranslation } from 'react-i18next';
import ActionSheet from '../../components/ActionSheet.js';
import { useOrderActions } from './useOrderActions.js';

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
