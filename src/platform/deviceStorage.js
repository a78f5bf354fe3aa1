import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import AsyncLock from 'async-lock';

// A native call binds all its keys in one statement, and SQLite allows 999 variables up to Android 11.
const MAX_KEY_COUNT = 999;
// In UTF-16 code units, of up to 3 bytes each. Android cannot read a row of over 2 MB.
const MAX_JOURNAL_PAGE_LENGTH = 500_000;
const JOURNAL_KEY = 'writeJournal';

const splitKeys = keys =>
  Array.from({ length: Math.ceil(keys.length / MAX_KEY_COUNT) }, (_, index) =>
    keys.slice(index * MAX_KEY_COUNT, (index + 1) * MAX_KEY_COUNT),
  );

/** Packs `entries` into pages that each fit one native call and one row. JOURNAL_KEY lists the pages' keys. */
function buildJournal(entries) {
  const pages = [];
  let pageLength = Infinity;
  for (const [key, value] of Object.entries(entries)) {
    const entryLength = key.length + value.length;
    if (
      pageLength + entryLength > MAX_JOURNAL_PAGE_LENGTH ||
      pages.at(-1).length === MAX_KEY_COUNT
    ) {
      pages.push([]);
      pageLength = 0;
    }
    pages.at(-1).push([key, value]);
    pageLength += entryLength;
  }
  const pagesByKey = Object.fromEntries(
    pages.map((page, index) => [
      `${JOURNAL_KEY}:${index}`,
      JSON.stringify(page),
    ]),
  );
  return {
    ...pagesByKey,
    [JOURNAL_KEY]: JSON.stringify(Object.keys(pagesByKey)),
  };
}

/**
 * An AsyncStorage that accepts any number of keys, and runs calls in the order in which they were
 * made: the native module runs them concurrently. `setMany` is atomic. Above MAX_KEY_COUNT it commits
 * a journal in one transaction, which is applied before any later call, also after a restart.
 */
export function createDeviceStorage(databaseName) {
  const database = createAsyncStorage(databaseName);
  const lock = new AsyncLock({ maxPending: Infinity });
  let mayHaveJournal = true;

  async function applyJournal() {
    const pageKeys = JSON.parse(await database.getItem(JOURNAL_KEY));
    for (const pageKey of pageKeys ?? []) {
      const page = JSON.parse(await database.getItem(pageKey));
      if (page) {
        await database.setMany(Object.fromEntries(page));
        await database.removeItem(pageKey);
      }
    }
    if (pageKeys) {
      await database.removeItem(JOURNAL_KEY);
    }
    mayHaveJournal = false;
  }

  const serializeCalls =
    method =>
    (...parameters) =>
      lock.acquire(databaseName, async () => {
        if (mayHaveJournal) {
          await applyJournal();
        }
        return method(...parameters);
      });

  return {
    getItem: serializeCalls(database.getItem),
    setItem: serializeCalls(database.setItem),
    removeItem: serializeCalls(database.removeItem),
    getAllKeys: serializeCalls(database.getAllKeys),
    getMany: serializeCalls(async keys => {
      const entries = {};
      for (const chunk of splitKeys(keys)) {
        Object.assign(entries, await database.getMany(chunk));
      }
      return entries;
    }),
    removeMany: serializeCalls(async keys => {
      for (const chunk of splitKeys(keys)) {
        await database.removeMany(chunk);
      }
    }),
    setMany: serializeCalls(entries => {
      mayHaveJournal = Object.keys(entries).length > MAX_KEY_COUNT;
      return database.setMany(mayHaveJournal ? buildJournal(entries) : entries);
    }),
  };
}
