import { hasAnyRole, isManager } from '../core/roles.js';

export const LOGBOOK_ROLES = ['manager', 'service', 'security'];
const CLOSABLE_KINDS = ['visitor', 'parcel', 'key'];
export const NOTE_KINDS = ['incident', 'note'];
export const LOG_KINDS = [...CLOSABLE_KINDS, ...NOTE_KINDS];
export const MAX_TEXT_LENGTH = 2000;
export const DEFAULT_KEY_HOURS = 8;
export const DEFAULT_VISITOR_RETENTION_DAYS = 90;

export const canUseLogbook = member => hasAnyRole(member, LOGBOOK_ROLES);

export const isGuardOrClerk = ({ roles }) =>
  roles.includes('security') || roles.includes('service');

export const isNoteOrIncident = ({ kind }) => NOTE_KINDS.includes(kind);

export const isAddressed = ({ addressedRoles }) => addressedRoles.length > 0;

export const isEntryOpen = ({ status }) => status === 'open';

export const isKeyOverdue = (entry, now) =>
  isEntryOpen(entry) && entry.kind === 'key' && entry.dueAt < now;

export const buildOverdueKeyFilter = now => ({
  closedAt: null,
  dueAt: { lt: now },
});

export const canWriteEntry = (entry, member) =>
  isAddressed(entry) ? isManager(member) : canUseLogbook(member);

export const listEvents = ({ events }, kind) =>
  events.filter(event => event.kind === kind);

/** The `close` events that no correction has undone. Colleagues who are offline may each add one. */
export function listClosings(entry) {
  const undoneIds = entry.events.flatMap(event => event.undoneIds ?? []);
  return listEvents(entry, 'close').filter(({ id }) => !undoneIds.includes(id));
}

/** Whether `member` is asked to acknowledge `entry`. */
export const isAddressee = (entry, member) =>
  isAddressed(entry)
    ? entry.addressedRoles.some(role => member.roles.includes(role))
    : canUseLogbook(member);
