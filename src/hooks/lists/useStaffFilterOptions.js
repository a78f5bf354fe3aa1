import { formatMemberName } from '../useMemberName.js';
import { useRecords } from '../useRecords.js';

/**
 * FilterSheet options for everyone who holds or once held one of `roles` (default: any),
 * since their records remain. Removed members come last.
 */
export function useStaffFilterOptions({ roles } = {}) {
  const members = useRecords('members', {
    filter: { joinedAt: { ne: null } },
    sort: ['status', 'name', 'id'],
  });
  const hasHeldRole = (member, role) =>
    member.roles.includes(role) || Boolean(member.formerRoles?.[role]);
  return members
    .filter(member => !roles || roles.some(role => hasHeldRole(member, role)))
    .map(member => ({ value: member.id, label: formatMemberName(member) }));
}
