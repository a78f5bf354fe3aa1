import { buildContainsFilters, extractDigits } from '../core/text.js';
import { canReadAllResidents } from './rules.js';

const PHONE_SEARCH_PATTERN = /^[\d\s+()-]{5,}$/;

/** A phone number is stored as typed, and searched by these digits. */
export const getPhoneDigits = phoneText =>
  extractDigits(phoneText ?? '') || null;

/** Lists the filters that a match satisfies. A resident matches only for those who may read them. */
export function buildSearchFilters(search, member) {
  const digits =
    PHONE_SEARCH_PATTERN.test(search.normalize('NFKC')) &&
    getPhoneDigits(search);
  const residentFilter = {
    or: digits
      ? [{ residentPhoneDigits: { contains: digits } }]
      : buildContainsFilters(['residentName', 'residentPhone'], search),
    and: canReadAllResidents(member)
      ? undefined
      : [{ or: [{ creatorId: member.id }, { assigneeId: member.id }] }],
  };
  const indexFilters = [search, digits]
    .filter(Boolean)
    .map(text => ({ searchText: { mayContain: text } }));
  return [
    { or: indexFilters },
    {
      or: [
        ...buildContainsFilters(['number', 'title', 'locationText'], search),
        residentFilter,
      ],
    },
  ];
}
