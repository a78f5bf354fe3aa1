import fc from 'fast-check';

const EDGE_TEXTS = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  '%',
  '\\',
  "'; --",
  '{a,"b}',
  '=1+1',
  '<script>',
  '__proto__',
  'constructor',
  'null',
  '-1',
  '1e999',
  // Each grows under NFKC normalization or case folding.
  '\ufdfa'.repeat(40),
  'İ'.repeat(60),
  '😀'.repeat(60),
  '9'.repeat(40),
  'x'.repeat(5000),
  '00000000-0000-0000-0000-000000000000',
  '0000-00-00',
  '1000-01',
  '1000-01-01',
  '2999-12-31',
  '2027-02-30',
  '1000-01-01T00:00:00+23:59',
  '1000-01-01T00:00:00Z',
  '9999-12-31T23:59:59Z',
  '9999-12-31T23:59:59-23:59',
];

export const EDGE_VALUES = [
  ...EDGE_TEXTS,
  undefined,
  null,
  true,
  ...[0, -1, 0.5, 1e-320, 90, -180, 2 ** 31, 1e11, 2 ** 53, 1e308],
  [],
  [null],
  [[]],
  [{}],
  [{ toString: 1, valueOf: 1 }],
  Array(2000).fill('x'),
  {},
  { toString: 1, valueOf: 1 },
  { length: 1e9 },
  { ne: null },
  JSON.parse('{"__proto__":{"roles":["manager"]},"constructor":1}'),
];

const joinParts = (...arbitraries) =>
  fc.tuple(...arbitraries).map(parts => parts.join(''));

const createDigitsArbitrary = max =>
  fc.nat(max).map(number => String(number).padStart(2, '0'));

export const textArbitrary = fc.oneof(
  fc.constantFrom(...EDGE_TEXTS),
  fc.string({ unit: 'binary' }),
);

export const numberTextArbitrary = fc.string({
  unit: fc.constantFrom(..."0011259.,. '-+e$¥２。:"),
  maxLength: 20,
});

export const dateTextArbitrary = joinParts(
  fc.constantFrom('2027', '2028', '1000', '0000', '9999', '27'),
  fc.constantFrom('-', '-', '-', '/', '年'),
  createDigitsArbitrary(13),
  fc.constantFrom('', '-00', '-01', '-29', '-30', '-31', '-32'),
  fc.constantFrom(
    '',
    '',
    'T08:00Z',
    'T24:00:00Z',
    'T23:59:60Z',
    'T00:00+23:59',
    'T23:59-1200',
    ' 8:00',
  ),
);

/** Any JSON value, most often one at the edge of what a parser or PostgreSQL accepts. */
export const valueArbitrary = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(...EDGE_VALUES) },
  fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
  numberTextArbitrary,
  dateTextArbitrary,
);
