import { createArea, updateArea } from './areas.js';
import { areas, members, projects } from './entities.js';
import { updateMember } from './updateMember.js';

export default {
  entities: [projects, members, areas],
  commands: [updateMember, createArea, updateArea],
  auditActions: {
    staff: [
      'memberApproved',
      'memberDeclined',
      'memberAdded',
      'memberRemoved',
      'rolesChanged',
      'passcodeIssued',
      'accountDeleted',
      'inviteCodeRotated',
    ],
    other: ['projectSettingsChanged'],
  },
};
