import { errorCodes, pick, types } from '@react-native-documents/picker';
import { createLocalId } from '../utils/localIds.js';
import { rethrowAs } from './adapterError.js';
import { DOWNLOAD_DIRECTORY, downloadToPath, toSafeFileName } from './files.js';
import { shareFile } from './shareFile.js';

export const filePicker = {
  async pickSpreadsheet() {
    try {
      const [{ uri, name, size, type }] = await pick({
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
      return error.code === errorCodes.OPERATION_CANCELED
        ? null
        : rethrowAs('file_unavailable', 'pick')(error);
    }
  },
  async saveDownload({ fileName, ...source }) {
    const path = `${DOWNLOAD_DIRECTORY}/${createLocalId()}/${toSafeFileName(fileName)}`;
    await downloadToPath(source, path);
    await shareFile(path, fileName);
  },
};
