import { DomainError } from '@estatecrew/domain/core/errors.js';
import {
  defineDateField,
  defineEnumField,
  defineObjectField,
  defineStringField,
  defineTextField,
  parseInput,
} from '@estatecrew/domain/core/fields.js';
import { DATE_ORDERS } from '@estatecrew/domain/imports/rules.js';
import * as yup from 'yup';

const MAX_ROW_NUMBER = 2 ** 24;
const MAX_LIST_LENGTH = 256;

const omitEmpty = (value, input) => (input === '' ? undefined : value);

/** A form's `true`, `false`, `1` or `0`. An empty field is absent. */
const defineFlagField = () => yup.boolean().transform(omitEmpty);

const defineRowField = () =>
  yup.number().transform(omitEmpty).integer().min(0).max(MAX_ROW_NUMBER);

export const importSchema = defineObjectField({
  fileName: defineStringField(),
  sheetName: defineTextField(100),
  headerRowNumber: defineRowField(),
  columnMapping: defineStringField(),
  fixedValues: defineStringField(),
  valueMapping: defineStringField(),
  chargeColumns: defineStringField(),
  dateOrder: defineEnumField(DATE_ORDERS),
  clearsEmptyCells: defineFlagField(),
  nameChanges: defineEnumField(['correction', 'replacement']),
  replacementRows: defineStringField(),
  replacementDate: defineDateField(),
  dryRun: defineFlagField(),
  skipRefusedRows: defineFlagField(),
  offset: defineRowField(),
});

const textSchema = defineTextField(200);
const isText = value =>
  typeof value === 'string' && textSchema.isValidSync(value);
const isOptionalText = value => value === null || isText(value);
const isMapOf = (value, isValid) =>
  value !== null &&
  typeof value === 'object' &&
  !Array.isArray(value) &&
  Object.values(value).every(isValid);

const JSON_OPTIONS = {
  replacementRows: {
    description: 'a list of row numbers',
    isValid: value => Array.isArray(value) && value.every(Number.isInteger),
  },
  columnMapping: {
    description: 'an object from a field to a header or null',
    isValid: value => isMapOf(value, isOptionalText),
  },
  fixedValues: {
    description: 'an object from a field to a text',
    isValid: value => isMapOf(value, isOptionalText),
  },
  valueMapping: {
    description: 'an object from a field to an object from a text to its value',
    isValid: value => isMapOf(value, each => isMapOf(each, isOptionalText)),
  },
  chargeColumns: {
    description: 'a list of headers',
    isValid: value =>
      Array.isArray(value) &&
      value.length <= MAX_LIST_LENGTH &&
      value.every(isText),
  },
};

/** Parses the option `name`. In an object by field, `amount` is `amountCents`. */
function parseJsonOption(name, text, fields) {
  const { description, isValid } = JSON_OPTIONS[name];
  const createError = () =>
    new DomainError(
      'malformed_request',
      `${name} must be JSON: ${description}. The fields are [${fields}]`,
    );
  let value;
  try {
    value = JSON.parse(text);
  } catch {
    throw createError();
  }
  if (!isValid(value)) {
    throw createError();
  }
  if (Array.isArray(value)) {
    return value;
  }
  const entries = Object.entries(value).map(([field, each]) => [
    field === 'amount' ? 'amountCents' : field,
    typeof each === 'string' ? each.trim() || null : each,
  ]);
  if (!entries.every(([field]) => fields.includes(field))) {
    throw createError();
  }
  return Object.fromEntries(entries);
}

/** Parses the form fields of an import by `importer`. */
export function parseImportOptions(importer, input) {
  const options = parseInput(importSchema, input);
  const fields = importer.columns.map(({ field }) => field);
  for (const name of Object.keys(JSON_OPTIONS)) {
    options[name] = options[name]
      ? parseJsonOption(name, options[name], fields)
      : undefined;
  }
  return { ...options, columnMapping: options.columnMapping ?? {} };
}
