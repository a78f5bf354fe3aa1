// Runs the node:test files under the paths in its arguments. `node --test` would start
// a process for each, which spends two seconds on loading the server's modules.
import { mkdtempSync, readdirSync, rmSync, statSync } from 'node:fs';
import { availableParallelism, tmpdir } from 'node:os';
import path from 'node:path';
import { run } from 'node:test';
import { spec } from 'node:test/reporters';
import { parseArgs } from 'node:util';
import { ensureTemplate } from '../support/database.js';

// These take the longest, and start first so that all workers finish together.
const SLOW_FILE_PATTERN =
  /\/(api|server|mail|restores)\/|simulation|Property|Limits/;

const listTestFiles = root =>
  statSync(root).isDirectory()
    ? readdirSync(root, { recursive: true })
        .filter(name => name.endsWith('.test.js'))
        .map(name => path.join(root, name))
    : [root];

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    workers: { type: 'string', default: `${availableParallelism()}` },
  },
});
const files = positionals
  .flatMap(listTestFiles)
  .sort()
  .sort((a, b) => SLOW_FILE_PATTERN.test(b) - SLOW_FILE_PATTERN.test(a));
// Each worker's servers hold up to 20 of PostgreSQL's default 100 connections.
const workerCount = Math.min(Number(values.workers), files.length, 4);
if (!(workerCount > 0)) {
  throw new Error(
    `No test runs with --workers ${values.workers} and paths [${positionals}]`,
  );
}

const claimDirectory = mkdtempSync(path.join(tmpdir(), 'estatecrew-tests-'));
process.once('exit', () => rmSync(claimDirectory, { recursive: true }));
process.env.TEST_PLAN = JSON.stringify({ files, claimDirectory });
process.env.NODE_OPTIONS = `${process.env.NODE_OPTIONS ?? ''} --max-semi-space-size=64`;

await ensureTemplate();
run({
  files: Array(workerCount).fill(path.join(import.meta.dirname, 'worker.js')),
  concurrency: workerCount,
})
  .on('test:fail', () => {
    process.exitCode = 1;
  })
  .compose(spec)
  .pipe(process.stdout);
