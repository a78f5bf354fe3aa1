import { updateMember } from '@estatecrew/domain/projects/updateMember.js';
import { useRecordMap, useWorkspace } from '../../../store/context.js';

/**
 * Returns `updateMembers(members, getPayload)`, which edits each on the server in turn. It skips
 * those who have been removed meanwhile, and can be repeated after a failure.
 */
export function useMemberUpdates() {
  const workspace = useWorkspace();
  const currentMembers = useRecordMap('members');
  return async (members, getPayload) => {
    for (const { id } of members) {
      const member = currentMembers.get(id);
      if (member && member.status !== 'removed') {
        await workspace.runOnServer(updateMember, {
          recordId: id,
          version: member.version,
          payload: getPayload(member),
        });
      }
    }
  };
}
