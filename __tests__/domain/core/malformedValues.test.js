import { describe, it } from 'node:test';
import { parsePhone } from '@estatecrew/domain/accounts/phones.js';
import { parseDecimal } from '@estatecrew/domain/core/decimals.js';
import { DomainError } from '@estatecrew/domain/core/errors.js';
import {
  defineBooleanField,
  defineDateField,
  defineInstantField,
  defineObjectField,
  parseInput,
  definePhotoKeysField,
} from '@estatecrew/domain/core/fields.js';
import { MAX_AMOUNT_CENTS } from '@estatecrew/domain/money/money.js';
import { parseMoney } from '@estatecrew/domain/money/parseMoney.js';
import { definePeriodField } from '@estatecrew/domain/billing/rules.js';
import { entitySheets } from '@estatecrew/domain/spreadsheets/registry.js';
import { isPlaceholder } from '@estatecrew/domain/imports/cells.js';
import { parseSheets } from '@estatecrew/domain/imports/rows.js';
import { defineTimeOfDayField } from '@estatecrew/domain/patrol/fields.js';
import { commands } from '@estatecrew/domain/registry.js';
import { expect } from 'expect';
import fc from 'fast-check';
import {
  dateTextArbitrary,
  EDGE_VALUES,
  numberTextArbitrary,
  textArbitrary,
} from '../../support/malformedValues.js';

const assertProperty = (...parameters) =>
  fc.assert(fc.property(...parameters), { seed: 8, numRuns: 1000 });

/** Returns the result of `parse`, or null if it rejects its input. Any other error is rethrown. */
function parseOrReject(parse) {
  try {
    return parse();
  } catch (error) {
    if (error instanceof DomainError && error.status < 500) {
      return null;
    }
    throw error;
  }
}

const parseField = (field, value) =>
  parseOrReject(
    () => parseInput(defineObjectField({ value: field }), { value }).value,
  );

const isCalendarDate = text => new Date(text).toJSON()?.slice(0, 10) === text;

describe('schemas', () => {
  it('parses or rejects every edge value in every field of every command', () => {
    for (const { schema } of Object.values(commands)) {
      for (const field of Object.keys(schema.fields)) {
        const fieldSchema = schema.pick([field]);
        expect(() =>
          EDGE_VALUES.forEach(value =>
            parseOrReject(() => parseInput(fieldSchema, { [field]: value })),
          ),
        ).not.toThrow();
      }
    }
  });

  it('reads null as absent in an optional list or flag, and rejects it in a required one', () => {
    const shape = {
      photoKeys: definePhotoKeysField(),
      isMocked: defineBooleanField(),
    };
    const input = { photoKeys: null, isMocked: null };
    expect(parseInput(defineObjectField(shape), input)).toStrictEqual({});
    const editSchema = defineObjectField({
      photoKeys: definePhotoKeysField().required(),
    }).partial();
    expect(() => parseInput(editSchema, input)).toThrow('photoKeys: required');
  });

  for (const [text, expected] of [
    ['2027-03-10T16:00+08:00', '2027-03-10T08:00:00.000Z'],
    ['2027-03-10T16:00:00+0800', '2027-03-10T08:00:00.000Z'],
    ['2027-03-10T08:00:00.123456+00:00', '2027-03-10T08:00:00.123Z'],
    ['9999-01-01T00:00:00Z', '9999-01-01T00:00:00.000Z'],
    ['2027-02-30T08:00:00Z', null],
    ['2027-03-10T08:00:00', null],
  ]) {
    it(`reads the instant ${text} as ${expected}`, () => {
      expect(parseField(defineInstantField(), text)).toBe(expected);
    });
  }
});

describe('parsers on malformed text', () => {
  const numberArbitrary = fc.oneof(numberTextArbitrary, textArbitrary);
  const dateArbitrary = fc.oneof(dateTextArbitrary, textArbitrary);

  it('gives whole minor units within the limit, or a cause', () => {
    assertProperty(
      numberArbitrary,
      fc.constantFrom('USD', 'JPY', 'KWD'),
      fc.constantFrom('en-US', 'de-DE', 'zh-CN'),
      (text, currency, locale) => {
        const { value, code } = parseMoney(text, { currency, locale });
        return code
          ? value === undefined
          : Number.isInteger(value) && value >= 1 && value <= MAX_AMOUNT_CENTS;
      },
    );
  });

  it('gives a reading whose canonical text parses to itself, or a cause', () => {
    assertProperty(numberArbitrary, input => {
      const { value, text, errorCode } = parseDecimal(input);
      return (
        Boolean(errorCode) ||
        (Number.isFinite(value) && parseDecimal(text).value === value)
      );
    });
  });

  for (const [name, field, isValid] of [
    ['date', defineDateField(), isCalendarDate],
    [
      'instant',
      defineInstantField(),
      (value, text) =>
        new Date(value).toJSON() === value &&
        isCalendarDate(text.trim().slice(0, 10)),
    ],
    ['period', definePeriodField(), value => isCalendarDate(`${value}-01`)],
    [
      'time of day',
      defineTimeOfDayField(),
      value => value.length === 5 && value < '24:00',
    ],
  ]) {
    it(`gives an existing ${name}, or a rejection`, () => {
      assertProperty(fc.oneof(dateArbitrary, numberTextArbitrary), text => {
        const value = parseField(field, text);
        return value === null || isValid(value, text);
      });
    });
  }

  it('gives a phone number in E.164, or a rejection', () => {
    assertProperty(
      numberArbitrary,
      fc.constantFrom('CN', 'US', 'zz', null),
      (text, country) => {
        const phone = parseOrReject(() => parsePhone(text, country));
        return phone === null || /^\+\d+$/.test(phone);
      },
    );
  });

  const cellArbitrary = fc.oneof(
    numberArbitrary,
    dateArbitrary,
    fc.double(),
    fc.integer(),
    fc.date(),
    fc.constantFrom(null, true, false),
  );
  const project = {
    country: 'CN',
    currency: 'CNY',
    timeZone: 'Asia/Shanghai',
    locale: 'zh-CN',
  };

  /** Calls `checkResult(result, cellsByHeader)` for sheets of one random row under the importer's field names. */
  function assertParsedRows(importer, checkResult) {
    const headers = importer.columns.map(({ field }) => field);
    const size = { minLength: headers.length, maxLength: headers.length + 1 };
    assertProperty(fc.array(cellArbitrary, size), cells => {
      const rows = [
        { rowNumber: 1, cells: headers },
        { rowNumber: 2, cells },
      ];
      checkResult(
        parseSheets(importer, [{ name: null, rows }], { project }),
        new Map(headers.map((header, index) => [header, cells[index]])),
      );
    });
  }

  const { bankLines, ...columnSheets } = entitySheets;

  for (const { entity, importer } of Object.values(columnSheets).filter(
    sheet => sheet.importer,
  )) {
    it(`gives each cell of imported ${entity} either a valid value or an error`, () => {
      assertParsedRows(importer, ({ layout, rows, columnErrors }, cells) => {
        expect(columnErrors).toEqual([]);
        // An optional column is not chosen if its cells are of another kind.
        const chosenFields = layout.fields.filter(({ header }) =>
          cells.has(header),
        );
        expect(chosenFields).not.toHaveLength(0);
        for (const { values, errors } of rows.filter(row => !row.skipReason)) {
          const invalidFields = chosenFields.filter(({ field, header }) => {
            if (!(field in values)) {
              return !errors.some(error => error.field === field && error.code);
            }
            const { schema } = importer.columns.find(
              column => column.field === field,
            );
            // An empty cell is null even in a required column, since it changes no stored record.
            const isEmpty =
              values[field] === null && isPlaceholder(cells.get(header));
            return !isEmpty && schema && !schema.isValidSync(values[field]);
          });
          expect(
            invalidFields.map(({ field }) => [field, values[field]]),
          ).toEqual([]);
        }
      });
    });
  }

  it('makes a valid transfer of each bank row, or says why not', () => {
    assertParsedRows(bankLines.importer, ({ rows, columnErrors }) => {
      const errors = [...columnErrors, ...rows.flatMap(row => row.errors)];
      expect(errors.filter(({ code }) => !code)).toEqual([]);
      for (const { values } of rows.filter(
        row => !row.skipReason && row.errors.length === 0,
      )) {
        expect(Number.isSafeInteger(values.amountCents)).toBe(true);
        expect(values.amountCents).toBeGreaterThan(0);
        expect(values.date).toMatch(/^\d{4}-\d\d-\d\d$/);
      }
    });
  });
});
