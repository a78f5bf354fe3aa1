// Runs, one after the other, the files of TEST_PLAN that no other worker has taken.
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { after, describe } from 'node:test';
import { pathToFileURL } from 'node:url';

const environment = { ...process.env };
const { files, claimDirectory } = JSON.parse(process.env.TEST_PLAN);

function claimFile(index) {
  try {
    mkdirSync(path.join(claimDirectory, `${index}`));
    return true;
  } catch (error) {
    if (error.code === 'EEXIST') {
      return false;
    }
    throw error;
  }
}

/** Declares the tests and hooks of `file` in a suite, and resolves once its tests have ended. */
const runFile = file =>
  new Promise(resolve => {
    describe(file, async () => {
      // It precedes the file's own hooks, whose failure would skip it.
      after(() => resolve());
      await import(pathToFileURL(file));
    });
  });

for (const [index, file] of files.entries()) {
  if (claimFile(index)) {
    await runFile(file);
    // A build with Vite sets NODE_ENV.
    Object.keys(process.env).forEach(name => delete process.env[name]);
    Object.assign(process.env, environment);
  }
}
