import countryToCurrency from 'country-to-currency';
import moment from 'moment-timezone';
import { COUNTRIES, defineCountryField } from '../accounts/phones.js';
import { inferCountry, normalizeCode } from '../accounts/signIn.js';
import { FINANCE_ROLES } from '../billing/rules.js';
import { addAuditEntry } from '../core/audit.js';
import { assertCommandRole, defineCommand } from '../core/command.js';
import {
  defineBooleanField,
  defineIntegerField,
  defineObjectField,
  defineStringField,
  defineTextField,
} from '../core/fields.js';
import { CLOSING_FIELDS, resolveClosing } from '../ledger/closing.js';
import { DEFAULT_VISITOR_RETENTION_DAYS } from '../logbook/rules.js';
import { DUE_HOURS, PRIORITIES } from '../orders/rules.js';

export const INVITE_CODE_LENGTH = 6;
export const CURRENCIES = [...new Set(Object.values(countryToCurrency))].sort();

const DEFAULT_TRACK_RETENTION_DAYS = 365;

const MAX_DUE_HOURS = 365 * 24;

const dueHoursField = defineObjectField(
  Object.fromEntries(
    PRIORITIES.map(name => [
      name,
      defineIntegerField(1, MAX_DUE_HOURS).required(),
    ]),
  ),
)
  .nullable()
  .default(undefined);

export const projectSchema = defineObjectField({
  name: defineTextField(80).required(),
  addressText: defineTextField(200).required(),
  timeZone: defineStringField().oneOf(moment.tz.names()),
  country: defineCountryField(),
  currency: defineStringField(normalizeCode).oneOf(CURRENCIES),
  orderPrefix: defineStringField(normalizeCode).matches(
    /^[A-Z0-9]{1,8}$/,
    () => ({
      code: 'invalid_order_prefix',
    }),
  ),
  trackRetentionDays: defineIntegerField(1, 3650),
  visitorRetentionDays: defineIntegerField(1, 3650),
  usesGcj02: defineBooleanField(),
  dueHours: dueHoursField,
});

export const inviteSchema = defineObjectField({
  inviteCode: defineStringField(normalizeCode)
    .required()
    .matches(new RegExp(`^[A-Z0-9]{${INVITE_CODE_LENGTH}}$`), () => ({
      code: 'invite_code_invalid',
    })),
});

/** The initials of a name in Latin letters, or WO (work order) for any other name. */
export function deriveOrderPrefix(name) {
  const words =
    name
      .normalize('NFKD')
      .replace(/[\u0300-\u036f'’]/g, '')
      .toUpperCase()
      .match(/[A-Z]+/g) ?? [];
  return words.length > 1
    ? words
        .slice(0, 4)
        .map(([initial]) => initial)
        .join('')
    : (words[0]?.slice(0, 2) ?? 'WO');
}

/** Returns `{ timeZone, country, currency }`; each that `given` lacks follows from the one before. */
export function completeRegion(given) {
  const timeZone = given.timeZone ?? 'UTC';
  const country = [given.country, inferCountry(timeZone), 'US'].find(code =>
    COUNTRIES.includes(code),
  );
  const currency = given.currency ?? countryToCurrency[country] ?? 'USD';
  return { timeZone, country, currency };
}

/** Fills in each setting that `given` lacks. */
export function completeSettings(given) {
  const region = completeRegion(given);
  return {
    ...given,
    ...region,
    orderPrefix: given.orderPrefix ?? deriveOrderPrefix(given.name),
    trackRetentionDays:
      given.trackRetentionDays ?? DEFAULT_TRACK_RETENTION_DAYS,
    visitorRetentionDays:
      given.visitorRetentionDays ?? DEFAULT_VISITOR_RETENTION_DAYS,
    dueHours: given.dueHours ?? DUE_HOURS,
    usesGcj02: given.usesGcj02 ?? region.country === 'CN',
  };
}

const isSameSetting = (value, stored) =>
  typeof value === 'object'
    ? Object.keys(value).every(key => value[key] === stored?.[key])
    : value === stored;

/** Served by backend/routes/accountRoutes.js, which keeps the country data out of the registry. */
export const updateProject = defineCommand({
  name: 'updateProject',
  method: 'patch',
  path: '/projects/:id',
  entity: 'projects',
  roles: FINANCE_ROLES,
  schema: projectSchema.partial().shape({
    orderPrefix: projectSchema.fields.orderPrefix.nonNullable(),
    ...CLOSING_FIELDS,
  }),
  *run(context) {
    const { records, target, payload, actor } = context;
    const { closedThroughPeriod, reopeningReason, ...settings } = payload;
    // Finance staff only close months.
    if (Object.keys(settings).length > 0) {
      assertCommandRole({ name: 'updateProject', roles: [] }, actor);
    }
    const changes = Object.fromEntries(
      Object.entries(settings).filter(
        ([field, value]) =>
          value !== null && !isSameSetting(value, target[field]),
      ),
    );
    if (Object.keys(changes).length > 0) {
      addAuditEntry(context, 'projectSettingsChanged', { changes });
    }
    const fields = { ...changes, ...resolveClosing(context) };
    return Object.keys(fields).length > 0
      ? records.revise('projects', target, fields)
      : target;
  },
});
