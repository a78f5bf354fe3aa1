import { insertMember } from '@estatecrew/domain/projects/members.js';
import { createUser } from '../backend/services/auth/users.js';

const PROJECT_SETTINGS = {
  name: 'Riverside Gardens',
  addressText: '18 Riverside Road',
  timeZone: 'UTC',
  currency: 'USD',
  country: 'US',
  orderPrefix: 'RG',
};

/** Creates an account that signs in with its `email` and its `phone`. */
export const insertUser = (services, { name, email, phone }) =>
  createUser(services, { name, email, phone, verifiedPhone: phone });

/**
 * Creates a project with an account and an active membership for each entry of `staff`
 * (`{ name, email, phone, roles }` by key; `manager` is required). Returns `{ project, users }`.
 */
export async function insertCommunity(services, staff, settings) {
  const users = {};
  for (const [key, person] of Object.entries(staff)) {
    users[key] = await insertUser(services, person);
  }
  const project = await services.projects.createProject(users.manager, {
    ...PROJECT_SETTINGS,
    ...settings,
  });
  await services.transactions.runOperation(
    { projectId: project.id },
    function* insertStaff(context) {
      Object.keys(staff)
        .filter(key => key !== 'manager')
        .forEach(key => insertMember(context, users[key], staff[key].roles));
    },
  );
  return { project, users };
}
