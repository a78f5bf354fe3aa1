import { hash } from 'node:crypto';
import { addAuditEntry } from '@estatecrew/domain/core/audit.js';
import { executeOperation } from '@estatecrew/domain/core/execute.js';
import { applyRows } from '@estatecrew/domain/imports/batch.js';
import { entitySheets } from '@estatecrew/domain/spreadsheets/registry.js';
import AsyncLock from 'async-lock';
import { hashRequest, runIdempotentWrite } from '../commands/idempotency.js';
import { assertMembership } from '../projects/membership.js';
import { runSpreadsheetTask } from './spreadsheetWorker.js';

const PARSER_URL = new URL('./parseFile.js', import.meta.url);

// A preview may hold all of its project's units, so a project runs one at a time.
const previewQueues = new AsyncLock({ maxPending: Infinity });

/** Rolls back an import that has rejected rows. */
class RejectedRowsError extends Error {}

const previewOperation = ({ transactions }, access, run) =>
  transactions.previewOperation(
    {
      projectId: access.project.id,
      userId: access.user.id,
      knownAccess: access,
    },
    run,
  );

async function parseUpload(services, access, request) {
  const { country, currency, timeZone } = access.project;
  const { loadOptions } = entitySheets[request.entity].importer;
  const locale = String(new Intl.Locale('und', { region: country }).maximize());
  return runSpreadsheetTask(PARSER_URL, {
    ...request,
    ...(loadOptions && (await previewOperation(services, access, loadOptions))),
    project: { country, currency, timeZone, locale },
  });
}

const summarizeReport = ({ counts, errors }, isRejected) => ({
  createdCount: isRejected ? 0 : counts.created,
  updatedCount: isRejected ? 0 : counts.updated,
  unchangedCount: counts.unchanged,
  ...(counts.skipped > 0 && { skippedCount: counts.skipped }),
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
    report = yield* applyRows(context, entitySheets[entity], parsed, request);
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
        isUngrouped: true,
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

/** Reports what importing `{ entity, bytes }` would do, under the options of `parseImportOptions`. */
export async function previewFile(services, access, request) {
  const parsed = await parseUpload(services, access, request);
  const report = await previewQueues.acquire(access.project.id, () =>
    previewOperation(services, access, context =>
      applyRows(context, entitySheets[request.entity], parsed, request),
    ),
  );
  return { layout: parsed.layout, ...report };
}

/**
 * Imports a file in one transaction, and returns the counts and errors. `request` is that
 * of `previewFile`, with `{ fileName, idempotencyKey }`.
 */
export const importFile = async (services, access, request) =>
  request.dryRun
    ? summarizeReport(await previewFile(services, access, request))
    : storeRows(
        services,
        access,
        request,
        await parseUpload(services, access, request),
      );
