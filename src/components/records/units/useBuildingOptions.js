import { runQuery } from '@estatecrew/domain/core/query.js';
import { useMemo } from 'react';
import { useRecords } from '../../../hooks/useRecords.js';

/** Options for the buildings that have units, in natural order. */
export function useBuildingOptions() {
  const units = useRecords('units', { filter: { archivedAt: null } });
  return useMemo(() => {
    // A sort key starts with the building, so any one unit gives its position.
    const unitsByBuilding = new Map();
    units.forEach(unit => unitsByBuilding.set(unit.building, unit));
    return runQuery(unitsByBuilding.values(), { sort: ['sortKey'] }).map(
      ({ building }) => ({ value: building, label: building }),
    );
  }, [units]);
}
