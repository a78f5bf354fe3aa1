import { isDeepStrictEqual } from 'node:util';
import { decodeColumns } from '@estatecrew/domain/core/columns.js';
import { entities } from '@estatecrew/domain/registry.js';
import { groupByAction, hasFailed } from '../../src/store/selectors.js';
import { listLedgerViolations } from '../support/modules/ledgerInvariants.js';
import { isRemoved } from './faults.js';
import { mayReceive } from './visibility.js';
import { listMeterViolations } from './work/meters.js';
import { listRestoreViolations } from './work/restores.js';

const sumField = (rows, field) =>
  rows.reduce((sum, row) => sum + (row[field] ?? 0), 0);

/** Checks a response as it leaves the server, whether or not it reaches the phone. */
export async function checkResponse(world, config, { status, data: text }) {
  const user = world.usersByToken.get(
    config.headers.Authorization?.split(' ')[1],
  );
  const entry = world.ledger.get(config.headers['Idempotency-Key']);
  const {
    columns,
    changes = columns ? decodeColumns(columns) : {},
    data,
  } = JSON.parse(text);
  const isAllowed = (entity, record) =>
    user.possibleRoles.some(roles =>
      mayReceive({ id: user.id, roles }, entity, record),
    );
  const assertAllowed = (entity, record) =>
    world.verify(
      isAllowed(entity, record),
      `${user.key} received ${entity} ${record.id} from ${config.url}`,
    );

  for (const [entity, records] of Object.entries(changes)) {
    records.forEach(record => assertAllowed(entity, record));
  }
  if (entry) {
    world.verify(entry.user === user, `${entry.label} was sent as ${user.key}`);
    const entity =
      status === 202 ? 'paymentExceptions' : entry.command.resultEntity;
    if (data?.projectId && !isAllowed(entity, data)) {
      // A repeat returns the first result to a member who may see the record now.
      const [current] = await world.cluster.server.models.find(entity, {
        filter: { projectId: data.projectId, id: data.id },
      });
      const { assigneeId, events } = current;
      assertAllowed(entity, { ...data, assigneeId, events });
    }
  }
}

async function readDatabase({
  cluster: { server },
  community: { project },
  users,
}) {
  const database = {
    revisions: await server.models.execute({
      text: `SELECT before, after, ARRAY(
          SELECT split_part(key, E'\\t', 1) FROM processed_commands
          WHERE processed_commands.xmin = transaction_id) AS "commandKeys"
        FROM revisions WHERE project_id = $1`,
      values: [project.id],
    }),
    // The key of a later attempt has its number after a tab.
    commandKeys: await server.models.execute({
      text: `SELECT split_part(key, E'\\t', 1) AS key FROM processed_commands
        WHERE user_id = ANY ($1) AND status < 300`,
      values: [users.map(({ id }) => id)],
    }),
  };
  for (const table of Object.keys(entities)) {
    database[table] = await server.models.find(table, {
      filter: { projectId: project.id },
    });
  }
  return database;
}

function checkEffect(
  { verify },
  database,
  { label, user, actedAt, photoKeys },
  effect,
) {
  const { actorId = user.id, at = actedAt } = effect;
  verify(actorId === user.id, `${label} is attributed to ${actorId}`);
  verify(at === actedAt, `${label} happened at ${actedAt}, not ${at}`);
  verify(
    photoKeys.every(
      key =>
        effect.photoKeys.includes(key) &&
        database.media.some(({ id }) => id === key),
    ),
    `${label} is stored without its photos`,
  );
}

function checkAction(world, database, entry) {
  const { label, localId, user, isAccepted, removalCause, isUncertain } = entry;
  const effects = entry.findEffects(database, localId);
  const failure = groupByAction(user.phone.getState().queueItems).find(
    group =>
      hasFailed(group) && group.items.some(item => item.localId === localId),
  );
  const isShown = Boolean(failure);
  const expectedCount = isAccepted && !isShown && !removalCause ? 1 : 0;
  world.verify(
    effects.length === expectedCount || (isUncertain && effects.length === 1),
    `${label} took effect ${effects.length} times, expected ${expectedCount}`,
  );
  effects.forEach(effect => checkEffect(world, database, entry, effect));
  if (isAccepted) {
    const outcome = isShown ? 'shownAsNotSent' : 'applied';
    world.countEvent('outcomes', removalCause ?? outcome);
  }
  if (failure) {
    world.countEvent('notSent', failure.causes[0].error.code);
  }
  return isShown;
}

function checkMoney({ verify, ledger, countEvent }, database) {
  const takenCents = sumField(
    [...ledger.values()].filter(({ isAccepted }) => isAccepted),
    'cashCents',
  );
  const recordedCents = sumField(
    database.receipts.filter(row => row.temporaryReceiptNo),
    'amountCents',
  );
  verify(
    takenCents === recordedCents,
    `${takenCents} cents were taken, and ${recordedCents} recorded`,
  );
  database.paymentExceptions.forEach(() =>
    countEvent('outcomes', 'paymentExceptions'),
  );
  listLedgerViolations(database).forEach(message => verify(false, message));
}

async function readFreshSync({ client }) {
  const records = new Map();
  for (let page = { hasMore: true, cursor: '' }; page.hasMore;) {
    page = await client.get(`/sync?cursor=${page.cursor}`);
    for (const [entity, changed] of Object.entries(page.changes)) {
      changed.forEach(record => records.set(`${entity} ${record.id}`, record));
    }
  }
  return records;
}

function checkCache({ verify }, { key, phone }, expected) {
  const actual = new Map(
    Object.entries(phone.getState().records).flatMap(([entity, records]) =>
      Array.from(records, ([id, record]) => [`${entity} ${id}`, record]),
    ),
  );
  for (const name of new Set([...expected.keys(), ...actual.keys()])) {
    verify(
      isDeepStrictEqual(actual.get(name), expected.get(name)),
      `the cache of ${key} differs from a fresh sync at ${name}`,
    );
  }
}

/** Checks the state after the network has healed. Problems go to `world.verify`. */
export async function checkOutcome(world) {
  const { verify, users, ledger } = world;
  for (const user of users) {
    const expected = isRemoved(user) ? new Map() : await readFreshSync(user);
    checkCache(world, user, expected);
    await user.phone.restart();
    checkCache(world, user, expected);
  }
  const database = await readDatabase(world);
  const shownEntries = [...ledger.values()].filter(entry =>
    checkAction(world, database, entry),
  );
  for (const { key, phone } of users) {
    const shown = shownEntries.filter(({ user }) => user.key === key);
    verify(
      phone.getState().queueItems.length === shown.length,
      `the queue of ${key} is not empty`,
    );
    verify(
      isDeepStrictEqual(
        new Set(phone.photos.keys()),
        new Set(shown.flatMap(({ photoKeys }) => photoKeys)),
      ),
      `the photos on the phone of ${key} are not those of its unsent work`,
    );
  }
  checkMoney(world, database);
  [
    ...listMeterViolations(database),
    ...listRestoreViolations(database),
  ].forEach(message => verify(false, message));
  const numbers = new Set(
    database.orders.map(({ number }) => number).filter(Boolean),
  );
  verify(
    numbers.size === database.orders.length,
    'number is not unique in orders',
  );
}
