import { useMemo } from 'react';
import { useAppStore } from '../store/context.js';
import { createQuerySelector } from '../store/selectors.js';

/** Runs a query of domain/core/query.js on the entity's local records. */
export function useRecords(entity, query = {}) {
  const queryText = JSON.stringify(query);
  return useAppStore(
    useMemo(
      () => createQuerySelector(entity, JSON.parse(queryText)),
      [entity, queryText],
    ),
  );
}
