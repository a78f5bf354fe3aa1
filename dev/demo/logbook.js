import { addMilliseconds, HOUR_MS } from '@estatecrew/domain/core/time.js';
import { acknowledgeLog } from '@estatecrew/domain/logbook/acknowledgements.js';
import {
  closeLogEntry,
  correctLogEntry,
  createLogEntry,
} from '@estatecrew/domain/logbook/commands.js';
import { drawPicture } from './pictures.js';

/** Two days of the gatehouse's logbook: closed entries, open ones, an overdue key and a note to staff. */
export async function seedLogbook({
  now,
  listRecords,
  runCommand,
  uploadPhoto,
}) {
  const getInstant = hoursAgo => addMilliseconds(now, -hoursAgo * HOUR_MS);
  const runAt = (staffKey, hoursAgo, ...request) =>
    runCommand(staffKey, getInstant(hoursAgo), ...request);
  const addEntry = (staffKey, hoursAgo, kind, fields) =>
    runAt(staffKey, hoursAgo, createLogEntry, { kind, ...fields });
  const units = await listRecords('units', { sort: ['sortKey'] });

  const visitor = await addEntry('guard', 50, 'visitor', {
    personName: 'Elena Petrova',
    text: 'Piano tuner',
    unitId: units[2].id,
  });
  await runAt('guard', 48.4, closeLogEntry, {}, visitor);
  const parcel = await addEntry('clerk', 30, 'parcel', {
    text: 'Two boxes, shelf A',
    unitId: units[5].id,
  });
  await runAt('secondGuard', 26.2, closeLogEntry, { text: 'Mr Kim' }, parcel);
  const { lastSerial } = await addEntry('manager', 25, 'note', {
    text: 'The fire brigade inspects us next week. Keep the ramp clear.',
    addressedRoles: ['security', 'grounds'],
  });
  await runAt('guard', 24.5, acknowledgeLog, { lastSerial });
  await runAt('secondGuard', 9, acknowledgeLog, { lastSerial });

  await addEntry('secondGuard', 6.3, 'key', {
    text: 'Roof key',
    personName: 'Summit Lifts',
    dueAt: getInstant(1),
  });
  const corrected = await addEntry('clerk', 5.1, 'parcel', {
    personName: 'Mrs Adams',
    text: 'Shelf B',
    unitId: units[0].id,
  });
  await runAt(
    'clerk',
    5,
    correctLogEntry,
    { text: 'It is on shelf C.' },
    corrected,
  );
  await addEntry('secondGuard', 3.6, 'parcel', {
    text: 'Chilled box, in the fridge',
    unitId: units[7].id,
  });
  await addEntry('secondGuard', 2.2, 'incident', {
    text: "East gate won't latch. Chained for tonight.",
    photoKeys: [await uploadPhoto('secondGuard', await drawPicture('door'))],
  });
  await addEntry('secondGuard', 0.7, 'visitor', {
    personName: 'Bright Windows Ltd',
    text: 'Two cleaners, white van',
  });
}
