import {
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readdir,
  readFile,
} from '@dr.pogodin/react-native-fs';
import AsyncLock from 'async-lock';
import { rethrowAs } from './adapterError.js';
import {
  DOWNLOAD_DIRECTORY,
  downloadToPath,
  removeIfPresent,
  toFileUri,
  toSafeFileName,
} from './files.js';
import { shareFile } from './shareFile.js';

// The system purges neither this directory nor its files. Its absolute path changes with an iOS update.
const PHOTO_DIRECTORY = `${DocumentDirectoryPath}/photos`;
const EXTENSION = '.jpg';
const downloadLock = new AsyncLock();

const getPhotoPath = key => `${PHOTO_DIRECTORY}/${key}${EXTENSION}`;

// The last segment of `uri` holds the key and the size.
const getDownloadPath = ({ uri }) =>
  `${DOWNLOAD_DIRECTORY}/${toSafeFileName(uri.split('/').at(-1))}${EXTENSION}`;

/** The path of the device's own copy, or else of a download. */
async function loadPath(key, remoteSource) {
  if (await exists(getPhotoPath(key))) {
    return getPhotoPath(key);
  }
  const path = getDownloadPath(remoteSource);
  return downloadLock.acquire(path, async () => {
    if (!(await exists(path))) {
      await downloadToPath(remoteSource, path);
    }
    return path;
  });
}

const findPhotoPath = (key, remoteSource) =>
  loadPath(key, remoteSource).catch(() => null);

export const photoStore = {
  save: (key, { path }) =>
    mkdir(PHOTO_DIRECTORY, { NSURLIsExcludedFromBackupKey: true })
      .then(() => moveFile(path, getPhotoPath(key)))
      .catch(rethrowAs('storage_failed', `saving photo ${key}`)),
  remove: key => removeIfPresent(getPhotoPath(key)),
  async listKeys() {
    const names = (await exists(PHOTO_DIRECTORY))
      ? await readdir(PHOTO_DIRECTORY)
      : [];
    return names.map(name => name.replace(EXTENSION, ''));
  },
  getUploadFile: async key =>
    (await exists(getPhotoPath(key)))
      ? {
          uri: toFileUri(getPhotoPath(key)),
          name: key + EXTENSION,
          type: 'image/jpeg',
        }
      : null,
  keepDownload: (key, remoteSource) =>
    findPhotoPath(key, remoteSource).then(Boolean),
  removeDownload: remoteSource =>
    removeIfPresent(getDownloadPath(remoteSource)),
  async openPdf(key, remoteSource, fileName) {
    // The receiving app takes the type and the title from the file's name.
    const directory = `${DOWNLOAD_DIRECTORY}/${key}`;
    const path = `${directory}/${toSafeFileName(fileName)}`;
    if (!(await exists(path))) {
      const sourcePath = await loadPath(key, remoteSource);
      await mkdir(directory)
        .then(() => copyFile(sourcePath, path))
        .catch(rethrowAs('storage_failed', `copying PDF ${key}`));
    }
    await shareFile(path, fileName);
  },
  async getSource(key, remoteSource) {
    const path = await findPhotoPath(key, remoteSource);
    return path && { uri: toFileUri(path) };
  },
  async getDataUrl(key, remoteSource) {
    const path = await findPhotoPath(key, remoteSource);
    return path && `data:image/jpeg;base64,${await readFile(path, 'base64')}`;
  },
};
