import { formatUnitLabel } from '../billing/rules.js';
import { rejectRow } from '../imports/changes.js';
import { getBuildingKey, getLabelWords, getUnitKey } from './unitSearch.js';

// The room -101 is in a basement, and is not 101.
const BASEMENT_PATTERN = /^[-−－]\d/;

/** Identifies a unit however its numbers are padded, separated or classified. */
export const getMatchKey = address =>
  getLabelWords(address) + (BASEMENT_PATTERN.test(address.room) ? '-' : '');

function createUnitDirectory(units, unitsByMatchKey, entranceKeys) {
  const activeUnits = units.filter(({ archivedAt }) => !archivedAt);
  const unitsByKey = new Map(units.map(unit => [unit.sortKey, unit]));
  const buildingsByKey = new Map();
  const buildingsBySpelling = new Map();

  /** The first spelling of `building`, among the stored units or else in the file. */
  function resolveBuilding(building) {
    if (building && !buildingsBySpelling.has(building)) {
      const key = getBuildingKey(building) || building;
      buildingsByKey.set(key, buildingsByKey.get(key) ?? building);
      buildingsBySpelling.set(building, buildingsByKey.get(key));
    }
    return buildingsBySpelling.get(building);
  }
  activeUnits.forEach(({ building }) => resolveBuilding(building));

  /**
   * Lists the units that a parsed row may name: the one spelled as its cells are, such as under
   * the entrance `-`, or else those like `1 · 0101` for `1栋 101室`.
   */
  function listUnits({ values, spellings }) {
    if (units.length === 0) {
      return [];
    }
    const address = { ...values, building: resolveBuilding(values.building) };
    const exactUnit =
      (spellings && unitsByKey.get(getUnitKey({ ...values, ...spellings }))) ??
      unitsByKey.get(getUnitKey(values)) ??
      unitsByKey.get(getUnitKey(address));
    if (exactUnit && !exactUnit.archivedAt) {
      return [exactUnit];
    }
    // The spelling of an archived duplicate names the unit that was kept.
    const similarUnits = unitsByMatchKey.get(getMatchKey(address)) ?? [];
    const keptUnits = similarUnits.filter(({ archivedAt }) => !archivedAt);
    return keptUnits.length > 0
      ? keptUnits
      : [exactUnit ?? similarUnits[0]].filter(Boolean);
  }

  return {
    resolveBuilding,
    listUnits,

    /** Returns the unit that a parsed row names, if any. Rejects a row that may name several. */
    findUnit(row) {
      const [unit, otherUnit] = listUnits(row);
      if (otherUnit) {
        const label = formatUnitLabel(row.values);
        rejectRow('unit_ambiguous', 'room', { label });
      }
      return unit;
    },

    /** Whether `address` has no entrance, and would name a unit if it had one. */
    lacksEntrance: address =>
      !address.entrance && entranceKeys.has(getMatchKey(address)),
  };
}

/** Reads the project's units, as an importer's `loadState`. */
export function* loadUnitDirectory({ records }) {
  const units = [];
  const unitsByMatchKey = new Map();
  const entranceKeys = new Set();
  yield* records.forEachBatch(
    'units',
    { sort: ['sortKey'] },
    function* collectUnits(batch) {
      units.push(...batch);
      // Computing all keys at once would block the event loop in a large project.
      for (const unit of batch) {
        const { building, entrance, room, archivedAt } = unit;
        const key = getMatchKey(unit);
        unitsByMatchKey.set(key, [...(unitsByMatchKey.get(key) ?? []), unit]);
        if (entrance && !archivedAt) {
          entranceKeys.add(getMatchKey({ building, room }));
        }
      }
    },
  );
  return createUnitDirectory(units, unitsByMatchKey, entranceKeys);
}
