import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useAppStore, useWorkspace } from '../../store/context.js';

const FIRST_PAGE_SIZE = 100;
// The server's maximum.
const PAGE_SIZE = 200;
const DEBOUNCE_MS = 250;

/**
 * Pages the entity's list from the server into the local records, for history
 * beyond the working set. Pass the result to RecordList as `history`. A failed
 * page is requested again when the connection returns. `lastRecord` ends the loaded
 * pages while more remain, and `isPaged` says that the first page was not the only one.
 */
export function useHistoryPages(entity, parameters, isEnabled = true) {
  const workspace = useWorkspace();
  const isOnline = useAppStore(state => state.isOnline);
  const parameterText = JSON.stringify(parameters);
  const [request, setRequest] = useState(null);
  const [outcome, setOutcome] = useState(null);
  const hasRequested = useRef(false);
  const currentRequest =
    request?.parameterText === parameterText ? request : null;

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    let isCurrent = true;
    const cursor = currentRequest?.cursor;
    const updateResult = fields =>
      isCurrent &&
      setOutcome({ parameterText, request: currentRequest, ...fields });
    const timer = setTimeout(
      () =>
        workspace
          .fetchPage(entity, {
            ...JSON.parse(parameterText),
            cursor,
            limit: cursor ? PAGE_SIZE : FIRST_PAGE_SIZE,
          })
          .then(
            ({ data, nextCursor }) =>
              updateResult({
                nextCursor,
                lastRecord: nextCursor && data.at(-1),
              }),
            error =>
              updateResult({
                error,
                nextCursor: cursor,
                lastRecord: currentRequest?.lastRecord,
              }),
          ),
      // Only a change of `parameters` may be one of several keystrokes.
      currentRequest || !hasRequested.current ? 0 : DEBOUNCE_MS,
    );
    hasRequested.current = true;
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [workspace, entity, parameterText, currentRequest, isEnabled]);

  const current =
    isEnabled &&
    outcome?.parameterText === parameterText &&
    outcome.request === currentRequest
      ? outcome
      : null;
  const loadMore = () =>
    current &&
    setRequest({
      parameterText,
      cursor: current.nextCursor,
      lastRecord: current.lastRecord,
    });
  const retryFailedPage = useEffectEvent(() => current?.error && loadMore());
  useEffect(() => {
    if (isOnline) {
      retryFailedPage();
    }
  }, [isOnline]);

  return {
    isLoading: isEnabled && !current,
    isLoadingMore: isEnabled && !current && Boolean(currentRequest),
    hasMore: Boolean(current?.nextCursor && !current.error),
    isPaged:
      isEnabled && Boolean(current?.nextCursor ?? currentRequest?.cursor),
    lastRecord: (current ?? currentRequest)?.lastRecord,
    error: current?.error,
    loadMore,
  };
}
