import { addAuditEntry } from '../core/audit.js';
import { defineCommand } from '../core/command.js';
import { createFieldError, DomainError } from '../core/errors.js';
import {
  defineArrayField,
  defineEnumField,
  defineIdField,
  defineObjectField,
} from '../core/fields.js';
import { ROLES } from '../core/roles.js';
import {
  assertPhoneIsUnused,
  findMemberIds,
  getActiveMember,
  hasAccount,
  omitContactDetails,
} from './members.js';

const MEMBER_STATUSES = ['pending', 'active', 'removed'];

/** The roles that `member` may be given. A managed account cannot be a manager. */
export const getAssignableRoles = ({ isManaged }) =>
  ROLES.filter(role => !isManaged || role !== 'manager');

export const defineRolesField = () =>
  defineArrayField(defineEnumField(ROLES).required(), ROLES.length);

const getHeldRoles = ({ status, roles }) => (status === 'active' ? roles : []);

/** Returns `roles` once each, in the order of ROLES, or throws if `member` cannot hold them in `status`. */
export function normalizeRoles(member, status, roles) {
  if (roles.some(role => !getAssignableRoles(member).includes(role))) {
    throw createFieldError(
      'managed_manager',
      'roles',
      'roles of a managed account cannot include manager',
    );
  }
  if (status === 'active' && roles.length === 0) {
    throw createFieldError(
      'role_required',
      'roles',
      'roles of an active member cannot be empty',
    );
  }
  return ROLES.filter(role => status !== 'removed' && roles.includes(role));
}

/** Stores `status` and `roles`. `formerRoles` maps each lost role to the time of its loss. */
export function reviseMembership(context, member, { status, roles }) {
  // Access changes when the server stores it, whatever `occurredAt` says.
  const now = context.receivedAt ?? context.at;
  const heldRoles = getHeldRoles({ status, roles });
  const revocations = [
    ...Object.entries(member.formerRoles),
    ...getHeldRoles(member).map(role => [role, now]),
  ];
  return context.records.revise('members', member, {
    status,
    roles,
    formerRoles: Object.fromEntries(
      revocations.filter(([role]) => !heldRoles.includes(role)),
    ),
    joinedAt: member.joinedAt ?? (status === 'active' ? now : null),
  });
}

export function* isLastManager(context, member) {
  return (
    getHeldRoles(member).includes('manager') &&
    (yield* findMemberIds(context, ['manager'])).length === 1
  );
}

export const createLastManagerError = (project, member) =>
  new DomainError(
    'last_manager',
    `member ${member.id} is the last manager of project ${project.id}`,
    { details: { projectName: project.name } },
  );

function getAuditAction(member, { status, roles }) {
  if (status === member.status) {
    return String(roles) === String(member.roles) ? null : 'rolesChanged';
  }
  if (status === 'active') {
    return member.status === 'removed' && member.joinedAt
      ? 'memberRestored'
      : 'memberApproved';
  }
  return member.status === 'pending' ? 'memberDeclined' : 'memberRemoved';
}

/** Applies a manager's change of `status` or `roles` to `member`, and logs it. */
export function* changeMembership(context, member, changes) {
  const status = changes.status ?? member.status;
  if (status === 'pending' && member.status !== 'pending') {
    throw createFieldError(
      'invalid',
      'status',
      `status cannot go from ${member.status} to pending`,
    );
  }
  if (status !== member.status && status === 'active' && !hasAccount(member)) {
    throw new DomainError(
      'account_deleted',
      `the account of member ${member.id} is deleted`,
    );
  }
  if (status !== member.status && status === 'active' && member.isManaged) {
    yield* assertPhoneIsUnused(context, member);
  }
  const roles = normalizeRoles(member, status, changes.roles ?? member.roles);
  if (!roles.includes('manager') && (yield* isLastManager(context, member))) {
    throw createLastManagerError(context.project, member);
  }
  const action = getAuditAction(member, { status, roles });
  if (action) {
    addAuditEntry(context, action, {
      memberId: member.id,
      name: member.name,
      roles,
      previousRoles: member.roles,
    });
  }
  return reviseMembership(context, member, { status, roles });
}

export const updateMember = defineCommand({
  name: 'updateMember',
  method: 'patch',
  path: '/members/:id',
  entity: 'members',
  resultEntity: null,
  roles: [],
  schema: defineObjectField({
    roles: defineRolesField(),
    status: defineEnumField(MEMBER_STATUSES),
    // Other modules' triggers reassign a removed member's open work to this member.
    reassignToId: defineIdField(),
  }),
  *run(context) {
    const { target, payload } = context;
    const member = yield* changeMembership(context, target, payload);
    if (payload.reassignToId) {
      yield* getActiveMember(context, payload.reassignToId, 'reassignToId');
    }
    return omitContactDetails(member);
  },
});
