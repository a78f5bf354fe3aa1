import { defineEntity } from '../core/entity.js';
import {
  defineDateField,
  defineIdField,
  defineObjectField,
} from '../core/fields.js';
import { isManager, ROLES } from '../core/roles.js';
import { addMilliseconds, DAY_MS } from '../core/time.js';
import { MAX_CYCLE_DAY_COUNT } from './calendar.js';

export const shifts = defineEntity({
  name: 'shifts',
  path: '/shifts',
  getAudience: () => ROLES,
  buildListQuery: () => ({
    filter: { archivedAt: null },
    sort: ['startTime', 'id'],
  }),
});

/** A member's repeating cycle, from `startDate` until the day before `endDate`. A member's rotas never overlap. */
export const rotas = defineEntity({
  name: 'rotas',
  path: '/rotas',
  getAudience: ({ startDate, endDate }) => (endDate === startDate ? [] : ROLES),
  listSchema: defineObjectField({ memberId: defineIdField() }),
  buildListQuery: ({ memberId }) => ({
    filter: { memberId },
    sort: ['startDate', 'id'],
    isDescending: true,
  }),
});

/** One day's exception to a cycle. A cover has the `absenceId` of the override that it covers. */
export const rotaOverrides = defineEntity({
  name: 'rotaOverrides',
  path: '/rota-overrides',
  getAudience: ({ removedAt }) => (removedAt ? [] : ROLES),
  defaults: { movedRunIds: [] },
  // `findPreviousDuty` reads one cycle back, which is longer than a closed record stays cached.
  getClosedAt: ({ date, removedAt }) =>
    removedAt ?? addMilliseconds(date, MAX_CYCLE_DAY_COUNT * DAY_MS),
  listSchema: defineObjectField({
    memberId: defineIdField(),
    from: defineDateField(),
    to: defineDateField(),
  }),
  buildListQuery: ({ memberId, from, to }) => ({
    filter: { memberId, date: { gte: from, lte: to } },
    sort: ['date', 'id'],
  }),
  canReadAllFields: isManager,
  // Colleagues see that someone is off, and not that they are sick.
  redact: (override, member) =>
    override.memberId === member.id ? override : { ...override, isSick: false },
});
