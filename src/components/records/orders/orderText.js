import { formatUnitLabel } from '@estatecrew/domain/billing/rules.js';
import { t } from 'i18next';
import { formatMemberName } from '../../../hooks/useMemberName.js';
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

function getEventName({ kind, actorId, assigneeId, isFinishedWork }) {
  if (kind === 'assign' && assigneeId === actorId) {
    return 'claim';
  }
  return isFinishedWork ? 'finished-work' : kind;
}

/** What a timeline event did, such as "Assigned to Wei Zhang". `records` are the store's. */
export function describeEvent(event, records) {
  const { kind, assigneeId, priority, type } = event;
  return t(`orders.events.${getEventName(event)}`, {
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
