import { defineInstantField, defineObjectField } from '../core/fields.js';
import { addDays, toLocalDate } from '../core/time.js';
import { createShiftCalendar, listDuties } from './calendar.js';

export const dutySchema = defineObjectField({ at: defineInstantField() });

/** Reads a calendar that is complete for the instants from `from` to `to`. */
export function* loadShiftCalendar({ records, project }, from, to = from) {
  const { timeZone } = project;
  const firstDate = addDays(toLocalDate(from, timeZone), -1);
  const rotas = yield* records.find('rotas', {
    filter: { or: [{ endDate: null }, { endDate: { gt: firstDate } }] },
  });
  const rotaOverrides = yield* records.find('rotaOverrides', {
    filter: {
      date: { gte: firstDate, lte: toLocalDate(to, timeZone) },
      removedAt: null,
    },
  });
  const isEmpty = rotas.length + rotaOverrides.length === 0;
  return createShiftCalendar({
    timeZone,
    rotas,
    rotaOverrides,
    shifts: isEmpty ? [] : yield* records.find('shifts'),
    members: isEmpty
      ? []
      : yield* records.find('members', { sort: ['createdAt', 'id'] }),
  });
}

/** Lists the active members who hold one of `roles` and are on a shift at the instant `at`. */
export function* findMembersOnDuty(context, roles, at) {
  const calendar = yield* loadShiftCalendar(context, at);
  return listDuties(calendar, at)
    .map(({ memberId }) => calendar.members.get(memberId))
    .filter(member => member.roles.some(role => roles.includes(role)));
}

/** Lists the `rotaOverrides` by which one active colleague covers `memberId` on `date`. */
export function* findCovers({ records }, memberId, date) {
  const overrides = yield* records.find('rotaOverrides', {
    filter: { date, removedAt: null },
  });
  const cover = overrides.find(({ coveredMemberIds }) =>
    coveredMemberIds.includes(memberId),
  );
  const colleague = cover && (yield* records.get('members', cover.memberId));
  return colleague?.status === 'active'
    ? overrides.filter(({ absenceId }) => absenceId === cover.absenceId)
    : [];
}

/** Records `tasks` on each of `covers`, so that undoing the absence can return them. */
export function* addMovedTasks({ records }, covers, tasks) {
  for (const { id } of covers) {
    const cover = yield* records.get('rotaOverrides', id);
    records.update('rotaOverrides', cover, {
      movedTaskIds: [...cover.movedTaskIds, ...tasks.map(task => task.id)],
    });
  }
}
