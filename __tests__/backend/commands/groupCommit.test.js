import { randomUUID } from 'node:crypto';
import { it } from 'node:test';
import { DomainError } from '@estatecrew/domain/core/errors.js';
import { updateProject } from '@estatecrew/domain/projects/settings.js';
import { commands } from '@estatecrew/domain/registry.js';
import { expect } from 'expect';
import { createServices } from '../../../backend/services/index.js';
import { describeContract } from '../../support/contractSuite.js';
import { createTestBill } from '../../support/modules/fees.js';
import { ORDER_FIELDS, postOrder } from '../../support/modules/orders.js';

const buildRequest = (client, command, body, record) => ({
  userId: client.id,
  projectId: client.projectId,
  command,
  body,
  recordId: record?.id,
});

const buildOrder = (client, fields) =>
  buildRequest(client, commands.createOrder, { ...ORDER_FIELDS, ...fields });

/** The last digit of each response's order number, or its error code. */
const listSerials = responses =>
  responses.map(({ data, code }) => code ?? Number(data.number.at(-1)));

describeContract('group commit', { now: '2027-01-07T02:00:00Z' }, fixture => {
  /**
   * Queues `requests` in one turn of the event loop, and resolves to their `responses` or errors.
   * `commit` replaces the unlocked commit, and `lockCount` counts the attempts under the lock.
   */
  async function runTogether(requests, commit = fixture.server.models.commit) {
    const { models, services } = fixture.server;
    let lockCount = 0;
    const { runCommand } = createServices({
      ...services,
      models: {
        ...models,
        commit,
        withProjectLock(projectId, work) {
          lockCount++;
          return models.withProjectLock(projectId, work);
        },
      },
    }).commands;
    const responses = await Promise.all(
      requests.map(request => runCommand(request).catch(error => error)),
    );
    return { responses, lockCount };
  }

  it('stores numbered orders and notes on one order in one commit', async t => {
    const { clerk, server } = fixture;
    const order = await postOrder(clerk);
    const commit = t.mock.fn(server.models.commit);
    const { responses, lockCount } = await runTogether(
      ['a', 'b', 'c'].flatMap(text => [
        buildOrder(clerk),
        buildRequest(
          clerk,
          commands.addOrderEvent,
          { kind: 'note', text },
          order,
        ),
      ]),
      commit,
    );
    expect([commit.mock.callCount(), lockCount]).toEqual([1, 0]);
    expect(listSerials(responses)).toEqual([2, 1, 3, 1, 4, 1]);
    const latest = [0, 2, 4, 5].map(index => responses[index].data);
    expect(latest[3].events.map(({ text }) => text)).toEqual([
      null,
      'a',
      'b',
      'c',
    ]);
    expect(new Set(await clerk.get('/orders?include=events'))).toEqual(
      new Set(latest),
    );
  });

  it('never overpays a bill or skips a receipt number', async () => {
    const { manager, clerk } = fixture;
    const bill = await createTestBill(manager, { amountCents: 500 });
    const { responses } = await runTogether(
      [200, 200, 200, 100].map(amountCents =>
        buildRequest(
          clerk,
          commands.recordPayment,
          { amountCents, method: 'cash' },
          bill,
        ),
      ),
    );
    expect(responses.map(({ data, code }) => code ?? data.receiptNo)).toEqual([
      'R000001',
      'R000002',
      'bill_paid',
      'R000003',
    ]);
    expect(await clerk.get(`/bills/${bill.id}`)).toMatchObject({
      paidCents: 500,
    });
  });

  it("stores payments on one account in one commit, each with the account's balance after it", async t => {
    const { manager, clerk, server } = fixture;
    const bill = await createTestBill(manager, { amountCents: 500 });
    const otherBill = await manager.post('/bills', {
      unitId: bill.unitId,
      period: bill.period,
      item: 'Parking',
      amountCents: 300,
    });
    const commit = t.mock.fn(server.models.commit);
    const { responses, lockCount } = await runTogether(
      [
        [bill, 500],
        [otherBill, 100],
        [otherBill, 50],
      ].map(([target, amountCents]) =>
        buildRequest(
          clerk,
          commands.recordPayment,
          { amountCents, method: 'cash' },
          target,
        ),
      ),
      commit,
    );
    expect([commit.mock.callCount(), lockCount]).toEqual([1, 0]);
    const receipts = await Promise.all(
      responses.map(({ data }) => clerk.get(`/receipts/${data.id}`)),
    );
    expect(receipts.map(({ balanceCents }) => balanceCents)).toEqual([
      300, 200, 150,
    ]);
  });

  it('applies a repeated idempotency key once', async () => {
    const request = { ...buildOrder(fixture.clerk), idempotencyKey: 'key' };
    const { responses } = await runTogether([request, request]);
    expect(responses[1]).toEqual(responses[0]);
    expect(await fixture.clerk.get('/orders?include=events')).toEqual([
      responses[0].data,
    ]);
  });

  it('fails only the command that the database rejects, and leaves no gap', async () => {
    const { clerk } = fixture;
    const stored = await postOrder(clerk);
    const id = randomUUID();
    const { responses } = await runTogether(
      [id, stored.id, id, randomUUID()].map(orderId =>
        buildOrder(clerk, { id: orderId }),
      ),
    );
    expect(listSerials(responses)).toEqual([2, 'duplicate', 'duplicate', 3]);
    expect(await clerk.get('/orders')).toHaveLength(3);
  });

  it("resolves a query with the group's earlier inserts", async () => {
    const request = buildRequest(fixture.manager, commands.createArea, {
      name: 'Pond',
    });
    const { responses } = await runTogether([request, request, request]);
    expect(responses.map(({ status, code }) => code ?? status)).toEqual([
      201,
      'area_name_in_use',
      'area_name_in_use',
    ]);
  });

  it("applies the group's earlier changes to the membership and the project", async () => {
    const { manager, clerk, project } = fixture;
    const { version } = await manager.get(`/members/${clerk.id}`);
    const { responses } = await runTogether([
      buildRequest(
        manager,
        commands.updateMember,
        { status: 'removed', version },
        clerk,
      ),
      buildOrder(clerk),
      buildRequest(
        manager,
        updateProject,
        { orderPrefix: 'ZZ', version: project.version },
        project,
      ),
      buildOrder(manager),
    ]);
    expect(responses[1].code).toBe('member_removed');
    expect(responses[3].data.number).toBe('ZZ202701070001');
  });

  it('accepts one of two edits of the same version, and then an edit of the next', async () => {
    const { clerk } = fixture;
    const order = await postOrder(clerk);
    const { responses } = await runTogether(
      [1, 1, 2].map((version, index) =>
        buildRequest(
          clerk,
          commands.editOrder,
          { version, title: `Edit ${index}` },
          order,
        ),
      ),
    );
    expect(responses.map(({ data, code }) => code ?? data.version)).toEqual([
      2,
      'version_conflict',
      3,
    ]);
    expect(await clerk.get('/orders')).toMatchObject([{ title: 'Edit 2' }]);
  });

  it('runs the group again, once, after another process has committed first', async () => {
    const { clerk, server } = fixture;
    const { responses, lockCount } = await runTogether(
      [buildOrder(clerk), buildOrder(clerk)],
      async changeSet => {
        await postOrder(clerk);
        return server.models.commit(changeSet);
      },
    );
    expect([listSerials(responses), lockCount]).toEqual([[2, 3], 1]);
  });

  it("continues another process's numbers instead of its own latest", async () => {
    const { clerk } = fixture;
    await postOrder(clerk);
    await runTogether([buildOrder(clerk)]);
    expect((await postOrder(clerk)).number).toMatch(/0003$/);
  });

  it('sees a key or a removal that was committed after the request was authenticated', async () => {
    const { manager, clerk, server } = fixture;
    const { runCommand } = server.services.commands;
    const request = { ...buildOrder(clerk), idempotencyKey: 'key' };
    const knownAccess = await server.models.readAccess(request);
    const response = await runCommand(request);
    expect(await runCommand({ ...request, knownAccess })).toEqual(response);

    const { version } = await manager.get(`/members/${clerk.id}`);
    await manager.patch(`/members/${clerk.id}`, { status: 'removed', version });
    await expect(
      runCommand({ ...buildOrder(clerk), knownAccess }),
    ).rejects.toMatchObject({ code: 'member_removed' });
  });

  it('acknowledges and repeats nothing after losing the connection in the commit', async () => {
    const { clerk, server } = fixture;
    const { responses } = await runTogether(
      [buildOrder(clerk), buildOrder(clerk)],
      async changeSet => {
        await server.models.commit(changeSet);
        throw new DomainError('unavailable', 'the connection was lost');
      },
    );
    expect(listSerials(responses)).toEqual(['unavailable', 'unavailable']);
    expect(await clerk.get('/orders')).toHaveLength(2);
  });
});
