import { canRead, redactRecord } from '@estatecrew/domain/core/entity.js';
import { DomainError } from '@estatecrew/domain/core/errors.js';
import { executeOperation } from '@estatecrew/domain/core/execute.js';
import { parseInput } from '@estatecrew/domain/core/fields.js';
import { getMemberTags } from '@estatecrew/domain/core/roles.js';
import { getPosition } from '@estatecrew/domain/core/sortKeys.js';
import {
  defineSortSchema,
  findListSort,
} from '@estatecrew/domain/lists/sorts.js';
import { findIndexFilter } from '../services/sync/indexFilters.js';
import { decodeCursor, encodeCursor } from '../services/sync/cursors.js';
import {
  findRecords,
  getRecord,
  resolveReads,
} from '../services/sync/reads.js';

const DEFAULT_LIMIT = 20;
const MAX_LIMIT = 200;

export function parseLimit(text = DEFAULT_LIMIT) {
  const limit = Number(text);
  if (!Number.isInteger(limit) || limit < 1 || limit > MAX_LIMIT) {
    throw new DomainError(
      'malformed_request',
      `limit must be an integer from 1 to ${MAX_LIMIT}`,
    );
  }
  return limit;
}

/** Parses an entity's list parameters. A blank one does not filter. */
export function parseListParameters(entity, query) {
  const entries = Object.entries(parseInput(entity.listSchema, query));
  return Object.fromEntries(entries.filter(([, value]) => value !== null));
}

/** Lists the entity's `largeFields` that the comma-separated parameter `include` does not name. */
function listOmittedFields({ largeFields }, include = '') {
  const includedFields = String(include).split(',').filter(Boolean);
  if (!includedFields.every(field => largeFields.includes(field))) {
    throw new DomainError(
      'malformed_request',
      `include must be a subset of [${largeFields}]`,
    );
  }
  return largeFields.filter(field => !includedFields.includes(field));
}

/** Resolves to the `orderBy` of the parameter `sort`, or to undefined for the list's own order. */
async function findOrderBy(models, projectId, entity, query) {
  const { sort } = parseInput(defineSortSchema(entity.name), query);
  const listSort = findListSort(entity.name, sort);
  return listSort?.createOrderBy(
    listSort.lookupEntity &&
      (await findRecords(models, projectId, listSort.lookupEntity)),
  );
}

export const listRecords = entity => async (request, response) => {
  const { services, access, query } = request;
  const { member, project } = access;
  const limit = parseLimit(query.limit);
  const parameters = parseListParameters(entity, query);
  const { filter, sort, ...listQuery } = entity.buildListQuery(parameters, {
    member,
    project,
    now: services.clock.getNow(),
  });
  const indexFilter = await findIndexFilter(
    services.models,
    project.id,
    entity.name,
    parameters.search,
  );
  const orderBy =
    query.sort &&
    (await findOrderBy(services.models, project.id, entity, query));
  const records = await findRecords(services.models, project.id, entity.name, {
    omittedFields: listOmittedFields(entity, query.include),
    ...listQuery,
    filter: {
      ...(indexFilter ? { and: [indexFilter, filter] } : filter),
      audience: { overlaps: getMemberTags(member) },
    },
    orderBy,
    sort,
    after: query.cursor
      ? decodeCursor(query.cursor, sort.length + (orderBy ? 1 : 0))
      : undefined,
    limit: limit + 1,
  });
  const page = records.slice(0, limit);
  response.json({
    data: page.map(record => redactRecord(entity, record, member)),
    nextCursor:
      records.length > limit
        ? encodeCursor(getPosition({ orderBy, sort }, page.at(-1)))
        : null,
  });
};

export const showRecord = entity => async (request, response) => {
  const { models } = request.services;
  const { member, project } = request.access;
  const record = await getRecord(
    models,
    project.id,
    entity.name,
    request.params.id,
  );
  if (!record || !canRead(entity, record, member)) {
    throw new DomainError(
      'not_found',
      `${entity.name} has no visible record ${request.params.id}`,
    );
  }
  let data = redactRecord(entity, record, member);
  if (entity.expand) {
    const expansion = executeOperation({ project, actor: member }, context =>
      entity.expand(data, context),
    );
    ({ result: data } = await resolveReads(models, project.id, expansion));
  }
  response.json({ data });
};

export const runCommand = command => async (request, response) => {
  const { status, data } = await request.services.commands.runCommand({
    command,
    userId: request.access.user.id,
    projectId: request.projectId,
    idempotencyKey: request.idempotencyKey,
    isAttempt: request.isAttempt,
    recordId: request.params.id,
    body: request.body ?? {},
    knownAccess: request.access,
  });
  response.status(status).json({ data });
};
