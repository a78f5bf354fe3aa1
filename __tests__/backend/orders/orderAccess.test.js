import { test } from 'node:test';
import { expect } from 'expect';
import { describeContract } from '../../support/contractSuite.js';
import {
  createOrderInStatus,
  ORDER_FIELDS,
  postEvent,
  postOrder,
  requestEvent,
} from '../../support/modules/orders.js';

const RESIDENT = {
  residentName: 'Helen Carter',
  residentPhone: '138 0013-8000',
};
const listTitles = orders => orders.map(({ title }) => title).sort();
const syncOrders = async client =>
  (await client.get('/sync')).changes.orders ?? [];

describeContract(
  'order access',
  { now: '2030-03-10T17:00:00.000Z' },
  fixture => {
    test('each role gets exactly its orders in sync, list, search, detail and media', async () => {
      const { manager, guard, secondGuard, secondTechnician, clerk } = fixture;
      const orders = [];
      async function addOrder(client, title, fields) {
        const photoKeys = [await client.uploadPhoto()];
        orders.push(
          await postOrder(client, {
            title,
            type: title,
            locationText: 'Lobby',
            photoKeys,
            ...fields,
          }),
        );
      }
      const inspected = ['public-area', 'quality-rectify'];
      const repaired = [...inspected, 'repair', 'equipment-repair'];
      for (const type of [...repaired, 'complaint']) {
        await addOrder(manager, type);
      }
      await addOrder(guard, 'created', { type: 'complaint' });
      await addOrder(manager, 'held', {
        type: 'complaint',
        assigneeId: secondTechnician.id,
      });
      await addOrder(manager, 'once held', {
        type: 'complaint',
        assigneeId: secondGuard.id,
      });
      await postEvent(manager, orders.at(-1), 'assign', {
        assigneeId: clerk.id,
      });

      const expectedTitles = {
        manager: listTitles(orders),
        clerk: listTitles(orders),
        technician: repaired,
        secondTechnician: [...repaired, 'held'],
        inspector: inspected,
        guard: ['created'],
        secondGuard: ['once held'],
      };
      const listIds = records => records.map(({ id }) => id).sort();
      for (const [staffKey, titles] of Object.entries(expectedTitles)) {
        const client = fixture[staffKey];
        const expectedIds = listIds(
          orders.filter(({ title }) => titles.includes(title)),
        );
        for (const records of [
          await syncOrders(client),
          await client.get('/orders'),
          await client.get('/orders?search=lobby'),
        ]) {
          expect([staffKey, listIds(records)]).toEqual([staffKey, expectedIds]);
        }
        for (const { id, photoKeys } of orders) {
          for (const path of [`/orders/${id}`, `/media/${photoKeys[0]}`]) {
            const { status } = await client.request('GET', path);
            expect([staffKey, path, status]).toEqual([
              staffKey,
              path,
              expectedIds.includes(id) ? 200 : 404,
            ]);
          }
        }
      }
    });

    test('a resident is shown to clerks, managers, the creator and the current assignee only', async () => {
      const { manager, guard, technician, secondTechnician } = fixture;
      let order = await postOrder(guard, { type: 'public-area', ...RESIDENT });
      for (const { id } of [secondTechnician, technician]) {
        order = await postEvent(manager, order, 'assign', { assigneeId: id });
      }
      const readers = {
        manager: true,
        clerk: true,
        guard: true,
        technician: true,
        secondTechnician: false,
        inspector: false,
      };
      for (const [staffKey, isReader] of Object.entries(readers)) {
        const client = fixture[staffKey];
        const responses = [
          await client.get('/sync'),
          await client.get('/orders'),
          await client.get(`/orders/${order.id}`),
          await postEvent(client, order, 'note', { text: 'Seen' }),
        ];
        const disclosures = responses.map(response =>
          /Carter|138 ?0013-?8000/.test(JSON.stringify(response)),
        );
        for (const search of ['carter', '13800138000', '0013 8000']) {
          disclosures.push(
            (await client.get(`/orders?search=${search}`)).length > 0,
          );
        }
        expect([staffKey, disclosures]).toEqual([
          staffKey,
          disclosures.map(() => isReader),
        ]);
      }
    });

    test('sync withdraws an order whose new type hides it', async () => {
      const { clerk, technician } = fixture;
      const { id, version } = await postOrder(clerk);
      const { cursor } = await technician.get('/sync');
      await clerk.patch(`/orders/${id}`, { version, type: 'complaint' });
      const page = await technician.get(`/sync?cursor=${cursor}`);
      expect([page.removedIds.orders, page.changes.orders ?? []]).toEqual([
        [id],
        [],
      ]);
    });

    // On a public-area order that `clerk` created and `technician` holds, which a guard cannot see.
    for (const [kind, status, permitted] of [
      ['assign', 'Assigned', ['manager', 'clerk', 'secondClerk']],
      ['accept', 'Assigned', ['technician']],
      ['start', 'Accepted', ['technician']],
      ['complete', 'InProgress', ['technician']],
      ['verify', 'Completed', ['manager', 'clerk']],
      ['reject', 'Completed', ['manager', 'clerk']],
      ['cancel', 'Assigned', ['manager', 'clerk', 'secondClerk']],
      ['supervise', 'Assigned', ['manager']],
      [
        'note',
        'Verified',
        [
          'manager',
          'clerk',
          'secondClerk',
          'technician',
          'secondTechnician',
          'inspector',
        ],
      ],
    ]) {
      test(`a role cannot ${kind}, except ${permitted.join(', ')}`, async () => {
        let order = null;
        for (const staffKey of [
          'guard',
          'inspector',
          'secondTechnician',
          'technician',
          'secondClerk',
          'clerk',
          'manager',
        ]) {
          const client = fixture[staffKey];
          order ??= await createOrderInStatus(fixture, status, {
            type: 'public-area',
          });
          const response = await requestEvent(client, order, kind, {
            text: 'Text',
            assigneeId: client.id,
            photoKeys: kind === 'complete' ? [await client.uploadPhoto()] : [],
          });
          const rejectionStatus = staffKey === 'guard' ? 404 : 403;
          expect([staffKey, response.status]).toEqual([
            staffKey,
            permitted.includes(staffKey) ? 200 : rejectionStatus,
          ]);
          order = response.status === 200 ? null : order;
        }
      });
    }

    test('a technician only claims, an inspector assigns only rectifications, and a guard never assigns', async () => {
      const { technician, secondTechnician, inspector, guard, manager } =
        fixture;
      for (const [client, type, assignee, status] of [
        [technician, 'repair', technician, 201],
        [technician, 'repair', secondTechnician, 403],
        [inspector, 'quality-rectify', technician, 201],
        [inspector, 'public-area', technician, 403],
        [guard, 'public-area', guard, 403],
      ]) {
        const response = await client.request('POST', '/orders', {
          ...ORDER_FIELDS,
          type,
          assigneeId: assignee.id,
        });
        expect(response.status).toBe(status);
      }
      expect(await manager.get('/orders')).toHaveLength(2);
    });

    test('the creator edits details but not the priority, and nobody edits a finished order', async () => {
      const { guard, technician, clerk, manager } = fixture;
      const open = await postOrder(guard);
      const completed = await createOrderInStatus(fixture, 'Completed');
      for (const [client, { id }, fields, status] of [
        [guard, open, { title: 'Flood', priority: 'normal' }, 200],
        [guard, open, { priority: 'urgent' }, 403],
        [technician, open, { title: 'Drip' }, 403],
        [clerk, open, { priority: 'urgent' }, 200],
        [manager, completed, { title: 'Drip' }, 422],
      ]) {
        const { version } = await manager.get(`/orders/${id}`);
        expect(
          (
            await client.request('PATCH', `/orders/${id}`, {
              version,
              ...fields,
            })
          ).status,
        ).toBe(status);
      }
    });
  },
);
