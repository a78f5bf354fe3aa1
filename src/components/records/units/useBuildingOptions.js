import { useMemo } from 'react';
import { useRecords } from '../../../hooks/useRecords.js';

/** Options for the buildings that have units, in natural order. */
export function useBuildingOptions() {
  const units = useRecords('units', {
    filter: { archivedAt: null },
    sort: ['sortKey'],
  });
  return useMemo(
    () =>
      [...new Set(units.map(unit => unit.building))].map(building => ({
        value: building,
        label: building,
      })),
    [units],
  );
}
