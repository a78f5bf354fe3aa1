import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import Badge from '../../ui/Badge.js';

const STATUS_TONES = {
  unpaid: 'red',
  partial: 'amber',
  paid: 'green',
  void: 'grey',
};

function BillStatusBadge({ status }) {
  const { t } = useTranslation();
  return (
    <Badge
      isUpperCase
      label={t(`fees.statuses.${status}`)}
      tone={STATUS_TONES[status]}
    />
  );
}

export default memo(BillStatusBadge);
