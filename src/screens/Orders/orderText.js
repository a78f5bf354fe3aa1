import { t } from 'i18next';

/** The location text, after the area's name unless it already holds that name. */
export function formatLocation({ locationText }, area) {
  const repeatsArea =
    area && locationText?.toLowerCase().includes(area.name.toLowerCase());
  return [!repeatsArea && area?.name, locationText].filter(Boolean).join(' · ');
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
