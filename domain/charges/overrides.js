import {
  definePeriodField,
  FEE_ROLES,
  FINANCE_ROLES,
  formatUnitLabel,
} from '../billing/rules.js';
import { addAuditEntry } from '../core/audit.js';
import { defineCommand } from '../core/command.js';
import { defineEntity } from '../core/entity.js';
import { createFieldError } from '../core/errors.js';
import {
  defineBooleanField,
  defineIdField,
  defineObjectField,
  defineTextField,
} from '../core/fields.js';
import { defineDecimalField } from './rules.js';

/** One unit's own quantity or discount for a charge. Both periods are included, and an absent one is unbounded. */
export const chargeOverrides = defineEntity({
  name: 'chargeOverrides',
  path: '/charge-overrides',
  readRoles: FEE_ROLES,
  getAudience: () => FEE_ROLES,
  getClosedAt: ({ archivedAt }) => archivedAt,
  defaults: {
    quantity: null,
    discountPercent: null,
    fromPeriod: null,
    toPeriod: null,
    archivedAt: null,
  },
  listSchema: defineObjectField({
    chargeId: defineIdField(),
    unitId: defineIdField(),
  }),
  buildListQuery: fields => ({
    filter: { ...fields, closedAt: null },
    sort: ['createdAt', 'id'],
  }),
});

const overrideSchema = defineObjectField({
  chargeId: defineIdField().required(),
  unitId: defineIdField().required(),
  reason: defineTextField(200).required(),
  quantity: defineDecimalField(0, 10_000, 4),
  discountPercent: defineDecimalField(0, 100, 2),
  fromPeriod: definePeriodField(),
  toPeriod: definePeriodField(),
});

/** Validates and audits the written `override`, and returns it. */
function* completeWrite(context, override) {
  const { records } = context;
  const { chargeId, unitId, quantity, discountPercent, fromPeriod, toPeriod } =
    override;
  const charge = yield* records.getReferenced('charges', chargeId, 'chargeId');
  const unit = yield* records.getReferenced('units', unitId, 'unitId');
  if (quantity === null && discountPercent === null) {
    throw createFieldError(
      'override_empty',
      'quantity',
      'quantity or discountPercent is required',
    );
  }
  if (fromPeriod && toPeriod && toPeriod < fromPeriod) {
    throw createFieldError(
      'months_reversed',
      'toPeriod',
      `toPeriod ${toPeriod} is before fromPeriod ${fromPeriod}`,
    );
  }
  addAuditEntry(
    context,
    override.archivedAt ? 'chargeOverrideRemoved' : 'chargeOverrideSet',
    {
      name: charge.name,
      unit: formatUnitLabel(unit),
      terms: [
        quantity !== null && `× ${quantity}`,
        discountPercent !== null && `−${discountPercent}%`,
        (fromPeriod ?? toPeriod) && `${fromPeriod ?? '…'} – ${toPeriod ?? '…'}`,
      ]
        .filter(Boolean)
        .join(', '),
      reason: override.reason,
    },
  );
  return override;
}

export const createChargeOverride = defineCommand({
  name: 'createChargeOverride',
  path: '/charge-overrides',
  entity: 'chargeOverrides',
  roles: FINANCE_ROLES,
  schema: overrideSchema,
  *run(context) {
    const { records, recordId, payload } = context;
    const earlier = yield* records.find('chargeOverrides', {
      filter: { unitId: payload.unitId },
    });
    return yield* completeWrite(
      context,
      records.insert('chargeOverrides', {
        id: recordId,
        position: earlier.length,
        ...payload,
      }),
    );
  },
});

export const editChargeOverride = defineCommand({
  name: 'editChargeOverride',
  method: 'patch',
  path: '/charge-overrides/:id',
  entity: 'chargeOverrides',
  roles: FINANCE_ROLES,
  schema: overrideSchema
    .omit(['chargeId', 'unitId'])
    .partial()
    .shape({ isArchived: defineBooleanField() }),
  run(context) {
    const { records, target, at } = context;
    const { isArchived = Boolean(target.archivedAt), ...fields } =
      context.payload;
    return completeWrite(
      context,
      records.revise('chargeOverrides', target, {
        ...fields,
        archivedAt: isArchived ? at : null,
      }),
    );
  },
});
