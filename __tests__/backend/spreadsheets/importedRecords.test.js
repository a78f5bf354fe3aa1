import { describe, it } from 'node:test';
import { expect } from 'expect';
import { editTestMember } from '../../support/modules/accounts.js';
import { requestCompletion } from '../../support/modules/checks.js';
import { sendPayment } from '../../support/modules/fees.js';
import {
  createResult,
  setUpImportSuite,
  UNITS,
} from '../../support/modules/importSuite.js';
import { postImport } from '../../support/modules/spreadsheets.js';

describe('imported bills, devices and members', () => {
  let manager, guard, clerk;
  setUpImportSuite(fixture => {
    ({ manager, guard, clerk } = fixture);
  });

  const importText = (...rest) => postImport(manager, ...rest);
  const importBills = (lines, fields) =>
    importText('bills', `Building,Room,Period,Item,Amount\n${lines}`, fields);

  it('creates and corrects bills, and finds a unit however it is spelled', async () => {
    await importText('units', UNITS);
    expect(
      await importBills(
        '1,0101,2027-01,Fee,500\n1栋,102室,2027-01,Fee,"$1,200.50"',
      ),
    ).toEqual(createResult(2, 0, 0));
    expect(
      await importBills('1,0101,2027/1,FEE,450\n1,0102,2027-01,Fee,1200.5'),
    ).toEqual(createResult(0, 1, 1));
    expect(await manager.get('/bills')).toMatchObject([
      { item: 'Fee', amountCents: 45000, status: 'unpaid' },
      { amountCents: 120050 },
    ]);
    expect(
      await importBills(
        '1,0101,2027-02,Fee,1\n1,101,2027-02,Fee,1\n7,1,2027-02,Fee,1',
      ),
    ).toEqual(
      createResult(
        0,
        0,
        0,
        [3, 'Item', 'duplicate_row'],
        [4, 'Room', 'unit_not_found'],
      ),
    );
  });

  it('alters no bill that has payments, and bills no void or paid one again', async () => {
    await importText('units', UNITS);
    const lines = '1,0101,2027-01,Fee,500\n1,0102,2027-01,Fee,500';
    await importBills(lines);
    const [paidBill, voidBill] = await manager.get('/bills');
    await sendPayment(manager, paidBill, 100);
    await manager.post(`/bills/${voidBill.id}/void`, {
      version: 1,
      reason: 'Wrong amount',
    });

    expect(await importBills(lines)).toEqual(createResult(0, 0, 2));
    expect(
      await importBills(lines.replaceAll('500', '600'), {
        skipRefusedRows: true,
      }),
    ).toEqual(createResult(1, 0, 0, [2, 'Amount', 'bill_has_payments']));
    expect(await manager.get(`/bills/${paidBill.id}`)).toMatchObject({
      amountCents: 50000,
      paidCents: 100,
    });
    expect(
      await importText('bills', await manager.get('/exports/bills?format=csv')),
    ).toEqual(createResult(0, 0, 3));
    expect(
      await importText(
        'bills',
        '房屋,账期,收费项目,金额,状态\n1-0101,2026年12月,物业费,500,已缴',
      ),
    ).toEqual({ ...createResult(0, 0, 0), skippedCount: 1 });
  });

  it("keeps devices' maintenance tasks in line with the list", async () => {
    const header = 'Asset Tag,Name,Interval,Last service\n';
    const text = `${header}P-1,Pump,30,1/2/2026`;
    expect(await importText('devices', text)).toEqual(
      createResult(0, 0, 0, [2, 'Last service', 'date_order_ambiguous']),
    );
    await importText('devices', text, { dateOrder: 'day-first' });
    expect(await manager.get('/check-tasks')).toMatchObject([
      { kind: 'maintenance', dueDate: '2026-03-03' },
    ]);

    expect(await importText('devices', `${header}p-1,Pump,30,N/A`)).toEqual(
      createResult(0, 0, 1),
    );
    expect(
      await importText('devices', `${header}P-1,Pump,30,2027-02-01`),
    ).toEqual(createResult(0, 0, 0, [2, 'Last service', 'date_in_future']));
    expect(
      await importText('devices', 'Code,Status\nP-1,报废\nP-2,', {
        skipRefusedRows: true,
      }),
    ).toEqual(createResult(0, 1, 0, [3, 'name', 'column_missing']));
    expect(await manager.get('/check-tasks?status=pending')).toEqual([]);
  });

  it("only moves a device's lastMaintAt forward", async () => {
    const importPump = date =>
      importText(
        'devices',
        `Code,Name,Interval,Last service\nP-1,Pump,30,${date}`,
      );
    await importPump('2026-10-01');
    expect(await importPump('2026-11-01')).toEqual(createResult(0, 1, 0));
    const [task] = await manager.get('/check-tasks');
    await requestCompletion(manager, task);

    expect(await importPump('2026-11-01')).toEqual(createResult(0, 0, 1));
    expect(await manager.get('/devices')).toMatchObject([
      { nextMaintDate: '2027-02-14' },
    ]);
    expect(await manager.get('/check-tasks?status=pending')).toEqual([]);
  });

  it('adds phone-only staff, and changes their roles', async () => {
    const header = 'Name,Mobile,Role\n';
    expect(
      await importText('members', `${header}Sam Reed,(202) 555-0150,Guard`),
    ).toEqual(createResult(1, 0, 0));
    expect(
      await importText('members', `${header}Sam Reed,+1 202 555 0150,保安`),
    ).toEqual(createResult(0, 0, 1));
    expect(
      await importText(
        'members',
        `${header}Samuel Reed,2025550150,Guard/Technician`,
      ),
    ).toEqual(createResult(0, 1, 0));
    expect((await manager.get('/members')).at(-1)).toMatchObject({
      name: 'Samuel Reed',
      phone: '+12025550150',
      roles: ['repair', 'security'],
      status: 'active',
      isManaged: true,
    });
    // One import logs the rename and the roles at the same instant.
    expect(
      (await manager.get('/audit-log?topic=staff'))
        .map(({ action }) => action)
        .sort(),
    ).toEqual(['memberAdded', 'memberRenamed', 'rolesChanged']);
  });

  it('grants no access that the Staff screen would have to', async () => {
    await editTestMember(manager, guard, { status: 'removed' });
    const text = `Name,Phone,Roles\nA,2025550150,Manager\nB,${guard.user.phone},Guard\nC,${clerk.user.phone},Manager\nD,12,Guard`;
    expect(await importText('members', text)).toEqual(
      createResult(
        0,
        0,
        0,
        [2, 'Roles', 'managed_manager'],
        [3, 'Phone', 'member_was_removed'],
        [4, 'Roles', 'member_has_account'],
        [5, 'Phone', 'invalid_phone'],
      ),
    );
  });
});
