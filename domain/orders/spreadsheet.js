import {
  AREA,
  BOOLEAN,
  defineEnumColumn,
  defineReference,
  DEVICE,
  MEMBER,
  MONEY,
  NUMBER,
  TEXT,
  TIME,
} from '../spreadsheets/exportColumns.js';
import { UNIT } from '../units/spreadsheet.js';

const ORDER = defineReference('orders', ({ number }) => number);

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
      originalDueAt: TIME,
      visitFrom: TIME,
      holdUntil: TIME,
      callerCount: NUMBER,
      meanScore: {
        ...NUMBER,
        getValue: ({ scoreCount, scoreTotal }) =>
          scoreCount > 0
            ? Math.round((scoreTotal / scoreCount) * 10) / 10
            : null,
      },
      costCents: MONEY,
      isChargeable: BOOLEAN,
      repeatOfId: ORDER,
      mergedIntoId: ORDER,
    },
  },
];
