import {
  CachesDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  moveFile,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { createDownloadError } from '../utils/downloadError.js';

const REQUEST_TIMEOUT_MS = 15_000;

export const DOWNLOAD_DIRECTORY = `${CachesDirectoryPath}/downloads`;

/** Downloads `uri` to `path`, which exists only once the file is complete. */
export async function downloadToPath(
  { uri, headers },
  path,
  readTimeout = REQUEST_TIMEOUT_MS,
) {
  const partialPath = `${path}.partial`;
  await mkdir(path.slice(0, path.lastIndexOf('/')));
  const { statusCode } = await downloadFile({
    fromUrl: uri,
    headers,
    toFile: partialPath,
    cacheable: false,
    connectionTimeout: REQUEST_TIMEOUT_MS,
    readTimeout,
  }).promise.catch(() => ({ statusCode: 0 }));
  if (statusCode !== 200) {
    throw createDownloadError(statusCode);
  }
  await moveFile(partialPath, path);
}

export async function removeIfPresent(path) {
  if (await exists(path)) {
    await unlink(path);
  }
}

export const clearDownloads = () => removeIfPresent(DOWNLOAD_DIRECTORY);

export const toFileUri = path => `file://${encodeURI(path)}`;

/** Reduces users' text to characters that are safe in a path and in a file URI. */
export const toSafeFileName = text =>
  text.replace(/[^\w.\u3400-\u9fff]+/g, '-').slice(-60);
