import { randomUUID } from 'node:crypto';
import { it } from 'node:test';
import { insertOrder } from '@estatecrew/domain/orders/commands.js';
import { commands, triggers } from '@estatecrew/domain/registry.js';
import { expect } from 'expect';
import { createJpeg } from '../../support/apiClient.js';
import { describeContract } from '../../support/contractSuite.js';
import { editTestMember } from '../../support/modules/accounts.js';
import { createTask } from '../../support/modules/checks.js';
import { createTestUnit } from '../../support/modules/fees.js';
import { ORDER_FIELDS, postOrder } from '../../support/modules/orders.js';
import { getOutcome } from '../../support/responses.js';

describeContract(
  'the write pipeline',
  { now: '2027-01-07T02:00:00Z' },
  fixture => {
    const runOperation = (run, userId) =>
      fixture.server.services.transactions.runOperation(
        { projectId: fixture.project.id, userId },
        run,
      );

    it('runs triggers on what a trigger changes', async () => {
      const { manager, technician } = fixture;
      const task = await createTask(manager, { kind: 'quality' });
      await postOrder(manager, {
        sourceTaskId: task.id,
        sourceItemId: task.items[0].id,
        assigneeId: technician.id,
      });
      await editTestMember(manager, technician, { status: 'removed' });
      expect(await manager.get(`/check-tasks/${task.id}`)).toMatchObject({
        itemOrders: [{ status: 'New' }],
      });
    });

    it('stops a cycle of triggers, and stores nothing', async t => {
      const areaTriggers = triggers.recordTriggers.get('areas');
      areaTriggers.push({
        index: 100,
        *run({ records }, area) {
          records.update('areas', area, { name: `${area.name}!` });
        },
      });
      t.after(() => areaTriggers.pop());
      await expect(
        runOperation(function* insertArea({ records }) {
          records.insert('areas', {
            id: randomUUID(),
            name: 'Pond',
            archivedAt: null,
          });
        }),
      ).rejects.toThrow('at depth 8');
      expect(await fixture.manager.get('/areas')).toEqual([]);
    });

    it("attaches the media of a member's operation", async () => {
      const { clerk, technician, guard } = fixture;
      const key = await clerk.uploadPhoto();
      await runOperation(
        context =>
          insertOrder(context, randomUUID(), {
            ...ORDER_FIELDS,
            photoKeys: [key],
          }),
        clerk.id,
      );
      const readPhoto = async client =>
        getOutcome(await client.request('GET', `/media/${key}`));
      expect(await readPhoto(technician)).toBe('200');
      expect(await readPhoto(guard)).toBe('404 not_found');
    });

    it('attaches an image that the system stored', async () => {
      const { clerk, project, server } = fixture;
      const order = await postOrder(clerk);
      const key = await server.services.media.storeSystemImage(
        project.id,
        await createJpeg(),
      );
      expect((await clerk.request('GET', `/media/${key}`)).status).toBe(404);
      await runOperation(function* addPhoto({ records }) {
        records.update('orders', yield* records.get('orders', order.id), {
          events: [{ ...order.events[0], photoKeys: [key] }],
        });
      });
      expect((await clerk.request('GET', `/media/${key}`)).status).toBe(200);
    });

    it('runs a command as the system, and logs it without a member', async () => {
      const { manager } = fixture;
      await createTestUnit(manager);
      const payload = { period: '2027-01', item: 'Fee', amountCents: 500 };
      await runOperation(context =>
        commands.generateBills.run({ ...context, payload }),
      );
      expect(await manager.get('/bills')).toMatchObject([payload]);
      expect(await manager.get('/audit-log?topic=fees')).toMatchObject([
        { action: 'billsGenerated', actorId: null },
      ]);
    });

    it('omits large fields from a list unless `include` names them', async () => {
      const { clerk } = fixture;
      const { events, ...fields } = await postOrder(clerk);
      expect(await clerk.get('/orders')).toStrictEqual([fields]);
      expect(await clerk.get('/orders?include=events')).toEqual([
        { ...fields, events },
      ]);
      expect((await clerk.get('/sync')).changes.orders[0].events).toEqual(
        events,
      );
      expect(getOutcome(await clerk.request('GET', '/orders?include=x'))).toBe(
        '400 malformed_request',
      );
    });
  },
);
