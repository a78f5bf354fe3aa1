import { usePlatform } from '../store/context.js';
import { createLocalId } from '../utils/localIds.js';

/** Returns `pickPhotos(source, limit)`, which resolves to the keys of photos that are in durable storage. */
export function usePhotoPicker() {
  const { photoPicker, photoStore } = usePlatform();
  return async (source, limit) => {
    const photos = await photoPicker.pickPhotos({ source, limit });
    return Promise.all(
      photos.slice(0, limit).map(async photo => {
        const key = createLocalId();
        await photoStore.save(key, photo);
        return key;
      }),
    );
  };
}
