import { createPdf } from '../../../dev/demo/pdf.js';

export const PDF = createPdf('Lift certificate');

/** Resolves to the `{ status, body }` of uploading `bytes` under a PDF's name and type. */
export function requestUpload(client, bytes) {
  const form = new FormData();
  form.append(
    'file',
    new Blob([bytes], { type: 'application/pdf' }),
    'file.pdf',
  );
  return client.request('POST', '/media', form);
}

export const uploadPdf = async client =>
  (await requestUpload(client, PDF)).body.key;

export const createDocument = async (manager, fields) =>
  manager.post('/documents', {
    title: 'Lift certificate',
    fileKeys: [await uploadPdf(manager)],
    ...fields,
  });
