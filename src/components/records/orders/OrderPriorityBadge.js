import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import Badge from '../../ui/Badge.js';
import { PRIORITY_TONES } from './appearance.js';

/** Renders nothing for the normal priority. */
function OrderPriorityBadge({ priority }) {
  const { t } = useTranslation();
  return (
    priority !== 'normal' && (
      <Badge
        isUpperCase
        label={t(`orders.priorities.${priority}`)}
        tone={PRIORITY_TONES[priority]}
      />
    )
  );
}

export default memo(OrderPriorityBadge);
