/** `text` without differences of character width, case or spacing. */
export const foldText = text =>
  text.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim();

/** The digits of `text`, with full-width ones as ASCII. */
export const extractDigits = text => text.normalize('NFKC').replace(/\D/g, '');

const PHONE_PATTERN = /^\+?[\d\s().\-‐–]+$/;
const MIN_PHONE_DIGIT_COUNT = 4;

export const isPhoneText = text =>
  PHONE_PATTERN.test(foldText(text).replace('(+', '('));

/** The last eight digits, which match with or without a calling code or trunk prefix. Some national numbers have no more. */
export const getPhoneKey = phone => extractDigits(phone ?? '').slice(-8);

/** The digits to look for if `search` can be a phone number, or else null. */
export function parsePhoneSearch(search) {
  const digits = getPhoneKey(search);
  return isPhoneText(search) && digits.length >= MIN_PHONE_DIGIT_COUNT
    ? digits
    : null;
}

/** Whether `text` contains `search`, after `foldText` of both. */
export const includesFolded = (text, search) =>
  foldText(text).includes(foldText(search));

/** One query filter for each of `fields`, which matches if that field contains `search`. */
export const buildContainsFilters = (fields, search) =>
  fields.map(field => ({ [field]: { contains: search } }));

/** `text` with at most `maxLength` code points, the last of which is an ellipsis if it was cut. A short Latin word is not split. */
export function truncateText(text, maxLength) {
  const characters = [...text];
  if (characters.length <= maxLength) {
    return text;
  }
  const start = characters.slice(0, maxLength - 1).join('');
  const splitsWord = /\w/.test(characters[maxLength - 1]);
  return `${(splitsWord ? start.replace(/ \w{1,15}$/, '') : start).trimEnd()}…`;
}

/** The width of `text` in Latin letters. A Chinese character is as wide as two. */
export const measureText = text =>
  (text ?? '').replace(/[\u2e80-\uffff]/g, '..').length;

/** A case-insensitive pattern that matches any of the regular expression `sources`. */
export const createPattern = (...sources) => new RegExp(sources.join('|'), 'i');
