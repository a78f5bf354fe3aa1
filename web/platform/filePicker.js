import { createDownloadError } from '../../src/utils/downloadError.js';
import { chooseFiles } from './chooseFiles.js';

const OBJECT_URL_LIFETIME_MS = 60_000;

function throwOfflineError() {
  throw createDownloadError(0);
}

export const filePicker = {
  async pickSpreadsheet() {
    // `accept` includes .xls, so that the server's error can explain the conversion.
    const [file] = await chooseFiles({ accept: '.xlsx,.xls,.csv,.tsv,.txt' });
    return file ? { name: file.name, size: file.size, file } : null;
  },
  async saveDownload({ uri, headers, fileName }) {
    const response = await fetch(uri, { headers }).catch(throwOfflineError);
    if (!response.ok) {
      throw createDownloadError(response.status);
    }
    const href = URL.createObjectURL(
      await response.blob().catch(throwOfflineError),
    );
    Object.assign(document.createElement('a'), {
      href,
      download: fileName,
    }).click();
    setTimeout(() => URL.revokeObjectURL(href), OBJECT_URL_LIFETIME_MS);
  },
};
