import { foldText } from '../core/text.js';
import { buildLabelFilter } from '../units/unitSearch.js';

export const getSearchText = ({ personName, text, events }) =>
  foldText([personName, text, ...events.map(event => event.text)].join(' '));

/** Lists the filters of which a match satisfies one: by unit label, by author, or by each word of `search`. */
export const buildSearchFilters = search => [
  buildLabelFilter(search),
  { authorName: { contains: search } },
  {
    and: foldText(search)
      .split(' ')
      .map(word => ({ searchText: { contains: word } })),
  },
];
