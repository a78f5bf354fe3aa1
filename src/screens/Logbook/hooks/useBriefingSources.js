import { useMemo } from 'react';
import { useRecords } from '../../../hooks/useRecords.js';
import { useShiftCalendar } from '../../../hooks/useShiftCalendar.js';

/** The first argument of `listBriefingEntries`. Its acknowledgements are ordered newest first. */
export function useBriefingSources() {
  const entries = useRecords('logEntries');
  const acknowledgements = useRecords('logAcknowledgements', {
    sort: ['createdAt', 'id'],
    isDescending: true,
  });
  const calendar = useShiftCalendar();
  return useMemo(
    () => ({ entries, acknowledgements, calendar }),
    [entries, acknowledgements, calendar],
  );
}
