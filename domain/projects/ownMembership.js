// Operations on the actor's own membership.
import { addAuditEntry } from '../core/audit.js';
import { DomainError } from '../core/errors.js';
import { findMemberIds, insertMember } from './members.js';
import {
  createLastManagerError,
  isLastManager,
  reviseMembership,
} from './updateMember.js';

const REMOVAL = { status: 'removed', roles: [] };

/** Makes `user` a pending member, unless they already are pending or active. */
export function* requestMembership(context, user) {
  const { records, actor, project } = context;
  if ((yield* findMemberIds(context, ['manager'])).length === 0) {
    throw new DomainError(
      'project_closed',
      `project ${project.id} has no manager`,
    );
  }
  if (!actor) {
    return insertMember(context, user, []);
  }
  if (actor.status !== 'removed') {
    return actor;
  }
  records.update('members', actor, { name: user.name, phone: user.phone });
  return reviseMembership(context, actor, { status: 'pending', roles: [] });
}

export function* assertCanLeave(context) {
  const colleagues = yield* context.records.find('members', {
    filter: { status: 'active', id: { ne: context.actor.id } },
    limit: 1,
  });
  if (colleagues.length > 0 && (yield* isLastManager(context, context.actor))) {
    throw createLastManagerError(context.project, context.actor);
  }
}

/** Removes the actor and erases their contact details. `name` is kept for the records that refer to them. */
export function* eraseMembership(context) {
  const { records, actor } = context;
  yield* assertCanLeave(context);
  if (yield* isLastManager(context, actor)) {
    // No manager remains to approve the pending members.
    const applicants = yield* records.find('members', {
      filter: { status: 'pending' },
    });
    applicants.forEach(member => reviseMembership(context, member, REMOVAL));
  }
  if (actor.status === 'active') {
    addAuditEntry(context, 'accountDeleted', {
      memberId: actor.id,
      name: actor.name,
    });
  }
  reviseMembership(context, actor, REMOVAL);
  records.update('members', actor, {
    name: actor.joinedAt && actor.name,
    email: null,
    phone: null,
  });
}
