import { createLabelIndex } from './labels.js';
import { listLineKeys, listResidentKeys } from './names.js';

const PAGE_SIZE = 1000;
// The index uses none of these, and reads every unit and resident.
const OMITTED_FIELDS = [
  'projectId',
  'createdAt',
  'updatedAt',
  'changeSeq',
  'sortKey',
  'labelWords',
  'residentsText',
  'ownerId',
  'ownerName',
];
// More residents of one name are no help in choosing.
const MAX_CANDIDATE_COUNT = 10;

const compactText = text =>
  text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^A-Z\d]/g, '');

function createReferenceIndex() {
  const residentIds = new Map();
  const initials = new Set();
  const lengths = new Set();
  return {
    addResident({ id, paymentReference }) {
      const reference = compactText(paymentReference);
      residentIds.set(reference, id);
      initials.add(reference[0]);
      lengths.add(reference.length);
    },

    /**
     * Returns the `ids` of the residents whose references are in `text`, and the `remainder`, in which
     * they neither make a label nor extend one. Banks drop and add spaces and hyphens in them.
     */
    extractReferences(text) {
      const source = text.normalize('NFKC').toUpperCase();
      const compact = compactText(source);
      const found = { ids: [], remainder: source };
      for (const initial of initials) {
        for (
          let start = compact.indexOf(initial);
          start >= 0;
          start = compact.indexOf(initial, start + 1)
        ) {
          for (const length of lengths) {
            const reference = compact.slice(start, start + length);
            if (residentIds.has(reference)) {
              const characters = [...source.matchAll(/[A-Z\d]/g)];
              const [first, last] = [start, start + reference.length - 1].map(
                each => characters[each].index,
              );
              found.ids.push(residentIds.get(reference));
              found.remainder = `${found.remainder.slice(0, first)} ${'X'.repeat(last - first - 1)} ${found.remainder.slice(last + 1)}`;
            }
          }
        }
      }
      return found;
    },
  };
}

const listDistinct = ids => [...new Set(ids)].slice(0, MAX_CANDIDATE_COUNT);

/**
 * Reads the project's units and residents. Returns `findEvidence(line)`, which lists whom the line's
 * payer and text name: residents as `referenceIds` and `nameIds`, and `unitIds`.
 */
export function* loadEvidenceFinder({ records }) {
  const labels = createLabelIndex();
  const references = createReferenceIndex();
  const idsByName = new Map();
  const unitIds = new Set();
  yield* records.forEachBatch(
    'units',
    {
      filter: { archivedAt: null },
      limit: PAGE_SIZE,
      omittedFields: OMITTED_FIELDS,
    },
    function* addUnits(units) {
      units.forEach(labels.addUnit);
      units.forEach(({ id }) => unitIds.add(id));
    },
  );
  yield* records.forEachBatch(
    'residents',
    { limit: PAGE_SIZE, omittedFields: OMITTED_FIELDS },
    function* addResidents(residents) {
      for (const resident of residents.filter(({ unitId }) =>
        unitIds.has(unitId),
      )) {
        if (resident.paymentReference) {
          references.addResident(resident);
        }
        for (const key of listResidentKeys(resident.name)) {
          if (!idsByName.has(key)) {
            idsByName.set(key, []);
          }
          idsByName.get(key).push(resident.id);
        }
      }
    },
  );
  return line => {
    const texts = [line.payerName, line.text].filter(Boolean);
    const year = Number(line.date.slice(0, 4));
    const found = texts.map(references.extractReferences);
    return {
      referenceIds: listDistinct(found.flatMap(({ ids }) => ids)),
      unitIds: listDistinct(
        found.flatMap(({ remainder }) => labels.findUnitIds(remainder, year)),
      ),
      nameIds: listDistinct(
        listLineKeys(line).flatMap(
          key => idsByName.get(key)?.slice(0, MAX_CANDIDATE_COUNT) ?? [],
        ),
      ),
    };
  };
}
