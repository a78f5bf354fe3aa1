import { isOffDuty, listMemberDuties } from '../shifts/calendar.js';
import { canPatrol } from './rules.js';

/** Those of `guardIds` who are on duty at the instant `at`, and the guards who cover one of them then. */
export function listRosteredGuardIds(calendar, { guardIds }, at) {
  const coversRoute = ({ coveredMemberIds }) =>
    coveredMemberIds.some(id => guardIds.includes(id));
  const coverIds = calendar.coverMembers
    .filter(
      member =>
        canPatrol(member) &&
        listMemberDuties(calendar, member.id, at).some(coversRoute),
    )
    .map(({ id }) => id);
  const onDutyIds = guardIds.filter(id => !isOffDuty(calendar, id, at));
  return [...new Set([...onDutyIds, ...coverIds.sort()])];
}
