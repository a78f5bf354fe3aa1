import { describe, it } from 'node:test';
import { computeAreaCharge } from '@estatecrew/domain/billing/generation.js';
import {
  formatDecimal,
  formatMoney,
  MAX_AMOUNT_CENTS,
} from '@estatecrew/domain/money/money.js';
import { parseMoney } from '@estatecrew/domain/money/parseMoney.js';
import { expect } from 'expect';
import fc from 'fast-check';

const SEED = { seed: 5 };

describe('parseMoney', () => {
  for (const [text, expected, currency = 'USD', locale = 'en-US'] of [
    ['200', 20000],
    ['200.5', 20050],
    ['200,50', 20050],
    ['1,200.50', 120050],
    ['1.200,50', 120050],
    ['1 200,50', 120050],
    ['1,200', 120000],
    ['1,20,000', 12000000],
    ['19.99', 1999],
    ['.5', 50],
    ['200.', 20000],
    [' $ 200 ', 20000],
    ['usd 200', 20000],
    ['２００。５元', 20050, 'CNY', 'zh-CN'],
    ['30000000.01', 3000000001],
    ['1.200', 120000, 'EUR', 'de-DE'],
    ['1,200', 1200, 'JPY'],
    ['1200.00', 1200, 'JPY'],
    ['1.005', 1005, 'KWD'],
    ['1,200', 'amount_ambiguous', 'EUR', 'de-DE'],
    ['1.200', 'amount_ambiguous'],
    ['1.005', 'amount_ambiguous'],
    ['0.005', 'amount_too_precise'],
    ['0,005', 'amount_too_precise'],
    ['1200.505', 'amount_too_precise'],
    ['200.5', 'amount_too_precise', 'JPY'],
    ['0', 'amount_not_positive'],
    ['0.00', 'amount_not_positive'],
    ['-5', 'amount_not_positive'],
    ['', 'amount_invalid'],
    ['1e3', 'amount_invalid'],
    ['1,2,3', 'amount_invalid'],
    ['1.200.50', 'amount_invalid'],
    ['12 34', 'amount_invalid'],
    ['1000000000.01', 'amount_too_large'],
  ]) {
    it(`reads "${text}" in ${currency} and ${locale} as ${expected}`, () => {
      expect(parseMoney(text, { currency, locale })).toEqual(
        typeof expected === 'number' ? { value: expected } : { code: expected },
      );
    });
  }

  it('reads back every formatted amount', () => {
    const settings = fc.constantFrom(
      { currency: 'USD', locale: 'en-US' },
      { currency: 'CNY', locale: 'zh-CN' },
      { currency: 'EUR', locale: 'de-DE' },
      { currency: 'EUR', locale: 'fr-FR' },
      { currency: 'INR', locale: 'en-IN' },
      { currency: 'JPY', locale: 'ja-JP' },
      { currency: 'KWD', locale: 'en-US' },
    );
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: MAX_AMOUNT_CENTS }),
        settings,
        (value, options) => {
          expect(parseMoney(formatMoney(value, options), options)).toEqual({
            value,
          });
          expect(
            parseMoney(formatDecimal(value, options.currency), options),
          ).toEqual({ value });
        },
      ),
      { ...SEED, numRuns: 1000 },
    );
  });
});

describe('formatMoney', () => {
  it('keeps every digit of a large total', () => {
    expect(
      formatMoney(123456789012345, { currency: 'USD', locale: 'en-US' }),
    ).toBe('$1,234,567,890,123.45');
  });
});

describe('computeAreaCharge', () => {
  it('equals exact arithmetic rounded half up', () => {
    expect(computeAreaCharge(50, 1.15)).toBe(58);
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 1e8 }),
        fc.integer({ min: 1, max: 1e7 }),
        (rate, area) => {
          expect(computeAreaCharge(rate / 100, area / 100)).toBe(
            Number((BigInt(rate) * BigInt(area) + 5000n) / 10000n),
          );
        },
      ),
      SEED,
    );
  });
});
