import { describe, it } from 'node:test';
import {
  formatLimits,
  gradeValue,
  keepLatestReadings,
  listReadings,
} from '@estatecrew/domain/checks/answers.js';
import { parseDecimal } from '@estatecrew/domain/core/decimals.js';
import {
  getLatestOccurrence,
  getNextOccurrence,
} from '@estatecrew/domain/checks/recurrence.js';
import { sortInWalkingOrder } from '@estatecrew/domain/checks/rounds/progress.js';
import { expect } from 'expect';
import fc from 'fast-check';

describe('parseDecimal', () => {
  const canonicalTexts = [
    ['0,35', '0.35'],
    [' 0.350 ', '0.350'],
    ['0,350', '0.350'],
    ['０。３５', '0.35'],
    ['０，３５', '0.35'],
    ['.5', '0.5'],
    ['7.', '7'],
    ['007', '7'],
    ['0', '0'],
    ['-0.0', '0.0'],
    ['−4,5', '-4.5'],
    ['+12', '12'],
    ['1.250', '1.250'],
    ['1,250.5', '1250.5'],
    ['1.250,5', '1250.5'],
    ['1\u00a0250,5', '1250.5'],
    ['1,250,000', '1250000'],
  ];
  for (const [input, text] of canonicalTexts) {
    it(`reads "${input}" as ${text}`, () => {
      expect(parseDecimal(input)).toEqual({ text, value: Number(text) });
    });
  }

  it('rejects text, and a comma that may separate thousands', () => {
    for (const input of [
      '',
      '-',
      '.',
      'low',
      '0.3 MPa',
      '1e3',
      '0x10',
      'Infinity',
      '1.2.3',
      '3 5',
      '9'.repeat(16),
    ]) {
      expect([input, parseDecimal(input)]).toEqual([
        input,
        { errorCode: 'not_a_number' },
      ]);
    }
    expect(parseDecimal('1,250')).toEqual({ errorCode: 'ambiguous_number' });
  });

  it('gives an error code or a canonical text that parses to itself', () => {
    const inputs = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.string({ unit: fc.constantFrom(...'0159.,- \n') }),
    );
    const property = fc.property(inputs, input => {
      const { errorCode, value, text } = parseDecimal(input);
      return (
        Boolean(errorCode) ||
        (Number.isFinite(value) && parseDecimal(text).text === text)
      );
    });
    fc.assert(property, { seed: 4, numRuns: 2000 });
  });
});

describe('gradeValue', () => {
  const gradeReadings = (limits, values) =>
    values.map(
      value => gradeValue({ answer: 'number', ...limits }, value).pass,
    );

  it('includes both limits', () => {
    expect(
      gradeReadings({ min: 0.3, max: 0.6 }, ['0.29', '0,3', '0.60', '0.61']),
    ).toEqual([false, true, true, false]);
  });

  it('takes zero and negative readings as values, and zero as a limit', () => {
    const values = ['-5', '0', '5'];
    expect(gradeReadings({ min: 0, max: null }, values)).toEqual([
      false,
      true,
      true,
    ]);
    expect(gradeReadings({ min: null, max: 0 }, values)).toEqual([
      true,
      true,
      false,
    ]);
    expect(gradeReadings({ min: null, max: null }, values)).toEqual([
      true,
      true,
      true,
    ]);
  });
});

describe('recurrence', () => {
  it('moves a monthly day to the end of a shorter month', () => {
    const schedule = { frequency: 'monthly', dayOfMonth: 31 };
    expect(
      ['2027-02-01', '2028-02-01', '2028-03-01', '2028-04-01'].map(date =>
        getNextOccurrence(schedule, date),
      ),
    ).toEqual(['2027-02-28', '2028-02-29', '2028-03-31', '2028-04-30']);
    expect(getLatestOccurrence(schedule, '2027-03-30')).toBe('2027-02-28');
  });

  it('numbers weekdays from Monday to Sunday', () => {
    expect(
      [1, 4, 7].map(weekday =>
        getNextOccurrence({ frequency: 'weekly', weekday }, '2027-01-07'),
      ),
    ).toEqual(['2027-01-11', '2027-01-07', '2027-01-10']);
  });
});

it('keeps two readings with one label apart', () => {
  const ids = ['inlet', 'outlet'];
  const task = {
    doneAt: '2027-03-10T08:00:00.000Z',
    items: ids.map(id => ({
      id,
      answer: 'number',
      label: 'Pressure',
      unit: 'MPa',
    })),
    answers: ids.map((itemId, index) => ({ itemId, value: String(index) })),
  };
  expect(keepLatestReadings([task, task].flatMap(listReadings))).toMatchObject([
    { value: '0' },
    { value: '1' },
  ]);
});

it('formats a small limit without an exponent', () => {
  expect(formatLimits({ min: -0.000000125, max: 0.0000001 })).toBe(
    '-0.000000125 ~ 0.0000001',
  );
});

it('sorts a round by area, location and code, with numbers in numeric order', () => {
  const tasks = [
    ['Tower 2', 'floor 9', 'EXT-9'],
    ['Tower 2', 'Floor 9', 'EXT-10'],
    ['Tower 2', 'Floor 10', 'EXT-1'],
    ['Tower 10', 'Floor 1', 'EXT-2'],
    [null, 'Gate', 'EXT-3'],
  ].map(([areaName, locationText, deviceCode]) => ({
    areaName,
    locationText,
    deviceCode,
  }));
  expect(sortInWalkingOrder(tasks.toReversed())).toEqual(tasks);
});
