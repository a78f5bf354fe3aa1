import { randomUUID } from 'node:crypto';
import {
  createFieldError,
  DomainError,
} from '@estatecrew/domain/core/errors.js';
import {
  assertCanLeave,
  eraseMembership,
} from '@estatecrew/domain/projects/ownMembership.js';

/** Only `email` and `verifiedPhone` sign in; `phone` is the number that colleagues see. */
export async function createUser({ models, clock }, fields) {
  const user = {
    id: fields.id ?? randomUUID(),
    name: fields.name ?? null,
    email: fields.email ?? null,
    phone: fields.phone ?? null,
    verifiedPhone: fields.verifiedPhone ?? null,
    managedProjectId: fields.managedProjectId ?? null,
    createdAt: clock.getNow(),
  };
  await models.insert('users', user);
  return user;
}

export function createUserService({ models, transactions }) {
  /** Runs the domain generator `run` as each of the user's memberships. */
  async function runInEachProject(userId, run) {
    const members = await models.find('members', { filter: { userId } });
    for (const { projectId } of members) {
      await transactions.runOperation({ projectId, userId }, run);
    }
  }

  async function updateProfile(user, { name = user.name, phone = user.phone }) {
    if (phone !== user.phone && !user.email) {
      throw createFieldError(
        'phone_is_login',
        'phone',
        'phone cannot change on an account without an e-mail address',
      );
    }
    if (user.managedProjectId) {
      if (name !== user.name) {
        throw new DomainError(
          'forbidden',
          'name of a managed account can be changed only by a manager',
        );
      }
      return user;
    }
    const [updated] = await models.update(
      'users',
      { id: user.id },
      {
        name,
        phone,
        verifiedPhone: phone === user.verifiedPhone ? phone : null,
      },
    );
    await runInEachProject(user.id, function* copyProfile({ records, actor }) {
      if (actor.status !== 'removed') {
        records.update('members', actor, { name, phone });
      }
    });
    return updated;
  }

  /** Erases the contact details and tokens. The tokens are deleted last, so an interrupted deletion can be repeated. */
  async function deleteAccount({ id }) {
    await runInEachProject(id, assertCanLeave);
    await runInEachProject(id, eraseMembership);
    await models.withLock(`user:${id}`, async lockedModels => {
      await lockedModels.update(
        'users',
        { id },
        { name: null, email: null, phone: null, verifiedPhone: null },
      );
      await lockedModels.delete('tokens', { userId: id });
    });
  }

  return { updateProfile, deleteAccount };
}
