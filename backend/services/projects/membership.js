import { DomainError } from '@estatecrew/domain/core/errors.js';
import { hasAnyRole } from '@estatecrew/domain/core/roles.js';

/** Throws if the operator has suspended `project`. */
export function assertNotSuspended(project) {
  if (project?.suspendedAt) {
    throw new DomainError(
      'project_suspended',
      `project ${project.id} is suspended`,
    );
  }
}

/** Throws unless `member` is active and, if `roles` is given, a manager or one of them. */
export function assertMembership(member, roles) {
  if (!member) {
    throw new DomainError(
      'forbidden',
      'the user is not a member of the project in X-Project-Id',
    );
  }
  if (member.status !== 'active') {
    throw new DomainError(
      `member_${member.status}`,
      `the membership has status ${member.status}`,
    );
  }
  if (roles && !hasAnyRole(member, roles)) {
    throw new DomainError(
      'forbidden',
      `roles [${member.roles}] include none of [${roles}]`,
    );
  }
}
