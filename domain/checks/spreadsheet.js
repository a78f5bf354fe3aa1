import {
  AREA,
  DATE,
  defineEnumColumn,
  DEVICE,
  MEMBER,
  NUMBER,
  TEXT,
  TIME,
} from '../spreadsheets/exportColumns.js';
import { deviceImporter } from './deviceImporter.js';

const listFailedItems = ({ items, answers }) =>
  items
    .filter(({ id }) =>
      answers.some(({ itemId, pass }) => itemId === id && !pass),
    )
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
    },
  },
  {
    entity: 'checkTasks',
    exportColumns: {
      checklist: { ...TEXT, getValue: ({ name }) => name },
      kind: defineEnumColumn('checks.kinds'),
      deviceId: DEVICE,
      areaId: AREA,
      assigneeId: MEMBER,
      dueDate: DATE,
      status: defineEnumColumn('checks.statuses'),
      doneAt: TIME,
      doneById: MEMBER,
      passCount: NUMBER,
      failCount: NUMBER,
      failedItems: { ...TEXT, getValue: listFailedItems },
      note: TEXT,
    },
  },
];
