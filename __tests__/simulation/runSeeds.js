import { DAY_MS, MINUTE_MS } from '@estatecrew/domain/core/time.js';
import { waitUntil } from '../support/waitUntil.js';
import { checkOutcome } from './checker.js';
import { startCluster } from './cluster.js';
import { checkClosedRecords, checkEvidenceIsSent } from './evidence.js';
import { ROUND_FAULTS } from './faults.js';
import { reopenApp, synchronizePhone, takeTurn } from './user.js';
import { createWorld } from './world.js';

const ROUND_COUNT = 10;
const TURN_PROBABILITY = 0.5;

const deliverRequests = requests =>
  Promise.allSettled(requests.map(send => send()));

async function injectFaults(world, interrupts) {
  for (const [name, fault] of Object.entries(ROUND_FAULTS)) {
    const user = world.random.pickItem(world.users);
    if (
      Boolean(fault.interrupts) === interrupts &&
      world.random.drawBoolean(fault.probability) &&
      (!fault.isPossible || fault.isPossible(user))
    ) {
      world.logEvent('faults', name, user);
      await fault.inject(world, user);
    }
  }
}

/** Some users act at the same time, while faults are injected and delayed requests arrive. */
async function runRound(world) {
  const { random, users, delayedRequests, cluster, community } = world;
  const elapsedMs = random.drawInteger(
    1000,
    random.drawBoolean(0.3) ? 30 * MINUTE_MS : 15_000,
  );
  cluster.server.clock.advance(elapsedMs);
  for (const user of users) {
    user.possibleRoles = user.possibleRoles.slice(-1);
    user.phone.sleepMs += random.drawBoolean(0.2) ? elapsedMs : 0;
  }
  await injectFaults(world, false);
  await Promise.all([
    ...users
      .filter(() => random.drawBoolean(TURN_PROBABILITY))
      .map(user => takeTurn(world, user)),
    deliverRequests(random.drawBoolean(0.3) ? delayedRequests.splice(0) : []),
    // After one round trip the users' requests are in progress.
    community.manager.get('/health').then(() => injectFaults(world, true)),
  ]);
}

async function synchronizePhones(world, synchronize = synchronizePhone) {
  for (const user of world.users) {
    await reopenApp(world, user);
    await synchronize(user);
  }
}

/** The mail worker changes a mailing at any time until then. */
async function isMailSent({ cluster, community }) {
  const mailings = await cluster.server.models.find('mailings', {
    filter: { projectId: community.project.id, closedAt: null },
  });
  return mailings.length === 0;
}

async function clearFaults(world) {
  world.isHealthy = true;
  // Exceeds every Retry-After.
  world.cluster.server.clock.advance(MINUTE_MS);
  for (const { phone } of world.users) {
    Object.assign(phone, {
      isOnline: true,
      isStorageFull: false,
      onWrite() {},
    });
  }
  await deliverRequests(world.delayedRequests);
  // The first pass, a return to the foreground, finds expired tokens. The second
  // sends the last queues, and the third propagates their effects.
  await synchronizePhones(world, ({ phone }) => phone.synchronize());
  await synchronizePhones(world);
  await waitUntil(() => isMailSent(world));
  await synchronizePhones(world);
}

/** Users dismiss their escalated payments, and open the app on two later days, which deletes abandoned photos. */
async function cleanUpPhone({ phone }) {
  const { queueItems, workspace } = phone.getState();
  for (const { localId, status } of queueItems) {
    if (status === 'escalated') {
      await workspace.discard(localId);
    }
  }
  for (let day = 0; day < 2; day++) {
    phone.clockErrorMs += 2 * DAY_MS;
    await phone.openTab();
  }
}

async function runSeed(cluster, seed) {
  const world = await createWorld(cluster, seed);
  const logError = console.error;
  console.error = (message, error) =>
    world.verify(false, `${message}: ${error?.stack}`);
  try {
    await synchronizePhones(world);
    world.isHealthy = false;
    for (let round = 0; round < ROUND_COUNT; round++) {
      await runRound(world);
    }
    await clearFaults(world);
    await Promise.all(world.users.map(cleanUpPhone));
    await checkOutcome(world);
    world.users.forEach(user => checkEvidenceIsSent(world, user));
    await checkClosedRecords(world);
  } catch (error) {
    world.verify(false, error.stack);
  } finally {
    console.error = logError;
    world.users.forEach(({ phone }) => phone.kill());
  }
  world.report.problems.push(...cluster.errors.splice(0));
  return world.report;
}

/** Runs `seeds` on one new database, and yields a `{ seed, problems, log, counts }` for each. */
export async function* runSeeds(seeds) {
  const cluster = await startCluster();
  try {
    for (const seed of seeds) {
      yield await runSeed(cluster, seed);
    }
  } finally {
    await cluster.close();
  }
}

export const formatFailure = ({ seed, problems, log }) =>
  [
    `Actions and faults of seed ${seed}:`,
    ...log,
    ...problems.map(problem => `Seed ${seed} failed: ${problem}`),
  ].join('\n');
