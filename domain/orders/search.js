import { buildContainsFilters, extractDigits } from '../core/text.js';
import { canReadAllResidents } from './rules.js';

const PHONE_SEARCH_PATTERN = /^[\d\s+()-]{5,}$/;

/** A phone number is stored as typed, and searched by these digits. */
export const getPhoneDigits = phoneText =>
  extractDigits(phoneText ?? '') || null;

const getSearchedDigits = search =>
  PHONE_SEARCH_PATTERN.test(search.normalize('NFKC')) && getPhoneDigits(search);

export const listSearchTerms = search => [
  ...new Set([search, getSearchedDigits(search) || search]),
];

/** Lists the filters of which a match satisfies one. A resident matches only for those who may read them. */
export function buildSearchFilters(search, member) {
  const digits = getSearchedDigits(search);
  const residentFilter = {
    or: digits
      ? [{ residentPhoneDigits: { contains: digits } }]
      : buildContainsFilters(['residentName', 'residentPhone'], search),
    and: canReadAllResidents(member)
      ? undefined
      : [{ or: [{ creatorId: member.id }, { assigneeId: member.id }] }],
  };
  return [
    ...buildContainsFilters(['number', 'title', 'locationText'], search),
    residentFilter,
  ];
}
