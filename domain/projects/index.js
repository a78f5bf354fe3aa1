import { areas, members, projects } from './entities.js';

export default { entities: [projects, members, areas] };
