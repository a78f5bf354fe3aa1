import { runQuery } from '@estatecrew/domain/core/query.js';
import { useMemo } from 'react';
import { useRecordMap } from '../store/context.js';

/** Runs a query of domain/core/query.js on the entity's local records. */
export function useRecords(entity, query = {}) {
  const recordMap = useRecordMap(entity);
  const queryText = JSON.stringify(query);
  return useMemo(
    () => runQuery(recordMap.values(), JSON.parse(queryText)),
    [recordMap, queryText],
  );
}
