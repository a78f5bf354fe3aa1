import { listTranslations } from '../locales/translators.js';
import { createTermParser, parseText, toWordKey } from './cells.js';

/**
 * Defines an entity's columns by field, in the order of its template. `schema` validates
 * the parsed values of the fields that it has.
 *
 * - `aliases`: headers besides the title and the field's name, best first, separated by `|`.
 * - `headerPattern`: other headers, which rank below the aliases. `excludedHeader` never matches.
 * - `acceptsCells(cells, header)`: whether a column with these filled cells can hold the field.
 * - `createParser({ cells, header, project, dateOrder })`: returns the column's cell parser.
 * - `dashValue`: the value of a cell that holds only a dash. By default it is empty.
 * - `isAdditive`: each row's value counts, so a cell that is merged over several rows is rejected.
 * - `isKey`: the file must have this column.
 * - `isIdentifier`: it identifies the record, so a total's label in it marks a summary row.
 * - `isName`: it holds names, which may contain the word "total".
 * - `isInTemplate`: false leaves it out of the template.
 */
export const defineColumns = (schema, definitions) =>
  Object.entries(definitions).map(
    ([field, { aliases, titleKey = `columns.${field}`, ...definition }]) => ({
      field,
      titleKey,
      schema: schema.fields[field],
      isRequired: schema.fields[field]?.describe().optional === false,
      isInTemplate: true,
      headerKeys: [
        ...listTranslations(titleKey),
        field,
        ...aliases.split('|'),
      ].map(toWordKey),
      createParser: () => parseText,
      ...definition,
    }),
  );

/**
 * The part of a column's definition that reads the keys of `aliases`, as `createTermParser`
 * does. The manager is asked which of the `choices` any other text means.
 */
export const defineTerms = (labelPrefix, aliases, code) => ({
  choices: { labelPrefix, values: Object.keys(aliases), code },
  createParser: () => createTermParser(labelPrefix, aliases, code),
});
