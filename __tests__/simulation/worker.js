import { runSeeds } from './runSeeds.js';

process.send(await runSeeds(process.argv.slice(2).map(Number)));
