import { pipeline } from 'node:stream/promises';
import { addAuditEntry } from '@estatecrew/domain/core/audit.js';
import { DomainError } from '@estatecrew/domain/core/errors.js';
import {
  defineEnumField,
  defineObjectField,
  parseInput,
  defineStringField,
  defineTextField,
} from '@estatecrew/domain/core/fields.js';
import { toLocalDate } from '@estatecrew/domain/core/time.js';
import { entitySheets } from '@estatecrew/domain/spreadsheets/registry.js';
import { DATE_ORDERS } from '@estatecrew/domain/imports/rules.js';
import { LANGUAGES } from '@estatecrew/domain/locales/translators.js';
import * as yup from 'yup';
import { FILE_WRITERS } from '../services/spreadsheets/exportFiles.js';
import {
  createRecordTable,
  createTemplateTable,
} from '../services/spreadsheets/exportTables.js';
import {
  importFile,
  previewFile,
} from '../services/spreadsheets/importFile.js';
import { parseListParameters } from './recordController.js';

const MAX_FILE_NAME_LENGTH = 120;

/** A form's `true`, `false`, `1` or `0`. An empty field is absent. */
const flagField = () =>
  yup.boolean().transform((value, input) => (input === '' ? undefined : value));

export const importSchema = defineObjectField({
  fileName: defineStringField(),
  sheetName: defineTextField(100),
  columnMapping: defineStringField(),
  dateOrder: defineEnumField(DATE_ORDERS),
  dryRun: flagField(),
  skipRefusedRows: flagField(),
});

export const fileSchema = defineObjectField({
  format: defineEnumField(Object.keys(FILE_WRITERS)),
  language: defineEnumField(LANGUAGES),
});

/** Parses JSON that maps a field to a header, or to null to leave it out. `amount` is `amountCents`. */
function parseColumnMapping(entity, text) {
  const fields = entitySheets[entity].importer.columns.map(
    ({ field }) => field,
  );
  const schema = yup
    .object(
      Object.fromEntries(fields.map(field => [field, defineTextField(200)])),
    )
    .json()
    .from('amount', 'amountCents')
    .noUnknown();
  try {
    return schema.validateSync(text ?? {}, { stripUnknown: false });
  } catch {
    throw new DomainError(
      'malformed_request',
      `columnMapping must be a JSON object from [${fields}] to a header or null`,
    );
  }
}

function parseImportRequest(entity, { query, body, file, idempotencyKey }) {
  const options = parseInput(importSchema, { ...query, ...body });
  // A form sends the name in UTF-8, which the multipart parser reads as Latin-1.
  const fileName = (
    options.fileName || Buffer.from(file.originalname, 'latin1').toString()
  ).replace(/\p{Cc}/gu, '');
  return {
    ...options,
    entity,
    idempotencyKey,
    columnMapping: parseColumnMapping(entity, options.columnMapping),
    bytes: file.buffer,
    fileName: [...fileName].slice(0, MAX_FILE_NAME_LENGTH).join(''),
  };
}

function parseFileOptions(request) {
  const { format, language } = parseInput(fileSchema, request.query);
  return {
    format: format ?? 'csv',
    language: language ?? (request.acceptsLanguages(LANGUAGES) || 'en'),
  };
}

async function sendFile(response, fileName, chunks) {
  await pipeline(chunks, response.attachment(fileName)).catch(error => {
    // The client cancelled the download.
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') {
      throw error;
    }
  });
}

const handleUpload = processFile => entity => async (request, response) => {
  if (!request.services.models.execute) {
    throw new DomainError(
      'imports_need_database',
      'imports need PostgreSQL; the in-memory models cannot roll back',
    );
  }
  response.json({
    data: await processFile(
      request.services,
      request.access,
      parseImportRequest(entity, request),
    ),
  });
};

export const importRecords = handleUpload(importFile);

export const previewImport = handleUpload(previewFile);

export const sendTemplate = entity => async (request, response) => {
  const { format, language } = parseFileOptions(request);
  const table = createTemplateTable(request.access.project, entity, language);
  await sendFile(
    response,
    `${entity}-template.${format}`,
    await FILE_WRITERS[format](table),
  );
};

export const exportRecords = entity => async (request, response) => {
  const { services, access } = request;
  const { project, user } = access;
  const { format, language } = parseFileOptions(request);
  const parameters = parseListParameters(entity, request.query);
  const chunks = await FILE_WRITERS[format](
    createRecordTable(services, access, { entity, parameters, language }),
  );
  // The entry precedes the first byte. It omits the filter's values, since a search may be a resident's phone.
  await services.transactions.runOperation(
    { projectId: project.id, userId: user.id },
    function* logExport(context) {
      addAuditEntry(context, 'recordsExported', {
        entity: entity.name,
        format: format.toUpperCase(),
        isFiltered: Object.keys(parameters).length > 0,
      });
    },
  );
  const date = toLocalDate(services.clock.getNow(), project.timeZone);
  await sendFile(response, `${entity.path.slice(1)}-${date}.${format}`, chunks);
};
