import { it } from 'node:test';
import { expect } from 'expect';
import { formatFailure, runSeeds } from '../../simulation/runSeeds.js';

it('loses, doubles and leaks nothing in the fault simulation', async () => {
  for await (const report of runSeeds([1, 2, 3, 4])) {
    expect(report.problems.length > 0 ? formatFailure(report) : '').toBe('');
    expect(report.counts['outcomes.applied']).toBeGreaterThan(20);
  }
});
