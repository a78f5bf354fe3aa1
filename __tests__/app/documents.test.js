import { mkdirSync, writeFileSync } from 'node:fs';
import { NativeModules } from 'react-native';
import { documentPrinter } from '../../src/platform/documentPrinter.js';
import { filePicker } from '../../src/platform/filePicker.js';
import { photoStore } from '../../src/platform/photoStore.js';
import { SANDBOX_DIRECTORY } from './support/nativeFileSystem.js';
import { getSharedUrl, NativeDocumentPicker } from './support/device.js';

const { HtmlToPdf, ReactNativeFs, RNShare } = NativeModules;
const DOWNLOAD = {
  uri: 'http://127.0.0.1/exports/units',
  headers: {},
  fileName: 'units.xlsx',
};
const PAGE = { title: '收据 ../#12', html: '<p>Paid</p>' };

describe('filePicker', () => {
  test('returns a form part, also when the provider reports no type', async () => {
    const uri = 'content://downloads/7';
    NativeDocumentPicker.pick.mockResolvedValueOnce([
      { uri, name: 'units.csv', type: null, size: 120 },
    ]);
    expect(await filePicker.pickSpreadsheet()).toEqual({
      name: 'units.csv',
      size: 120,
      file: { uri, name: 'units.csv', type: 'application/octet-stream' },
    });
  });

  test('distinguishes cancellation from failure', async () => {
    NativeDocumentPicker.pick
      .mockRejectedValueOnce({ code: 'OPERATION_CANCELED' })
      .mockRejectedValueOnce({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });
    expect(await filePicker.pickSpreadsheet()).toBeNull();
    await expect(filePicker.pickSpreadsheet()).rejects.toMatchObject({
      code: 'file_unavailable',
    });
  });

  test('shares a download under its name, also if its first byte takes 5 minutes', async () => {
    ReactNativeFs.downloadFile.mockImplementationOnce(
      async ({ toFile, readTimeout }) => {
        if (readTimeout < 300_000) {
          throw new Error('timeout');
        }
        writeFileSync(toFile, 'rows');
        return { statusCode: 200 };
      },
    );
    await filePicker.saveDownload(DOWNLOAD);
    expect(getSharedUrl()).toMatch(/^file:\/\/\/.*\/caches\/.*\/units.xlsx$/);
  });

  test('shares nothing when the download is rejected or fails', async () => {
    ReactNativeFs.downloadFile
      .mockResolvedValueOnce({ statusCode: 403 })
      .mockRejectedValueOnce(new Error('timeout'));
    await expect(filePicker.saveDownload(DOWNLOAD)).rejects.toMatchObject({
      code: 'forbidden',
    });
    await expect(filePicker.saveDownload(DOWNLOAD)).rejects.toMatchObject({
      code: 'offline',
    });
    expect(RNShare.open).not.toHaveBeenCalled();
  });
});

describe('PDF documents', () => {
  test('stores a picked PDF for the upload', async () => {
    const directory = `${SANDBOX_DIRECTORY}/caches/picked file`;
    mkdirSync(directory, { recursive: true });
    writeFileSync(`${directory}/document.pdf`, '%PDF-');
    NativeDocumentPicker.pick.mockResolvedValueOnce([
      {
        uri: 'content://downloads/8',
        name: 'lift.pdf',
        type: 'application/pdf',
        size: 5,
      },
    ]);
    NativeDocumentPicker.keepLocalCopy.mockResolvedValueOnce([
      {
        status: 'success',
        localUri: encodeURI(`file://${directory}/document.pdf`),
      },
    ]);
    await photoStore.save('picked', (await filePicker.pickPdf()).file);
    expect(await photoStore.getUploadFile('picked')).not.toBeNull();
  });

  test('shares a PDF under its title, and downloads it only once', async () => {
    ReactNativeFs.downloadFile.mockImplementationOnce(async ({ toFile }) => {
      writeFileSync(toFile, '%PDF-');
      return { statusCode: 200 };
    });
    const source = { uri: 'http://127.0.0.1/media/remote', headers: {} };
    await photoStore.openPdf('remote', source, 'Lift.pdf');
    await photoStore.openPdf('remote', source, 'Lift 3.pdf');
    expect(getSharedUrl()).toMatch(/\/Lift-3.pdf$/);
    expect(ReactNativeFs.downloadFile).toHaveBeenCalledTimes(1);
  });
});

describe('documentPrinter', () => {
  test('shares a PDF with a safe name, and accepts a dismissed share sheet', async () => {
    HtmlToPdf.convert.mockImplementationOnce(async ({ fileName }) => ({
      filePath: `/cache/${fileName}.pdf`,
    }));
    RNShare.open.mockResolvedValueOnce({ success: false, message: 'CANCELED' });
    await documentPrinter.printDocument(PAGE);
    expect(HtmlToPdf.convert.mock.lastCall[0].html).toBe(PAGE.html);
    expect(decodeURI(getSharedUrl())).toBe(
      'file:///cache/EstateCrew-收据-..-12.pdf',
    );
  });

  test('reports a failed conversion', async () => {
    HtmlToPdf.convert.mockRejectedValueOnce(new Error('PDF_CONVERSION_ERROR'));
    await expect(documentPrinter.printDocument(PAGE)).rejects.toMatchObject({
      code: 'share_failed',
    });
  });
});
