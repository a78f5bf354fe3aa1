import { describe, it } from 'node:test';
import { expect } from 'expect';
import {
  createEmail,
  createPhone,
  editTestMember,
  signInUser,
  verifyPasscode,
} from '../../support/modules/accounts.js';
import { createTestBill } from '../../support/modules/fees.js';
import { setUpRecoverySuite } from '../../support/modules/recoverySuite.js';
import { collectCash, queueReceipt } from '../../support/modules/restores.js';

describe('a clerk who joined after the backup', () => {
  const {
    suite,
    acceptAll,
    getCashCents,
    getPaidCents,
    listWaiting,
    openPhone,
    recoverFrom,
    signInAgain,
  } = setUpRecoverySuite();

  async function admitByEmail(email) {
    const client = await signInUser(suite.server, { email });
    client.user = await client.patch('/me', { name: 'Noor Haddad' });
    await client.post('/projects/join', {
      inviteCode: suite.project.inviteCode,
    });
    await editTestMember(suite.manager, client, {
      status: 'active',
      roles: ['service'],
    });
    return client;
  }

  async function admitByPhone(phone) {
    const { manager, server } = suite;
    const { id } = await manager.post('/members', {
      name: 'Li Na',
      phone,
      roles: ['service'],
    });
    const { code } = await manager.post(`/members/${id}/passcode`);
    return (await verifyPasscode(server, { phone }, code)).body;
  }

  /** Has the clerk of `admitClerk()` send 500 and queue 200 after a backup, which is then restored. */
  async function restoreWithoutClerk(admitClerk) {
    const bill = await createTestBill(suite.manager);
    const restore = await suite.takeBackup();
    const phone = await openPhone(await admitClerk());
    await collectCash(phone, bill, 500);
    await queueReceipt(phone, bill, 200);
    await recoverFrom(restore);
    await phone.synchronize();
    return { phone, bill };
  }

  async function expectRecovery({ phone, bill }) {
    await phone.synchronize();
    const { user } = phone.getState().session;
    expect(phone.getState().queueItems).toEqual([]);
    expect(await getPaidCents(bill)).toBe(200);
    await acceptAll();
    expect([await getPaidCents(bill), await getCashCents(user)]).toEqual([
      700, 700,
    ]);
  }

  for (const hasAccount of [false, true]) {
    it(`keeps the queue and journal by e-mail address, with ${hasAccount ? 'the same' : 'a new'} account`, async () => {
      const email = createEmail();
      if (hasAccount) {
        await signInUser(suite.server, { email });
      }
      const loss = await restoreWithoutClerk(() => admitByEmail(email));
      if (!hasAccount) {
        await loss.phone.signIn(await signInAgain(suite.secondClerk));
      }
      await loss.phone.signIn(await signInUser(suite.server, { email }));
      expect(loss.phone.getState().syncError?.code).toBe(
        hasAccount ? 'membership_lost' : undefined,
      );
      expect([await getPaidCents(loss.bill), await listWaiting()]).toEqual([
        0,
        [],
      ]);
      await admitByEmail(email);
      await loss.phone.synchronize();
      await expectRecovery(loss);
    });
  }

  it('keeps them by phone number once the manager has added it again', async () => {
    const number = createPhone();
    const loss = await restoreWithoutClerk(() => admitByPhone(number));
    await loss.phone.signIn(await admitByPhone(number));
    await expectRecovery(loss);
  });

  it("does not give a removed member's queue to the next holder of their number", async () => {
    const number = createPhone();
    const bill = await createTestBill(suite.manager);
    const session = await admitByPhone(number);
    const phone = await openPhone(session);
    await queueReceipt(phone, bill, 200);
    await phone.getState().signOut();
    await editTestMember(suite.manager, session.user, { status: 'removed' });
    await phone.signIn(await admitByPhone(number));
    expect([await getPaidCents(bill), phone.getState().queueItems]).toEqual([
      0,
      [],
    ]);
  });
});
