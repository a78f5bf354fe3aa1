import { formatUnitLabel } from '../billing/rules.js';
import { createIdSequence } from '../core/ids.js';
import { getMatchKey, loadUnitDirectory } from './unitDirectory.js';
import { insertUnit, reviseUnit, unitSchema } from './units.js';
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
      aliases:
        "owner's phone|owner mobile|phone|phones|phone no|phone number|mobile|mobile no|mobile number|mobile phone|telephone|tel|contact phone|contact number|业主手机|业主手机号|联系电话|手机|手机号|手机号码|电话|电话号码|联系方式",
      createParser: () => parsePersonalText,
    },
    floorAreaM2: {
      aliases:
        'floor area|floor area in m2|area|area m2|area sqm|size|m2|sqm|sq ft|square feet|area sq ft|建筑面积|房屋面积|计费面积|面积',
      createParser: createAreaParser,
    },
  }),
  keyField: 'room',
  completeValues: values => completeAddress(joinNameParts(values, 'ownerName')),
  formatLabel: formatUnitLabel,

  loadState: loadUnitDirectory,
  *loadMatcher({ createId }, _rows, directory) {
    const createUnitId = createIdSequence(createId());
    return row => {
      const record = directory.findUnit(row);
      if (record || row.isSummary || row.errors.length > 0) {
        const skipReason = record?.archivedAt ? 'archived' : undefined;
        return { key: record?.id, record, skipReason };
      }
      const building =
        directory.resolveBuilding(row.values.building) ??
        rejectUnknownUnit(row.values);
      const address = { ...row.values, building };
      if (directory.lacksEntrance(address)) {
        rejectRow('entrance_missing', 'room');
      }
      return { key: getMatchKey(address), building, id: createUnitId() };
    };
  },
  createRecord: (context, values, { building, id }) =>
    insertUnit(context, id, {
      ...values,
      building,
      entrance: values.entrance ?? null,
    }),
  listChanges: (_context, values, { record }) =>
    pickChanges(record, values, ['ownerName', 'ownerPhone', 'floorAreaM2']),
  updateRecord: (context, changes, { record }) =>
    reviseUnit(context, record, changes),
};
