import {
  buildContainsFilters,
  extractDigits,
  parsePhoneSearch,
} from '../core/text.js';
import { buildLabelFilter, splitWords } from '../units/unitSearch.js';
import { canReadAllResidents } from './rules.js';

// Fewer digits, as in 1204 and 3-1204, are a unit's label.
const MIN_PHONE_DIGIT_COUNT = 5;
const MIN_GROUPED_PHONE_DIGIT_COUNT = 7;

/** A phone number is stored as typed, and searched by these digits. */
export const getPhoneDigits = phoneText =>
  extractDigits(phoneText ?? '') || null;

/** The words of the order's `unit`, location and title, in the form of a unit's `labelWords`. */
export const getOrderWords = ({ locationText, title }, unit) =>
  ` ${splitWords([unit?.labelWords, locationText, title].join(' ')).join(' ')} `;

function getSearchedDigits(search) {
  const digits = parsePhoneSearch(search);
  const minDigitCount =
    splitWords(search).length === 1
      ? MIN_PHONE_DIGIT_COUNT
      : MIN_GROUPED_PHONE_DIGIT_COUNT;
  return digits?.length >= minDigitCount ? digits : null;
}

export function listSearchTerms(search) {
  const words = splitWords(search).sort(
    (first, second) => second.length - first.length,
  );
  // A room number selects fewer orders than a word such as "tower".
  const rarestWord = words.find(word => /^\d{3}/.test(word)) ?? words[0];
  const terms = [search.toLowerCase(), getSearchedDigits(search), rarestWord];
  return [...new Set(terms)].filter(Boolean);
}

const buildCallerFilter = (text, member) => ({
  callerText: { contains: text },
  or: canReadAllResidents(member)
    ? undefined
    : [{ creatorId: member.id }, { assigneeId: member.id }],
});

/** Numbers match as in a unit's label, and each other word anywhere. */
function buildWordFilter(words, member) {
  const numbers = words.filter(word => /^\d/.test(word));
  const textFilters = words
    .filter(word => !numbers.includes(word))
    .map(word => ({
      or: [{ labelWords: { contains: word } }, buildCallerFilter(word, member)],
    }));
  return {
    and:
      numbers.length > 0
        ? [buildLabelFilter(numbers.join(' ')), ...textFilters]
        : textFilters,
  };
}

/** Lists the filters of which a match satisfies one. A caller matches only for those who may read them. */
export function buildSearchFilters(search, member) {
  const words = splitWords(search);
  return [
    ...buildContainsFilters(['number', 'title', 'locationText'], search),
    buildCallerFilter(getSearchedDigits(search) ?? search, member),
    ...(words.length > 0 ? [buildWordFilter(words, member)] : []),
  ];
}
