import { useEffect, useState } from 'react';
import { useWorkspace } from '../store/context.js';

const PAGE_SIZE = 100;
const DEBOUNCE_MS = 250;

/**
 * Pages the entity's list from the server into the local records, for history
 * beyond the working set. Pass the result to RecordList as `history`.
 */
export function useHistoryPages(entity, parameters, isEnabled = true) {
  const workspace = useWorkspace();
  const parameterText = JSON.stringify(parameters);
  const [request, setRequest] = useState(null);
  const [outcome, setOutcome] = useState(null);
  const currentRequest =
    request?.parameterText === parameterText ? request : null;

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    let isCurrent = true;
    const cursor = currentRequest?.cursor;
    const report = fields =>
      isCurrent &&
      setOutcome({ parameterText, request: currentRequest, ...fields });
    const timer = setTimeout(
      () =>
        workspace
          .fetchPage(entity, {
            ...JSON.parse(parameterText),
            cursor,
            limit: PAGE_SIZE,
          })
          .then(
            ({ nextCursor }) => report({ nextCursor }),
            error => report({ error, nextCursor: cursor }),
          ),
      currentRequest ? 0 : DEBOUNCE_MS,
    );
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
  return {
    isLoading: isEnabled && !current,
    hasMore: Boolean(current?.nextCursor && !current.error),
    error: current?.error,
    loadMore: () =>
      current && setRequest({ parameterText, cursor: current.nextCursor }),
  };
}
