import { createShiftCalendar } from '@estatecrew/domain/shifts/calendar.js';
import { useMemo } from 'react';
import { useProject } from '../store/context.js';
import { useRecords } from './useRecords.js';

/** The project's calendar, for the functions of domain/shifts/calendar.js. Its members are ordered by name. */
export function useShiftCalendar() {
  const { timeZone } = useProject();
  const shifts = useRecords('shifts', { sort: ['startTime', 'id'] });
  const rotas = useRecords('rotas');
  const rotaOverrides = useRecords('rotaOverrides');
  const members = useRecords('members', { sort: ['name', 'id'] });
  return useMemo(
    () =>
      createShiftCalendar({ shifts, rotas, rotaOverrides, members, timeZone }),
    [shifts, rotas, rotaOverrides, members, timeZone],
  );
}
