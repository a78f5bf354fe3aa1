import { formatRoles } from '../../utils/roleNames.js';
import { joinParts } from '../../utils/text.js';
import { formatMemberName } from '../useMemberName.js';
import { useRecords } from '../useRecords.js';

/**
 * OptionSheet options for the active members who hold one of `roles` (default: all).
 * Holders of `preferredRole` come first. `describeWorkload(userId)` extends each hint.
 */
export function useAssigneeOptions({
  roles,
  preferredRole,
  describeWorkload,
} = {}) {
  const members = useRecords('members', {
    filter: { status: 'active', roles: { overlaps: roles } },
    sort: ['name', 'id'],
  });
  const isPreferred = member => member.roles.includes(preferredRole);
  return [
    ...members.filter(isPreferred),
    ...members.filter(member => !isPreferred(member)),
  ].map(member => ({
    value: member.id,
    label: formatMemberName(member),
    // Only an open sheet shows the hints, so a form's render does not compute them.
    get hint() {
      return joinParts(
        formatRoles(member.roles),
        describeWorkload?.(member.id),
      );
    },
  }));
}
