import { encodeColumns } from '@estatecrew/domain/core/columns.js';
import { canRead, redactRecord } from '@estatecrew/domain/core/entity.js';
import { getMemberTags } from '@estatecrew/domain/core/roles.js';
import { addMilliseconds } from '@estatecrew/domain/core/time.js';
import { entities } from '@estatecrew/domain/registry.js';
import { decodeCursor, encodeCursor } from './cursors.js';
import {
  compareHistory,
  recordLostCommits,
  signPosition,
} from './lostCommits.js';
import { findRecords } from './reads.js';
import { compareChanges, listChangedEntities } from './recentChanges.js';

const PAGE_SIZE = 1000;
const CURSOR_FIELDS = [
  'epochId',
  'projectId',
  'roles',
  'changeSeq',
  'stage',
  'lastClosedAt',
  'lastId',
  'dataVersion',
  'commitsLostAt',
  'signature',
];
// A cursor of 1.0.0 ends before `dataVersion`, and one of 2.0.0 after it.
const CURSOR_LENGTHS = [7, 8, CURSOR_FIELDS.length];
const syncedEntities = Object.values(entities).filter(
  ({ isSynced }) => isSynced,
);

// A first sync reads each entity's open records, then its recently closed ones.
const SNAPSHOT_STAGES = syncedEntities.flatMap(entity => [
  { name: `${entity.name}:open`, entity, isOpen: true },
  { name: `${entity.name}:closed`, entity, isOpen: false },
]);

/** Reads a page of the working set. Concurrent changes are pulled afterwards, from `position.changeSeq`. */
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
          : { gte: addMilliseconds(now, -entity.workingSetMs) },
        id: isOpen ? { gt: lastId } : undefined,
        ...(!isOpen && entity.buildWorkingSetFilter(now)),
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
async function findOlderChanges(models, access, changeSeq, tags) {
  const { sequence } = access;
  const rows = [];
  for (const entity of listChangedEntities(sequence, changeSeq)) {
    const records = await findRecords(models, sequence.projectId, entity.name, {
      filter: {
        changeSeq: { gt: changeSeq, lte: sequence.changeSeq },
        pastAudience: { overlaps: tags },
      },
      sort: ['changeSeq'],
      limit: PAGE_SIZE,
    });
    rows.push(...records.map(record => ({ entity, record })));
  }
  return rows.sort(compareChanges);
}

/** Reads a page of the changes after `changeSeq` to records that the member can or once could see. */
async function readChanges({ models, recentChanges }, access, { changeSeq }) {
  const { member, sequence } = access;
  const tags = getMemberTags(member);
  const rows =
    (await recentChanges.findChanges(access, changeSeq))?.filter(
      ({ pastAudience }) => tags.some(tag => pastAudience.includes(tag)),
    ) ?? (await findOlderChanges(models, access, changeSeq, tags));
  const page = rows.slice(0, PAGE_SIZE);
  return {
    rows: page,
    next: {
      changeSeq: page[PAGE_SIZE - 1]?.record.changeSeq ?? sequence.changeSeq,
    },
  };
}

function parsePosition(cursor) {
  const values = decodeCursor(cursor, ...CURSOR_LENGTHS);
  return Object.fromEntries(
    CURSOR_FIELDS.map((field, index) => [field, values[index] ?? null]),
  );
}

/** Returns the `body` of `GET /sync`. With `resetRequired`, the page is the first of a new working set. */
export async function readSyncPage(
  services,
  knownAccess,
  { cursor, encoding },
) {
  const given = cursor ? parsePosition(cursor) : null;
  const history = compareHistory(given, knownAccess);
  const hasLostCommits = Boolean(history);
  const access =
    history === 'ahead'
      ? await recordLostCommits(services, knownAccess, given)
      : knownAccess;
  const now = services.clock.getNow();
  const { member, sequence, epoch } = access;
  const identity = {
    epochId: epoch.id,
    projectId: member.projectId,
    roles: member.roles.toSorted().join(),
    dataVersion: services.models.dataVersion,
    commitsLostAt: access.project.commitsLostAt ?? null,
  };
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

  const changes = {};
  const removedIds = {};
  for (const row of rows) {
    const { entity, record } = row;
    if (canRead(entity, record, member)) {
      (changes[entity.name] ??= []).push(redactRecord(entity, record, member));
    } else {
      (removedIds[entity.name] ??= []).push(record.id);
    }
  }
  const { publicUrl } = services.config;
  const nextPosition = { ...identity, ...next };
  nextPosition.signature = signPosition(services.config, nextPosition);
  const body = {
    // Later pulls are too small to gain from columns.
    ...(encoding === 'columns' && isSnapshot
      ? { columns: encodeColumns(changes) }
      : { changes }),
    removedIds,
    cursor: encodeCursor(
      CURSOR_FIELDS.map(field => nextPosition[field] ?? null),
    ),
    hasMore: Boolean(next.stage) || next.changeSeq < sequence.changeSeq,
    resetRequired,
    ...(hasLostCommits && { hasLostCommits }),
    ...(publicUrl && { publicUrl }),
    serverTime: now,
  };
  return { body, isSnapshot };
}
