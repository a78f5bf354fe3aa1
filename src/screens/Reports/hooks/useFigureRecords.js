import { useEffect, useState } from 'react';
import { useAppStore, useWorkspace } from '../../../store/context.js';

const FIRST_PAGE_SIZE = 50;
const PAGE_SIZE = 200;

/**
 * Pages the records behind one figure, which must not change while the caller is
 * mounted. The result has `records`, and serves RecordList as `history`.
 */
export function useFigureRecords({ report, figure, dimension, key, from, to }) {
  const { api } = useWorkspace();
  const isOnline = useAppStore(state => state.isOnline);
  const [{ records, cursor, isLoading, error }, setState] = useState({
    records: [],
    isLoading: true,
  });

  useEffect(() => {
    setState(state =>
      isOnline && state.error
        ? { ...state, isLoading: true, error: null }
        : state,
    );
  }, [isOnline]);

  useEffect(() => {
    let isCurrent = true;
    const updateState = update => isCurrent && setState(update);
    if (isLoading) {
      const query = { figure, dimension, key, from, to, cursor };
      api
        .get(`/reports/${report}/records`, {
          ...query,
          limit: cursor ? PAGE_SIZE : FIRST_PAGE_SIZE,
        })
        .then(
          ({ data, nextCursor }) =>
            updateState(state => ({
              records: [...state.records, ...data],
              cursor: nextCursor,
            })),
          pageError =>
            updateState(state => ({
              ...state,
              isLoading: false,
              error: pageError,
            })),
        );
    }
    return () => {
      isCurrent = false;
    };
  }, [api, report, figure, dimension, key, from, to, cursor, isLoading]);

  return {
    records,
    isLoading,
    isLoadingMore: isLoading && records.length > 0,
    error,
    hasMore: Boolean(cursor) && !error,
    loadMore: () =>
      setState(state =>
        state.cursor === null
          ? state
          : { ...state, isLoading: true, error: null },
      ),
  };
}
