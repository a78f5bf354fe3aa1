import { describe, it } from 'node:test';
import {
  decodeColumns,
  encodeColumns,
} from '@estatecrew/domain/core/columns.js';
import { deriveId } from '@estatecrew/domain/core/ids.js';
import { expect } from 'expect';
import fc from 'fast-check';

const OPTIONS = { seed: 9, numRuns: 300 };
const IDS = [1, 2, 3].map(number => deriveId(number));

const transmitValue = value =>
  decodeColumns(JSON.parse(JSON.stringify(encodeColumns(value))));

// Comparing the texts also compares the order of keys.
const assertRoundTrip = value =>
  expect(JSON.stringify(transmitValue(value))).toBe(JSON.stringify(value));

// Few keys and literals, so that values recur within and between columns.
const { recurringValue } = fc.letrec(tie => ({
  recurringValue: fc.oneof(
    { maxDepth: 3 },
    fc.constantFrom(
      ...IDS,
      IDS[0].toUpperCase(),
      `${IDS[0]}\n`,
      '2026-03-01T08:00:00.000Z',
      ...['', '1', 0, 1, -1, false, null],
    ),
    fc.uuid(),
    fc.array(tie('recurringValue'), { maxLength: 4 }),
    fc.dictionary(
      fc.constantFrom('id', 'at', '0', 'length', 'constructor', '__proto__'),
      fc.option(tie('recurringValue'), { nil: undefined }),
    ),
  ),
}));

describe('column encoding', () => {
  it('restores any JSON value', () => {
    fc.assert(fc.property(fc.jsonValue(), assertRoundTrip), OPTIONS);
  });

  it('restores values that recur within and between columns', () => {
    fc.assert(fc.property(fc.array(recurringValue), assertRoundTrip), OPTIONS);
  });

  it('holds a recurring key, text or id once', () => {
    const records = IDS.map(id => ({ id, ownerId: IDS[0], status: 'Pending' }));
    const text = JSON.stringify(encodeColumns(records));
    for (const part of ['ownerId', 'Pending', IDS[0].slice(-12)]) {
      expect(text.split(part)).toHaveLength(2);
    }
  });
});
