import { t } from 'i18next';
import { joinParts } from '../../../utils/text.js';

/** The location text, after the area's name unless it already holds that name. */
export function formatLocation({ locationText }, area) {
  const repeatsArea =
    area && locationText?.toLowerCase().includes(area.name.toLowerCase());
  return joinParts(!repeatsArea && area?.name, locationText);
}

/** What a timeline event did, such as "Assigned to Wei Zhang". */
export function describeEvent(
  { kind, actorId, assigneeId, priority },
  getMemberName,
) {
  const name = kind === 'assign' && assigneeId === actorId ? 'claim' : kind;
  return t(`orders.events.${name}`, {
    name: assigneeId && getMemberName(assigneeId),
    priority: priority && t(`orders.priorities.${priority}`),
  });
}
