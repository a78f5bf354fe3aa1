import { after, before } from 'node:test';
import { createTestClient } from '../apiClient.js';
import { startTestServer } from '../server.js';
import { ACCOUNT_CASES } from './accountCases.js';
import { BANK_CASES } from './bankCases.js';
import { FEE_CASES } from './feeCases.js';
import { EQUIPMENT_CASES } from './equipmentCases.js';
import { FIELD_WORK_CASES } from './fieldWorkCases.js';
import { createRouteFixture, NOW } from './fixture.js';
import { LOGBOOK_CASES } from './logbookCases.js';
import { INBOX_CASES } from './inboxCases.js';
import { MANAGER_CASES } from './managerCases.js';
import { MONTH_END_CASES } from './monthEndCases.js';
import { ORDER_CASES } from './orderCases.js';
import { READ_CASES } from './readCases.js';
import { createFingerprintReader } from './requests.js';
import { RESTORE_CASES } from './restoreCases.js';
import { SHIFT_CASES } from './shiftCases.js';

/** The route table: valid requests for every route, each with the callers who may make it. */
export const ROUTE_CASES = [
  ...READ_CASES,
  ...ACCOUNT_CASES,
  ...BANK_CASES,
  ...ORDER_CASES,
  ...FIELD_WORK_CASES,
  ...EQUIPMENT_CASES,
  ...FEE_CASES,
  ...SHIFT_CASES,
  ...LOGBOOK_CASES,
  ...RESTORE_CASES,
  ...INBOX_CASES,
  ...MANAGER_CASES,
  ...MONTH_END_CASES,
];

/** A fixture with another project's as `foreign`, whose manager is among its callers. */
async function createFixturePair(server) {
  const fixture = await createRouteFixture(server);
  fixture.foreign = await createRouteFixture(server);
  fixture.callers.foreignManager = createTestClient({
    ...fixture.foreign.manager,
    projectId: fixture.project.id,
  });
  return fixture;
}

/** Runs a server with a frozen clock for the enclosing suite. `options` are those of `startTestServer`. */
export function setUpRouteSuite(options) {
  const suite = {
    getFixture: ({ isIsolated }) =>
      isIsolated ? createFixturePair(suite.server) : suite.fixture,
  };
  before(async () => {
    suite.server = await startTestServer(options);
    // Deliveries would change tables while a test compares fingerprints.
    await suite.server.mailWorker.stop();
    suite.server.clock.setNow(NOW, { isFrozen: true });
    suite.fixture = await createFixturePair(suite.server);
    suite.readFingerprints = await createFingerprintReader(suite.server);
  });
  after(() => suite.server.close());
  return suite;
}
