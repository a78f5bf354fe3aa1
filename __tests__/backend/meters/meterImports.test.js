import { describe, it } from 'node:test';
import { expect } from 'expect';
import {
  createTestCharge,
  postRun,
  undoRun,
} from '../../support/modules/charges.js';
import {
  createResult,
  setUpImportSuite,
  UNITS,
} from '../../support/modules/importSuite.js';
import { createCsv, postImport } from '../../support/modules/spreadsheets.js';

const METERS = '楼号,房间,表号,底数\n1栋,101室,007,100\n1,0102,W-2,"1,200.5"';

describe('imports of meters and readings', () => {
  let accountant;
  setUpImportSuite(async fixture => {
    ({ accountant } = fixture);
    await postImport(accountant, 'units', UNITS);
    await createTestCharge(accountant, {
      name: 'Water',
      basis: 'meter',
      rateCents: 100,
    });
    await postImport(accountant, 'meters', METERS);
  });
  const importReadings = text => postImport(accountant, 'meter-readings', text);
  const getTotalCents = async () =>
    (await postRun(accountant, '2027-01', { dryRun: true })).totalCents;

  it('adds each meter once, also after its replacement, and asks for an ambiguous charge', async () => {
    const [meter] = await accountant.get('/meters');
    await accountant.post(`/meters/${meter.id}/replacements`, {
      finalValue: 101,
      serialNo: 'W-9',
      initialValue: 0,
    });
    for (const file of [METERS, await accountant.get('/exports/meters')]) {
      expect(await postImport(accountant, 'meters', file)).toMatchObject(
        createResult(0, 0, 2),
      );
    }
    await createTestCharge(accountant, { name: 'Gas', basis: 'meter' });
    expect(
      (await postImport(accountant, 'meters', METERS)).errors[0].code,
    ).toBe('charge_ambiguous');
    expect(
      await postImport(accountant, 'meters', METERS, {
        fixedValues: { name: 'gas' },
      }),
    ).toMatchObject(createResult(2, 0, 0));
  });

  it("reads an office's sheet once, and corrects a reading until it is billed", async () => {
    const createSheet = value =>
      `Water, January\nBuilding;Room;Previous reading;Current reading\n1;101;100;${value}\n1;102;1200,5;`;
    for (const [value, expected] of [
      ['99', createResult(0, 0, 0, [3, 'Current reading', 'reading_too_low'])],
      ['121,5', createResult(1, 0, 0)],
      ['121,5', createResult(0, 0, 1)],
      ['112,5', createResult(0, 1, 0)],
    ]) {
      expect(await importReadings(createSheet(value))).toMatchObject(expected);
    }
    expect((await postRun(accountant, '2027-01')).totalCents).toBe(1250);
    expect((await importReadings(createSheet('113'))).errors[0].code).toBe(
      'reading_billed',
    );
  });

  it('takes dated readings by serial number in any order, and its own exports', async () => {
    const file =
      'Meter no,Date,Reading\nw-2,2027-01-14,1210\nW-2,2027-01-02,1205';
    expect(
      await importReadings(`${file}\nW-3,2027-01-02,5\n007,2027-01-16,105`),
    ).toMatchObject(
      createResult(
        0,
        0,
        0,
        [4, 'Meter no', 'meter_not_found'],
        [5, 'Date', 'paid_in_future'],
      ),
    );
    await importReadings(file);
    expect(await getTotalCents()).toBe(950);
    expect(
      await importReadings(await accountant.get('/exports/meter-readings')),
    ).toMatchObject(createResult(0, 0, 2));
    const meterList = String(await accountant.get('/exports/meters'));
    expect(
      await importReadings(meterList.replace(/,\r?$/m, ',104')),
    ).toMatchObject(createResult(1, 0, 0));
    expect(await getTotalCents()).toBe(1350);
  });

  it('bills, undoes and rolls back across several batches', async () => {
    const file = createCsv([
      ['Building', 'Room', 'Meter no', 'Initial reading', 'Current reading'],
      ...Array.from({ length: 510 }, (_row, index) => [
        2,
        index,
        `M-${index}`,
        100,
        103,
      ]),
    ]);
    for (const entity of ['units', 'meters', 'meter-readings']) {
      await postImport(accountant, entity, file);
    }
    const expected = { createdCount: 510, totalCents: 153_000 };
    const run = await postRun(accountant, '2027-01');
    expect(run).toMatchObject(expected);
    expect((await undoRun(accountant, run)).voidedCount).toBe(510);
    await expect(
      postRun(accountant, '2027-01', { expectedCents: 1 }),
    ).rejects.toThrow('preview_outdated');
    expect(
      await accountant.get('/billing-preview?period=2027-01'),
    ).toMatchObject(expected);
  });
});
