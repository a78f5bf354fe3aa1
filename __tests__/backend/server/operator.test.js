import { after, before, it } from 'node:test';
import { DAY_MS } from '@estatecrew/domain/core/time.js';
import { expect } from 'expect';
import { runProjectJobs } from '../../../backend/cron/tasks.js';
import { createEmail, signInUser } from '../../support/modules/accounts.js';
import { postOrder } from '../../support/modules/orders.js';
import { runScript } from '../../support/modules/restores.js';
import { listGroupStatuses, queueOrder } from '../../support/offline.js';
import { createTestPhone } from '../../support/phone.js';
import { getOutcome } from '../../support/responses.js';
import { startTestServer } from '../../support/server.js';

let server;
before(async () => {
  server = await startTestServer();
});
after(() => server.close());

const runCommand = words =>
  runScript(
    { environment: { DATABASE_URL: server.databaseUrl } },
    `npm run --silent ${words}`,
  );

it('suspends one project, lists it with its size, and loses no queued work', async () => {
  const { project, manager, clerk } = await server.createCommunity({
    name: 'Spam \u001b[2J',
  });
  const other = await server.createCommunity();
  await postOrder(manager, { photoKeys: [await manager.uploadPhoto()] });
  const phone = await createTestPhone(server).signIn(clerk);
  await queueOrder(phone, { photoKeys: [await phone.takePhoto()] });
  const readSequence = async () =>
    (await server.models.readAccess({ projectId: project.id })).sequence;

  await runCommand(`projects:suspend ${project.id}`);
  const sequence = await readSequence();
  server.clock.advance(5 * DAY_MS);
  await runProjectJobs(server.services);
  await phone.synchronize();
  expect(await readSequence()).toEqual(sequence);
  expect(phone.getState().syncError.code).toBe('project_suspended');
  expect(listGroupStatuses(phone)).toEqual(['pending']);
  const responses = [
    await manager.request('GET', '/orders'),
    await other.clerk.request('POST', '/projects/join', {
      inviteCode: project.inviteCode,
    }),
  ];
  expect(responses.map(getOutcome)).toEqual(
    Array(2).fill('423 project_suspended'),
  );
  expect(await other.manager.get('/orders')).toEqual([]);

  const listing = await runCommand('projects:list');
  expect(listing).toMatch(
    new RegExp(
      `${project.id} .*Spam.*${manager.user.email}.*suspended'\\W+\\d+\\W+\\d+.*\\n.*${other.project.id} .*active`,
    ),
  );
  expect(listing).not.toContain('\u001b[2J');

  await runCommand(`projects:resume ${project.id}`);
  await phone.synchronize();
  expect(await manager.get('/orders')).toHaveLength(2);
  expect(await manager.get('/audit-log')).toMatchObject([
    { action: 'projectResumed' },
    { action: 'projectSuspended' },
  ]);
});

it('replaces the only manager, and names the cause of a rejection', async () => {
  const { project, manager } = await server.createCommunity();
  const email = createEmail();
  const removal = `managers:remove ${project.id} ${manager.user.email}`;
  await expect(runCommand('projects:suspend 7')).rejects.toThrow(
    'PROJECT_ID 7 names no project',
  );
  await expect(runCommand(removal)).rejects.toThrow('is the last manager');
  await runCommand(`managers:add ${project.id} ${email.toUpperCase()}`);
  await runCommand(removal);
  const successor = await signInUser(server, { email }, project.id);
  expect(await successor.get(`/members/${manager.id}`)).toMatchObject({
    status: 'removed',
  });
});

it('returns 503 from /health while the database does not respond', async () => {
  const { manager } = await server.createCommunity();
  server.logger.level = 'fatal';
  const response = await server.models.withLock(
    'freeze',
    async ({ execute }) => {
      await execute({ text: 'LOCK database_epoch' });
      return manager.request('GET', '/health');
    },
  );
  expect(response).toMatchObject({
    status: 503,
    body: { error: { message: expect.stringContaining('4500 ms') } },
  });
});
