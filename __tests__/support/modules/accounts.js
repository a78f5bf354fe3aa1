import { randomInt, randomUUID } from 'node:crypto';
import { createTestClient } from '../apiClient.js';

export const createEmail = () => `${randomUUID().slice(0, 13)}@example.com`;

export const createPhone = () => `+86138${randomInt(1e7, 1e8)}`;

/** A passcode of the right shape that differs from `code`. */
export const getWrongPasscode = code =>
  `${(Number(code[0]) + 1) % 10}${code.slice(1)}`;

export const readLastPasscode = server =>
  server.passcodeConsole.listEntries()[0].code;

export async function requestPasscode(server, contact) {
  await createTestClient(server).post('/auth/code', contact);
  return readLastPasscode(server);
}

export const verifyPasscode = ({ url }, contact, code) =>
  createTestClient({ url }).request('POST', '/auth/verify', {
    ...contact,
    code,
  });

/** Sends `count` wrong passcodes in turn, and returns the statuses. */
export async function failSignIn(server, contact, count) {
  const statuses = [];
  while (statuses.length < count) {
    statuses.push((await verifyPasscode(server, contact, 'wrong')).status);
  }
  return statuses;
}

/** Signs in through the passcode console, and returns a test client. */
export async function signInUser(
  server,
  contact = { email: createEmail() },
  projectId,
) {
  const code = await requestPasscode(server, contact);
  const { body } = await verifyPasscode(server, contact, code);
  return createTestClient({ url: server.url, projectId, ...body });
}

/** Returns the client of a new user who has asked to join `project`. */
export async function createApplicant(server, project, name = 'Noor Haddad') {
  const client = await signInUser(server, undefined, project.id);
  client.user = await client.patch('/me', { name });
  await client.post('/projects/join', { inviteCode: project.inviteCode });
  return client;
}

/** Adds a phone-only guard, and returns the member with an issued passcode as `code`. */
export async function addManagedGuard(manager, phone = createPhone()) {
  const { id } = await manager.post('/members', {
    name: 'Li Qiang',
    phone,
    roles: ['security'],
  });
  return {
    ...(await manager.get(`/members/${id}`)),
    ...(await manager.post(`/members/${id}/passcode`)),
  };
}

/** Sends a change of `member` at its current version, and resolves to `{ status, body }`. */
export async function sendMemberChange(manager, { id }, changes) {
  const { version } = await manager.get(`/members/${id}`);
  return manager.request('PATCH', `/members/${id}`, { version, ...changes });
}

export async function editTestMember(manager, member, fields) {
  const { version } = await manager.get(`/members/${member.id}`);
  return manager.patch(`/members/${member.id}`, { version, ...fields });
}
