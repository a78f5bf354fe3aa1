import { beforeEach, it } from 'node:test';
import { expect } from 'expect';
import { createTestBill, createTestUnit } from '../../support/modules/fees.js';
import { readCounts, waitUntilMailed } from '../../support/modules/mail.js';
import { setUpRestoreSuite } from '../../support/restorableServer.js';
import { waitUntil } from '../../support/waitUntil.js';

const suite = setUpRestoreSuite();
let addresses;

const runSql = text => suite.server.models.execute({ text });
const runJobsNow = () => runSql('UPDATE pgboss.job SET start_after = now()');

/** Mails four bills under a daily limit of one, and resolves to the mailing once three are waiting. */
async function exceedDailyLimit() {
  const { server, manager } = suite;
  for (const room of ['1', '2', '3', '4']) {
    const unit = await createTestUnit(manager, {
      room,
      ownerEmail: `${room}@example.com`,
    });
    await createTestBill(manager, { unitId: unit.id });
  }
  server.config.dailyMailLimit = 1;
  server.mailer.sendQueuedMail = async ({ to }) => addresses.push(to.address);
  const mailing = await manager.post('/mailings', {
    kind: 'bill',
    period: '2027-01',
  });
  await waitUntil(
    async () =>
      (await readCounts(manager, mailing)).waiting === 3 &&
      (await countJobs()) === 3,
  );
  return mailing;
}

const countJobs = async () =>
  (await runSql('SELECT count(*) FROM pgboss.job'))[0].count;

beforeEach(() => {
  addresses = [];
});

it("sends what exceeds the daily limit after the project's midnight, from the records as they are then", async () => {
  const { server, manager } = suite;
  const mailing = await exceedDailyLimit();
  const [{ startAfter }] = await runSql(
    'SELECT min(start_after) AS "startAfter" FROM pgboss.job',
  );
  expect(startAfter).toMatch(/T00:00:/);

  const [voided, corrected, erased] = await manager.get(
    `/mail-deliveries?mailingId=${mailing.id}&statusGroup=pending`,
  );
  await manager.post(`/bills/${voided.recordIds[0]}/void`, {
    version: 1,
    reason: 'Wrong flat',
  });
  await manager.patch(`/residents/${corrected.residentId}`, {
    version: 1,
    email: 'new@example.com',
  });
  await manager.patch(`/residents/${erased.residentId}`, {
    version: 1,
    email: null,
  });
  server.clock.setNow(startAfter);
  await runJobsNow();
  await waitUntilMailed(manager);
  server.clock.reset();
  expect(addresses.slice(1)).toEqual(['new@example.com']);
  expect(await readCounts(manager, mailing)).toEqual({
    sent: 2,
    skipped: 1,
    unaddressed: 1,
  });
});

it('holds the mail of a suspended project, and drops that of a stopped mailing', async () => {
  const { server, manager, project } = suite;
  const mailing = await exceedDailyLimit();
  const setSuspendedAt = suspendedAt =>
    server.models.update('projects', { id: project.id }, { suspendedAt });
  await setSuspendedAt(server.clock.getNow());
  await runSql('DELETE FROM rate_limits');
  await runJobsNow();
  const filter = { mailingId: mailing.id, postponementCount: 2 };
  await waitUntil(
    async () =>
      (await server.models.find('mailDeliveries', { filter })).length === 3,
  );

  await setSuspendedAt(null);
  await manager.post(`/mailings/${mailing.id}/stop`);
  await runJobsNow();
  await waitUntil(async () => (await countJobs()) === 0);
  expect(addresses).toHaveLength(1);
  expect(await readCounts(manager, mailing)).toEqual({ sent: 1, cancelled: 3 });
});

it("cancels a backup's pending mail in a restore", async () => {
  const { id } = await exceedDailyLimit();
  const restore = await suite.takeBackup();
  await restore();
  const [{ counts }] = await suite.server.models.find('mailings', {
    filter: { id },
  });
  expect(counts).toMatchObject({ sent: 1, waiting: 0, cancelled: 3 });
  expect(await countJobs()).toBe(0);
});

it('queues no job for a cause that is rolled back', async () => {
  const { server, manager, project } = suite;
  const { ownerId } = await createTestUnit(manager, {
    ownerEmail: 'ana@example.com',
  });
  const write = server.services.transactions.runOperation(
    {
      projectId: project.id,
      async beforeCommit({ execute }) {
        throw new Error(
          `${(await execute({ text: 'TABLE pgboss.job' })).length} job`,
        );
      },
    },
    context =>
      context.registry.commands.createMailing.run({
        ...context,
        recordId: ownerId,
        payload: { kind: 'statement' },
      }),
  );
  await expect(write).rejects.toThrow('1 job');
  expect(await countJobs()).toBe(0);
});

it('gives a delivery up after its last retry', async () => {
  const { server, manager } = suite;
  await createTestUnit(manager, { ownerEmail: 'ana@example.com' });
  server.mailer.sendQueuedMail = () =>
    Promise.reject(
      Object.assign(new Error('Wrong password'), {
        responseCode: 535,
        command: 'AUTH PLAIN',
      }),
    );
  const mailing = await manager.post('/mailings', { kind: 'statement' });
  await waitUntil(
    async () =>
      (
        await runSql(
          "UPDATE pgboss.job SET retry_count = 15, start_after = now() WHERE state = 'retry' RETURNING 1",
        )
      ).length,
  );
  await waitUntilMailed(manager);
  expect(await readCounts(manager, mailing)).toEqual({ failed: 1 });
});
