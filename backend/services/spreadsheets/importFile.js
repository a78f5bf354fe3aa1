import { addAuditEntry } from '@estatecrew/domain/core/audit.js';
import { DomainError } from '@estatecrew/domain/core/errors.js';
import {
  createImportSummary,
  importBatch,
} from '@estatecrew/domain/imports/batch.js';
import { importers } from '@estatecrew/domain/imports/importers.js';
import { assertMembership } from '../projects/membership.js';
import { runSpreadsheetTask } from './spreadsheetWorker.js';

// Other requests are answered between batches.
const BATCH_ROW_COUNT = 1000;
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

/** Gives each batch of rows to `runBatch`, and returns `{ layout, counts, samples, errors }`. */
async function applyRows(entity, { layout, columnErrors, rows }, runBatch) {
  const importSummary = createImportSummary();
  for (let index = 0; index < rows.length; index += BATCH_ROW_COUNT) {
    await runBatch(context =>
      importBatch(
        context,
        importers[entity],
        rows.slice(index, index + BATCH_ROW_COUNT),
        importSummary,
      ),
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

const planRows = ({ transactions, models }, access, entity, parsed) =>
  applyRows(entity, parsed, run =>
    transactions.computeOperation(models, access.project.id, access, run),
  );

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
  const { entity, fileName, idempotencyKey, skipRefusedRows } = request;
  const identity = { projectId: project.id, userId: user.id };
  const command = `import:${entity}`;
  let report;

  async function writeRows({ models, access, runBatch }) {
    const { member, processedCommand } = access;
    assertMembership(member, ['manager']);
    if (processedCommand) {
      if (
        processedCommand.projectId !== project.id ||
        processedCommand.reply.command !== command
      ) {
        throw new DomainError(
          'idempotency_key_reused',
          `Idempotency-Key was not used for ${command} in this project`,
        );
      }
      return processedCommand.reply.data;
    }
    report = await applyRows(entity, parsed, runBatch);
    if (report.errors.length > 0 && !skipRefusedRows) {
      throw new RejectedRowsError();
    }
    const { counts } = report;
    if (counts.created + counts.updated > 0) {
      await runBatch(function* logImport(context) {
        addAuditEntry(context, 'recordsImported', {
          entity,
          fileName,
          ...counts,
        });
      });
    }
    const data = summarizeReport(report);
    if (idempotencyKey) {
      await models.insert('processedCommands', {
        ...identity,
        key: idempotencyKey,
        reply: { command, data },
      });
    }
    return data;
  }

  try {
    return await transactions.runBatchedTransaction(
      { ...identity, idempotencyKey },
      writeRows,
    );
  } catch (error) {
    if (error instanceof RejectedRowsError) {
      return summarizeReport(report, true);
    }
    throw error;
  }
}

/** Reports what importing `{ entity, bytes, sheetName, columnMapping, dateOrder }` would do. */
export const previewFile = async (services, access, request) =>
  planRows(
    services,
    access,
    request.entity,
    await parseUpload(access.project, request),
  );

/**
 * Imports a file in one transaction, and returns the counts and errors. `request` is that
 * of `previewFile`, with `{ fileName, idempotencyKey, dryRun, skipRejectedRows }`.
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
