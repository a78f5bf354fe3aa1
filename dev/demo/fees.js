import { randomUUID } from 'node:crypto';
import {
  addDays,
  addMilliseconds,
  fromLocalTime,
  getEarliest,
  HOUR_MS,
  toLocalDate,
} from '@estatecrew/domain/core/time.js';
import { sumCents } from '@estatecrew/domain/money/money.js';
import { formatTemporaryNumber } from '@estatecrew/domain/payments/queuedMoney.js';
import { planReceipt } from '@estatecrew/domain/payments/recordReceipt.js';
import {
  formatUnitLabel,
  getBalanceCents,
} from '@estatecrew/domain/billing/rules.js';
import { commands } from '@estatecrew/domain/registry.js';
import { seedResidents } from './unitResidents.js';

const COLLECTORS = {
  'Tower 1': 'secondClerk',
  'Tower 2': 'clerk',
  'Tower 3': 'clerk',
};
const ROOMS = [2, 7, 12].flatMap(floor =>
  [1, 2, 3, 4].map(door => `${floor}0${door}`),
);
const FLOOR_AREAS_M2 = [68.5, 89.3, 104.75, 126];
const GIVEN_NAMES =
  'Elena Omar Mei Jonas Sofia Ravi Chloe Kenji Nadia Lucas Ingrid Samuel Yara'.split(
    ' ',
  );
const FAMILY_NAMES =
  'Chen Haddad Rossi Patel Larsen Moreau Tanaka Mensah Kowalski Ortega Liu'.split(
    ' ',
  );
const MONTH_COUNT = 4;
const PROPERTY_FEE = { item: 'Property fee', rateCentsPerM2: 240 };

function getPeriod(date, monthOffset) {
  const month = new Date(`${date.slice(0, 7)}-01`);
  month.setUTCMonth(month.getUTCMonth() + monthOffset);
  return month.toISOString().slice(0, 7);
}

async function createUnits({ runCommand, users, areaIds }, at) {
  const units = [];
  for (const [building, staffKey] of Object.entries(COLLECTORS)) {
    for (const room of ROOMS) {
      const index = units.length;
      units.push(
        await runCommand('manager', at, commands.createUnit, {
          building,
          room,
          ownerName: `${GIVEN_NAMES[index % GIVEN_NAMES.length]} ${FAMILY_NAMES[index % FAMILY_NAMES.length]}`,
          ownerPhone: `(202) 555-0${120 + index}`,
          ownerEmail: index % 4 === 3 ? null : `owner${index + 1}@example.com`,
          areaId: areaIds[building],
          floorAreaM2: FLOOR_AREAS_M2[index % FLOOR_AREAS_M2.length],
        }),
      );
    }
    await runCommand('manager', at, commands.assignCollector, {
      buildings: [building],
      collectorId: users[staffKey].id,
    });
  }
  return units;
}

export async function seedFees(demo) {
  const { runCommand, listRecords, project, users, now } = demo;
  const today = toLocalDate(now, project.timeZone);
  const getPastInstant = hourCount =>
    addMilliseconds(now, -hourCount * HOUR_MS);
  const getInstant = (period, day, time) =>
    getEarliest(
      fromLocalTime(addDays(`${period}-01`, day - 1), time, project.timeZone),
      getPastInstant(6),
    );
  /** Takes what the owner of `unit`, or `residentId`, owes. `fields` override the receipt's. */
  async function collectBalance(unit, at, fields, residentId = unit.ownerId) {
    const [resident] = await listRecords('residents', {
      filter: { id: residentId },
    });
    const bills = await listRecords('bills', {
      filter: { residentId, closedAt: null },
    });
    const { recordId, payload } = planReceipt(
      randomUUID(),
      { unitLabel: formatUnitLabel(unit), resident, bills },
      {
        amountCents:
          sumCents(bills, getBalanceCents) + (fields?.advanceCents ?? 0),
        method: 'cash',
        ...fields,
      },
    );
    return runCommand(COLLECTORS[unit.building], at, commands.recordReceipt, {
      id: recordId,
      ...payload,
    });
  }

  const units = await createUnits(
    demo,
    getInstant(getPeriod(today, -MONTH_COUNT), 20, '10:00'),
  );
  for (let age = MONTH_COUNT - 1; age >= 0; age--) {
    const period = getPeriod(today, -age);
    await runCommand(
      'manager',
      getInstant(period, 1, '08:30'),
      commands.generateBills,
      { period, ...PROPERTY_FEE },
    );
    // The more recent the month, the more owners have yet to pay it.
    const payers = units.filter(
      (_unit, index) => (index * 5 + 5) % 18 >= [7, 3, 1, 1][age],
    );
    const payments = [];
    for (const [index, unit] of payers.entries()) {
      const at = getInstant(
        period,
        2 + Math.floor(index / 8),
        `${10 + (index % 8)}:${15 + index}`,
      );
      const transfer = index % 3 === 0 && {
        method: 'bank-transfer',
        reference: `TRF${48210 + age * 977 + index}`,
      };
      payments.push(await collectBalance(unit, at, transfer));
    }
    for (const staffKey of ['clerk', 'secondClerk']) {
      const collectorId = users[staffKey].id;
      const cashCents = sumCents(
        payments.filter(
          payment =>
            payment.method === 'cash' && payment.collectorId === collectorId,
        ),
      );
      const isShort = age === 1 && staffKey === 'secondClerk';
      await runCommand(
        'manager',
        getInstant(period, 6, '18:00'),
        commands.recordHandover,
        {
          collectorId,
          countedCents: isShort ? cashCents - 500 : cashCents,
          note: isShort ? 'Too much change given in Tower 1.' : null,
        },
      );
    }
  }

  const period = getPeriod(today, 0);
  const addBill = (unit, item, amountCents, fields) =>
    runCommand('manager', getPastInstant(5), commands.createBill, {
      unitId: unit.id,
      period,
      item,
      amountCents,
      ...fields,
    });
  const parkingBill = await addBill(units[13], 'Parking', 12000);
  await addBill(units[35], 'Parking', 12000);
  await addBill(units[1], 'Access card', 1500, { collectorId: null });
  await runCommand(
    'manager',
    getPastInstant(4.5),
    commands.voidBill,
    { reason: 'The owner gave up the space last month.' },
    await addBill(units[2], 'Parking', 12000),
  );

  await collectBalance(units[13], getPastInstant(4));
  await runCommand(
    'secondClerk',
    getPastInstant(3.5),
    commands.recordPayment,
    {
      amountCents: 12000,
      method: 'cash',
      temporaryReceiptNo: formatTemporaryNumber(randomUUID()),
    },
    parkingBill,
  );
  await collectBalance(units[35], getPastInstant(3), { amountCents: 70000 });
  const reversedReceipt = await collectBalance(units[14], getPastInstant(2.5));
  await runCommand(
    'manager',
    getPastInstant(2),
    commands.reverseReceipt,
    { reason: 'Recorded on the wrong unit.' },
    reversedReceipt,
  );

  await collectBalance(units[4], getPastInstant(2), {
    advanceCents: 6 * 16440,
    method: 'bank-transfer',
    reference: 'TRF52007',
  });
  await seedResidents(demo, units, getPastInstant(1.5));

  for (const [unit, visit] of [
    [
      units[17],
      {
        outcome: 'promised',
        promisedOn: addDays(today, 2),
        note: 'Will pay after payday.',
      },
    ],
    [units[21], { outcome: 'not-home' }],
    [units[28], { outcome: 'promised', promisedOn: today }],
    [
      units[10],
      { outcome: 'disputed', note: 'Wants the balcony leak repaired first.' },
    ],
  ]) {
    await runCommand(
      COLLECTORS[unit.building],
      getPastInstant(1),
      commands.recordVisit,
      { unitId: unit.id, ...visit },
    );
  }
}

/** Bills the current month unless it has bills. */
export async function refreshFees({ runCommand, listRecords, project, now }) {
  const period = toLocalDate(now, project.timeZone).slice(0, 7);
  const [bill] = await listRecords('bills', { filter: { period }, limit: 1 });
  if (!bill) {
    await runCommand('manager', now, commands.generateBills, {
      period,
      ...PROPERTY_FEE,
    });
  }
}
