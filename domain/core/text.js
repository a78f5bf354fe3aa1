/** `text` without differences of character width, case or spacing. */
export const foldText = text =>
  text.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim();

/** The digits of `text`, with full-width ones as ASCII. */
export const extractDigits = text => text.normalize('NFKC').replace(/\D/g, '');

/** Whether `text` contains `search`, after `foldText` of both. */
export const includesFolded = (text, search) =>
  foldText(text).includes(foldText(search));

/** One query filter for each of `fields`, which matches if that field contains `search`. */
export const buildContainsFilters = (fields, search) =>
  fields.map(field => ({ [field]: { contains: search } }));
