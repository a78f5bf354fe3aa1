import { readFileSync } from 'node:fs';
import { describe, it } from 'node:test';
import { expect } from 'expect';
import { buildDocument, DOCUMENT_URL } from '../../openapi/document.js';
import { listRoutes } from '../../support/routes/listRoutes.js';
import { startTestServer } from '../../support/server.js';

describe('docs/openapi.json', () => {
  const stored = JSON.parse(readFileSync(DOCUMENT_URL));

  it('describes exactly the routes of the router', () => {
    const routes = Object.entries(stored.paths).flatMap(([path, operations]) =>
      Object.keys(operations).map(
        method => `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`,
      ),
    );
    expect(routes.sort()).toEqual(listRoutes());
  });

  it('equals what `npm run docs:api` writes', async testContext => {
    const server = await startTestServer();
    testContext.after(server.close);
    expect(stored).toEqual(JSON.parse(await buildDocument(server.models)));
  });
});
