import { formatUnitLabel } from '../billing/rules.js';
import { getUnitKey } from './unitSearch.js';
import { insertUnit, reviseUnit, unitSchema } from './units.js';
import { parseIdentifier, parsePersonalText } from '../imports/cells.js';
import {
  createKeyMatcher,
  pickChanges,
  rejectRow,
} from '../imports/changes.js';
import { defineColumns } from '../imports/columns.js';
import { createAreaParser } from '../imports/numbers.js';

// Each captures the building, the entrance if any, and the room.
const FULL_ADDRESS_PATTERNS = [
  /^([^-–－/·#]+?) ?[-–－/·#]+ ?(?:([^-–－/·#]+?) ?[-–－/·] ?)?([^-–－/·#]+)$/,
  /^(.+?(?:号楼|[栋幢座])) ?(?:(.+?单元) ?)?(.+)$/,
];

// "Unit" is the room, unless another column is; then it translates 单元.
export const ADDRESS_COLUMNS = {
  building: {
    aliases:
      'building no|building number|building name|bldg|block|block no|tower|楼号|楼栋号|楼栋编号|楼栋名称|栋号|幢号|楼宇|楼座|栋|幢|楼',
    createParser: () => parseIdentifier,
  },
  entrance: {
    aliases:
      'entrance no|entry|staircase|stair|单元号|单元编号|门洞|unit|unit no',
    createParser: () => parseIdentifier,
  },
  room: {
    aliases:
      'room no|room number|apartment|apartment no|apartment number|apt|apt no|flat|flat no|door no|房间|房间号|室号|门牌号|户号|室|房屋编号|房屋编码|房屋号|房屋|unit|unit no|unit number|unit key|unit code',
    createParser: () => parseIdentifier,
    isKey: true,
  },
};

/** Returns `values` with a building. Without that column, the room is a full address such as `1-1-1001`. */
export function completeAddress(values) {
  if (values.building !== undefined) {
    return values;
  }
  const [, building, entrance = values.entrance, room] =
    FULL_ADDRESS_PATTERNS.map(pattern => pattern.exec(values.room)).find(
      Boolean,
    ) ?? rejectRow('building_missing', 'room');
  return { ...values, building, entrance, room };
}

export const unitImporter = {
  columns: defineColumns(unitSchema, {
    ...ADDRESS_COLUMNS,
    ownerName: {
      aliases:
        "owner|owners|owner's name|homeowner|业主|业主名称|产权人|户主|resident|resident name|住户|住户姓名|客户名称|name|full name|姓名",
      createParser: () => parsePersonalText,
    },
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
  completeValues: completeAddress,
  formatLabel: formatUnitLabel,

  loadMatcher: createKeyMatcher('units', 'sortKey', getUnitKey),
  createRecord: (context, values) =>
    insertUnit(context, context.createId(), {
      ...values,
      entrance: values.entrance ?? null,
    }),
  listChanges: (_context, values, { record }) =>
    pickChanges(record, values, ['ownerName', 'ownerPhone', 'floorAreaM2']),
  updateRecord: (context, changes, { record }) =>
    reviseUnit(context, record, changes),
};
