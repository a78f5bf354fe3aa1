import { after, before, beforeEach } from 'node:test';
import { startTestServer } from '../server.js';

export const UNITS =
  'Building,Room,Owner,Phone\n1,0101,Li Na,555-0101\n1,0102,Wu Lei,555-0102';

export const createResult = (
  createdCount,
  updatedCount,
  unchangedCount,
  ...errors
) => ({
  createdCount,
  updatedCount,
  unchangedCount,
  errors: errors.map(([rowNumber, columnName, code]) => ({
    rowNumber,
    columnName,
    code,
  })),
});

/** Starts a server for the enclosing suite, and before each test calls `onFixture` with `server` and a new community's clients. */
export function setUpImportSuite(onFixture) {
  let server;
  before(async () => {
    server = await startTestServer();
    server.clock.setNow('2027-01-15T12:00:00.000Z');
  });
  beforeEach(async () =>
    onFixture({ server, ...(await server.createCommunity()) }),
  );
  after(() => server.close());
}
