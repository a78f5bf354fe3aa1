import { DomainError } from '@estatecrew/domain/core/errors.js';
import { clear, createStore, del, get, keys, set } from 'idb-keyval';
import { fetchBlob, saveBlob } from './downloads.js';

const photos = createStore('estatecrew-photos', 'photos');
const downloads = createStore('estatecrew-downloads', 'downloads');

export const clearDownloads = () => clear(downloads);

const findStoredBlob = async (key, { uri }) =>
  (await get(key, photos)) ?? get(uri, downloads);

/** Returns the stored blob, or else downloads and stores it. Full storage does not fail the download. */
async function loadAndKeepBlob(key, remoteSource) {
  const storedBlob = await findStoredBlob(key, remoteSource);
  if (storedBlob) {
    return storedBlob;
  }
  const blob = await fetchBlob(remoteSource);
  await set(remoteSource.uri, blob, downloads).catch(error =>
    console.warn(`download ${key} was not stored`, error),
  );
  return blob;
}

// A data URL is released with the component that holds it, which an object URL is not.
const readDataUrl = blob =>
  new Promise(resolve => {
    const reader = new FileReader();
    reader.addEventListener('loadend', () => resolve(reader.result));
    reader.readAsDataURL(blob);
  });

// An <img> cannot send the Authorization header, so the image is fetched first.
async function getDataUrl(key, remoteSource) {
  const blob =
    (await findStoredBlob(key, remoteSource)) ??
    (await fetchBlob(remoteSource).catch(() => null));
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
  keepDownload: (key, remoteSource) =>
    loadAndKeepBlob(key, remoteSource).then(Boolean, () => false),
  removeDownload: ({ uri }) => del(uri, downloads),
  openPdf: async (key, remoteSource, fileName) =>
    saveBlob(await loadAndKeepBlob(key, remoteSource), fileName),
  async getSource(key, remoteSource) {
    const uri = await getDataUrl(key, remoteSource);
    return uri && { uri };
  },
};
