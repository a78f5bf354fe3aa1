import { it } from 'node:test';
import { DAY_MS, HOUR_MS } from '@estatecrew/domain/core/time.js';
import { expect } from 'expect';
import { createJpeg } from '../../support/apiClient.js';
import { describeContract } from '../../support/contractSuite.js';
import {
  createTestReport,
  readPage,
  requestPage,
  sendScore,
} from '../../support/modules/inbox.js';
import {
  completeOrder,
  listReminderKinds,
  postEvent,
  postOrder,
} from '../../support/modules/orders.js';
import { getOutcome } from '../../support/responses.js';

describeContract(
  'the inbox and tracking pages',
  { now: '2027-03-10T08:00:00.000Z' },
  fixture => {
    /** The page's steps, as `name` or `pending`. */
    const readSteps = async path =>
      Array.from(
        (await readPage(fixture.server, path)).matchAll(/<li class="(\w+)"/g),
        match => match[1],
      ).join();
    const readStatus = async path =>
      (await requestPage(fixture.server, path)).status;
    const getOrder = ({ id }) => fixture.manager.get(`/orders/${id}`);

    async function doWork(order) {
      const { technician } = fixture;
      const accepted = await postEvent(
        technician,
        await getOrder(order),
        'accept',
      );
      return completeOrder(
        technician,
        await postEvent(technician, accepted, 'start'),
      );
    }

    it('follows a report through its order to a score, and ends 30 days after it closes', async () => {
      const { server, manager, clerk, technician } = fixture;
      const { id, trackingPath, photoKeys } = await createTestReport(manager, {
        residentName: 'Ana Ruiz',
        photos: [await createJpeg()],
      });
      expect(
        await Promise.all([clerk, manager].map(listReminderKinds)),
      ).toEqual([['resident-report'], []]);
      expect(await readSteps(trackingPath)).toBe('received,pending,pending');

      let order = await postOrder(clerk, {
        sourceReportId: id,
        assigneeId: technician.id,
      });
      expect(order).toMatchObject({
        sourceReportId: id,
        photoKeys,
        residentName: 'Ana Ruiz',
        callerCount: 1,
      });
      expect(
        (await technician.request('GET', `/media/${photoKeys[0]}`)).status,
      ).toBe(200);
      expect(await clerk.get('/resident-reports?status=new')).toEqual([]);
      await postEvent(clerk, order, 'schedule', {
        visitFrom: '2027-03-13T10:00:00Z',
        visitTo: '2027-03-13T12:00:00Z',
      });
      await postEvent(clerk, order, 'hold', {
        holdUntil: '2027-03-10T09:00:00Z',
        holdReason: 'part',
      });
      await sendScore(server, trackingPath, { score: 1 });
      expect(await readSteps(trackingPath)).toBe(
        'received,assigned,visit,waiting,pending',
      );
      expect(await readPage(server, trackingPath)).toMatch(
        new RegExp(
          `${order.number}.*The tap drips.*Saturday 13 March, between 10:00 and 12:00.*waiting for a part`,
          's',
        ),
      );
      server.clock.advance(2 * HOUR_MS);
      expect(await readSteps(trackingPath)).toBe(
        'received,assigned,visit,pending',
      );

      order = await doWork(order);
      expect(order.callBackStatus).toBe('due');
      const rejection = await sendScore(server, trackingPath, {
        score: 6,
        comment: 'Still drips',
      });
      expect([rejection.status, rejection.text]).toEqual([
        422,
        expect.stringContaining('Still drips'),
      ]);
      for (const score of [2, 5]) {
        expect(
          (
            await sendScore(server, trackingPath, {
              score,
              comment: 'Still drips',
            })
          ).status,
        ).toBe(303);
      }
      order = await getOrder(order);
      expect(order).toMatchObject({
        callBackStatus: 'done',
        callers: [{ score: 2, comment: 'Still drips' }],
      });
      expect(order.events.filter(({ kind }) => kind === 'rate')).toHaveLength(
        1,
      );
      expect(await listReminderKinds(manager)).toContain('low-score');
      expect(await readPage(server, trackingPath)).toContain(
        'You scored the work 2 of 5',
      );

      order = await postEvent(manager, order, 'reject', { text: 'Again' });
      expect(await readSteps(trackingPath)).toBe(
        'received,assigned,started,pending',
      );
      await postEvent(
        manager,
        await completeOrder(technician, order),
        'verify',
      );
      expect(await readPage(server, trackingPath)).toContain('How did we do?');
      server.clock.advance(30 * DAY_MS - 1);
      expect(await readStatus(trackingPath)).toBe(200);
      server.clock.advance(1);
      expect([
        await readStatus(trackingPath),
        await readStatus(`${trackingPath}/photos/1`),
        (await sendScore(server, trackingPath, { score: 5 })).status,
      ]).toEqual([404, 404, 404]);
    });

    it('gives each caller a link and a score of their own, also after a merge', async () => {
      const { server, manager, clerk, technician } = fixture;
      const [joined, merged] = [
        await createTestReport(manager),
        await createTestReport(manager),
      ];
      const order = await postOrder(clerk, {
        residentName: 'Mr Wu',
        assigneeId: technician.id,
      });
      await clerk.post(`/resident-reports/${joined.id}/join`, {
        version: 1,
        orderId: order.id,
      });
      const duplicate = await postOrder(clerk, { sourceReportId: merged.id });
      await clerk.post(`/orders/${duplicate.id}/merge`, {
        version: 1,
        targetOrderId: order.id,
      });
      const [first, second] = await Promise.all(
        [clerk, manager].map(client =>
          client.post(`/orders/${order.id}/tracking-links`),
        ),
      );
      expect(second).toEqual(first);

      await doWork(order);
      const paths = [
        `/t/${first.token}`,
        joined.trackingPath,
        merged.trackingPath,
      ];
      for (const [index, path] of paths.entries()) {
        expect(await readSteps(path)).toBe('received,assigned,done');
        await sendScore(server, path, { score: 3 + index });
      }
      expect((await getOrder(order)).callers.map(({ score }) => score)).toEqual(
        [3, 4, 5],
      );
    });

    it('shows the reason of a declined report for 30 days, and handles a report once', async () => {
      const { server, manager, clerk } = fixture;
      const { id, trackingPath } = await createTestReport(manager);
      const order = await postOrder(clerk);
      const sendAction = async (action, body) =>
        getOutcome(
          await clerk.request(
            'POST',
            `/resident-reports/${id}/${action}`,
            body,
          ),
        );
      const cancelled = await postEvent(
        clerk,
        await postOrder(clerk),
        'cancel',
        { text: 'No' },
      );
      expect([
        await sendAction('join', { version: 1, orderId: cancelled.id }),
        await sendAction('decline', { version: 1 }),
        await sendAction('decline', { version: 1, reason: 'Ask the <city>' }),
        await sendAction('join', { version: 1, orderId: order.id }),
        await sendAction('join', { version: 2, orderId: order.id }),
      ]).toEqual([
        '422 merge_target_closed',
        '422 validation_failed',
        '200',
        '409 version_conflict',
        '422 report_handled',
      ]);
      expect(await readSteps(trackingPath)).toBe('received,declined');
      expect(await readPage(server, trackingPath)).toContain(
        'Ask the &lt;city&gt;',
      );
      server.clock.advance(30 * DAY_MS);
      expect(await readStatus(trackingPath)).toBe(404);
    });

    it('reminds the managers of a community without clerks', async () => {
      const { manager, clerk, secondClerk } = fixture;
      for (const { id } of [clerk, secondClerk]) {
        await manager.patch(`/members/${id}`, {
          version: 1,
          status: 'removed',
        });
      }
      await createTestReport(manager);
      expect(await listReminderKinds(manager)).toEqual(['resident-report']);
    });
  },
);
