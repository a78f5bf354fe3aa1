// Staff with only a phone. These commands need the server and the phone metadata,
// so backend/routes/accountRoutes.js serves them instead of the registry.
import { addAuditEntry } from '../core/audit.js';
import { defineCommand } from '../core/command.js';
import { DomainError } from '../core/errors.js';
import { defineObjectField } from '../core/fields.js';
import {
  assertPhoneIsUnused,
  insertMember,
  omitContactDetails,
} from '../projects/members.js';
import { normalizeRoles, defineRolesField } from '../projects/updateMember.js';
import { parsePhone, definePhoneField } from './phones.js';
import { definePersonNameField } from './signIn.js';

const detailsSchema = defineObjectField({
  name: definePersonNameField().required(),
  phone: definePhoneField().required(),
});

export function assertManaged(member) {
  if (!member.isManaged) {
    throw new DomainError(
      'forbidden',
      `member ${member.id} does not have a managed account`,
    );
  }
}

function* parseUnusedPhone(context, text, id) {
  const phone = parsePhone(text, context.project.country);
  yield* assertPhoneIsUnused(context, { id, phone }, 'phone');
  return phone;
}

/**
 * Adds an active member whose account belongs to this project alone. Its id is never
 * the client's, which could name another user. The account is created at its first sign-in.
 * It reads nothing: the caller checks that `details.phone`, in E.164, is unused.
 */
export function insertManagedMember(context, details) {
  const user = {
    id: context.createId(),
    name: details.name,
    phone: details.phone,
    email: null,
    managedProjectId: context.project.id,
  };
  const roles = normalizeRoles({ isManaged: true }, 'active', details.roles);
  addAuditEntry(context, 'memberAdded', {
    memberId: user.id,
    name: user.name,
    roles,
  });
  return insertMember(context, user, roles);
}

export const addManagedMember = defineCommand({
  name: 'addManagedMember',
  path: '/members',
  entity: 'members',
  resultEntity: null,
  roles: [],
  schema: detailsSchema.shape({ roles: defineRolesField().required() }),
  *run(context) {
    const phone = yield* parseUnusedPhone(context, context.payload.phone);
    return omitContactDetails(
      insertManagedMember(context, { ...context.payload, phone }),
    );
  },
});

export const editManagedMember = defineCommand({
  name: 'editManagedMember',
  method: 'patch',
  path: '/members/:id/details',
  entity: 'members',
  resultEntity: null,
  roles: [],
  schema: detailsSchema,
  *run(context) {
    const { records, target, payload } = context;
    assertManaged(target);
    return omitContactDetails(
      records.revise('members', target, {
        name: payload.name,
        phone: yield* parseUnusedPhone(context, payload.phone, target.id),
      }),
    );
  },
});
