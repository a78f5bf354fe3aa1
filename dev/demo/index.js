import { randomUUID } from 'node:crypto';
import { addMilliseconds, DAY_MS } from '@estatecrew/domain/core/time.js';
import { insertMember } from '@estatecrew/domain/projects/members.js';
import { createServices } from '../../backend/services/index.js';
import { findRecords } from '../../backend/services/sync/reads.js';
import { createAdjustableClock } from '../adjustableClock.js';
import { insertCommunity } from '../community.js';
import { createMemoryModels } from '../memory/models.js';
import { seedAccounts } from './accounts.js';
import { createBankFile, seedBank } from './bank.js';
import { seedChecks } from './checks.js';
import { seedInbox } from './inbox.js';
import { seedMonthEnd } from './monthEnd.js';
import { seedGrounds } from './grounds.js';
import { seedLogbook } from './logbook.js';
import { refreshOrders, seedOrders } from './orders.js';
import { refreshPatrols, seedPatrols } from './patrol.js';
import { refreshFees, seedFees } from './fees.js';
import { seedRestores } from './restores.js';
import {
  SECOND_SETTINGS,
  SECOND_STAFF,
  seedSecondCommunity,
} from './secondCommunity.js';
import { seedShifts } from './shifts.js';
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
const SEEDERS = [
  seedFees,
  seedMonthEnd,
  seedChecks,
  seedPatrols,
  seedOrders,
  seedAccounts,
  seedBank,
  seedShifts,
  seedLogbook,
  seedGrounds,
  seedRestores,
  seedInbox,
];
const REFRESHERS = [refreshFees, refreshPatrols, refreshOrders];

async function createDemo(dependencies, getCommunity) {
  const clock = createAdjustableClock();
  const services = createServices({ ...dependencies, clock });
  const now = dependencies.clock.getNow();
  const { project, users } = await getCommunity({ services, clock, now });
  const projectId = project.id;
  const listRecords = (entity, query = {}) =>
    findRecords(services.models, projectId, entity, query);
  const areas = await listRecords('areas');
  return {
    services,
    clock,
    now,
    project,
    users,
    areaIds: Object.fromEntries(areas.map(({ name, id }) => [name, id])),
    listRecords,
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
      await services.media.storeUpload(
        { id: users[staffKey].id, projectId },
        key,
        bytes,
      );
      return key;
    },
  };
}

async function insertDemoCommunity({ services, clock, now }) {
  clock.setNow(addMilliseconds(now, -COMMUNITY_AGE_MS));
  const community = await insertCommunity(services, DEMO_STAFF, {
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  });
  await services.transactions.runOperation(
    { projectId: community.project.id },
    function* insertAreas({ records }) {
      AREA_NAMES.forEach(name =>
        records.insert('areas', { id: randomUUID(), name, archivedAt: null }),
      );
    },
  );
  return community;
}

/** It is younger than the first community, which therefore opens first for `owner`. */
async function insertSecondCommunity({ services, clock, now }, owner) {
  clock.setNow(addMilliseconds(now, -COMMUNITY_AGE_MS / 2));
  const community = await insertCommunity(services, SECOND_STAFF, {
    ...SECOND_SETTINGS,
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  });
  await services.transactions.runOperation(
    { projectId: community.project.id },
    function* insertOwner(context) {
      insertMember(context, owner, ['manager']);
    },
  );
  return community;
}

async function findStaffUser({ models }, staffKey, staff = DEMO_STAFF) {
  const [user] = await models.find('users', {
    filter: { email: staff[staffKey].email },
  });
  return user;
}

async function findDemoCommunity({ services }) {
  const users = {};
  for (const staffKey of Object.keys(DEMO_STAFF)) {
    users[staffKey] = await findStaffUser(services, staffKey);
  }
  const [project] = await services.models.find('projects', {
    filter: { createdBy: users.manager.id },
    sort: ['createdAt'],
  });
  return { project, users };
}

/**
 * Runs the seeders' commands in memory, which spares some 3,000 queries, and stores
 * the result in one transaction, so that an interrupted start leaves no partial demo.
 */
async function storeDemoCommunity(dependencies, getCommunity, seeders) {
  const models = createMemoryModels();
  const demo = await createDemo({ ...dependencies, models }, getCommunity);
  for (const seed of seeders) {
    await seed(demo);
  }
  await dependencies.models.withLock('demo', models.copyTo);
}

/** Creates the demo communities unless they exist, and gives each role work for the present. */
export async function seedDemoCommunity(dependencies) {
  if (!(await findStaffUser(dependencies, 'manager'))) {
    await storeDemoCommunity(dependencies, insertDemoCommunity, SEEDERS);
  }
  const demo = await createDemo(dependencies, findDemoCommunity);
  if (!(await findStaffUser(dependencies, 'manager', SECOND_STAFF))) {
    await storeDemoCommunity(
      dependencies,
      context => insertSecondCommunity(context, demo.users.manager),
      [seedSecondCommunity],
    );
  }
  for (const refresh of REFRESHERS) {
    // A user of the demo may have removed the staff that a step acts as.
    await refresh(demo).catch(error =>
      console.warn(`${refresh.name} was skipped: ${error.message}`),
    );
  }
}

export const createDemoBankFile = async dependencies =>
  createBankFile(await createDemo(dependencies, findDemoCommunity));
