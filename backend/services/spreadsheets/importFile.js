import { hash } from 'node:crypto';
import { addAuditEntry } from '@estatecrew/domain/core/audit.js';
import { executeOperation } from '@estatecrew/domain/core/execute.js';
import {
  createImportSummary,
  importBatch,
} from '@estatecrew/domain/imports/batch.js';
import { entitySheets } from '@estatecrew/domain/spreadsheets/registry.js';
import { hashRequest, runIdempotentWrite } from '../commands/idempotency.js';
import { assertMembership } from '../projects/membership.js';
import { runSpreadsheetTask } from './spreadsheetWorker.js';

const BATCH_ROW_COUNT = 500;
const PARSER_URL = new URL('./parseFile.js', import.meta.url);

/** Rolls back an import that has rejected rows. */
class RejectedRowsError extends Error {}

function parseUpload(
  { country, currency, timeZone },
  { entity, bytes, sheetName, columnMapping, dateOrder },
) {
  const locale = String(new Intl.Locale('und', { region: country }).maximize());
  return runSpreadsheetTask(PARSER_URL, {
    entity,
    bytes,
    sheetName,
    columnMapping,
    dateOrder,
    project: { country, currency, timeZone, locale },
  });
}

/** Applies the parsed rows in batches, and returns `{ layout, counts, samples, errors }`. */
function* applyRows(context, { entity }, { layout, columnErrors, rows }) {
  const importSummary = createImportSummary();
  for (let index = 0; index < rows.length; index += BATCH_ROW_COUNT) {
    yield* context.records.flush();
    // `importBatch` changes its rows, and the pipeline may run this generator again.
    const batch = structuredClone(rows.slice(index, index + BATCH_ROW_COUNT));
    yield* importBatch(
      context,
      entitySheets[entity].importer,
      batch,
      importSummary,
    );
  }
  const headers = new Map(
    layout.fields.map(({ field, header }) => [field, header]),
  );
  const rowErrors = importSummary.errors.map(error => ({
    columnName: headers.get(error.field) ?? error.field,
    ...error,
  }));
  return {
    layout,
    counts: importSummary.counts,
    samples: importSummary.samples,
    errors: [...columnErrors, ...rowErrors],
  };
}

const summarizeReport = ({ counts, errors }, isRejected) => ({
  createdCount: isRejected ? 0 : counts.created,
  updatedCount: isRejected ? 0 : counts.updated,
  unchangedCount: counts.unchanged,
  errors: errors.map(({ rowNumber, columnName, code }) => ({
    rowNumber,
    columnName,
    code,
  })),
});

async function storeRows({ transactions }, { project, user }, request, parsed) {
  const { entity, fileName, idempotencyKey, bytes, ...options } = request;
  let report;

  function* writeRows(context) {
    assertMembership(context.actor, entitySheets[entity].roles);
    report = yield* applyRows(context, request, parsed);
    if (report.errors.length > 0 && !options.skipRefusedRows) {
      throw new RejectedRowsError();
    }
    const { counts } = report;
    if (counts.created + counts.updated > 0) {
      addAuditEntry(context, 'recordsImported', {
        entity,
        fileName,
        ...counts,
      });
    }
    return summarizeReport(report);
  }

  try {
    const { data } = await runIdempotentWrite(
      transactions,
      {
        projectId: project.id,
        userId: user.id,
        idempotencyKey,
        name: `import:${entity}`,
        getHash: () => hashRequest([entity, hash('sha256', bytes), options]),
      },
      input => executeOperation(input, writeRows),
    );
    return data;
  } catch (error) {
    if (error instanceof RejectedRowsError) {
      return summarizeReport(report, true);
    }
    throw error;
  }
}

/** Reports what importing `{ entity, bytes, sheetName, columnMapping, dateOrder }` would do. */
export async function previewFile({ transactions }, access, request) {
  const { project, user } = access;
  const parsed = await parseUpload(project, request);
  return transactions.previewOperation(
    { projectId: project.id, userId: user.id, knownAccess: access },
    context => applyRows(context, request, parsed),
  );
}

/**
 * Imports a file in one transaction, and returns the counts and errors. `request` is that
 * of `previewFile`, with `{ fileName, idempotencyKey, dryRun, skipRefusedRows }`.
 */
export const importFile = async (services, access, request) =>
  request.dryRun
    ? summarizeReport(await previewFile(services, access, request))
    : storeRows(
        services,
        access,
        request,
        await parseUpload(access.project, request),
      );
