import { EventEmitter } from 'node:events';
import { describe, it } from 'node:test';
import { expect } from 'expect';
import { getRetryDelayMs } from '../../../src/services/sync/syncEngine.js';
import {
  buildErrorResponse,
  buildPortalResponse,
  dropRequest,
} from '../../support/networkFaults.js';
import {
  listGroupStatuses,
  queueOrder,
  setUpOfflineSuite,
  synchronizeWith,
} from '../../support/offline.js';

const TRANSIENT_FAILURES = {
  'a timeout': dropRequest,
  'a 408': () => buildErrorResponse(408, 'malformed_request'),
  'a 429': () => buildErrorResponse(429, 'rate_limited'),
  'a 500': () => buildErrorResponse(500, 'internal_error'),
  'a 503': () => buildErrorResponse(503, 'unavailable'),
  "a portal's 200": () => buildPortalResponse(200),
  "a portal's 401": () => buildPortalResponse(401),
  "a proxy's 403": () => buildPortalResponse(403),
};

describe('retries', () => {
  const suite = setUpOfflineSuite();
  const listTitles = async () =>
    (await suite.manager.get('/orders')).map(({ title }) => title).sort();

  async function openStartedPhone(context) {
    const phone = await suite.openPhone(suite.clerk);
    phone.platform.connectSocket = () =>
      Object.assign(new EventEmitter(), { disconnect() {} });
    await phone.restart();
    context.after(phone.kill);
    return phone;
  }

  for (const [name, intercept] of Object.entries(TRANSIENT_FAILURES)) {
    it(`keeps an item queued after ${name}`, async () => {
      const phone = await suite.openPhone(suite.clerk);
      await queueOrder(phone);
      await synchronizeWith(phone, /./, intercept);
      expect(listGroupStatuses(phone)).toEqual(['pending']);
      await phone.synchronize();
      expect(await listTitles()).toEqual(['Leak']);
      expect(phone.getState()).toMatchObject({
        isOnline: true,
        syncError: null,
      });
    });
  }

  it('doubles the delay up to a minute, with jitter', context => {
    const listDelays = jitter => {
      context.mock.method(Math, 'random', () => jitter);
      const delays = [1, 2, 3, 7, 5000].map(count =>
        getRetryDelayMs(count, [{}]),
      );
      context.mock.restoreAll();
      return delays;
    };
    expect(listDelays(1)).toEqual([1000, 2000, 4000, 60_000, 60_000]);
    expect(listDelays(0)).toEqual([500, 1000, 2000, 30_000, 30_000]);
    expect(getRetryDelayMs(1, [{ retryAfterMs: 90_000 }])).toBe(90_000);
  });

  it('retries without being asked once the workspace is started', async context => {
    const phone = await openStartedPhone(context);
    let attemptCount = 0;
    phone.intercept = ({ url }, send) =>
      url === '/orders' && ++attemptCount === 1
        ? buildErrorResponse(500, 'internal_error')
        : send();
    await queueOrder(phone);
    await new Promise(resolve =>
      phone.store.subscribe(
        ({ queueItems }) => queueItems.length === 0 && resolve(),
      ),
    );
    expect([attemptCount, await listTitles()]).toEqual([2, ['Leak']]);
  });

  it('retries within a second of a requested sync, however many failed before', async context => {
    const phone = await openStartedPhone(context);
    await phone.synchronize();
    phone.isOnline = false;
    await queueOrder(phone);
    await phone.synchronize();
    await phone.synchronize();
    const { mock } = context.mock.method(globalThis, 'setTimeout');
    await phone.synchronize();
    const delays = mock.calls.map(call => call.arguments[1]);
    expect(delays).not.toEqual([]);
    expect(Math.max(...delays)).toBeLessThanOrEqual(1000);
  });

  for (const headers of [
    { 'retry-after': '120' },
    {
      'retry-after': 'Wed, 10 Mar 2027 08:02:00 GMT',
      date: 'Wed, 10 Mar 2027 08:00:00 GMT',
    },
  ]) {
    it(`waits for Retry-After: ${headers['retry-after']}`, async () => {
      const phone = await suite.openPhone(suite.clerk);
      await queueOrder(phone);
      await synchronizeWith(phone, /orders/, () =>
        buildErrorResponse(429, 'rate_limited', headers),
      );
      suite.server.clock.advance(119_000);
      await phone.synchronize();
      expect(await listTitles()).toEqual([]);
      suite.server.clock.advance(1000);
      await phone.synchronize();
      expect(await listTitles()).toEqual(['Leak']);
    });
  }

  it('sends work without photos while uploads are rejected, and reports why', async () => {
    const phone = await suite.openPhone(suite.clerk);
    await queueOrder(phone, { photoKeys: [await phone.takePhoto()] });
    await synchronizeWith(phone, /media/, () =>
      buildErrorResponse(429, 'upload_quota_exceeded', {
        'retry-after': '3600',
      }),
    );
    await queueOrder(phone, { title: 'Lamp' });
    await phone.synchronize();
    expect(await listTitles()).toEqual(['Lamp']);
    expect(phone.getState().syncError.code).toBe('upload_quota_exceeded');
  });

  it('does not let uploads that always time out starve later work', async () => {
    const phone = await suite.openPhone(suite.clerk);
    for (let index = 0; index < 6; index++) {
      await queueOrder(phone, { photoKeys: [await phone.takePhoto()] });
    }
    await queueOrder(phone, { title: 'Lamp' });
    await synchronizeWith(phone, /media/, dropRequest);
    await synchronizeWith(phone, /media/, dropRequest);
    expect(await listTitles()).toEqual(['Lamp']);
  });

  it('retries the oldest item before those that were never tried', async () => {
    const phone = await suite.openPhone(suite.clerk);
    await queueOrder(phone);
    await synchronizeWith(phone, /orders/, dropRequest);
    await queueOrder(phone, { title: 'Lamp' });
    const titles = [];
    await synchronizeWith(phone, /orders/, (send, { data }) => {
      titles.push(JSON.parse(data).title);
      return send();
    });
    expect(titles).toEqual(['Leak', 'Lamp']);
  });

  it('uploads a photo once, before its command, with a longer timeout', async () => {
    const phone = await suite.openPhone(suite.clerk);
    await queueOrder(phone, { photoKeys: [await phone.takePhoto()] });
    const requests = [];
    const recordRequest = (send, { url, timeout }) =>
      requests.push([url, timeout]) === 2 ? dropRequest() : send();
    await synchronizeWith(phone, /media|orders/, recordRequest);
    await synchronizeWith(phone, /media|orders/, recordRequest);
    expect(requests).toEqual([
      ['/media', 120_000],
      ['/orders', 15_000],
      ['/orders', 15_000],
    ]);
  });
});
