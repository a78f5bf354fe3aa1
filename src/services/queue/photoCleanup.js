import { DAY_MS } from '@estatecrew/domain/core/time.js';
import { isCacheKey } from '../storage/storage.js';

const STORAGE_KEY = 'unreferencedPhotos';

/**
 * Deletes the photos that no user's queue or draft has referred to for a day. The
 * delay protects those in a form that is open in another browser tab.
 */
export async function removeAbandonedPhotos(
  { photoStore, getDeviceTime = () => Date.now() },
  rootStorage,
) {
  const photoKeys = await photoStore.listKeys();
  if (photoKeys.length === 0) {
    return;
  }
  const values = await rootStorage.readAll(key => !isCacheKey(key));
  const previousTimes = values.get(STORAGE_KEY) ?? {};
  values.delete(STORAGE_KEY);
  const storedText = JSON.stringify([...values.values()]);
  const unreferencedTimes = {};
  for (const key of photoKeys.filter(each => !storedText.includes(each))) {
    const time = previousTimes[key] ?? getDeviceTime();
    if (getDeviceTime() - time > DAY_MS) {
      await photoStore.remove(key);
    } else {
      unreferencedTimes[key] = time;
    }
  }
  await rootStorage.write({ [STORAGE_KEY]: unreferencedTimes });
}
