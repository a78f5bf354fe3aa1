import { isManager } from '@estatecrew/domain/core/roles.js';
import {
  deriveSchedule,
  MAX_EXTENSION_DAYS,
} from '@estatecrew/domain/orders/deadlines.js';
import { useTranslation } from 'react-i18next';
import InfoRow from '../../../components/ui/InfoRow.js';
import Note from '../../../components/ui/Note.js';
import { useNow } from '../../../hooks/useNow.js';
import { useMember, useProject } from '../../../store/context.js';
import { formatDateTime } from '../../../utils/dates.js';

function getLimitName({ dueAt, priority }, now) {
  if (dueAt < now) {
    return 'passed';
  }
  return priority === 'urgent' ? 'urgent' : 'distant';
}

/** The deadline that the visit or hold `event` would give `order`, and the rule that keeps it before the event's end. */
export default function DeadlinePreview({ order, event }) {
  const { t } = useTranslation();
  const now = useNow();
  const added = { ...event, at: now, isByManager: isManager(useMember()) };
  const { dueAt } = deriveSchedule({
    ...order,
    events: [...order.events, added],
  });
  const time = formatDateTime(dueAt, useProject().timeZone);
  return dueAt < (event.visitTo ?? event.holdUntil) ? (
    <Note
      text={t(`orders.deadlineLimits.${getLimitName(order, now)}`, {
        time,
        days: MAX_EXTENSION_DAYS,
      })}
    />
  ) : (
    <InfoRow icon="alarm-outline" text={t('orders.willBeDue', { time })} />
  );
}
