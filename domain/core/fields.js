// Schema builders shared by forms and the server. None converts between JSON
// types. Messages are `{ code, ...parameters }`, which the app translates.
import moment from 'moment-timezone';
import * as yup from 'yup';
import { DomainError } from './errors.js';
import { isUuid } from './ids.js';

export const MAX_PHOTO_COUNT = 9;

// PostgreSQL stores neither NUL nor an unpaired surrogate.
const UNSTORABLE_PATTERN = /[\0\ud800-\udfff]/u;
const INSTANT_PATTERN =
  /^[1-9]\d{3}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)$/;

yup.setLocale({
  mixed: {
    default: () => ({ code: 'invalid' }),
    required: () => ({ code: 'required' }),
    defined: () => ({ code: 'required' }),
    notNull: () => ({ code: 'required' }),
    oneOf: () => ({ code: 'invalid' }),
    notType: () => ({ code: 'wrong_type' }),
  },
  string: {
    matches: () => ({ code: 'invalid' }),
    email: () => ({ code: 'invalid' }),
  },
  number: {
    min: ({ min }) => ({ code: 'too_small', min }),
    max: ({ max }) => ({ code: 'too_big', max }),
    integer: () => ({ code: 'not_integer' }),
  },
  array: {
    min: ({ min }) => ({ code: 'too_few', min }),
    max: ({ max }) => ({ code: 'too_many', max }),
  },
});

const keepInput = (_value, input) => input;

/** For a type that is never stored as null: an optional field that is null counts as absent. */
const omitNull = (value, _input, schema) =>
  value === null && schema.isType(null) ? undefined : value;

const SCALAR_TYPES = new Set(['string', 'number', 'boolean']);

/**
 * Replaces an object given for a scalar with an empty one. yup converts it to text before
 * the type check, which throws on a deeply nested array or an own `toString` property.
 */
const replaceNonScalar = (schema, value) =>
  value !== null && typeof value === 'object' && SCALAR_TYPES.has(schema.type)
    ? {}
    : value;

const createStringSchema = normalize =>
  yup
    .string()
    .transform((_value, input) =>
      typeof input === 'string' ? normalize(input.trim()) || null : input,
    )
    .nullable();

// Schemas are immutable, so fields share them. Each call of a yup method copies its schema.
const STRING_SCHEMA = createStringSchema(text => text);
const ID_SCHEMA = createStringSchema(text => text.toLowerCase()).test(
  'uuid',
  id => !id || isUuid(id),
);
const BOOLEAN_SCHEMA = yup
  .boolean()
  .transform(keepInput)
  .transform(omitNull)
  .nullable();
const NUMBER_SCHEMA = yup.number().transform(keepInput).nullable();

/** An optional string, trimmed and passed through `normalize`. A blank one becomes null. */
export const defineStringField = normalize =>
  normalize ? createStringSchema(normalize) : STRING_SCHEMA;

/** Free text of at most `max` code points. */
export const defineTextField = max =>
  defineStringField().test({
    name: 'text',
    params: { max },
    test(text, { createError }) {
      if (text?.length > max && [...text].length > max) {
        return createError({ message: { code: 'too_long', max } });
      }
      return (
        !text ||
        !UNSTORABLE_PATTERN.test(text) ||
        createError({ message: { code: 'invalid_character' } })
      );
    },
  });

export const defineIdField = () => ID_SCHEMA;

export const defineEnumField = values => defineStringField().oneOf(values);

export const defineBooleanField = () => BOOLEAN_SCHEMA;

export const defineNumberField = (min, max) => NUMBER_SCHEMA.min(min).max(max);

export const defineIntegerField = (min, max) =>
  defineNumberField(min, max).integer();

// Date.parse moves a day that the month lacks into the next month.
const isInstant = text =>
  INSTANT_PATTERN.test(text) &&
  !Number.isNaN(Date.parse(text)) &&
  new Date(text.slice(0, 10)).getUTCDate() === Number(text.slice(8, 10));

function normalizeInstant(input) {
  const text = input.replace(/([+-]\d\d)(\d\d)$/, '$1:$2');
  return isInstant(text) ? new Date(text).toISOString() : input;
}

const INSTANT_SCHEMA = defineStringField(normalizeInstant).test(
  'instant',
  text => !text || isInstant(text),
);

/** An ISO 8601 time with an offset, normalized to UTC. */
export const defineInstantField = () => INSTANT_SCHEMA;

const DATE_SCHEMA = defineStringField().test(
  'date',
  text =>
    !text ||
    (/^[12]/.test(text) && moment.utc(text, 'YYYY-MM-DD', true).isValid()),
);

/** A calendar date, YYYY-MM-DD. */
export const defineDateField = () => DATE_SCHEMA;

export const defineArrayField = (itemSchema, max) =>
  yup
    .array(itemSchema)
    // Truncating bounds the validation work; the surplus item still fails `max`.
    .transform((_value, input) =>
      Array.isArray(input)
        ? input
            .slice(0, max + 1)
            .map(item => replaceNonScalar(itemSchema, item))
        : input,
    )
    .transform(omitNull)
    .nullable()
    .max(max);

export const definePhotoKeysField = () =>
  defineArrayField(defineIdField().required(), MAX_PHOTO_COUNT);

/** An object with the keys of `shape`. Other keys are dropped. */
export const defineObjectField = shape =>
  yup.object(shape).transform((value, _input, schema) => {
    if (!value || !schema.isType(value)) {
      return value;
    }
    const keys = Object.keys(schema.fields).filter(
      key => value[key] !== undefined,
    );
    return Object.fromEntries(
      keys.map(key => [key, replaceNonScalar(schema.fields[key], value[key])]),
    );
  });

/** Returns `input` normalized by `schema`, or throws a DomainError with `fields`. */
export function parseInput(schema, input) {
  try {
    return schema.validateSync(input, {
      abortEarly: false,
      disableStackTrace: true,
    });
  } catch (error) {
    if (!yup.ValidationError.isError(error)) {
      throw error;
    }
    const fields = {};
    for (const { path, errors } of error.inner.length ? error.inner : [error]) {
      fields[path || 'body'] ??= errors[0];
    }
    const entries = Object.entries(fields);
    const message = entries
      .map(([path, { code }]) => `${path}: ${code}`)
      .join('; ');
    throw entries.some(([, { code }]) => code === 'wrong_type')
      ? new DomainError('malformed_request', message, { fields })
      : new DomainError('validation_failed', message, { fields });
  }
}
