import { createArea, updateArea } from './areas.js';
import { areas, members, projects } from './entities.js';
import { logRename } from './renames.js';
import { updateMember } from './updateMember.js';

export default {
  entities: [projects, members, areas],
  commands: [updateMember, createArea, updateArea],
  triggers: [logRename],
  auditActions: {
    staff: [
      'memberApproved',
      'memberDeclined',
      'memberAdded',
      'memberRemoved',
      'memberRestored',
      'memberRenamed',
      'rolesChanged',
      'passcodeIssued',
      'accountDeleted',
      'inviteCodeRotated',
    ],
    other: ['projectSettingsChanged', 'projectSuspended', 'projectResumed'],
  },
};
