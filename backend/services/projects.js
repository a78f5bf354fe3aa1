import { randomInt, randomUUID } from 'node:crypto';
import { presentRecord } from '@estatecrew/domain/core/entity.js';
import { insertMember } from '@estatecrew/domain/projects/members.js';
import { entities } from '@estatecrew/domain/registry.js';

const INVITE_ALPHABET = 'ACDEFGHJKMNPQRTUVWXY34679';

const generateInviteCode = () =>
  Array.from(
    { length: 6 },
    () => INVITE_ALPHABET[randomInt(INVITE_ALPHABET.length)],
  ).join('');

export function createProjectService({ models, transactions }) {
  const createProject = (user, { id = randomUUID(), ...settings }) =>
    transactions.runOperation(
      { projectId: id },
      function* insertProject(context) {
        insertMember(context, user, ['manager']);
        return context.records.insert('projects', {
          trackRetentionDays: 365,
          usesGcj02: settings.country === 'CN',
          ...settings,
          id,
          inviteCode: generateInviteCode(),
          createdBy: user.id,
        });
      },
    );

  async function listProjects(user) {
    const members = await models.find('members', {
      filter: { userId: user.id, status: { ne: 'removed' } },
    });
    const projects = await models.find('projects', {
      filter: { id: { in: members.map(({ projectId }) => projectId) } },
      sort: ['createdAt', 'id'],
    });
    return projects.map(project => {
      const member = members.find(({ projectId }) => projectId === project.id);
      const visible =
        member.status === 'active'
          ? presentRecord(entities.projects, project, member)
          : { id: project.id, name: project.name };
      return { ...visible, status: member.status, roles: member.roles };
    });
  }

  return { createProject, listProjects };
}
