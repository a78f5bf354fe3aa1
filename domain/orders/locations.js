import { addMilliseconds, WORKING_SET_MS } from '../core/time.js';
import { getBuildingKey, getLabelWords } from '../units/unitSearch.js';
import { isOrderOpen } from './rules.js';

// A token is a number, one Chinese character, or a word.
const TOKEN_PATTERN = /\d+|[\u4e00-\u9fff]|[a-z\u00c0-\u1fff]+/g;

const tokenizeLocation = text =>
  ((text ?? '').normalize('NFKC').toLowerCase().match(TOKEN_PATTERN) ?? []).map(
    token => token.replace(/^0+(?=\d)/, ''),
  );

const listNumbers = tokens => tokens.filter(token => /^\d/.test(token));

const isSubset = (tokens, otherTokens) =>
  tokens.join('').length > 1 &&
  tokens.every(token => otherTokens.includes(token));

/**
 * Whether two orders name the same device, unit or location. Location texts match
 * when they hold the same numbers ("3-1204" and "Tower 3, room 1204"), or, with
 * fewer than two numbers, when one holds every token of the other.
 */
export function isSameLocation(first, second) {
  if (
    ['deviceId', 'unitId'].some(key => first[key] && first[key] === second[key])
  ) {
    return true;
  }
  const tokens = [first, second].map(order =>
    tokenizeLocation(order.locationText),
  );
  const numbers = tokens.map(listNumbers);
  return numbers[0].length > 1 && numbers[0].length === numbers[1].length
    ? numbers[0].join() === numbers[1].join()
    : isSubset(tokens[0], tokens[1]) || isSubset(tokens[1], tokens[0]);
}

const BUILDING_WORD_PATTERN = /^\s*(?:block|blk|tower|building|bldg)\b/i;

/** The area with the name of `building`, or else the only one that adds a word such as `Block` to it. */
function findBuildingArea(building, areas) {
  const key = getBuildingKey(building);
  const matches = areas.filter(
    ({ name, archivedAt }) =>
      !archivedAt &&
      [name, name.replace(BUILDING_WORD_PATTERN, '')]
        .map(getBuildingKey)
        .includes(key),
  );
  return matches.length === 1
    ? matches[0]
    : matches.find(({ name }) => getBuildingKey(name) === key);
}

/** The area of a device or a unit. A unit without one has the area that is named like its building. */
export const findDefaultAreaId = ({ device, unit }, areas) =>
  device?.areaId ??
  unit?.areaId ??
  (unit && findBuildingArea(unit.building, areas)?.id) ??
  null;

const RELATIONS = ['same', 'building', 'recent'];

function getRelation(order, draft, units, recentSince) {
  const unit = units.get(draft.unitId);
  if (!isOrderOpen(order)) {
    const isRecent =
      unit &&
      order.unitId === unit.id &&
      !order.mergedIntoId &&
      order.statusChangedAt >= recentSince;
    return isRecent ? 'recent' : null;
  }
  if (isSameLocation(order, draft)) {
    return 'same';
  }
  const otherUnit = units.get(order.unitId);
  const isInBuilding =
    unit &&
    (otherUnit
      ? otherUnit.building === unit.building
      : (order.areaId && order.areaId === draft.areaId) ||
        order.labelWords.startsWith(
          getLabelWords({ building: unit.building }),
        ));
  return isInBuilding ? 'building' : null;
}

/**
 * The `{ order, relation }` that a new order's `draft` may duplicate or repeat: open orders at the `same`
 * location, then those in its `building`, shared parts first, then the unit's `recent` closed ones.
 */
export const listRelatedOrders = (orders, draft, { units, now }) => {
  const recentSince = addMilliseconds(now, -WORKING_SET_MS);
  return orders
    .map(order => ({
      order,
      relation: getRelation(order, draft, units, recentSince),
    }))
    .filter(({ relation }) => relation)
    .sort(
      (first, second) =>
        RELATIONS.indexOf(first.relation) -
          RELATIONS.indexOf(second.relation) ||
        Boolean(first.order.unitId) - Boolean(second.order.unitId) ||
        second.order.createdAt.localeCompare(first.order.createdAt),
    );
};
