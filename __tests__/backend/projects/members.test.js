import { it } from 'node:test';
import { expect } from 'expect';
import {
  createApplicant,
  sendMemberChange,
  signInUser,
} from '../../support/modules/accounts.js';
import { describeBackends } from '../../support/contractSuite.js';
import { getOutcome } from '../../support/responses.js';

const sendJoin = (client, inviteCode) =>
  client.request('POST', '/projects/join', { inviteCode });

describeBackends('members', server => {
  it("shows a pending member only the project's name, until a manager approves", async () => {
    const { project, manager, guard } = await server.createCommunity();
    const applicant = await createApplicant(server, project);
    expect(await applicant.get('/projects')).toEqual([
      { id: project.id, name: project.name, status: 'pending', roles: [] },
    ]);
    expect(getOutcome(await applicant.request('GET', '/sync'))).toEqual(
      '403 member_pending',
    );
    expect(
      (await guard.request('GET', `/members/${applicant.id}`)).status,
    ).toBe(404);
    expect(
      getOutcome(
        await sendMemberChange(manager, applicant, { status: 'active' }),
      ),
    ).toEqual('422 role_required');

    await sendMemberChange(manager, applicant, {
      status: 'active',
      roles: ['quality', 'repair', 'repair'],
    });
    const [joined] = await applicant.get('/projects');
    expect(joined).toMatchObject({
      status: 'active',
      roles: ['repair', 'quality'],
    });
    expect(joined).not.toHaveProperty('inviteCode');
    expect(await guard.get(`/members/${applicant.id}`)).toMatchObject({
      name: 'Noor Haddad',
      email: null,
      joinedAt: expect.any(String),
    });
  });

  it('reads an invite code as typed, until it is rotated', async () => {
    const { project, manager, clerk } = await server.createCommunity();
    const client = await signInUser(server);
    const typedCode = project.inviteCode.toLowerCase().replace(/.../, ' $&-');
    expect((await sendJoin(client, typedCode)).body.data).toMatchObject({
      userId: client.id,
      projectId: project.id,
      status: 'pending',
    });
    expect((await sendJoin(clerk, typedCode)).body.data.status).toBe('active');

    const path = `/projects/${project.id}/invite-code`;
    expect((await clerk.request('POST', path)).status).toBe(403);
    const { inviteCode } = await manager.post(path);
    expect(getOutcome(await sendJoin(client, typedCode))).toEqual(
      '404 invite_code_invalid',
    );
    expect((await sendJoin(client, inviteCode)).status).toBe(201);
  });

  it('locks an account that guesses invite codes, whatever it joins in between', async () => {
    const { project } = await server.createCommunity();
    const client = await signInUser(server);
    for (let count = 0; count < 10; count++) {
      expect((await sendJoin(client, project.inviteCode)).status).toBe(201);
      expect((await sendJoin(client, `00000${count}`)).status).toBe(404);
    }
    expect((await sendJoin(client, project.inviteCode)).status).toBe(429);
    expect(
      (await sendJoin(await signInUser(server), project.inviteCode)).status,
    ).toBe(201);
  });

  it('applies a role change and a removal at the next request, and logs both', async () => {
    const { project, manager, clerk } = await server.createCommunity();
    await sendMemberChange(manager, clerk, { roles: ['security'] });
    expect((await clerk.request('GET', '/bills')).status).toBe(403);
    const { body } = await sendMemberChange(manager, clerk, {
      status: 'removed',
    });
    expect(body.data.formerRoles).toEqual({
      service: expect.any(String),
      security: expect.any(String),
    });
    expect(getOutcome(await clerk.request('GET', '/sync'))).toEqual(
      '403 member_removed',
    );
    expect(await clerk.get('/projects')).toEqual([]);
    expect(
      (await manager.get('/audit-log')).map(({ action }) => action).sort(),
    ).toEqual(['memberRemoved', 'rolesChanged']);
    expect((await sendJoin(clerk, project.inviteCode)).body.data).toMatchObject(
      {
        status: 'pending',
        roles: [],
      },
    );
  });

  it('rejects a change by another role, at a stale version, or with a removed member as successor', async () => {
    const { manager, clerk } = await server.createCommunity();
    const path = `/members/${clerk.id}`;
    for (const [client, body, rejection] of [
      [clerk, { version: 1, roles: ['manager'] }, '403 forbidden'],
      [manager, { version: 9, roles: ['repair'] }, '409 version_conflict'],
      [manager, { version: 1, status: 'pending' }, '422 invalid'],
      [
        manager,
        { version: 1, status: 'removed', reassignToId: clerk.id },
        '422 member_not_active',
      ],
    ]) {
      expect(getOutcome(await client.request('PATCH', path, body))).toEqual(
        rejection,
      );
    }
    expect(await manager.get(path)).toMatchObject({
      version: 1,
      status: 'active',
    });
  });

  it('keeps the last manager, also when two drop the role concurrently', async () => {
    const { manager, clerk } = await server.createCommunity();
    for (const changes of [{ status: 'removed' }, { roles: ['repair'] }]) {
      expect(
        getOutcome(await sendMemberChange(manager, manager, changes)),
      ).toEqual('422 last_manager');
    }
    await sendMemberChange(manager, clerk, { roles: ['manager'] });
    const responses = await Promise.all(
      [manager, clerk].map(client =>
        sendMemberChange(client, client, { roles: ['repair'] }),
      ),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 422]);
  });

  it('shows colleagues a changed name and phone', async () => {
    const { technician, guard } = await server.createCommunity();
    await technician.patch('/me', {
      name: ' 王芳 🌸 ',
      phone: '138 0013 8000',
      country: 'CN',
    });
    expect(await guard.get(`/members/${technician.id}`)).toMatchObject({
      name: '王芳 🌸',
      phone: '+8613800138000',
    });
    expect(
      (await technician.request('PATCH', '/me', { name: ' ' })).status,
    ).toBe(422);
  });

  it("deletes an account's contact details and tokens, and keeps its work", async () => {
    const { manager, clerk } = await server.createCommunity();
    const { email, phone, name } = clerk.user;
    const order = await clerk.post('/orders', {
      type: 'repair',
      title: 'Leak',
      priority: 'low',
    });
    await sendMemberChange(manager, clerk, { roles: ['repair'] });
    expect((await clerk.request('DELETE', '/me')).status).toBe(200);

    expect((await clerk.request('GET', '/me')).status).toBe(401);
    expect((await manager.get(`/orders/${order.id}`)).creatorId).toBe(clerk.id);
    expect(await manager.get(`/members/${clerk.id}`)).toMatchObject({
      name,
      status: 'removed',
    });
    for (const table of [
      'users',
      'members',
      'auditEntries',
      'processedCommands',
    ]) {
      const stored = JSON.stringify(await server.models.find(table, {}));
      expect([
        table,
        stored.includes(`"${email}"`),
        stored.includes(phone),
      ]).toEqual([table, false, false]);
    }
    expect(
      getOutcome(
        await sendMemberChange(manager, clerk, {
          status: 'active',
          roles: ['repair'],
        }),
      ),
    ).toEqual('422 account_deleted');
    expect(
      await (await signInUser(server, { email })).get('/projects'),
    ).toEqual([]);
  });

  it('rejects deletion to the last manager of a staffed project, and changes nothing', async () => {
    const { manager } = await server.createCommunity();
    await manager.post('/projects', {
      name: 'Maple Court',
      addressText: '2 Maple Road',
    });
    expect(getOutcome(await manager.request('DELETE', '/me'))).toEqual(
      '422 last_manager',
    );
    expect(await manager.get('/projects')).toHaveLength(2);
  });

  it('closes a project whose only member deletes their account', async () => {
    const owner = await signInUser(server);
    const project = await owner.post('/projects', {
      name: 'Maple Court',
      addressText: '2 Maple Road',
    });
    const applicant = await createApplicant(server, project);
    expect((await owner.request('DELETE', '/me')).status).toBe(200);
    expect(await applicant.get('/projects')).toEqual([]);
    expect(getOutcome(await sendJoin(applicant, project.inviteCode))).toEqual(
      '422 project_closed',
    );
  });
});
