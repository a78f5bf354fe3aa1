import { useEffect, useState } from 'react';
import { useContributions } from '../../../hooks/useContributions.js';
import { useAppStore, useWorkspace } from '../../../store/context.js';
import { MAX_GROUP_SIZE } from './useSearchGroups.js';

const DEBOUNCE_MS = 250;

/**
 * Fetches the server's first matches of `search` into the local records, for
 * each source that `hasHistory`. The result serves HistoryFooter as `history`.
 */
export function useOlderMatches(search) {
  const workspace = useWorkspace();
  const sources = useContributions('searchSources');
  const isOnline = useAppStore(state => state.isOnline);
  const [retryCount, setRetryCount] = useState(0);
  const [outcome, setOutcome] = useState(null);

  useEffect(() => {
    if (!search) {
      return undefined;
    }
    let isCurrent = true;
    const settleRequest = error => isCurrent && setOutcome({ search, error });
    const fetchMatches = ({ entity, hasHistory }) =>
      hasHistory &&
      workspace.fetchPage(entity, { search, limit: MAX_GROUP_SIZE + 1 });
    const timer = setTimeout(
      () =>
        Promise.all(sources.map(fetchMatches)).then(
          () => settleRequest(),
          settleRequest,
        ),
      DEBOUNCE_MS,
    );
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [workspace, sources, search, isOnline, retryCount]);

  const isSettled = outcome?.search === search;
  return {
    isLoading: isOnline && !isSettled,
    error: isSettled ? outcome.error : undefined,
    loadMore() {
      setOutcome(null);
      setRetryCount(retryCount + 1);
    },
  };
}
