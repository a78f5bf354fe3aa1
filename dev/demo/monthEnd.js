import { addMonths } from '@estatecrew/domain/core/months.js';
import {
  addDays,
  addMilliseconds,
  fromLocalTime,
  HOUR_MS,
  MINUTE_MS,
  toLocalDate,
} from '@estatecrew/domain/core/time.js';
import { commands } from '@estatecrew/domain/registry.js';

const READ_METER_COUNT = 30;
const JUMP_INDEX = 7;
const REPLACED_INDEX = 9;
const LOWER_INDEX = 12;

const getInitialValue = index => 120 + ((index * 37) % 400);
const getMonthlyUse = index => 6 + ((index * 7) % 19) / 2;

async function seedParking({ runCommand, listRecords }, at, period) {
  const bills = await listRecords('bills', { filter: { item: 'Parking' } });
  const units = await listRecords('units', {
    filter: { room: '1201' },
    sort: ['sortKey'],
  });
  const charge = await runCommand('manager', at, commands.createCharge, {
    name: 'Parking',
    basis: 'fixed',
    rates: [{ fromPeriod: period, rateCents: 12000 }],
    dueDay: 20,
    unitIds: [...bills.map(bill => bill.unitId), ...units.map(unit => unit.id)],
    lateFee: { graceDays: 10, percent: 1.5, capPercent: 10 },
  });
  for (const [index, terms] of [
    { reason: 'Two bays', quantity: 2 },
    { reason: 'Vacant', discountPercent: 50, toPeriod: addMonths(period, 2) },
  ].entries()) {
    await runCommand('manager', at, commands.createChargeOverride, {
      chargeId: charge.id,
      unitId: units[index].id,
      ...terms,
    });
  }
}

/** Adds three charges. Last month's water is billed and paid, and this month's readings are nearly complete. */
export async function seedMonthEnd(demo) {
  const { runCommand, listRecords, project, now } = demo;
  const period = toLocalDate(now, project.timeZone).slice(0, 7);
  const lastPeriod = addMonths(period, -1);
  const getInstant = dayOffset =>
    fromLocalTime(
      addDays(`${lastPeriod}-01`, dayOffset),
      '10:00',
      project.timeZone,
    );
  const water = await runCommand(
    'manager',
    getInstant(-31),
    commands.createCharge,
    {
      name: 'Water',
      basis: 'meter',
      measureUnit: 'm³',
      payerRole: 'tenant',
      rates: [{ fromPeriod: lastPeriod, rateCents: 345 }],
      dueDay: 20,
    },
  );
  const meters = [];
  const readMeter = (at, index, monthCount) =>
    runCommand(
      'technician',
      at,
      commands.recordReading,
      { value: getInitialValue(index) + monthCount * getMonthlyUse(index) },
      meters[index],
    );
  for (const unit of await listRecords('units', { sort: ['sortKey'] })) {
    const index = meters.length;
    meters.push(
      await runCommand('manager', getInstant(-31), commands.createMeter, {
        unitId: unit.id,
        chargeId: water.id,
        serialNo: `W-${40211 + index}`,
        initialValue: getInitialValue(index),
      }),
    );
    await readMeter(getInstant(-1), index, 1);
  }
  const run = await runCommand('manager', getInstant(0), commands.runBilling, {
    period: lastPeriod,
  });
  const filter = { billingRunId: run.id, status: 'unpaid' };
  for (const bill of await listRecords('bills', { filter })) {
    await runCommand('clerk', getInstant(9), commands.recordReceipt, {
      unitId: bill.unitId,
      billIds: [bill.id],
      amountCents: bill.amountCents,
      method: 'bank-transfer',
    });
  }

  const at = addMilliseconds(now, -HOUR_MS);
  for (let index = 0; index < READ_METER_COUNT; index++) {
    await readMeter(
      at,
      index,
      { [JUMP_INDEX]: 6, [LOWER_INDEX]: 0 }[index] ?? 2,
    );
  }
  await runCommand(
    'technician',
    // The clock runs on from `at`, so the same instant could precede this meter's reading.
    addMilliseconds(at, MINUTE_MS),
    commands.replaceMeter,
    {
      finalValue:
        getInitialValue(REPLACED_INDEX) + 2 * getMonthlyUse(REPLACED_INDEX),
      serialNo: 'W-52087',
      initialValue: 0,
    },
    meters[REPLACED_INDEX],
  );
  await seedParking(demo, at, period);
  await runCommand('manager', at, commands.createCharge, {
    name: 'Property fee',
    basis: 'area',
    rates: [
      { fromPeriod: period, rateCents: 240 },
      { fromPeriod: addMonths(period, 6), rateCents: 252.5 },
    ],
    dueDay: 31,
  });
}
