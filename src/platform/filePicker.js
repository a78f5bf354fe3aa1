import { MINUTE_MS } from '@estatecrew/domain/core/time.js';
import {
  errorCodes,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { createLocalId } from '../utils/localIds.js';
import { rethrowAs } from './adapterError.js';
import { DOWNLOAD_DIRECTORY, downloadToPath, toSafeFileName } from './files.js';
import { shareFile } from './shareFile.js';
import { trackSystemScreen } from './systemScreens.js';

// The server sends no byte of a workbook until it is complete. The default `readTimeout` is 15 s.
const EXPORT_READ_TIMEOUT_MS = 10 * MINUTE_MS;

const pickFiles = trackSystemScreen(pick);

const ignoreCancellation = error =>
  error.code === errorCodes.OPERATION_CANCELED
    ? null
    : rethrowAs('file_unavailable', 'pick')(error);

/** The picked address is valid only briefly, so the file is copied for `photoStore.save`. */
async function pickAndCopyPdf() {
  const [{ uri, name, size }] = await pickFiles({ type: [types.pdf] });
  const [{ localUri, copyError }] = await keepLocalCopy({
    files: [{ uri, fileName: 'document.pdf' }],
    destination: 'cachesDirectory',
  });
  if (!localUri) {
    throw new Error(copyError);
  }
  return {
    name,
    size,
    file: { path: decodeURIComponent(localUri.replace(/^file:\/+/, '/')) },
  };
}

export const filePicker = {
  async pickSpreadsheet() {
    try {
      const [{ uri, name, size, type }] = await pickFiles({
        type: [types.xlsx, types.xls, types.csv, types.plainText],
      });
      // A provider may report neither name nor type, and Android rejects a form part without a type.
      const file = {
        uri,
        name: name ?? 'spreadsheet',
        type: type ?? 'application/octet-stream',
      };
      return { name: file.name, size, file };
    } catch (error) {
      return ignoreCancellation(error);
    }
  },
  pickPdf: () => pickAndCopyPdf().catch(ignoreCancellation),
  async saveDownload({ fileName, ...source }) {
    const path = `${DOWNLOAD_DIRECTORY}/${createLocalId()}/${toSafeFileName(fileName)}`;
    await downloadToPath(source, path, EXPORT_READ_TIMEOUT_MS);
    await shareFile(path, fileName);
  },
};
