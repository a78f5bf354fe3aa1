import { randomUUID } from 'node:crypto';
import { redactRecord } from '@estatecrew/domain/core/entity.js';
import { DomainError } from '@estatecrew/domain/core/errors.js';
import { insertMember } from '@estatecrew/domain/projects/members.js';
import { completeSettings } from '@estatecrew/domain/projects/settings.js';
import { entities } from '@estatecrew/domain/registry.js';
import { generateInviteCode } from './invites.js';

/** The project as `member` may read it, with their `status` and `roles`. */
const redactProject = (project, member) => ({
  ...(member.status === 'active'
    ? redactRecord(entities.projects, project, member)
    : { id: project.id, name: project.name }),
  status: member.status,
  roles: member.roles,
});

export function createProjectService({ models, transactions }) {
  /** Creates a project with `user` as its manager. A repeat with the same `id` returns that project. */
  async function createProject(user, { id: givenId, ...settings }) {
    const id = givenId ?? randomUUID();
    const { project, member } = await transactions.runOperation(
      { projectId: id, userId: user.id },
      function* insertProject(context) {
        if (context.project.createdBy === user.id) {
          return { project: context.project, member: context.actor };
        }
        if (context.project.createdBy) {
          throw new DomainError('duplicate', `id ${id} is in use`);
        }
        return {
          member: insertMember(context, user, ['manager']),
          project: context.records.insert('projects', {
            ...completeSettings(settings),
            id,
            inviteCode: generateInviteCode(),
            createdBy: user.id,
          }),
        };
      },
    );
    return redactProject(project, member);
  }

  async function listProjects(user) {
    const members = await models.find('members', {
      filter: { userId: user.id, status: { ne: 'removed' } },
    });
    const projects = await models.find('projects', {
      filter: { id: { in: members.map(({ projectId }) => projectId) } },
      sort: ['createdAt', 'id'],
    });
    return projects.map(project =>
      redactProject(
        project,
        members.find(({ projectId }) => projectId === project.id),
      ),
    );
  }

  return { createProject, listProjects };
}
