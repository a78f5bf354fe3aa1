import { DomainError } from '@estatecrew/domain/core/errors.js';

const SEPARATOR = '|';

export const joinKey = (...names) => names.join(SEPARATOR);

/** Whether the root storage's `key` holds a user's project list or cached records. */
export function isCacheKey(key) {
  const [, , userKey, projectKey] = key.split(SEPARATOR);
  return userKey === 'account' || projectKey === 'cache';
}

// Entry n takes the root storage from format version n + 1 to n + 2.
const STORAGE_MIGRATIONS = [];

function throwStorageError(error) {
  throw new DomainError(
    'storage_failed',
    `device storage failed: ${error.message}`,
    { status: 507 },
  );
}

/** JSON values under `prefix` in an AsyncStorage instance. A failed read rejects. */
export function createJsonStorage(asyncStorage, prefix = '') {
  const addPrefix = key => prefix + key;
  const storage = {
    prefix,
    getScope: (...names) =>
      createJsonStorage(asyncStorage, prefix + joinKey(...names, '')),

    /** Lists the keys below this scope, each split into its scope names. */
    listKeyPaths: async () =>
      (await storage.listKeys()).map(key => key.split(SEPARATOR)),

    async listKeys() {
      const keys = await asyncStorage.getAllKeys().catch(throwStorageError);
      return keys
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length));
    },

    read: async key =>
      JSON.parse(
        await asyncStorage.getItem(addPrefix(key)).catch(throwStorageError),
      ),

    readAll: async (isIncluded = () => true) =>
      storage.readMany((await storage.listKeys()).filter(isIncluded)),

    /** Resolves to a Map of the stored values of `keys`. */
    async readMany(keys) {
      const texts =
        keys.length > 0
          ? await asyncStorage
              .getMany(keys.map(addPrefix))
              .catch(throwStorageError)
          : {};
      const entries = keys.map(key => [
        key,
        JSON.parse(texts[addPrefix(key)] ?? null),
      ]);
      return new Map(entries.filter(([, value]) => value !== null));
    },

    /** Stores `valuesByKey` in one transaction. */
    write: valuesByKey =>
      asyncStorage
        .setMany(
          Object.fromEntries(
            Object.entries(valuesByKey).map(([key, value]) => [
              addPrefix(key),
              JSON.stringify(value),
            ]),
          ),
        )
        .catch(throwStorageError),

    async remove(keys) {
      if (keys.length > 0) {
        await asyncStorage
          .removeMany(keys.map(addPrefix))
          .catch(throwStorageError);
      }
    },

    clear: async () => storage.remove(await storage.listKeys()),
  };
  return storage;
}

export async function migrateStorage(storage) {
  const currentVersion = STORAGE_MIGRATIONS.length + 1;
  const storedVersion = await storage.read('formatVersion');
  if (storedVersion === null) {
    await storage.write({ formatVersion: currentVersion });
  } else if (storedVersion > currentVersion) {
    throw new DomainError(
      'storage_too_new',
      `formatVersion ${storedVersion} is above ${currentVersion}`,
    );
  }
  for (
    let version = storedVersion ?? currentVersion;
    version < currentVersion;
    version++
  ) {
    await STORAGE_MIGRATIONS[version - 1](storage);
    await storage.write({ formatVersion: version + 1 });
  }
}
