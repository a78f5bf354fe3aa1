import { redactRecord } from '@estatecrew/domain/core/entity.js';
import { DomainError } from '@estatecrew/domain/core/errors.js';
import {
  defineEnumField,
  defineObjectField,
  parseInput,
  defineTextField,
} from '@estatecrew/domain/core/fields.js';
import { toLocalDate } from '@estatecrew/domain/core/time.js';
import { entities } from '@estatecrew/domain/registry.js';
import { getReportRoles, REPORTS } from '@estatecrew/domain/reports/catalog.js';
import {
  getPreviousPeriod,
  parsePeriod,
} from '@estatecrew/domain/reports/periods.js';
import { listPortfolioProjects } from '@estatecrew/domain/reports/portfolio.js';
import {
  listDimensions,
  readRecordPage,
  readSummary,
  readTotal,
} from '../models/reports/index.js';
import { readPortfolioRow } from '../models/reports/portfolio.js';
import { assertMembership } from '../services/projects/membership.js';
import { PAGE_ROW_COUNT } from '../services/spreadsheets/exportTables.js';
import { decodeCursor, encodeCursor } from '../services/sync/cursors.js';
import { parseLimit } from './recordController.js';
import { sendExport } from './spreadsheetController.js';

function parsePeriodRequest({ services, query }) {
  if (!services.models.execute) {
    throw new DomainError(
      'reports_need_database',
      'reports need PostgreSQL; the in-memory models run no SQL',
    );
  }
  return {
    period: parsePeriod(query),
    now: services.clock.getNow(),
    schema: services.models.schema,
  };
}

function parseReportRequest({ services, access, params, query }) {
  if (!Object.hasOwn(REPORTS, params.report)) {
    throw new DomainError(
      'not_found',
      `report must be one of ${Object.keys(REPORTS).join(', ')}`,
    );
  }
  assertMembership(access.member, getReportRoles(params.report));
  return {
    ...parsePeriodRequest({ services, query }),
    reportName: params.report,
    project: access.project,
  };
}

export const createSelectionSchema = reportName =>
  defineObjectField({
    figure: defineEnumField(
      Object.keys(REPORTS[reportName].figures),
    ).required(),
    dimension: defineEnumField(listDimensions(reportName)).when(
      'key',
      ([key], schema) => (key ? schema.required() : schema),
    ),
    key: defineTextField(100),
  });

export const summarySchema = defineObjectField({
  include: defineEnumField(['previous']),
});

async function readPreviousTotal(models, reportRequest) {
  const today = toLocalDate(reportRequest.now, reportRequest.project.timeZone);
  const period = getPreviousPeriod(reportRequest.period, today);
  return {
    ...period,
    total: await readTotal(models, { ...reportRequest, period }),
  };
}

export async function showReport(request, response) {
  const { models } = request.services;
  const reportRequest = parseReportRequest(request);
  const { include } = parseInput(summarySchema, request.query);
  const [summary, previous] = await Promise.all([
    readSummary(models, reportRequest),
    include ? readPreviousTotal(models, reportRequest) : undefined,
  ]);
  response.json({
    data: {
      ...reportRequest.period,
      generatedAt: reportRequest.now,
      ...summary,
      previous,
    },
  });
}

export async function listPortfolio(request, response) {
  const { models, jobs, projects } = request.services;
  const periodRequest = parsePeriodRequest(request);
  const rows = [];
  // Projects are read in sequence, so that a large portfolio cannot exhaust the connection pool.
  for (const project of listPortfolioProjects(
    await projects.listProjects(request.access.user),
  )) {
    const { sequence } = await models.readAccess({ projectId: project.id });
    await jobs.runDueJobs(sequence);
    rows.push(await readPortfolioRow(models, { ...periodRequest, project }));
  }
  response.json({
    data: rows,
    nextCursor: null,
    generatedAt: periodRequest.now,
  });
}

export async function listReportRecords(request, response) {
  const { services, access, query } = request;
  const reportRequest = parseReportRequest(request);
  const { reportName } = reportRequest;
  const entity = entities[REPORTS[reportName].entity];
  const { records, nextAfter } = await readRecordPage(
    services.models,
    reportRequest,
    {
      ...parseInput(createSelectionSchema(reportName), query),
      after: query.cursor ? decodeCursor(query.cursor, 2) : undefined,
      limit: parseLimit(query.limit),
    },
  );
  response.json({
    data: records.map(record => redactRecord(entity, record, access.member)),
    nextCursor: nextAfter && encodeCursor(nextAfter),
  });
}

export function exportReportRecords(request, response) {
  const reportRequest = parseReportRequest(request);
  const { reportName } = reportRequest;
  const selection = parseInput(
    createSelectionSchema(reportName),
    request.query,
  );
  async function* readPages() {
    let after;
    do {
      const page = await readRecordPage(
        request.services.models,
        reportRequest,
        {
          ...selection,
          after,
          limit: PAGE_ROW_COUNT,
        },
      );
      after = page.nextAfter;
      yield page.records;
    } while (after);
  }
  return sendExport(request, response, {
    entity: entities[REPORTS[reportName].entity],
    recordPages: readPages(),
    isFiltered: true,
  });
}
