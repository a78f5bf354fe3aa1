import { createFieldError, DomainError } from '../core/errors.js';

/** Adds `user` to the project: active with `roles`, or pending if there are none. */
export const insertMember = ({ records, at }, user, roles) =>
  records.insert('members', {
    id: user.id,
    userId: user.id,
    name: user.name,
    phone: user.phone,
    email: user.email,
    isManaged: Boolean(user.managedProjectId),
    roles,
    formerRoles: {},
    status: roles.length > 0 ? 'active' : 'pending',
    joinedAt: roles.length > 0 ? at : null,
  });

/** Returns the active member that the payload field at `path` refers to. */
export function* getActiveMember({ records }, userId, path) {
  const member = yield* records.getReferenced('members', userId, path);
  if (member.status !== 'active') {
    throw createFieldError(
      'member_not_active',
      path,
      `${path} ${userId} has status ${member.status}`,
    );
  }
  return member;
}

/** Throws if an active member other than `id` has `phone`. `path` names the payload's field, if any. */
export function* assertPhoneIsUnused({ records }, { id, phone }, path) {
  const [holder] = yield* records.find('members', {
    filter: { phone, status: 'active', id: { ne: id } },
  });
  if (holder) {
    const message = `phone belongs to member ${holder.id}`;
    const details = { name: holder.name };
    throw path
      ? createFieldError('phone_in_use', path, message, details)
      : new DomainError('phone_in_use', message, { details });
  }
}

/** Lists the ids of the active members who hold one of `roles`. */
export function* findMemberIds({ records }, roles) {
  const holders = yield* records.find('members', {
    filter: { status: 'active', roles: { overlaps: roles } },
  });
  return holders.map(({ id }) => id);
}

/** The id of the member to whom a removal reassigns open work, or null unless `isEligible(member)`. */
export function* findSuccessorId({ records, payload }, isEligible) {
  const successor =
    payload?.reassignToId &&
    (yield* records.get('members', payload.reassignToId));
  return successor?.status === 'active' && isEligible(successor)
    ? successor.id
    : null;
}

/** False once the member has deleted their account, which erases both contact details. */
export const hasAccount = ({ email, phone }) => Boolean(email ?? phone);

/** A command's response is stored, so it omits what account deletion must erase. */
export const omitContactDetails = ({ email, phone, ...member }) => member;
