import { addDays, toLocalDate } from '@estatecrew/domain/core/time.js';
import { editRoute } from '@estatecrew/domain/patrol/routeCommands.js';
import { getWeekday } from '@estatecrew/domain/patrol/rules.js';
import { createRotaOverride } from '@estatecrew/domain/shifts/overrideCommands.js';
import { createRota } from '@estatecrew/domain/shifts/rotaCommands.js';
import { createShift } from '@estatecrew/domain/shifts/shiftCommands.js';

const SHIFTS = {
  D: { name: 'Day', startTime: '07:00', endTime: '19:00' },
  N: { name: 'Night', startTime: '19:00', endTime: '07:00' },
  O: { name: 'Desk', startTime: '09:00', endTime: '18:00' },
};

// By staff key: a key of SHIFTS for each day, or "-" for a day off.
const WEEKLY_CYCLES = {
  technician: 'DDDD---',
  secondTechnician: '---DDDD',
  clerk: 'OOOOO--',
  secondClerk: '--OOOOO',
  inspector: 'OOOOO--',
  groundskeeper: 'DD-DD--',
};
// Together they cover every day and night.
const GUARD_CYCLES = {
  guard: 'DDNN--',
  secondGuard: '--DDNN',
  managedGuard: 'NN--DD',
};

/** Adds a rota, on which tomorrow's night guard is sick and has no cover yet. */
export async function seedShifts({
  now,
  project,
  users,
  listRecords,
  runCommand,
}) {
  const runAsManager = (...request) => runCommand('manager', now, ...request);
  const today = toLocalDate(now, project.timeZone);
  const [managedGuard] = await listRecords('members', {
    filter: { isManaged: true, roles: { overlaps: ['security'] } },
  });
  const shiftIds = {};
  for (const [key, shift] of Object.entries(SHIFTS)) {
    shiftIds[key] = (await runAsManager(createShift, shift)).id;
  }
  for (const route of await listRecords('routes')) {
    await runAsManager(
      editRoute,
      { guardIds: [...route.guardIds, managedGuard.id] },
      route,
    );
  }
  for (const [cycles, startDate] of [
    [WEEKLY_CYCLES, addDays(today, -27 - getWeekday(today))],
    [GUARD_CYCLES, addDays(today, -30)],
  ]) {
    for (const [staffKey, cycle] of Object.entries(cycles)) {
      await runAsManager(createRota, {
        memberId: { ...users, managedGuard }[staffKey].id,
        startDate,
        shiftIds: [...cycle].map(key => shiftIds[key] ?? null),
      });
    }
  }
  await runAsManager(createRotaOverride, {
    memberId: managedGuard.id,
    date: addDays(today, 1),
    isSick: true,
  });
}
