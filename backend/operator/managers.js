import { defineEmailField } from '@estatecrew/domain/accounts/signIn.js';
import { insertMember } from '@estatecrew/domain/projects/members.js';
import { changeMembership } from '@estatecrew/domain/projects/updateMember.js';
import { SettingError } from '../config/settings.js';
import { createUser } from '../services/auth/users.js';
import { getProject } from './projects.js';

const MANAGER_FILTER = { status: 'active', roles: { overlaps: ['manager'] } };

function parseEmail(text) {
  const field = defineEmailField().required();
  if (!field.isValidSync(text)) {
    throw new SettingError(`EMAIL ${text} is not an e-mail address`);
  }
  return field.cast(text);
}

/** Prints the managers of `projects`. */
export async function printManagers(models, projects) {
  const managers = await models.find('members', { filter: MANAGER_FILTER });
  console.table(
    projects.flatMap(project =>
      managers
        .filter(({ projectId }) => projectId === project.id)
        .map(({ name, email }) => ({
          'project id': project.id,
          project: project.name,
          manager: name,
          email,
        })),
    ),
  );
}

/** Makes the account of `emailText` a manager, and creates it if it is absent. */
export async function addManager(services, projectId, emailText) {
  const { models, transactions } = services;
  const project = await getProject(models, projectId);
  const email = parseEmail(emailText);
  const [user = await createUser(services, { email })] = await models.find(
    'users',
    { filter: { email } },
  );
  await transactions.runOperation(
    { projectId: project.id },
    function* grantRole(context) {
      const member =
        (yield* context.records.get('members', user.id)) ??
        insertMember(context, user, []);
      yield* changeMembership(context, member, {
        status: 'active',
        roles: [...member.roles, 'manager'],
      });
    },
  );
  await printManagers(models, [project]);
}

export async function removeManager(
  { models, transactions },
  projectId,
  emailText,
) {
  const project = await getProject(models, projectId);
  const email = parseEmail(emailText);
  await transactions.runOperation(
    { projectId: project.id },
    function* removeMember(context) {
      const [member] = yield* context.records.find('members', {
        filter: { ...MANAGER_FILTER, email },
      });
      if (!member) {
        throw new SettingError(
          `EMAIL ${email} names no manager of the project`,
        );
      }
      yield* changeMembership(context, member, { status: 'removed' });
    },
  );
  await printManagers(models, [project]);
}
