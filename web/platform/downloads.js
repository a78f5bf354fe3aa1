import { createDownloadError } from '../../src/utils/downloadError.js';

const OBJECT_URL_LIFETIME_MS = 60_000;

function throwOfflineError() {
  throw createDownloadError(0);
}

export async function fetchBlob({ uri, headers }) {
  const response = await fetch(uri, { headers }).catch(throwOfflineError);
  if (!response.ok) {
    throw createDownloadError(response.status);
  }
  return response.blob().catch(throwOfflineError);
}

export function saveBlob(blob, fileName) {
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement('a'), {
    href,
    download: fileName,
  }).click();
  setTimeout(() => URL.revokeObjectURL(href), OBJECT_URL_LIFETIME_MS);
}
