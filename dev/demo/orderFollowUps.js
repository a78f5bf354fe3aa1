import {
  addDays,
  addMilliseconds,
  fromLocalTime,
  HOUR_MS,
  MINUTE_MS,
  toInstant,
  toLocalDate,
} from '@estatecrew/domain/core/time.js';
import {
  addOrderEvent,
  createOrder,
} from '@estatecrew/domain/orders/commands.js';
import { mergeOrder } from '@estatecrew/domain/orders/merge.js';

const SIGNATURE =
  'M70 170L110 60L150 170M88 128L165 118L200 160L225 105L250 160L285 110L310 158L350 112L385 155L440 120L530 132';

const getCaller = ({ id, ownerName, ownerPhone }) => ({
  unitId: id,
  residentName: ownerName,
  residentPhone: ownerPhone,
});

/** Logs a call from `unit`. Returns its `order`, and `addEvent(staffKey, ageHours, kind, fields)`. */
async function logCall({ now, runCommand }, ageHours, unit, fields) {
  const getInstant = hourCount => addMilliseconds(now, -hourCount * HOUR_MS);
  let order = await runCommand('clerk', getInstant(ageHours), createOrder, {
    type: 'repair',
    priority: 'normal',
    locationText: `${unit.building} · ${unit.room}`,
    ...getCaller(unit),
    ...fields,
  });
  async function addEvent(staffKey, hourCount, kind, eventFields) {
    order = await runCommand(
      staffKey,
      getInstant(hourCount),
      addOrderEvent,
      { kind, ...eventFields },
      order,
    );
  }
  return { order, addEvent };
}

async function logAcceptedCall(demo, ageHours, unit, staffKey, fields) {
  const call = await logCall(demo, ageHours, unit, {
    assigneeId: demo.users[staffKey].id,
    ...fields,
  });
  await call.addEvent(staffKey, ageHours - 0.1, 'accept');
  return call;
}

/** Three visits, which start within the next half hour, in four hours and in two days. */
export async function seedVisits(demo) {
  const halfHourMs = 30 * MINUTE_MS;
  const firstStartMs =
    Math.ceil(Date.parse(demo.now) / halfHourMs) * halfHourMs;
  for (const [unitIndex, staffKey, hourCount, title] of [
    [5, 'secondTechnician', 0, 'Door closer is loose'],
    [31, 'technician', 4, 'Radiator valve is stuck'],
    [18, 'technician', 48, 'Intercom has no sound'],
  ]) {
    const { addEvent } = await logAcceptedCall(
      demo,
      5,
      demo.units[unitIndex],
      staffKey,
      { title },
    );
    const startMs = firstStartMs + hourCount * HOUR_MS;
    await addEvent(staffKey, 4.5, 'schedule', {
      visitFrom: toInstant(startMs),
      visitTo: toInstant(startMs + 2 * HOUR_MS),
    });
  }
}

async function seedHold(demo) {
  const { timeZone } = demo.project;
  const { addEvent } = await logAcceptedCall(
    demo,
    30,
    demo.units[27],
    'technician',
    { title: 'Shower mixer runs cold' },
  );
  await addEvent('technician', 27, 'start');
  await addEvent('technician', 26, 'hold', {
    holdReason: 'part',
    holdUntil: fromLocalTime(
      addDays(toLocalDate(demo.now, timeZone), 3),
      '17:00',
      timeZone,
    ),
    text: 'The cartridge is on order.',
  });
}

/** A billed repair that scored low, and its repeat, which awaits its call-back. */
async function seedChargedRepair(demo) {
  const [unit, title] = [demo.units[12], 'Kitchen tap keeps dripping'];
  const photoKeys = await demo.getPhotoKeys('technician', 'pipe', false);
  const first = await logAcceptedCall(demo, 80, unit, 'technician', { title });
  await first.addEvent('technician', 77, 'start');
  await first.addEvent('technician', 76, 'complete', {
    text: 'Replaced the cartridge.',
    photoKeys,
    costLines: [
      { label: 'Ceramic cartridge', amountCents: 1850 },
      { label: 'Labour, 1 hour', amountCents: 3000 },
    ],
    isChargeable: true,
    signature: SIGNATURE,
  });
  await first.addEvent('clerk', 72, 'verify');
  await first.addEvent('clerk', 21, 'rate', {
    score: 2,
    text: 'Still dripping',
  });
  const repeat = await logAcceptedCall(demo, 20, unit, 'technician', {
    title,
    repeatOfId: first.order.id,
  });
  await repeat.addEvent('technician', 3, 'start');
  await repeat.addEvent('technician', 2, 'complete', {
    text: 'Renewed the seat washer.',
    photoKeys,
    costLines: [{ label: 'Seat washer', amountCents: 120 }],
  });
  await repeat.addEvent('clerk', 1, 'verify');
}

/** Five callers on one lift, one of them through a merged duplicate. */
async function seedLiftCallers(demo) {
  const units = demo.units.filter(({ building }) => building === 'Tower 2');
  const lift = demo.devices.find(({ code }) => code === 'LIFT-002');
  const fault = {
    type: 'equipment-repair',
    title: 'Lift stops between floors',
    deviceId: lift.id,
    locationText: lift.locationText,
    areaId: demo.areaIds['Tower 2'],
    unitId: null,
  };
  const { order, addEvent } = await logAcceptedCall(
    demo,
    4,
    units[0],
    'secondTechnician',
    fault,
  );
  for (const index of [3, 2, 1]) {
    await addEvent('clerk', index, 'add-caller', getCaller(units[index]));
  }
  const duplicate = await logCall(demo, 0.5, units[4], fault);
  await demo.runCommand(
    'secondClerk',
    demo.now,
    mergeOrder,
    { targetOrderId: order.id },
    duplicate.order,
  );
}

/** `demo` also has `units`, `devices` and `getPhotoKeys`. */
export async function seedFollowUps(demo) {
  for (const seed of [
    seedChargedRepair,
    seedHold,
    seedVisits,
    seedLiftCallers,
  ]) {
    await seed(demo);
  }
}
