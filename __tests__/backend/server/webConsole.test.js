import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';
import { brotliCompressSync } from 'node:zlib';
import { expect } from 'expect';
import { createWebConsole } from '../../../backend/routes/webConsole.js';
import { startTestServer } from '../../support/server.js';

const PAGE = '<!doctype html><title>EstateCrew</title>';

const serveConsole = buildDirectory =>
  startTestServer({
    backend: 'memory',
    webHandler: createWebConsole(buildDirectory),
  });

describe('web console', () => {
  let buildDirectory;
  let server;
  before(async () => {
    buildDirectory = await mkdtemp(path.join(tmpdir(), 'estatecrew-build-'));
    await mkdir(path.join(buildDirectory, 'assets'));
    await writeFile(path.join(buildDirectory, 'index.html'), PAGE);
    await writeFile(
      path.join(buildDirectory, 'assets/main-1a2b.js'),
      'void 0;'.repeat(1000),
    );
    server = await serveConsole(buildDirectory);
  });
  after(() =>
    Promise.all([server.close(), rm(buildDirectory, { recursive: true })]),
  );

  for (const url of ['/', '/app', '/app/', '/app/orders/1?tab=done']) {
    it(`responds to ${url} with the page, revalidated and limited to its own origin`, async () => {
      const response = await fetch(server.url + url);
      expect(await response.text()).toBe(PAGE);
      expect(response.headers.get('cache-control')).toBe('no-cache');
      const policy = response.headers.get('content-security-policy');
      expect(policy.split(';')).toEqual(
        expect.arrayContaining([
          "default-src 'none'",
          "script-src 'self'",
          "connect-src 'self'",
          "frame-ancestors 'none'",
        ]),
      );
      expect(policy).not.toMatch(/\*|https?:|unsafe/);
    });
  }

  it('serves assets compressed and immutable', async () => {
    const { headers } = await fetch(`${server.url}/app/assets/main-1a2b.js`);
    expect(headers.get('cache-control')).toBe(
      'public, max-age=31536000, immutable',
    );
    expect(headers.get('content-encoding')).toMatch(/^(gzip|br)$/);
  });

  it('serves a precompressed script only to a client that accepts Brotli', async () => {
    const file = path.join(buildDirectory, 'assets/index-3c4d.js');
    await writeFile(file, 'plain');
    await writeFile(`${file}.br`, brotliCompressSync('precompressed'));
    for (const [encoding, expectedText] of [
      ['gzip, br', 'precompressed'],
      ['gzip', 'plain'],
    ]) {
      const response = await fetch(`${server.url}/app/assets/index-3c4d.js`, {
        headers: { 'Accept-Encoding': encoding },
      });
      expect(await response.text()).toBe(expectedText);
      expect(Object.fromEntries(response.headers)).toMatchObject({
        'cache-control': 'public, max-age=31536000, immutable',
        'content-type': 'text/javascript; charset=utf-8',
        vary: 'Accept-Encoding',
      });
    }
  });

  it('responds to a missing asset with an uncached 404', async () => {
    const { status, headers } = await fetch(`${server.url}/app/assets/old.js`);
    expect([status, headers.get('cache-control')]).toEqual([404, 'no-store']);
  });

  it('serves the API without a build, and names the build command', async t => {
    const { url, close } = await serveConsole(
      path.join(buildDirectory, 'absent'),
    );
    t.after(close);
    const page = await fetch(`${url}/app/`);
    expect(page.status).toBe(404);
    expect(await page.text()).toContain('npm run build:web');
    expect((await fetch(`${url}/health`, { method: 'HEAD' })).status).toBe(200);
  });
});
