import { describe, it } from 'node:test';
import { expect } from 'expect';
import {
  createTestReceipt,
  postVersioned,
} from '../../support/modules/fees.js';
import { setUpImportSuite, UNITS } from '../../support/modules/importSuite.js';
import {
  createWorkbook,
  postImport,
} from '../../support/modules/spreadsheets.js';

describe('sheets that could invent a debt or a unit', () => {
  let manager;
  setUpImportSuite(fixture => {
    ({ manager } = fixture);
    return postImport(manager, 'units', UNITS);
  });

  const MONTH = { building: '1', period: '2027-01' };
  const FEE = { ...MONTH, item: 'Fee' };

  /** Lists the new and updated rows, the notes of skipped ones, and each error's code and column. */
  async function previewSheet(entity, content, fixedValues) {
    const { samples, errors } = await postImport(
      manager,
      `${entity}/preview`,
      await content,
      { fixedValues },
    );
    return [
      ...[...samples.created, ...samples.updated].map(({ label, values }) =>
        entity === 'bills' ? `${values.item} ${values.amountCents}` : label,
      ),
      ...samples.unchanged.map(() => 'unchanged'),
      ...samples.skipped.map(({ note }) => note),
      ...errors.map(({ code, columnName }) => `${code} ${columnName}`),
    ].join();
  }

  async function expectPreviews(entity, fixedValues, expected) {
    const previews = {};
    for (const text of Object.keys(expected)) {
      previews[text] = await previewSheet(entity, text, fixedValues);
    }
    expect(previews).toEqual(expected);
  }

  it('bills nothing that a discount or a second payment column deducts', () =>
    expectPreviews('bills', FEE, {
      'Flat,Amount,Discount,Paid\n101,80,10,70\n102,80,,30': 'Fee 5000,settled',
      'Flat,Amount,Discount,Paid,Balance\n101,80,-10,30,40': 'Fee 4000',
      'Flat,Amount,Discount,Paid\n101,80,10%,30': 'deduction_unclear Discount',
      'Flat,Full price,Discount,Amount\n101,80,10,70': 'Fee 7000',
      '房号,应收,减免,实收\n101,80,80,\n102,80,0,': 'Fee 8000,settled',
      'Flat,Amount,Paid in cash,Paid by bank\n101,80,,80\n102,80,10,20':
        'settled,deduction_unclear Paid by bank',
      'Flat,Amount,Cash,Bank,Total paid\n101,80,10,20,30': 'Fee 5000',
      '房号,应收,现金,微信\n101,80,30,50\n102,80,,': 'Fee 8000,settled',
    }));

  it('rejects the charges of a unit whose payments have rows of their own', () =>
    expectPreviews('bills', MONTH, {
      'Flat,Description,Charge,Payment,Balance\n101,Fee,80,,80\n101,Transfer,,80,0\n102,Fee,80,,80':
        'Fee 8000,noAmount,payment_on_own_row Charge',
      'Flat,Description,Charge,Payment,Balance\n101,Fee,80,,80\n101,Cash,,30,50':
        'payment_on_own_row Charge,payment_on_own_row Charge',
      'Flat,Item,Amount,Paid\n101,Fee,80,30\n,,,50\n102,Fee,80,':
        'Fee 8000,noAmount,payment_on_own_row Amount',
      'Flat,Item,Amount,Paid\n101,Fee,80,30\n,,,30': 'Fee 5000,total',
    }));

  it('takes arrears that a total adds neither for a balance nor for a charge', () =>
    expectPreviews('bills', MONTH, {
      'Flat,Fee,Water,Arrears,Total\n101,80,5,0,85\n102,80,5,40,125':
        'Fee 8000,Water 500,charges_total_differs Total',
      '房号,物业费,上期欠费,合计\n101,80,40,120': 'charges_total_differs 合计',
      'Flat,Item,Amount,Arrears,Total due\n101,Fee,80,40,120': 'Fee 8000',
      'Flat,Item,Arrears,Total billed\n101,Fee,40,80': 'Fee 4000',
      'Flat,Item,Arrears,Total\n101,Fee,40,80': 'Fee 4000',
    }));

  it('finds what is paid under any header', () =>
    expectPreviews('bills', FEE, {
      'Flat,Amount,Paid Y/N\n101,80,Y\n102,80,N': 'Fee 8000,settled',
      'Flat,Amount,State\n101,80,Paid\n102,80,Open': 'Fee 8000,settled',
      '房号,金额,已交\n101,80,√\n102,80,': 'Fee 8000,settled',
      '房号,金额,到账金额\n101,80,30': 'Fee 5000',
      'Flat,Amount,Amt Pd,O/S\n101,80,80, $-  \n102,80,nil,80':
        'Fee 8000,settled',
      'Flat,Amount,Remarks\n101,80,paid cash 5 Jan\n102,80,away':
        'Fee 8000,deduction_unclear Remarks',
      'Flat,Amount,Let\n101,80,Y': 'Fee 8000',
    }));

  it('rejects a row whose only sign of payment is a receipt number or a payee', () =>
    expectPreviews('bills', FEE, {
      ...Object.fromEntries(
        [
          ['Receipt no', '17'],
          ['Receipt number', '17'],
          ['Receipt #', '17'],
          ['Receipt', 'R-17'],
          ['收据号', '0017'],
          ['Paid to', 'Amina'],
          ['Received by', 'Amina'],
          ['收款人', '王芳'],
        ].map(([header, cell]) => [
          `Flat,Amount,${header}\n101,80,${cell}\n102,80,`,
          `Fee 8000,deduction_unclear ${header}`,
        ]),
      ),
      'Flat,Amount,Receipt no\n101,80,17\n102,80,-':
        'Fee 8000,deduction_unclear Receipt no',
      'Flat,Amount,Cash,Receipt no\n101,80,80,17\n102,80,,18':
        'settled,deduction_unclear Receipt no',
      'Flat,Amount,Paid,Receipt no\n101,80,30,17': 'Fee 5000',
      'Flat,Amount,Collector\n101,80,Amina': 'Fee 8000',
    }));

  it('rejects such a row in a sheet with a column for each charge', () =>
    expectPreviews('bills', MONTH, {
      'Flat,Fee,Water,Receipt no\n101,80,5,17\n102,80,,':
        'Fee 8000,deduction_unclear Receipt no',
    }));

  it('takes no meter value or permit number for a charge', () =>
    expectPreviews('bills', MONTH, {
      'Flat,Water prev,Water curr,Water units,Water,Parking permit\n101,410,422,12,20,4471':
        'Water 2000',
    }));

  it('reads a header of two rows', async () => {
    await expectPreviews('bills', FEE, {
      'Flat,Amount,,\n,Billed,Paid,Balance\n101,80,80,0\n102,80,30,50':
        'Fee 5000,settled',
      '一月台账\n房号,金额,,备注\n,应收,实收,\n101,80,30,': 'Fee 5000',
    });
    const createGroup = value => [{ value, columnSpan: 2 }, null];
    const workbook = createWorkbook({
      Fees: [
        [
          { value: 'Flat', rowSpan: 2 },
          ...['Levy', 'Water'].flatMap(createGroup),
        ],
        [null, 'Due', 'Paid', 'Due', 'Paid'],
        [101, 80, 80, 5, 5],
        [102, 80, null, 5, null],
      ],
    });
    expect(await previewSheet('bills', workbook, MONTH)).toBe(
      'Levy 8000,Water 500,settled,settled',
    );
    await postImport(
      manager,
      'units',
      'Block,Flat,Owner,,Tenant,\n,,Name,Phone,Name,Phone\n2,7,Ana,555-0107,Ben,555-0108',
    );
    expect(await manager.get('/residents?search=555-0108')).toMatchObject([
      { name: 'Ben', role: 'tenant' },
    ]);
  });

  it('rejects an amount that is merged over two flats', async () => {
    const Fees = [
      ['Flat', 'Amount'],
      [101, { value: 160, rowSpan: 2 }],
      [102, null],
    ];
    expect(await previewSheet('bills', createWorkbook({ Fees }), FEE)).toBe(
      'amount_merged Amount,amount_merged Amount',
    );
  });

  it('makes no unit of a heading, a footnote or a ditto mark', async () => {
    await expectPreviews(
      'units',
      { building: 'Elm' },
      {
        'Flat,Owner\nGround floor,\n1,Ana\nRose Cottage,\nLevel 2,\n3,\n* lives abroad,\nList correct as of January,':
          'Elm · 1,Elm · Rose Cottage,Elm · 3,note,note,note,note',
        '房号,业主\n一层,\n101,张伟\n以上资料如有变动请联系物业,':
          'Elm · 101,note,note',
      },
    );
    await expectPreviews(
      'units',
      {},
      {
        'Block,Flat,Area\nA,1,80\nA,2,80\nA,3,70.5\nSumme,3,230.5\nAll blocks,3,\nVacant,1,\n______,______,':
          'A · 1,A · 2,A · 3,total,note,note,note',
        'Block,Flat,Owner\nA,1,Vacant': 'A · 1',
        'Block,Flat\nA,1\n"""",2\n〃,3\n同上,4': 'A · 1,A · 2,A · 3,A · 4',
        '房屋,业主\n2栋1单元101室,张伟\n2栋1单元102室,':
          '2栋 · 1单元 · 101室,2栋 · 1单元 · 102室',
      },
    );
  });

  it('undoes no adjustment when the same file is imported again', async () => {
    const text = 'Flat,Amount\n101,80\n102,80';
    await postImport(manager, 'bills', text, { fixedValues: FEE });
    const bills = await manager.get('/bills');
    for (const [index, amountCents] of [-1000, -8000].entries()) {
      await postVersioned(manager, `/bills/${bills[index].id}`, 'adjustments', {
        amountCents,
        reason: 'Vacant',
      });
    }
    await expectPreviews('bills', FEE, {
      [text]: 'unchanged,unchanged',
      'Flat,Amount\n101,70': 'unchanged',
      'Flat,Amount\n101,90': 'bill_adjusted Amount',
    });
  });

  it('gives each charge column the due date of its row', async () => {
    await postImport(
      manager,
      'bills',
      'Flat,Fee,Water,Due date\n101,80,5,2027-02-10',
      { fixedValues: MONTH },
    );
    expect((await manager.get('/bills')).map(({ dueDate }) => dueDate)).toEqual(
      ['2027-02-10', '2027-02-10'],
    );
  });

  it('previews what credit pays, across batches', async () => {
    const [unit] = await manager.get('/units');
    await createTestReceipt(manager, unit.id, 10000, { advanceCents: 10000 });
    const otherLines = Array.from(
      { length: 500 },
      (_, index) => `102,N${index},0`,
    );
    const text = [
      'Flat,Item,Amount',
      '101,A,80',
      ...otherLines,
      '101,B,80',
    ].join('\n');
    const { samples } = await postImport(manager, 'bills/preview', text, {
      fixedValues: MONTH,
    });
    await postImport(manager, 'bills', text, { fixedValues: MONTH });
    for (const bills of [
      samples.created.map(({ values }) => values),
      await manager.get('/bills'),
    ]) {
      expect(
        bills.map(({ item, status }) => `${item} ${status}`).sort(),
      ).toEqual(['A paid', 'B partial']);
    }
  });
});
