import { it } from 'node:test';
import { expect } from 'expect';
import { formatFailure, runSeeds } from '../simulation/runSeeds.js';

it('loses, doubles and leaks nothing in the fault simulation', async () => {
  const reports = await runSeeds([1, 2, 3, 4]);
  const failures = reports.filter(({ problems }) => problems.length > 0);
  expect(failures.map(formatFailure).join('\n')).toBe('');
  for (const { counts } of reports) {
    expect(counts['outcomes.applied']).toBeGreaterThan(20);
  }
});
