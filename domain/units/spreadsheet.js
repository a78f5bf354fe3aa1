import {
  defineReference,
  NUMBER,
  TEXT,
} from '../spreadsheets/exportColumns.js';
import { FINANCE_ROLES, formatUnitLabel } from '../billing/rules.js';
import { unitImporter } from './importer.js';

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
    exportColumns: {
      building: TEXT,
      entrance: TEXT,
      room: TEXT,
      ownerName: TEXT,
      ownerPhone: TEXT,
      floorAreaM2: NUMBER,
    },
  },
];
