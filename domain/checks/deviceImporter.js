import { findArea } from '../imports/areas.js';
import { deviceSchema } from './deviceCommands.js';
import {
  insertDevice,
  resolveDeviceFields,
  reviseDevice,
  settleDeviceEdits,
} from './devices.js';
import { toMatchKey } from './rules.js';
import { toLocalDate } from '../core/time.js';
import { formatCell, parseIdentifier } from '../imports/cells.js';
import {
  createKeyMatcher,
  pickChanges,
  rejectRow,
} from '../imports/changes.js';
import { defineColumns, defineTerms } from '../imports/columns.js';
import { createDateParser } from '../imports/dates.js';
import { createDayCountParser } from '../imports/numbers.js';
import { insertArea, MAX_AREA_NAME_LENGTH } from '../projects/areas.js';

const STATUS_ALIASES = {
  normal:
    'Active|In use|In service|OK|Operational|Deployed|Ready to deploy|在用|使用中|运行|运行中|启用|完好|备用',
  faulty: 'Broken|Down|Under repair|维修中|待修',
  retired: 'Inactive|Archived|Scrapped|Disposed|停用|报废|已报废',
};

const EDITABLE_FIELDS = [
  'name',
  'category',
  'locationText',
  'maintIntervalDays',
  'lastMaintAt',
  'status',
  'make',
  'model',
  'serialNo',
  'warrantyEndsOn',
  'areaName',
];

const toProjectDate = ({ project }, dateOrInstant) =>
  dateOrInstant.includes('T')
    ? toLocalDate(dateOrInstant, project.timeZone)
    : dateOrInstant;

const loadCodeMatcher = createKeyMatcher('devices', 'codeKey', ({ code }) =>
  toMatchKey(code),
);

/** Calls `saveDevice` with `areaId` in place of any `areaName`, and inserts an area that the project lacks. */
function saveWithArea(context, { areaName, ...fields }, match, saveDevice) {
  if (areaName === undefined) {
    return saveDevice(fields);
  }
  const { area, state } = match;
  if (!areaName || area) {
    return saveDevice({ ...fields, areaId: area?.id ?? null });
  }
  if (areaName.length > MAX_AREA_NAME_LENGTH) {
    rejectRow('too_long', 'areaName', { max: MAX_AREA_NAME_LENGTH });
  }
  const id = context.createId();
  const device = saveDevice({ ...fields, areaId: id });
  state.areas.push(insertArea(context, id, areaName));
  state.newAreaIds.add(id);
  return device;
}

export const deviceImporter = {
  columns: defineColumns(deviceSchema, {
    code: {
      aliases:
        'device code|asset tag|asset code|asset no|asset number|asset id|equipment code|equipment no|equipment id|device no|device id|tag|设备编号|设备编码|资产编号|资产编码|编码|barcode',
      createParser: () => parseIdentifier,
      isKey: true,
      isIdentifier: true,
    },
    name: {
      aliases:
        'device name|asset name|equipment name|item name|device|equipment|asset|设备名称|资产名称|设备',
      isName: true,
    },
    category: {
      aliases:
        'device category|device type|asset type|equipment type|type|设备类别|设备类型|设备分类|类型|分类',
    },
    locationText: {
      aliases:
        'location name|place|position|安装位置|设备位置|所在位置|存放位置|安装地点|地点',
    },
    maintIntervalDays: {
      aliases:
        'maintenance interval|interval|interval days|interval in days|maint interval|service interval|maintenance cycle|保养周期|保养周期天数|维保周期|维护周期|保养间隔',
      excludedHeader: /hour|week|month|year|[(（](?:小时|周|个?月|年)/i,
      createParser: createDayCountParser,
    },
    lastMaintAt: {
      aliases:
        'last maintenance date|last maintained|last maint|last service|last serviced|last service date|上次保养|上次保养时间|最近保养日期|最后保养日期|上次维保|上次维保日期|上次维保时间|上次维护日期',
      createParser: createDateParser,
    },
    status: {
      aliases: 'device status|设备状态|使用状态',
      ...defineTerms(
        'devices.statuses',
        STATUS_ALIASES,
        'device_status_unknown',
      ),
      isInTemplate: false,
    },
    make: { aliases: 'manufacturer|brand|maker|生产厂家|制造商|厂家|厂商' },
    model: {
      aliases: 'model name|model no|model number|规格型号|设备型号|型号规格',
    },
    serialNo: {
      aliases: 'serial|sn|序列号|出厂序列号|产品序列号',
      // A column of this name often numbers the rows.
      acceptsCells: cells =>
        cells.length < 2 ||
        cells.some((cell, index) => formatCell(cell) !== String(index + 1)),
    },
    warrantyEndsOn: {
      aliases:
        'warranty date|warranty end|warranty end date|warranty until|warranty expires|warranty expiry|warranty expiry date|warranty expiration|保修期至|保修到期|保修到期日|保修到期日期|质保到期日|质保截止日期',
      createParser: createDateParser,
    },
    areaName: {
      titleKey: 'columns.areaId',
      aliases: 'community area|所在区域|所属区域',
    },
  }),
  keyField: 'code',
  formatLabel: ({ code }) => code,
  getNote({ status }, device, { state }) {
    if (status && status !== device.status) {
      return 'faultyByOrder';
    }
    return state.newAreaIds.has(device.areaId) ? 'newArea' : undefined;
  },

  *loadState({ records }) {
    return {
      areas: [...(yield* records.find('areas'))],
      newAreaIds: new Set(),
    };
  },
  *loadMatcher(context, rows, state) {
    const { areas } = state;
    const matchCode = yield* loadCodeMatcher(context, rows);
    return row => {
      const { key, record: device } = matchCode(row);
      const { areaName } = row.values;
      const storedArea = areas.find(({ id }) => id === device?.areaId);
      return {
        key,
        device,
        state,
        area: areaName ? findArea(areas, areaName, device) : null,
        record: device && { ...device, areaName: storedArea?.name ?? null },
      };
    };
  },
  createRecord: (context, values, match) =>
    saveWithArea(context, values, match, fields =>
      insertDevice(context, context.createId(), fields),
    ),
  listChanges(context, values, { record, area }) {
    const { lastMaintAt, ...edits } = {
      ...values,
      areaName: area?.name ?? values.areaName,
    };
    const storedDate =
      record.lastMaintAt && toProjectDate(context, record.lastMaintAt);
    // Completed tasks set `lastMaintAt` too, so an import only moves it forward.
    if (
      lastMaintAt &&
      (!storedDate || toProjectDate(context, lastMaintAt) > storedDate)
    ) {
      edits.lastMaintAt = lastMaintAt;
    }
    return pickChanges(
      record,
      resolveDeviceFields(context, record, edits),
      EDITABLE_FIELDS,
    );
  },
  *updateRecord(context, changes, match) {
    saveWithArea(context, changes, match, fields =>
      reviseDevice(context, match.device, fields),
    );
  },
  finishBatch: settleDeviceEdits,
};
