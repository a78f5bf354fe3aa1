import { isBillOverdue } from '@estatecrew/domain/billing/rules.js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../../hooks/useToday.js';
import { joinParts } from '../../../utils/text.js';
import Badge from '../../ui/Badge.js';

const STATUS_TONES = {
  unpaid: 'blue',
  partial: 'amber',
  paid: 'green',
  void: 'grey',
};

/** `isShort` leaves out the status of an overdue bill. */
function BillStatusBadge({ status, dueDate, isShort }) {
  const { t } = useTranslation();
  const isOverdue = isBillOverdue({ status, dueDate }, useToday());
  const showsStatus = !isOverdue || (status === 'partial' && !isShort);
  return (
    <Badge
      isUpperCase
      label={joinParts(
        showsStatus && t(`fees.statuses.${status}`),
        isOverdue && t('fees.fields.overdue'),
      )}
      tone={isOverdue ? 'red' : STATUS_TONES[status]}
    />
  );
}

export default memo(BillStatusBadge);
