import { DAY_MS } from '@estatecrew/domain/core/time.js';
import { DEMO_STAFF } from '../../dev/demo/staff.js';
import { createTestPhone } from '../support/phone.js';
import { checkResponse } from './checker.js';
import { createFaultyNetwork } from './network.js';
import { createRandom } from './random.js';
import { createRecords } from './records.js';

// A seed lasts 45 minutes on average, so most cross midnight and a patrol's start window.
const START_TIME = '2027-03-10T23:30:00Z';
// The 22:30 run is missed by START_TIME.
const SETUP_TIME = '2027-03-10T22:00:00Z';

/**
 * A new community with a phone for each member. `ledger` is the checker's own record
 * of each command that a user issued, by idempotency key.
 */
export async function createWorld(cluster, seed) {
  const { server } = cluster;
  server.clock.setNow(SETUP_TIME, { isFrozen: true });
  const community = await server.createCommunity();
  await createRecords(server, community);
  server.clock.setNow(START_TIME, { isFrozen: true });
  const world = {
    cluster,
    community,
    random: createRandom(seed),
    isHealthy: true,
    ledger: new Map(),
    usersByToken: new Map(),
    delayedRequests: [],
    report: { seed, problems: [], log: [], counts: {} },
    verify: (condition, problem) =>
      condition || world.report.problems.push(problem),
    observeResponse: (config, response) =>
      checkResponse(world, config, response).catch(error =>
        world.verify(false, error.stack),
      ),
    countEvent(group, name) {
      const { counts } = world.report;
      counts[`${group}.${name}`] = (counts[`${group}.${name}`] ?? 0) + 1;
    },
    logEvent(group, name, user, details = '') {
      world.countEvent(group, name);
      world.report.log.push(
        `${server.clock.getNow()} ${user.key} ${group}.${name} ${details}`,
      );
    },
    async issueSession(user) {
      const accessToken = await server.services.tokens.issueToken(user.id);
      world.usersByToken.set(accessToken, user);
      return { accessToken, user: user.client.user };
    },
    /** Runs `work(state)` in the user's app, which may be killed or out of storage meanwhile. */
    runOnPhone: ({ phone }, work) =>
      work(phone.getState()).catch(error => {
        if (phone.isRunning() && !phone.isStorageFull) {
          throw error;
        }
      }),
  };
  world.users = Object.entries(DEMO_STAFF).map(([key, { roles }], index) => {
    const user = {
      key,
      id: community[key].id,
      client: community[key],
      possibleRoles: [roles],
      phone: createTestPhone(server),
      random: createRandom(`${seed}:${key}`),
      serial: 1000 * (index + 1),
      attemptedIds: new Set(),
    };
    user.phone.clockErrorMs = user.random.pickItem([-DAY_MS, 0, 0, DAY_MS]);
    user.phone.intercept = createFaultyNetwork(
      world,
      user,
      createRandom(`${seed}:${key}:network`),
    );
    return user;
  });
  return world;
}
