import {
  AREA,
  BOOLEAN,
  DATE,
  defineEnumColumn,
  defineReference,
  MEMBER,
  NUMBER,
  TEXT,
  TIME,
} from '../spreadsheets/exportColumns.js';
import { listFailedItems } from './answers.js';
import { deviceImporter } from './deviceImporter.js';

const formatFailedItems = task =>
  listFailedItems(task)
    .map(({ label }) => label)
    .join('; ');

export default [
  {
    entity: 'devices',
    importer: deviceImporter,
    exportColumns: {
      code: TEXT,
      name: TEXT,
      category: TEXT,
      locationText: TEXT,
      maintIntervalDays: NUMBER,
      lastMaintAt: DATE,
      status: defineEnumColumn('devices.statuses'),
      nextMaintDate: DATE,
      make: TEXT,
      model: TEXT,
      serialNo: TEXT,
      warrantyEndsOn: DATE,
      areaId: AREA,
      contractorId: defineReference('contractors', ({ name }) => name),
    },
  },
  {
    entity: 'checkTasks',
    exportColumns: {
      checklist: { ...TEXT, getValue: ({ name }) => name },
      kind: defineEnumColumn('checks.kinds'),
      deviceId: {
        ...TEXT,
        getValue: ({ deviceCode, deviceName }) =>
          deviceCode && `${deviceCode} · ${deviceName}`,
      },
      areaId: { ...TEXT, getValue: ({ areaName }) => areaName },
      assigneeId: MEMBER,
      dueDate: DATE,
      status: defineEnumColumn('checks.statuses'),
      doneAt: TIME,
      doneById: MEMBER,
      passCount: NUMBER,
      failCount: NUMBER,
      failedItems: { ...TEXT, getValue: formatFailedItems },
      note: TEXT,
      locationText: TEXT,
      obstacle: {
        ...defineEnumColumn('checks.obstacles'),
        titleKey: 'checks.obstructedSection',
      },
      isLabelScanned: { ...BOOLEAN, titleKey: 'checks.labelScanned' },
    },
  },
];
