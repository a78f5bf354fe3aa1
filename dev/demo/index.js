import { randomUUID } from 'node:crypto';
import { addMilliseconds, DAY_MS } from '@estatecrew/domain/core/time.js';
import { createServices } from '../../backend/services/index.js';
import { createAdjustableClock } from '../adjustableClock.js';
import { insertCommunity } from '../community.js';
import { seedAccounts } from './accounts.js';
import { seedChecks } from './checks.js';
import { seedOrders } from './orders.js';
import { seedPatrols } from './patrol.js';
import { seedFees } from './fees.js';
import { DEMO_STAFF } from './staff.js';

const AREA_NAMES = [
  'Tower 1',
  'Tower 2',
  'Tower 3',
  'East garden',
  'Car park',
  'Clubhouse',
];
const COMMUNITY_AGE_MS = 200 * DAY_MS;

// Each takes the result of `createDemo`.
const SEEDERS = [seedFees, seedChecks, seedPatrols, seedOrders, seedAccounts];

async function createDemo(dependencies) {
  const clock = createAdjustableClock();
  const services = createServices({ ...dependencies, clock });
  const now = dependencies.clock.getNow();
  clock.setNow(addMilliseconds(now, -COMMUNITY_AGE_MS));
  const { project, users } = await insertCommunity(services, DEMO_STAFF, {
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  });
  const projectId = project.id;
  const areaIds = Object.fromEntries(
    AREA_NAMES.map(name => [name, randomUUID()]),
  );
  await services.transactions.runOperation(
    { projectId },
    function* insertAreas({ records }) {
      AREA_NAMES.forEach(name =>
        records.insert('areas', { id: areaIds[name], name, archivedAt: null }),
      );
    },
  );
  return {
    services,
    clock,
    now,
    project,
    users,
    areaIds,
    /** Runs `command` as the DEMO_STAFF member `staffKey` at the instant `at`, on `record` if given. */
    async runCommand(staffKey, at, command, body, record) {
      clock.setNow(at);
      const request = {
        command,
        projectId,
        userId: users[staffKey].id,
        recordId: record?.id,
        body: { version: record?.version, ...body },
      };
      return (await services.commands.runCommand(request)).data;
    },
    /** Stores image `bytes` as an upload of `staffKey`, and returns its key. */
    async uploadPhoto(staffKey, bytes) {
      const key = randomUUID();
      await services.media.storeImage(
        { id: users[staffKey].id, projectId },
        key,
        bytes,
      );
      return key;
    },
  };
}

/** Creates the demo community through the real commands, unless it exists. */
export async function seedDemoCommunity(dependencies) {
  const [manager] = await dependencies.models.find('users', {
    filter: { email: DEMO_STAFF.manager.email },
  });
  if (!manager) {
    const demo = await createDemo(dependencies);
    for (const seed of SEEDERS) {
      await seed(demo);
    }
  }
}
