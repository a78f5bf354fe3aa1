import { runSeeds } from './runSeeds.js';

for await (const report of runSeeds(process.argv.slice(2).map(Number))) {
  process.send(report);
}
