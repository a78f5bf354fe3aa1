import { usePlatform } from '../store/context.js';
import { createLocalId } from '../utils/localIds.js';
import { usePermissionGate } from './usePermissionGate.js';

/**
 * `pickPhotos(source, limit)` resolves to the keys of photos that are in durable
 * storage. A caller that uses the camera renders `permissionSheet`.
 */
export function usePhotoPicker() {
  const { photoPicker, photoStore } = usePlatform();
  const { ensurePermission, permissionSheet } = usePermissionGate('camera');

  async function storePhoto(photo) {
    const key = createLocalId();
    await photoStore.save(key, photo);
    return key;
  }

  async function pickPhotos(source, limit) {
    const needsPermission =
      source === 'camera' && photoPicker.needsCameraPermission;
    if (needsPermission && !(await ensurePermission())) {
      return [];
    }
    const photos = await photoPicker.pickPhotos({ source, limit });
    return Promise.all(photos.slice(0, limit).map(storePhoto));
  }

  return { pickPhotos, permissionSheet };
}
