import { FINANCE_ROLES, formatUnitLabel } from '../billing/rules.js';
import { addAuditEntry } from '../core/audit.js';
import { defineCommand } from '../core/command.js';
import { createFieldError } from '../core/errors.js';
import {
  defineBooleanField,
  defineIdField,
  defineObjectField,
  defineTextField,
} from '../core/fields.js';
import { foldText } from '../core/text.js';
import { findByValues } from '../ledger/lookups.js';
import { assertUnitIsActive } from '../units/archiving.js';
import { loadChain } from './readingChain.js';
import { defineValueField } from './rules.js';

export const meterSchema = defineObjectField({
  unitId: defineIdField().required(),
  chargeId: defineIdField().required(),
  serialNo: defineTextField(60).required(),
  initialValue: defineValueField().required(),
});

const getUnitCopy = ({ building, labelWords, sortKey, archivedAt }) => ({
  building,
  labelWords,
  sortKey,
  isUnitArchived: Boolean(archivedAt),
});

const getChargeCopy = ({ name, measureUnit, archivedAt }) => ({
  name,
  measureUnit,
  isChargeArchived: Boolean(archivedAt),
});

export const hasSerialNo = (meter, serialNo) =>
  foldText(meter.serialNo) === foldText(serialNo);

/** Creates a meter of `charge` in `unit`. It reads nothing. */
export function insertMeter({ records }, id, { unit, charge }, fields) {
  return records.insert('meters', {
    id,
    unitId: unit.id,
    chargeId: charge.id,
    serialNo: fields.serialNo,
    initialValue: fields.initialValue,
    lastValue: fields.initialValue,
    lastReadAt: null,
    readingCount: 0,
    recentUses: [],
    archivedAt: null,
    ...getUnitCopy(unit),
    ...getChargeCopy(charge),
  });
}

export function* auditMeter(context, action, meter, details) {
  addAuditEntry(context, action, {
    name: meter.name,
    unit: formatUnitLabel(yield* context.records.get('units', meter.unitId)),
    serialNo: meter.serialNo,
    ...details,
  });
}

function* assertSerialIsFree({ records }, { id, unitId, chargeId, serialNo }) {
  const others = yield* records.find('meters', {
    filter: { unitId, chargeId, archivedAt: null },
  });
  if (others.some(other => other.id !== id && hasSerialNo(other, serialNo))) {
    throw createFieldError(
      'meter_exists',
      'serialNo',
      `unit ${unitId} already has a meter with serialNo ${serialNo}`,
    );
  }
}

export const createMeter = defineCommand({
  name: 'createMeter',
  path: '/meters',
  entity: 'meters',
  roles: FINANCE_ROLES,
  schema: meterSchema,
  *run(context) {
    const { records, recordId, payload } = context;
    const { unitId, chargeId } = payload;
    const unit = yield* records.getReferenced('units', unitId, 'unitId');
    const charge = yield* records.getReferenced(
      'charges',
      chargeId,
      'chargeId',
    );
    assertUnitIsActive(unit, 'unitId');
    if (charge.basis !== 'meter') {
      throw createFieldError(
        'charge_not_metered',
        'chargeId',
        `charge ${chargeId} has basis ${charge.basis}`,
      );
    }
    yield* assertSerialIsFree(context, payload);
    return insertMeter(context, recordId, { unit, charge }, payload);
  },
});

export const editMeter = defineCommand({
  name: 'editMeter',
  method: 'patch',
  path: '/meters/:id',
  entity: 'meters',
  roles: FINANCE_ROLES,
  schema: meterSchema
    .pick(['serialNo', 'initialValue'])
    .partial()
    .shape({ isArchived: defineBooleanField() }),
  *run(context) {
    const { records, target, at } = context;
    const { isArchived = Boolean(target.archivedAt), ...fields } =
      context.payload;
    const edited = { ...target, ...fields };
    if (!isArchived) {
      yield* assertSerialIsFree(context, edited);
    }
    if (edited.initialValue !== target.initialValue) {
      (yield* loadChain(context, target)).setInitialValue(edited.initialValue);
    }
    yield* auditMeter(
      context,
      isArchived && !target.archivedAt ? 'meterRemoved' : 'meterEdited',
      edited,
      { value: edited.initialValue },
    );
    return records.revise('meters', target, {
      ...fields,
      archivedAt: isArchived ? (target.archivedAt ?? at) : null,
    });
  },
});

const defineCopyTrigger = (entity, field, getCopy) => ({
  entity,
  *runBatch(context, changes) {
    const serializeCopy = record => JSON.stringify(getCopy(record));
    const copies = new Map(
      changes
        .filter(
          ({ record, previous }) =>
            previous && serializeCopy(record) !== serializeCopy(previous),
        )
        .map(({ record }) => [record.id, getCopy(record)]),
    );
    const found = yield* findByValues(context, 'meters', field, copies.keys());
    for (const meter of found) {
      context.records.update('meters', meter, copies.get(meter[field]));
    }
  },
});

/** They keep what meters copy from their unit and their charge current. */
export const copyTriggers = [
  defineCopyTrigger('units', 'unitId', getUnitCopy),
  defineCopyTrigger('charges', 'chargeId', getChargeCopy),
];
