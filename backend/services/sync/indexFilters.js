import { createPredicate } from '@estatecrew/domain/core/query.js';
import { buildLabelFilter } from '@estatecrew/domain/units/unitSearch.js';

// A term that more units match fills a page early in the list.
const MAX_UNIT_COUNT = 200;

/** A bill repeats its unit's label and one of few items, whose numbers do not grow with age. */
async function findBillFilter(models, projectId, search) {
  const [units, items] = await Promise.all([
    models.find('units', {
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

const FILTER_FINDERS = { bills: findBillFilter };

/** Resolves to an indexed filter that every `entity` record matching `search` satisfies, if there is one. */
export const findIndexFilter = (models, projectId, entity, search) =>
  search && FILTER_FINDERS[entity]?.(models, projectId, search);
