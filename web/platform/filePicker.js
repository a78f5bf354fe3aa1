import { chooseFiles } from './chooseFiles.js';
import { fetchBlob, saveBlob } from './downloads.js';

async function pickFile(accept) {
  const [file] = await chooseFiles({ accept });
  return file ? { name: file.name, size: file.size, file } : null;
}

export const filePicker = {
  // `accept` includes .xls, so that the server's error can explain the conversion.
  pickSpreadsheet: () => pickFile('.xlsx,.xls,.csv,.tsv,.txt'),
  pickPdf: () => pickFile('.pdf'),
  saveDownload: async ({ fileName, ...source }) =>
    saveBlob(await fetchBlob(source), fileName),
};
