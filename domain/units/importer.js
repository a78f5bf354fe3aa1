import { formatUnitLabel } from '../billing/rules.js';
import { createIdSequence } from '../core/ids.js';
import { findArea } from '../imports/areas.js';
import {
  EMAIL_ALIASES,
  loadResidentIndex,
  parseEmail,
  PHONE_ALIASES,
} from './residentImports.js';
import { describeFirstOwner } from './residents.js';
import {
  addTenantColumns,
  assertTenantNamed,
  getNameChangeNote,
  insertTenant,
  PERSON_FIELDS,
  updatePeople,
} from './unitSheetPeople.js';
import { getMatchKey, loadUnitDirectory } from './unitDirectory.js';
import { insertUnit, unitSchema } from './units.js';
import { parseIdentifier, parsePersonalText } from '../imports/cells.js';
import { pickChanges, rejectRow } from '../imports/changes.js';
import { defineColumns } from '../imports/columns.js';
import { joinNameParts, NAME_PART_COLUMNS } from '../imports/names.js';
import { createAreaParser } from '../imports/numbers.js';

// Each captures the building, the entrance if any, and the room.
const FULL_ADDRESS_PATTERNS = [
  /^([^-–－/·#]+?) ?[-–－/·#]+ ?(?:([^-–－/·#]+?) ?[-–－/·] ?)?([^-–－/·#]+)$/,
  /^(.+?(?:号楼|[栋幢座])) ?(?:(.+?单元) ?)?(.+)$/,
];
const UNSPLIT_ADDRESS_PATTERN = /^\D+\d| /;

// "Unit" is the room, unless another column is; then it translates 单元.
export const ADDRESS_COLUMNS = {
  building: {
    aliases:
      'building no|building number|building name|bldg|block|block no|tower|楼号|楼栋号|楼栋编号|楼栋名称|栋号|幢号|楼宇|楼座|栋|幢|楼',
    isIdentifier: true,
    createParser: () => parseIdentifier,
  },
  entrance: {
    aliases:
      'entrance no|entry|staircase|stair|单元号|单元编号|门洞|unit|unit no',
    isIdentifier: true,
    createParser: () => parseIdentifier,
  },
  room: {
    aliases:
      'room no|room number|apartment|apartment no|apartment number|apt|apt no|flat|flat no|flat number|door no|house no|house number|房间|房间号|室号|门牌号|户号|室|房屋编号|房屋编码|房屋号|房屋|unit|unit no|unit number|unit key|unit code',
    createParser: () => parseIdentifier,
    isKey: true,
    isIdentifier: true,
  },
};

/**
 * Without a building column, splits the room as a full address such as `1-1-1001`. One such
 * as `Tower 3 1204` has no separator, and can only name a stored unit.
 */
export function completeAddress(values) {
  if (values.building !== undefined) {
    return values;
  }
  const [, building, entrance = values.entrance, room] =
    FULL_ADDRESS_PATTERNS.map(pattern => pattern.exec(values.room)).find(
      Boolean,
    ) ?? [];
  if (!building && !UNSPLIT_ADDRESS_PATTERN.test(values.room)) {
    rejectRow('building_missing', 'room');
  }
  return building ? { ...values, building, entrance, room } : values;
}

/** Rejects a row whose address names no unit. */
export const rejectUnknownUnit = values =>
  rejectRow(values.building ? 'unit_not_found' : 'building_missing', 'room', {
    label: formatUnitLabel(values),
  });

const UNIT_FIELDS = ['floorAreaM2', 'areaName', 'note'];

const hasPersonChanges = (unit, values) =>
  Object.keys(pickChanges(unit, values, PERSON_FIELDS)).length > 0;

/** Returns `fields` with `areaId` in place of any `areaName`. */
function resolveArea({ areaName, ...fields }, areas) {
  if (areaName === undefined) {
    return fields;
  }
  const area =
    areaName &&
    (findArea(areas, areaName) ?? rejectRow('unit_area_unknown', 'areaName'));
  return { ...fields, areaId: area && area.id };
}

export const unitImporter = {
  columns: defineColumns(unitSchema, {
    ...ADDRESS_COLUMNS,
    ownerName: {
      aliases:
        "owner|owners|owner's name|homeowner|业主|业主名称|产权人|户主|resident|resident name|住户|住户姓名|客户名称|name|full name|姓名",
      createParser: () => parsePersonalText,
      isName: true,
    },
    ...NAME_PART_COLUMNS,
    ownerPhone: {
      aliases: `owner's phone|owner mobile|业主手机|业主手机号|${PHONE_ALIASES}`,
      createParser: () => parsePersonalText,
    },
    floorAreaM2: {
      aliases:
        'floor area|floor area in m2|area|area m2|area sqm|size|m2|sqm|sq ft|square feet|area sq ft|建筑面积|房屋面积|计费面积|面积',
      createParser: createAreaParser,
    },
    ownerEmail: {
      aliases: `owner's email|${EMAIL_ALIASES}`,
      createParser: () => parseEmail,
    },
    tenantName: {
      aliases: "tenant|tenant's name|renter|租户|租客|租客姓名|承租人",
      createParser: () => parsePersonalText,
      isName: true,
    },
    tenantPhone: {
      aliases: "tenant's phone|tenant mobile|租户手机|租客电话|承租人电话",
      createParser: () => parsePersonalText,
    },
    tenantEmail: {
      aliases: "tenant's email|租客邮箱",
      createParser: () => parseEmail,
    },
    areaName: { aliases: '小区区域' },
    note: { titleKey: 'columns.unitNote', aliases: 'unit notes', isName: true },
  }),
  keyField: 'room',
  completeValues: values => completeAddress(joinNameParts(values, 'ownerName')),
  formatLabel: formatUnitLabel,

  getNote: (values, _unit, change) => getNameChangeNote(values, change),

  *loadState(context, _parsed, options) {
    return {
      options,
      directory: yield* loadUnitDirectory(context),
      areas: yield* context.records.find('areas'),
    };
  },
  *loadMatcher(context, rows, { directory, areas, options }) {
    const createUnitId = createIdSequence(context.createId());
    const index = yield* loadResidentIndex(
      context,
      rows.flatMap(row =>
        directory
          .listUnits(row)
          .filter(unit => hasPersonChanges(unit, row.values)),
      ),
    );
    return row => {
      const unit = directory.findUnit(row);
      const match = { index, areas, options, rowNumber: row.rowNumber };
      if (unit || row.isSummary || row.errors.length > 0) {
        return {
          ...match,
          key: unit?.id,
          skipReason: unit?.archivedAt ? 'archived' : undefined,
          unit,
          record: unit && {
            ...addTenantColumns(index, unit),
            areaName: areas.find(({ id }) => id === unit.areaId)?.name ?? null,
          },
        };
      }
      const building =
        directory.resolveBuilding(row.values.building) ??
        rejectUnknownUnit(row.values);
      const address = { ...row.values, building };
      if (directory.lacksEntrance(address)) {
        rejectRow('entrance_missing', 'room');
      }
      return {
        key: getMatchKey(address),
        building,
        id: createUnitId(),
        ...match,
      };
    };
  },
  createRecord(context, values, { building, id, index, areas }) {
    const { tenantName, tenantPhone, tenantEmail, ...fields } = values;
    assertTenantNamed(values);
    const unit = insertUnit(context, id, {
      ...resolveArea(fields, areas),
      building,
      entrance: values.entrance ?? null,
    });
    if (tenantName) {
      index.addResident(unit, describeFirstOwner(unit));
      insertTenant(context, index, unit, values);
      index.refreshUnit(unit);
    }
    return unit;
  },
  listChanges: (_context, values, { record, areas }) =>
    pickChanges(
      record,
      {
        ...values,
        areaName: findArea(areas, values.areaName)?.name ?? values.areaName,
      },
      [...PERSON_FIELDS, ...UNIT_FIELDS],
    ),
  *updateRecord(context, changes, match) {
    const fields = resolveArea(
      pickChanges({}, changes, UNIT_FIELDS),
      match.areas,
    );
    if (hasPersonChanges(match.unit, changes)) {
      updatePeople(context, changes, match);
    }
    context.records.revise('units', match.unit, fields);
  },
};
