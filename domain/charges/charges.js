import {
  definePeriodField,
  FEE_ROLES,
  FINANCE_ROLES,
} from '../billing/rules.js';
import { addAuditEntry } from '../core/audit.js';
import { defineCommand } from '../core/command.js';
import { defineEntity } from '../core/entity.js';
import { createFieldError } from '../core/errors.js';
import {
  defineArrayField,
  defineBooleanField,
  defineEnumField,
  defineIdField,
  defineIntegerField,
  defineObjectField,
  defineTextField,
} from '../core/fields.js';
import { getMonthIndex } from '../core/months.js';
import { createComparator } from '../core/query.js';
import { foldText } from '../core/text.js';
import { loadByIds } from '../ledger/lookups.js';
import { getDecimalCount, MAX_AMOUNT_CENTS } from '../money/money.js';
import {
  CHARGE_BASES,
  defineDecimalField,
  INTERVAL_MONTH_COUNTS,
  PAYER_ROLES,
} from './rules.js';

const MAX_RATE_COUNT = 240;
const MAX_UNIT_COUNT = 5000;

const CHARGE_DEFAULTS = {
  payerRole: 'owner',
  intervalMonths: 1,
  buildings: null,
  unitIds: null,
  lateFee: null,
  // What its meters count, such as kWh.
  measureUnit: null,
  formerNames: [],
  archivedAt: null,
  remindedPeriod: null,
};

export const charges = defineEntity({
  name: 'charges',
  path: '/charges',
  readRoles: FEE_ROLES,
  getAudience: () => FEE_ROLES,
  listSchema: defineObjectField({
    status: defineEnumField(['active', 'archived']),
  }),
  buildListQuery: ({ status }) => ({
    filter: { archivedAt: status === 'archived' ? { ne: null } : null },
    sort: ['name', 'id'],
  }),
});

/** A list that null clears. */
const defineScopeField = (itemSchema, max) =>
  defineArrayField(itemSchema.required(), max).transform((value, input) =>
    input === null ? null : value,
  );

const chargeSchema = defineObjectField({
  name: defineTextField(100).required(),
  basis: defineEnumField(CHARGE_BASES).required(),
  rates: defineArrayField(
    defineObjectField({
      fromPeriod: definePeriodField().required(),
      rateCents: defineDecimalField(0, MAX_AMOUNT_CENTS, 2).required(),
    }).required(),
    MAX_RATE_COUNT,
  )
    .min(1)
    .required(),
  dueDay: defineIntegerField(1, 31).required(),
  payerRole: defineEnumField(PAYER_ROLES),
  intervalMonths: defineIntegerField(1, 12).oneOf(INTERVAL_MONTH_COUNTS),
  buildings: defineScopeField(defineTextField(60), 1000),
  unitIds: defineScopeField(defineIdField(), MAX_UNIT_COUNT),
  measureUnit: defineTextField(12),
  lateFee: defineObjectField({
    graceDays: defineIntegerField(0, 365).required(),
    percent: defineDecimalField(0.01, 100, 2).required(),
    capPercent: defineDecimalField(0.01, 100, 2).required(),
    name: defineTextField(100),
  })
    .nullable()
    .default(undefined),
});

const compareRates = createComparator({ sort: ['fromPeriod'] });

function sortRates(rates) {
  const periods = rates.map(({ fromPeriod }) => fromPeriod);
  const index = periods.findIndex(
    (period, position) => periods.indexOf(period) < position,
  );
  if (index >= 0) {
    throw createFieldError(
      'rate_period_repeated',
      `rates[${index}].fromPeriod`,
      `rates has fromPeriod ${periods[index]} twice`,
    );
  }
  return [...rates].sort(compareRates);
}

/** The `fields` of a payload as they are stored. */
const normalizeFields = fields => ({
  ...fields,
  ...(fields.rates && { rates: sortRates(fields.rates) }),
  ...Object.fromEntries(
    ['payerRole', 'intervalMonths']
      .filter(name => fields[name] === null)
      .map(name => [name, CHARGE_DEFAULTS[name]]),
  ),
});

function* assertValid(context, charge) {
  const { id, name, buildings, unitIds, archivedAt } = charge;
  const others = yield* context.records.find('charges', {
    filter: { archivedAt: null, id: { ne: id } },
  });
  if (
    !archivedAt &&
    others.some(other => foldText(other.name) === foldText(name))
  ) {
    throw createFieldError('charge_exists', 'name', `name ${name} is in use`);
  }
  if ((buildings ?? unitIds) && !buildings?.length && !unitIds?.length) {
    throw createFieldError(
      'too_few',
      buildings ? 'buildings' : 'unitIds',
      'buildings and unitIds select no unit; null selects all',
      { min: 1 },
    );
  }
  const newIds = context.payload.unitIds ?? [];
  const units = yield* loadByIds(context, 'units', newIds);
  const unknownId = newIds.find(unitId => !units.has(unitId));
  if (unknownId) {
    yield* context.records.getReferenced('units', unknownId, 'unitIds');
  }
}

/** Rejects an edit that would detach the charge's meters, or shift its intervals over billed months. */
function* assertScheduleKept({ records }, charge, edited) {
  const getPhase = ({ rates, intervalMonths }) =>
    getMonthIndex(rates[0].fromPeriod) % intervalMonths;
  const isMetered = charge.basis === 'meter';
  const path = isMetered
    ? edited.basis !== charge.basis && 'basis'
    : (edited.intervalMonths !== charge.intervalMonths && 'intervalMonths') ||
      (getPhase(edited) !== getPhase(charge) && 'rates[0].fromPeriod');
  if (!path) {
    return;
  }
  const [entity, filter] = isMetered
    ? ['meters', { chargeId: charge.id }]
    : ['billingRuns', { chargeIds: { overlaps: [charge.id] } }];
  if ((yield* records.find(entity, { filter, limit: 1 })).length > 0) {
    throw createFieldError(
      'charge_in_use',
      path,
      `${path} of charge ${charge.id} cannot change: it has ${entity}`,
    );
  }
}

function auditCharge(context, action, { name, rates }) {
  const { currency } = context.project;
  const decimalCount = getDecimalCount(currency);
  const formatRate = ({ fromPeriod, rateCents }) =>
    `${fromPeriod}: ${currency} ${Number((rateCents / 10 ** decimalCount).toFixed(decimalCount + 2))}`;
  addAuditEntry(context, action, {
    name,
    rates: rates.map(formatRate).join('; '),
  });
}

export const createCharge = defineCommand({
  name: 'createCharge',
  path: '/charges',
  entity: 'charges',
  roles: FINANCE_ROLES,
  schema: chargeSchema,
  *run(context) {
    const charge = {
      id: context.recordId,
      ...CHARGE_DEFAULTS,
      ...normalizeFields(context.payload),
    };
    yield* assertValid(context, charge);
    auditCharge(context, 'chargeAdded', charge);
    return context.records.insert('charges', charge);
  },
});

export const editCharge = defineCommand({
  name: 'editCharge',
  method: 'patch',
  path: '/charges/:id',
  entity: 'charges',
  roles: FINANCE_ROLES,
  schema: chargeSchema.partial().shape({ isArchived: defineBooleanField() }),
  *run(context) {
    const { records, target, at } = context;
    const { isArchived = Boolean(target.archivedAt), ...payload } =
      context.payload;
    const { name = target.name } = payload;
    const fields = {
      ...normalizeFields(payload),
      archivedAt: isArchived ? (target.archivedAt ?? at) : null,
      formerNames: [...target.formerNames, target.name].filter(
        formerName => formerName !== name,
      ),
    };
    const edited = { ...target, ...fields };
    yield* assertValid(context, edited);
    yield* assertScheduleKept(context, target, edited);
    auditCharge(
      context,
      isArchived && !target.archivedAt ? 'chargeStopped' : 'chargeChanged',
      edited,
    );
    return records.revise('charges', target, fields);
  },
});
