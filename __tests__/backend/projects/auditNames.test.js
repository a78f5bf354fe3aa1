import { it } from 'node:test';
import { expect } from 'expect';
import { createTestClient } from '../../support/apiClient.js';
import { describeContract } from '../../support/contractSuite.js';
import { startFixtureServer } from '../../support/storedFormats.js';
import {
  addManagedGuard,
  createPhone,
  editTestMember,
  sendMemberChange,
  verifyPasscode,
} from '../../support/modules/accounts.js';

const NOW = '2027-03-10T08:00:00Z';

describeContract(
  'names and staff changes in the log',
  { now: NOW },
  fixture => {
    const listEntries = async action =>
      (await fixture.manager.get('/audit-log')).filter(
        entry => entry.action === action,
      );
    const editDetails = async ({ id, name, phone }, fields) =>
      fixture.manager.patch(`/members/${id}/details`, {
        version: (await fixture.manager.get(`/members/${id}`)).version,
        name,
        phone,
        ...fields,
      });

    it('keeps the name of its time on an entry, and logs a rename', async () => {
      const { manager } = fixture;
      await addManagedGuard(manager);
      await manager.patch('/me', { name: 'Grace Wu' });
      await manager.patch('/me', { name: 'Grace Wu' });
      expect(await listEntries('passcodeIssued')).toMatchObject([
        { actorName: 'Grace Lin' },
      ]);
      expect(await listEntries('memberRenamed')).toMatchObject([
        { details: { previousName: 'Grace Lin', name: 'Grace Wu' } },
      ]);
    });

    it('lets only a manager rename a phone-only account', async () => {
      const { server, manager } = fixture;
      const guard = await addManagedGuard(manager);
      const { phone, code } = guard;
      const { body } = await verifyPasscode(server, { phone }, code);
      const client = createTestClient({ url: server.url, ...body });
      const { status } = await client.request('PATCH', '/me', {
        name: 'Grace Lin',
      });
      expect(status).toBe(403);

      await editDetails(guard, { name: 'Li Jiang' });
      await client.patch('/me', {});
      expect((await manager.get(`/members/${guard.id}`)).name).toBe('Li Jiang');
      expect(await listEntries('memberRenamed')).toMatchObject([
        { actorId: manager.id, details: { previousName: 'Li Qiang' } },
      ]);
    });

    it('restores a phone-only member only with an unused number, and logs it as a restoration', async () => {
      const { manager } = fixture;
      const restoration = { status: 'active', roles: ['security'] };
      const guard = await addManagedGuard(manager);
      await editTestMember(manager, guard, { status: 'removed' });
      await addManagedGuard(manager, guard.phone);
      const { body } = await sendMemberChange(manager, guard, restoration);
      expect(body.error.code).toBe('phone_in_use');

      await editDetails(guard, { phone: createPhone() });
      await editTestMember(manager, guard, restoration);
      expect(await listEntries('memberRestored')).toMatchObject([
        { details: { memberId: guard.id } },
      ]);
    });

    it('logs nothing when unchanged settings are saved', async () => {
      const { manager, project } = fixture;
      const { version, name } = project;
      expect(
        await manager.patch(`/projects/${project.id}`, { version, name }),
      ).toMatchObject({ version });
      expect(await listEntries('projectSettingsChanged')).toEqual([]);
    });
  },
);

it('names the actor of each format 1 audit entry', async () => {
  const server = await startFixtureServer('format1', NOW);
  try {
    const members = await server.models.find('members', {});
    const entries = await server.models.find('auditEntries', {
      filter: { actorId: { ne: null } },
    });
    expect(entries).not.toHaveLength(0);
    expect(entries.map(({ actorName }) => actorName)).toEqual(
      entries.map(
        ({ actorId }) => members.find(({ id }) => id === actorId).name,
      ),
    );
  } finally {
    await server.close();
  }
});
