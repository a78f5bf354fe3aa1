import { afterEach } from 'node:test';
import { expect } from 'expect';
import { signInUser } from './accounts.js';
import { sendPayment } from './fees.js';
import { listLedgerViolations, readLedgerTables } from './ledgerInvariants.js';
import { queueReceipt } from './restores.js';
import { createTestPhone } from '../phone.js';
import { setUpRestoreSuite } from '../restorableServer.js';

/** Returns the `suite` of `setUpRestoreSuite`, and helpers on it. Each test must leave the ledger balanced. */
export function setUpRecoverySuite() {
  const suite = setUpRestoreSuite();
  const openPhone = session => createTestPhone(suite.server).signIn(session);
  const signInAgain = ({ user: { email } }) =>
    signInUser(suite.server, { email }, suite.project.id);
  const getPaidCents = async ({ id }) =>
    (await suite.manager.get(`/bills/${id}`)).paidCents;
  const getCashCents = async ({ id }) =>
    (await suite.manager.get(`/cash-balances/${id}`)).cashCents;
  const listWaiting = () =>
    suite.manager.get('/recovered-receipts?status=waiting&limit=200');
  const acceptAll = async () =>
    suite.manager.post('/recovered-receipts/accept', {
      ids: (await listWaiting()).map(({ id }) => id),
    });
  const reverseReceipt = ({ id }) =>
    suite.manager.post(`/receipts/${id}/reverse`, { reason: 'Wrong flat' });
  const handOverCash = countedCents =>
    suite.manager.post('/handovers', {
      collectorId: suite.clerk.id,
      countedCents,
    });

  /** Restores, and signs the manager in again, and the clerk on `phone` if given. */
  async function recoverFrom(restore, phone) {
    await phone?.synchronize();
    await restore();
    suite.manager = await signInAgain(suite.manager);
    if (phone) {
      await phone.synchronize();
      await phone.signIn(await signInAgain(suite.clerk));
      expect(
        phone
          .getState()
          .queueItems.filter(({ status }) => status !== 'escalated'),
      ).toEqual([]);
    }
  }

  /** Collects `amountCents` for a bill that the manager has been paid for meanwhile. */
  async function causeException(phone, bill, amountCents) {
    await phone.synchronize();
    await sendPayment(suite.manager, bill, bill.amountCents);
    const receipt = await queueReceipt(phone, bill, amountCents);
    await phone.synchronize();
    return receipt;
  }

  afterEach(async () => {
    const tables = await readLedgerTables(suite.server, suite.project.id);
    expect(listLedgerViolations(tables)).toEqual([]);
  });

  return {
    suite,
    acceptAll,
    causeException,
    getCashCents,
    getPaidCents,
    handOverCash,
    listWaiting,
    openPhone,
    recoverFrom,
    reverseReceipt,
    signInAgain,
  };
}
