import { readdirSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { expect } from 'expect';
import { build } from 'vite';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '../../..');
const resolvePath = (...segments) => path.join(ROOT_DIRECTORY, ...segments);

/** Bundles with Vite's `config`, and returns the top-level names of every file that it loaded. */
async function listLoadedRoots(config) {
  const roots = new Set();
  const recorder = {
    name: 'record-modules',
    moduleParsed({ id }) {
      roots.add(path.relative(ROOT_DIRECTORY, id).split(path.sep)[0]);
    },
  };
  const outputDirectory = await mkdtemp(
    path.join(tmpdir(), 'estatecrew-build-'),
  );
  try {
    await build({
      ...config,
      logLevel: 'error',
      plugins: [recorder],
      build: { ...config.build, outDir: outputDirectory, minify: false },
    });
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
  return [...roots];
}

test('the browser build holds nothing from dev/ or the server', async () => {
  const roots = await listLoadedRoots({
    configFile: resolvePath('vite.config.js'),
  });
  expect(roots).toEqual(expect.arrayContaining(['web', 'src', 'domain']));
  expect(roots).not.toContain('dev');
  expect(roots).not.toContain('backend');
});

test('the server and its migrations import nothing from dev/ or the app', async () => {
  const migrationPaths = readdirSync(resolvePath('backend/migrations'))
    .filter(name => name.endsWith('.js'))
    .map(name => resolvePath('backend/migrations', name));
  const roots = await listLoadedRoots({
    configFile: false,
    root: ROOT_DIRECTORY,
    ssr: { noExternal: ['@estatecrew/domain'] },
    build: {
      ssr: true,
      rolldownOptions: {
        input: [resolvePath('backend/server.js'), ...migrationPaths],
      },
    },
  });
  expect(roots).toEqual(expect.arrayContaining(['backend', 'domain']));
  expect(roots).not.toContain('dev');
  expect(roots).not.toContain('src');
});
