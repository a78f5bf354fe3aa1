import { defineCommand } from '../core/command.js';
import { createFieldError } from '../core/errors.js';
import {
  defineArrayField,
  defineIdField,
  defineObjectField,
  defineTextField,
} from '../core/fields.js';
import { findSuccessorId, getActiveMember } from '../projects/members.js';
import { canCollect, FINANCE_ROLES } from './rules.js';

export const MAX_SELECTED_COUNT = 1000;

export const defineBuildingsField = () =>
  defineArrayField(defineTextField(60).required(), 1000).min(1);

/** Throws unless `collectorId` is absent or names a member who may collect. */
export function* assertCollector(context, collectorId, path = 'collectorId') {
  if (
    collectorId &&
    !canCollect(yield* getActiveMember(context, collectorId, path))
  ) {
    throw createFieldError(
      'member_cannot_collect',
      path,
      `${path} ${collectorId} has none of FEE_ROLES`,
    );
  }
}

/** Gives the open bills that match `filter` to `collectorId`, and returns their count. */
function* assignBills({ records }, filter, collectorId) {
  const bills = yield* records.find('bills', {
    filter: { closedAt: null, collectorId: { ne: collectorId }, ...filter },
  });
  bills.forEach(bill => records.revise('bills', bill, { collectorId }));
  return bills.length;
}

/** Makes `collectorId` the collector of the future bills of the units that match `filter`. */
function* assignUnits({ records }, filter, collectorId) {
  const units = yield* records.find('units', {
    filter: { collectorId: { ne: collectorId }, ...filter },
  });
  units.forEach(unit => records.update('units', unit, { collectorId }));
}

/** Makes `collectorId` the collector of the units that are later added to `buildings`. */
function* assignBuildings({ records, project }, buildings, collectorId) {
  const current = yield* records.get('projects', project.id);
  records.update('projects', current, {
    buildingCollectors: current.buildingCollectors
      .filter(({ building }) => !buildings.includes(building))
      .concat(
        collectorId
          ? buildings.map(building => ({ building, collectorId }))
          : [],
      ),
  });
}

export const assignCollector = defineCommand({
  name: 'assignCollector',
  path: '/bills/assign',
  entity: 'bills',
  resultEntity: null,
  roles: FINANCE_ROLES,
  schema: defineObjectField({
    collectorId: defineIdField().defined(),
    billIds: defineArrayField(
      defineIdField().required(),
      MAX_SELECTED_COUNT,
    ).min(1),
    unitIds: defineArrayField(
      defineIdField().required(),
      MAX_SELECTED_COUNT,
    ).min(1),
    buildings: defineBuildingsField().when(
      ['billIds', 'unitIds'],
      (idLists, schema) => (idLists.some(Boolean) ? schema : schema.required()),
    ),
  }),
  *run(context) {
    const { collectorId, billIds, unitIds, buildings } = context.payload;
    yield* assertCollector(context, collectorId);
    const building = { in: buildings ?? undefined };
    const unitId = { in: unitIds ?? undefined };
    if (!billIds) {
      yield* assignUnits(context, { id: unitId, building }, collectorId);
    }
    if (!billIds && !unitIds) {
      yield* assignBuildings(context, [...new Set(buildings)], collectorId);
    }
    const filter = { id: { in: billIds ?? undefined }, unitId, building };
    return { billCount: yield* assignBills(context, filter, collectorId) };
  },
});

export const reassignBills = {
  entity: 'members',
  *run(context, member, previous) {
    if (!previous || !canCollect(previous) || canCollect(member)) {
      return;
    }
    const collectorId = yield* findSuccessorId(context, canCollect);
    const buildings = context.project.buildingCollectors
      .filter(assignment => assignment.collectorId === member.id)
      .map(({ building }) => building);
    if (buildings.length > 0) {
      yield* assignBuildings(context, buildings, collectorId);
    }
    yield* assignUnits(context, { collectorId: member.id }, collectorId);
    yield* assignBills(context, { collectorId: member.id }, collectorId);
  },
};
