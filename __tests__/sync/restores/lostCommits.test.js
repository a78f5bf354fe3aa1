import { beforeEach, describe, it } from 'node:test';
import { expect } from 'expect';
import { createTestBill, sendPayment } from '../../support/modules/fees.js';
import { postOrder } from '../../support/modules/orders.js';
import { collectCash } from '../../support/modules/restores.js';
import { createTestPhone } from '../../support/phone.js';
import { setUpRestoreSuite } from '../../support/restorableServer.js';

describe('a snapshot that is restored without restore:finish', () => {
  const suite = setUpRestoreSuite();
  const openPhone = client => createTestPhone(suite.server).signIn(client);
  const takeNumbers = async bill => [
    (await postOrder(suite.manager)).number,
    (await sendPayment(suite.manager, bill, 1)).body.data.receiptNo,
  ];
  beforeEach(t => t.mock.method(suite.server.logger, 'error', () => {}));

  it('repeats no number once a phone that is ahead has synced, also when it is restored twice', async () => {
    const bill = await createTestBill(suite.manager);
    const phone = await openPhone(suite.guard);
    const restore = await suite.takeBackup();
    const numbers = await takeNumbers(bill);
    for (let count = 0; count < 2; count++) {
      await phone.synchronize();
      await restore({ isFinished: false });
      await phone.synchronize();
      numbers.push(...(await takeNumbers(bill)));
    }
    expect(new Set(numbers).size).toBe(6);
  });

  it('has a phone report its payment although the sequence has overtaken its cursor', async () => {
    const bill = await createTestBill(suite.manager);
    const clerkPhone = await openPhone(suite.clerk);
    const restore = await suite.takeBackup();
    await collectCash(clerkPhone, bill, 500);
    const guardPhone = await openPhone(suite.guard);
    await restore({ isFinished: false });
    await guardPhone.synchronize();
    for (let count = 0; count < 5; count++) {
      await takeNumbers(bill);
    }
    await clerkPhone.synchronize();
    expect(await suite.manager.get('/recovered-receipts')).toMatchObject([
      { amountCents: 500 },
    ]);
    const { cursor } = await suite.clerk.get('/sync');
    expect(await suite.clerk.get(`/sync?cursor=${cursor}`)).toMatchObject({
      resetRequired: false,
    });
  });

  it('changes no number for a cursor that a member has edited', async () => {
    const bill = await createTestBill(suite.manager);
    const { cursor } = await suite.guard.get('/sync');
    const values = JSON.parse(Buffer.from(cursor, 'base64url'));
    const edited = values.map(value =>
      Number.isInteger(value) ? value + 1000 : value,
    );
    const text = Buffer.from(JSON.stringify(edited)).toString('base64url');
    expect(await suite.guard.get(`/sync?cursor=${text}`)).toMatchObject({
      hasLostCommits: true,
    });
    expect((await takeNumbers(bill))[1]).toBe('R000001');
  });
});
