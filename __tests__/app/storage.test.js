import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createDeviceStorage } from '../../src/platform/deviceStorage.js';
import { createDrafts } from '../../src/services/storage/drafts.js';
import { createJsonStorage } from '../../src/services/storage/storage.js';
import { RNAsyncStorage, rows } from './support/nativeStorage.js';

const NATIVE_METHODS = { ...RNAsyncStorage };

const openStorage = (createStorage = createDeviceStorage) =>
  createJsonStorage(createStorage('test'));

const buildValues = (count, value) =>
  Object.fromEntries(
    Array.from({ length: count }, (_, index) => [`item${index}`, value]),
  );

const readValues = async storage => Object.fromEntries(await storage.readAll());

/** Makes every native write fail after the first `successCount`. */
function failWritesAfter(successCount) {
  let writeCount = 0;
  for (const name of ['setValues', 'removeValues']) {
    RNAsyncStorage[name] = (...parameters) =>
      writeCount++ < successCount
        ? NATIVE_METHODS[name](...parameters)
        : Promise.reject(new Error('disk I/O error'));
  }
}

beforeEach(() => {
  rows.clear();
  Object.assign(RNAsyncStorage, NATIVE_METHODS);
});

test('without the adapter, the native module rejects 1,000 keys and reorders calls', async () => {
  const storage = openStorage(createAsyncStorage);
  await expect(storage.write(buildValues(1000, 1))).rejects.toThrow(
    'too many SQL variables',
  );
  await Promise.all([storage.write({ draft: 1 }), storage.remove(['draft'])]);
  expect(await storage.read('draft')).toBe(1);
});

test.each([999, 1000, 2500])(
  '%d keys of 3 kB are written, read and deleted',
  async count => {
    const values = buildValues(count, '漏"'.repeat(600));
    await openStorage().write(values);
    const storage = openStorage();
    expect(await readValues(storage)).toEqual(values);
    await storage.clear();
    expect(rows.size).toBe(0);
  },
);

test.each([0, 1, 2, 3, 4, 5, 6])(
  'a write of 1,500 keys is atomic when the process ends after %d native writes',
  async successCount => {
    const storage = openStorage();
    await storage.write(buildValues(1500, 'old'));
    await storage.listKeys();
    failWritesAfter(successCount);
    const [{ status }] = await Promise.allSettled([
      storage.write(buildValues(1500, 'new')),
      storage.listKeys(),
    ]);
    Object.assign(RNAsyncStorage, NATIVE_METHODS);
    expect(status).toBe(successCount > 0 ? 'fulfilled' : 'rejected');
    expect(await readValues(openStorage())).toEqual(
      buildValues(1500, successCount > 0 ? 'new' : 'old'),
    );
  },
);

test('calls after a large write are applied after it', async () => {
  const storage = openStorage();
  await Promise.all([
    storage.write(buildValues(1500, 'old')),
    storage.write({ item0: 'new' }),
    storage.remove(['item1499']),
  ]);
  expect(await readValues(openStorage())).toEqual({
    ...buildValues(1499, 'old'),
    item0: 'new',
  });
});

test('a draft that is removed during its save does not return after a restart', async () => {
  const drafts = createDrafts(openStorage());
  await Promise.all([
    drafts.save('order', { title: 'Leak' }),
    drafts.remove('order'),
  ]);
  const reloadedDrafts = createDrafts(openStorage());
  await reloadedDrafts.load();
  expect(reloadedDrafts.listValues()).toEqual([]);
});
