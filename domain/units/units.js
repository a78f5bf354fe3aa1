import { defineCommand } from '../core/command.js';
import { defineEntity } from '../core/entity.js';
import { createFieldError } from '../core/errors.js';
import {
  defineBooleanField,
  defineEnumField,
  defineIdField,
  defineNumberField,
  defineObjectField,
  defineTextField,
} from '../core/fields.js';
import { ROLES } from '../core/roles.js';
import { extractDigits } from '../core/text.js';
import { getUnitCopy } from '../billing/bills.js';
import {
  canReadFees,
  FINANCE_ROLES,
  formatUnitLabel,
} from '../billing/rules.js';
import { resolveOrderLink } from '../orders/links.js';
import { assertUnitIsActive, resolveArchiving } from './archiving.js';
import {
  defineResidentEmailField,
  describeFirstOwner,
  getFirstOwnerId,
} from './residents.js';
import {
  buildBuildingFilter,
  buildUnitFilter,
  getBuildingKey,
  getLabelWords,
  getUnitKey,
} from './unitSearch.js';

const MAX_FLOOR_AREA_M2 = 100_000;

const EMPTY_PRIVATE_FIELDS = {
  // The current owner among the unit's residents, and copies of their details.
  ownerId: null,
  ownerName: null,
  ownerPhone: null,
  ownerPhoneDigits: null,
  ownerEmail: null,
  // The date on which a recorded buyer becomes the owner.
  ownerChangesOn: null,
  // The names and phone digits of the other residents, for search.
  residentsText: null,
  note: null,
  floorAreaM2: null,
  // The collector that the unit's new bills start with.
  collectorId: null,
};

/** A positive number with at most two decimals. */
export const defineHundredthsField = max =>
  defineNumberField(0.01, max).test(
    'hundredths',
    () => ({ code: 'amount_too_precise' }),
    value => !value || Math.round(value * 100) / 100 === value,
  );

export const unitSchema = defineObjectField({
  building: defineTextField(60).required(),
  entrance: defineTextField(40),
  room: defineTextField(40).required(),
  ownerName: defineTextField(120),
  ownerPhone: defineTextField(60),
  ownerEmail: defineResidentEmailField(),
  floorAreaM2: defineHundredthsField(MAX_FLOOR_AREA_M2),
  areaId: defineIdField(),
  note: defineTextField(1000),
});

export const units = defineEntity({
  name: 'units',
  path: '/units',
  getAudience: () => ROLES,
  redact: (unit, member) =>
    canReadFees(member) ? unit : { ...unit, ...EMPTY_PRIVATE_FIELDS },
  defaults: ({ id }) => ({
    areaId: null,
    archivedAt: null,
    ...EMPTY_PRIVATE_FIELDS,
    ownerId: getFirstOwnerId(id),
  }),
  listSchema: defineObjectField({
    status: defineEnumField(['archived']),
    building: defineTextField(60),
    search: defineTextField(100),
  }),
  buildListQuery: ({ status, building, search }, { member }) => ({
    filter: {
      building,
      archivedAt: status ? { ne: null } : null,
      ...(search && buildUnitFilter(search, member)),
    },
    sort: ['sortKey'],
  }),
});

const deriveFields = unit => ({
  sortKey: getUnitKey(unit),
  labelWords: getLabelWords(unit),
  ownerPhoneDigits: unit.ownerPhone ? extractDigits(unit.ownerPhone) : null,
});

const getBuildingCollectorId = ({ project }, building) =>
  project.buildingCollectors.find(each => each.building === building)
    ?.collectorId ?? null;

/** Creates a unit and its owner from parsed `fields`. It reads nothing: the caller checks that its `getUnitKey` is free. */
export function insertUnit(context, id, fields) {
  const unit = context.records.insert('units', {
    id,
    entrance: null,
    areaId: null,
    archivedAt: null,
    ...EMPTY_PRIVATE_FIELDS,
    ownerId: getFirstOwnerId(id),
    collectorId: getBuildingCollectorId(context, fields.building),
    ...fields,
    ...deriveFields(fields),
  });
  context.records.insert('residents', describeFirstOwner(unit));
  return unit;
}

function* assertKeyIsFree({ records }, unit) {
  const [existing] = yield* records.find('units', {
    filter: { sortKey: getUnitKey(unit), id: { ne: unit.id } },
  });
  if (existing) {
    assertUnitIsActive(existing, 'room');
    throw createFieldError(
      'unit_exists',
      'room',
      `unit ${existing.id} has the same building, entrance and room`,
      { label: formatUnitLabel(existing) },
    );
  }
}

/** Returns the payload with its building, if any, spelled as the other units spell it. */
function* adoptBuildingSpelling({ records, recordId, payload }) {
  const { building } = payload;
  const id = { ne: recordId };
  const filter = { building, id };
  if (!building || (yield* records.find('units', { filter, limit: 1 }))[0]) {
    return payload;
  }
  const candidates = yield* records.find('units', {
    filter: { id, archivedAt: null, ...buildBuildingFilter(building) },
    sort: ['sortKey'],
  });
  const key = getBuildingKey(building);
  const match = candidates.find(unit => getBuildingKey(unit.building) === key);
  return { ...payload, building: match?.building ?? building };
}

/** Applies parsed `fields` to `unit`. It reads only if they change the building, entrance or room. */
function* reviseUnit(context, unit, fields) {
  const { records } = context;
  const edited = { ...unit, ...fields };
  const changes = { ...fields, ...deriveFields(edited) };
  if (edited.building !== unit.building) {
    changes.collectorId =
      getBuildingCollectorId(context, edited.building) ?? unit.collectorId;
  }
  if (
    changes.sortKey !== unit.sortKey ||
    changes.labelWords !== unit.labelWords ||
    edited.building !== unit.building
  ) {
    yield* assertKeyIsFree(context, edited);
    const bills = yield* records.find('bills', { filter: { unitId: unit.id } });
    for (const bill of bills) {
      records.update('bills', bill, {
        ...getUnitCopy({ ...unit, ...changes }, bill.period),
        updatedAt: bill.updatedAt,
      });
    }
  }
  return records.revise('units', unit, changes);
}

function* assertArea({ records, payload }) {
  if (payload.areaId) {
    yield* records.getReferenced('areas', payload.areaId, 'areaId');
  }
}

export const createUnit = defineCommand({
  name: 'createUnit',
  path: '/units',
  entity: 'units',
  roles: FINANCE_ROLES,
  schema: unitSchema,
  *run(context) {
    yield* assertArea(context);
    const fields = yield* adoptBuildingSpelling(context);
    yield* assertKeyIsFree(context, fields);
    return insertUnit(context, context.recordId, fields);
  },
});

export const editUnit = defineCommand({
  name: 'editUnit',
  method: 'patch',
  path: '/units/:id',
  entity: 'units',
  roles: FINANCE_ROLES,
  schema: unitSchema.partial().shape({ isArchived: defineBooleanField() }),
  *run(context) {
    yield* assertArea(context);
    const { isArchived, ...fields } = yield* adoptBuildingSpelling(context);
    return yield* reviseUnit(context, context.target, {
      ...fields,
      ...(yield* resolveArchiving(context, context.target, isArchived)),
    });
  },
});

export const checkOrderUnit = {
  entity: 'orders',
  *run(context, order, previous) {
    if (order.unitId !== previous?.unitId) {
      yield* resolveOrderLink(context, { order, previous }, 'unitId');
    }
  },
};
