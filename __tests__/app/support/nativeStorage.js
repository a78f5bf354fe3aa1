import { setImmediate } from 'node:timers';

// The limits of SQLite up to Android 11, and of Android's CursorWindow.
const MAX_VARIABLE_COUNT = 999;
const MAX_ROW_BYTES = 2 * 2 ** 20;

export const rows = new Map();
export const keychain = new Map();
export const triggers = new Map();
const pendingCalls = [];

/** Copies the state that outlives the process, and returns a function that restores it. */
export function captureStoredState() {
  const copies = [rows, keychain, triggers].map(map => [map, [...map]]);
  return () => {
    for (const [map, entries] of copies) {
      map.clear();
      entries.forEach(([key, value]) => map.set(key, value));
    }
  };
}

/** The native module does not order concurrent calls, so they run in reverse here. */
const runUnordered = operation =>
  new Promise(resolve => {
    pendingCalls.push(resolve);
    setImmediate(() => pendingCalls.pop()());
  }).then(operation);

function checkLimits(entries) {
  if (entries.length > MAX_VARIABLE_COUNT) {
    throw new Error('too many SQL variables');
  }
  if (
    entries.some(({ value }) => Buffer.byteLength(value ?? '') > MAX_ROW_BYTES)
  ) {
    throw new Error('Row too big to fit into CursorWindow');
  }
  return entries;
}

/** The native half of async-storage, with one database. */
export const RNAsyncStorage = {
  getValues: (_name, keys) =>
    runUnordered(() =>
      checkLimits(keys.map(key => ({ key, value: rows.get(key) ?? null }))),
    ),
  setValues: (_name, entries) =>
    runUnordered(() =>
      checkLimits(entries).forEach(({ key, value }) => rows.set(key, value)),
    ),
  removeValues: (_name, keys) =>
    runUnordered(() => checkLimits(keys).forEach(key => rows.delete(key))),
  getKeys: () => runUnordered(() => [...rows.keys()]),
  clearStorage: () => runUnordered(() => rows.clear()),
};
