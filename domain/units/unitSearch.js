import { createPredicate } from '../core/query.js';
import {
  buildContainsFilters,
  extractDigits,
  foldText,
  isPhoneText,
  parsePhoneSearch,
} from '../core/text.js';
import { canReadFees } from '../billing/rules.js';

const WORD_PATTERN = /\d+|[^\d\s\-‐–—_/.,#·]+/g;
// Chinese addresses put these after a number, and staff type or omit them freely.
const CLASSIFIER_PATTERN = /号楼|单元|[栋幢座室号]/g;

const stripLeadingZeros = text => text.replace(/^0+(?=\d)/, '');

/** The words and numbers of a label, without case, punctuation, classifiers or leading zeros. */
export const splitWords = text =>
  (
    foldText(text).replace(CLASSIFIER_PATTERN, ' ').match(WORD_PATTERN) ?? []
  ).map(stripLeadingZeros);

// A number follows a character for its length, so that 2 sorts before 10. A `!` stands for each leading zero.
function encodeNumber(digits) {
  const number = stripLeadingZeros(digits);
  return (
    String.fromCharCode(48 + number.length) + number.padEnd(digits.length, '!')
  );
}

/** Identifies a unit whatever its case and spacing. Keys compare as text in natural order. */
export const getUnitKey = ({ building, entrance, room }) =>
  [building, entrance, room]
    .map(part =>
      foldText(part ?? '')
        .replace(/\d+/g, encodeNumber)
        .replace(/ /g, ''),
    )
    .join(' ');

/** The words of a unit's label, each between spaces. */
export const getLabelWords = ({ building, entrance, room }) =>
  ` ${splitWords([building, entrance, room].join(' ')).join(' ')} `;

/** Identifies a building however it is spelled: `Tower A` and `tower a`, or `1栋` and `01`. */
export const getBuildingKey = building =>
  splitWords(building)
    .join(' ')
    .replace(/(\D) | (?=\D)/g, '$1');

const buildPrefixRange = word => ({ gte: `${word} `, lt: `${word}!` });

/** Matches a superset of the units whose building has the `getBuildingKey` of `building`. */
export const buildBuildingFilter = building => ({
  or: [
    { sortKey: buildPrefixRange(getUnitKey({ building }).trimEnd()) },
    { labelWords: buildPrefixRange(getLabelWords({ building }).trimEnd()) },
  ],
});

/** Matches the `labelWords` that hold the words of `search` in order; the last may be incomplete. */
export function buildLabelFilter(search) {
  const words = splitWords(search);
  return words.length > 0 ? { labelWords: { hasWords: words } } : { or: [] };
}

/**
 * Sorts `items` by how well their unit matches `search`, and otherwise keeps their order: the whole
 * label, the label's end, whole words, an incomplete last word, and last any other match.
 */
export function sortByLabelMatch(items, search, getUnit = item => item) {
  const words = splitWords(search);
  const label = ` ${words.join(' ')} `;
  const tests = [
    ({ labelWords }) => labelWords === label,
    ({ labelWords }) => labelWords.replace(/^\D+ /, ' ') === label,
    ({ labelWords }) => labelWords.endsWith(label),
    createPredicate({ labelWords: { hasWords: [...words, ''] } }),
    createPredicate(buildLabelFilter(search)),
    () => true,
  ];
  const groups = tests.map(() => []);
  for (const item of items) {
    groups[tests.findIndex(test => test(getUnit(item)))].push(item);
  }
  return groups.flat();
}

/** Matches units by label and, if `member` may read residents, by a resident's name or phone. */
export function buildUnitFilter(search, member) {
  const branches = [buildLabelFilter(search)];
  if (canReadFees(member)) {
    branches.push({ ownerName: { contains: search.trim() } });
    if (!isPhoneText(search)) {
      branches.push({ residentsText: { contains: search.trim() } });
    }
    const digits = parsePhoneSearch(search);
    if (digits) {
      branches.push(
        ...buildContainsFilters(['ownerPhoneDigits', 'residentsText'], digits),
      );
    }
  }
  return { or: branches };
}

/** Returns whether `{ unit, resident }` matches `search` by label, or by that resident's name, phone or payment reference. */
export function createAccountMatcher(search, member) {
  const isMatch = createPredicate(buildUnitFilter(search, member));
  const reference = foldText(search).toUpperCase();
  return ({ unit, resident: { name, phone, paymentReference } }) =>
    paymentReference === reference ||
    isMatch({
      labelWords: unit.labelWords,
      ownerName: name,
      ownerPhoneDigits: phone && extractDigits(phone),
    });
}
