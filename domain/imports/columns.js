import { parseText, toWordKey } from './cells.js';
import { COLUMN_TITLES } from './terms.js';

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
    ([field, { aliases, title = COLUMN_TITLES[field], ...definition }]) => ({
      field,
      title,
      schema: schema.fields[field],
      isRequired: schema.fields[field]?.describe().optional === false,
      headerKeys: [...title, field, ...aliases.split('|')].map(toWordKey),
      createParser: () => parseText,
      ...definition,
    }),
  );
