import { test } from 'node:test';
import { parsePhoneSearch } from '@estatecrew/domain/core/text.js';
import { formatPaymentReference } from '@estatecrew/domain/units/paymentReferences.js';
import {
  getLabelWords,
  sortByLabelMatch,
} from '@estatecrew/domain/units/unitSearch.js';
import { expect } from 'expect';

test('the exact flat is the first match, also with a word before its building', () => {
  const units = [
    ['7', '1', '5012'],
    ['7', '5', '501'],
    ['5', '7', '501'],
    ['Tower 7', null, '0501'],
  ].map(([building, entrance, room]) => ({
    labelWords: getLabelWords({ building, entrance, room }),
  }));
  expect(sortByLabelMatch(units, '7-501')).toEqual(units.toReversed());
});

test("no wrong or swapped character turns a payment reference into another account's", () => {
  const codes = Array.from({ length: 300_000 }, (_value, index) =>
    formatPaymentReference('RG', index + 1).slice(3),
  );
  const knownCodes = new Set(codes);
  expect(knownCodes.size).toBe(codes.length);
  const mistypedCodes = codes
    .slice(0, 500)
    .flatMap(code =>
      [...code]
        .flatMap((character, index) => [
          ...Array.from(
            '2346789CDFHJKMNPQRTVWXY',
            other => code.slice(0, index) + other + code.slice(index + 1),
          ),
          code.slice(0, index) +
            code.charAt(index + 1) +
            character +
            code.slice(index + 2),
        ])
        .filter(mistyped => mistyped !== code),
    );
  expect(mistypedCodes.filter(code => knownCodes.has(code))).toEqual([]);
});

for (const [search, storedDigits] of [
  ['+65 9123 0012', '91230012'],
  ['+86 139 1234 5678', '13912345678'],
  ['+44 7700 900123', '07700900123'],
]) {
  test(`a search for ${search} finds the national number ${storedDigits}`, () => {
    expect(storedDigits).toContain(parsePhoneSearch(search));
  });
}
