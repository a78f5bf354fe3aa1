import { test } from 'node:test';
import { listUnbilledPeriods } from '@estatecrew/domain/charges/rules.js';
import { expect } from 'expect';

const MONTHLY = { rates: [{ fromPeriod: '2026-01' }], intervalMonths: 1 };
const QUARTERLY = { ...MONTHLY, intervalMonths: 3 };
const RUNS = [
  { period: '2027-01' },
  { period: '2027-02', undoneAt: '2027-02-02T00:00:00.000Z' },
  { period: '2027-03' },
];

for (const [description, fields, expected] of [
  ['skipped and undone months', {}, ['2027-02', '2027-04', '2027-05']],
  [
    'no closed month',
    { closedThroughPeriod: '2027-03' },
    ['2027-04', '2027-05'],
  ],
  [
    'only months in which a charge is due',
    { charges: [QUARTERLY] },
    ['2027-04'],
  ],
  ['only this month before the first run', { runs: [] }, ['2027-05']],
  ['nothing without charges', { charges: [] }, []],
]) {
  test(`listUnbilledPeriods returns ${description}`, () => {
    expect(
      listUnbilledPeriods({
        charges: [MONTHLY],
        runs: RUNS,
        closedThroughPeriod: null,
        today: '2027-05-03',
        ...fields,
      }),
    ).toEqual(expected);
  });
}
