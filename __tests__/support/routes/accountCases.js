import {
  createEmail,
  createPhone,
  requestPasscode,
  sendMemberChange,
} from '../modules/accounts.js';
import { createJpeg } from '../apiClient.js';
import { EVERYONE, MANAGER, MEMBERS, SIGNED_IN } from './callers.js';
import { createName } from './fixture.js';
import { defineCase } from './requests.js';

const ISOLATED = { isIsolated: true };

const getProject = async ({ manager }) => (await manager.get('/projects'))[0];

export const ACCOUNT_CASES = [
  defineCase('POST /auth/code', EVERYONE, () => ({
    body: { email: createEmail() },
  })),
  defineCase('POST /auth/verify', EVERYONE, async ({ server }) => {
    const contact = { phone: createPhone() };
    return {
      body: { ...contact, code: await requestPasscode(server, contact) },
    };
  }),
  defineCase('POST /auth/sign-out', SIGNED_IN, undefined, ISOLATED),
  defineCase('GET /portfolio', SIGNED_IN, () => ({
    query: { from: '2027-03-01', to: '2027-03-31' },
  })),
  defineCase('PATCH /me', SIGNED_IN, () => ({
    body: { phone: createPhone() },
  })),
  defineCase(
    'DELETE /me',
    SIGNED_IN,
    async fixture => {
      // The last manager of a project cannot leave it.
      fixture.successions ??= await Promise.all(
        [fixture, fixture.foreign].map(({ manager, secondClerk }) =>
          sendMemberChange(manager, secondClerk, { roles: ['manager'] }),
        ),
      );
      return {};
    },
    ISOLATED,
  ),
  defineCase(
    'POST /projects',
    SIGNED_IN,
    () => ({ body: { name: 'Hill Court', addressText: '2 Hill Road' } }),
    ISOLATED,
  ),
  defineCase(
    'POST /projects/join',
    SIGNED_IN,
    ({ project }) => ({ body: { inviteCode: project.inviteCode } }),
    ISOLATED,
  ),
  defineCase('PATCH /projects/:id', MANAGER, async fixture => ({
    target: await getProject(fixture),
    body: { name: createName() },
  })),
  defineCase(
    'POST /projects/:id/invite-code',
    MANAGER,
    async fixture => ({ target: await getProject(fixture) }),
    ISOLATED,
  ),
  defineCase(
    'PATCH /members/:id',
    MANAGER,
    async ({ create, secondGuard }) => ({
      target: await create('/members'),
      body: { status: 'removed', reassignToId: secondGuard.id },
    }),
  ),
  defineCase(
    'PATCH /members/:id that makes the clerk a manager',
    MANAGER,
    async ({ manager, clerk }) => ({
      target: await manager.get(`/members/${clerk.id}`),
      body: { roles: ['manager'] },
    }),
    ISOLATED,
  ),
  defineCase('PATCH /members/:id/details', MANAGER, async ({ create }) => ({
    target: await create('/members'),
    body: { name: 'Li Na', phone: createPhone() },
  })),
  defineCase('POST /members/:id/passcode', MANAGER, async ({ create }) => ({
    target: await create('/members'),
  })),
  defineCase(
    'POST /members/:id/passcode of an account that is not managed',
    [],
    ({ secondGuard }) => ({ target: secondGuard }),
  ),
  defineCase('POST /media', MEMBERS, async () => ({
    file: await createJpeg(),
  })),
];
