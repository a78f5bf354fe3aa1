import {
  buildUnitFilter,
  sortByLabelMatch,
} from '@estatecrew/domain/units/unitSearch.js';
import { useRecords } from '../../../hooks/useRecords.js';
import { useMember } from '../../../store/context.js';

const MAX_MATCH_COUNT = 4;

/** The active units that match `search` best, for a form to list below its input. */
export function useUnitMatches(search) {
  const units = useRecords('units', {
    filter: { archivedAt: null, ...buildUnitFilter(search, useMember()) },
    sort: ['sortKey'],
  });
  return sortByLabelMatch(units, search).slice(0, MAX_MATCH_COUNT);
}
