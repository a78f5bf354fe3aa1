import { createLabelIndex } from './labels.js';
import { listLineKeys, listResidentKeys } from './names.js';

const PAGE_SIZE = 1000;
// More residents of one name are no help in choosing.
const MAX_CANDIDATE_COUNT = 10;

const compactText = text =>
  text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^A-Z\d]/g, '');

function createReferenceIndex() {
  const residentIds = new Map();
  const prefixes = new Set();
  const lengths = new Set();
  return {
    addResident({ id, paymentReference }) {
      const reference = compactText(paymentReference);
      residentIds.set(reference, id);
      prefixes.add(compactText(paymentReference.split('-')[0]));
      lengths.add(reference.length);
    },

    getResidentId: reference => residentIds.get(reference),

    /** Banks drop and add spaces and hyphens, so only letters and digits count. */
    findReferences(text) {
      const compact = compactText(text);
      return [...prefixes]
        .flatMap(prefix => [...compact.matchAll(`(?=${prefix})`)])
        .flatMap(({ index }) =>
          [...lengths].map(length => compact.slice(index, index + length)),
        )
        .filter(reference => residentIds.has(reference));
    },
  };
}

/** Replaces a compact `reference` in `text`, so that its characters neither make a label nor extend one. */
const removeReference = (text, reference) =>
  text.replace(
    new RegExp([...reference].join('[^a-z\\d]*'), 'gi'),
    ' reference ',
  );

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
    { filter: { archivedAt: null }, limit: PAGE_SIZE },
    function* addUnits(units) {
      units.forEach(labels.addUnit);
      units.forEach(({ id }) => unitIds.add(id));
    },
  );
  yield* records.forEachBatch(
    'residents',
    { limit: PAGE_SIZE },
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
    const found = texts.flatMap(references.findReferences);
    return {
      referenceIds: listDistinct(found.map(references.getResidentId)),
      unitIds: listDistinct(
        texts.flatMap(text =>
          labels.findUnitIds(found.reduce(removeReference, text), year),
        ),
      ),
      nameIds: listDistinct(
        listLineKeys(line).flatMap(
          key => idsByName.get(key)?.slice(0, MAX_CANDIDATE_COUNT) ?? [],
        ),
      ),
    };
  };
}
