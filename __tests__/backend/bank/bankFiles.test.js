import { describe, it } from 'node:test';
import { expect } from 'expect';
import { unzipSync, zipSync } from 'fflate';
import { readRows } from '../../support/modules/parsedImports.js';
import { createWorkbook } from '../../support/modules/spreadsheets.js';

/** Each line of money in as text, or its error code. */
const readLines = async (content, options) =>
  (await readRows('bankLines', content, options)).map(row =>
    typeof row === 'string'
      ? row
      : [row.date.slice(5), row.amountCents, row.payerName, row.text]
          .filter(Boolean)
          .join(' '),
  );

const FILES = {
  'signed amounts with decimal commas': [
    'Datum;Naam;Bedrag;Omschrijving-1\n13.01.2027;Ana;+1.200,50;fee\n14.01.2027;Lifts;-80,00;x',
    ['01-13 120050 Ana fee'],
  ],
  'each spelling of a sign': [
    'Date,Amount\n2027-01-01,(5.00)\n2027-01-02,5.00-\n2027-01-03,5.00 DR\n2027-01-04,-$5\n2027-01-05,$6.00 CR\n2027-01-06,USD 7',
    ['01-05 600', '01-06 700'],
  ],
  'a debit or credit column': [
    '交易日期,借贷标志,交易金额,余额,对方户名,附言\n20270113,贷,10.00,110,张伟,物业费\n20270114,借,5.00,105,李娜',
    ['01-13 1000 张伟 物业费'],
  ],
  'separate columns, titles, balances and totals': [
    'Account,123\nDate,2027-02-01\n\nDate,Details,Paid out,Paid in,Balance\n01 Jan 2027,Opening balance,,900.00,900.00\n13 Jan 2027,Total Care Ltd,-,10.00,910.00\n,Ben,,20.00,930.00\n14 Jan 2027,Lifts,5.00,0.00,925.00\n,Total,5.00,30.00,\nEnd of statement',
    ['01-13 1000 Total Care Ltd', '01-13 2000 Ben'],
  ],
  'a description that continues': [
    'Value date,Narrative,Withdrawals,Deposits\n13/01/27,GIRO,,10.00\n,TOWER 3 1204\n14/01/27,FEE,1.00,\n,MONTHLY',
    ['01-13 1000 GIRO TOWER 3 1204'],
  ],
  'numbered references': [
    'Date,Reference,Debit Amount,Credit Amount,Transaction Ref1,Transaction Ref2\n13 Jan 2027,ICT,,10.00,ANA RUIZ,3-1204',
    ['01-13 1000 ICT · ANA RUIZ · 3-1204'],
  ],
  'no header': [
    '13.01.2027;"Ana, 3-101";10,50;USD\n14.01.2027;Lifts, Ltd;-5,00;USD',
    ['01-13 1050 Ana, 3-101'],
  ],
  'no header, with a running balance that tells the columns apart': [
    '01/13/2027,Lifts,5.00,,95.00\n01/14/2027,Ana,,10.00,105.00\n01/15/2027,Water,2.00,,103.00',
    ['01-14 1000 Ana'],
  ],
  'unsigned amounts whose balance also falls': [
    'Date,Amount,Balance\n2027-01-15,2.00,103.00\n2027-01-14,10.00,105.00\n2027-01-13,5.00,95.00',
    ['01-14 1000', 'sign_ambiguous'],
  ],
  'unsigned amounts among which is a withdrawal': [
    'Date,Details,Amount\n2027-01-13,Ana,10.00\n2027-01-14,ATM WITHDRAWAL,5.00',
    ['sign_ambiguous', 'sign_ambiguous'],
  ],
  'signs that the notes contradict': [
    'Date,Details,Amount\n2027-01-13,Ana,-10.00\n2027-01-14,CARD PURCHASE,5.00',
    ['sign_ambiguous', 'sign_ambiguous'],
  ],
  'signs that the balance contradicts': [
    'Date,Amount,Balance\n2027-01-13,5.00,95.00\n2027-01-14,-10.00,105.00',
    ['sign_ambiguous', 'sign_ambiguous'],
  ],
  'only negative amounts, which nothing confirms': [
    'Date,Details,Amount\n2027-01-13,Ana,-10.00\n2027-01-14,Ben,-20.00',
    ['sign_ambiguous', 'sign_ambiguous'],
  ],
  'a negative amount that names a flat': [
    'Date,Details,Amount\n2027-01-13,Ana 3-1204,-10.00\n2027-01-15,Lifts,5.00',
    ['sign_ambiguous', 'sign_ambiguous'],
  ],
  'mostly negative amounts that nothing contradicts': [
    'Date,Details,Amount\n2027-01-13,Lifts,-10.00\n2027-01-14,Water,-20.00\n2027-01-15,Ana,5.00',
    ['01-15 500 Ana'],
  ],
  'unknown marks of direction': [
    'Date,Amount,T\n2027-01-13,10.00,K\n2027-01-14,5.00,U',
    ['direction_unknown', 'direction_unknown'],
  ],
  'an open order of day and month': [
    'Date,Amount\n01/02/2027,10.00',
    ['date_order_ambiguous'],
  ],
  'a short year first': [
    'Date,Amount\n27-01-05,1\n27-01-19,2',
    ['01-05 100', '01-19 200'],
  ],
  'other currencies and unbooked lines': [
    'Date,Amount,Currency,Status\n2027-01-13,1,美元,\n2027-01-13,2,EUR,\n2027-01-13,-3,EUR,\n2027-01-13,£4,,\n2027-01-13,5,USD,Pending',
    ['01-13 100', 'currency_differs', 'currency_differs'],
  ],
  'a currency in the header': [
    'Date,Amount (GBP)\n2027-01-13,1',
    ['currency_differs'],
  ],
  'a currency in the title': [
    'Currency:,EUR\nDate,Amount\n2027-01-13,1',
    ['currency_differs'],
  ],
  'a national id in a note': [
    'Date,Memo,Amount\n2027-01-13,3-101 11010519491231002X,1',
    [`01-13 100 3-101 ${'*'.repeat(18)}`],
  ],
};

describe("banks' files", () => {
  for (const [description, [content, expected]] of Object.entries(FILES)) {
    it(`reads ${description}`, async () => {
      expect(await readLines(content)).toEqual(expected);
    });
  }

  it('reads a workbook, also one without styles', async () => {
    const createStatement = date =>
      createWorkbook({
        Summary: [['Date', 'Amount', 'Description', 'Payer']],
        Lines: [
          ['Posted', 'Amount'],
          [date, 10.5],
          [date, -2],
        ],
      });
    expect(await readLines(createStatement(new Date('2027-01-02')))).toEqual([
      '01-02 1050',
    ]);
    const parts = unzipSync(await createStatement('2027-01-02'));
    delete parts['xl/styles.xml'];
    const path = 'xl/_rels/workbook.xml.rels';
    parts[path] = Buffer.from(
      String(Buffer.from(parts[path])).replace(/<[^<]*styles[^>]*>/, ''),
    );
    expect(await readLines(zipSync(parts))).toEqual(['01-02 1050']);
  });

  it('takes neither a balance nor one of two unnamed columns for the amount', async () => {
    for (const content of [
      'Date,Details,Balance\n2027-01-13,Ana,110.00',
      '2027-01-13,Ana,10.00,\n2027-01-14,Lifts,,5.00',
    ]) {
      await expect(readLines(content)).rejects.toThrow('column_missing');
    }
  });

  it('follows the answers about signs', async () => {
    expect(
      await readLines(FILES['signs that the notes contradict'][0], {
        fixedValues: { direction: 'out' },
      }),
    ).toEqual(['01-13 1000 Ana']);
    expect(
      await readLines(FILES['unknown marks of direction'][0], {
        valueMapping: { direction: { K: 'in', U: 'out' } },
      }),
    ).toEqual(['01-13 1000']);
    expect(
      await readLines(FILES['unsigned amounts whose balance also falls'][0], {
        fixedValues: { direction: 'in' },
      }),
    ).toEqual(['01-14 1000', '01-13 500']);
  });
});
