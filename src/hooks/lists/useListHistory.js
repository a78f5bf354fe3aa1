import {
  getPosition,
  runOrderedQuery,
} from '@estatecrew/domain/core/sortKeys.js';
import { findListSort } from '@estatecrew/domain/lists/sorts.js';
import { entities } from '@estatecrew/domain/registry.js';
import { useRoute } from '@react-navigation/native';
import { useMemo } from 'react';
import {
  useAppStore,
  useMember,
  useProject,
  useWorkspace,
} from '../../store/context.js';
import { useIsWide } from '../useIsWide.js';
import { useHistoryPages } from './useHistoryPages.js';

/**
 * `useHistoryPages` for a ListScreen. When its table is sorted, the server sorts the pages, and the result
 * `isSortedByServer`. With several pages, `sortRows(records)` gives the local records in the server's order.
 */
export function useListHistory(entity, parameters, isEnabled = true) {
  const workspace = useWorkspace();
  const member = useMember();
  const project = useProject();
  const requestedSort = useRoute().params?.sort;
  const sort = useIsWide() ? requestedSort : undefined;
  const listSort = useMemo(() => findListSort(entity, sort), [entity, sort]);
  const lookupRecords = useAppStore(
    ({ records }) => listSort?.lookupEntity && records[listSort.lookupEntity],
  );
  const history = useHistoryPages(
    entity,
    listSort ? { ...parameters, sort } : parameters,
    isEnabled,
  );
  const { lastRecord, isPaged, error } = history;
  // Records that the server has not sent yet may belong anywhere after `lastRecord`.
  const lastShownRecord = error ? null : lastRecord;
  const parameterText = JSON.stringify(parameters);
  const sortRows = useMemo(() => {
    if (!listSort || !isPaged) {
      return null;
    }
    const query = {
      ...entities[entity].buildListQuery(JSON.parse(parameterText), {
        member,
        project,
        now: workspace.getNow(),
      }),
      filter: undefined,
      orderBy: listSort.createOrderBy(lookupRecords?.values()),
    };
    return records => {
      const rows = runOrderedQuery(records, query);
      const laterRows = lastShownRecord
        ? runOrderedQuery(rows, {
            ...query,
            after: getPosition(query, lastShownRecord),
          })
        : [];
      return rows.slice(0, rows.length - laterRows.length);
    };
  }, [
    entity,
    parameterText,
    member,
    project,
    workspace,
    listSort,
    lookupRecords,
    isPaged,
    lastShownRecord,
  ]);
  return { ...history, isSortedByServer: Boolean(listSort), sortRows };
}
