import { DomainError } from '@estatecrew/domain/core/errors.js';
import { createStore, del, get, keys, set } from 'idb-keyval';

const photos = createStore('estatecrew-photos', 'photos');

// An <img> cannot send the Authorization header, so the image is fetched first.
async function fetchPhoto({ uri, headers }) {
  const response = await fetch(uri, { headers });
  return response.ok ? response.blob() : null;
}

// A data URL is released with the component that holds it, which an object URL is not.
const readDataUrl = blob =>
  new Promise(resolve => {
    const reader = new FileReader();
    reader.addEventListener('loadend', () => resolve(reader.result));
    reader.readAsDataURL(blob);
  });

async function getDataUrl(key, remoteSource) {
  const blob =
    (await get(key, photos)) ??
    (await fetchPhoto(remoteSource).catch(() => null));
  return blob && readDataUrl(blob);
}

export const photoStore = {
  save: (key, blob) =>
    set(key, blob, photos).catch(error => {
      throw new DomainError(
        'storage_failed',
        `photo ${key} was not stored: ${error.message}`,
      );
    }),
  remove: key => del(key, photos),
  listKeys: () => keys(photos),
  getUploadFile: async key => (await get(key, photos)) ?? null,
  getDataUrl,
  async getSource(key, remoteSource) {
    const uri = await getDataUrl(key, remoteSource);
    return uri && { uri };
  },
};
