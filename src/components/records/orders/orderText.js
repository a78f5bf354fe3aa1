import { formatUnitLabel } from '@estatecrew/domain/billing/rules.js';
import { getElapsedMs } from '@estatecrew/domain/core/time.js';
import { t } from 'i18next';
import { formatMemberName } from '../../../hooks/useMemberName.js';
import {
  formatDateTime,
  formatDuration,
  formatRecentTime,
} from '../../../utils/dates.js';
import { joinParts } from '../../../utils/text.js';

/** The location text, after the area's name unless it already holds that name. */
export function formatLocation({ locationText }, area) {
  const repeatsArea =
    area && locationText?.toLowerCase().includes(area.name.toLowerCase());
  return joinParts(!repeatsArea && area?.name, locationText);
}

/** The location, unit and device that a `move` event names. */
function formatEventLocation(event, records) {
  const unit = records.units.get(event.unitId);
  const parts = [
    formatLocation(event, records.areas.get(event.areaId)),
    unit && formatUnitLabel(unit),
    records.devices.get(event.deviceId)?.name,
  ];
  return joinParts(
    ...parts.filter((part, index) => index === 0 || !parts[0].includes(part)),
  );
}

/** A visit's window. With `now`, its date takes the shortest unambiguous form. */
export function formatVisit({ visitFrom, visitTo }, timeZone, now) {
  const start = now
    ? formatRecentTime(visitFrom, timeZone, now)
    : formatDateTime(visitFrom, timeZone);
  return `${start}–${formatRecentTime(visitTo, timeZone, visitFrom)}`;
}

export const describeHold = ({ holdReason, holdUntil }, timeZone, now) =>
  t(`orders.holds.${holdReason}`, {
    time: now
      ? formatRecentTime(holdUntil, timeZone, now)
      : formatDateTime(holdUntil, timeZone),
  });

/** The time between `now` and the deadline, worded for the deadline's `state`. */
export function formatCountdown({ dueAt }, state, now) {
  const duration = formatDuration(Math.abs(getElapsedMs(now, dueAt)));
  return state === 'overdue'
    ? t('orders.overdueBy', { duration })
    : t('orders.dueIn', { duration });
}

export const formatCallerCount = ({ callerCount }) =>
  callerCount > 1 && t('orders.callerCount', { count: callerCount });

function getEventName(event) {
  const { kind, actorId, assigneeId, isFinishedWork, linkedOrderId, score } =
    event;
  const variants = {
    assign: assigneeId === actorId && 'claim',
    note: isFinishedWork && 'finished-work',
    cancel: linkedOrderId && 'merge-into',
    rate: !score && 'unreached',
  };
  return variants[kind] || kind;
}

/** What a timeline event did, such as "Assigned to Wei Zhang". `records` are the store's. */
export function describeEvent(event, records) {
  const { kind, assigneeId, priority, type } = event;
  const [{ timeZone }] = records.projects.values();
  if (kind === 'hold') {
    return describeHold(event, timeZone);
  }
  return t(`orders.events.${getEventName(event)}`, {
    number: event.number ?? '',
    score: event.score,
    visit: event.visitFrom && formatVisit(event, timeZone),
    name: assigneeId && formatMemberName(records.members.get(assigneeId)),
    priority: priority && t(`orders.priorities.${priority}`),
    type: type && t(`orders.types.${type}`),
    location:
      kind === 'move' &&
      (formatEventLocation(event, records) || t('common.none')),
  });
}

/** One sentence for each link that the order arrived without. */
export const describeUnlinked = ({ unlinked }) =>
  unlinked.map(({ field, label }) =>
    joinParts(t(`orders.unlinked.${field}`), label),
  );
