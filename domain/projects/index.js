import { areas, members, projects } from './entities.js';
import { updateMember } from './updateMember.js';

export default {
  entities: [projects, members, areas],
  commands: [updateMember],
};
