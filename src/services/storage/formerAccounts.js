// An account that a restore removed is created again with a new id. Its work on the device follows its login.
import { deriveId } from '@estatecrew/domain/core/ids.js';
import { createLocalId } from '../../utils/localIds.js';
import { joinKey } from './storage.js';

const LOGIN_KEY = 'loginHash';

// The value outlives a sign-out, so it is not the contact detail itself.
const hashLogin = ({ email, phone }) => deriveId('login', email ?? phone);

export async function recordLogin(userStorage, user) {
  if ((await userStorage.read(LOGIN_KEY)) !== hashLogin(user)) {
    await userStorage.write({ [LOGIN_KEY]: hashLogin(user) });
  }
}

/** A reassigned phone number's previous holder is still a member, if a removed one. */
const isUnknownMember = (api, projectId, userId) =>
  api
    .request({
      url: `/members/${userId}`,
      headers: { 'X-Project-Id': projectId },
    })
    .then(
      () => false,
      error => error.code === 'not_found',
    );

/** Moves the queue, journal and drafts. A repeat after an interruption sends the same idempotency keys. */
async function moveWork(serverStorage, projectId, formerId, userId) {
  const source = serverStorage.getScope(formerId, projectId);
  const values = await source.readAll(
    key => !key.startsWith(joinKey('cache', '')),
  );
  const text = JSON.stringify(Object.fromEntries(values), (key, value) =>
    // A reading refers to the former account's clock.
    key === 'clockReading' ? null : value,
  );
  await serverStorage.getScope(userId, projectId).write({
    ...JSON.parse(text.replaceAll(formerId, userId)),
    queueRevision: createLocalId(),
  });
  await source.clear();
}

/**
 * Gives `user` the work that former accounts with the same login left in `projectIds`, where
 * a manager has admitted the user again. Resolves to the ids of the projects that had any.
 */
export async function adoptFormerWork({
  serverStorage,
  api,
  user,
  projectIds,
}) {
  const paths = (await serverStorage.listKeyPaths()).filter(
    ([userId, projectId]) =>
      userId !== user.id && projectIds.includes(projectId),
  );
  const scopes = new Map(paths.map(path => [joinKey(path[0], path[1]), path]));
  const adoptedIds = [];
  for (const [formerId, projectId] of scopes.values()) {
    if (
      (await serverStorage.getScope(formerId).read(LOGIN_KEY)) ===
        hashLogin(user) &&
      (user.email || (await isUnknownMember(api, projectId, formerId)))
    ) {
      await moveWork(serverStorage, projectId, formerId, user.id);
      adoptedIds.push(projectId);
    }
  }
  return adoptedIds;
}
