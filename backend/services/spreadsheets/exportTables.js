// A table is `{ name, currency, columns: [{ title, type }], pages }`. `pages` yields lists of
// rows, whose cells are null or text: `1200.50`, `2027-01-07` or `2027-01-07 09:30`.
import { executeOperation } from '@estatecrew/domain/core/execute.js';
import { getMemberTags } from '@estatecrew/domain/core/roles.js';
import { toLocalDateTime } from '@estatecrew/domain/core/time.js';
import { formatDecimal } from '@estatecrew/domain/money/money.js';
import { entitySheets } from '@estatecrew/domain/spreadsheets/registry.js';
import { getTranslator } from '@estatecrew/domain/locales/translators.js';
import { findRecords, resolveReads } from '../sync/reads.js';

export const PAGE_ROW_COUNT = 500;

const FORMATTERS = {
  text: text => text,
  number: String,
  money: (cents, { currency }) => formatDecimal(cents, currency),
  time: (instant, { timeZone }) => toLocalDateTime(instant, timeZone),
  date: (value, { timeZone }) =>
    value.includes('T') ? toLocalDateTime(value, timeZone).slice(0, 10) : value,
};

/** Reads the records that `columns` refer to in `records`, into a Map by `entity:id`. */
async function loadReferences(models, projectId, columns, records) {
  const idsByEntity = {};
  for (const { reference, getValue } of columns.filter(
    column => column.reference,
  )) {
    const ids = (idsByEntity[reference.entity] ??= new Set());
    records
      .flatMap(getValue)
      .filter(Boolean)
      .forEach(id => ids.add(id));
  }
  const references = new Map();
  for (const [entity, ids] of Object.entries(idsByEntity).filter(
    ([, { size }]) => size > 0,
  )) {
    const found = await findRecords(models, projectId, entity, {
      filter: { id: { in: [...ids] } },
    });
    found.forEach(record => references.set(`${entity}:${record.id}`, record));
  }
  return references;
}

/** Yields, a page at a time, the records that the entity's list shows `member` for `parameters`. */
export async function* readListPages(
  { models, clock },
  { member, project },
  entity,
  parameters,
) {
  // An index search would find every match again for each page.
  const { searchTerms, ...query } = entity.buildListQuery(parameters, {
    member,
    project,
    now: clock.getNow(),
  });
  const filter = {
    ...query.filter,
    audience: { overlaps: getMemberTags(member) },
  };
  let after;
  do {
    const records = await findRecords(models, project.id, entity.name, {
      ...query,
      filter,
      after,
      limit: PAGE_ROW_COUNT,
    });
    const lastRecord = records[PAGE_ROW_COUNT - 1];
    after = lastRecord && query.sort.map(field => lastRecord[field]);
    yield records;
  } while (after);
}

/** The table of the records of `entity` in `recordPages`, an iterable of lists. */
export function createRecordTable(
  { models, clock },
  { project },
  { entity, recordPages, language },
) {
  const t = getTranslator(language);
  const columns = Object.entries(entitySheets[entity.name].exportColumns).map(
    ([key, column]) => ({
      title: t(column.titleKey ?? `columns.${key}`),
      labels:
        column.labelPrefix && t(column.labelPrefix, { returnObjects: true }),
      getValue: record => record[key],
      ...column,
    }),
  );

  function formatCell(
    { type, getValue, labels, reference },
    record,
    references,
  ) {
    const value = getValue(record);
    if (value === null) {
      return null;
    }
    if (reference) {
      return [value]
        .flat()
        .map(id =>
          reference.formatRecord(references.get(`${reference.entity}:${id}`)),
        )
        .join(', ');
    }
    return labels
      ? (labels[value] ?? String(value))
      : FORMATTERS[type](value, project);
  }

  async function completePage(page) {
    const { completeRecords } = entitySheets[entity.name];
    if (!completeRecords) {
      return page;
    }
    const operation = executeOperation(
      { project, at: clock.getNow() },
      context => completeRecords(context, page),
    );
    return (await resolveReads(models, project.id, operation)).result;
  }

  async function* readPages() {
    for await (const page of recordPages) {
      const records = await completePage(page);
      const references = await loadReferences(
        models,
        project.id,
        columns,
        records,
      );
      yield records.map(record =>
        columns.map(column => formatCell(column, record, references)),
      );
    }
  }

  return {
    name: t(`sheets.${entity.name}`),
    currency: project.currency,
    columns: columns.map(({ title, type }) => ({ title, type })),
    pages: readPages(),
  };
}

/** The empty table that a manager fills in to import `entity`. A star marks a required column. */
export const createTemplateTable = ({ currency }, entity, language) => ({
  name: getTranslator(language)(`sheets.${entity}`),
  currency,
  columns: entitySheets[entity].importer.columns
    .filter(({ isInTemplate }) => isInTemplate)
    .map(({ field, titleKey, isRequired, isKey }) => ({
      title:
        getTranslator(language)(titleKey) + (isRequired || isKey ? ' *' : ''),
      type: entitySheets[entity].exportColumns?.[field]?.type ?? 'text',
    })),
  pages: [],
  // Cells formatted as text keep the zero of a typed 0101.
  blankRowCount: 2000,
});
