import {
  AREA,
  defineEnumColumn,
  DEVICE,
  MEMBER,
  NUMBER,
  TEXT,
  TIME,
} from '../spreadsheets/exportColumns.js';
import { UNIT } from '../units/spreadsheet.js';

export default [
  {
    entity: 'orders',
    exportColumns: {
      number: TEXT,
      type: defineEnumColumn('orders.types'),
      title: TEXT,
      description: TEXT,
      priority: defineEnumColumn('orders.priorities'),
      status: defineEnumColumn('orders.statuses'),
      areaId: AREA,
      locationText: TEXT,
      unitId: UNIT,
      deviceId: DEVICE,
      residentName: TEXT,
      residentPhone: TEXT,
      creatorId: MEMBER,
      assigneeId: MEMBER,
      createdAt: TIME,
      dueAt: TIME,
      acceptedAt: TIME,
      completedAt: TIME,
      resultNote: TEXT,
      rejectionCount: NUMBER,
    },
  },
];
