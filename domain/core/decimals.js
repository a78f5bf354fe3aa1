const MAX_DIGIT_COUNT = 15;
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2},\d{3}$/;

// Each captures the whole part and the fraction.
const DECIMAL_PATTERNS = [
  /^(\d*)(?:[.,](\d*))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d+))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d+))?$/,
  /^([1-9]\d{0,2}(?: \d{3})+)(?:[.,](\d+))?$/,
];

/**
 * Parses a typed decimal, with a point or a comma, in ASCII or full-width characters.
 * Returns `{ value, text }`, where `text` is canonical and keeps trailing zeros, or
 * `{ errorCode }`. `1,250` is ambiguous: its comma may separate thousands.
 */
export function parseDecimal(input) {
  const [, sign, digits] = input
    .normalize('NFKC')
    .replace(/。/g, '.')
    .trim()
    .match(/^([-+−–]?)\s*([^]*)$/);
  if (AMBIGUOUS_PATTERN.test(digits)) {
    return { errorCode: 'ambiguous_number' };
  }
  const [, groupedWhole = '', fraction = ''] =
    DECIMAL_PATTERNS.map(pattern => digits.match(pattern)).find(Boolean) ?? [];
  const whole = groupedWhole.replace(/\D/g, '');
  const digitCount = whole.length + fraction.length;
  if (digitCount === 0 || digitCount > MAX_DIGIT_COUNT) {
    return { errorCode: 'not_a_number' };
  }
  const magnitude = `${Number(whole)}${fraction && `.${fraction}`}`;
  const isNegative = sign !== '' && sign !== '+' && Number(magnitude) > 0;
  const text = isNegative ? `-${magnitude}` : magnitude;
  return { value: Number(text), text };
}

/** The text of `number` without an exponent, which `parseDecimal` rejects. */
export function formatPlainNumber(number) {
  const [significand, exponent] = String(number).split('e-');
  const [, fraction = ''] = significand.split('.');
  return exponent
    ? number.toFixed(Math.min(100, Number(exponent) + fraction.length))
    : significand;
}
