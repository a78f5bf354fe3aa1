import { pipeline } from 'node:stream/promises';
import { addAuditEntry } from '@estatecrew/domain/core/audit.js';
import { DomainError } from '@estatecrew/domain/core/errors.js';
import {
  defineEnumField,
  defineObjectField,
  parseInput,
} from '@estatecrew/domain/core/fields.js';
import { toLocalDate } from '@estatecrew/domain/core/time.js';
import { entitySheets } from '@estatecrew/domain/spreadsheets/registry.js';
import { LANGUAGES } from '@estatecrew/domain/locales/translators.js';
import { FILE_WRITERS } from '../services/spreadsheets/exportFiles.js';
import {
  createRecordTable,
  createTemplateTable,
  readListPages,
} from '../services/spreadsheets/exportTables.js';
import {
  importFile,
  previewFile,
} from '../services/spreadsheets/importFile.js';
import { parseImportOptions } from '../services/spreadsheets/importOptions.js';
import { parseListParameters } from './recordController.js';

const MAX_FILE_NAME_LENGTH = 120;

export const fileSchema = defineObjectField({
  format: defineEnumField(Object.keys(FILE_WRITERS)),
  language: defineEnumField(LANGUAGES),
});

function parseImportRequest(entity, { query, body, file, idempotencyKey }) {
  const options = parseImportOptions(entitySheets[entity].importer, {
    ...query,
    ...body,
  });
  // A form sends the name in UTF-8, which the multipart parser reads as Latin-1.
  const fileName = (
    options.fileName || Buffer.from(file.originalname, 'latin1').toString()
  ).replace(/\p{Cc}/gu, '');
  return {
    ...options,
    entity,
    idempotencyKey,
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

/** Audits an export, and responds with the file of the `entity` records in `recordPages`. */
export async function sendExport(
  request,
  response,
  { entity, recordPages, isFiltered },
) {
  const { services, access } = request;
  const { project, user } = access;
  const { format, language } = parseFileOptions(request);
  const chunks = await FILE_WRITERS[format](
    createRecordTable(services, access, { entity, recordPages, language }),
  );
  // The entry precedes the first byte. It omits the filter's values, since a search may be a resident's phone.
  await services.transactions.runOperation(
    { projectId: project.id, userId: user.id },
    function* logExport(context) {
      addAuditEntry(context, 'recordsExported', {
        entity: entity.name,
        format: format.toUpperCase(),
        isFiltered,
      });
    },
  );
  const date = toLocalDate(services.clock.getNow(), project.timeZone);
  await sendFile(response, `${entity.path.slice(1)}-${date}.${format}`, chunks);
}

export const exportRecords = entity => (request, response) => {
  const { services, access, query } = request;
  const parameters = parseListParameters(entity, query);
  return sendExport(request, response, {
    entity,
    recordPages: readListPages(services, access, entity, parameters),
    isFiltered: Object.keys(parameters).length > 0,
  });
};
