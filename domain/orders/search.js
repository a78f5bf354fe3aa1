import { canReadAllResidents } from './rules.js';

const PHONE_SEARCH_PATTERN = /^[\d\s+()-]{5,}$/;

/** A phone number is stored as typed, and searched by these digits. */
export const getPhoneDigits = phoneText =>
  phoneText?.normalize('NFKC').replace(/\D/g, '') || null;

/** Lists the filters that a match satisfies. A resident matches only for those who may read them. */
export function buildSearchFilters(search, member) {
  const matchFields = (...fields) =>
    fields.map(field => ({ [field]: { contains: search } }));
  const digits =
    PHONE_SEARCH_PATTERN.test(search.normalize('NFKC')) &&
    getPhoneDigits(search);
  const residentFilter = {
    or: digits
      ? [{ residentPhoneDigits: { contains: digits } }]
      : matchFields('residentName', 'residentPhone'),
    and: canReadAllResidents(member)
      ? undefined
      : [{ or: [{ creatorId: member.id }, { assigneeId: member.id }] }],
  };
  const indexFilters = [search, digits]
    .filter(Boolean)
    .map(text => ({ searchText: { mayContain: text } }));
  return [
    { or: indexFilters },
    { or: [...matchFields('number', 'title', 'locationText'), residentFilter] },
  ];
}
