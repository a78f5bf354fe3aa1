import { redactRecord } from '@estatecrew/domain/core/entity.js';

// Longer lists, of time zones and countries, follow a library's data.
const MAX_ENUM_LENGTH = 60;

// By the name of a yup test: its JSON Schema keywords.
const KEYWORD_BUILDERS = {
  text: ({ max }) => ({ maxLength: max }),
  uuid: () => ({ format: 'uuid' }),
  instant: () => ({ format: 'date-time' }),
  date: () => ({ format: 'date' }),
  email: () => ({ format: 'email' }),
  period: () => ({ pattern: '^\\d{4}-\\d\\d$' }),
  matches: ({ regex }) => ({ pattern: regex.source }),
  min: ({ min }, type) => ({
    [type === 'array' ? 'minItems' : 'minimum']: min,
  }),
  max: ({ max }, type) => ({
    [type === 'array' ? 'maxItems' : 'maximum']: max,
  }),
};

export const mapValues = (object, transform) =>
  Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, transform(value, key)]),
  );

/** Converts the result of a yup schema's `describe()`. */
export function convertDescription({
  type,
  nullable,
  oneOf,
  tests,
  fields,
  innerType,
}) {
  const jsonType = tests.some(({ name }) => name === 'integer')
    ? 'integer'
    : type;
  const required = Object.keys(fields ?? {}).filter(
    key => !fields[key].optional,
  );
  return Object.assign(
    { type: nullable ? [jsonType, 'null'] : jsonType },
    oneOf.length > 0 &&
      oneOf.length <= MAX_ENUM_LENGTH && {
        enum: nullable ? [...oneOf, null] : oneOf,
      },
    ...tests.map(({ name, params }) => KEYWORD_BUILDERS[name]?.(params, type)),
    innerType && { items: convertDescription(innerType) },
    required.length > 0 && { required },
    fields && { properties: mapValues(fields, convertDescription) },
  );
}

export const STRING = { type: 'string' };
export const INTEGER = { type: 'integer' };
export const BOOLEAN = { type: 'boolean' };
export const OBJECT = { type: 'object' };
export const UUID = { type: 'string', format: 'uuid' };
export const INSTANT = { type: 'string', format: 'date-time' };

export const describeArray = items => ({ type: 'array', items });

export const describeObject = properties => ({ type: 'object', properties });

const COLUMN_SCHEMAS = {
  text: STRING,
  uuid: UUID,
  timestamptz: INSTANT,
  date: { type: 'string', format: 'date' },
  bool: BOOLEAN,
  int2: INTEGER,
  int4: INTEGER,
  int8: INTEGER,
  float8: { type: 'number' },
  numeric: { type: 'number' },
  jsonb: { type: ['object', 'array'] },
};

function describeColumn({ typeName, isNullable }) {
  const schema = typeName.startsWith('_')
    ? describeArray(COLUMN_SCHEMAS[typeName.slice(1)])
    : COLUMN_SCHEMAS[typeName];
  return isNullable
    ? { ...schema, type: [schema.type, 'null'].flat() }
    : schema;
}

/** Describes the records of `entity` as a manager receives them, from the migrated table. */
export async function describeRecord(models, entity) {
  const columns = await models.execute({
    text: `SELECT left(column_name, 1) || substr(replace(initcap(column_name), '_', ''), 2) AS field,
                  udt_name AS "typeName", is_nullable = 'YES' AS "isNullable"
           FROM information_schema.columns
           WHERE table_schema = current_schema() AND replace(table_name, '_', '') = lower($1)
             AND is_generated = 'NEVER' AND column_name NOT LIKE '%audience'
           ORDER BY ordinal_position`,
    values: [entity.name],
  });
  const properties = Object.fromEntries(
    columns.map(column => [column.field, describeColumn(column)]),
  );
  return describeObject(
    redactRecord(entity, properties, { roles: ['manager'] }),
  );
}
