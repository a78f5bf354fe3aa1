import { encodeColumns } from '@estatecrew/domain/core/columns.js';
import { canRead, redactRecord } from '@estatecrew/domain/core/entity.js';
import { getMemberTags } from '@estatecrew/domain/core/roles.js';
import {
  addMilliseconds,
  WORKING_SET_MS,
} from '@estatecrew/domain/core/time.js';
import { entities } from '@estatecrew/domain/registry.js';
import { decodeCursor, encodeCursor } from './cursors.js';
import { encodeJson, encodeObject, listArrayParts } from '../encodedJson.js';
import { findRecords } from './reads.js';
import { compareChanges, listChangedEntities } from './recentChanges.js';
import { encodeView } from '../recordViews.js';

const PAGE_SIZE = 1000;
const CURSOR_FIELDS = [
  'epochId',
  'projectId',
  'roles',
  'changeSeq',
  'stage',
  'lastClosedAt',
  'lastId',
];
const syncedEntities = Object.values(entities).filter(
  ({ isSynced }) => isSynced,
);

// A first sync reads each entity's open records, then its recently closed ones.
const SNAPSHOT_STAGES = syncedEntities.flatMap(entity => [
  { name: `${entity.name}:open`, entity, isOpen: true },
  { name: `${entity.name}:closed`, entity, isOpen: false },
]);

/** Reads a page of the working set. What changes meanwhile follows from `position.changeSeq`. */
async function readSnapshot({ models }, { member, sequence }, position, now) {
  const rows = [];
  const firstIndex = Math.max(
    0,
    SNAPSHOT_STAGES.findIndex(({ name }) => name === position.stage),
  );
  const stages = SNAPSHOT_STAGES.slice(firstIndex).filter(
    ({ entity }) => sequence.entitySeqs[entity.name],
  );
  for (const { name, entity, isOpen } of stages) {
    const { lastClosedAt, lastId } =
      name === position.stage && position.lastId ? position : {};
    const records = await findRecords(models, member.projectId, entity.name, {
      filter: {
        audience: { overlaps: getMemberTags(member) },
        closedAt: isOpen
          ? null
          : { gte: addMilliseconds(now, -WORKING_SET_MS) },
        id: isOpen ? { gt: lastId } : undefined,
      },
      sort: ['closedAt', 'id'],
      after: !isOpen && lastId ? [lastClosedAt, lastId] : undefined,
      limit: PAGE_SIZE - rows.length,
    });
    rows.push(...records.map(record => ({ entity, record })));
    if (rows.length === PAGE_SIZE) {
      const { closedAt, id } = records.at(-1);
      return {
        rows,
        next: {
          changeSeq: position.changeSeq,
          stage: name,
          lastClosedAt: closedAt,
          lastId: id,
        },
      };
    }
  }
  return { rows, next: { changeSeq: position.changeSeq } };
}

/** Reads the first changes after `changeSeq` that concern one of `tags`, for a cursor that is not recent. */
async function findOlderChanges(recordCache, access, changeSeq, tags) {
  const { sequence } = access;
  const rows = [];
  for (const entity of listChangedEntities(sequence, changeSeq)) {
    const entries = await recordCache.findEntries(access, entity, {
      filter: {
        changeSeq: { gt: changeSeq, lte: sequence.changeSeq },
        pastAudience: { overlaps: tags },
      },
      sort: ['changeSeq'],
      limit: PAGE_SIZE,
    });
    rows.push(...entries.map(entry => ({ entity, ...entry })));
  }
  return rows.sort(compareChanges);
}

/** Reads a page of the changes after `changeSeq` to records that the member can or once could see. */
async function readChanges(
  { recordCache, recentChanges },
  access,
  { changeSeq },
) {
  const { member, sequence } = access;
  const tags = getMemberTags(member);
  const rows =
    (await recentChanges.findChanges(access, changeSeq))?.filter(
      ({ pastAudience }) => tags.some(tag => pastAudience.includes(tag)),
    ) ?? (await findOlderChanges(recordCache, access, changeSeq, tags));
  const page = rows.slice(0, PAGE_SIZE);
  return {
    rows: page,
    next: {
      changeSeq: page[PAGE_SIZE - 1]?.record.changeSeq ?? sequence.changeSeq,
    },
  };
}

function parsePosition(cursor) {
  const values = decodeCursor(cursor, CURSOR_FIELDS.length);
  return Object.fromEntries(
    CURSOR_FIELDS.map((field, index) => [field, values[index]]),
  );
}

// Each of these two lists the parts of an object's encoded JSON.

function encodeRowsAsLists(rowsByEntity, member) {
  const parts = [];
  for (const [name, rows] of Object.entries(rowsByEntity)) {
    const items = rows.map(row => encodeView(row, row.entity, member));
    parts.push(',', `"${name}":`, ...listArrayParts(items));
  }
  return ['{', ...parts.slice(1), '}'];
}

function encodeRowsAsColumns(rowsByEntity, member) {
  const lists = Object.entries(rowsByEntity).map(([name, rows]) => [
    name,
    rows.map(({ entity, record }) => redactRecord(entity, record, member)),
  ]);
  return [encodeJson(encodeColumns(Object.fromEntries(lists)))];
}

/** Answers `GET /sync` in encoded `json`. With `resetRequired`, the page is the first of a new working set. */
export async function readSyncPage(services, access, { cursor, encoding }) {
  const now = services.clock.getNow();
  const { member, sequence, epoch } = access;
  const identity = {
    epochId: epoch.id,
    projectId: member.projectId,
    roles: member.roles.toSorted().join(),
  };
  const given = cursor ? parsePosition(cursor) : null;
  const resetRequired =
    given !== null &&
    (Object.keys(identity).some(field => given[field] !== identity[field]) ||
      !Number.isSafeInteger(given.changeSeq) ||
      given.changeSeq > sequence.changeSeq);
  const position =
    given && !resetRequired
      ? given
      : { changeSeq: sequence.changeSeq, stage: SNAPSHOT_STAGES[0].name };
  const isSnapshot = Boolean(position.stage);
  const { rows, next } = await (isSnapshot ? readSnapshot : readChanges)(
    services,
    access,
    position,
    now,
  );

  const readableRows = {};
  const removedIds = {};
  for (const row of rows) {
    const { entity, record } = row;
    if (canRead(entity, record, member)) {
      (readableRows[entity.name] ??= []).push(row);
    } else {
      (removedIds[entity.name] ??= []).push(record.id);
    }
  }
  const nextPosition = { ...identity, ...next };
  // Later pulls are small, and share the JSON of each change.
  const [key, encodeRows] =
    encoding === 'columns' && isSnapshot
      ? ['columns', encodeRowsAsColumns]
      : ['changes', encodeRowsAsLists];
  const json = encodeObject(key, encodeRows(readableRows, member), {
    removedIds,
    cursor: encodeCursor(
      CURSOR_FIELDS.map(field => nextPosition[field] ?? null),
    ),
    hasMore: Boolean(next.stage) || next.changeSeq < sequence.changeSeq,
    resetRequired,
    serverTime: now,
  });
  return { json, isSnapshot };
}
