import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { formatFailure } from './runSeeds.js';

// Each batch has its own process and database, which keeps cron's pass over all projects short.
const MAX_BATCH_SIZE = 50;
// A large young generation, collected on one thread, costs the least CPU time.
const WORKER_FLAGS = [
  '--min-semi-space-size=64',
  '--max-semi-space-size=64',
  '--single-threaded-gc',
];

const { values } = parseArgs({
  options: {
    seeds: { type: 'string', default: '20' },
    'first-seed': { type: 'string', default: '1' },
    jobs: {
      type: 'string',
      default: String(Math.ceil(availableParallelism() / 2)),
    },
  },
});

function getIntegerOption(name, minimum) {
  if (!/^\d+$/.test(values[name]) || Number(values[name]) < minimum) {
    console.error(
      `--${name} must be an integer of at least ${minimum}, not ${values[name]}`,
    );
    process.exit(2);
  }
  return Number(values[name]);
}

const seedCount = getIntegerOption('seeds', 1);
const firstSeed = getIntegerOption('first-seed', 0);
const jobCount = getIntegerOption('jobs', 1);
const batchSize = Math.min(MAX_BATCH_SIZE, Math.ceil(seedCount / jobCount));
const remainingSeeds = Array.from({ length: seedCount }, (_, index) =>
  String(firstSeed + index),
);
const totals = {};
let passedCount = 0;

function addReport(report) {
  if (report.problems.length > 0) {
    console.log(formatFailure(report));
  } else {
    passedCount++;
  }
  for (const [name, count] of Object.entries(report.counts)) {
    totals[name] = (totals[name] ?? 0) + count;
  }
}

async function runBatches() {
  while (remainingSeeds.length > 0) {
    const seeds = remainingSeeds.splice(0, batchSize);
    const worker = fork(new URL('./worker.js', import.meta.url), seeds, {
      execArgv: WORKER_FLAGS,
    });
    worker.on('message', addReport);
    const [exitCode] = await once(worker, 'close');
    console.log(
      `Seeds ${seeds[0]} to ${seeds.at(-1)} ${exitCode === 0 ? 'ran' : 'crashed'}`,
    );
  }
}

await Promise.all(Array.from({ length: jobCount }, runBatches));
for (const name of Object.keys(totals).sort()) {
  console.log(name.padEnd(44), totals[name]);
}
console.log(`${passedCount} of ${seedCount} seeds passed`);
process.exitCode = passedCount === seedCount ? 0 : 1;
