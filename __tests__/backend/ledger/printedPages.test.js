import { after, before, beforeEach, describe, it } from 'node:test';
import { createAccountReader } from '@estatecrew/domain/ledger/accounts.js';
import {
  renderBillPages,
  renderDemandNotices,
  renderReceiptPages,
  renderStatementPages,
} from '@estatecrew/domain/ledger/printedPages.js';
import { getTranslator } from '@estatecrew/domain/locales/translators.js';
import { createFormats } from '@estatecrew/domain/printing/formats.js';
import { expect } from 'expect';
import {
  createTestBill,
  createTestReceipt,
  createTestUnit,
  postVersioned,
  sendPayment,
} from '../../support/modules/fees.js';
import { startTestServer } from '../../support/server.js';

const TODAY = '2027-03-10';
const REASON = { reason: 'Wrong flat' };

const toText = ({ html }) =>
  html.replace(/<head>.*<\/head>|<[^>]+>/gs, ' ').replace(/\s+/g, ' ');

describe('printed pages', () => {
  let server, manager, formats, unit, bill;
  before(async () => {
    server = await startTestServer({ backend: 'memory' });
    server.clock.setNow(`${TODAY}T08:00:00.000Z`, { isFrozen: true });
  });
  after(() => server.close());
  beforeEach(async () => {
    const community = await server.createCommunity();
    ({ manager } = community);
    const project = await manager.post(
      `/projects/${community.project.id}/payment-instructions`,
      {
        version: 1,
        paymentInstructions: 'Pay at <the office>',
      },
    );
    formats = createFormats(getTranslator('en'), project, 'en-US');
    unit = await createTestUnit(manager, {
      room: '1204',
      ownerName: 'Ana <b>',
    });
    bill = await createTestBill(manager, { unitId: unit.id });
  });

  async function printReceipt({ id }) {
    const receipt = await manager.get(`/receipts/${id}`);
    const group = {
      receipts: [receipt],
      exceptions: await manager.get('/payment-exceptions'),
      reversals: await manager.get('/receipts?kind=reversal'),
    };
    return toText(renderReceiptPages(formats, [group]));
  }

  const holdCents = async amountCents =>
    (
      await sendPayment(manager, bill, amountCents, {
        temporaryReceiptNo: 'T-1',
      })
    ).body.data;

  it('reprints a receipt unchanged after names, the label and the balance change', async () => {
    const receipt = await createTestReceipt(manager, unit.id, 20000);
    const original = await printReceipt(receipt);
    expect(original).toMatch(
      /Payer Ana &lt;b&gt;.*Received \$200.00 Balance after this payment \$300.00/,
    );
    await manager.patch(`/units/${unit.id}`, {
      version: 1,
      ownerName: 'Anna',
      room: '1205',
    });
    await postVersioned(manager, `/units/${unit.id}`, 'owner-changes', {
      name: 'Ben',
      fromDate: TODAY,
      transfersBalance: true,
    });
    await manager.patch('/me', { name: 'Grace Wu' });
    expect(await printReceipt(receipt)).toBe(original);
  });

  it('marks a reversed receipt as cancelled', async () => {
    const receipt = await createTestReceipt(manager, unit.id, 20000);
    await manager.post(`/receipts/${receipt.id}/reverse`, REASON);
    const text = await printReceipt(receipt);
    expect(text).toMatch(
      /Cancelled receipt.*not proof of payment.*Cancelled by R000002 · .* · Wrong flat.*Cancelled \$200.00/,
    );
    expect(text).not.toMatch(/Received|Signature|Balance/);
  });

  it("shows what was applied and refunded of an exception's money", async () => {
    const exception = await holdCents(60000);
    expect(await printReceipt(exception)).toContain(
      'Passed to the manager $600.00',
    );
    const path = `/payment-exceptions/${exception.id}`;
    await postVersioned(manager, path, 'apply', { billId: bill.id });
    await postVersioned(manager, path, 'refund');
    const text = await printReceipt(exception);
    expect(text).toMatch(/Applied to bills.* \$500.00 Refunded \$100.00/);
    expect(text).not.toContain('manager');
  });

  it('demands what is due, less what is held, with a date, instructions and the reference', async () => {
    for (const period of ['2027-03', '2027-06']) {
      await createTestBill(manager, { unitId: unit.id, period });
    }
    await holdCents(60000);
    const resident = await manager.get(`/residents/${unit.ownerId}`);
    const records = {
      bills: await manager.get('/bills'),
      paymentExceptions: await manager.get('/payment-exceptions'),
    };
    const account = createAccountReader(records, TODAY)(resident);
    const text = toText(
      renderDemandNotices(formats, [{ account, unit }], TODAY),
    );
    expect(text).toMatch(
      /Please pay by 31 Mar 2027.*-\$600.00 Total \$400.00 How to pay Pay at &lt;the office&gt;/,
    );
    expect(text).toContain(resident.paymentReference);
    expect(text).not.toContain('Jun');
  });

  it("prints a bill's gross amount, adjustments and net, and a statement in either language", async () => {
    const adjusted = await postVersioned(
      manager,
      `/bills/${bill.id}`,
      'adjustments',
      { amountCents: -2000, reason: 'Lift' },
    );
    const resident = await manager.get(`/residents/${unit.ownerId}`);
    expect(
      toText(renderBillPages(formats, [{ bill: adjusted, unit, resident }])),
    ).toMatch(
      /Billed \$500.00 Adjustment · .* · Lift -\$20.00 Net amount \$480.00/,
    );
    const statement = await manager.get(
      `/residents/${resident.id}/statement?from=2027-01-01&to=${TODAY}`,
    );
    const pages = [{ statement, unit, resident }];
    expect(toText(renderStatementPages(formats, pages))).toMatch(
      new RegExp(
        `Opening balance \\$0.00.*-\\$20.00 \\$480.00 Closing balance \\$480.00.*${resident.paymentReference}`,
      ),
    );
    const chinese = createFormats(
      getTranslator('zh'),
      formats.project,
      'zh-CN',
    );
    expect(renderStatementPages(chinese, pages).html).toMatch(
      /lang="zh".*期末结欠/s,
    );

    // A late fee's entry stores its overdue bill as a note.
    statement.lines[0].note = '2026-12 Parking 2026-11';
    expect(toText(renderStatementPages(formats, pages))).toContain(
      'Dec 2026 Parking 2026-11',
    );
  });
});
