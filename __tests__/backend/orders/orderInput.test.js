import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { MAX_UPLOAD_BYTES } from '@estatecrew/domain/core/media.js';
import { expect } from 'expect';
import sharp from 'sharp';
import { createJpeg } from '../../support/apiClient.js';
import { describeContract } from '../../support/contractSuite.js';
import {
  ORDER_FIELDS,
  postOrder,
  requestEvent,
} from '../../support/modules/orders.js';
import { summarizeRejection } from '../../support/responses.js';

describeContract(
  'order input',
  { now: '2030-03-10T17:00:00.000Z' },
  fixture => {
    /** Expects each `[fields or raw body, ...rejection]`, and that no rejection stored an order or took a number. */
    async function expectRejections(cases) {
      const { clerk } = fixture;
      for (const [fields, ...rejection] of cases) {
        const body =
          typeof fields === 'string' ? fields : { ...ORDER_FIELDS, ...fields };
        expect(
          summarizeRejection(await clerk.request('POST', '/orders', body)),
        ).toEqual(rejection);
      }
      expect(await clerk.get('/orders')).toEqual([]);
      expect((await postOrder(clerk)).number).toBe('RG203003100001');
    }

    test('a malformed or over-limit body is rejected with its cause', () =>
      expectRejections([
        ['{"title":', 400, 'malformed_request'],
        ['[]', 400, 'malformed_request', 'body'],
        [{ title: 7 }, 400, 'malformed_request', 'title'],
        [{ title: { text: 'Leak' } }, 400, 'malformed_request', 'title'],
        [{ photoKeys: 'key' }, 400, 'malformed_request', 'photoKeys'],
        [{ title: '   ' }, 422, 'validation_failed', 'title'],
        [{ title: 'a\0b' }, 422, 'validation_failed', 'title'],
        [{ title: 'a\ud800' }, 422, 'validation_failed', 'title'],
        [{ title: '水'.repeat(61) }, 422, 'validation_failed', 'title'],
        [
          { description: 'a'.repeat(1001) },
          422,
          'validation_failed',
          'description',
        ],
        [{ type: 'constructor' }, 422, 'validation_failed', 'type'],
        [{ priority: undefined }, 422, 'validation_failed', 'priority'],
        [{ id: '12' }, 422, 'validation_failed', 'id'],
        [{ occurredAt: 'yesterday' }, 422, 'validation_failed', 'occurredAt'],
        [
          { photoKeys: Array.from({ length: 10 }, () => randomUUID()) },
          422,
          'validation_failed',
          'photoKeys',
        ],
        [{ description: 'a'.repeat(600_000) }, 413, 'too_large'],
      ]));

    test("another project's ids are rejected", async () => {
      const { manager: outsider } = await fixture.server.createCommunity();
      const foreignIds = {
        assigneeId: outsider.id,
        areaId: (await outsider.post('/areas', { name: 'Garden' })).id,
        unitId: (
          await outsider.post('/units', {
            building: '1',
            room: '101',
            ownerName: 'Li',
            ownerPhone: '+12025550111',
          })
        ).id,
        deviceId: (
          await outsider.post('/devices', {
            code: 'P1',
            name: 'Pump',
            category: 'Pump',
            locationText: 'B2',
            maintIntervalDays: 30,
          })
        ).id,
        sourceTaskId: randomUUID(),
        sourceRunId: randomUUID(),
      };
      await expectRejections([
        ...Object.entries(foreignIds).map(([path, id]) => [
          { [path]: id },
          422,
          'reference_not_found',
          path,
        ]),
        [
          { photoKeys: [await outsider.uploadPhoto()] },
          422,
          'media_not_found',
          'photoKeys',
        ],
      ]);
      const response = await requestEvent(
        fixture.manager,
        await postOrder(outsider),
        'note',
        { text: 'Hello' },
      );
      expect(summarizeRejection(response)).toEqual([404, 'not_found']);
    });

    test('a create cannot replace an order, and an edit cannot blank a required field', async () => {
      const { clerk, guard } = fixture;
      const order = await postOrder(clerk);
      const replacement = await guard.request('POST', '/orders', {
        ...ORDER_FIELDS,
        id: order.id,
      });
      expect(summarizeRejection(replacement).slice(0, 2)).toEqual([
        422,
        'duplicate',
      ]);
      for (const [path, value] of [
        ['title', ' '],
        ['title', null],
        ['type', null],
        ['priority', ''],
      ]) {
        const response = await clerk.request('PATCH', `/orders/${order.id}`, {
          version: 1,
          [path]: value,
        });
        expect(summarizeRejection(response)).toEqual([
          422,
          'validation_failed',
          path,
        ]);
      }
      expect(await clerk.get('/orders?include=events')).toEqual([order]);
    });

    test('fields that the server owns are ignored', async () => {
      const { clerk, manager } = fixture;
      const forged = {
        number: 'X1',
        status: 'Verified',
        dueAt: '2040-01-01T00:00:00Z',
        creatorId: manager.id,
      };
      const expected = {
        number: 'RG203003100001',
        status: 'New',
        dueAt: '2030-03-11T17:00:00.000Z',
        creatorId: clerk.id,
      };
      const order = await postOrder(clerk, forged);
      expect(order).toMatchObject(expected);
      const edited = await clerk.patch(`/orders/${order.id}`, {
        ...forged,
        assigneeId: manager.id,
        version: 1,
      });
      expect(edited).toMatchObject({ ...expected, assigneeId: null });
    });

    test('text comes back as typed, and search takes it literally', async () => {
      const { clerk } = fixture;
      const titlesBySearch = {
        漏水: '三号楼漏水',
        '💧': '💧'.repeat(60),
        '<SCRIPT>': '<script>alert(1)</script>',
        '%': 'Valve 50% open',
        _: 'pump_2',
        '\\': 'Tower 1\\2',
        "'": "Owner's tap",
        éclairage: 'Éclairage',
      };
      for (const title of Object.values(titlesBySearch)) {
        await postOrder(clerk, { title });
      }
      for (const [search, title] of Object.entries(titlesBySearch)) {
        expect(
          await clerk.get(`/orders?search=${encodeURIComponent(search)}`),
        ).toMatchObject([{ title }]);
      }
    });

    test('a bad query or id is a 4xx', async () => {
      for (const [path, status] of Object.entries({
        '/orders?search=%00': 422,
        '/orders?search=a&search=b': 400,
        '/orders?statusGroup=late': 422,
        '/orders?assigneeId=7': 422,
        '/orders?limit=201': 400,
        '/orders?cursor=abc': 400,
        '/orders/7': 404,
      })) {
        expect([
          path,
          (await fixture.clerk.request('GET', path)).status,
        ]).toEqual([path, status]);
      }
    });

    test('an upload that is not an image, or exceeds a limit, is rejected', async () => {
      for (const [bytes, ...rejection] of [
        ['plain text', 415, 'unsupported_media'],
        ['', 415, 'unsupported_media'],
        [
          '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
          415,
          'unsupported_media',
        ],
        [(await createJpeg()).subarray(0, 200), 415, 'unsupported_media'],
        [Buffer.alloc(MAX_UPLOAD_BYTES + 1), 413, 'too_large'],
        [await createJpeg('white', 5001, 5000), 413, 'too_large'],
      ]) {
        const form = new FormData();
        form.append(
          'file',
          new Blob([bytes], { type: 'image/jpeg' }),
          'photo.jpg',
        );
        expect(
          summarizeRejection(
            await fixture.clerk.request('POST', '/media', form),
          ),
        ).toEqual(rejection);
      }
    });

    test('a photo is stored at 1600 px without metadata, and attached once', async () => {
      const { clerk } = fixture;
      const original = sharp(await createJpeg('teal', 2000, 1000)).withExif({
        IFD0: { Artist: 'Amina' },
      });
      const key = await clerk.uploadPhoto(await original.toBuffer());
      const { width, exif } = await sharp(
        await clerk.get(`/media/${key}`),
      ).metadata();
      expect([width, exif]).toEqual([1600, undefined]);
      expect(
        (await postOrder(clerk, { photoKeys: [key, key] })).photoKeys,
      ).toEqual([key]);
    });
  },
);
