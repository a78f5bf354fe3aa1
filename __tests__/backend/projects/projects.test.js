import { it } from 'node:test';
import { expect } from 'expect';
import { createEmail, signInUser } from '../../support/modules/accounts.js';
import { describeBackends } from '../../support/contractSuite.js';
import { createTestBill } from '../../support/modules/fees.js';
import { getOutcome } from '../../support/responses.js';

const PROJECT = { name: 'Maple Court', addressText: '2 Maple Road' };

describeBackends('projects', server => {
  it('makes the creator its manager, and fills in the settings', async () => {
    const client = await signInUser(server);
    const project = await client.post('/projects', {
      ...PROJECT,
      inviteCode: 'OOOOOO',
    });
    expect(project).toMatchObject({
      ...PROJECT,
      createdBy: client.id,
      roles: ['manager'],
      inviteCode: expect.stringMatching(/^[^0O1IL2Z5S8Ba-z]{6}$/),
      orderPrefix: 'MC',
      timeZone: 'UTC',
      trackRetentionDays: 365,
      usesGcj02: false,
    });
    expect(await client.get('/projects')).toEqual([project]);
    expect(
      await client.post('/projects', {
        ...PROJECT,
        name: '滨江花园',
        timeZone: 'Asia/Shanghai',
      }),
    ).toMatchObject({
      country: 'CN',
      currency: 'CNY',
      orderPrefix: 'WO',
      usesGcj02: true,
    });
  });

  it('makes one project from a request and its retries', async () => {
    const client = await signInUser(server);
    const projects = await Promise.all(
      [1, 2, 3].map(() =>
        client.post('/projects', PROJECT, { 'Idempotency-Key': 'first' }),
      ),
    );
    expect(projects).toEqual(Array(3).fill(projects[0]));
    expect(await client.get('/projects')).toHaveLength(1);
  });

  it("rejects bad settings, and another project's id", async () => {
    const client = await signInUser(server);
    const { project } = await server.createCommunity();
    for (const change of [
      { name: ' ' },
      { timeZone: 'Mars/Olympus' },
      { currency: 'RMB' },
      { country: 'XX' },
      { orderPrefix: 'R/G' },
    ]) {
      const { status, body } = await client.request('POST', '/projects', {
        ...PROJECT,
        ...change,
      });
      expect([status, Object.keys(body.error.fields)]).toEqual([
        422,
        Object.keys(change),
      ]);
    }
    expect(
      getOutcome(
        await client.request('POST', '/projects', {
          ...PROJECT,
          id: project.id,
        }),
      ),
    ).toEqual('422 duplicate');
    expect(await client.get('/projects')).toEqual([]);
  });

  it('limits creation to the listed addresses', async context => {
    const email = createEmail();
    server.config.projectCreatorEmails = [email];
    context.after(() => delete server.config.projectCreatorEmails);
    const project = await (
      await signInUser(server, { email })
    ).post('/projects', PROJECT);
    const nonMember = await signInUser(server);
    expect(
      getOutcome(await nonMember.request('POST', '/projects', PROJECT)),
    ).toEqual('403 project_creation_restricted');
    expect((await nonMember.post('/projects/join', project)).status).toBe(
      'pending',
    );
  });

  it('lets managers change settings, except the currency of existing bills', async () => {
    const { project, manager, clerk } = await server.createCommunity();
    const path = `/projects/${project.id}`;
    const changes = {
      version: 1,
      orderPrefix: 'mc',
      currency: 'eur',
      trackRetentionDays: 90,
    };
    expect((await clerk.request('PATCH', path, changes)).status).toBe(403);
    expect(await manager.patch(path, changes)).toMatchObject({
      name: project.name,
      orderPrefix: 'MC',
      currency: 'EUR',
      trackRetentionDays: 90,
    });
    expect((await manager.request('PATCH', path, changes)).status).toBe(409);
    await createTestBill(manager);
    expect(
      getOutcome(
        await manager.request('PATCH', path, { version: 2, currency: 'JPY' }),
      ),
    ).toEqual('422 currency_in_use');
  });

  it('lets managers add, rename and archive areas', async () => {
    const { manager, guard } = await server.createCommunity();
    const { id } = await manager.post('/areas', { name: 'Tower 1' });
    expect(
      getOutcome(await manager.request('POST', '/areas', { name: ' tower 1' })),
    ).toEqual('422 area_name_in_use');
    expect(
      (await guard.request('POST', '/areas', { name: 'Gate' })).status,
    ).toBe(403);
    await manager.patch(`/areas/${id}`, { version: 1, name: '一号楼' });
    expect(await guard.get('/areas')).toMatchObject([{ id, name: '一号楼' }]);
    await manager.patch(`/areas/${id}`, { version: 2, isArchived: true });
    expect(await guard.get('/areas')).toEqual([]);
    expect((await guard.get(`/areas/${id}`)).name).toBe('一号楼');
  });
});
