import { it } from 'node:test';
import { expect } from 'expect';
import {
  addManagedGuard,
  createPhone,
  failSignIn,
  requestPasscode,
  sendMemberChange,
  signInUser,
  verifyPasscode,
} from '../../support/modules/accounts.js';
import { createTestClient } from '../../support/apiClient.js';
import { describeBackends } from '../../support/contractSuite.js';
import { getOutcome } from '../../support/responses.js';

describeBackends('managed accounts', server => {
  const signInManaged = ({ phone, code }) =>
    verifyPasscode(server, { phone }, code);

  it('signs in only the account that the passcode was issued for', async () => {
    const [first, second] = [
      await server.createCommunity(),
      await server.createCommunity(),
    ];
    const phone = createPhone();
    const owner = await signInUser(server, { phone });
    const guards = [
      await addManagedGuard(first.manager, phone),
      await addManagedGuard(second.manager, phone),
    ];
    const ownCode = await requestPasscode(server, { phone });
    for (const guard of guards) {
      const { body } = await signInManaged(guard);
      expect(body.user).toMatchObject({ id: guard.id, name: 'Li Qiang' });
      const client = createTestClient({ url: server.url, ...body });
      expect(await client.get('/projects')).toMatchObject([
        { id: guard.projectId },
      ]);
    }
    expect(
      (await verifyPasscode(server, { phone }, ownCode)).body.user.id,
    ).toBe(owner.id);
  });

  it("ignores a client's id, which could be another user's", async () => {
    const { manager } = await server.createCommunity();
    const nonMember = await signInUser(server);
    const member = await manager.post('/members', {
      id: nonMember.id,
      name: 'Li Qiang',
      phone: createPhone(),
      roles: ['repair'],
    });
    expect(member.id).not.toBe(nonMember.id);
    expect(await nonMember.get('/projects')).toEqual([]);
  });

  it('keeps the account in its project, and out of the manager role', async () => {
    const { manager } = await server.createCommunity();
    const { project } = await server.createCommunity();
    const guard = await addManagedGuard(manager);
    const client = createTestClient({
      url: server.url,
      ...(await signInManaged(guard)).body,
    });
    for (const response of [
      await client.request('POST', '/projects', {
        name: 'A',
        addressText: 'B',
      }),
      await client.request('POST', '/projects/join', {
        inviteCode: project.inviteCode,
      }),
    ]) {
      expect(getOutcome(response)).toEqual('403 forbidden');
    }
    const roles = ['manager'];
    for (const response of [
      await sendMemberChange(manager, guard, { roles }),
      await manager.request('POST', '/members', {
        name: 'A',
        phone: createPhone(),
        roles,
      }),
    ]) {
      expect(getOutcome(response)).toEqual('422 managed_manager');
    }
  });

  it("resets its own failure count, and no other account's", async () => {
    const { manager } = await server.createCommunity();
    const guard = await addManagedGuard(manager);
    const contact = { phone: guard.phone };
    await failSignIn(server, contact, 4);
    expect((await signInManaged(guard)).status).toBe(200);
    await failSignIn(server, contact, 1);

    const ownCode = await requestPasscode(server, contact);
    expect((await verifyPasscode(server, contact, ownCode)).status).toBe(401);
    const { code } = await manager.post(`/members/${guard.id}/passcode`);
    expect((await verifyPasscode(server, contact, code)).status).toBe(200);
  });

  it('stays locked when the manager issues another passcode', async () => {
    const { manager } = await server.createCommunity();
    const { id, phone } = await addManagedGuard(manager);
    await failSignIn(server, { phone }, 5);
    const { code } = await manager.post(`/members/${id}/passcode`);
    expect((await signInManaged({ phone, code })).status).toBe(429);
  });

  it('logs each issued passcode, without the passcode', async () => {
    const { manager } = await server.createCommunity();
    const guard = await addManagedGuard(manager);
    await manager.post(`/members/${guard.id}/passcode`);
    const entries = (await manager.get('/audit-log')).filter(
      ({ action }) => action === 'passcodeIssued',
    );
    expect(entries.map(({ actorId, details }) => [actorId, details])).toEqual(
      Array(2).fill([manager.id, { memberId: guard.id, name: 'Li Qiang' }]),
    );
  });

  it("issues passcodes to the project's managers, for its managed accounts alone", async () => {
    const { manager, clerk, technician } = await server.createCommunity();
    const other = await server.createCommunity();
    const guard = await addManagedGuard(manager);
    for (const [client, { id }, status] of [
      [manager, technician, 403],
      [clerk, guard, 403],
      [other.manager, guard, 404],
    ]) {
      expect(
        (await client.request('POST', `/members/${id}/passcode`)).status,
      ).toBe(status);
    }
  });

  it("rejects a removed member's passcode", async () => {
    const { manager } = await server.createCommunity();
    const guard = await addManagedGuard(manager);
    await sendMemberChange(manager, guard, { status: 'removed' });
    expect((await signInManaged(guard)).status).toBe(401);
  });

  it("reads the phone in the project's country, rejects it twice, and lets it be corrected", async () => {
    const { manager } = await server.createCommunity({ country: 'CN' });
    const guard = await addManagedGuard(manager, '137 0013 7000');
    expect(guard.phone).toBe('+8613700137000');
    await expect(addManagedGuard(manager, '+86 13700137000')).rejects.toThrow(
      'phone_in_use',
    );
    const phone = '+8613700137001';
    await manager.patch(`/members/${guard.id}/details`, {
      version: guard.version,
      name: '李强',
      phone: '13700137001',
    });
    expect((await signInManaged(guard)).status).toBe(401);
    expect((await signInManaged({ ...guard, phone })).body.user).toMatchObject({
      name: '李强',
      phone,
    });
  });
});
