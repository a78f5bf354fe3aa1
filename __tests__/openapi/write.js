import { writeFile } from 'node:fs/promises';
import { format } from 'prettier';
import { startTestServer } from '../support/server.js';
import { buildDocument, DOCUMENT_URL } from './document.js';

const server = await startTestServer();
const text = await buildDocument(server.models).finally(server.close);
await writeFile(DOCUMENT_URL, await format(text, { parser: 'json' }));
