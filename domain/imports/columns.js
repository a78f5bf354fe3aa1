import { listTranslations } from '../locales/translators.js';
import { parseText, toWordKey } from './cells.js';

/**
 * Defines an entity's columns by field, in the order of its template. `schema` validates
 * the parsed values of the fields that it has.
 *
 * - `aliases`: headers besides the title and the field's name, best first, separated by `|`.
 * - `excludedHeader`: a pattern for headers that name another unit of measure.
 * - `createParser({ cells, header, project, dateOrder })`: returns the column's cell parser.
 * - `isKey`: the file must have this column.
 */
export const defineColumns = (schema, definitions) =>
  Object.entries(definitions).map(
    ([field, { aliases, titleKey = `columns.${field}`, ...definition }]) => ({
      field,
      titleKey,
      schema: schema.fields[field],
      isRequired: schema.fields[field]?.describe().optional === false,
      headerKeys: [
        ...listTranslations(titleKey),
        field,
        ...aliases.split('|'),
      ].map(toWordKey),
      createParser: () => parseText,
      ...definition,
    }),
  );
