import { afterEach, describe, it } from 'node:test';
import { sumCents } from '@estatecrew/domain/money/money.js';
import { expect } from 'expect';
import { importBankRows } from '../../support/modules/bank.js';
import { createTestBill, createTestUnit } from '../../support/modules/fees.js';
import {
  createResult,
  setUpImportSuite,
} from '../../support/modules/importSuite.js';
import {
  LEDGER_TABLES,
  listLedgerViolations,
} from '../../support/modules/ledgerInvariants.js';
import { postImport } from '../../support/modules/spreadsheets.js';
import { getOutcome } from '../../support/responses.js';

const DATE = '2027-01-10';

describe('bank lines', () => {
  let server, manager, clerk, first, second;
  setUpImportSuite(async fixture => {
    ({ server, manager, clerk } = fixture);
    first = await createTestUnit(manager, {
      room: '101',
      ownerName: 'Zoë Marsh',
    });
    second = await createTestUnit(manager, { room: '102', ownerName: '王伟' });
  });

  const findRows = table =>
    server.models.find(table, { filter: { projectId: manager.projectId } });

  afterEach(async () => {
    const tables = {};
    for (const table of LEDGER_TABLES) {
      tables[table] = await findRows(table);
    }
    expect(listLedgerViolations(tables)).toEqual([]);
  });

  /** `transfers` are `[payer, note, amount?, date?]`. */
  const importLines = (...transfers) =>
    importBankRows(
      manager,
      transfers.map(([payer, note, amount = 100, date = DATE]) => [
        date,
        payer,
        note,
        amount,
      ]),
    );
  const postLines = (...lines) => manager.post('/bank-lines/post', { lines });
  const requestPosting = async (...lines) =>
    getOutcome(await manager.request('POST', '/bank-lines/post', { lines }));
  const describeMatch = ({ status, reason, unitId }) =>
    [status, reason, [first, second].find(({ id }) => id === unitId)?.room]
      .filter(Boolean)
      .join(' ');
  const matchLines = async (...transfers) =>
    (await importLines(...transfers)).map(describeMatch);

  it('matches by reference, label or name, unless they disagree', async () => {
    await createTestBill(manager, { unitId: first.id, amountCents: 10000 });
    await createTestUnit(manager, { room: '201', ownerName: 'John Smith' });
    await createTestUnit(manager, { room: '202', ownerName: 'Jane Smith' });
    const { paymentReference } = await manager.get(
      `/residents/${first.ownerId}`,
    );
    expect(
      await matchLines(
        ['Agent', `ref${paymentReference.replace('-', ' ').toLowerCase()}jan`],
        ['Agent', '3-102'],
        ['MRS MARSH ZOE', 'fees'],
        ['', 'TRANSFER FROM 12-345678 Z MARSH'],
        ['', '王伟物业费'],
        ['王伟东', ''],
        ['J SMITH', ''],
        ['Zoe Marsh', '3-102'],
        ['Agent', `${paymentReference} 3-102`],
        ['Agent', '3-101 3-102'],
      ),
    ).toEqual([
      'matched reference 101',
      'matched label 102',
      'matched name 101',
      'matched name 101',
      'matched name 102',
      'unmatched nothingNamed',
      'unmatched sharedName',
      'unmatched disagreement',
      'unmatched disagreement',
      'unmatched severalUnits',
    ]);
  });

  it('does not match a label alone while a tenant owes there', async () => {
    const tenant = await manager.post('/residents', {
      unitId: first.id,
      role: 'tenant',
      name: 'Mei Wong',
    });
    await createTestBill(manager, { unitId: first.id, residentId: tenant.id });
    expect(
      await importLines(
        ['Agent', '3-101'],
        ['Mei Wong', '3-101'],
        ['Zoe Marsh', '3-101'],
      ),
    ).toMatchObject([
      { status: 'unmatched', reason: 'otherDebtor', unitId: null },
      { residentId: tenant.id },
      { residentId: first.ownerId },
    ]);
  });

  it('keeps identical lines of one file, and adds no line twice across files', async () => {
    const transfer = ['Agent', '3-101'];
    expect(await importLines(transfer, transfer)).toHaveLength(2);
    expect(await importLines(['AGENT ', '3-101'])).toEqual([]);
    const [{ statementIds }] = await importLines(transfer, transfer, transfer, [
      'Bank',
      '',
      1,
    ]);

    const statements = await manager.get('/bank-statements');
    expect(statements).toHaveLength(2);
    expect(statements.find(({ id }) => id === statementIds[0])).toMatchObject({
      lineCount: 4,
      totalCents: 30100,
    });
    expect(
      sumCents(await manager.get(`/bank-lines?statementId=${statementIds[0]}`)),
    ).toBe(30100);
  });

  it('posts once, dated by the bank, with the surplus as credit', async () => {
    const bill = await createTestBill(manager, {
      unitId: first.id,
      amountCents: 7000,
    });
    const [{ id }] = await importLines(['Agent', '3-101']);
    const sendRequest = () =>
      manager.post(
        '/bank-lines/post',
        { lines: [{ id }, { id }] },
        { 'Idempotency-Key': id },
      );
    for (const summary of await Promise.all([sendRequest(), sendRequest()])) {
      expect(summary).toMatchObject({ postedCount: 1, totalCents: 10000 });
    }
    expect(await postLines({ id })).toMatchObject({
      postedCount: 0,
      alreadyPostedCount: 1,
    });
    expect(await requestPosting({ id, unitId: second.id })).toBe(
      '422 bank_line_posted',
    );
    expect(await manager.get('/receipts')).toMatchObject([
      {
        method: 'bank-transfer',
        paidOn: DATE,
        amountCents: 10000,
        advanceCents: 3000,
      },
    ]);
    expect((await manager.get(`/bills/${bill.id}`)).status).toBe('paid');
  });

  it('links a payer to one account, and unlinks it on a reversal', async () => {
    const [line, openLine, cashLine] = await importLines(
      ['Oak Lettings', 'a'],
      ['Oak Lettings', 'b'],
      ['CASH DEPOSIT', 'a'],
    );
    expect(await requestPosting({ id: line.id })).toBe(
      '422 bank_line_unmatched',
    );
    await postLines(
      { id: line.id, unitId: first.id },
      { id: cashLine.id, unitId: first.id },
    );
    expect(describeMatch(await manager.get(`/bank-lines/${openLine.id}`))).toBe(
      'matched payer 101',
    );
    expect(
      await matchLines(['OAK LETTINGS', 'c'], ['CASH DEPOSIT', 'c']),
    ).toEqual(['matched payer 101', 'unmatched nothingNamed']);

    const { receiptIds } = await manager.get(`/bank-lines/${line.id}`);
    await manager.post(`/receipts/${receiptIds[0]}/reverse`, {
      reason: 'Wrong flat',
    });
    expect(describeMatch(await manager.get(`/bank-lines/${line.id}`))).toBe(
      'unmatched reversed',
    );
    expect(await manager.get('/bank-lines?status=matched')).toEqual([]);

    await postLines(
      { id: line.id, unitId: second.id },
      { id: openLine.id, unitId: first.id },
    );
    expect(
      await matchLines(['Oak Lettings', 'd'], ['Oak Lettings', '3-102']),
    ).toEqual(['unmatched sharedPayer', 'matched label 102']);
  });

  it("does not match by name a resident who has also paid another's account", async () => {
    const lines = await importLines(['Zoë Marsh', 'a'], ['Zoë Marsh', 'b']);
    await postLines(
      ...[first, second].map((unit, index) => ({
        id: lines[index].id,
        unitId: unit.id,
      })),
    );
    expect(await matchLines(['Zoë Marsh', 'c'])).toEqual([
      'unmatched sharedPayer',
    ]);
  });

  it('recognizes an overlap whose columns were chosen differently', async () => {
    const file = `Date,Payer,Description,Amount\n${DATE},Ana,fees,5.00`;
    await postImport(manager, 'bank-lines', file);
    expect(
      await postImport(
        manager,
        'bank-lines',
        `${file}\n${DATE},Ben,fees,5.00`,
        { columnMapping: { payerName: null } },
      ),
    ).toEqual(createResult(1, 0, 1));
  });

  it('links one line to each transfer that was entered by hand within 5 days', async () => {
    await createTestBill(manager, { unitId: first.id });
    const enterTransfer = (paidOn, amountCents) =>
      clerk.post('/receipts', {
        unitId: first.id,
        method: 'bank-transfer',
        paidOn,
        amountCents,
      });
    const receipt = await enterTransfer('2027-01-05', 10000);
    await enterTransfer('2027-01-04', 10000);
    await enterTransfer(DATE, 2000);
    const lines = await importLines(
      ['Agent', '3-101'],
      ['Agent', '3-101'],
      ['Unknown', '', 20],
    );
    expect(lines).toMatchObject([
      { status: 'posted', reason: 'entered', receiptIds: [receipt.id] },
      { status: 'matched' },
      { status: 'unmatched' },
    ]);
    expect(
      await postLines(...lines.map(({ id }) => ({ id, unitId: first.id }))),
    ).toEqual({
      postedCount: 1,
      linkedCount: 1,
      alreadyPostedCount: 1,
      totalCents: 10000,
    });
    expect(await matchLines(['Agent', '3-101', 100, '2027-01-11'])).toEqual([
      'matched label 101',
    ]);
    expect(await manager.get('/receipts')).toHaveLength(4);
  });

  it('splits a line, and posts again only the part that was reversed', async () => {
    const [{ id }] = await importLines(['Agent', '']);
    const createParts = amountCents => [
      { unitId: first.id, amountCents: 6000 },
      { unitId: second.id, amountCents },
    ];
    expect(await requestPosting({ id, parts: createParts(3999) })).toBe(
      '422 split_total_differs',
    );
    await postLines({ id, parts: createParts(4000) });
    const { receiptIds } = await manager.get(`/bank-lines/${id}`);
    await manager.post(`/receipts/${receiptIds[1]}/reverse`, {
      reason: 'Wrong flat',
    });
    expect(await postLines({ id, unitId: first.id })).toMatchObject({
      totalCents: 4000,
    });
    expect(sumCents(await manager.get('/receipts'))).toBe(10000);
  });

  it('does not post a line that a colleague has marked as not a fee', async () => {
    const [{ id, version }] = await importLines(['Agent', '3-101']);
    await manager.post('/bank-lines/ignore', { lineIds: [id] });
    expect(await requestPosting({ id, version })).toBe('409 version_conflict');
    expect(await requestPosting({ id })).toBe('422 bank_line_ignored');
    await manager.post('/bank-lines/ignore', {
      lineIds: [id],
      isIgnored: false,
    });
    expect(await postLines({ id })).toMatchObject({ postedCount: 1 });
  });

  it('remembers the columns and answers of a layout', async () => {
    const importFile = (line, options) =>
      postImport(
        manager,
        'bank-lines',
        `Päivä;Nimi;Ulos;Sisään\n${line}`,
        options,
      );
    expect(
      (await importFile('01.02.2026;A;;1,00\n02.02.2026;B;2,00;')).errors,
    ).toMatchObject([{ code: 'column_missing' }]);
    await importFile('01.02.2026;A;;1,00', {
      columnMapping: {
        payerName: 'Nimi',
        creditCents: 'Sisään',
        debitCents: 'Ulos',
      },
      dateOrder: 'day-first',
    });
    expect(await importFile('03.04.2026;Zoe Marsh;;2,00')).toEqual(
      createResult(1, 0, 0),
    );
    expect(await manager.get('/bank-lines?status=matched')).toMatchObject([
      { date: '2026-04-03', amountCents: 200, unitId: first.id },
    ]);
  });
});
