import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import Badge from '../../ui/Badge.js';
import { STATUS_APPEARANCE } from './appearance.js';

function OrderStatusBadge({ status }) {
  const { t } = useTranslation();
  return (
    <Badge
      isUpperCase
      label={t(`orders.statuses.${status}`)}
      {...STATUS_APPEARANCE[status]}
    />
  );
}

export default memo(OrderStatusBadge);
