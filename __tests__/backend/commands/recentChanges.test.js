import { randomUUID } from 'node:crypto';
import { it } from 'node:test';
import { expect } from 'expect';
import { createRecentChanges } from '../../../backend/services/sync/recentChanges.js';
import { describeContract } from '../../support/contractSuite.js';
import { postEvent, postOrder } from '../../support/modules/orders.js';

const pullPage = (client, { cursor = '' } = {}) =>
  client.get(`/sync?cursor=${cursor}`);

describeContract(
  'recent changes',
  { now: '2027-03-01T02:00:00.000Z' },
  fixture => {
    const readAccess = () =>
      fixture.server.models.readAccess({ projectId: fixture.project.id });

    const insertAreas = areaCount =>
      fixture.server.services.transactions.runOperation(
        { projectId: fixture.project.id },
        function* insertRecords({ records }) {
          for (let index = 0; index < areaCount; index++) {
            records.insert('areas', {
              id: randomUUID(),
              name: `Area ${index}`,
              archivedAt: null,
            });
          }
        },
      );

    it('are read once for all pulls, and filtered and redacted for each member', async t => {
      const { server, manager, technician, guard } = fixture;
      const clients = [manager, technician, guard];
      let pages = [];
      const pullPages = async () => {
        pages = await Promise.all(
          clients.map((client, index) => pullPage(client, pages[index])),
        );
        return pages.map(({ changes, removedIds }) => [
          changes.orders,
          removedIds.orders,
        ]);
      };
      await pullPages();
      const order = await postOrder(manager, { residentName: 'Ana' });
      const { mock } = t.mock.method(server.models, 'findWithPastAudience');
      expect(await pullPages()).toEqual([
        [[order], undefined],
        [
          [{ ...order, residentName: null, callers: [], callerText: null }],
          undefined,
        ],
        [undefined, undefined],
      ]);
      expect(mock.calls.map(call => call.arguments[0])).toEqual(['orders']);

      const complaint = await manager.patch(`/orders/${order.id}`, {
        version: order.version,
        type: 'complaint',
      });
      expect(await pullPages()).toEqual([
        [[complaint], undefined],
        [undefined, [order.id]],
        [undefined, undefined],
      ]);
    });

    it('do not hide what changed before the first cursor that read them', async () => {
      const { manager } = fixture;
      const olderPage = await pullPage(manager);
      const first = await postOrder(manager);
      const newerPage = await pullPage(manager);
      const second = await postOrder(manager);
      expect((await pullPage(manager, newerPage)).changes.orders).toEqual([
        second,
      ]);
      expect((await pullPage(manager, olderPage)).changes.orders).toEqual([
        first,
        second,
      ]);
    });

    it('drop the old version of a record that changes again during a pull', async () => {
      const { server, manager } = fixture;
      const { findChanges } = createRecentChanges(server);
      const { changeSeq } = (await readAccess()).sequence;
      const findRecords = async access =>
        (await findChanges(access, changeSeq)).map(({ record }) => record);
      const order = await postOrder(manager);
      expect(await findRecords(await readAccess())).toEqual([order]);
      await postEvent(manager, order, 'note', { text: 'First' });
      const access = await readAccess();
      const latest = await postEvent(manager, order, 'note', {
        text: 'Second',
      });
      expect(await findRecords(access)).toEqual([]);
      expect(await findRecords(await readAccess())).toEqual([latest]);
    });

    it('are read again after a failed read', async t => {
      const { server, manager } = fixture;
      const { findChanges } = createRecentChanges(server);
      const { changeSeq } = (await readAccess()).sequence;
      const record = await postOrder(manager);
      const access = await readAccess();
      const error = new Error('connection lost');
      t.mock.method(
        server.models,
        'findWithPastAudience',
        () => Promise.reject(error),
        { times: 1 },
      );
      await expect(findChanges(access, changeSeq)).rejects.toBe(error);
      expect(await findChanges(access, changeSeq)).toMatchObject([{ record }]);
    });

    it('lose nothing of a bulk write that commits during a pull', async () => {
      const { server, manager } = fixture;
      let page = await pullPage(manager);
      const { changeSeq } = (await readAccess()).sequence;
      await insertAreas(1);
      const access = await readAccess();
      await insertAreas(1100);
      expect(
        await server.services.recentChanges.findChanges(access, changeSeq),
      ).toBeNull();
      const areaCounts = [];
      do {
        page = await pullPage(manager, page);
        areaCounts.push(page.changes.areas.length);
      } while (page.hasMore);
      expect(areaCounts).toEqual([1000, 101]);
    });
  },
);
