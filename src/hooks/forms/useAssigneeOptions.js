import {
  findCurrentDuty,
  isOffDuty,
} from '@estatecrew/domain/shifts/calendar.js';
import { t } from 'i18next';
import { useWorkspace } from '../../store/context.js';
import { formatRoles } from '../../utils/roleNames.js';
import { joinParts } from '../../utils/text.js';
import { formatMemberName } from '../useMemberName.js';
import { useRecords } from '../useRecords.js';
import { useShiftCalendar } from '../useShiftCalendar.js';

// By duty state, which is unknown for a member with no rota.
const RANKS = {
  preferred: { on: 0, unknown: 1, off: 3 },
  other: { on: 2, unknown: 4, off: 5 },
};

function getDutyState(calendar, memberId, at) {
  if (findCurrentDuty(calendar, memberId, at)) {
    return 'on';
  }
  return isOffDuty(calendar, memberId, at) ? 'off' : 'unknown';
}

/**
 * OptionSheet options for the active members who hold one of `roles` (default: all).
 * Those on duty at `dutyAt` (default: now) and holders of `preferredRole` come first.
 * `describeWorkload(userId)` extends each hint.
 */
export function useAssigneeOptions({
  roles,
  preferredRole,
  describeWorkload,
  dutyAt,
} = {}) {
  const members = useRecords('members', {
    filter: { status: 'active', roles: { overlaps: roles } },
    sort: ['name', 'id'],
  });
  const calendar = useShiftCalendar();
  const workspace = useWorkspace();
  const at = dutyAt ?? workspace.getNow();
  const dutyStates = new Map(
    members.map(({ id }) => [id, getDutyState(calendar, id, at)]),
  );
  const getRank = ({ id, roles: memberRoles }) =>
    RANKS[memberRoles.includes(preferredRole) ? 'preferred' : 'other'][
      dutyStates.get(id)
    ];
  const describeDuty = ({ id }) =>
    dutyStates.get(id) !== 'unknown' && t(`duty.${dutyStates.get(id)}`);
  return [...members]
    .sort((first, second) => getRank(first) - getRank(second))
    .map(member => ({
      value: member.id,
      label: formatMemberName(member),
      // Only an open sheet shows the hints, so a form's render does not compute them.
      get hint() {
        return joinParts(
          formatRoles(member.roles),
          describeDuty(member),
          describeWorkload?.(member.id),
        );
      },
    }));
}
