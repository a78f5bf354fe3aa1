import { parseInput } from '@estatecrew/domain/core/fields.js';

// Bounds the memory that requests with many different sets of fields can take.
const MAX_VARIANT_COUNT = 64;

const parsers = new WeakMap();

function createInputParser(schema) {
  const optionalKeys = Object.entries(schema.fields)
    .filter(
      ([, field]) =>
        field.deps.length === 0 &&
        field.isValidSync(undefined) &&
        field.cast(undefined) === undefined,
    )
    .map(([key]) => key);
  const variants = new Map();
  return input => {
    const absentKeys = optionalKeys.filter(key => input[key] === undefined);
    const signature = absentKeys.join();
    if (!variants.has(signature) && variants.size < MAX_VARIANT_COUNT) {
      variants.set(signature, schema.omit(absentKeys));
    }
    return parseInput(variants.get(signature) ?? schema, input);
  };
}

/**
 * As `parseInput`, for a body or query. yup spends as long on an absent field as on a given
 * one, so this leaves out the absent fields that `schema` never requires.
 */
export function parseRequestInput(schema, input) {
  if (!parsers.has(schema)) {
    parsers.set(schema, createInputParser(schema));
  }
  return parsers.get(schema)(input);
}
