import {
  AREA,
  DATE,
  defineEnumColumn,
  defineReference,
  NUMBER,
  TEXT,
} from '../spreadsheets/exportColumns.js';
import { FINANCE_ROLES, formatUnitLabel } from '../billing/rules.js';
import { unitImporter } from './importer.js';
import { residentImporter } from './residentImporter.js';
import { completeExportedUnits } from './unitSheetPeople.js';

export const UNIT = defineReference('units', formatUnitLabel);
export const UNIT_ADDRESS = Object.fromEntries(
  ['building', 'entrance', 'room'].map(field => [
    field,
    {
      ...defineReference('units', unit => unit[field]),
      getValue: ({ unitId }) => unitId,
    },
  ]),
);

export default [
  {
    entity: 'units',
    roles: FINANCE_ROLES,
    importer: unitImporter,
    completeRecords: completeExportedUnits,
    exportColumns: {
      building: TEXT,
      entrance: TEXT,
      room: TEXT,
      ownerName: TEXT,
      ownerPhone: TEXT,
      floorAreaM2: NUMBER,
      ownerEmail: TEXT,
      tenantName: TEXT,
      tenantPhone: TEXT,
      tenantEmail: TEXT,
      areaName: { ...AREA, getValue: ({ areaId }) => areaId },
      note: { ...TEXT, titleKey: 'columns.unitNote' },
    },
  },
  {
    entity: 'residents',
    roles: FINANCE_ROLES,
    importer: residentImporter,
    exportColumns: {
      ...UNIT_ADDRESS,
      role: {
        ...defineEnumColumn('unitResidents.roles'),
        titleKey: 'unitResidents.fields.role',
      },
      name: { ...TEXT, titleKey: 'unitResidents.fields.name' },
      phone: TEXT,
      email: { ...TEXT, titleKey: 'fees.fields.ownerEmail' },
      fromDate: { ...DATE, titleKey: 'unitResidents.fields.fromDate' },
      toDate: { ...DATE, titleKey: 'unitResidents.fields.toDate' },
      paymentReference: { ...TEXT, titleKey: 'fees.fields.paymentReference' },
    },
  },
];
