import { describe, it } from 'node:test';
import { DAY_MS } from '@estatecrew/domain/core/time.js';
import { recordPayment } from '@estatecrew/domain/payments/recordPayment.js';
import { expect } from 'expect';
import { editTestMember } from '../../support/modules/accounts.js';
import { createTestClient } from '../../support/apiClient.js';
import { createTestBill } from '../../support/modules/fees.js';
import {
  buildErrorResponse,
  dropResponse,
  dropRequest,
} from '../../support/networkFaults.js';
import {
  LEAK,
  listGroupStatuses,
  queueOrder,
  setUpOfflineSuite,
  synchronizeWith,
} from '../../support/offline.js';

const COMPLAINT = { ...LEAK, type: 'complaint', residentName: 'Mrs Chen' };
const getStoredText = phone => [...phone.storedValues.values()].join();

describe('sessions and membership', () => {
  const suite = setUpOfflineSuite();

  /** A clerk's phone with a cached complaint and a queued order. */
  async function openClerkPhone() {
    await suite.manager.post('/orders', COMPLAINT);
    const phone = await suite.openPhone(suite.clerk);
    await queueOrder(phone, { photoKeys: [await phone.takePhoto()] });
    return phone;
  }

  async function queuePayment(phone) {
    const bill = await createTestBill(suite.manager);
    await synchronizeWith(phone, /media/, dropRequest);
    await phone.dispatch(recordPayment, {
      recordId: bill.id,
      payload: {
        amountCents: 20000,
        method: 'cash',
        temporaryReceiptNo: 'T-1',
      },
    });
  }

  const listRepairs = () => suite.manager.get('/orders?type=repair');
  const removeClerk = () =>
    editTestMember(suite.manager, suite.clerk, { status: 'removed' });

  it("neither shows nor sends the previous user's work", async () => {
    const phone = await openClerkPhone();
    expect(await phone.getState().listAllQueueItems()).toHaveLength(1);
    await phone.getState().signOut();
    expect(getStoredText(phone)).not.toContain('Mrs Chen');

    await phone.signIn(suite.technician);
    expect(phone.listRecords('orders')).toEqual([]);
    expect(await phone.getState().listAllQueueItems()).toEqual([]);
    expect(await listRepairs()).toEqual([]);

    await phone.getState().signOut();
    await phone.signIn(await suite.issueSession(suite.clerk));
    expect(await listRepairs()).toMatchObject([
      { creatorId: suite.clerk.id, photoKeys: [expect.any(String)] },
    ]);
  });

  it('ignores a sync response that arrives after sign-out', async () => {
    const phone = await suite.openPhone(suite.clerk);
    await suite.manager.post('/orders', COMPLAINT);
    await synchronizeWith(phone, /sync/, send =>
      send().finally(phone.getState().signOut),
    );
    expect(phone.listRecords('orders')).toEqual([]);
    expect(getStoredText(phone)).not.toContain('Mrs Chen');
  });

  it('pauses the queue on a 401 until its owner signs in', async () => {
    const phone = await openClerkPhone();
    await suite.clerk.post('/auth/sign-out');
    await phone.synchronize();
    expect(phone.getState()).toMatchObject({
      session: null,
      isSessionExpired: true,
    });

    await phone.signIn(suite.guard);
    expect(getStoredText(phone)).not.toContain('Mrs Chen');
    expect(await listRepairs()).toEqual([]);
    await phone.getState().signOut();
    await phone.signIn(await suite.issueSession(suite.clerk));
    expect(await listRepairs()).toHaveLength(1);
  });

  it('keeps the project after a 403 other than member_removed', async () => {
    const phone = await openClerkPhone();
    await synchronizeWith(phone, /orders|sync/, () =>
      buildErrorResponse(403, 'forbidden'),
    );
    expect(phone.getState().isRemoved).toBe(false);
    expect(phone.listRecords('orders')).toMatchObject([COMPLAINT]);
  });

  it('submits payments before it clears the project of a removed member', async () => {
    const phone = await openClerkPhone();
    await queuePayment(phone);
    await removeClerk();
    await synchronizeWith(phone, /payments/, dropRequest);
    expect(phone.getState().isRemoved).toBe(false);

    await phone.synchronize();
    expect(phone.getState().isRemoved).toBe(true);
    expect(listGroupStatuses(phone)).toEqual(['refused', 'escalated']);
    expect(phone.listRecords('bills')).toEqual([]);
    expect(getStoredText(phone)).not.toContain('Mrs Chen');
    expect(await suite.manager.get('/payment-exceptions')).toMatchObject([
      { amountCents: 20000 },
    ]);
  });

  it('does not list as not sent what arrived before the removal', async () => {
    const phone = await openClerkPhone();
    await synchronizeWith(phone, /orders/, dropResponse);
    await removeClerk();
    await phone.restart();
    await phone.synchronize();
    expect(phone.getState()).toMatchObject({ isRemoved: true, queueItems: [] });
    expect(await listRepairs()).toHaveLength(1);
  });

  it('tells a member who was removed while signed out what was not sent, once', async () => {
    const phone = await openClerkPhone();
    await queuePayment(phone);
    await phone.getState().signOut();
    await removeClerk();
    await phone.signIn(await suite.issueSession(suite.clerk));
    expect(phone.getState()).toMatchObject({
      isRemoved: true,
      projects: [{ name: 'Riverside Gardens', currency: 'USD' }],
    });
    expect(listGroupStatuses(phone)).toEqual(['refused', 'escalated']);

    await phone.getState().refreshProjects();
    await phone.restart();
    await phone.synchronize();
    expect(phone.getState()).toMatchObject({ isRemoved: false, projects: [] });
  });

  it('resets the cache after a role change, and spares the queue', async () => {
    const phone = await openClerkPhone();
    await editTestMember(suite.manager, suite.clerk, { roles: ['security'] });
    await synchronizeWith(phone, /media/, dropRequest);
    expect(phone.listRecords('orders')).toMatchObject([{ draftNumber: 1 }]);
    expect(getStoredText(phone)).not.toContain('Mrs Chen');
  });

  describe('with a second project open', () => {
    async function openSecondProject() {
      const phone = await openClerkPhone();
      const { id } = await suite.clerk.post('/projects', {
        name: 'Hill Court',
        addressText: '2 Hill Road',
      });
      await phone.getState().refreshProjects();
      await phone.getState().selectProject(id);
      await phone.synchronize();
      return {
        phone,
        client: createTestClient({ ...suite.clerk, projectId: id }),
      };
    }

    it("sends the first project's queue to the first project", async () => {
      const { client } = await openSecondProject();
      expect(await listRepairs()).toHaveLength(1);
      expect(await client.get('/orders')).toEqual([]);
    });

    it("clears the first project's cache after a removal", async () => {
      const { phone } = await openSecondProject();
      await removeClerk();
      await phone.synchronize();
      expect(getStoredText(phone)).not.toContain('Mrs Chen');
    });
  });

  it('locks the cache after 30 days without the server, until sign-in', async () => {
    const phone = await openClerkPhone();
    phone.isOnline = false;
    suite.server.clock.advance(30 * DAY_MS);
    await phone.restart();
    expect(phone.listRecords('orders')).toHaveLength(2);

    suite.server.clock.advance(1);
    await phone.synchronize();
    expect(phone.listRecords('orders')).toEqual([]);
    phone.isOnline = true;
    await phone.restart();
    await phone.synchronize();
    expect(phone.getState()).toMatchObject({
      session: null,
      isSessionExpired: true,
    });

    await phone.signIn(await suite.issueSession(suite.clerk));
    expect(phone.listRecords('orders').map(({ number }) => number)).toEqual([
      'RG202703100001',
      'RG202703100002',
    ]);
  });
});
