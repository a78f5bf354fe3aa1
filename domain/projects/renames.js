import { addAuditEntry } from '../core/audit.js';

/** Logs each change of a colleague's name, whether by themselves, a manager or an import. */
export const logRename = {
  entity: 'members',
  *run(context, { id, name }, previous) {
    if (previous?.joinedAt && previous.name && previous.name !== name) {
      addAuditEntry(context, 'memberRenamed', {
        memberId: id,
        name,
        previousName: previous.name,
      });
    }
  },
};
