import { createPredicate } from '@estatecrew/domain/core/query.js';
import { buildLabelFilter } from '@estatecrew/domain/units/unitSearch.js';

// A term that more units match fills a page early in the list.
const MAX_UNIT_COUNT = 200;

/**
 * Resolves to an indexed filter that every bill matching `search` satisfies, or to null. A bill repeats
 * its unit's label and one of few items, so this searches those, whose number does not grow with age.
 */
export async function findBillIndexFilter(models, projectId, search) {
  const [units, items] = await Promise.all([
    models.findVersions('units', {
      filter: { projectId, ...buildLabelFilter(search) },
      limit: MAX_UNIT_COUNT + 1,
    }),
    models.findDistinct('bills', projectId, 'item'),
  ]);
  if (units.length > MAX_UNIT_COUNT) {
    return null;
  }
  const isMatch = createPredicate({ item: { contains: search } });
  return {
    or: [
      { unitId: { in: units.map(({ id }) => id) } },
      { item: { in: items.filter(item => isMatch({ item })) } },
    ],
  };
}
