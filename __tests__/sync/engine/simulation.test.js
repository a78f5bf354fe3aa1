import { readdirSync, readFileSync } from 'node:fs';
import { it } from 'node:test';
import { commands } from '@estatecrew/domain/registry.js';
import { expect } from 'expect';
import { formatFailure, runSeeds } from '../../simulation/runSeeds.js';

const WORK_URL = new URL('../../simulation/work/', import.meta.url);
// The app never queues these. `updateMember` is among the faults.
const UNSIMULATED_COMMANDS = [
  'createReportLink',
  'ignoreBankLines',
  'postBankLines',
  'reversePayment',
  'setResidentSettings',
  'shareTrackingLink',
  'updateMember',
];

it('has work for every command that the app can queue', () => {
  const importedNames = readdirSync(WORK_URL)
    .map(name => readFileSync(new URL(name, WORK_URL), 'utf8'))
    .flatMap(text => text.match(/(?<=import \{)[^}]*/g) ?? [])
    .flatMap(names => names.match(/\w+/g));
  expect(
    Object.keys(commands)
      .filter(name => !importedNames.includes(name))
      .sort(),
  ).toEqual(UNSIMULATED_COMMANDS);
});

it('loses, doubles and leaks nothing in the fault simulation', async () => {
  for await (const report of runSeeds([1, 2, 3, 4])) {
    expect(report.problems.length > 0 ? formatFailure(report) : '').toBe('');
    expect(report.counts['outcomes.applied']).toBeGreaterThan(20);
  }
});
