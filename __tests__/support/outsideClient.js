import { randomUUID } from 'node:crypto';
import { after, before } from 'node:test';
import { expect } from 'expect';
import { createEmail } from './modules/accounts.js';
import { createTestClient } from './apiClient.js';
import { startProductionServer } from './productionServer.js';

/** Asserts that `record` has each of the space-separated `fields`. */
export const expectFields = (record, fields) =>
  expect(Object.keys(record)).toEqual(
    expect.arrayContaining(fields.split(' ')),
  );

/** Sets each of the space-separated `fields` to null. */
export const createNulls = fields =>
  Object.fromEntries(fields.split(' ').map(field => [field, null]));

export const getStatus = async (client, ...request) =>
  (await client.request(...request)).status;

/** A test client whose `post` and `patch` send each write twice under one Idempotency-Key, and expect one response. */
function createRepeatingClient(options) {
  const client = createTestClient(options);
  const createSender = method => async (path, body) => {
    const headers = { 'Idempotency-Key': randomUUID() };
    const first = await client.request(method, path, body, headers);
    const second = await client.request(method, path, body, headers);
    expect(first.body).toEqual({ data: expect.anything() });
    expect([second.status, second.body]).toEqual([first.status, first.body]);
    return first.body.data;
  };
  return {
    ...client,
    post: createSender('POST'),
    patch: createSender('PATCH'),
  };
}

/**
 * Runs the production server for the enclosing suite, and founds a project over HTTP and mail
 * alone. The result gets `server`, `project` and a client under each role. No user has a name.
 */
export function setUpOutsideClients() {
  const clients = {};
  before(async () => {
    const server = (clients.server = await startProductionServer());
    const projectCreator = createRepeatingClient(
      await server.signIn(createEmail()),
    );
    clients.project = await projectCreator.post('/projects', {
      name: '阳光花园',
      addressText: '1 Sun Road',
    });
    const { id: projectId, inviteCode } = clients.project;
    clients.manager = createRepeatingClient({ ...projectCreator, projectId });
    for (const role of ['repair', 'service', 'quality', 'security']) {
      clients[role] = createRepeatingClient(
        await server.signIn(createEmail(), projectId),
      );
      const { userId, version, status } = await clients[role].post(
        '/projects/join',
        { inviteCode: inviteCode.toLowerCase() },
      );
      expect(status).toBe('pending');
      await clients.manager.patch(`/members/${userId}`, {
        version,
        status: 'active',
        roles: [role],
      });
    }
  });
  after(() => clients.server.close());
  return clients;
}
