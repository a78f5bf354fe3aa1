import { formatUnitLabel } from '../billing/rules.js';
import { foldText } from '../core/text.js';
import { parsePersonalText } from '../imports/cells.js';
import { pickChanges, rejectRow } from '../imports/changes.js';
import { defineColumns, defineTerms } from '../imports/columns.js';
import { createDateParser } from '../imports/dates.js';
import { joinNameParts, NAME_PART_COLUMNS } from '../imports/names.js';
import {
  ADDRESS_COLUMNS,
  completeAddress,
  rejectUnknownUnit,
} from './importer.js';
import { compareTenures, listPrimaryOwners } from './payers.js';
import { assertDatesInOrder, residentSchema } from './residentCommands.js';
import {
  EMAIL_ALIASES,
  loadResidentIndex,
  parseEmail,
  PHONE_ALIASES,
} from './residentImports.js';
import { reviseResident } from './residents.js';
import { loadUnitDirectory } from './unitDirectory.js';
import { unitSchema } from './units.js';

const ROLE_ALIASES = {
  owner: 'Co-owner|Homeowner|Landlord|产权人|户主|共有人|房东',
  tenant: 'Renter|Lessee|租客|承租人',
  occupant: 'Family|Family member|Household member|家属|家庭成员|家人',
};
const EDITABLE_FIELDS = ['name', 'phone', 'email', 'fromDate', 'toDate'];

/** The unit's resident with the row's role and name, or else its unnamed owner. Of several, the dates decide. */
function findResident(unit, residents, { role, name, fromDate, toDate }) {
  const namesakes = residents
    .filter(
      each =>
        each.role === role && foldText(each.name ?? '') === foldText(name),
    )
    .sort(compareTenures);
  const hasDates = each =>
    each.fromDate === (fromDate ?? null) && each.toDate === (toDate ?? null);
  const namesOwner = role === 'owner' && !toDate;
  return (
    namesakes.find(hasDates) ??
    namesakes.pop() ??
    residents.find(each => namesOwner && each.id === unit.ownerId && !each.name)
  );
}

export const residentImporter = {
  columns: defineColumns(residentSchema.concat(unitSchema), {
    ...ADDRESS_COLUMNS,
    role: {
      titleKey: 'unitResidents.fields.role',
      aliases: 'type|resident type|relation|住户类型|住户身份|类型|与业主关系',
      ...defineTerms(
        'unitResidents.roles',
        ROLE_ALIASES,
        'resident_role_unknown',
      ),
      isKey: true,
    },
    name: {
      titleKey: 'unitResidents.fields.name',
      aliases:
        'full name|resident|resident name|tenant|tenant name|住户|住户姓名',
      createParser: () => parsePersonalText,
      isName: true,
    },
    ...NAME_PART_COLUMNS,
    phone: { aliases: PHONE_ALIASES, createParser: () => parsePersonalText },
    email: {
      titleKey: 'fees.fields.ownerEmail',
      aliases: EMAIL_ALIASES,
      createParser: () => parseEmail,
    },
    fromDate: {
      titleKey: 'unitResidents.fields.fromDate',
      aliases: 'since|start|start date|moved in|move-in date|入住日期|开始日期',
      createParser: createDateParser,
    },
    toDate: {
      titleKey: 'unitResidents.fields.toDate',
      aliases: 'to|end|end date|moved out|move-out date|结束日期',
      createParser: createDateParser,
    },
  }),
  keyField: 'name',
  completeValues: values => completeAddress(joinNameParts(values, 'name')),
  formatLabel: formatUnitLabel,
  getNote: (_values, { role, isPrimary, toDate }) =>
    role === 'owner' && !isPrimary && !toDate ? 'coOwner' : undefined,

  loadState: loadUnitDirectory,
  *loadMatcher(context, rows, directory) {
    const index = yield* loadResidentIndex(
      context,
      rows.flatMap(directory.listUnits),
    );
    return row => {
      const { values } = row;
      if (row.isSummary) {
        return {};
      }
      const unit = directory.findUnit(row) ?? rejectUnknownUnit(values);
      const label = formatUnitLabel(unit);
      if (values.name === null) {
        return { key: row.rowNumber, label, skipReason: 'noName' };
      }
      if (!values.name) {
        rejectRow('column_missing', 'name');
      }
      const record = findResident(unit, index.listResidents(unit), values);
      const id = record?.id ?? context.createId();
      return { key: id, id, record, unit, index, label };
    };
  },
  createRecord({ records }, values, { id, unit, index }) {
    assertDatesInOrder(values);
    const resident = records.insert('residents', {
      id,
      unitId: unit.id,
      role: values.role,
      ...pickChanges({}, values, EDITABLE_FIELDS),
    });
    index.addResident(unit, resident);
    index.refreshUnit(unit);
    return resident;
  },
  listChanges: (_context, values, { record }) =>
    pickChanges(record, values, EDITABLE_FIELDS),
  *updateRecord(context, changes, { record, unit, index }) {
    const [firstOwner] = listPrimaryOwners(index.listResidents(unit));
    const changedDates = ['toDate', 'fromDate'].filter(
      field => field in changes,
    );
    const saleField = changedDates.find(
      field => field === 'toDate' || record.id !== firstOwner.id,
    );
    if (record.isPrimary && saleField) {
      rejectRow('owner_needs_successor', saleField);
    }
    if (changedDates.length > 0) {
      assertDatesInOrder({ ...record, ...changes });
    }
    reviseResident(context, record, unit, changes);
    index.refreshUnit(unit);
  },
};
